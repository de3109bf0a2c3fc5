import { demoUsers } from '../support/demoOffice';
import { expect, test } from '../support/fixtures';

const countsRequest = /^GET \/buildings\/.+\/occupancy/;

test('office today', async ({ app, page, capture }) => {
  await app.openSignedIn('/', demoUsers.manager);
  await expect(page.getByText(/desks taken/)).toBeVisible();
  await capture('office-today/home');

  await page.getByRole('button', { name: /Office today/ }).click();
  await expect(page.getByText(/sensors are reporting/)).toBeVisible();
  await capture('office-today/occupancy');

  await app.goOffline();
  await expect(page.getByText('Offline, read only').last()).toBeVisible();
  await capture('office-today/offline');
});

test('office today loading', async ({ app, page, capture }) => {
  await app.holdRequests(countsRequest);
  await app.openSignedIn('/office-today', demoUsers.manager);
  await expect(page.getByText('Occupancy right now')).toBeVisible();
  await capture('office-today/loading');
});

test('office today failed', async ({ app, page, capture }) => {
  await app.failRequests(countsRequest);
  await app.openSignedIn('/office-today', demoUsers.manager);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('office-today/error');
});
