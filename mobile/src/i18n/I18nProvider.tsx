import { useLocales } from 'expo-localization';
import { useLayoutEffect, type PropsWithChildren, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';

import { usePreferencesStore } from '@/stores/preferencesStore';

import { i18n } from './i18n';
import { resolveLanguage } from './languages';

export function I18nProvider({ children }: PropsWithChildren): ReactElement {
  const preference = usePreferencesStore((state) => state.language);
  const deviceLanguageCodes = useLocales().map((locale) => locale.languageCode);
  const language = resolveLanguage(preference, deviceLanguageCodes);

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
