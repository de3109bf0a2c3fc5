import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/services/apiClient';
import type { Schemas } from '@/types/api';

export function useBuildings(): UseQueryResult<Schemas['Building'][]> {
  return useQuery({
    queryKey: ['buildings'],
    queryFn: async () => (await callApi((api) => api.GET('/buildings'))).items,
    staleTime: 5 * 60_000,
    meta: { persist: true },
  });
}
