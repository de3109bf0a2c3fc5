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

/** A desk or locker gets its first hour only: over a whole day, every room would show as booked. */
export function getBookingTimeWindow(booking: Schemas['Booking']): TimeRange {
  const start = new Date(getExpectedArrival(booking));
  return booking.space.type === 'room' ? { start, end: new Date(booking.end) } : createDefaultWindow(start);
}
