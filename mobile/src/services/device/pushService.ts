import type { ReminderCategory } from '@/lib/reminders';

/** `requestable` means that the system dialog can still be shown. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied';
export type NotificationCategory = ReminderCategory | 'notice';
export type NotificationAction = 'extend' | 'checkIn' | 'runningLate';

/** The payload of a local or remote reminder. */
export interface ReminderData {
  bookingId: string;
  deadline: string;
}

export interface ReminderContent {
  id: string;
  category: ReminderCategory;
  title: string;
  body: string;
  deadline: string;
}

export type NotificationResponse =
  | { action: Exclude<NotificationAction, 'extend'> | 'openBooking'; bookingId: string }
  | { action: 'openRoute'; route: string };

export interface NotificationLabels {
  actions: Record<NotificationAction, string>;
  /** The names in Android's notification settings. */
  channels: Record<NotificationCategory, string>;
}

/**
 * The device's notifications. A handler also receives the response that started the app, once.
 * Subscribing returns the unsubscribe function.
 */
export interface PushService {
  /** Sets up the action buttons and channels. Android shows its permission dialog only afterwards. */
  configure: (labels: NotificationLabels) => Promise<void>;
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** Resolves to the APNs or FCM token, or to null without permission or without a push network. */
  register: () => Promise<string | null>;
  /** Schedules a local reminder. `at` must lie in the future. */
  schedule: (bookingId: string, at: Date, content: ReminderContent) => Promise<void>;
  /** Present on a device that delays local reminders until the user allows exact alarms. */
  openExactAlarmSettings?: () => Promise<void>;
  cancelScheduled: () => Promise<void>;
  /** Removes the delivered reminders whose id is not in `currentIds`. */
  dismissObsoleteReminders: (currentIds: string[]) => Promise<void>;
  /** Removes every scheduled and delivered notification, and stops remote ones. */
  clear: () => Promise<void>;
  onExtendAction: (handler: (reminder: ReminderData) => void) => () => void;
  /** Reports every response except Extend. */
  onResponse: (handler: (response: NotificationResponse) => void) => () => void;
}
