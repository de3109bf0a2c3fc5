import type { Page } from '@playwright/test';

import { clickButton, openSpaceSheet, pickTime } from '../support/bookingSteps';
import { demoUsers } from '../support/demoOffice';
import { expect, test } from '../support/fixtures';

const catalogueRequest = /^GET \/buildings\/.+\/service-items/;
const ordersRequest = /^GET \/buildings\/.+\/extras/;

async function openCatalogue(page: Page): Promise<void> {
  await clickButton(page, /Supplier review/);
  await clickButton(page, 'Add extras');
  await expect(page.getByRole('heading', { name: 'Add extras' })).toBeVisible();
}

test('extras while booking', async ({ app, page, capture }) => {
  await app.openSignedIn('/map');
  await openSpaceSheet(page, 'Heath');
  await clickButton(page, 'Add extras');
  await clickButton(page, 'Add Coffee');
  await page.getByLabel('Coffee', { exact: true }).fill('6');
  await page.getByLabel('Coffee', { exact: true }).blur();
  await capture('extras/add');

  await pickTime(page, 'Deliver Coffee at', '18:00');
  await capture('extras/invalid-time');

  await pickTime(page, 'Deliver Coffee at', '10:15');
  await clickButton(page, 'Continue with 1 extra');
  await expect(page.getByText('Delivery at 10:15')).toBeVisible();
  await capture('extras/confirm');
});

test('extras of a booking', async ({ app, page, capture }) => {
  await app.openSignedIn('/');
  await clickButton(page, /Supplier review/);
  await expect(page.getByText('6 × Coffee')).toBeVisible();
  await capture('extras/detail');

  await clickButton(page, /6 × Coffee/);
  await expect(page.getByText('Change order')).toBeVisible();
  await capture('extras/edit');

  await app.setClock('2027-01-12T11:30:00Z');
  await expect(page.getByText('Contact facilities')).toBeVisible();
  await capture('extras/locked');
});

test('catalogue loading', async ({ app, page, capture }) => {
  await app.holdRequests(catalogueRequest);
  await app.openSignedIn('/');
  await openCatalogue(page);
  await capture('extras/add-loading');
});

test('catalogue failed', async ({ app, page, capture }) => {
  await app.failRequests(catalogueRequest);
  await app.openSignedIn('/');
  await openCatalogue(page);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('extras/add-error');

  await page.route('**/service-items', (route) => route.fulfill({ json: { items: [] } }));
  await clickButton(page, 'Retry');
  await expect(page.getByText('No extras here')).toBeVisible();
  await capture('extras/add-empty');
});

test('catalogue offline', async ({ app, page, capture }) => {
  await app.openSignedIn('/');
  await openCatalogue(page);
  await expect(page.getByRole('button', { name: 'Add Coffee' })).toBeVisible();
  await app.goOffline();
  await expect(page.getByText('Offline, read only').last()).toBeVisible();
  await capture('extras/add-offline');
});

test('orders', async ({ app, page, capture }) => {
  await app.openSignedIn('/office-today', demoUsers.manager);
  await clickButton(page, /^Orders/);
  await expect(page.getByText('Totals for the day')).toBeVisible();
  await capture('extras/orders');

  await app.goOffline();
  await expect(page.getByText('Offline, read only').last()).toBeVisible();
  await capture('extras/orders-offline');
});

test('orders loading', async ({ app, page, capture }) => {
  await app.holdRequests(ordersRequest);
  await app.openSignedIn('/orders', demoUsers.manager);
  await expect(page.getByRole('heading', { name: 'Harbour House' })).toBeVisible();
  await capture('extras/orders-loading');
});

test('no orders', async ({ app, page, capture }) => {
  await page.route('**/extras?*', (route) => route.fulfill({ json: { items: [] } }));
  await app.openSignedIn('/orders', demoUsers.manager);
  await expect(page.getByText('No orders for this day')).toBeVisible();
  await capture('extras/orders-empty');
});

test('orders failed', async ({ app, page, capture }) => {
  await app.failRequests(ordersRequest);
  await app.openSignedIn('/orders', demoUsers.manager);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('extras/orders-error');
});

test('manager actions on a space', async ({ app, page, capture }) => {
  await app.openSignedIn('/map', demoUsers.manager);
  await openSpaceSheet(page, 'Fjord');
  await expect(page.getByRole('button', { name: /^Cancel booking/ }).first()).toBeVisible();
  await capture('extras/space-manager');

  await clickButton(page, 'Close this space');
  await expect(page.getByText('Close Fjord?')).toBeVisible();
  await capture('extras/space-close');

  await clickButton(page, 'Yes, close it');
  await expect(page.getByRole('button', { name: 'Reopen this space' })).toBeVisible();
  await page.getByRole('alert').click();
  await capture('extras/space-closed');
});
