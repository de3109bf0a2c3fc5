import type { Schemas } from '@/types/api';

import { postponePeriod } from './bookingRequest';

const room = { type: 'room' } as Schemas['SpaceSummary'];

describe('postponePeriod', () => {
  it('keeps the length of a meeting when less than 15 minutes would remain', () => {
    const period = { space: room, start: '2027-01-12T09:00:00Z', end: '2027-01-12T09:30:00Z' };

    expect(postponePeriod(period, '2027-01-12T09:20:00Z').end).toEqual(new Date('2027-01-12T09:50:00Z'));
  });
});
