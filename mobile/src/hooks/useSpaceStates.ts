import type { UseQueryResult } from '@tanstack/react-query';

import { addMinutes, getLocalDate, type TimeRange } from '@/lib/buildingTime';
import { getSpaceStates, type SpaceState } from '@/lib/spaceStatus';
import type { Schemas } from '@/types/api';

import { useFloorAvailability, useFloorSpaces } from './useFloors';
import { useLicences } from './useMe';
import { useNow } from './useNow';
import { useOccupiedSpaceIds } from './useOccupancy';

interface FloorSpaceStates {
  states: SpaceState[];
  spacesQuery: UseQueryResult<Schemas['Space'][]>;
  availabilityQuery: UseQueryResult<Schemas['BusyInterval'][]>;
}

/** The status of each licensed space on a floor during `timeWindow`, which may cross one midnight. */
export function useSpaceStates(floorId: string, timeWindow: TimeRange, timeZone: string): FloorSpaceStates {
  const now = useNow();
  const { canBook } = useLicences();
  const firstDate = getLocalDate(timeWindow.start, timeZone);
  const lastDate = getLocalDate(addMinutes(timeWindow.end, -1), timeZone);
  const spacesQuery = useFloorSpaces(floorId);
  const availabilityQuery = useFloorAvailability(floorId, firstDate, timeZone);
  const lastDateQuery = useFloorAvailability(floorId, lastDate, timeZone);
  const occupiedSpaceIds = useOccupiedSpaceIds(floorId);

  const laterIntervals = lastDate === firstDate ? [] : (lastDateQuery.data ?? []);
  const busyIntervals = availabilityQuery.data?.concat(laterIntervals);
  // The cache can be older than a change of licence.
  const spaces = spacesQuery.data?.filter((space) => canBook(space.type)) ?? [];
  return {
    states: getSpaceStates(spaces, { busyIntervals, occupiedSpaceIds, timeWindow, now }),
    spacesQuery,
    availabilityQuery,
  };
}
