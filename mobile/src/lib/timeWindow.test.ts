import { resolveTimeWindow } from './timeWindow';

const toDate = (time: string) => new Date(`2027-01-12T${time}:00Z`);
const toRange = (start: string, end: string) => ({ start: toDate(start), end: toDate(end) });

it.each([
  ['uses the next hour by default', null, toRange('10:00', '11:00')],
  ['keeps a future window', toRange('14:00', '14:30'), toRange('14:00', '14:30')],
  ['drops the elapsed part of a window', toRange('09:00', '12:00'), toRange('10:00', '12:00')],
  ['returns to the next hour once a window has ended', toRange('09:00', '10:00'), toRange('10:00', '11:00')],
])('%s', (_name, timeWindow, expected) => {
  expect(resolveTimeWindow(timeWindow, toDate('10:00'))).toEqual(expected);
});
