import type { TFunction } from 'i18next';

import { errors } from '@/i18n/en';
import { i18n } from '@/i18n/i18n';
import type { MessageKey } from '@/i18n/translations';
import { ApiError } from '@/services/apiError';

function hasMessage(code: string): code is keyof typeof errors {
  return code in errors;
}

/** A code that this version does not know gets a general message. */
export function getErrorMessageKey(error: unknown): MessageKey {
  return error instanceof ApiError && hasMessage(error.code) ? `errors.${error.code}` : 'errors.unknown';
}

/** The translated text for `error`. A component passes its own `t`, so that the text follows a change of language. */
export function getErrorMessage(error: unknown, t: TFunction = i18n.t): string {
  return t(getErrorMessageKey(error));
}
