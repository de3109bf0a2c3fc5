import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/** A point in time: a Date, an RFC 3339 string or epoch milliseconds. */
export type Instant = Date | string | number;
/** A calendar date in a building's time zone, as YYYY-MM-DD. */
export type LocalDate = string;
/** A wall-clock time in a building's time zone, as HH:mm. */
export type LocalTime = string;

export interface TimeRange {
  start: Date;
  end: Date;
}

export interface Interval {
  start: Instant;
  end: Instant;
}

export const localDateFormat = 'YYYY-MM-DD';
export const localTimeFormat = 'HH:mm';

const millisecondsPerMinute = 60_000;
const minutesPerDay = 24 * 60;

// Constructing an Intl.DateTimeFormat is slow on Hermes.
const wallClockFormats = new Map<string, Intl.DateTimeFormat>();

function getWallClockFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    wallClockFormats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  wallClockFormats.set(timeZone, format);
  return format;
}

/**
 * Returns a UTC-mode value whose fields are the wall clock in `timeZone`, to the minute.
 * dayjs's timezone plugin is avoided because it gives wrong results on Hermes.
 */
function getWallClock(instant: Instant, timeZone: string): Dayjs {
  const [month, day, year, hour, minute] = getWallClockFormat(timeZone)
    .format(new Date(instant))
    .split(/\D+/);
  // With `hour12: false`, some engines format midnight as hour 24.
  return dayjs.utc(`${year}-${month}-${day} ${Number(hour) % 24}:${minute}`);
}

export function getUtcOffsetMinutes(instant: Instant, timeZone: string): number {
  return getWallClock(instant, timeZone).diff(floorToMinute(instant), 'minute');
}

export function getLocalDate(instant: Instant, timeZone: string): LocalDate {
  return getWallClock(instant, timeZone).format(localDateFormat);
}

export function getLocalTime(instant: Instant, timeZone: string): LocalTime {
  return getWallClock(instant, timeZone).format(localTimeFormat);
}

/**
 * Converts a wall-clock time in `timeZone` to an instant. A time repeated by a clock change
 * resolves to its first occurrence; a skipped time moves forward by the length of the gap.
 */
export function toInstant(date: LocalDate, time: LocalTime, timeZone: string): Date {
  const wallClock = dayjs.utc(`${date} ${time}`).toDate();
  const offsetBefore = getUtcOffsetMinutes(addMinutes(wallClock, -minutesPerDay), timeZone);
  const offsetAfter = getUtcOffsetMinutes(addMinutes(wallClock, minutesPerDay), timeZone);
  const offset = [offsetBefore, offsetAfter].find(
    (candidate) => getUtcOffsetMinutes(addMinutes(wallClock, -candidate), timeZone) === candidate,
  );
  return addMinutes(wallClock, -(offset ?? offsetBefore));
}

/** Returns midnight to midnight, which is 23 or 25 hours on the day of a clock change. */
export function getDayRange(date: LocalDate, timeZone: string): TimeRange {
  return {
    start: toInstant(date, '00:00', timeZone),
    end: toInstant(addDays(date, 1), '00:00', timeZone),
  };
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return dayjs.utc(date).add(dayCount, 'day').format(localDateFormat);
}

export function addMinutes(instant: Instant, minuteCount: number): Date {
  return dayjs.utc(instant).add(minuteCount, 'minute').toDate();
}

export function floorToMinute(instant: Instant): Date {
  return dayjs.utc(instant).startOf('minute').toDate();
}

/** Rounds up to a multiple of `stepMinutes`, ignoring seconds. */
export function ceilToStep(instant: Instant, stepMinutes: number): Date {
  const stepMilliseconds = stepMinutes * millisecondsPerMinute;
  return new Date(Math.ceil(floorToMinute(instant).getTime() / stepMilliseconds) * stepMilliseconds);
}

/** Rounds up, so a countdown shows 1 until it has elapsed. Negative if `end` precedes `start`. */
export function getMinutesBetween(start: Instant, end: Instant): number {
  return Math.ceil(dayjs.utc(end).diff(start) / millisecondsPerMinute);
}

export function isBefore(instant: Instant, other: Instant): boolean {
  return new Date(instant) < new Date(other);
}

/** Intervals that only touch do not overlap. */
export function hasOverlap(first: Interval, second: Interval): boolean {
  return isBefore(first.start, second.end) && isBefore(second.start, first.end);
}

export function getLaterInstant(first: Instant, second: Instant): Date {
  return new Date(isBefore(first, second) ? second : first);
}
