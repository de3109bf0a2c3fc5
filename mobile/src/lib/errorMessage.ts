import { errors } from '@/i18n/en';
import { i18n } from '@/i18n/i18n';
import { ApiError } from '@/services/apiError';

function hasMessage(code: string): code is keyof typeof errors {
  return code in errors;
}

/** The translated text for `error`. A code that this version does not know gets a general one. */
export function getErrorMessage(error: unknown): string {
  const code = error instanceof ApiError && hasMessage(error.code) ? error.code : 'unknown';
  return i18n.t(`errors.${code}`);
}
