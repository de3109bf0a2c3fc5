import type { Schemas } from '@/types/api';

import { isActiveBooking } from './bookingStatus';
import { getLocalDate, type Instant, type LocalDate } from './buildingTime';
import { findTodaysDeskBooking } from './deskBooking';

type Booking = Schemas['Booking'];

/** The locker booking on `date`. A returned one counts too, as it does for the daily limit. */
export function findLockerBooking(bookings: Booking[], date: LocalDate): Booking | undefined {
  return bookings.find(
    ({ space, start }) => space.type === 'locker' && getLocalDate(start, space.timezone) === date,
  );
}

/** The booking that a locker should be near: today's desk, or else today's current or next meeting. */
export function findCurrentBooking(bookings: Booking[], now: Instant): Booking | undefined {
  return (
    findTodaysDeskBooking(bookings, now) ??
    bookings.find(
      (booking) =>
        booking.space.type === 'room' &&
        isActiveBooking(booking, now) &&
        getLocalDate(booking.start, booking.space.timezone) <= getLocalDate(now, booking.space.timezone),
    )
  );
}
