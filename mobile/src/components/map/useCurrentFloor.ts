import { useEffect } from 'react';

import { useBookings } from '@/hooks/useBookings';
import { useNow } from '@/hooks/useNow';
import { findTodaysDeskBooking } from '@/lib/deskBooking';
import { updateMap, useMapStore } from '@/stores/mapStore';
import type { Schemas } from '@/types/api';

/** The floor of `building` that was shown last, else that of today's desk, else the lowest. */
export function useCurrentFloor(building: Schemas['Building'] | undefined): Schemas['Floor'] | undefined {
  const storedFloorId = useMapStore((state) => state.floorId);
  const { data: bookings } = useBookings();
  const deskFloorId = findTodaysDeskBooking(bookings ?? [], useNow())?.space.floorId;
  const floors = building?.floors ?? [];
  const floor =
    floors.find(({ id }) => id === storedFloorId) ?? floors.find(({ id }) => id === deskFloorId) ?? floors[0];

  // Storing the default keeps the map on this floor when the desk booking changes.
  const floorId = bookings && floor?.id;
  useEffect(() => {
    if (floorId) updateMap({ floorId });
  }, [floorId]);

  return floor;
}
