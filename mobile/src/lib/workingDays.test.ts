import { getProposedDate, getProposedWeekStart, listWorkingDays } from './workingDays';

const timeZone = 'Europe/Amsterdam';

it.each([
  ['2027-01-12T17:59:00+01:00', '2027-01-12'],
  ['2027-01-12T18:00:00+01:00', '2027-01-13'],
  ['2027-01-15T18:00:00+01:00', '2027-01-18'],
  ['2027-01-17T09:00:00+01:00', '2027-01-18'],
])('at %s proposes the date %s', (now, expected) => {
  expect(getProposedDate(now, timeZone)).toBe(expected);
});

it.each([
  ['2027-01-11T08:00:00+01:00', '2027-01-11'],
  ['2027-01-11T18:00:00+01:00', '2027-01-18'],
  ['2027-01-16T09:00:00+01:00', '2027-01-18'],
])('at %s proposes the week of %s', (now, expected) => {
  expect(getProposedWeekStart(now, timeZone)).toBe(expected);
});

it('lists five working days across a weekend', () => {
  expect(listWorkingDays('2027-01-14').map((date) => date.slice(8))).toEqual(['14', '15', '18', '19', '20']);
});
