import type { Page } from '@playwright/test';

import { testPassword } from '../../test/server/DevServer';
import { AppPage } from '../support/AppPage';
import { clickButton, fillSheetField } from '../support/bookingSteps';
import { demoUsers } from '../support/demoOffice';
import { expect, test } from '../support/fixtures';

async function requestCode(page: Page): Promise<void> {
  await page.getByRole('textbox', { name: 'Work e-mail' }).fill(demoUsers.employee.email);
  await clickButton(page, 'Send me a code');
}

test('password code', async ({ app, page, capture }) => {
  await app.openSignedOut();
  await clickButton(page, 'First time, or forgot your password?');
  await expect(page.getByText('First, get a code')).toBeVisible();
  await capture('account/request-code');

  await requestCode(page);
  await expect(page.getByText('Choose a password')).toBeVisible();
  await capture('account/reset-password');

  await page.getByLabel('Code', { exact: true }).fill('0000-0000');
  await page.getByLabel('New password').fill('three plain words');
  await clickButton(page, 'Save and sign in');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('account/wrong-code');
});

test('server without mail', async ({ app, page, capture }) => {
  await app.failRequests('POST /auth/code', 'mail_unavailable');
  await app.openSignedOut('/request-code');
  await requestCode(page);
  await expect(page.getByText(/can’t send e-mail/)).toBeVisible();
  await capture('account/no-mail');
});

test('security section', async ({ app, page, capture }) => {
  await app.openSignedIn('/settings');
  await clickButton(page, 'Sign out other devices');
  await capture('account/sign-out-others');

  await clickButton(page, 'Cancel');
  await capture('account/security');

  await clickButton(page, 'Change password');
  await expect(page.getByLabel('Current password')).toBeVisible();
  await capture('account/change-password');
});

test('passkeys', async ({ app, page, capture }) => {
  await app.openSignedIn('/passkeys');
  await expect(page.getByText('No passkeys yet')).toBeVisible();
  await capture('account/passkeys-empty');

  await clickButton(page, 'Add a passkey');
  await fillSheetField(page, 'Passkey name', 'Work phone');
  await page.getByLabel('Password', { exact: true }).fill(testPassword);
  await capture('account/add-passkey');

  await clickButton(page, 'Create passkey');
  await expect(page.getByText('Passkey added')).toBeVisible();
  await page.getByText('Passkey added').waitFor({ state: 'hidden' });
  await capture('account/passkeys');

  await clickButton(page, 'Remove Work phone');
  await capture('account/remove-passkey');
});

test('passkeys loading', async ({ app, page, capture }) => {
  await app.holdRequests('GET /me/passkeys');
  await app.openSignedIn('/passkeys');
  await expect(page.getByRole('heading', { name: 'Passkeys' })).toBeVisible();
  await capture('account/passkeys-loading');
});

test('passkeys error and offline', async ({ app, page, capture }) => {
  await app.failRequests('GET /me/passkeys');
  await app.openSignedIn('/passkeys');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('account/passkeys-error');

  await app.goOffline();
  await expect(page.getByText('You’re offline')).toBeVisible();
  await capture('account/passkeys-offline');
});

// The `app` fixture would fail this test, because React logs the error.
test('crash', async ({ page, server, capture }) => {
  await page.route(`${server.url}/me/passkeys`, (route) => route.fulfill({ json: { items: [null] } }));
  await new AppPage(page, server).openSignedIn('/passkeys');
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await capture('account/crash');
});
