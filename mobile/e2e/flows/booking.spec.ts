import { clickButton, openSpaceSheet, pickTime } from '../support/bookingSteps';
import { demoUsers } from '../support/demoOffice';
import { expect, test } from '../support/fixtures';

test('acceptance check 3: a room booked from the map is on the Dashboard and shows as mine', async ({
  app,
  page,
}) => {
  await app.openSignedIn('/map', demoUsers.newEmployee);
  await openSpaceSheet(page, 'Heath');

  await pickTime(page, 'Start', '10:00');
  await page.getByLabel('Title').fill('Design review');
  await clickButton(page, 'Book now');
  await clickButton(page, 'Confirm');

  await expect(page.getByText('10:00–11:00 · Heath · Floor 2')).toBeVisible();
  await page.getByRole('tab', { name: 'Map' }).click();
  await expect(page.getByRole('button', { name: /^Heath, Mine/ })).toBeVisible();
});
