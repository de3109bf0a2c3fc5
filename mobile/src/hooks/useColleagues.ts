import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/services/apiClient';
import { queryClient } from '@/services/queryClient';
import type { Schemas } from '@/types/api';

import { useIsOnline } from './useIsOnline';

interface ColleagueSearchResult {
  items: Schemas['Colleague'][];
  isTruncated: boolean;
}

const colleaguesQueryKey = ['colleagues'];
const refetchIntervalMs = 60_000;

/** Results are dropped once they leave the screen, because a colleague may stop sharing at any time. */
export function useColleagueSearch(text: string): UseQueryResult<ColleagueSearchResult> {
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: [...colleaguesQueryKey, text],
    queryFn: () => callApi((api) => api.GET('/colleagues', { params: { query: { q: text } } })),
    // Offline, the results for the previous text would never be replaced.
    placeholderData: isOnline ? keepPreviousData : undefined,
    refetchInterval: refetchIntervalMs,
    gcTime: 0,
  });
}

export function refetchColleagues(): Promise<void> {
  return queryClient.refetchQueries({ queryKey: colleaguesQueryKey });
}
