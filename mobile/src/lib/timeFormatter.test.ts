import { i18n } from '@/i18n/i18n';

import { createTimeFormatter, longDateOptions, type TimeFormatSettings } from './timeFormatter';

const now = '2027-01-12T09:00:00Z';

function createFormatter(overrides: Partial<TimeFormatSettings> = {}) {
  return createTimeFormatter({
    t: i18n.getFixedT('en'),
    locale: 'en-GB',
    uses24HourClock: true,
    timeZone: 'Europe/Amsterdam',
    deviceTimeZone: 'Europe/Amsterdam',
    ...overrides,
  });
}

describe('formatTimeRange', () => {
  it("uses the building's time zone", () => {
    const formatter = createFormatter({ deviceTimeZone: 'Asia/Tokyo' });

    expect(formatter.formatTimeRange(now, '2027-01-12T13:00:00Z')).toBe('10:00–14:00');
  });

  it.each([
    ['2027-01-12T10:00:00Z', '10:00–11:00 AM'],
    ['2027-01-12T11:30:00Z', '10:00 AM–12:30 PM'],
  ])('formats a range to %s on a 12-hour clock', (end, expected) => {
    expect(createFormatter({ uses24HourClock: false }).formatTimeRange(now, end)).toBe(expected);
  });
});

describe('formatDay', () => {
  it.each([
    ['2027-01-11', 'Yesterday'],
    ['2027-01-12', 'Today'],
    ['2027-01-13', 'Tomorrow'],
  ])('formats %s as %s', (date, expected) => {
    expect(createFormatter().formatDay(date, now)).toBe(expected);
  });

  it("formats a later date in the locale's order", () => {
    const formatter = createFormatter({ locale: 'de-DE' });

    expect(formatter.formatDay('2027-01-14', now, longDateOptions)).toBe('Donnerstag, 14. Januar');
  });
});

describe('formatDuration', () => {
  it.each([
    [45, '45 min'],
    [60, '1 hour'],
    [90, '1 h 30 min'],
    [120, '2 hours'],
  ])('formats %i minutes as %s', (minuteCount, expected) => {
    expect(createFormatter().formatDuration(minuteCount)).toBe(expected);
  });
});

describe('formatZone', () => {
  it("names the building's zone when the device's offset differs", () => {
    const formatter = createFormatter({ timeZone: 'America/Los_Angeles' });

    expect(formatter.formatZone(now)).toBe('Los Angeles time');
  });

  it('returns undefined for another zone with the same offset', () => {
    expect(createFormatter({ deviceTimeZone: 'Europe/Berlin' }).formatZone(now)).toBeUndefined();
  });
});
