import type { Page } from '@playwright/test';
import path from 'node:path';

import { clickButton, openSpaceSheet } from '../support/bookingSteps';
import { demoUsers } from '../support/demoOffice';
import { expect, test } from '../support/fixtures';
import { openFloorPlan } from '../support/mapSteps';

const sampleFile = path.resolve(__dirname, '../../../server/dev/demo/photos/desks.jpg');

async function chooseSampleFile(page: Page): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose from gallery');
  await (await fileChooser).setFiles(sampleFile);
}

test('photos of a space', async ({ app, page, capture }) => {
  await app.openSignedIn('/map');
  await openSpaceSheet(page, 'Fjord');
  await expect(page.getByRole('button', { name: 'Photo 1 of 3: Fjord' })).toBeVisible();
  await capture('photos/carousel');

  await clickButton(page, 'Photo 1 of 3: Fjord');
  await capture('photos/viewer');
  await clickButton(page, 'Next photo');
  await expect(page.getByText('2 of 3')).toBeVisible();

  await clickButton(page, 'Delete photo');
  await capture('photos/delete');
});

test('adding a photo to a department', async ({ app, page, capture }) => {
  await app.openSignedIn('/map');
  await openFloorPlan(page, 'Floor 2');
  await clickButton(page, 'Show as list');
  await clickButton(page, 'Department Design');
  await capture('photos/department');

  await clickButton(page, 'Add photo');
  await page.evaluate('fakeServices.photoPicker.failure = "permissionDenied"');
  await clickButton(page, 'Take a photo');
  await capture('photos/permission-denied');

  await page.evaluate('fakeServices.photoPicker.failure = undefined');
  await chooseSampleFile(page);
  await clickButton(page, 'Upload photo');
  await expect(page.getByRole('button', { name: 'Photo 1 of 3: Design' })).toBeVisible();

  await app.failRequests(/^POST .*\/photos$/);
  await clickButton(page, 'Add photo');
  await chooseSampleFile(page);
  await clickButton(page, 'Upload photo');
  await expect(page.getByText(/^Upload failed/)).toBeVisible();
  await page.getByRole('alert').click();
  await capture('photos/upload-failed');
});

test('photo review', async ({ app, page, capture }) => {
  await app.openSignedIn('/photos', demoUsers.manager);
  await page
    .getByRole('button', { name: /^Hide photo/ })
    .first()
    .click();
  await page.getByRole('alert').click();
  await capture('photos/review');
});

test('photo review loading', async ({ app, page, capture }) => {
  await app.holdRequests('GET /photos');
  await app.openSignedIn('/photos', demoUsers.manager);
  await expect(page.getByRole('heading', { name: 'Photos' })).toBeVisible();
  await capture('photos/review-loading');
});

test('photo review failed', async ({ app, page, capture, server }) => {
  await app.failRequests('GET /photos');
  await app.openSignedIn('/photos', demoUsers.manager);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('photos/review-error');

  await page.route(`${server.url}/photos*`, (route) => route.fulfill({ json: { items: [] } }));
  await clickButton(page, 'Retry');
  await expect(page.getByText('No photos yet')).toBeVisible();
  await capture('photos/review-empty');
});

test('photo review offline', async ({ app, page, capture }) => {
  await app.openSignedIn('/photos', demoUsers.manager);
  await expect(page.getByRole('button', { name: /^Hide photo/ }).first()).toBeVisible();
  await app.goOffline();
  await expect(page.getByText('Offline, read only').last()).toBeVisible();
  await capture('photos/review-offline');
});
