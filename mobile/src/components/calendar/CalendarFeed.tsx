import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { useCreateCalendarFeed, useRevokeCalendarFeed } from '@/hooks/useCalendarFeed';

import { FeedAddress } from './FeedAddress';
import { FeedInstructions } from './FeedInstructions';

export function CalendarFeed({ isActive }: { isActive: boolean }): ReactElement {
  const { t } = useTranslation();
  const createFeed = useCreateCalendarFeed();
  const revokeFeed = useRevokeCalendarFeed();
  const [openSheet, setOpenSheet] = useState<'replace' | 'revoke'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const mutations = { replace: createFeed, revoke: revokeFeed };

  if (!isActive) {
    return (
      <EmptyState
        icon={CalendarSync}
        title={t('calendar.create.title')}
        message={t('calendar.create.message')}
      >
        <Button
          label={t('calendar.create.action')}
          isLoading={createFeed.isPending}
          onPress={() => createFeed.mutate()}
        />
      </EmptyState>
    );
  }
  return (
    <>
      {createFeed.data ? (
        <FeedAddress path={createFeed.data} />
      ) : (
        <Card>
          <ListRow
            icon={CalendarCheck}
            title={t('calendar.active.title')}
            subtitle={t('calendar.active.message')}
          />
        </Card>
      )}
      <FeedInstructions />
      <Button
        variant="secondary"
        label={t('calendar.replace.action')}
        onPress={() => setOpenSheet('replace')}
      />
      <Button
        variant="dangerText"
        label={t('calendar.revoke.action')}
        onPress={() => setOpenSheet('revoke')}
      />
      {openSheet && (
        <ConfirmSheet
          isOpen
          onClose={closeSheet}
          icon={CalendarX}
          isDestructive
          title={t(`calendar.${openSheet}.title`)}
          message={t(`calendar.${openSheet}.message`)}
          confirmLabel={t(`calendar.${openSheet}.confirm`)}
          isLoading={mutations[openSheet].isPending}
          onConfirm={() => mutations[openSheet].mutate(undefined, { onSuccess: closeSheet })}
        />
      )}
    </>
  );
}
