import type { MessageKey } from '@/i18n/translations';
import { getErrorMessageKey } from '@/lib/errorMessage';
import { hasErrorCode } from '@/services/apiError';

/** The message for a field in which a signed-in user confirms their password, if `error` concerns it. */
export function getPasswordErrorKey(error: Error): MessageKey | undefined {
  if (hasErrorCode(error, 'invalid_credentials')) return 'security.passwordIncorrect';
  return hasErrorCode(error, 'too_many_attempts') ? getErrorMessageKey(error) : undefined;
}
