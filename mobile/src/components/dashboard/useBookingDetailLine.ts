import { useCurrentBuilding } from '@/hooks/useCurrentBuilding';
import { useTextContext } from '@/hooks/useTextContext';
import { formatPeriod } from '@/lib/bookingText';
import { joinDetails } from '@/lib/text';
import { removeCancelledVisitors } from '@/lib/visitorList';
import type { Schemas } from '@/types/api';

/** "14:00–14:45 · Dune · Floor 2". The building and its zone appear only for another building's booking. */
export function useBookingDetailLine(booking: Schemas['Booking']): string {
  const { space } = booking;
  const textContext = useTextContext(space.timezone);
  const isInOtherBuilding = useCurrentBuilding()?.id !== space.buildingId;
  const visitorCount = removeCancelledVisitors(booking.visitors).length;

  return joinDetails(
    formatPeriod(booking, textContext),
    isInOtherBuilding && textContext.formatter.formatZone(booking.start),
    booking.title ? space.name : undefined,
    isInOtherBuilding && space.buildingName,
    space.floorName,
    visitorCount > 0 && textContext.t('visitors.count', { count: visitorCount }),
  );
}
