import { buildSpace } from '../../test/support/spaceBuilders';
import { getSpaceStates, sortSpaceStates, type FloorAvailability } from './spaceStatus';

const toTimestamp = (time: string) => `2027-01-12T${time}:00Z`;
const occupiedSpaceIds = new Set(['space']);

function buildInterval(start: string, end: string, overrides = {}) {
  return {
    spaceId: 'space',
    start: toTimestamp(start),
    end: toTimestamp(end),
    isOwnBooking: false,
    ...overrides,
  };
}

/** The state from 10:00 to 11:00, by default at 10:00. */
function getState(availability: Partial<FloorAvailability>, space = buildSpace()) {
  const timeWindow = { start: new Date(toTimestamp('10:00')), end: new Date(toTimestamp('11:00')) };
  return getSpaceStates([space], {
    busyIntervals: [],
    timeWindow,
    now: timeWindow.start,
    ...availability,
  })[0];
}

it('is free until the next booking when bookings only touch the window', () => {
  const busyIntervals = [buildInterval('09:00', '10:00'), buildInterval('11:00', '12:00')];

  expect(getState({ busyIntervals })).toMatchObject({ status: 'free', until: toTimestamp('11:00') });
});

it('ignores the bookings of other spaces', () => {
  const busyIntervals = [buildInterval('10:00', '11:00', { spaceId: 'other' })];

  expect(getState({ busyIntervals })).toMatchObject({ status: 'free' });
});

it('is booked until the end of back-to-back bookings', () => {
  const busyIntervals = [
    buildInterval('09:30', '10:01'),
    buildInterval('10:01', '11:30'),
    buildInterval('11:45', '12:00'),
  ];

  expect(getState({ busyIntervals })).toMatchObject({
    status: 'booked',
    from: undefined,
    until: toTimestamp('11:30'),
  });
});

it('reports the start of a booking that begins during the window', () => {
  const busyIntervals = [buildInterval('10:59', '12:00')];

  expect(getState({ busyIntervals })).toMatchObject({ status: 'booked', from: toTimestamp('10:59') });
});

it('prefers mine to occupied and booked', () => {
  const busyIntervals = [
    buildInterval('10:00', '10:30'),
    buildInterval('10:30', '11:00', { isOwnBooking: true }),
  ];

  expect(getState({ busyIntervals, occupiedSpaceIds })).toMatchObject({ status: 'mine' });
});

it('prefers occupied to booked', () => {
  const busyIntervals = [buildInterval('10:00', '11:00')];

  expect(getState({ busyIntervals, occupiedSpaceIds })).toMatchObject({ status: 'occupied' });
});

it('is occupied without a booking', () => {
  expect(getState({ occupiedSpaceIds })).toMatchObject({ status: 'occupied' });
});

it('ignores sensors when the window does not include now', () => {
  expect(getState({ occupiedSpaceIds, now: new Date(toTimestamp('09:59')) })).toMatchObject({
    status: 'free',
  });
});

it('is unbookable when the space is closed', () => {
  expect(getState({}, buildSpace({ bookable: false }))).toMatchObject({ status: 'unbookable' });
});

it('is unknown rather than free while the bookings are missing', () => {
  expect(getState({ busyIntervals: undefined })).toMatchObject({ status: 'unknown' });
});

it('sorts own spaces first, then free rooms before free desks', () => {
  const sorted = sortSpaceStates([
    { status: 'booked', space: buildSpace({ id: 'booked room', type: 'room' }) },
    { status: 'free', space: buildSpace({ id: 'free desk' }) },
    { status: 'free', space: buildSpace({ id: 'free room', type: 'room' }) },
    { status: 'mine', space: buildSpace({ id: 'own desk' }) },
  ]);

  expect(sorted.map(({ space }) => space.id)).toEqual(['own desk', 'free room', 'free desk', 'booked room']);
});
