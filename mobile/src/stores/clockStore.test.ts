import { startClock, useClockStore } from './clockStore';

afterEach(() => jest.useRealTimers());

it('advances exactly when the minute changes', () => {
  jest.useFakeTimers({ now: new Date('2027-01-12T08:00:45Z') });
  const stopClock = startClock();

  jest.advanceTimersByTime(14_999);
  expect(useClockStore.getState().now).toEqual(new Date('2027-01-12T08:00:00Z'));
  jest.advanceTimersByTime(1);
  expect(useClockStore.getState().now).toEqual(new Date('2027-01-12T08:01:00Z'));

  stopClock();
});
