import type { Schemas } from '@/types/api';

import { getLocalDate, type Instant } from './buildingTime';

type Visitor = Schemas['Visitor'];

export type ReceptionStatus = Exclude<Schemas['VisitorStatus'], 'cancelled'>;

/** What reception marks next, if anything. A visitor of a later day cannot arrive yet. */
export function getNextStatus(
  { status, expectedAt, timezone }: Visitor,
  now: Instant,
): 'arrived' | 'left' | undefined {
  if (status === 'arrived') return 'left';
  const isDue = getLocalDate(expectedAt, timezone) <= getLocalDate(now, timezone);
  return status === 'expected' && isDue ? 'arrived' : undefined;
}

/** The status that undoes an arrival or a departure. */
export function getPreviousStatus(status: Schemas['VisitorStatus']): ReceptionStatus {
  return status === 'left' ? 'arrived' : 'expected';
}

export function isRoomReleased({ status, bookingStatus }: Visitor): boolean {
  return status === 'expected' && bookingStatus === 'released';
}
