import dayjs from 'dayjs';

import { addDays, getLocalDate, getLocalTime, type Instant, type LocalDate } from './buildingTime';

const workingDaysPerWeek = 5;
const workingDayEndTime = '18:00';

/** 0 for Monday, 6 for Sunday. */
function getWeekdayIndex(date: LocalDate): number {
  return (dayjs.utc(date).day() + 6) % 7;
}

function isWorkingDay(date: LocalDate): boolean {
  return getWeekdayIndex(date) < workingDaysPerWeek;
}

/** The Monday of the week of `date`. */
function getWeekStart(date: LocalDate): LocalDate {
  return addDays(date, -getWeekdayIndex(date));
}

/** The five working days from `date` on. */
export function listWorkingDays(date: LocalDate): LocalDate[] {
  return Array.from({ length: 7 }, (_, index) => addDays(date, index)).filter(isWorkingDay);
}

/** Today until its working hours end, and then the next working day. */
export function getProposedDate(now: Instant, timeZone: string): LocalDate {
  let date = addDays(getLocalDate(now, timeZone), getLocalTime(now, timeZone) < workingDayEndTime ? 0 : 1);
  while (!isWorkingDay(date)) date = addDays(date, 1);
  return date;
}

/** The Monday of the first week whose working days are all still ahead. */
export function getProposedWeekStart(now: Instant, timeZone: string): LocalDate {
  return getWeekStart(addDays(getProposedDate(now, timeZone), 6));
}
