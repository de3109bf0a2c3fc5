import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { createExpoPushService } from './expoPushService';
import type { PushService } from './pushService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  DEFAULT_ACTION_IDENTIFIER: 'expo.modules.notifications.actions.DEFAULT',
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getExpoPushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const library = jest.mocked(Notifications);
const reminderData = { bookingId: 'booking-1', deadline: '2027-01-12T10:00:00Z' };

function createNotification(identifier: string, data: object) {
  return { date: 1, request: { identifier, content: { data } } } as Notifications.Notification;
}

function createResponse(actionIdentifier: string, data: object = reminderData, identifier = 'reminder-1') {
  return { actionIdentifier, notification: createNotification(identifier, data) };
}

function emitResponse(response: Notifications.NotificationResponse) {
  library.addNotificationResponseReceivedListener.mock.calls.forEach(([listener]) => listener(response));
}

function setPermission(granted: boolean, canAskAgain: boolean) {
  const status = { granted, canAskAgain } as Notifications.NotificationPermissionsStatus;
  library.getPermissionsAsync.mockResolvedValue(status);
}

let push: PushService;

beforeEach(() => {
  jest.resetAllMocks();
  library.getLastNotificationResponse.mockReturnValue(null);
  push = createExpoPushService();
});

describe('configure', () => {
  beforeEach(() =>
    push.configure({
      actions: { extend: 'Extend', checkIn: 'Check in', runningLate: 'Running late' },
      channels: { meetingEnding: 'Meetings', checkInDue: 'Check-in', notice: 'Notices' },
    }),
  );

  it('registers buttons that open the app, and no empty category', () => {
    const options = { opensAppToForeground: true };

    expect(library.setNotificationCategoryAsync.mock.calls).toEqual([
      ['meetingEnding', [{ identifier: 'extend', buttonTitle: 'Extend', options }]],
      [
        'checkInDue',
        [
          { identifier: 'checkIn', buttonTitle: 'Check in', options },
          { identifier: 'runningLate', buttonTitle: 'Running late', options },
        ],
      ],
    ]);
  });

  it('creates a channel for each category on Android only', () => {
    const expected = Platform.OS === 'android' ? ['meetingEnding', 'checkInDue', 'notice'] : [];

    expect(library.setNotificationChannelAsync.mock.calls.map(([id]) => id)).toEqual(expected);
  });
});

it.each([
  { granted: true, canAskAgain: true, expected: 'granted' },
  { granted: false, canAskAgain: true, expected: 'requestable' },
  { granted: false, canAskAgain: false, expected: 'denied' },
])('reports the permission as $expected', async ({ granted, canAskAgain, expected }) => {
  setPermission(granted, canAskAgain);

  expect(await push.getPermission()).toBe(expected);
});

describe('register', () => {
  it('resolves to the device token, without the hosted service', async () => {
    setPermission(true, true);
    library.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'apns-token' });

    expect(await push.register()).toBe('apns-token');
    expect(library.getExpoPushTokenAsync).not.toHaveBeenCalled();
  });

  it('resolves to null without permission, and does not ask for it', async () => {
    setPermission(false, true);

    expect(await push.register()).toBeNull();
    expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it('resolves to null in a build without Firebase', async () => {
    setPermission(true, true);
    library.getDevicePushTokenAsync.mockRejectedValue(new Error('Default FirebaseApp is not initialized'));

    expect(await push.register()).toBeNull();
  });
});

it('schedules a reminder with its category, channel and payload', async () => {
  const date = new Date('2027-01-12T09:50:00Z');
  const text = { title: 'Aspen', body: 'Your meeting ends at 11:00.' };

  await push.schedule('booking-1', date, { ...text, ...reminderData, id: 'id-1', category: 'meetingEnding' });

  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'id-1',
    content: { ...text, sound: true, categoryIdentifier: 'meetingEnding', data: reminderData },
    trigger: { type: 'date', date, channelId: 'meetingEnding' },
  });
});

