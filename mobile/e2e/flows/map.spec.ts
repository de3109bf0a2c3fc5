import { demoUsers } from '../support/demoOffice';
import { expect, test } from '../support/fixtures';
import { clickRoom, getRoom, openFloorPlan } from '../support/mapSteps';

test('books a room by tapping it on the plan', async ({ app, page }) => {
  await app.openSignedIn('/map', demoUsers.newEmployee);
  await openFloorPlan(page, 'Floor 2');
  await expect(getRoom(page, 'Heath')).toHaveAccessibleName(/Free/);

  await clickRoom(page, 'Heath');
  await page.getByRole('button', { name: 'Book now' }).click();
  await page.getByRole('button', { name: 'Book and check in' }).click();
  await expect(page.getByText('Heath is booked')).toBeVisible();
  await page.getByRole('tab', { name: 'Map' }).click();

  await expect(getRoom(page, 'Heath')).toHaveAccessibleName(/Mine/);
});

test('finds the tapped room after zooming and dragging', async ({ app, page }) => {
  await app.openSignedIn('/map');
  await openFloorPlan(page, 'Floor 2');
  await page.getByRole('button', { name: 'Zoom in' }).click();
  await expect(page.getByRole('button', { name: 'Zoom out' })).toBeEnabled();

  await page.mouse.move(80, 250);
  await page.mouse.down();
  await page.mouse.move(330, 600, { steps: 10 });
  await page.mouse.up();
  await expect(getRoom(page, 'Fjord')).toBeInViewport({ ratio: 0.9 });
  await clickRoom(page, 'Fjord');

  await expect(page.getByRole('heading', { name: 'Fjord' })).toBeVisible();
});
