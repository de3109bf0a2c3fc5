import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTextContext } from '@/hooks/useTextContext';
import { isActiveBooking } from '@/lib/bookingStatus';
import { joinDetails } from '@/lib/text';
import { sortVisitorsByStatus } from '@/lib/visitorList';
import { formatHostDetails, formatVisitTime } from '@/lib/visitorText';
import type { Schemas } from '@/types/api';

import { openBookingVisitorInvitation } from './visitorNavigation';
import { VisitorRow } from './VisitorRow';
import { VisitorsSection } from './VisitorsSection';

export function BookingVisitors({ booking }: { booking: Schemas['Booking'] }): ReactElement | null {
  const { t } = useTranslation();
  const textContext = useTextContext(booking.space.timezone);
  if (booking.space.type !== 'room') return null;

  const addAction = {
    label: t('common.add'),
    accessibilityLabel: t('visitors.addOne'),
    onPress: () => openBookingVisitorInvitation(booking.id),
  };

  function formatDetails(visitor: Schemas['Visitor']): string {
    const hasOwnTime = visitor.arrivedAt !== undefined || visitor.expectedAt !== booking.start;
    return joinDetails(
      hasOwnTime && formatVisitTime(visitor, textContext),
      formatHostDetails(visitor, textContext),
    );
  }

  return (
    <VisitorsSection
      rows={sortVisitorsByStatus(booking.visitors ?? []).map((visitor) => (
        <VisitorRow key={visitor.id} visitor={visitor} details={formatDetails(visitor)} />
      ))}
      action={isActiveBooking(booking, textContext.now) ? addAction : undefined}
    />
  );
}
