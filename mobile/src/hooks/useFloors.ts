import { useQueries, useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import { getDayRange, type LocalDate } from '@/lib/buildingTime';
import { callApi, fetchText } from '@/services/apiClient';
import type { Schemas } from '@/types/api';

/** A plan can be 5 MB, which takes longer than the default timeout on a slow connection. */
const planTimeoutMs = 60_000;

export function getFloorSpacesQueryKey(floorId: string): string[] {
  return ['floors', floorId, 'spaces'];
}

function createFloorSpacesQuery(floorId: string): UseQueryOptions<Schemas['Space'][]> {
  return {
    queryKey: getFloorSpacesQueryKey(floorId),
    queryFn: async () =>
      (await callApi((api) => api.GET('/floors/{floorId}/spaces', { params: { path: { floorId } } }))).items,
    meta: { persist: true, refetchOn: [{ type: 'spacesChanged', floorId }] },
  };
}

export function useFloorSpaces(floorId: string): UseQueryResult<Schemas['Space'][]> {
  return useQuery(createFloorSpacesQuery(floorId));
}

/** The spaces of the floors of `building` that have loaded. */
export function useBuildingSpaces(building: Schemas['Building']): Schemas['Space'][] {
  const queries = building.floors.map(({ id }) => createFloorSpacesQuery(id));
  return useQueries({ queries }).flatMap(({ data }) => data ?? []);
}

export function useFloorPlan({ planSvgUrl }: Schemas['Floor']): UseQueryResult<string> {
  return useQuery({
    queryKey: ['plans', planSvgUrl],
    queryFn: () => fetchText(planSvgUrl, planTimeoutMs),
    // A changed plan has a new URL.
    staleTime: Infinity,
    refetchOnReconnect: false,
    meta: { persist: true },
  });
}

/** Loads a whole day, so that any time window in it is coloured without a request. */
export function useFloorAvailability(
  floorId: string,
  date: LocalDate,
  timeZone: string,
): UseQueryResult<Schemas['BusyInterval'][]> {
  return useQuery({
    queryKey: ['floors', floorId, 'availability', date],
    queryFn: async () => {
      const { start, end } = getDayRange(date, timeZone);
      const params = { path: { floorId }, query: { start: start.toISOString(), end: end.toISOString() } };
      return (await callApi((api) => api.GET('/floors/{floorId}/availability', { params }))).items;
    },
    meta: { persist: true, refetchOn: [{ type: 'floorChanged', floorId }] },
  });
}
