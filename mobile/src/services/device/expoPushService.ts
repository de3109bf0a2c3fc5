import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type {
  NotificationAction,
  NotificationCategory,
  NotificationLabels,
  NotificationPermission,
  NotificationResponse,
  PushService,
  ReminderData,
} from './pushService';

const actionsByCategory: Record<NotificationCategory, NotificationAction[]> = {
  meetingEnding: ['extend'],
  checkInDue: ['checkIn', 'runningLate'],
  notice: [],
};

/** From Android 12, local notifications may be an hour late unless the user allows exact alarms. */
const exactAlarmApiLevel = 31;

function toPermission(status: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'requestable' : 'denied';
}

async function getPermission(): Promise<NotificationPermission> {
  return toPermission(await Notifications.getPermissionsAsync());
}

function readReminderData({ request }: Notifications.Notification): ReminderData | undefined {
  const { bookingId, deadline } = request.content.data ?? {};
  return typeof bookingId === 'string' && typeof deadline === 'string' ? { bookingId, deadline } : undefined;
}

function readExtendAction(response: Notifications.NotificationResponse): ReminderData | undefined {
  return response.actionIdentifier === 'extend' ? readReminderData(response.notification) : undefined;
}

function readOtherResponse({
  actionIdentifier: action,
  notification,
}: Notifications.NotificationResponse): NotificationResponse | undefined {
  if (action === 'extend') return undefined;
  const bookingId = readReminderData(notification)?.bookingId;
  if (bookingId) {
    return { action: action === 'checkIn' || action === 'runningLate' ? action : 'openBooking', bookingId };
  }
  const route = notification.request.content.data?.route;
  return { action: 'openRoute', route: typeof route === 'string' ? route : '/' };
}

async function configureCategory(category: NotificationCategory, labels: NotificationLabels): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(category, {
      name: labels.channels[category],
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  const actions = actionsByCategory[category].map((identifier) => ({
    identifier,
    buttonTitle: labels.actions[identifier],
    // An action needs the running app, and iOS does not open it by default.
    options: { opensAppToForeground: true },
  }));
  // Android refuses a category without actions.
  if (actions.length > 0) await Notifications.setNotificationCategoryAsync(category, actions);
}

export function createExpoPushService(): PushService {
  /** The response that started the app can arrive both as the last response and as an event. */
  const handledResponseKeys = new Set<string>();

  function subscribeToResponses<Value>(
    readValue: (response: Notifications.NotificationResponse) => Value | undefined,
    handler: (value: Value) => void,
  ): () => void {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      const value = response && readValue(response);
      if (!value) return;
      const { request, date } = response.notification;
      Notifications.clearLastNotificationResponse();
      const key = `${request.identifier}/${date}`;
      if (handledResponseKeys.has(key)) return;
      handledResponseKeys.add(key);
      // Android keeps a notification on screen after one of its buttons was pressed.
      void Notifications.dismissNotificationAsync(request.identifier);
      handler(value);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    handleResponse(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  }

  Notifications.setNotificationHandler({
    // An open app receives a notice over its WebSocket and shows it as a toast.
    handleNotification: async (notification) => {
      const isShown = readReminderData(notification) !== undefined;
      return {
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        shouldPlaySound: isShown,
        shouldSetBadge: false,
      };
    },
  });

  return {
    async configure(labels) {
      for (const category of Object.keys(actionsByCategory) as NotificationCategory[]) {
        await configureCategory(category, labels);
      }
    },

    getPermission,

    async requestPermission() {
      const permissions = { ios: { allowAlert: true, allowSound: true } };
      return toPermission(await Notifications.requestPermissionsAsync(permissions));
    },

    async register() {
      if ((await getPermission()) !== 'granted') return null;
      // This rejects on Android in a build without a Firebase configuration.
      return Notifications.getDevicePushTokenAsync().then(
        ({ data }) => String(data),
        () => null,
      );
    },

    async schedule(bookingId, at, { id, category, title, body, deadline }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, categoryIdentifier: category, data: { bookingId, deadline } },
        trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: category },
      });
    },

    openExactAlarmSettings:
      Platform.OS === 'android' && Platform.Version >= exactAlarmApiLevel
        ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
        : undefined,

    cancelScheduled: Notifications.cancelAllScheduledNotificationsAsync,

    async dismissObsoleteReminders(currentIds) {
      for (const notification of await Notifications.getPresentedNotificationsAsync()) {
        const { identifier } = notification.request;
        if (readReminderData(notification) && !currentIds.includes(identifier)) {
          await Notifications.dismissNotificationAsync(identifier);
        }
      }
    },

    async clear() {
      Notifications.clearLastNotificationResponse();
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
      // After an offline sign-out the server still holds the token. This rejects without Firebase.
      await Notifications.unregisterForNotificationsAsync().catch(() => undefined);
    },

    onExtendAction: (handler) => subscribeToResponses(readExtendAction, handler),
    onResponse: (handler) => subscribeToResponses(readOtherResponse, handler),
  };
}
