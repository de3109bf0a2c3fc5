import { clickButton } from '../support/bookingSteps';
import { expect, test } from '../support/fixtures';

test('calendar feed', async ({ app, page, capture }) => {
  await app.openSignedIn('/settings');
  await clickButton(page, /^Calendar feed/);
  await expect(page.getByText('Bookings in your calendar')).toBeVisible();
  await capture('calendar-feed/off');

  await clickButton(page, 'Create address');
  await expect(page.getByText('Your private address')).toBeVisible();
  await capture('calendar-feed/address');

  await clickButton(page, 'Back');
  await clickButton(page, /^Calendar feed/);
  await capture('calendar-feed/on');

  await clickButton(page, 'Turn off feed');
  await capture('calendar-feed/turn-off');
});

test('calendar feed loading', async ({ app, page, capture }) => {
  await app.holdRequests('GET /me/calendar-feed');
  await app.openSignedIn('/calendar-feed');
  await expect(page.getByRole('heading', { name: 'Calendar feed' })).toBeVisible();
  await capture('calendar-feed/loading');
});

test('calendar feed error and offline', async ({ app, page, capture }) => {
  await app.failRequests('GET /me/calendar-feed');
  await app.openSignedIn('/calendar-feed');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('calendar-feed/error');

  await app.goOffline();
  await expect(page.getByText('You’re offline')).toBeVisible();
  await capture('calendar-feed/offline');
});
