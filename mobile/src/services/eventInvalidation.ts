import { partialMatchKey } from '@tanstack/react-query';

import type { Schemas } from '@/types/api';

import { queryClient } from './queryClient';

/**
 * Refetches the queries whose `meta.refetchOn` matches one of `events`. A mutation may pass the
 * events that it causes, so that the screen does not wait for the WebSocket.
 */
export function invalidateByEvents(...events: Schemas['Event'][]): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ meta }) =>
      meta?.refetchOn?.some((pattern) => events.some((event) => partialMatchKey([event], [pattern]))) ??
      false,
  });
}

/** Refetches every query that follows events, after a time in which some may have been missed. */
export function invalidateLiveQueries(): Promise<void> {
  return queryClient.invalidateQueries({ predicate: ({ meta }) => meta?.refetchOn !== undefined });
}
