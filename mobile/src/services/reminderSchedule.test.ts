import { addMinutes } from '@/lib/buildingTime';
import { listReminders } from '@/lib/reminders';
import { endSession, startSession } from '@/stores/sessionStore';
import type { Schemas } from '@/types/api';

import { FakePushService } from '../../dev/fakes/FakePushService';
import { clearNotificationsOnSessionEnd, reconcileReminders } from './reminderSchedule';

function createBooking(deadlineInMinutes: number, type: Schemas['SpaceType'] = 'desk') {
  return {
    id: `in-${deadlineInMinutes}`,
    status: 'reserved',
    space: { type, name: 'Desk 1.01' },
    checkInClosesAt: addMinutes(Date.now(), deadlineInMinutes).toISOString(),
  } as Schemas['Booking'];
}

function startReconciling(push: FakePushService, bookings: Schemas['Booking'][]) {
  const reminders = listReminders(bookings, 10, Date.now()).map((reminder) => ({ ...reminder, body: '' }));
  reconcileReminders(push, { reminders, isLocal: true });
}

async function listScheduledBookingIds(push: FakePushService) {
  await new Promise((resolve) => setTimeout(resolve));
  return push.scheduled.map(({ bookingId }) => bookingId);
}

let push: FakePushService;

beforeEach(() => {
  push = new FakePushService();
  startSession({ serverUrl: 'https://office.example.org', token: 'token', userId: 'user' });
});

it('never schedules a time in the past', async () => {
  startReconciling(push, [createBooking(-1), createBooking(3), createBooking(30)]);

  expect(await listScheduledBookingIds(push)).toEqual(['in-30']);
});

it('schedules nothing for a locker', async () => {
  startReconciling(push, [createBooking(30, 'locker')]);

  expect(await listScheduledBookingIds(push)).toEqual([]);
});

it('schedules only the 64 nearest reminders', async () => {
  const bookings = Array.from({ length: 100 }, (_, index) => createBooking(200 - index));

  startReconciling(push, bookings);

  const bookingIds = await listScheduledBookingIds(push);
  expect([bookingIds.length, bookingIds[0], bookingIds.at(-1)]).toEqual([64, 'in-101', 'in-164']);
});

it('keeps only the result of the last of two overlapping syncs', async () => {
  startReconciling(push, [createBooking(30), createBooking(40)]);
  startReconciling(push, [createBooking(50)]);

  expect(await listScheduledBookingIds(push)).toEqual(['in-50']);
});

it('leaves nothing scheduled when the session ends during a sync', async () => {
  const unsubscribe = clearNotificationsOnSessionEnd(push);

  startReconciling(push, [createBooking(30)]);
  endSession();

  expect(await listScheduledBookingIds(push)).toEqual([]);
  unsubscribe();
});
