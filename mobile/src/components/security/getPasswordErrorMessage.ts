import { i18n } from '@/i18n/i18n';
import { getErrorMessage } from '@/lib/errorMessage';
import { hasErrorCode } from '@/services/apiError';

/** The text for a field in which a signed-in user confirms their password, if `error` concerns it. */
export function getPasswordErrorMessage(error: Error): string | undefined {
  if (hasErrorCode(error, 'invalid_credentials')) return i18n.t('security.passwordIncorrect');
  return hasErrorCode(error, 'too_many_attempts') ? getErrorMessage(error) : undefined;
}
