import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { isBefore } from '@/lib/buildingTime';
import { listReminders, type Reminder } from '@/lib/reminders';
import { showToast, useToastStore, type Toast } from '@/stores/toastStore';

import { useBookings } from './useBookings';
import { useMe } from './useMe';
import { useNotificationPermission } from './useNotificationPermission';
import { useNow } from './useNow';
import { useReminderActions } from './useReminderActions';
import { useReminderFormatter } from './useReminderSchedule';

/** Shows each due reminder once as a toast, when the device may not show notifications. */
export function useInAppReminders(): void {
  const { t } = useTranslation();
  const now = useNow();
  const { permission } = useNotificationPermission();
  const bookings = useBookings().data;
  const leadMinutes = useMe().data?.reminderMinutes;
  const isToastVisible = useToastStore((state) => state.toast !== null);
  const formatReminder = useReminderFormatter();
  const { extend, checkIn } = useReminderActions();
  const shownIds = useRef(new Set<string>());

  const showReminder = useEffectEvent((reminder: Reminder) => {
    const { category, booking, deadline } = reminder;
    const action: Toast['action'] =
      category === 'meetingEnding'
        ? { label: t('booking.extend.action'), onPress: () => extend({ bookingId: booking.id, deadline }) }
        : { label: t('booking.checkIn.action'), onPress: () => checkIn(booking.id) };
    showToast({ message: `${booking.space.name}: ${formatReminder(reminder)}`, action });
  });

  useEffect(() => {
    if (!bookings || !leadMinutes || !permission || permission === 'granted' || isToastVisible) return;
    const dueReminder = listReminders(bookings, leadMinutes, now).find(
      ({ id, dueAt }) => !isBefore(now, dueAt) && !shownIds.current.has(id),
    );
    if (!dueReminder) return;
    shownIds.current.add(dueReminder.id);
    showReminder(dueReminder);
  }, [bookings, leadMinutes, now, permission, isToastVisible]);
}
