import type { Schemas } from '@/types/api';

import type { BookingPeriod } from './bookingRequest';
import {
  addMinutes,
  getLaterInstant,
  getLocalDate,
  getMinutesBetween,
  isBefore,
  toInstant,
  type Instant,
  type LocalTime,
  type TimeRange,
} from './buildingTime';
import { groupIntoSections, type Section } from './sections';

type Extra = Schemas['Extra'];
type ExtraRequest = Schemas['ExtraRequest'];

export const maxExtraQuantity = 999;
const maxEarlyDeliveryMinutes = 120;

/** The times for which an extra can be ordered at `now`, both ends included. */
export function getDeliveryRange({ start, end }: BookingPeriod, now: Instant): TimeRange {
  return { start: getLaterInstant(addMinutes(start, -maxEarlyDeliveryMinutes), now), end: new Date(end) };
}

export function isValidDelivery(deliverAt: Instant, period: BookingPeriod, now: Instant): boolean {
  const { start, end } = getDeliveryRange(period, now);
  return !isBefore(deliverAt, start) && !isBefore(end, deliverAt);
}

/** The time that the server applies to `request`. */
export function getRequestedDelivery(request: ExtraRequest, period: BookingPeriod, now: Instant): Instant {
  return request.deliverAt ?? getLaterInstant(period.start, now);
}

export function hasValidDeliveries(requests: ExtraRequest[], period: BookingPeriod, now: Instant): boolean {
  return requests.every((request) =>
    isValidDelivery(getRequestedDelivery(request, period, now), period, now),
  );
}

/** Chooses the date for `time`, since the delivery range may cross midnight. */
export function toDeliveryInstant(time: LocalTime, period: BookingPeriod, now: Instant): string {
  const { timezone } = period.space;
  const range = getDeliveryRange(period, now);
  const onFirstDay = toInstant(getLocalDate(range.start, timezone), time, timezone);
  const onLastDay = toInstant(getLocalDate(range.end, timezone), time, timezone);
  return (isValidDelivery(onFirstDay, period, now) ? onFirstDay : onLastDay).toISOString();
}

/** The extras of `request`, with each chosen delivery time moved by as much as the start, up to the new end. */
export function moveExtraRequests(
  request: Schemas['BookingRequest'],
  { start, end }: Pick<Schemas['BookingRequest'], 'start' | 'end'>,
): ExtraRequest[] | undefined {
  return request.extras?.map((extra) => {
    if (!extra.deliverAt || !request.start || !start || !end) return extra;
    const deliverAt = addMinutes(extra.deliverAt, getMinutesBetween(request.start, start));
    return { ...extra, deliverAt: isBefore(deliverAt, end) ? deliverAt.toISOString() : end };
  });
}

/** `now` is a whole minute, so the minute of the deadline counts as locked. */
export function isExtraLocked(extra: Extra, now: Instant): boolean {
  return !isBefore(now, extra.changeableUntil);
}

export function removeCancelledExtras(extras: Extra[] = []): Extra[] {
  return extras.filter(({ status }) => status !== 'cancelled');
}

export function formatQuantity(quantity: number, item: Schemas['ServiceItem']): string {
  return `${quantity} × ${item.name}`;
}

/** The ordered quantity of each item, in the order of first delivery. */
export function getItemTotals(extras: Extra[]): Pick<Extra, 'serviceItem' | 'quantity'>[] {
  const totalsByItemId = new Map<string, Pick<Extra, 'serviceItem' | 'quantity'>>();
  for (const { serviceItem, quantity } of removeCancelledExtras(extras)) {
    const previousQuantity = totalsByItemId.get(serviceItem.id)?.quantity ?? 0;
    totalsByItemId.set(serviceItem.id, { serviceItem, quantity: previousQuantity + quantity });
  }
  return [...totalsByItemId.values()];
}

/** Of the cancelled `extras`, it keeps only the late ones. */
export function groupByDeliveryTime(extras: Extra[]): Section<Extra>[] {
  const listedExtras = extras.filter(({ status, cancelledLate }) => status !== 'cancelled' || cancelledLate);
  return groupIntoSections(listedExtras, ({ deliverAt }) => deliverAt);
}
