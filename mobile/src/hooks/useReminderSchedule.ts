import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { getLocalTime } from '@/lib/buildingTime';
import { listReminders, type Reminder } from '@/lib/reminders';
import { formatLocalTime } from '@/lib/timeFormatter';
import { reconcileReminders } from '@/services/reminderSchedule';

import { useBookings } from './useBookings';
import { useDeviceServices } from './useDeviceServices';
import { useMe } from './useMe';
import { useNotificationPermission } from './useNotificationPermission';
import { useReminderDelivery } from './useReminderDelivery';
import { useLocaleSettings } from './useTimeFormatter';

/** Returns the function that writes a reminder's sentence, with its time in the building's zone. */
export function useReminderFormatter(): (reminder: Reminder) => string {
  const { t } = useTranslation();
  const { uses24HourClock } = useLocaleSettings();
  return ({ category, deadline, booking }) => {
    const time = formatLocalTime(getLocalTime(deadline, booking.space.timezone), uses24HourClock);
    return t(`reminders.body.${category}`, { time });
  };
}

function useNotificationLabels(): void {
  const { t } = useTranslation();
  const { push } = useDeviceServices();
  useEffect(() => {
    void push.configure({
      actions: {
        extend: t('booking.extend.action'),
        checkIn: t('booking.checkIn.action'),
        runningLate: t('booking.runningLate.action'),
      },
      channels: t('reminders.channels', { returnObjects: true }),
    });
  }, [push, t]);
}

/** Keeps the device's reminders in step with the bookings, the lead time and the language. */
export function useReminderSchedule(): void {
  useNotificationLabels();
  const { push } = useDeviceServices();
  const { permission } = useNotificationPermission();
  const { data: delivery, dataUpdatedAt: deliveryCheckedAt } = useReminderDelivery();
  const bookings = useBookings().data;
  const leadMinutes = useMe().data?.reminderMinutes;
  const { locale, uses24HourClock } = useLocaleSettings();
  const formatReminder = useReminderFormatter();

  const reconcile = useEffectEvent(() => {
    if (!bookings || !leadMinutes || !delivery) return;
    const reminders = listReminders(bookings, leadMinutes, Date.now());
    reconcileReminders(push, {
      reminders: reminders.map((reminder) => ({ ...reminder, body: formatReminder(reminder) })),
      isLocal: delivery === 'local' && permission === 'granted',
    });
  });

  // `deliveryCheckedAt` changes on each return to the foreground, when exact alarms may have been allowed.
  useEffect(() => reconcile(), [bookings, leadMinutes, delivery, deliveryCheckedAt, locale, uses24HourClock]);
}
