/** Each language's name in that language. */
export const languageNames = { en: 'English', nl: 'Nederlands', de: 'Deutsch' };

export type Language = keyof typeof languageNames;
export type LanguagePreference = Language | 'system';

export const fallbackLanguage: Language = 'en';

function isSupportedLanguage(code: string | null): code is Language {
  return code !== null && code in languageNames;
}

/** Resolves `preference`; `deviceLanguageCodes` is in the user's order of preference. */
export function resolveLanguage(
  preference: LanguagePreference,
  deviceLanguageCodes: (string | null)[],
): Language {
  if (preference !== 'system') return preference;
  return deviceLanguageCodes.find(isSupportedLanguage) ?? fallbackLanguage;
}
