import * as yup from 'yup';

import type { MessageKey } from '@/i18n/translations';
import type { Schemas } from '@/types/api';

import {
  getRequestPeriod,
  getRequestTimes,
  maxRoomMinutes,
  minRoomMinutes,
  type BookingDraft,
  type BookingPeriod,
  type RequestTimes,
} from './bookingRequest';
import { getExpectedArrival } from './bookingStatus';
import {
  addDays,
  addMinutes,
  getLaterInstant,
  getLocalDate,
  getLocalTime,
  getMinutesBetween,
  hasOverlap,
  isBefore,
  toInstant,
  type Instant,
  type Interval,
  type LocalDate,
  type LocalTime,
  type TimeRange,
} from './buildingTime';
import { moveExtraRequests } from './extras';

type Space = Schemas['SpaceSummary'];
type FormRequest = RequestTimes & { title?: string };

export interface BookingFormValues {
  date: LocalDate;
  /** The arrival time if `isWholeDay`. */
  startTime: LocalTime;
  endTime: LocalTime;
  isWholeDay: boolean;
  title: string;
}

const defaultRoomMinutes = 60;

export function toFormValues(period: BookingPeriod & { title?: string }): BookingFormValues {
  const { timezone } = period.space;
  return {
    date: getLocalDate(getExpectedArrival(period), timezone),
    startTime: getLocalTime(getExpectedArrival(period), timezone),
    endTime: getLocalTime(period.end, timezone),
    isWholeDay: period.arrivalAt !== undefined,
    title: period.title ?? '',
  };
}

export function getDraftFormValues({ space, request }: BookingDraft): BookingFormValues {
  return toFormValues({ ...getRequestPeriod(space, request), title: request.title });
}

/**
 * The first free interval from `start` on, shortened to end at the next of `busyIntervals` if the
 * minimum length remains. `busyIntervals` is sorted by start.
 */
function findFreeInterval(start: Instant, lengthMinutes: number, busyIntervals: Interval[]): Interval {
  const interval = { start, end: addMinutes(start, lengthMinutes) };
  const conflict = busyIntervals.find((busyInterval) => hasOverlap(busyInterval, interval));
  if (!conflict) return interval;
  if (getMinutesBetween(start, conflict.start) >= minRoomMinutes) return { start, end: conflict.start };
  return findFreeInterval(conflict.end, lengthMinutes, busyIntervals);
}

/** Moves `end` past an hour that a clock change repeats, where its wall-clock time would mean the first occurrence. */
function getUnambiguousEnd(end: Instant, timeZone: string): Date {
  const firstOccurrence = toInstant(getLocalDate(end, timeZone), getLocalTime(end, timeZone), timeZone);
  return addMinutes(end, getMinutesBetween(firstOccurrence, end));
}

/** The values that a new form proposes for `range`, the time window of the map. A room gets a free time. */
export function getInitialFormValues(
  space: Space,
  range: TimeRange,
  defaultArrivalTime: LocalTime,
  now: Instant,
  busyIntervals: Interval[],
): BookingFormValues {
  const date = getLocalDate(getLaterInstant(range.start, now), space.timezone);
  const arrival = getLaterInstant(toInstant(date, defaultArrivalTime, space.timezone), now);
  if (space.type !== 'room') return toFormValues({ space, ...range, arrivalAt: arrival });

  const rangeStart = getLaterInstant(range.start, now);
  const rangeMinutes = getMinutesBetween(rangeStart, range.end);
  const start = rangeMinutes > maxRoomMinutes ? arrival : rangeStart;
  const isValidLength = rangeMinutes >= minRoomMinutes && rangeMinutes <= maxRoomMinutes;
  const lengthMinutes = isValidLength ? rangeMinutes : defaultRoomMinutes;
  const interval = findFreeInterval(start, lengthMinutes, busyIntervals);
  return toFormValues({ space, start: interval.start, end: getUnambiguousEnd(interval.end, space.timezone) });
}

export function isEndOnNextDay({ startTime, endTime }: BookingFormValues): boolean {
  return endTime <= startTime;
}

export function getFormPeriod(space: Space, values: BookingFormValues): BookingPeriod {
  const { date } = values;
  const start = toInstant(date, values.startTime, space.timezone);
  if (space.type === 'room') {
    const endDate = isEndOnNextDay(values) ? addDays(date, 1) : date;
    return { space, start, end: toInstant(endDate, values.endTime, space.timezone) };
  }
  if (space.type === 'locker') return getRequestPeriod(space, { date });
  const time = start.toISOString();
  return getRequestPeriod(space, values.isWholeDay ? { date, arrivalAt: time } : { start: time });
}

/** Sets the start time and moves the end with it, so that a valid length is kept. */
export function moveStartTime(
  space: Space,
  values: BookingFormValues,
  startTime: LocalTime,
): BookingFormValues {
  const { start, end } = getFormPeriod(space, values);
  const lengthMinutes = getMinutesBetween(start, end);
  if (lengthMinutes > maxRoomMinutes) return { ...values, startTime };
  const movedEnd = addMinutes(toInstant(values.date, startTime, space.timezone), lengthMinutes);
  return {
    ...values,
    startTime,
    endTime: getLocalTime(getUnambiguousEnd(movedEnd, space.timezone), space.timezone),
  };
}

function toFormRequest(space: Space, values: BookingFormValues): FormRequest {
  const times = getRequestTimes(getFormPeriod(space, values));
  return space.type === 'room' ? { ...times, title: values.title.trim() } : times;
}

/** Replaces the times and the title of `draft`, moves its deliveries and keeps the rest of its request. */
export function applyFormValues({ space, request }: BookingDraft, values: BookingFormValues): BookingDraft {
  const noTimes = { start: undefined, end: undefined, date: undefined, arrivalAt: undefined };
  const changes = toFormRequest(space, values);
  return {
    space,
    request: { ...request, ...noTimes, ...changes, extras: moveExtraRequests(request, changes) },
  };
}

/** Only the fields that differ, so that an edit neither moves a past start nor undoes an extension. */
export function getChangedFields(
  space: Space,
  initialValues: BookingFormValues,
  values: BookingFormValues,
): FormRequest {
  const initialFields: Record<string, string> = { ...toFormRequest(space, initialValues) };
  return Object.fromEntries(
    Object.entries(toFormRequest(space, values)).filter(([name, value]) => initialFields[name] !== value),
  );
}

function getRoomTimeError(space: Space, values: BookingFormValues, now: Instant): MessageKey | undefined {
  const { start, end } = getFormPeriod(space, values);
  const lengthMinutes = getMinutesBetween(start, end);
  if (lengthMinutes > maxRoomMinutes) {
    return isEndOnNextDay(values) ? 'booking.form.endBeforeStart' : 'errors.booking_too_long';
  }
  if (lengthMinutes < minRoomMinutes) return 'errors.booking_too_short';
  return isBefore(now, end) ? undefined : 'errors.booking_in_past';
}

/** Unchanged times are not validated: a booking whose start had passed may have been saved under the minimum length. */
export function createBookingFormSchema(
  space: Space,
  initialValues: BookingFormValues,
  now: Instant,
): yup.AnyObjectSchema {
  return yup.object({
    endTime: yup.string().test((_endTime, { parent: values, createError }) => {
      const isChanged = (['date', 'startTime', 'endTime'] as const).some(
        (name) => values[name] !== initialValues[name],
      );
      const message = space.type === 'room' && isChanged && getRoomTimeError(space, values, now);
      return message ? createError({ message }) : true;
    }),
  });
}
