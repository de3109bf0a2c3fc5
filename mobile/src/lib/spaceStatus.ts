import type { Schemas } from '@/types/api';

import { hasOverlap, isBefore, type TimeRange } from './buildingTime';

/** `unknown` applies while the bookings are neither loaded nor cached. */
export type SpaceStatus = 'mine' | 'occupied' | 'booked' | 'free' | 'unbookable' | 'unknown';

export interface SpaceState {
  space: Schemas['Space'];
  status: SpaceStatus;
  /** When the booking starts, if that is later than the start of the time window. */
  from?: string;
  /** When the space stops being free, booked or the user's own. */
  until?: string;
}

export interface FloorAvailability {
  /** Sorted by start. */
  busyIntervals: Schemas['BusyInterval'][] | undefined;
  /** The spaces in which a sensor currently detects someone. */
  occupiedSpaceIds?: ReadonlySet<string>;
  timeWindow: TimeRange;
  now: Date;
}

type BusyInterval = Schemas['BusyInterval'];

/** Returns the period that `first` and the intervals directly following it cover. */
function getBusyPeriod(
  first: BusyInterval,
  intervals: BusyInterval[],
  timeWindow: TimeRange,
): Pick<SpaceState, 'from' | 'until'> {
  let until = first.end;
  for (const { start, end } of intervals) {
    if (!isBefore(until, start) && isBefore(until, end)) until = end;
  }
  return { from: isBefore(timeWindow.start, first.start) ? first.start : undefined, until };
}

function getSpaceState(
  space: Schemas['Space'],
  intervals: BusyInterval[],
  { busyIntervals, occupiedSpaceIds, timeWindow, now }: FloorAvailability,
): SpaceState {
  const overlappingIntervals = intervals.filter((interval) => hasOverlap(interval, timeWindow));
  const ownInterval = overlappingIntervals.find((interval) => interval.isOwnBooking);
  const [firstInterval] = overlappingIntervals;
  const includesNow = !isBefore(now, timeWindow.start) && isBefore(now, timeWindow.end);

  if (ownInterval) return { space, status: 'mine', ...getBusyPeriod(ownInterval, [], timeWindow) };
  if (!space.bookable) return { space, status: 'unbookable' };
  if (includesNow && occupiedSpaceIds?.has(space.id)) return { space, status: 'occupied' };
  if (firstInterval)
    return { space, status: 'booked', ...getBusyPeriod(firstInterval, intervals, timeWindow) };
  if (!busyIntervals) return { space, status: 'unknown' };
  const nextInterval = intervals.find((interval) => !isBefore(interval.start, timeWindow.end));
  return { space, status: 'free', until: nextInterval?.start };
}

export function getSpaceStates(spaces: Schemas['Space'][], availability: FloorAvailability): SpaceState[] {
  const intervalsBySpaceId = new Map(spaces.map((space): [string, BusyInterval[]] => [space.id, []]));
  for (const interval of availability.busyIntervals ?? []) {
    intervalsBySpaceId.get(interval.spaceId)?.push(interval);
  }
  return spaces.map((space) => getSpaceState(space, intervalsBySpaceId.get(space.id) ?? [], availability));
}

const statusOrder: SpaceStatus[] = ['mine', 'free', 'occupied', 'booked', 'unknown', 'unbookable'];
export const spaceTypes: Schemas['SpaceType'][] = ['room', 'desk', 'locker'];

/** Orders own spaces first and free ones next, each by type. */
export function sortSpaceStates(states: SpaceState[]): SpaceState[] {
  return [...states].sort(
    (first, second) =>
      statusOrder.indexOf(first.status) - statusOrder.indexOf(second.status) ||
      spaceTypes.indexOf(first.space.type) - spaceTypes.indexOf(second.space.type),
  );
}
