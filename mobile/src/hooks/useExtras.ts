import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { LocalDate } from '@/lib/buildingTime';
import { callApi } from '@/services/apiClient';
import type { Schemas } from '@/types/api';

/** No event announces a released room. */
const orderRefetchIntervalMs = 60_000;

/** The catering and AV items that a building offers. */
export function useServiceItems(buildingId: string): UseQueryResult<Schemas['ServiceItem'][]> {
  return useQuery({
    queryKey: ['serviceItems', buildingId],
    queryFn: async () => {
      const params = { path: { buildingId } };
      return (await callApi((api) => api.GET('/buildings/{buildingId}/service-items', { params }))).items;
    },
    staleTime: 5 * 60_000,
    meta: { persist: true },
  });
}

/** For managers: the orders that are due on `date`, by time, cancelled ones included. */
export function useBuildingExtras(buildingId: string, date: LocalDate): UseQueryResult<Schemas['Extra'][]> {
  return useQuery({
    queryKey: ['extras', buildingId, date],
    queryFn: async () => {
      const params = { path: { buildingId }, query: { date } };
      return (await callApi((api) => api.GET('/buildings/{buildingId}/extras', { params }))).items;
    },
    refetchInterval: orderRefetchIntervalMs,
    meta: { persist: true, refetchOn: [{ type: 'extrasChanged' }] },
  });
}
