import { isBefore } from '@/lib/buildingTime';
import type { Reminder } from '@/lib/reminders';
import { getSession, subscribeToSession } from '@/stores/sessionStore';

import type { PushService } from './device/pushService';

/** iOS keeps no more pending notifications than this. */
const maxScheduledCount = 64;

let lastTask = Promise.resolve();

/** Runs the tasks one after another, so that no earlier one schedules after a later one has cancelled. */
function enqueueTask(task: () => Promise<void>): void {
  // The next sync repeats the whole task, and the Dashboard shows every deadline meanwhile.
  lastTask = lastTask.then(task).catch(() => undefined);
}

interface ReminderPlan {
  reminders: (Reminder & { body: string })[];
  /** False when the server pushes the reminders, or when the device may not show any. */
  isLocal: boolean;
}

/** Makes the device's scheduled and delivered reminders match `reminders`. */
export function reconcileReminders(push: PushService, { reminders, isLocal }: ReminderPlan): void {
  enqueueTask(async () => {
    await push.cancelScheduled();
    await push.dismissObsoleteReminders(reminders.map(({ id }) => id));
    if (!isLocal || !getSession()) return;
    const upcomingReminders = reminders.filter(({ dueAt }) => isBefore(Date.now(), dueAt));
    for (const { id, category, booking, dueAt, deadline, body } of upcomingReminders.slice(
      0,
      maxScheduledCount,
    )) {
      // The lock screen names the space, never the meeting's title.
      await push.schedule(booking.id, dueAt, { id, category, deadline, body, title: booking.space.name });
    }
  });
}

/** Removes the notifications on sign-out and session expiry. Returns the unsubscribe function. */
export function clearNotificationsOnSessionEnd(push: PushService): () => void {
  return subscribeToSession((session) => {
    if (!session) enqueueTask(() => push.clear());
  });
}
