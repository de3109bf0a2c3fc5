/** Replaces zustand's `create` with one that records every store, so that tests can reset them all. */
import type * as Zustand from 'zustand';

type Store = Zustand.StoreApi<unknown>;

const zustand = jest.requireActual<typeof Zustand>('zustand');
const stores = new Set<Store>();

function createRecordedStore(initializer: Zustand.StateCreator<unknown>): Store {
  const store = zustand.create(initializer);
  stores.add(store);
  return store;
}

export const zustandMock = {
  ...zustand,
  create: (initializer?: Zustand.StateCreator<unknown>) =>
    initializer ? createRecordedStore(initializer) : createRecordedStore,
};

export function resetStores(): void {
  stores.forEach((store) => store.setState(store.getInitialState(), true));
}
