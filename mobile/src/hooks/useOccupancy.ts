import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { isBefore } from '@/lib/buildingTime';
import { callApi } from '@/services/apiClient';
import type { Schemas } from '@/types/api';

import { useNow } from './useNow';

/** No event announces a repeated reading, an expiry, or the start or end of a booking. */
const refetchIntervalMs = 60_000;

/** The spaces on a floor that a sensor reports as occupied. Cached readings count until they expire. */
export function useOccupiedSpaceIds(floorId: string): ReadonlySet<string> {
  const now = useNow();
  const { data: readings = [] } = useQuery({
    queryKey: ['floors', floorId, 'occupancy'],
    queryFn: async () => {
      const { items } = await callApi((api) => api.GET('/occupancy', { params: { query: { floorId } } }));
      return items.filter((reading) => reading.occupied);
    },
    refetchInterval: ({ state }) => (state.data?.length ? refetchIntervalMs : false),
    meta: { persist: true, refetchOn: [{ type: 'occupancyChanged', floorId }] },
  });
  return new Set(readings.filter(({ expiresAt }) => isBefore(now, expiresAt)).map(({ spaceId }) => spaceId));
}

/** For managers only. */
export function useOccupancyCounts(
  building: Schemas['Building'],
): UseQueryResult<Schemas['OccupancyCounts'][]> {
  const params = { path: { buildingId: building.id } };
  return useQuery({
    queryKey: ['buildings', building.id, 'occupancy'],
    queryFn: async () =>
      (await callApi((api) => api.GET('/buildings/{buildingId}/occupancy', { params }))).items,
    refetchInterval: refetchIntervalMs,
    meta: { refetchOn: building.floors.map(({ id }) => ({ floorId: id })) },
  });
}
