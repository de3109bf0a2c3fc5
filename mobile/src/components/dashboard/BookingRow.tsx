import type { ReactElement } from 'react';

import { BookingActionButton } from '@/components/booking/BookingActionButton';
import { openBookingDetail } from '@/components/booking/bookingNavigation';
import { BookingStatusBadge } from '@/components/booking/BookingStatusBadge';
import { spaceTypeIcons } from '@/components/booking/spaceTypeIcons';
import { ListRow } from '@/components/ui/ListRow';
import { useTextContext } from '@/hooks/useTextContext';
import { getBookingActions } from '@/lib/bookingStatus';
import { formatCheckInHint, getBookingTitle } from '@/lib/bookingText';
import type { Schemas } from '@/types/api';

import { useBookingDetailLine } from './useBookingDetailLine';

export function BookingRow({
  booking,
  isToday,
}: {
  booking: Schemas['Booking'];
  isToday: boolean;
}): ReactElement {
  const textContext = useTextContext(booking.space.timezone);
  const detailLine = useBookingDetailLine(booking);
  const hint = isToday ? formatCheckInHint(booking, textContext) : undefined;
  const actions = getBookingActions(booking, textContext.now).filter((action) => action !== 'checkOut');

  return (
    <ListRow
      icon={spaceTypeIcons[booking.space.type]}
      title={getBookingTitle(booking)}
      subtitle={hint ? `${detailLine}\n${hint}` : detailLine}
      badge={<BookingStatusBadge booking={booking} />}
      onPress={() => openBookingDetail(booking.id)}
      footer={
        actions.length > 0 &&
        actions.map((action, index) => (
          <BookingActionButton
            key={action}
            action={action}
            booking={booking}
            variant={index === 0 ? 'tinted' : 'neutral'}
            size="small"
          />
        ))
      }
    />
  );
}
