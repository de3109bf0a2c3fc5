import type { TFunction } from 'i18next';

import { errors } from '@/i18n/en';
import { i18n } from '@/i18n/i18n';
import { ApiError } from '@/services/apiError';

function hasMessage(code: string): code is keyof typeof errors {
  return code in errors;
}

/**
 * The translated text for `error`. A code that this version does not know gets a general one.
 * A component passes its own `t`, so that the text follows a change of language.
 */
export function getErrorMessage(error: unknown, t: TFunction = i18n.t): string {
  const code = error instanceof ApiError && hasMessage(error.code) ? error.code : 'unknown';
  return t(`errors.${code}`);
}
