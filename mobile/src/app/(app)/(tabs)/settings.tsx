import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarSection } from '@/components/calendar/CalendarSection';
import { Screen } from '@/components/navigation/Screen';
import { TopBar } from '@/components/navigation/TopBar';
import { SecuritySection } from '@/components/security/SecuritySection';
import { AppDetails } from '@/components/settings/AppDetails';
import { AppearanceSection } from '@/components/settings/AppearanceSection';
import { PrivacySection } from '@/components/settings/PrivacySection';
import { ProfileCard } from '@/components/settings/ProfileCard';
import { ReminderSection } from '@/components/settings/ReminderSection';
import { SignOutButton } from '@/components/settings/SignOutButton';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/hooks/useMe';

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: user, refetch } = useMe();
  return (
    <Screen header={<TopBar />} onRefresh={refetch}>
      <Text variant="title" role="heading">
        {t('navigation.tabs.settings')}
      </Text>
      {user && <ProfileCard user={user} />}
      <ReminderSection />
      <CalendarSection />
      <PrivacySection />
      <AppearanceSection />
      <SecuritySection />
      <SignOutButton />
      <AppDetails />
    </Screen>
  );
}
