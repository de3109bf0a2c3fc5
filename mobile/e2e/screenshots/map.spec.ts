import { clickButton, pickTime } from '../support/bookingSteps';
import { demoUsers } from '../support/demoOffice';
import { expect, test } from '../support/fixtures';
import { clickRoom, getRoom, openFloorPlan } from '../support/mapSteps';

test('plan', async ({ app, page, capture }) => {
  await app.openSignedIn('/map');
  await openFloorPlan(page, 'Floor 2');
  await expect(getRoom(page, 'Fjord')).toBeVisible();
  await capture('map/plan');

  await page.getByRole('button', { name: 'Find my desk' }).click();
  await expect(page.getByRole('button', { name: 'Zoom out' })).toBeEnabled();
  await capture('map/my-desk', () => clickButton(page, /^(Find my desk|Meinen Platz finden)$/));

  await page.getByRole('button', { name: 'Show as list' }).click();
  await capture('map/list');
});

test('room sheet', async ({ app, page, capture }) => {
  await app.openSignedIn('/map');
  await openFloorPlan(page, 'Floor 2');
  await clickRoom(page, 'Fjord');
  await expect(page.getByRole('button', { name: 'Check in' })).toBeVisible();
  await capture('map/own-room-sheet');

  await clickButton(page, 'Book another time');
  await expect(page.getByRole('button', { name: 'Book now' })).toBeVisible();
  await capture('map/room-sheet');
});

test('room sheet failed', async ({ app, page, capture }) => {
  await app.failRequests(/timeline|photos/);
  await app.openSignedIn('/map', demoUsers.newEmployee);
  await openFloorPlan(page, 'Floor 2');
  await clickRoom(page, 'Fjord');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Reload' })).toBeVisible();
  await capture('map/room-sheet-error');
});

test('time window', async ({ app, page, capture }) => {
  await app.openSignedIn('/map', demoUsers.newEmployee);
  await page.getByRole('button', { name: /change time/ }).click();
  await capture('map/time-window');

  await pickTime(page, 'Start', '14:00');
  await clickButton(page, 'Show availability');
  await capture('map/later-window');
});

test('filters', async ({ app, page, capture }) => {
  await app.openSignedIn('/map');
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('button', { name: '4 or more' }).click();
  await capture('map/filters');

  await page.getByRole('button', { name: 'Standing desk' }).click();
  await page.getByRole('button', { name: 'Show 0 spaces' }).click();
  await capture('map/no-matches');
});

test('map loading', async ({ app, page, capture }) => {
  await app.holdRequests(/floors/);
  await app.openSignedIn('/map');
  await expect(page.getByText('Checking what’s free')).toBeVisible();
  await capture('map/loading');
});

test('map failed', async ({ app, page, capture }) => {
  await app.failRequests(/floors/);
  await app.openSignedIn('/map');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('map/error');
});

test('map offline', async ({ app, page, capture }) => {
  await app.openSignedIn('/map');
  await openFloorPlan(page, 'Floor 3');
  await expect(page.getByText(/desks.* free/)).toBeVisible();
  await app.goOffline();
  await expect(page.getByText('Offline, read only')).toBeVisible();
  await capture('map/offline');
});

test('search', async ({ app, page, capture }) => {
  await app.openSignedIn('/search');
  await expect(page.getByText('Find a space by name')).toBeVisible();
  await capture('map/search-empty');

  await page.getByRole('searchbox').fill('Desk 2.0');
  await expect(page.getByText('Desk 2.04')).toBeVisible();
  await capture('map/search-results');

  await page.getByText('Desk 2.04').click();
  await expect(page.getByRole('button', { name: 'Book now' })).toBeVisible();
  await capture('map/desk-sheet');
});

test('search states', async ({ app, page, capture }) => {
  await app.openSignedIn('/search');
  await page.getByRole('searchbox').fill('Atlantis');
  await expect(page.getByText('No spaces found')).toBeVisible();
  await capture('map/search-no-results');

  await app.failRequests(/GET \/spaces/);
  await page.getByRole('searchbox').fill('Fjord');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('map/search-error');

  await app.holdRequests(/GET \/spaces/);
  await page.getByRole('searchbox').fill('Dune');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeHidden();
  await expect(page.getByText('No spaces found')).toBeHidden();
  await capture('map/search-loading');

  await app.goOffline();
  await expect(page.getByRole('status').getByText('Offline, read only')).toBeVisible();
  await capture('map/search-offline');
});
