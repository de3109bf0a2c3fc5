import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { spaceTypeIcons } from '@/components/booking/spaceTypeIcons';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useCanAddLocker, useLockerDate, useLockers } from '@/hooks/useLockers';
import type { Schemas } from '@/types/api';

import { openLockers } from './lockerNavigation';

interface LockerPromptProps {
  booking: Schemas['Booking'];
}

function FreeLockersRow({ booking }: LockerPromptProps): ReactElement | null {
  const { t } = useTranslation();
  const date = useLockerDate(booking.space.timezone, booking);
  const { data: list } = useLockers(booking.space.floorId, date, booking.id);
  const freeCount = list?.items.filter(({ status }) => status === 'free').length;
  if (!freeCount) return null;

  return (
    <ListGroup>
      <ListRow
        icon={spaceTypeIcons.locker}
        title={t('lockers.prompt')}
        subtitle={t('lockers.freeOnFloor', { count: freeCount })}
        onPress={() => openLockers(booking.id)}
      />
    </ListGroup>
  );
}

/** Offers a locker for the day of `booking`, if the user has none and its floor has a free one. */
export function LockerPrompt({ booking }: LockerPromptProps): ReactElement | null {
  return useCanAddLocker(booking) ? <FreeLockersRow booking={booking} /> : null;
}
