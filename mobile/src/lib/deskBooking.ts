import type { Schemas } from '@/types/api';

import { getEffectiveStatus, isActiveBooking } from './bookingStatus';
import { getLocalDate, toInstant, type Instant, type LocalDate, type LocalTime } from './buildingTime';
import { getProposedDate, listWorkingDays } from './workingDays';

function isActiveDeskBooking(booking: Schemas['Booking'], now: Instant): boolean {
  return booking.space.type === 'desk' && isActiveBooking(booking, now);
}

/** The active desk bookings on `date`, which is in the time zone of each one's building. */
export function listDeskBookings(
  bookings: Schemas['Booking'][],
  date: LocalDate,
  now: Instant,
): Schemas['Booking'][] {
  return bookings.filter(
    (booking) =>
      isActiveDeskBooking(booking, now) && getLocalDate(booking.start, booking.space.timezone) === date,
  );
}

/** Today's active desk booking. Of several, the one that is checked in. */
export function findTodaysDeskBooking(
  bookings: Schemas['Booking'][],
  now: Instant,
): Schemas['Booking'] | undefined {
  const deskBookings = bookings.filter(
    (booking) =>
      isActiveDeskBooking(booking, now) &&
      getLocalDate(booking.start, booking.space.timezone) === getLocalDate(now, booking.space.timezone),
  );
  return deskBookings.find((booking) => getEffectiveStatus(booking, now) === 'checkedIn') ?? deskBookings[0];
}

/** The first of the next five working days without a desk in `bookings`, or else the first of them. */
export function proposeDeskDate(bookings: Schemas['Booking'][], now: Instant, timeZone: string): LocalDate {
  const firstDate = getProposedDate(now, timeZone);
  return (
    listWorkingDays(firstDate).find((date) => listDeskBookings(bookings, date, now).length === 0) ?? firstDate
  );
}

/** The server moves an `arrivalTime` that has passed to the current minute. */
export function createDeskRequest(
  desk: Schemas['SpaceSummary'],
  date: LocalDate,
  arrivalTime: LocalTime,
): Schemas['BookingRequest'] {
  return { spaceId: desk.id, date, arrivalAt: toInstant(date, arrivalTime, desk.timezone).toISOString() };
}
