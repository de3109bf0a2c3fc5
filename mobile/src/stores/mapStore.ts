import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { TimeRange } from '@/lib/buildingTime';
import { emptySpaceFilters, type SpaceFilters } from '@/lib/spaceFilters';

import { subscribeToSession } from './sessionStore';

export interface MapState {
  /** Ignored unless the floor is in the current building. */
  floorId: string | null;
  /** Null follows the clock: from now until an hour from now. */
  timeWindow: TimeRange | null;
  filters: SpaceFilters;
  isListView: boolean;
  /** The space that the map rings. Each new object centres the map on it again. */
  highlight: { spaceId: string } | null;
  /** The space whose sheet is open. */
  selectedSpaceId: string | null;
  /** The department whose sheet is open. */
  selectedDepartmentId: string | null;
}

const initialState: MapState = {
  floorId: null,
  timeWindow: null,
  filters: emptySpaceFilters,
  isListView: false,
  highlight: null,
  selectedSpaceId: null,
  selectedDepartmentId: null,
};

export const useMapStore = create<MapState>()(
  persist(() => initialState, {
    name: 'map',
    storage: createJSONStorage(() => AsyncStorage),
    // An offline start needs the last floor, because that one is in the cache.
    partialize: ({ floorId, isListView }) => ({ floorId, isListView }),
  }),
);

export function updateMap(changes: Partial<MapState>): void {
  useMapStore.setState(changes);
}

export function updateMapFilters(changes: Partial<SpaceFilters>): void {
  useMapStore.setState(({ filters }) => ({ filters: { ...filters, ...changes } }));
}

subscribeToSession((session) => {
  if (!session) updateMap(initialState);
});
