import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { RunningLateSheet } from '@/components/booking/RunningLateSheet';
import { useBookings } from '@/hooks/useBookings';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import { useInAppReminders } from '@/hooks/useInAppReminders';
import { openNoticeRoute, useNotices } from '@/hooks/useNotices';
import { useNow } from '@/hooks/useNow';
import { useReminderActions } from '@/hooks/useReminderActions';
import { useReminderSchedule } from '@/hooks/useReminderSchedule';
import { getBookingActions } from '@/lib/bookingStatus';
import type { NotificationResponse, ReminderData } from '@/services/device/pushService';

function openBooking(bookingId: string): void {
  openNoticeRoute(`/bookings/${bookingId}`);
}

/** Schedules reminders, shows notices and carries out the user's responses, during a licensed session. */
export function NotificationHost(): ReactElement | null {
  const [lateBookingId, setLateBookingId] = useState<string | null>(null);
  useReminderSchedule();
  useInAppReminders(setLateBookingId);
  useNotices();
  const { push } = useDeviceServices();
  const { extend, checkIn } = useReminderActions();
  const now = useNow();
  const lateBooking = useBookings().data?.find(({ id }) => id === lateBookingId);

  const handleExtendAction = useEffectEvent((reminder: ReminderData) => {
    openBooking(reminder.bookingId);
    extend(reminder);
  });

  const handleResponse = useEffectEvent((response: NotificationResponse) => {
    if (response.action === 'openRoute') return openNoticeRoute(response.route);
    openBooking(response.bookingId);
    if (response.action === 'checkIn') checkIn(response.bookingId);
    if (response.action === 'runningLate') setLateBookingId(response.bookingId);
  });

  useEffect(() => push.onExtendAction((reminder) => handleExtendAction(reminder)), [push]);
  useEffect(() => push.onResponse((response) => handleResponse(response)), [push]);

  if (!lateBooking) return null;
  if (!getBookingActions(lateBooking, now).includes('runningLate')) {
    // Otherwise the sheet would open by itself when the check-in of a moved booking opens.
    setLateBookingId(null);
    return null;
  }
  return <RunningLateSheet booking={lateBooking} isOpen onClose={() => setLateBookingId(null)} />;
}
