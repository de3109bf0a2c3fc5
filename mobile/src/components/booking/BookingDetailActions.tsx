import type { ReactElement } from 'react';

import { useNow } from '@/hooks/useNow';
import { getBookingActions } from '@/lib/bookingStatus';
import type { Schemas } from '@/types/api';

import { BookingActionButton } from './BookingActionButton';
import { CancelBookingButton } from './CancelBookingButton';

export function BookingDetailActions({ booking }: { booking: Schemas['Booking'] }): ReactElement {
  const actions = getBookingActions(booking, useNow());
  return (
    <>
      {actions.map((action, index) => (
        <BookingActionButton
          key={action}
          action={action}
          booking={booking}
          variant={index === 0 ? 'primary' : 'secondary'}
          size={index === 0 ? 'large' : 'medium'}
          className={index === 0 ? undefined : 'mt-1'}
        />
      ))}
      <CancelBookingButton booking={booking} />
    </>
  );
}
