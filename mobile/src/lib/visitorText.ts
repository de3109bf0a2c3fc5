import type { Schemas } from '@/types/api';

import { getLocalDate, type Instant } from './buildingTime';
import { joinDetails } from './text';
import type { TextContext } from './textContext';

type Visitor = Schemas['Visitor'];

/** "10:00", "On site since 08:52" or "08:00–09:10" */
export function formatVisitTime(visitor: Visitor, { t, formatter, now }: TextContext): string {
  const { expectedAt, arrivedAt, leftAt, timezone } = visitor;
  if (!arrivedAt) return formatter.formatTime(expectedAt);

  function formatDayAndTime(instant: Instant): string {
    const date = getLocalDate(instant, timezone);
    const time = formatter.formatTime(instant);
    return date === getLocalDate(now, timezone) ? time : `${formatter.formatDate(date)} ${time}`;
  }

  if (!leftAt) return t('visitors.onSiteSince', { time: formatDayAndTime(arrivedAt) });
  return getLocalDate(arrivedAt, timezone) === getLocalDate(leftAt, timezone)
    ? formatter.formatTimeRange(arrivedAt, leftAt)
    : `${formatDayAndTime(arrivedAt)} – ${formatDayAndTime(leftAt)}`;
}

/** "Nordlys · invitation sent". The invitation matters only while the visitor is expected. */
export function formatHostDetails(visitor: Visitor, { t }: TextContext): string {
  const { company, status, invitationStatus } = visitor;
  return joinDetails(
    company,
    status === 'expected' && invitationStatus && t(`visitors.invitation.${invitationStatus}`),
  );
}