describe('responses', () => {
  const onExtend = jest.fn();
  const onResponse = jest.fn();

  function subscribe() {
    push.onResponse(onResponse);
    push.onExtendAction(onExtend);
  }

  it('reports Extend to its own handler and dismisses the notification', () => {
    subscribe();

    emitResponse(createResponse('extend'));

    expect(onExtend.mock.calls).toEqual([[reminderData]]);
    expect(onResponse).not.toHaveBeenCalled();
    expect(library.dismissNotificationAsync).toHaveBeenCalledWith('reminder-1');
  });

  it('reports the response that started the app once, and clears it', () => {
    library.getLastNotificationResponse.mockReturnValue(createResponse('extend'));

    subscribe();
    emitResponse(createResponse('extend'));

    expect(onExtend).toHaveBeenCalledTimes(1);
    expect(library.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('reports Extend on the next reminder of the same booking', () => {
    subscribe();

    emitResponse(createResponse('extend'));
    emitResponse(createResponse('extend', reminderData, 'reminder-2'));

    expect(onExtend).toHaveBeenCalledTimes(2);
  });

  it.each([
    ['checkIn', reminderData, { action: 'checkIn', bookingId: 'booking-1' }],
    ['runningLate', reminderData, { action: 'runningLate', bookingId: 'booking-1' }],
    [
      Notifications.DEFAULT_ACTION_IDENTIFIER,
      reminderData,
      { action: 'openBooking', bookingId: 'booking-1' },
    ],
    [
      Notifications.DEFAULT_ACTION_IDENTIFIER,
      { route: '/people' },
      { action: 'openRoute', route: '/people' },
    ],
    [Notifications.DEFAULT_ACTION_IDENTIFIER, {}, { action: 'openRoute', route: '/' }],
  ])('translates %s with the data %j', (actionIdentifier, data, expected) => {
    subscribe();

    emitResponse(createResponse(actionIdentifier, data));

    expect(onResponse.mock.calls).toEqual([[expected]]);
  });
});

it.each([
  { name: 'shows a reminder', data: reminderData, expected: true },
  { name: 'hides a notice', data: { route: '/people' }, expected: false },
])('$name while the app is open', async ({ data, expected }) => {
  const handler = library.setNotificationHandler.mock.lastCall?.[0];

  const behavior = await handler?.handleNotification(createNotification('id-1', data));

  expect(behavior).toMatchObject({ shouldShowBanner: expected, shouldPlaySound: expected });
});

it('dismisses obsolete reminders, and keeps current ones and notices', async () => {
  library.getPresentedNotificationsAsync.mockResolvedValue([
    createNotification('current', reminderData),
    createNotification('obsolete', reminderData),
    createNotification('notice', { route: '/people' }),
  ]);

  await push.dismissObsoleteReminders(['current']);

  expect(library.dismissNotificationAsync.mock.calls).toEqual([['obsolete']]);
});

it('clears everything, also in a build without Firebase', async () => {
  library.unregisterForNotificationsAsync.mockRejectedValue(
    new Error('Default FirebaseApp is not initialized'),
  );

  await push.clear();

  expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(library.dismissAllNotificationsAsync).toHaveBeenCalled();
  expect(library.unregisterForNotificationsAsync).toHaveBeenCalled();
});

describe('openExactAlarmSettings', () => {
  function createServiceOn(system: 'android' | 'ios', version: number) {
    jest.replaceProperty(Platform, 'OS', system);
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    return createExpoPushService();
  }

  afterEach(() => jest.restoreAllMocks());

  it('opens the system setting on Android 12', async () => {
    await createServiceOn('android', 31).openExactAlarmSettings?.();

    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
  });

  it.each([
    ['android', 30],
    ['ios', 31],
  ] as const)('is absent on %s with version %d', (system, version) => {
    expect(createServiceOn(system, version).openExactAlarmSettings).toBeUndefined();
  });
});
