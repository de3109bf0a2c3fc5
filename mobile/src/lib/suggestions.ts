import type { TFunction } from 'i18next';

import type { Schemas } from '@/types/api';

import type { BookingDraft } from './bookingRequest';
import { moveExtraRequests } from './extras';
import { joinDetails } from './text';

type Suggestion = Schemas['Suggestion'];
type Space = Schemas['SpaceSummary'];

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
