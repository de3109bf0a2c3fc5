import {
  queryOptions,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { callApi } from '@/services/apiClient';
import { queryClient } from '@/services/queryClient';
import type { Schemas } from '@/types/api';

import { suggestionsQueryKey } from './useSuggestions';

const favouritesQuery = queryOptions({
  queryKey: ['favourites'],
  queryFn: async () => (await callApi((api) => api.GET('/favourites'))).items,
  meta: { persist: true },
});

export function useFavourites(): UseQueryResult<Schemas['SpaceSummary'][]> {
  return useQuery(favouritesQuery);
}

/** The variable is true to star the space and false to unstar it. */
export function useSetFavourite(spaceId: string): UseMutationResult<unknown, Error, boolean> {
  const options = { params: { path: { spaceId } } };
  return useMutation({
    mutationFn: (isFavourite) =>
      callApi((api) =>
        isFavourite
          ? api.PUT('/spaces/{spaceId}/favourite', options)
          : api.DELETE('/spaces/{spaceId}/favourite', options),
      ),
    onSuccess: () => {
      void queryClient.invalidateQueries({ queryKey: suggestionsQueryKey });
      return queryClient.invalidateQueries({ queryKey: favouritesQuery.queryKey });
    },
  });
}
