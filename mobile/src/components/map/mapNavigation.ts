import { navigateToTab } from '@/components/navigation/navigateToTab';
import { emptySpaceFilters } from '@/lib/spaceFilters';
import { getBookingTimeWindow } from '@/lib/timeWindow';
import { clearBookingDraft } from '@/stores/bookingDraftStore';
import { useClockStore } from '@/stores/clockStore';
import { updateMap, useMapStore, type MapState } from '@/stores/mapStore';
import { updatePreferences } from '@/stores/preferencesStore';
import type { Schemas } from '@/types/api';

type SpaceLocation = Pick<Schemas['SpaceSummary'], 'id' | 'floorId' | 'buildingId'>;

const emptySelection = { highlight: null, selectedSpaceId: null, selectedDepartmentId: null };

function moveMapToSpace(space: SpaceLocation, changes: Partial<MapState>): void {
  updatePreferences({ buildingId: space.buildingId });
  updateMap({ floorId: space.floorId, ...emptySelection, ...changes });
}

/** Opens the Space sheet with a new form. A draft that is still stored was abandoned. */
export function openSpaceSheet(spaceId: string): void {
  clearBookingDraft();
  updateMap({ selectedSpaceId: spaceId });
}

/** Opens the Map with only the spaces of `type`, for `timeWindow` or else the next hour. */
export function showSpaceTypeOnMap(
  type: Schemas['SpaceType'],
  timeWindow: MapState['timeWindow'] = null,
): void {
  updateMap({ filters: { ...emptySpaceFilters, type }, timeWindow, ...emptySelection });
  navigateToTab('/map');
}

/** Opens the Map on a floor of the current building, with all its spaces, for the next hour. */
export function showFloorOnMap(floorId: string): void {
  updateMap({
    floorId,
    filters: emptySpaceFilters,
    timeWindow: null,
    ...emptySelection,
  });
  navigateToTab('/map');
}

/** Opens the Map with `space` highlighted and centred, for `timeWindow` or else the next hour. */
export function showSpaceOnMap(space: SpaceLocation, timeWindow: MapState['timeWindow'] = null): void {
  moveMapToSpace(space, {
    filters: emptySpaceFilters,
    isListView: false,
    timeWindow,
    highlight: { spaceId: space.id },
  });
  navigateToTab('/map');
}

export function showBookingOnMap(booking: Schemas['Booking']): void {
  showSpaceOnMap(booking.space, getBookingTimeWindow(booking, useClockStore.getState().now));
}

/** Prepares the Map to show a saved booking as the user's own, without navigating. */
export function moveMapToBooking(booking: Schemas['Booking']): void {
  const type = useMapStore.getState().filters.type && booking.space.type;
  moveMapToSpace(booking.space, {
    timeWindow: getBookingTimeWindow(booking, useClockStore.getState().now),
    filters: { ...emptySpaceFilters, type },
  });
}
