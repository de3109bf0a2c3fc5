import type { Schemas } from '@/types/api';

import { getExpectedArrival } from './bookingStatus';
import {
  addMinutes,
  ceilToStep,
  getLaterInstant,
  getLocalDate,
  getMinutesBetween,
  isBefore,
  toInstant,
  type Instant,
  type LocalDate,
  type TimeRange,
} from './buildingTime';

export const bookingHorizonDays = 365;
export const minRoomMinutes = 15;
export const maxRoomMinutes = 8 * 60;
const delayStepMinutes = 5;

/** The space and times of a booking, saved or not. A `Booking` is one. */
export interface BookingPeriod {
  space: Schemas['SpaceSummary'];
  start: Instant;
  end: Instant;
  /** Present only on a whole-day desk. */
  arrivalAt?: Instant;
}

export type RequestTimes = Pick<Schemas['BookingRequest'], 'start' | 'end' | 'date' | 'arrivalAt'>;

/** A booking that has not been saved yet. */
export interface BookingDraft {
  space: Schemas['SpaceSummary'];
  request: Schemas['BookingRequest'];
}

/** The interval that a whole-day desk or a locker blocks. */
export function getWholeDayRange(date: LocalDate, timeZone: string): TimeRange {
  return { start: toInstant(date, '00:00', timeZone), end: toInstant(date, '23:59', timeZone) };
}

export function getRequestPeriod(space: Schemas['SpaceSummary'], times: RequestTimes): BookingPeriod {
  const start = times.start ?? getWholeDayRange(times.date ?? '', space.timezone).start;
  const end = times.end ?? getWholeDayRange(getLocalDate(start, space.timezone), space.timezone).end;
  return { space, start, end, arrivalAt: times.arrivalAt };
}

/** Whether a new booking for `period` starts now, so that it can be saved as checked in. */
export function canCheckInAtOnce(period: BookingPeriod, now: Instant): boolean {
  return period.space.type !== 'locker' && !isBefore(now, getExpectedArrival(period));
}

/** The request fields that the type of the space takes. */
export function getRequestTimes({ space, start, end, arrivalAt }: BookingPeriod): RequestTimes {
  if (space.type === 'room') {
    return { start: new Date(start).toISOString(), end: new Date(end).toISOString() };
  }
  const date = getLocalDate(arrivalAt ?? start, space.timezone);
  if (space.type === 'locker') return { date };
  return arrivalAt
    ? { date, arrivalAt: new Date(arrivalAt).toISOString() }
    : { start: new Date(start).toISOString() };
}

/**
 * Moves the start, or a whole-day desk's arrival, to `arrival`. A meeting keeps its end,
 * unless less than the minimum length would remain: then it keeps its length.
 */
export function postponePeriod(period: BookingPeriod, arrival: Instant): BookingPeriod {
  const { space, start, end, arrivalAt } = period;
  if (arrivalAt) return { space, start, end, arrivalAt: arrival };
  if (space.type !== 'room' || getMinutesBetween(arrival, end) >= minRoomMinutes) {
    return { space, start: arrival, end };
  }
  const lengthMinutes = Math.max(minRoomMinutes, getMinutesBetween(start, end));
  return { space, start: arrival, end: addMinutes(arrival, lengthMinutes) };
}

/**
 * The period of a user who arrives `delayMinutes` after they were expected, or after `now` if later.
 * The arrival is rounded up to `delayStepMinutes`.
 */
export function getDelayedPeriod(period: BookingPeriod, delayMinutes: number, now: Instant): BookingPeriod {
  const arrival = addMinutes(getLaterInstant(getExpectedArrival(period), now), delayMinutes);
  return postponePeriod(period, ceilToStep(arrival, delayStepMinutes));
}

/** A draft that replaces the released `booking` from `now` on. */
export function createReplacementDraft(booking: Schemas['Booking'], now: Instant): BookingDraft {
  return {
    space: booking.space,
    request: {
      spaceId: booking.spaceId,
      title: booking.title,
      replacesBookingId: booking.id,
      ...getRequestTimes(postponePeriod(booking, now)),
    },
  };
}
