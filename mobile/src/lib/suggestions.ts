import type { TFunction } from 'i18next';

import type { Schemas } from '@/types/api';

import type { BookingDraft } from './bookingRequest';
import { toInstant, type Instant, type LocalDate, type LocalTime, type TimeRange } from './buildingTime';
import { listDeskBookings } from './deskBooking';
import { moveExtraRequests } from './extras';
import { joinDetails } from './text';
import { getProposedDate, listWorkingDays } from './workingDays';

type Suggestion = Schemas['Suggestion'];
type Space = Schemas['SpaceSummary'];

/** The first of the next five working days without a desk in `bookings`, or else the first of them. */
export function proposeDeskDate(bookings: Schemas['Booking'][], now: Instant, timeZone: string): LocalDate {
  const firstDate = getProposedDate(now, timeZone);
  return (
    listWorkingDays(firstDate).find((date) => listDeskBookings(bookings, date, now).length === 0) ?? firstDate
  );
}

/** The interval that a whole-day desk blocks. */
export function getWholeDayRange(date: LocalDate, timeZone: string): TimeRange {
  return { start: toInstant(date, '00:00', timeZone), end: toInstant(date, '23:59', timeZone) };
}

/** The server moves an `arrivalTime` that has passed to the current minute. */
export function createDeskRequest(
  desk: Space,
  date: LocalDate,
  arrivalTime: LocalTime,
): Schemas['BookingRequest'] {
  return { spaceId: desk.id, date, arrivalAt: toInstant(date, arrivalTime, desk.timezone).toISOString() };
}

/** Stays equal while the clock moves the requested start. Only a room at other times can be listed twice. */
export function getSuggestionKey({ space, reason, start }: Suggestion): string {
  return reason === 'otherTime' ? `${space.id}/${start}` : space.id;
}

export function moveDraftToSpace({ request }: BookingDraft, space: Space): BookingDraft {
  return { space, request: { ...request, spaceId: space.id } };
}

export function moveDraftToTime({ space, request }: BookingDraft, { start, end }: Suggestion): BookingDraft {
  return { space, request: { ...request, start, end, extras: moveExtraRequests(request, { start, end }) } };
}

/** "8 seats · Floor 2" or "Floor 2 · Design" */
export function formatSpaceDetails(space: Space, t: TFunction): string {
  return joinDetails(
    space.type === 'room' && t('space.seats', { count: space.capacity }),
    space.floorName,
    space.departmentName,
  );
}

/** Why the server suggests a desk that the user did not ask to be near another space. */
export function formatDeskReason({ reason, nearSpaceName }: Suggestion, t: TFunction): string {
  if (reason === 'nearby') return t('suggestions.reason.nearTaken', { name: nearSpaceName });
  if (reason === 'favourite' || reason === 'mostUsed') return t(`suggestions.reason.${reason}`);
  return t('suggestions.reason.freeAllDay');
}
