import type { ParseKeys } from 'i18next';

import * as de from './de';
import * as en from './en';
import type { Language } from './languages';
import * as nl from './nl';

/** English defines the keys. A language with a missing or surplus key does not compile. */
export type Translations = typeof en;

/** The key of a text. Forms store their errors as keys, so that an error follows a change of language. */
export type MessageKey = ParseKeys;

export const resources: Record<Language, { translation: Translations }> = {
  en: { translation: en },
  nl: { translation: nl },
  de: { translation: de },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translations };
  }
}
