import { partialMatchKey, type Query } from '@tanstack/react-query';

import type { Schemas } from '@/types/api';

import { queryClient } from './queryClient';

/** Invalidation does not restart a query's first request, although its reply may predate the event. */
function invalidateAfterFirstReply(query: Query): void {
  const filters = { queryKey: query.queryKey, exact: true };
  // `fetch` joins the running request, whose error the query reports itself.
  query.fetch().then(
    () => queryClient.invalidateQueries(filters, { cancelRefetch: false }),
    () => undefined,
  );
}

function invalidateMatchingQueries(predicate: (query: Query) => boolean): Promise<void> {
  queryClient
    .getQueryCache()
    .findAll({ predicate, fetchStatus: 'fetching' })
    .filter(({ state }) => state.data === undefined)
    .forEach(invalidateAfterFirstReply);
  return queryClient.invalidateQueries({ predicate });
}

/**
 * Refetches the queries whose `meta.refetchOn` matches one of `events`. A mutation may pass the
 * events that it causes, so that the screen does not wait for the WebSocket.
 */
export function invalidateByEvents(...events: Schemas['Event'][]): Promise<void> {
  return invalidateMatchingQueries(
    ({ meta }) =>
      meta?.refetchOn?.some((pattern) => events.some((event) => partialMatchKey([event], [pattern]))) ??
      false,
  );
}

/** Refetches every query that follows events, after a time in which some may have been missed. */
export function invalidateLiveQueries(): Promise<void> {
  return invalidateMatchingQueries(({ meta }) => meta?.refetchOn !== undefined);
}
