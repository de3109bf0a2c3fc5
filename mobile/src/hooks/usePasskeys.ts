import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { i18n } from '@/i18n/i18n';
import { callApi, callPublicApi } from '@/services/apiClient';
import type { Authenticator, PasskeyFailure } from '@/services/device/passkeys';
import { queryClient } from '@/services/queryClient';
import { showToast } from '@/stores/toastStore';
import type { Schemas } from '@/types/api';

import { completeSignIn, signInErrorCodes } from './useAuth';

interface NewPasskey {
  name: string;
  password: string;
}

const passkeysQueryKey = ['passkeys'];

function refetchPasskeys(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: passkeysQueryKey });
}

function showFailure(failure: PasskeyFailure): void {
  if (failure !== 'cancelled') showToast({ message: i18n.t(`passkeys.failures.${failure}`), tone: 'error' });
}

export function usePasskeys(): UseQueryResult<Schemas['Passkey'][]> {
  return useQuery({
    queryKey: passkeysQueryKey,
    queryFn: async () => (await callApi((api) => api.GET('/me/passkeys'))).items,
  });
}

export function usePasskeySignIn(
  serverUrl: string,
  authenticator: Authenticator,
): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: async () => {
      const { publicKey } = await callPublicApi(serverUrl, (api) => api.POST('/auth/passkey/options'));
      const result = await authenticator.getCredential(publicKey);
      if ('failure' in result) return showFailure(result.failure);
      const body = result.credential;
      const reply = await callPublicApi(serverUrl, (api) => api.POST('/auth/passkey/verify', { body }));
      completeSignIn(serverUrl, reply);
    },
  });
}

export function useAddPasskey(
  authenticator: Authenticator,
  onAdded: () => void,
): UseMutationResult<void, Error, NewPasskey> {
  return useMutation({
    mutationFn: async ({ name, password }: NewPasskey) => {
      const { publicKey } = await callApi((api) => api.POST('/me/passkeys/options', { body: { password } }));
      const result = await authenticator.createCredential(publicKey);
      if ('failure' in result) return showFailure(result.failure);
      await callApi((api) => api.POST('/me/passkeys', { body: { name, credential: result.credential } }));
      await refetchPasskeys();
      showToast({ message: i18n.t('passkeys.added'), tone: 'success' });
      onAdded();
    },
    // The mutation's variables hold the password.
    gcTime: 0,
    meta: { inlineErrorCodes: signInErrorCodes },
  });
}

export function useRemovePasskey(passkeyId: string): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: async () => {
      await callApi((api) => api.DELETE('/me/passkeys/{passkeyId}', { params: { path: { passkeyId } } }));
    },
    onSuccess: () => showToast({ message: i18n.t('passkeys.removed'), tone: 'success' }),
    onSettled: refetchPasskeys,
  });
}
