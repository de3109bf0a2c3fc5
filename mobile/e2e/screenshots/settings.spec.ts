import type { Page } from '@playwright/test';

import type { NotificationPermission } from '@/services/device/pushService';

import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { clickButton } from '../support/bookingSteps';
import { scrollToCenter } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

declare const fakeServices: FakeServices;

/** Sets what `FakePushService` reports when the page loads. */
async function setNotificationPermission(page: Page, permission: NotificationPermission): Promise<void> {
  await page.addInitScript((value) => localStorage.setItem('fake/notificationPermission', value), permission);
}

test('settings', async ({ app, page, capture }) => {
  await app.openSignedIn('/settings');
  await expect(page.getByText('On', { exact: true })).toBeVisible();
  await capture('settings/overview');

  await clickButton(page, /Meeting reminder/);
  await capture('settings/lead-time');
  await page.getByRole('radio', { name: '5 min before the end', exact: true }).click();

  await clickButton(page, /Theme/);
  await capture('settings/theme');
  await page.getByRole('radio', { name: 'Same as phone' }).click();

  await capture('settings/end', () => scrollToCenter(page.getByText(/^Server: /)));

  await clickButton(page, 'Sign out');
  await capture('settings/sign-out');
});

test('settings on a phone that restricts exact alarms', async ({ app, page, capture }) => {
  await app.openSignedIn();
  await expect(page.getByRole('tab', { name: 'Settings' })).toBeVisible();
  await page.evaluate(() => {
    fakeServices.push.openExactAlarmSettings = async () => undefined;
  });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByText('On-time reminders')).toBeVisible();
  await capture('settings/exact-alarms');

  await clickButton(page, /Language/);
  await capture('settings/language');
});

test('notifications refused', async ({ app, page, capture }) => {
  await setNotificationPermission(page, 'denied');
  await app.openSignedIn('/settings');
  await expect(page.getByText(/phone’s settings/)).toBeVisible();
  // A reminder appears only once, so each picture needs that of another booking.
  const reminderTimes = ['2027-01-12T09:10:00Z', '2027-01-12T13:10:00Z', '2027-01-13T08:10:00Z'];
  await capture('settings/in-app-reminder', async () => {
    for (const toast of await page.getByRole('alert').all()) await toast.click();
    await app.setClock(reminderTimes.shift()!);
    await expect(page.getByRole('alert')).toContainText(/\d\d:15/);
  });
});

test('notifications not yet requested', async ({ app, page, capture }) => {
  await setNotificationPermission(page, 'requestable');
  await app.openSignedIn();
  await expect(page.getByText('Never lose a booking')).toBeVisible();
  await capture('settings/notification-offer', () =>
    scrollToCenter(page.getByText(/^(Never lose a booking|Keine Buchung verlieren)$/)),
  );

  await page.getByRole('tab', { name: 'Settings' }).click();
  await app.goOffline();
  await expect(page.getByText('Offline, read only').last()).toBeVisible();
  await capture('settings/offline');
});
