import AsyncStorage from '@react-native-async-storage/async-storage';

import type {
  NotificationLabels,
  NotificationPermission,
  NotificationResponse,
  PushService,
  ReminderContent,
  ReminderData,
} from '@/services/device/pushService';

/** Like a phone's permission, the value outlives the app's process. */
const permissionKey = 'fake/notificationPermission';

/** Keeps a value that is emitted while the app is closed, for the next subscriber. */
class ResponseChannel<Value> {
  private handler?: (value: Value) => void;
  private pendingValues: Value[] = [];

  subscribe(handler: (value: Value) => void): () => void {
    this.handler = handler;
    this.pendingValues.splice(0).forEach(handler);
    return () => (this.handler = undefined);
  }

  emit(value: Value): void {
    if (this.handler) this.handler(value);
    else this.pendingValues.push(value);
  }
}

/** Records notifications instead of showing them. Permission is granted unless a test changes it. */
export class FakePushService implements PushService {
  /** What `register` resolves to when permission is granted. */
  token: string | null = null;
  /** The user's answer in the permission dialog. */
  permissionAnswer: NotificationPermission = 'granted';
  labels?: NotificationLabels;
  openExactAlarmSettings?: () => Promise<void>;
  scheduled: (ReminderContent & ReminderData & { at: Date })[] = [];
  /** The ids of the reminders in the notification centre. */
  deliveredIds: string[] = [];

  private readonly extendActions = new ResponseChannel<ReminderData>();
  private readonly responses = new ResponseChannel<NotificationResponse>();

  async configure(labels: NotificationLabels): Promise<void> {
    this.labels = labels;
  }

  async getPermission(): Promise<NotificationPermission> {
    return ((await AsyncStorage.getItem(permissionKey)) as NotificationPermission | null) ?? 'granted';
  }

  async requestPermission(): Promise<NotificationPermission> {
    await this.setPermission(this.permissionAnswer);
    return this.permissionAnswer;
  }

  async register(): Promise<string | null> {
    return (await this.getPermission()) === 'granted' ? this.token : null;
  }

  async schedule(bookingId: string, at: Date, content: ReminderContent): Promise<void> {
    this.scheduled.push({ ...content, bookingId, at });
  }

  async cancelScheduled(): Promise<void> {
    this.scheduled = [];
  }

  async dismissObsoleteReminders(currentIds: string[]): Promise<void> {
    this.deliveredIds = this.deliveredIds.filter((id) => currentIds.includes(id));
  }

  async clear(): Promise<void> {
    this.scheduled = [];
    this.deliveredIds = [];
  }

  onExtendAction(handler: (reminder: ReminderData) => void): () => void {
    return this.extendActions.subscribe(handler);
  }

  onResponse(handler: (response: NotificationResponse) => void): () => void {
    return this.responses.subscribe(handler);
  }

  setPermission(permission: NotificationPermission): Promise<void> {
    return AsyncStorage.setItem(permissionKey, permission);
  }

  fireExtendAction({ bookingId, deadline }: ReminderData): void {
    this.extendActions.emit({ bookingId, deadline });
  }

  fireResponse(response: NotificationResponse): void {
    this.responses.emit(response);
  }
}
