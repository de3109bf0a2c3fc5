import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui/SwitchRow';
import { useUserPreference } from '@/hooks/useUpdateMe';

import { SettingsSection } from './SettingsSection';

export function PrivacySection(): ReactElement {
  const { t } = useTranslation();
  const [isSharing = false, setIsSharing] = useUserPreference('shareLocation');
  return (
    <SettingsSection title={t('settings.privacy')}>
      <SwitchRow
        icon={MapPin}
        title={t('settings.shareLocation.title')}
        subtitle={t('settings.shareLocation.description')}
        value={isSharing}
        onValueChange={setIsSharing}
      />
    </SettingsSection>
  );
}
