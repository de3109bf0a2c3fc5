import type { Schemas } from '@/types/api';

import { getEffectiveStatus, getExpectedArrival, isActiveBooking } from './bookingStatus';
import { getLocalDate, getLocalTime, type Instant, type LocalDate } from './buildingTime';
import { groupIntoSections, type Section } from './sections';

type Booking = Schemas['Booking'];

/** A checked-in desk needs no attention until it ends, so the day's meetings come before it. */
function getAttentionTime(booking: Booking): number {
  const isDeskInUse = booking.space.type === 'desk' && booking.status === 'checkedIn';
  return new Date(isDeskInUse ? booking.end : getExpectedArrival(booking)).getTime();
}

/** The current or next room or desk booking. */
export function getFeaturedBooking(bookings: Booking[], now: Instant): Booking | undefined {
  return bookings
    .filter((booking) => booking.space.type !== 'locker' && isActiveBooking(booking, now))
    .sort((first, second) => getAttentionTime(first) - getAttentionTime(second))[0];
}

/** Drops the bookings of earlier days, which a cached list still holds after midnight. */
export function removePastDays(bookings: Booking[], now: Instant): Booking[] {
  return bookings.filter(
    ({ end, space }) => getLocalDate(end, space.timezone) >= getLocalDate(now, space.timezone),
  );
}

/** By start, with ended bookings last. A whole-day desk goes before the locker that starts with it. */
export function sortBookings(bookings: Booking[], now: Instant): Booking[] {
  const hasEnded = (booking: Booking): boolean => getEffectiveStatus(booking, now) === 'checkedOut';
  return [...bookings].sort(
    (first, second) =>
      Number(hasEnded(first)) - Number(hasEnded(second)) ||
      Date.parse(first.start) - Date.parse(second.start) ||
      first.space.type.localeCompare(second.space.type),
  );
}

/** Groups by the date in each booking's building. The section for `today` is first, even if empty. */
export function groupBookingsByDay(bookings: Booking[], today: LocalDate): Section<Booking>[] {
  function getSectionDate({ start, space }: Booking): LocalDate {
    const startDate = getLocalDate(start, space.timezone);
    return startDate < today ? today : startDate;
  }

  return groupIntoSections(bookings, getSectionDate, [today]);
}

export function getDayPeriod(now: Instant, timeZone: string): 'morning' | 'afternoon' | 'evening' {
  const time = getLocalTime(now, timeZone);
  if (time < '12:00') return 'morning';
  return time < '18:00' ? 'afternoon' : 'evening';
}
