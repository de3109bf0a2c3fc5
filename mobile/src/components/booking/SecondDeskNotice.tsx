import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useBookings } from '@/hooks/useBookings';
import { useNow } from '@/hooks/useNow';
import type { BookingPeriod } from '@/lib/bookingRequest';
import { getLocalDate } from '@/lib/buildingTime';
import { listDeskBookings } from '@/lib/deskBooking';

/** Names the other desk that the user has on the day of `period`, if `period` is for a desk. */
export function SecondDeskNotice({ period }: { period: BookingPeriod }): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const { data: bookings = [] } = useBookings();
  const date = getLocalDate(period.start, period.space.timezone);
  const otherDesk = listDeskBookings(bookings, date, now).find(({ spaceId }) => spaceId !== period.space.id);

  if (period.space.type !== 'desk' || !otherDesk) return null;
  return <Notice tone="occupied" message={t('booking.confirm.secondDesk', { name: otherDesk.space.name })} />;
}
