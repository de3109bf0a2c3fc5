import { router } from 'expo-router';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsSection } from '@/components/settings/SettingsSection';
import { ListRow } from '@/components/ui/ListRow';
import { useIsCalendarFeedActive } from '@/hooks/useCalendarFeed';

export function CalendarSection(): ReactElement {
  const { t } = useTranslation();
  const { data: isActive } = useIsCalendarFeedActive();
  return (
    <SettingsSection title={t('calendar.sectionTitle')}>
      <ListRow
        icon={CalendarSync}
        title={t('calendar.title')}
        subtitle={t(isActive ? 'calendar.active.title' : 'calendar.summary')}
        onPress={() => router.push('/calendar-feed')}
      />
    </SettingsSection>
  );
}
