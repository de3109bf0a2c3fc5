import { createInstance } from 'i18next';

import { fallbackLanguage } from './languages';
import { resources } from './translations';

export const i18n = createInstance();

void i18n.init({
  resources,
  lng: fallbackLanguage,
  fallbackLng: fallbackLanguage,
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show up as entities.
  interpolation: { escapeValue: false },
});
