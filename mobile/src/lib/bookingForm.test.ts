import type { Schemas } from '@/types/api';

import {
  applyFormValues,
  getChangedFields,
  getFormPeriod,
  getInitialFormValues,
  type BookingFormValues,
} from './bookingForm';

const room: Schemas['SpaceSummary'] = {
  id: 'room',
  type: 'room',
  name: 'Aspen',
  capacity: 4,
  bookable: true,
  floorId: 'floor',
  floorName: 'Floor 1',
  buildingId: 'building',
  buildingName: 'Canal House',
  timezone: 'Europe/Amsterdam',
};
const desk = { ...room, type: 'desk' as const };
const values: BookingFormValues = {
  date: '2027-01-12',
  startTime: '10:00',
  endTime: '11:00',
  isWholeDay: false,
  title: '',
};

function createRange(start: string, end: string) {
  return { start: new Date(start), end: new Date(end) };
}

describe('getInitialFormValues', () => {
  const now = '2027-01-12T10:20:00Z';

  it('proposes the current time as arrival once the default has passed', () => {
    const range = createRange(now, '2027-01-12T11:20:00Z');

    expect(getInitialFormValues(desk, range, '09:00', now, [])).toMatchObject({
      isWholeDay: true,
      startTime: '11:20',
    });
  });

  it('ends a room booking where the next booking starts', () => {
    const range = createRange(now, '2027-01-12T11:20:00Z');
    const busyIntervals = [createRange('2027-01-12T11:00:00Z', '2027-01-12T12:00:00Z')];

    expect(getInitialFormValues(room, range, '09:00', now, busyIntervals)).toMatchObject({
      startTime: '11:20',
      endTime: '12:00',
    });
  });

  it('skips free intervals under 15 minutes for a room', () => {
    const range = createRange(now, '2027-01-12T11:20:00Z');
    const busyIntervals = [
      createRange('2027-01-12T10:30:00Z', '2027-01-12T11:00:00Z'),
      createRange('2027-01-12T11:10:00Z', '2027-01-12T12:00:00Z'),
    ];

    expect(getInitialFormValues(room, range, '09:00', now, busyIntervals)).toMatchObject({
      startTime: '13:00',
      endTime: '14:00',
    });
  });

  it('ends a room booking after the hour that a clock change repeats', () => {
    const range = createRange('2027-10-31T00:30:00Z', '2027-10-31T01:30:00Z');

    expect(getInitialFormValues(room, range, '09:00', range.start, [])).toMatchObject({
      startTime: '02:30',
      endTime: '03:30',
    });
  });

  it('proposes one hour for a room when the range exceeds 8 hours', () => {
    const range = createRange('2027-01-12T23:00:00Z', '2027-01-13T22:59:00Z');

    expect(getInitialFormValues(room, range, '09:00', now, [])).toMatchObject({
      date: '2027-01-13',
      startTime: '09:00',
      endTime: '10:00',
    });
  });
});

describe('getFormPeriod', () => {
  it('ends on the next day when the end time precedes the start time', () => {
    const period = getFormPeriod(room, { ...values, startTime: '23:00', endTime: '01:00' });

    expect(period.end).toEqual(new Date('2027-01-13T00:00:00Z'));
  });
});

describe('applyFormValues', () => {
  it('removes the whole-day fields when a desk changes to a start time', () => {
    const request = { spaceId: desk.id, date: '2027-01-12', arrivalAt: '2027-01-12T08:00:00Z' };

    expect(applyFormValues({ space: desk, request }, values).request).toEqual({
      spaceId: desk.id,
      start: '2027-01-12T09:00:00.000Z',
    });
  });
});

describe('getChangedFields', () => {
  it('omits unchanged times', () => {
    expect(getChangedFields(room, values, { ...values, title: 'Planning' })).toEqual({ title: 'Planning' });
  });
});
