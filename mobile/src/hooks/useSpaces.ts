import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { LocalDate } from '@/lib/buildingTime';
import { toSpaceSummary } from '@/lib/spaceSummary';
import { matchesSearchText } from '@/lib/text';
import { callApi } from '@/services/apiClient';
import { queryClient } from '@/services/queryClient';
import type { Schemas } from '@/types/api';

import { useBuildings } from './useBuildings';
import { getFloorSpacesQueryKey, useFloorAvailability } from './useFloors';
import { useIsOnline } from './useIsOnline';

type SpaceSummary = Schemas['SpaceSummary'];

/** The API's limit, which the offline search applies too. */
const maxSearchResultCount = 50;

/** A space's bookings on `date`. Until they load, and offline, the floor's availability stands in without names. */
export function useSpaceTimeline(
  space: SpaceSummary,
  date: LocalDate,
): UseQueryResult<Schemas['TimelineEntry'][]> {
  const { id: spaceId, floorId } = space;
  const { data: floorIntervals } = useFloorAvailability(floorId, date, space.timezone);
  return useQuery({
    queryKey: ['spaces', spaceId, 'timeline', date],
    queryFn: async () => {
      const params = { path: { spaceId }, query: { date } };
      return (await callApi((api) => api.GET('/spaces/{spaceId}/timeline', { params }))).items;
    },
    placeholderData: floorIntervals?.filter((interval) => interval.spaceId === spaceId),
    // A timeline that is kept after its sheet closes could contradict the map when offline.
    gcTime: 0,
    meta: { refetchOn: [{ type: 'floorChanged', floorId }] },
  });
}

function searchCachedSpaces(buildings: Schemas['Building'][], text: string): SpaceSummary[] {
  return buildings
    .flatMap((building) =>
      building.floors.flatMap((floor) =>
        (queryClient.getQueryData<Schemas['Space'][]>(getFloorSpacesQueryKey(floor.id)) ?? [])
          .filter((space) => matchesSearchText(space.name, text))
          .map((space) => toSpaceSummary(space, floor, building)),
      ),
    )
    .slice(0, maxSearchResultCount);
}

/** Searches every building or, offline, the floors in the cache. */
export function useSpaceSearch(text: string): UseQueryResult<SpaceSummary[]> {
  const { data: buildings = [] } = useBuildings();
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: ['spaces', 'search', text, { isOnline }],
    queryFn: async () =>
      isOnline
        ? (await callApi((api) => api.GET('/spaces', { params: { query: { q: text } } }))).items
        : searchCachedSpaces(buildings, text),
    enabled: text !== '',
    networkMode: 'always',
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
