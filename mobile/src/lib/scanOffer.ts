import type { Schemas } from '@/types/api';

import { postponePeriod } from './bookingRequest';
import { getEffectiveStatus } from './bookingStatus';
import { isBefore, type Instant } from './buildingTime';

type Booking = Schemas['Booking'];

/** The released booking of the space `spaceId` that would still be running at `now`. */
export function findMissedBooking(bookings: Booking[], spaceId: string, now: Instant): Booking | undefined {
  return bookings.find(
    (booking) =>
      booking.spaceId === spaceId &&
      getEffectiveStatus(booking, now) === 'released' &&
      isBefore(now, booking.end),
  );
}

/** The ends to choose from, ascending. The last is the default: the end of `missedBooking`, if that fits. */
export function listOfferEnds({ start, ends }: Schemas['ScanOffer'], missedBooking?: Booking): string[] {
  if (!missedBooking) return ends;
  const resumedEnd = new Date(postponePeriod(missedBooking, start).end).toISOString();
  const earlierEnds = ends.filter((end) => isBefore(end, resumedEnd));
  return earlierEnds.length === ends.length ? ends : [...earlierEnds, resumedEnd];
}
