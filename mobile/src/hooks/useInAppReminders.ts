import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { isBefore } from '@/lib/buildingTime';
import { listReminders, type Reminder } from '@/lib/reminders';
import { showToast, useToastStore } from '@/stores/toastStore';

import { useBookings } from './useBookings';
import { useMe } from './useMe';
import { useNotificationPermission } from './useNotificationPermission';
import { useNow } from './useNow';
import { useReminderActions } from './useReminderActions';
import { useReminderFormatter } from './useReminderSchedule';

/** Shows each due reminder once as a toast, when the device may not show notifications. */
export function useInAppReminders(onRunningLate: (bookingId: string) => void): void {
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
    const message = `${booking.space.name}: ${formatReminder(reminder)}`;
    if (category === 'meetingEnding') {
      showToast({
        message,
        action: {
          label: t('booking.extend.action'),
          onPress: () => extend({ bookingId: booking.id, deadline }),
        },
      });
    } else {
      showToast({
        message,
        action: { label: t('booking.checkIn.action'), onPress: () => checkIn(booking.id) },
        secondaryAction: { label: t('booking.runningLate.action'), onPress: () => onRunningLate(booking.id) },
      });
    }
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
