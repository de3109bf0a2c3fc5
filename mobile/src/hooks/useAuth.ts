import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { callPublicApi, getAuthorizationHeaders } from '@/services/apiClient';
import type { ApiErrorCode } from '@/services/apiError';
import { queryClient } from '@/services/queryClient';
import { endSession, getSession, startSession } from '@/stores/sessionStore';
import { dismissToast } from '@/stores/toastStore';
import type { Schemas } from '@/types/api';

import { meQuery } from './useMe';

interface Credentials {
  email: string;
  password: string;
}

/** The refusals that the sign-in form shows beside its fields. */
export const signInErrorCodes: ApiErrorCode[] = ['invalid_credentials', 'too_many_attempts'];

/** Starts the session that `serverUrl` has just issued, by any sign-in method. */
export function completeSignIn(
  serverUrl: string,
  { token, user }: { token: string; user: Schemas['User'] },
): void {
  dismissToast();
  startSession({ serverUrl, token, userId: user.id });
  queryClient.setQueryData(meQuery.queryKey, user);
}

export function usePasswordSignIn(serverUrl: string): UseMutationResult<void, Error, Credentials> {
  return useMutation({
    mutationFn: async (body: Credentials) => {
      const reply = await callPublicApi(serverUrl, (api) => api.POST('/auth/password', { body }));
      completeSignIn(serverUrl, reply);
    },
    // The mutation's variables hold the password.
    gcTime: 0,
    meta: { inlineErrorCodes: signInErrorCodes },
  });
}

/** Ends the session on this device at once, and revokes its token if the server can be reached. */
export function signOut(): void {
  const session = getSession();
  if (!session) return;
  endSession();
  const headers = getAuthorizationHeaders(session);
  // After a failure the token exists nowhere any more, and it expires on the server.
  callPublicApi(session.serverUrl, (api) => api.POST('/auth/signout', { headers })).catch(() => undefined);
}
