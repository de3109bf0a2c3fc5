import type { Schemas } from '@/types/api';

import { getLocalDate, type Instant } from './buildingTime';
import { groupIntoSections, type Section } from './sections';
import { matchesSearchText } from './text';

type Visitor = Schemas['Visitor'];
type VisitorStatus = Schemas['VisitorStatus'];

/** In the order in which lists show them. */
export const visitorStatuses = ['expected', 'arrived', 'left', 'cancelled'] as const;

export interface VisitorFilters {
  status?: VisitorStatus;
  /** Undefined while the search field is closed. */
  searchText?: string;
}

export function countVisitors(visitors: Visitor[], status: VisitorStatus): number {
  return visitors.filter((visitor) => visitor.status === status).length;
}

export function removeCancelledVisitors(visitors: Visitor[] = []): Visitor[] {
  return visitors.filter(({ status }) => status !== 'cancelled');
}

export function filterVisitors(visitors: Visitor[], { status, searchText = '' }: VisitorFilters): Visitor[] {
  return visitors.filter(
    (visitor) =>
      (status === undefined || visitor.status === status) &&
      matchesSearchText([visitor.name, visitor.company, visitor.hostName].join(' '), searchText),
  );
}

/** Keeps the order by time within each status. */
export function sortVisitorsByStatus(visitors: Visitor[]): Visitor[] {
  return visitorStatuses.flatMap((status) => visitors.filter((visitor) => visitor.status === status));
}

/** Someone who is on site belongs to today, and someone who has left to the day on which they did. */
export function groupVisitorsByDay(visitors: Visitor[], now: Instant): Section<Visitor>[] {
  return groupIntoSections(sortVisitorsByStatus(visitors), ({ expectedAt, arrivedAt, leftAt, timezone }) =>
    getLocalDate(arrivedAt ? (leftAt ?? now) : expectedAt, timezone),
  );
}
