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
});
