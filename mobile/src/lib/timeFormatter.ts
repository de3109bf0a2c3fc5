import dayjs from 'dayjs';
import type { TFunction } from 'i18next';

import {
  addDays,
  getLocalDate,
  getLocalTime,
  getUtcOffsetMinutes,
  type Instant,
  type LocalDate,
  type LocalTime,
} from './buildingTime';

export interface TimeFormatSettings {
  t: TFunction;
  /** A BCP 47 tag, such as `en-GB`. */
  locale: string;
  uses24HourClock: boolean;
  /** The building's time zone. */
  timeZone: string;
  deviceTimeZone: string;
}

export interface TimeFormatter {
  /** "14:00" or "2:00 PM" */
  formatTime: (instant: Instant) => string;
  /** "14:00–14:45" or "2:00–2:45 PM" */
  formatTimeRange: (start: Instant, end: Instant) => string;
  /** "Tue 12 Jan" unless `options` select other fields. */
  formatDate: (date: LocalDate, options?: Intl.DateTimeFormatOptions) => string;
  /** "Today", "Tomorrow", "Yesterday", or else as `formatDate`. */
  formatDay: (date: LocalDate, now: Instant, options?: Intl.DateTimeFormatOptions) => string;
  /** "45 min", "1 hour" or "1 h 30 min" */
  formatDuration: (minuteCount: number) => string;
  /** "Amsterdam time", or undefined if the device's clock agrees at `instant`. */
  formatZone: (instant: Instant) => string | undefined;
}

const shortDateOptions = { weekday: 'short', day: 'numeric', month: 'short' } as const;
export const longDateOptions = { weekday: 'long', day: 'numeric', month: 'long' } as const;

export function formatLocalTime(time: LocalTime, uses24HourClock: boolean): string {
  return uses24HourClock ? time : dayjs.utc(`1970-01-01 ${time}`).format('h:mm A');
}

export function createTimeFormatter(settings: TimeFormatSettings): TimeFormatter {
  const { t, locale, uses24HourClock, timeZone, deviceTimeZone } = settings;

  function formatTime(instant: Instant): string {
    return formatLocalTime(getLocalTime(instant, timeZone), uses24HourClock);
  }

  function formatTimeRange(start: Instant, end: Instant): string {
    const [startDigits, startPeriod] = formatTime(start).split(' ');
    const [, endPeriod] = formatTime(end).split(' ');
    return `${startPeriod === endPeriod ? startDigits : formatTime(start)}–${formatTime(end)}`;
  }

  function formatDate(date: LocalDate, options: Intl.DateTimeFormatOptions = shortDateOptions): string {
    return dayjs
      .utc(date)
      .toDate()
      .toLocaleDateString(locale, { ...options, timeZone: 'UTC' });
  }

  function formatDay(date: LocalDate, now: Instant, options?: Intl.DateTimeFormatOptions): string {
    const today = getLocalDate(now, timeZone);
    if (date === today) return t('time.today');
    if (date === addDays(today, 1)) return t('time.tomorrow');
    if (date === addDays(today, -1)) return t('time.yesterday');
    return formatDate(date, options);
  }

  function formatDuration(minuteCount: number): string {
    const hours = Math.floor(minuteCount / 60);
    const minutes = minuteCount % 60;
    if (hours === 0) return t('time.minutes', { count: minutes });
    if (minutes === 0) return t('time.hours', { count: hours });
    return t('time.hoursAndMinutes', { hours, minutes });
  }

  function formatZone(instant: Instant): string | undefined {
    if (getUtcOffsetMinutes(instant, timeZone) === getUtcOffsetMinutes(instant, deviceTimeZone)) {
      return undefined;
    }
    const city = timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
    return t('time.zone', { city });
  }

  return {
    formatTime,
    formatTimeRange,
    formatDate,
    formatDay,
    formatDuration,
    formatZone,
  };
}
