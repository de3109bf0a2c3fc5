import type { Schemas } from '@/types/api';

import { isBefore, type Instant } from './buildingTime';

type Booking = Schemas['Booking'];

export type BookingAction = 'checkIn' | 'runningLate' | 'extend' | 'checkOut' | 'bookAgain';

/** The status at `now`. A cached booking's `status` lags behind the transitions that time alone causes. */
export function getEffectiveStatus(booking: Booking, now: Instant): Schemas['BookingStatus'] {
  const { status, space } = booking;
  if (status !== 'reserved' && status !== 'checkedIn') return status;
  if (status === 'reserved' && space.type !== 'locker') {
    return isBefore(now, booking.checkInClosesAt) ? 'reserved' : 'released';
  }
  if (!isBefore(now, booking.end)) return 'checkedOut';
  return isBefore(now, booking.start) ? status : 'checkedIn';
}

export function isActiveBooking(booking: Booking, now: Instant): boolean {
  return ['reserved', 'checkedIn'].includes(getEffectiveStatus(booking, now));
}

/** When the user is expected: a whole-day desk's arrival time, otherwise the start. */
export function getExpectedArrival(booking: { start: Instant; arrivalAt?: Instant }): Instant {
  return booking.arrivalAt ?? booking.start;
}

/** A checked-in desk or locker has no field left that can change. */
export function isEditableBooking(booking: Booking, now: Instant): boolean {
  return booking.space.type === 'room'
    ? isActiveBooking(booking, now)
    : getEffectiveStatus(booking, now) === 'reserved';
}

/** The actions that are possible at `now`, the most important first. */
export function getBookingActions(booking: Booking, now: Instant): BookingAction[] {
  switch (getEffectiveStatus(booking, now)) {
    case 'reserved':
      return booking.space.type === 'locker' || isBefore(now, booking.checkInOpensAt)
        ? []
        : ['checkIn', 'runningLate'];
    case 'checkedIn':
      return booking.remainingExtensionCount > 0 && !isBefore(now, booking.start)
        ? ['extend', 'checkOut']
        : ['checkOut'];
    case 'released':
      return ['bookAgain'];
    default:
      return [];
  }
}
