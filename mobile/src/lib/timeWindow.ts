import type { Schemas } from '@/types/api';

import { getExpectedArrival } from './bookingStatus';
import { addMinutes, getLaterInstant, isBefore, type TimeRange } from './buildingTime';

const defaultWindowMinutes = 60;

function createDefaultWindow(start: Date): TimeRange {
  return { start, end: addMinutes(start, defaultWindowMinutes) };
}

/** Returns the part of `timeWindow` that is still ahead, or the next hour if there is none. */
export function resolveTimeWindow(timeWindow: TimeRange | null, now: Date): TimeRange {
  if (!timeWindow || !isBefore(now, timeWindow.end)) return createDefaultWindow(now);
  return { start: getLaterInstant(timeWindow.start, now), end: timeWindow.end };
}

/**
 * Returns a window in which `booking` is the user's own, or null if the next hour is one.
 * A desk or locker gets one hour only: over a whole day, every room would show as booked.
 */
export function getBookingTimeWindow(booking: Schemas['Booking'], now: Date): TimeRange | null {
  if (!isBefore(now, booking.start)) return null;
  const start = new Date(getExpectedArrival(booking));
  return booking.space.type === 'room' ? { start, end: new Date(booking.end) } : createDefaultWindow(start);
}
