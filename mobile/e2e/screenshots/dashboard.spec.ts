import { clickButton } from '../support/bookingSteps';
import { scrollToCenter } from '../support/captureScreen';
import { demoUsers } from '../support/demoOffice';
import { expect, test } from '../support/fixtures';

test('dashboard through a meeting', async ({ app, page, capture }) => {
  await app.openSignedIn();
  await expect(page.getByText('Quarterly planning')).toBeVisible();
  await capture('dashboard/content');

  await clickButton(page, 'Check in');
  await page.getByRole('alert').click();
  await app.setClock('2027-01-12T09:50:00Z');
  await expect(page.getByText('Now · ends in 10 min')).toBeVisible();
  await capture('dashboard/running');

  await clickButton(page, 'Check out');
  await expect(page.getByRole('button', { name: 'Check out now' })).toBeVisible();
  await capture('dashboard/check-out');
});

test('dashboard rows', async ({ app, page, capture }) => {
  await app.openSignedIn();
  await capture('dashboard/rows', () => scrollToCenter(page.getByText('Supplier review')));
});

test('dashboard without a check-in', async ({ app, page, capture }) => {
  await app.openSignedIn();
  await app.setClock('2027-01-12T09:08:00Z');
  await clickButton(page, 'Running late');
  await capture('dashboard/running-late');

  await app.setClock('2027-01-12T09:20:00Z');
  await expect(page.getByRole('button', { name: 'Book again' })).toBeVisible();
  await capture('dashboard/released');

  await clickButton(page, /switch building$/);
  await capture('dashboard/buildings');
});

test('dashboard empty and offline', async ({ app, page, capture }) => {
  await app.openSignedIn('/', demoUsers.newEmployee);
  await expect(page.getByText('No bookings yet')).toBeVisible();
  await capture('dashboard/empty');

  await app.goOffline();
  await expect(page.getByText('Offline, read only')).toBeVisible();
  await capture('dashboard/offline');
});

test('dashboard loading', async ({ app, page, capture }) => {
  await app.holdRequests('GET /bookings');
  await app.openSignedIn();
  await expect(page.getByText('Good morning, Maya')).toBeVisible();
  await capture('dashboard/loading');
});

test('dashboard error', async ({ app, page, capture }) => {
  await app.failRequests('GET /bookings');
  await app.openSignedIn();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('dashboard/error');
});
