import { getLocalTime } from './buildingTime';
import { getTimelinePercentage, getTimelineScale } from './timelineScale';

const timeZone = 'Europe/Amsterdam';

function getTickTimes(date: string, instants: string[]) {
  return getTimelineScale(date, timeZone, instants).ticks.map((tick) => getLocalTime(tick, timeZone));
}

it('shows office hours and ignores instants on other days', () => {
  expect(getTickTimes('2027-01-12', ['2027-01-11T21:00:00Z'])).toEqual([
    '08:00',
    '10:00',
    '12:00',
    '14:00',
    '16:00',
    '18:00',
  ]);
});

it('widens to midnight for a late booking', () => {
  expect(getTickTimes('2027-01-12', ['2027-01-12T21:30:00Z'])).toEqual([
    '08:00',
    '12:00',
    '16:00',
    '20:00',
    '00:00',
  ]);
});

it.each([
  ['2027-01-12T12:00:00Z', 50],
  ['2027-01-11T23:00:00Z', 0],
  ['2027-01-12T22:59:00Z', 100],
])('positions %s at %d percent', (instant, expected) => {
  expect(getTimelinePercentage(instant, getTimelineScale('2027-01-12', timeZone, []))).toBe(expected);
});
