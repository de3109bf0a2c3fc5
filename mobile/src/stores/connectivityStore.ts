import { create } from 'zustand';

interface Connectivity {
  hasNetwork: boolean;
  isServerReachable: boolean;
}

export const useConnectivityStore = create<Connectivity>()(() => ({
  hasNetwork: true,
  isServerReachable: true,
}));

export function isOnline(state: Connectivity = useConnectivityStore.getState()): boolean {
  return state.hasNetwork && state.isServerReachable;
}

export function setHasNetwork(hasNetwork: boolean): void {
  useConnectivityStore.setState({ hasNetwork });
}

export function setServerReachable(isServerReachable: boolean): void {
  useConnectivityStore.setState({ isServerReachable });
}
