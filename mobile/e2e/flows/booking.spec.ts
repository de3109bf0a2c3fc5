import { clickButton, fillSheetField, openSpaceSheet, pickTime } from '../support/bookingSteps';
import { demoUsers } from '../support/demoOffice';
import { expect, test } from '../support/fixtures';

test('acceptance check 3: a room booked from the map is on the Dashboard and shows as mine', async ({
  app,
  page,
}) => {
  await app.openSignedIn('/map', demoUsers.newEmployee);
  await openSpaceSheet(page, 'Heath');

  await pickTime(page, 'Start', '10:00');
  await fillSheetField(page, 'Title', 'Design review');
  await clickButton(page, 'Book now');
  await clickButton(page, 'Confirm');

  await expect(page.getByText('10:00–11:00 · Heath · Floor 2')).toBeVisible();
  await page.getByRole('tab', { name: 'Map' }).click();
  await expect(page.getByRole('button', { name: /^Heath, Mine/ })).toBeVisible();
});

test('the Space sheet returns with its input after going back from the confirmation', async ({
  app,
  page,
}) => {
  await app.openSignedIn('/map');
  await openSpaceSheet(page, 'Heath');
  await fillSheetField(page, 'Title', 'Design review');
  await clickButton(page, 'Book now');

  await clickButton(page, 'Back');

  await expect(page.getByLabel('Title')).toHaveValue('Design review');
});

test('a sheet opens again after a tap on its backdrop closed it', async ({ app, page }) => {
  await app.openSignedIn();
  await clickButton(page, /switch building$/);
  await page.getByRole('button', { name: 'Close' }).click({ position: { x: 100, y: 100 } });
  await expect(page.getByText('Choose a building')).toBeHidden();

  await clickButton(page, /switch building$/);

  await expect(page.getByText('Choose a building')).toBeInViewport();
});
