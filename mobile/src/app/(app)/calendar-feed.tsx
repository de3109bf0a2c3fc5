import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarFeed } from '@/components/calendar/CalendarFeed';
import { Screen } from '@/components/navigation/Screen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { QueryView } from '@/components/ui/QueryView';
import { useIsCalendarFeedActive } from '@/hooks/useCalendarFeed';

export default function CalendarFeedScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useIsCalendarFeedActive();
  return (
    <Screen header={<ScreenHeader title={t('calendar.title')} />}>
      <QueryView query={query}>{(isActive) => <CalendarFeed isActive={isActive} />}</QueryView>
    </Screen>
  );
}
