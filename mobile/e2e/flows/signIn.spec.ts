import { demoUsers } from '../support/demoOffice';
import { expect, test } from '../support/fixtures';
import { submitSignInForm } from '../support/signInSteps';

test('signs in and stays signed in after a reload', async ({ app, page }) => {
  await app.openSignedOut();

  await submitSignInForm(page, demoUsers.employee.email);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await page.reload();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('shows the offline banner when the server stops', async ({ app, page }) => {
  await app.openSignedIn();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();

  await app.goOffline();

  await expect(page.getByText('Offline, read only')).toBeVisible();
});
