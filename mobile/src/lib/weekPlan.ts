import type { Schemas } from '@/types/api';

import { addDays, type LocalDate, type LocalTime } from './buildingTime';
import { createDeskRequest } from './deskBooking';

type Booking = Schemas['Booking'];

export interface PlannedDay {
  date: LocalDate;
  /** The desks that the user already has on `date`. */
  bookings: Booking[];
  /** The free desks on `date`, best first. */
  suggestions: Schemas['Suggestion'][];
  freeCount: number;
  isSelected: boolean;
}

interface WeekChanges {
  items: Schemas['BookingRequest'][];
  cancellations: Booking[];
  /** The selected dates that cannot be booked. */
  refusals: Schemas['SeriesItem'][];
}

/** One request per date, for exactly the desks that `days` and the preview of their `repeats` show. */
export function getWeekChanges(
  days: PlannedDay[],
  repeats: Schemas['SeriesItem'][],
  arrivalTime: LocalTime,
): WeekChanges {
  const additions = [
    ...days
      .filter(({ isSelected, bookings }) => isSelected && bookings.length === 0)
      .map(({ date, suggestions }) => ({ date, desk: suggestions[0]?.space, code: undefined })),
    ...repeats.map(({ date, booking, code }) => ({ date, desk: booking?.space, code })),
  ];
  return {
    items: additions.flatMap(({ date, desk }) => (desk ? [createDeskRequest(desk, date, arrivalTime)] : [])),
    cancellations: days.flatMap(({ isSelected, bookings }) => (isSelected ? [] : bookings)),
    refusals: additions.flatMap(({ date, desk, code }) =>
      desk ? [] : [{ date, code: code ?? 'booking_conflict' }],
    ),
  };
}

/** The preview of the selected `days` in the weeks after the first, or undefined if nothing repeats. */
export function createRepeatRequest(
  days: PlannedDay[],
  desk: Schemas['SpaceSummary'],
  arrivalTime: LocalTime,
  weekCount: number,
): Schemas['SeriesRequest'] | undefined {
  const items = days
    .filter(({ isSelected }) => isSelected)
    .map(({ date }) => createDeskRequest(desk, addDays(date, 7), arrivalTime));
  if (weekCount === 1 || items.length === 0) return undefined;
  return { items, weekCount: weekCount - 1, replaceTakenDesks: true };
}

/** The desk that repeats for a user who has no preferred one: the first suggested. */
export function findRepeatedDesk(days: PlannedDay[]): Schemas['SpaceSummary'] | undefined {
  return days.flatMap(({ suggestions }) => suggestions)[0]?.space;
}

/** The favourite or most used desk, if the server suggests it on any of `days`. */
export function findUsualDesk(days: PlannedDay[]): Schemas['SpaceSummary'] | undefined {
  const suggestions = days.flatMap((day) => day.suggestions);
  return (
    suggestions.find(({ reason }) => reason === 'favourite') ??
    suggestions.find(({ reason }) => reason === 'mostUsed')
  )?.space;
}
