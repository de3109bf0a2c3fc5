import type { Schemas } from '@/types/api';

import { moveExtraRequests, toDeliveryInstant } from './extras';

const space = { timezone: 'Europe/Amsterdam' } as Schemas['SpaceSummary'];

describe('toDeliveryInstant', () => {
  const period = { space, start: '2027-01-12T23:30:00Z', end: '2027-01-13T00:30:00Z' };

  it.each([
    ['23:45', '2027-01-12T22:45:00.000Z'],
    ['01:00', '2027-01-13T00:00:00.000Z'],
  ])('puts %s on the day on which it is within a range that crosses midnight', (time, expected) => {
    expect(toDeliveryInstant(time, period, '2027-01-12T08:00:00Z')).toBe(expected);
  });
});

describe('moveExtraRequests', () => {
  it('moves a delivery no further than the new end', () => {
    const extras = [{ serviceItemId: 'coffee', quantity: 6, deliverAt: '2027-01-12T10:45:00Z' }];
    const request = { spaceId: 'aspen', start: '2027-01-12T10:00:00Z', extras };

    const moved = moveExtraRequests(request, { start: '2027-01-12T12:00:00Z', end: '2027-01-12T12:30:00Z' });

    expect(moved?.[0]?.deliverAt).toBe('2027-01-12T12:30:00Z');
  });
});
