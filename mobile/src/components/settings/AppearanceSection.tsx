import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { languageNames, type Language, type LanguagePreference } from '@/i18n/languages';
import { updatePreferences, usePreferencesStore, type ThemePreference } from '@/stores/preferencesStore';

import { OptionRow } from './OptionRow';
import { SettingsSection } from './SettingsSection';

const languageOptions = Object.entries(languageNames).map(([code, label]) => ({
  value: code as Language,
  label,
}));

export function AppearanceSection(): ReactElement {
  const { t } = useTranslation();
  const theme = usePreferencesStore((state) => state.theme);
  const language = usePreferencesStore((state) => state.language);

  return (
    <SettingsSection title={t('settings.appearance')}>
      <OptionRow<ThemePreference>
        icon={SunMoon}
        title={t('settings.theme.title')}
        options={[
          { value: 'system', label: t('settings.followPhone'), icon: Smartphone },
          { value: 'light', label: t('settings.theme.light'), icon: Sun },
          { value: 'dark', label: t('settings.theme.dark'), icon: Moon },
        ]}
        value={theme}
        onSelect={(value) => updatePreferences({ theme: value })}
      />
      <OptionRow<LanguagePreference>
        icon={Languages}
        title={t('settings.language.title')}
        description={t('settings.language.description')}
        options={[{ value: 'system', label: t('settings.followPhone') }, ...languageOptions]}
        value={language}
        onSelect={(value) => updatePreferences({ language: value })}
      />
    </SettingsSection>
  );
}
