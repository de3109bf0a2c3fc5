import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BookingCaption } from '@/components/booking/BookingCaption';
import { useInviteVisitor } from '@/hooks/useVisitorMutations';
import { toVisitFormValues } from '@/lib/visitorForm';
import { removeCancelledVisitors } from '@/lib/visitorList';
import type { Schemas } from '@/types/api';

import { VisitForm } from './VisitForm';

export function AddBookingVisitorForm({ booking }: { booking: Schemas['Booking'] }): ReactElement {
  const { t } = useTranslation();
  const { buildingId, timezone } = booking.space;
  return (
    <VisitForm
      title={t('visitors.addOne')}
      caption={<BookingCaption period={booking} />}
      timeZone={timezone}
      hasBooking
      initialValues={toVisitFormValues({}, booking.start, timezone)}
      invitedContacts={removeCancelledVisitors(booking.visitors)}
      submitLabel={t('visitors.invite.submit')}
      mutation={useInviteVisitor(buildingId, booking.id)}
    />
  );
}
