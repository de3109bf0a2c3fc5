import { clickButton, fillSheetField, openSpaceSheet, pickTime } from '../support/bookingSteps';
import { demoUsers } from '../support/demoOffice';
import { expect, test } from '../support/fixtures';

test('booking a room with a conflict', async ({ app, page, server, capture }) => {
  await app.openSignedIn('/map');
  await openSpaceSheet(page, 'Heath');
  await pickTime(page, 'End', '09:00');
  await capture('booking/form-invalid');

  await pickTime(page, 'Start', '14:00');
  await pickTime(page, 'End', '15:00');
  await fillSheetField(page, 'Title', 'Design review');
  await capture('booking/form-room');

  await clickButton(page, 'Book now');
  await expect(page.getByText('Confirm booking')).toBeVisible();
  await capture('booking/confirm');

  const colleague = await server.signIn(demoUsers.newEmployee);
  await colleague.createBooking('Heath', { start: '2027-01-12T13:00:00Z', end: '2027-01-12T14:00:00Z' });
  await clickButton(page, 'Confirm');
  await expect(page.getByText('Just taken, pick another time')).toBeVisible();
  await expect(page.getByRole('button', { name: '15:00–16:00' })).toBeVisible();
  await capture('booking/conflict');

  await clickButton(page, 'Book Heath at 15:00');
  await expect(page.getByText('Heath is booked')).toBeVisible();
  await capture('booking/saved');
});

test('conflict while the alternatives load', async ({ app, page, capture }) => {
  await app.openSignedIn('/map');
  await openSpaceSheet(page, 'Heath');
  await clickButton(page, 'Book now');
  await app.failRequests('POST /bookings', 'booking_conflict');
  await app.holdRequests(/suggestions/);
  await clickButton(page, 'Book and check in');
  await expect(page.getByText('Just taken, pick another time')).toBeVisible();
  await capture('booking/conflict-loading');
});

test('toasts for a refused write', async ({ app, page, capture }) => {
  await app.failRequests(/^POST \/bookings/);
  await app.openSignedIn();
  const checkInButton = page.getByRole('button', { name: /^(Check in|Einchecken)$/ });
  await capture('booking/toast-tab-bar', () => checkInButton.click());

  await clickButton(page, /Quarterly planning/);
  await capture('booking/toast-footer', () => checkInButton.click());

  await clickButton(page, 'Cancel booking');
  await capture('booking/toast-sheet', () => clickButton(page, /^(Yes, cancel it|Ja, stornieren)$/));
});

test('booking a second desk', async ({ app, page, capture }) => {
  await app.openSignedIn('/map');
  await openSpaceSheet(page, 'Desk 2.06');
  await capture('booking/form-desk');

  await clickButton(page, 'Book now');
  await expect(page.getByText(/You already have/)).toBeVisible();
  await capture('booking/confirm-second-desk');
});

test('booking detail', async ({ app, page, capture }) => {
  await app.openSignedIn();
  await clickButton(page, /Quarterly planning/);
  await expect(page.getByText('Check in by 10:15')).toBeVisible();
  await capture('booking/detail');

  await clickButton(page, 'Edit booking');
  await fillSheetField(page, 'Title', 'Quarterly planning with the international product leadership');
  await capture('booking/edit');

  await clickButton(page, 'Save');
  await page.getByRole('alert').click();
  await clickButton(page, 'Cancel booking');
  await capture('booking/cancel');
});

test('booking detail loading', async ({ app, page, capture }) => {
  await app.holdRequests('GET /bookings/unknown');
  await app.openSignedIn('/bookings/unknown');
  await expect(page.getByRole('heading', { name: 'Booking' })).toBeVisible();
  await capture('booking/detail-loading');
});

test('booking detail error', async ({ app, page, capture }) => {
  await app.failRequests('GET /bookings/unknown');
  await app.openSignedIn('/bookings/unknown');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('booking/detail-error');
});

test('booking that no longer exists', async ({ app, page, capture }) => {
  await app.openSignedIn('/bookings/unknown');
  await expect(page.getByText('This is no longer available.')).toBeVisible();
  await capture('booking/detail-not-found');
});
