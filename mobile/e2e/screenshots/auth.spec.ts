import { demoUsers } from '../support/demoOffice';
import { expect, test } from '../support/fixtures';
import { submitSignInForm } from '../support/signInSteps';

test('sign-in', async ({ app, page, capture }) => {
  await app.openSignedOut();
  await expect(page.getByLabel('Work e-mail')).toBeVisible();
  await capture('auth/sign-in');

  await submitSignInForm(page, demoUsers.employee.email, 'wrong password');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('auth/sign-in-refused');

  await page.getByRole('button', { name: /Change server/ }).click();
  await expect(page.getByLabel('Server address')).toBeVisible();
  await capture('auth/server-address');
});

test('no licence', async ({ app, page, capture }) => {
  await app.openSignedIn('/', demoUsers.unlicensed);
  await expect(page.getByText('Your organisation has no active booking licence')).toBeVisible();
  await capture('auth/no-licence');
});

test('licence check loading', async ({ app, page, capture }) => {
  await app.holdRequests('GET /me');
  await app.openSignedIn();
  await expect(page.getByLabel('Loading')).toBeVisible();
  await capture('auth/loading');
});

test('licence check failed', async ({ app, page, capture }) => {
  await app.failRequests('GET /me');
  await app.openSignedIn();
  await expect(page.getByRole('button', { name: 'Check again' })).toBeVisible();
  await capture('auth/error');
});

test('unknown link', async ({ app, page, capture }) => {
  await app.openSignedOut('/no-such-screen');
  await expect(page.getByRole('button', { name: 'Go to Home' })).toBeVisible();
  await capture('auth/not-found');
});
