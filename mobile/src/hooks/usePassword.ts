import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { i18n } from '@/i18n/i18n';
import { callApi, callPublicApi } from '@/services/apiClient';
import type { ApiErrorCode } from '@/services/apiError';
import { showToast } from '@/stores/toastStore';
import type { Schemas } from '@/types/api';

import { completeSignIn, signInErrorCodes } from './useAuth';

interface PasswordReset {
  email: string;
  code: string;
  newPassword: string;
}

interface PasswordChange {
  currentPassword: string;
  newPassword: string;
}

export const codeErrorCodes: ApiErrorCode[] = ['invalid_code', 'too_many_attempts'];
export const newPasswordErrorCodes: ApiErrorCode[] = ['password_too_short', 'password_too_long'];

/** Its variable is the e-mail address. */
export function useRequestCode(
  serverUrl: string,
  onSent: (email: string) => void,
): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: async (email: string) => {
      const body = { email, language: i18n.language as Schemas['Language'] };
      await callPublicApi(serverUrl, (api) => api.POST('/auth/code', { body }));
    },
    onSuccess: (_reply, email) => onSent(email),
    meta: { inlineErrorCodes: ['mail_unavailable'] },
  });
}

export function useResetPassword(serverUrl: string): UseMutationResult<void, Error, PasswordReset> {
  return useMutation({
    mutationFn: async (body: PasswordReset) => {
      const reply = await callPublicApi(serverUrl, (api) => api.POST('/auth/password/reset', { body }));
      completeSignIn(serverUrl, reply);
    },
    // The mutation's variables hold the password.
    gcTime: 0,
    meta: { inlineErrorCodes: [...codeErrorCodes, ...newPasswordErrorCodes] },
  });
}

export function useChangePassword(onChanged: () => void): UseMutationResult<void, Error, PasswordChange> {
  return useMutation({
    mutationFn: (body: PasswordChange) => callApi((api) => api.PUT('/me/password', { body })),
    onSuccess: () => {
      showToast({ message: i18n.t('security.passwordChanged'), tone: 'success' });
      onChanged();
    },
    gcTime: 0,
    meta: { inlineErrorCodes: [...signInErrorCodes, ...newPasswordErrorCodes] },
  });
}

export function useSignOutOtherDevices(onSignedOut: () => void): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => callApi((api) => api.POST('/auth/signout-others')),
    onSuccess: () => {
      showToast({ message: i18n.t('security.othersSignedOut'), tone: 'success' });
      onSignedOut();
    },
  });
}
