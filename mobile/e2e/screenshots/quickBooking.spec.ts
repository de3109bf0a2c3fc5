import type { Page } from '@playwright/test';

import { clickButton, openSpaceSheet, pickTime } from '../support/bookingSteps';
import { demoStartTime, demoUsers } from '../support/demoOffice';
import { expect, test } from '../support/fixtures';

async function chooseOption(page: Page, chipTitle: string, option: string): Promise<void> {
  await clickButton(page, new RegExp(`^${chipTitle}, `));
  await page.getByRole('radio', { name: option }).click();
}

test('quick desk and room', async ({ app, page, capture }) => {
  await app.openSignedIn();
  await clickButton(page, 'Book desk');
  await expect(page.getByText('Your usual desk')).toBeVisible();
  await capture('quick-booking/desk');

  await clickButton(page, 'Back');
  await clickButton(page, 'Book room');
  await expect(page.getByText('Other options')).toBeVisible();
  await capture('quick-booking/room');

  await clickButton(page, 'Back');
  await clickButton(page, 'Harbour House, switch building');
  await page.getByRole('radio', { name: 'Hudson Loft' }).click();
  await clickButton(page, 'Book room');
  await chooseOption(page, 'People', '20 people');
  await expect(page.getByText('No room matches')).toBeVisible();
  await capture('quick-booking/no-match');
});

test('quick booking states', async ({ app, page, capture }) => {
  await app.holdRequests(/suggestions/);
  await app.openSignedIn('/book/desk');
  await expect(page.getByRole('button', { name: 'Choose on map' })).toBeVisible();
  await capture('quick-booking/loading');

  await app.failRequests(/suggestions/);
  // The reload aborts the held request, which would otherwise time out during the offline state.
  await page.reload();
  await clickButton(page, 'Tomorrow');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('quick-booking/error');

  await app.goOffline();
  await expect(page.getByRole('status').getByText('Offline, read only')).toBeVisible();
  await clickButton(page, 'Today');
  await expect(page.getByText('You’re offline')).toBeVisible();
  await capture('quick-booking/offline');
});

test('week planner', async ({ app, page, server, capture }) => {
  const colleague = await server.signIn(demoUsers.newEmployee);
  await colleague.createBooking('Desk 2.05', { date: '2027-01-19' });
  await colleague.createBooking('Desk 2.05', { date: '2027-01-28' });
  await (await server.signIn(demoUsers.employee)).createBooking('Desk 2.05', { date: '2027-01-22' });
  await app.openSignedIn();
  await clickButton(page, 'Plan my week');
  for (const name of [/^Monday/, /^Tuesday/, /^Thursday/, /^Friday/]) {
    await page.getByRole('checkbox', { name }).click();
  }
  await capture('week-plan/selection');

  await chooseOption(page, 'Repeat', 'Weekly for 2 weeks');
  await expect(page.getByText('Other desk')).toBeVisible();
  await capture('week-plan/repeat');

  await clickButton(page, 'Book 6 days, cancel 1');
  await expect(page.getByText('6 booked · 1 cancelled')).toBeVisible();
  await capture('week-plan/result');
});

test('room series', async ({ app, page, server, capture }) => {
  const colleague = await server.signIn(demoUsers.manager);
  await app.openSignedIn('/map', demoUsers.newEmployee);
  await openSpaceSheet(page, 'Heath');
  await clickButton(page, 'Add to favourites');
  await capture('quick-booking/favourite');

  await pickTime(page, 'Start', '19:00');
  await clickButton(page, 'Book now');
  await colleague.createBooking('Heath', { start: '2027-01-19T18:00:00Z', end: '2027-01-19T19:00:00Z' });
  await chooseOption(page, 'Repeat', 'Weekly for 4 weeks');
  await expect(page.getByText('Already taken')).toBeVisible();
  await capture('series/clash');

  await clickButton(page, 'Book 3 dates');
  await expect(page.getByText('3 booked · 1 not booked')).toBeVisible();
  await capture('series/result');

  await clickButton(page, 'Done');
  await clickButton(page, /Up next/);
  await clickButton(page, 'Cancel booking');
  await capture('series/cancel');
});

test('blocked extension', async ({ app, page, server, capture }) => {
  const colleague = await server.signIn(demoUsers.manager);
  await colleague.createBooking('Heath', { start: '2027-01-12T09:30:00Z', end: '2027-01-12T10:30:00Z' });
  const owner = await server.signIn(demoUsers.newEmployee);
  await owner.createBooking('Heath', { start: demoStartTime, end: '2027-01-12T09:30:00Z', checkIn: true });
  await app.openSignedIn('/', demoUsers.newEmployee);
  await clickButton(page, 'Extend 15 min');
  await expect(page.getByRole('button', { name: /^Book: / }).first()).toBeVisible();
  await capture('quick-booking/extension-blocked');
});

test('week plan states', async ({ app, page, capture }) => {
  await app.holdRequests(/suggestions/);
  await app.openSignedIn('/book/week');
  await expect(page.getByText('Plan my week')).toBeVisible();
  await capture('week-plan/loading');

  await app.failRequests(/suggestions/);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('week-plan/error');

  await app.goOffline();
  await expect(page.getByRole('status').getByText('Offline, read only')).toBeVisible();
  await expect(page.getByText('You’re offline')).toBeVisible();
  await capture('week-plan/offline');
});
