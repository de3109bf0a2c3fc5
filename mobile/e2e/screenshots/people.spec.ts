import { demoUsers } from '../support/demoOffice';
import { expect, test } from '../support/fixtures';

test('colleague search', async ({ app, page, capture }) => {
  const searchField = page.getByLabel('Search colleagues');
  await app.openSignedIn('/people', demoUsers.newEmployee);
  await expect(page.getByRole('button', { name: 'Share my location' })).toBeVisible();
  await capture('people/invitation');

  await searchField.fill('xyz');
  await expect(page.getByText('Nobody found for today')).toBeVisible();
  await capture('people/no-results');

  await searchField.fill('m');
  await expect(page.getByText('Location hidden').first()).toBeVisible();
  await capture('people/results');

  await capture('people/on-map', async () => {
    await page.getByRole('tab', { name: /^(People|Personen)$/ }).click();
    await page.getByRole('button', { name: /^(Show on map|Auf Karte zeigen): Marco Bianchi$/ }).click();
    await expect(page.getByText('Desk 2.18', { exact: true })).toBeVisible();
  });
});

test('colleague search states', async ({ app, page, capture }) => {
  const searchField = page.getByLabel('Search colleagues');
  await app.holdRequests('GET /colleagues');
  await app.openSignedIn('/people');
  await searchField.fill('a');
  await expect(page.getByLabel('Loading')).toBeVisible();
  await capture('people/loading');

  await app.failRequests('GET /colleagues');
  await searchField.fill('an');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('people/error');

  await app.goOffline();
  await expect(page.getByText('Offline, read only')).toBeVisible();
  await searchField.fill('ann');
  await expect(page.getByText('You’re offline')).toBeVisible();
  await capture('people/offline');
});
