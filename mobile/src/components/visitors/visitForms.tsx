import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BookingCaption } from '@/components/booking/BookingCaption';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { useInviteVisitor, useUpdateVisitor } from '@/hooks/useVisitorMutations';
import { addMinutes, ceilToStep } from '@/lib/buildingTime';
import { joinDetails } from '@/lib/text';
import { toVisitFormValues } from '@/lib/visitorForm';
import { removeCancelledVisitors } from '@/lib/visitorList';
import type { Schemas } from '@/types/api';

import { VisitForm } from './VisitForm';

/** A new visit starts on the hour or half hour, at least this far ahead. */
const defaultLeadMinutes = 30;

export function InviteVisitorForm({ building }: { building: Schemas['Building'] }): ReactElement {
  const { t } = useTranslation();
  const [openedAt] = useState(useNow());
  const expectedAt = ceilToStep(addMinutes(openedAt, defaultLeadMinutes), defaultLeadMinutes);
  return (
    <VisitForm
      title={t('visitors.invite.title')}
      caption={<Text variant="caption">{joinDetails(building.name, building.address)}</Text>}
      timeZone={building.timezone}
      hasBooking={false}
      initialValues={toVisitFormValues({}, expectedAt, building.timezone)}
      submitLabel={t('visitors.invite.submit')}
      mutation={useInviteVisitor(building.id)}
    />
  );
}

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

export function EditVisitorForm({ visitor }: { visitor: Schemas['Visitor'] }): ReactElement {
  const { t } = useTranslation();
  return (
    <VisitForm
      title={t('visitors.edit.title')}
      caption={<Text variant="caption">{joinDetails(visitor.buildingName, visitor.roomName)}</Text>}
      timeZone={visitor.timezone}
      hasBooking={visitor.bookingId !== undefined}
      initialValues={toVisitFormValues(visitor, visitor.expectedAt, visitor.timezone)}
      submitLabel={t('common.save')}
      mutation={useUpdateVisitor(visitor.id)}
    />
  );
}
