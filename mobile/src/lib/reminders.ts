import type { Schemas } from '@/types/api';

import { addMinutes, isBefore, type Instant } from './buildingTime';

type Booking = Schemas['Booking'];

/** The server uses the same names as the categories of its pushes. */
export type ReminderCategory = 'meetingEnding' | 'checkInDue';

export interface Reminder {
  id: string;
  category: ReminderCategory;
  booking: Booking;
  dueAt: Date;
  /** The end of the meeting, or the instant at which the booking is released. */
  deadline: string;
}

const checkInLeadMinutes = 5;

function createReminder(
  category: ReminderCategory,
  booking: Booking,
  deadline: string,
  leadMinutes: number,
): Reminder {
  // The server's format. It includes the deadline because a second response to one id is ignored.
  const id = `${category}-${booking.id}-${Date.parse(deadline) / 1000}`;
  return { id, category, booking, deadline, dueAt: addMinutes(deadline, -leadMinutes) };
}

function getReminder(booking: Booking, meetingLeadMinutes: number): Reminder | undefined {
  const { status, space } = booking;
  if (status === 'reserved' && space.type !== 'locker') {
    return createReminder('checkInDue', booking, booking.checkInClosesAt, checkInLeadMinutes);
  }
  if (status === 'checkedIn' && space.type === 'room') {
    return createReminder('meetingEnding', booking, booking.end, meetingLeadMinutes);
  }
}

/** The reminders whose deadline lies after `now`, the first due first. Some may be due already. */
export function listReminders(bookings: Booking[], meetingLeadMinutes: number, now: Instant): Reminder[] {
  return bookings
    .flatMap((booking) => getReminder(booking, meetingLeadMinutes) ?? [])
    .filter(({ deadline }) => isBefore(now, deadline))
    .sort((first, second) => first.dueAt.getTime() - second.dueAt.getTime());
}
