import {
  addDays,
  getDayRange,
  getLocalTime,
  isBefore,
  toInstant,
  type Instant,
  type LocalDate,
  type TimeRange,
} from './buildingTime';
import { clamp } from './viewport';

interface TimelineScale extends TimeRange {
  /** The labelled hours, from `start` to `end`. */
  ticks: Date[];
}

const officeHours = { first: 8, last: 18 };
const hoursPerDay = 24;

/** Returns office hours on `date`, widened to include those of `instants` that are on that day. */
export function getTimelineScale(date: LocalDate, timeZone: string, instants: Instant[]): TimelineScale {
  const day = getDayRange(date, timeZone);
  const hours = instants
    .filter((instant) => !isBefore(instant, day.start) && isBefore(instant, day.end))
    .map((instant) => {
      const [hour, minute] = getLocalTime(instant, timeZone).split(':');
      return Number(hour) + Number(minute) / 60;
    });
  const earliestHour = Math.min(officeHours.first, ...hours);
  const latestHour = Math.max(officeHours.last, ...hours);
  const step = latestHour - earliestHour > 12 ? 4 : 2;
  const firstHour = Math.floor(earliestHour / step) * step;
  const lastHour = Math.ceil(latestHour / step) * step;

  const getHourInstant = (hour: number): Date =>
    toInstant(addDays(date, Math.floor(hour / hoursPerDay)), `${hour % hoursPerDay}:00`, timeZone);
  const tickCount = (lastHour - firstHour) / step + 1;
  return {
    start: getHourInstant(firstHour),
    end: getHourInstant(lastHour),
    ticks: Array.from({ length: tickCount }, (_, index) => getHourInstant(firstHour + index * step)),
  };
}

/** Returns the position of `instant` on `scale`, from 0 to 100. */
export function getTimelinePercentage(instant: Instant, { start, end }: TimeRange): number {
  const elapsedMs = new Date(instant).getTime() - start.getTime();
  return clamp((100 * elapsedMs) / (end.getTime() - start.getTime()), 0, 100);
}
