import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { i18n } from '@/i18n/i18n';
import { getErrorMessage } from '@/lib/errorMessage';
import { showToast } from '@/stores/toastStore';
import type { Schemas } from '@/types/api';

import { ApiError, hasErrorCode, type ApiErrorCode } from './apiError';
import { openMailApp } from './mailLink';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Keeps the data on the device, for offline use and the next start. */
      persist?: boolean;
      /** Refetches on a server event that has all the fields of one of these patterns. */
      refetchOn?: Partial<Schemas['Event']>[];
    };
    mutationMeta: {
      /** The errors that the caller shows itself. Any other error shows a toast. */
      inlineErrorCodes?: ApiErrorCode[];
    };
  }
}

export const meQueryKey = ['me'];
export const cacheMaxAgeMs = 7 * 24 * 60 * 60 * 1000;

function showErrorToast(error: Error, retry: () => Promise<unknown>): void {
  const retryAction = {
    label: i18n.t('common.retry'),
    // A failed retry reaches the cache's `onError` again.
    onPress: () => void retry().catch(() => undefined),
  };
  const contactEmail = error instanceof ApiError ? error.problem?.contactEmail : undefined;
  const contactAction = contactEmail
    ? { label: i18n.t('extras.locked.sendMail'), onPress: () => openMailApp(contactEmail) }
    : undefined;
  showToast({
    message: getErrorMessage(error),
    tone: 'error',
    action: hasErrorCode(error, 'timeout') ? retryAction : contactAction,
  });
}

/** The user's record decides whether the app locks and which types of space it offers. */
export function refreshLicences(): void {
  void queryClient.invalidateQueries({ queryKey: meQueryKey }, { cancelRefetch: false });
}

function isLicenceError(error: Error): boolean {
  return hasErrorCode(error, 'no_active_licence', 'licence_required');
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 30_000,
      gcTime: cacheMaxAgeMs,
      refetchOnReconnect: 'always',
      // The app is offline after `unreachable`, so that retry waits until the server is back.
      retry: (failureCount, error) => failureCount < 2 && hasErrorCode(error, 'unreachable'),
      retryDelay: 250,
    },
    // The default mode would pause an offline write and send it later.
    mutations: { networkMode: 'always' },
  },
  queryCache: new QueryCache({
    onError: (error) => {
      if (isLicenceError(error)) refreshLicences();
      if (hasErrorCode(error, 'timeout')) {
        showErrorToast(error, () =>
          queryClient.refetchQueries({
            type: 'active',
            predicate: (query) => query.state.status === 'error',
          }),
        );
      }
    },
  }),
  mutationCache: new MutationCache({
    onError: (error, variables, _onMutateResult, mutation) => {
      if (isLicenceError(error)) refreshLicences();
      if (hasErrorCode(error, 'unauthenticated', ...(mutation.meta?.inlineErrorCodes ?? []))) return;
      showErrorToast(error, () => mutation.execute(variables));
    },
  }),
});
