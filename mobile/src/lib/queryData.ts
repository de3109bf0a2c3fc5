import type { UseQueryResult } from '@tanstack/react-query';

/** Returns the query's data, without the placeholder that TanStack Query restores when it refetches after an error. */
export function getVisibleData<Data>(query: UseQueryResult<Data>): Data | undefined {
  return query.isPlaceholderData && query.errorUpdateCount > 0 ? undefined : query.data;
}
