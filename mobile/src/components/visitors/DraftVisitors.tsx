import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBookings } from '@/hooks/useBookings';
import type { BookingDraft } from '@/lib/bookingRequest';
import { removeCancelledVisitors } from '@/lib/visitorList';

import { ContactRow } from './ContactRow';
import { openDraftVisitors } from './visitorNavigation';
import { VisitorsSection } from './VisitorsSection';

/** The visitors that saving `draft` invites, after those whom it takes over from a released booking. */
export function DraftVisitors({ draft }: { draft: BookingDraft }): ReactElement | null {
  const { t } = useTranslation();
  const { visitors = [], replacesBookingId } = draft.request;
  const releasedBooking = useBookings().data?.find(({ id }) => id === replacesBookingId);
  if (draft.space.type !== 'room') return null;

  return (
    <VisitorsSection
      rows={[...removeCancelledVisitors(releasedBooking?.visitors), ...visitors].map((contact, index) => (
        <ContactRow key={index} contact={contact} />
      ))}
      action={{
        label: t('common.edit'),
        accessibilityLabel: t('visitors.draft.edit'),
        onPress: () => openDraftVisitors(draft),
      }}
    />
  );
}
