import { demoUsers } from '../support/demoOffice';
import { expect, test } from '../support/fixtures';

test('lockers near a desk', async ({ app, page, capture }) => {
  await app.openSignedIn('/lockers');
  await expect(page.getByText('Near Desk 2.05')).toBeVisible();
  await capture('lockers/list');

  await page.getByRole('button', { name: 'Book Locker 22' }).click();
  await expect(page.getByText('Book Locker 22?')).toBeVisible();
  await capture('lockers/confirm');

  await page.getByRole('button', { name: 'Book locker', exact: true }).click();
  await expect(page.getByText('Locker 22 is yours')).toBeVisible();
  await page.getByText('Locker 22 is booked').waitFor({ state: 'hidden' });
  await capture('lockers/own');
});

test('locker states without a booking', async ({ app, page, capture }) => {
  await app.holdRequests('GET /lockers');
  await app.openSignedIn('/lockers', demoUsers.newEmployee);
  await expect(page.getByRole('button', { name: 'Floor 2' })).toBeVisible();
  await capture('lockers/loading');

  await app.failRequests('GET /lockers');
  await page.getByRole('button', { name: 'Floor 2' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('lockers/error');

  await page.route('**/lockers?*', (route) => route.fulfill({ json: { date: '2027-01-12', items: [] } }));
  await page.getByRole('button', { name: 'Floor 3' }).click();
  await expect(page.getByText('No lockers here')).toBeVisible();
  await capture('lockers/empty');

  await app.goOffline();
  await expect(page.getByText('Offline, read only').last()).toBeVisible();
  await page.getByRole('button', { name: 'Floor 2' }).click();
  await capture('lockers/offline');
});
