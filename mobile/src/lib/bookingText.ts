import type { Schemas } from '@/types/api';

import type { BookingPeriod } from './bookingRequest';
import { getEffectiveStatus, getExpectedArrival } from './bookingStatus';
import { getLocalDate, getMinutesBetween, isBefore, type Instant } from './buildingTime';
import { joinDetails } from './text';
import type { TextContext } from './textContext';

type Booking = Schemas['Booking'];

export function getBookingTitle({ title, space }: { title?: string; space: { name: string } }): string {
  return title || space.name;
}

/** Checking out of a locker is worded as returning it. */
export function getCheckOutKeyPrefix({ space }: Booking): 'booking.returnLocker' | 'booking.checkOut' {
  return space.type === 'locker' ? 'booking.returnLocker' : 'booking.checkOut';
}

/** "10:00–11:00", "All day" or "From 13:00" */
export function formatPeriod(period: BookingPeriod, { t, formatter }: TextContext): string {
  if (period.space.type === 'room') return formatter.formatTimeRange(period.start, period.end);
  if (period.space.type === 'locker' || period.arrivalAt) return t('time.allDay');
  return t('booking.from', { time: formatter.formatTime(period.start) });
}

/** "Today · 1 hour · Amsterdam time" */
export function formatPeriodDetails(period: BookingPeriod, { t, formatter, now }: TextContext): string {
  const { space, start, end, arrivalAt } = period;
  return joinDetails(
    formatter.formatDay(getLocalDate(start, space.timezone), now),
    space.type === 'room' && formatter.formatDuration(getMinutesBetween(start, end)),
    arrivalAt !== undefined && t('booking.arriving', { time: formatter.formatTime(arrivalAt) }),
    formatter.formatZone(start),
  );
}

/** What the check-in rule means for `booking` now, or undefined if it no longer applies. */
export function formatCheckInHint(booking: Booking, { t, formatter, now }: TextContext): string | undefined {
  const status = getEffectiveStatus(booking, now);
  const closingTime = formatter.formatTime(booking.checkInClosesAt);
  if (status === 'released') return t('booking.hint.released', { time: closingTime });
  if (status !== 'reserved' || booking.space.type === 'locker') return undefined;
  // A whole-day desk's window opens at midnight, so its deadline is the useful time.
  return isBefore(now, booking.checkInOpensAt) && !booking.arrivalAt
    ? t('booking.hint.checkInOpens', { time: formatter.formatTime(booking.checkInOpensAt) })
    : t('booking.hint.checkInBy', { time: closingTime });
}

/** "Up next · starts in 9 min" or "Now · ends in 10 min", for an active booking. */
export function formatCountdown(booking: Booking, { t, formatter, now }: TextContext): string {
  const { space } = booking;
  const arrival = booking.status === 'checkedIn' ? booking.start : getExpectedArrival(booking);
  const date = getLocalDate(arrival, space.timezone);

  function formatTimeUntil(instant: Instant): { duration: string } {
    return { duration: formatter.formatDuration(getMinutesBetween(now, instant)) };
  }

  if (date > getLocalDate(now, space.timezone)) {
    return joinDetails(t('booking.countdown.upNext'), formatter.formatDay(date, now));
  }
  if (isBefore(now, arrival)) {
    return joinDetails(
      t('booking.countdown.upNext'),
      t('booking.countdown.startsIn', formatTimeUntil(arrival)),
    );
  }
  if (booking.status === 'reserved') {
    return joinDetails(
      t('time.now'),
      t('booking.countdown.releasedIn', formatTimeUntil(booking.checkInClosesAt)),
    );
  }
  return joinDetails(
    t('time.now'),
    space.type === 'room' && t('booking.countdown.endsIn', formatTimeUntil(booking.end)),
  );
}
