import { keepPreviousData, useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import type { Instant } from '@/lib/buildingTime';
import { callApi } from '@/services/apiClient';
import type { Schemas } from '@/types/api';
import type { operations } from '@/types/api.gen';

import { useIsOnline } from './useIsOnline';

export interface SuggestionCriteria extends Omit<
  operations['listSuggestions']['parameters']['query'],
  'start' | 'end'
> {
  buildingId: string;
  start: Instant;
  end: Instant;
}

interface SuggestionList {
  items: Schemas['Suggestion'][];
  freeCount: number;
}

export const suggestionsQueryKey = ['suggestions'];

export function createSuggestionsQuery({
  buildingId,
  start,
  end,
  ...filters
}: SuggestionCriteria): UseQueryOptions<SuggestionList> {
  const query = { ...filters, start: new Date(start).toISOString(), end: new Date(end).toISOString() };
  return {
    queryKey: [...suggestionsQueryKey, buildingId, query],
    queryFn: () =>
      callApi((api) =>
        api.GET('/buildings/{buildingId}/suggestions', { params: { path: { buildingId }, query } }),
      ),
    // A suggestion that outlives its screen may be taken by the time it is shown again.
    gcTime: 0,
    meta: { refetchOn: [{ type: 'floorChanged' }, { type: 'occupancyChanged' }] },
  };
}

/** Free spaces, best first. While `isPlaceholderData`, they answer earlier criteria and must not be booked. */
export function useSuggestions(criteria: SuggestionCriteria): UseQueryResult<SuggestionList> {
  const isOnline = useIsOnline();
  return useQuery({
    ...createSuggestionsQuery(criteria),
    placeholderData: isOnline ? keepPreviousData : undefined,
  });
}
