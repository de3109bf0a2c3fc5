import type { Schemas } from '@/types/api';

import { getEffectiveStatus, isActiveBooking } from './bookingStatus';
import { getLocalDate, type Instant } from './buildingTime';

/** Today's active desk booking. Of several, the one that is checked in. */
export function findTodaysDeskBooking(
  bookings: Schemas['Booking'][],
  now: Instant,
): Schemas['Booking'] | undefined {
  const deskBookings = bookings.filter(
    (booking) =>
      booking.space.type === 'desk' &&
      isActiveBooking(booking, now) &&
      getLocalDate(booking.start, booking.space.timezone) === getLocalDate(now, booking.space.timezone),
  );
  return deskBookings.find((booking) => getEffectiveStatus(booking, now) === 'checkedIn') ?? deskBookings[0];
}
