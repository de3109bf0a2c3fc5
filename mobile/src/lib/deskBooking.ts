import type { Schemas } from '@/types/api';

import { getEffectiveStatus, isActiveBooking } from './bookingStatus';
import { getLocalDate, type Instant, type LocalDate } from './buildingTime';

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
