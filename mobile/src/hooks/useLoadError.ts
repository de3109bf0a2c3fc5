import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { getVisibleData } from '@/lib/queryData';
import { hasErrorCode } from '@/services/apiError';

interface LoadError {
  /** Null once the query has data. */
  error: Error | null;
  /** Refetches, and clears `error` until that request fails too. */
  retry: () => void;
}

/**
 * Returns the error of a query that has no data. TanStack Query clears that error on every refetch,
 * so each server event would otherwise replace the message and its button with the loading state.
 */
export function useLoadError(query: UseQueryResult): LoadError {
  const [lastError, setLastError] = useState<Error | null>(null);
  // Ties `lastError` to one failure, so that it does not outlast a change of the query's key.
  const [failedAt, setFailedAt] = useState<number | null>(null);

  if (query.error && query.error !== lastError) {
    setLastError(query.error);
    // A timeout's toast has its own "Retry", which needs the loading state as feedback.
    setFailedAt(hasErrorCode(query.error, 'timeout') ? null : query.errorUpdatedAt);
  }

  function retry(): void {
    setFailedAt(null);
    void query.refetch();
  }

  const hasFailed = query.isError || failedAt === query.errorUpdatedAt;
  return { error: hasFailed && getVisibleData(query) === undefined ? lastError : null, retry };
}
