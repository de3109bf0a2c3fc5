import type { Page } from '@playwright/test';

import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { clickButton } from '../support/bookingSteps';
import { demoStartTime, demoUsers } from '../support/demoOffice';
import { expect, test } from '../support/fixtures';

declare const fakeServices: FakeServices;

async function scanSticker(page: Page, tagCode: string): Promise<void> {
  await expect(page.getByLabel('Simulate a sticker')).toBeAttached();
  await page.evaluate((payload) => fakeServices.camera.scanner?.onScan(payload), tagCode);
}

test('scan outcomes', async ({ app, page, capture }) => {
  const apiUser = await app.openSignedIn('/scan');
  await apiUser.createBooking('Heath', { start: '2027-01-12T09:30:00Z', end: '2027-01-12T10:00:00Z' });
  await expect(page.getByLabel('Simulate a sticker')).toBeVisible();
  await capture('scan/camera');

  for (const [name, tagCode, text, closeLabel] of [
    ['unknown', 'unknown', 'Sticker not recognised', 'Scan another sticker'],
    ['early', 'demo-heath', 'You’re early', 'Not now'],
    ['free-room', 'demo-dune', 'Dune is free', 'Not now'],
    ['free-desk', 'demo-desk-2-06', 'Desk 2.06 is free', 'Not now'],
    ['not-bookable', 'demo-desk-2-30', 'can’t be booked', 'Scan another sticker'],
    ['check-out', 'demo-desk-2-05', 'Check out of Desk 2.05?', 'Stay checked in'],
  ] as const) {
    await scanSticker(page, tagCode);
    await expect(page.getByText(text)).toBeVisible();
    await capture(`scan/${name}`);
    await clickButton(page, closeLabel);
  }

  await page.getByRole('tab', { name: 'Scan' }).click();
  await scanSticker(page, 'demo-fjord');
  await expect(page.getByText('Fjord is yours until 11:00.')).toBeVisible();
  await capture('scan/checked-in');
});

test('scan by link, failing, loading and offline', async ({ app, page, server, capture }) => {
  await (await server.signIn(demoUsers.newEmployee)).createBooking('Desk 2.06', { start: demoStartTime });
  await app.openSignedIn('/s/demo-desk-2-06');
  await expect(page.getByText('Desk 2.06 is taken')).toBeVisible();
  await capture('scan/taken');
  await clickButton(page, 'Scan another sticker');

  await app.failRequests('GET /scan/demo-dune');
  await scanSticker(page, 'demo-dune');
  await expect(page.getByText('That didn’t work')).toBeVisible();
  await capture('scan/error');
  await page.mouse.click(195, 200);

  await app.holdRequests('GET /scan/demo-heath');
  await scanSticker(page, 'demo-heath');
  await capture('scan/loading');
  await page.mouse.click(195, 200);

  await app.goOffline();
  await expect(page.getByText('Offline, read only').last()).toBeVisible();
  await scanSticker(page, 'demo-fjord');
  await expect(page.getByText('Checking in needs a connection')).toBeVisible();
  await capture('scan/offline');
});

test('scan without camera access', async ({ app, page, capture }) => {
  await app.openSignedIn();
  await expect(page.getByRole('tab', { name: 'Scan' })).toBeVisible();
  await page.evaluate(() => {
    fakeServices.camera.permission = 'blocked';
    fakeServices.nfcReader.failure = 'disabled';
  });
  await page.getByRole('tab', { name: 'Scan' }).click();
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await capture('scan/permission-denied');

  await clickButton(page, 'Tap NFC sticker');
  await expect(page.getByText('NFC is off')).toBeVisible();
  await capture('scan/nfc-off');
});

test('scan of a released room', async ({ app, page, capture }) => {
  await app.openSignedIn('/scan');
  await app.setClock('2027-01-12T09:20:00Z');
  await scanSticker(page, 'demo-fjord');
  await expect(page.getByText(/^Your booking was released/)).toBeVisible();
  await capture('scan/released');
});
