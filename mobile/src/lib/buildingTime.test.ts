import {
  addDays,
  ceilToStep,
  getDayRange,
  getLocalDate,
  getLocalTime,
  getMinutesBetween,
  getUtcOffsetMinutes,
  toInstant,
} from './buildingTime';

const amsterdam = 'Europe/Amsterdam';

describe('getLocalDate', () => {
  it.each([
    [amsterdam, '2027-02-09'],
    ['America/Los_Angeles', '2027-02-08'],
  ])('returns the date in %s', (timeZone, expected) => {
    expect(getLocalDate('2027-02-08T23:30:00Z', timeZone)).toBe(expected);
  });
});

describe('getLocalTime', () => {
  it('returns 00:00 at midnight', () => {
    expect(getLocalTime('2027-02-08T23:00:00Z', amsterdam)).toBe('00:00');
  });
});

describe('getUtcOffsetMinutes', () => {
  it.each([
    ['Asia/Kathmandu', 345],
    ['America/Los_Angeles', -480],
  ])('ignores seconds in %s', (timeZone, expected) => {
    expect(getUtcOffsetMinutes('2027-02-08T10:00:45Z', timeZone)).toBe(expected);
  });
});

describe('toInstant', () => {
  it.each([
    ['a winter time', '2027-01-12', '10:00', '2027-01-12T09:00:00Z'],
    ['a time after the spring clock change', '2027-03-28', '23:59', '2027-03-28T21:59:00Z'],
    ['a skipped time, moving it forward', '2027-03-28', '02:30', '2027-03-28T01:30:00Z'],
    ['a repeated time, as its first occurrence', '2027-10-31', '02:30', '2027-10-31T00:30:00Z'],
  ])('converts %s', (_description, date, time, expected) => {
    expect(toInstant(date, time, amsterdam)).toEqual(new Date(expected));
  });
});

describe('getDayRange', () => {
  it.each([
    ['2027-03-28', 23],
    ['2027-10-31', 25],
  ])('gives %s a length of %i hours', (date, expectedHours) => {
    const { start, end } = getDayRange(date, amsterdam);

    expect(getMinutesBetween(start, end)).toBe(expectedHours * 60);
  });
});

describe('addDays', () => {
  it('crosses the end of a year', () => {
    expect(addDays('2027-12-31', 1)).toBe('2028-01-01');
  });
});

describe('ceilToStep', () => {
  it.each([
    ['2027-01-12T09:41:00Z', '2027-01-12T09:45:00Z'],
    ['2027-01-12T09:45:30Z', '2027-01-12T09:45:00Z'],
  ])('rounds %s to %s', (instant, expected) => {
    expect(ceilToStep(instant, 15)).toEqual(new Date(expected));
  });
});

describe('getMinutesBetween', () => {
  it('rounds a partial minute up', () => {
    expect(getMinutesBetween('2027-01-12T09:59:30Z', '2027-01-12T10:00:00Z')).toBe(1);
  });
});
