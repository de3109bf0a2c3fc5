import { clickButton, openSpaceSheet, pickTime } from '../support/bookingSteps';
import { scrollToCenter } from '../support/captureScreen';
import { demoUsers } from '../support/demoOffice';
import { expect, test } from '../support/fixtures';

const visitorsPath = '/people?segment=visitors';
const receptionRequest = /^GET \/buildings\/.+\/visitors/;

test('adding visitors to a new booking', async ({ app, page, capture }) => {
  await app.openSignedIn('/map');
  await openSpaceSheet(page, 'Heath');
  await capture('visitors/space-sheet', () =>
    scrollToCenter(page.getByRole('button', { name: /Add visitors|Gäste hinzufügen/ })),
  );

  await clickButton(page, 'Add visitors');
  await clickButton(page, 'Choose Jonas Berg');
  await page
    .getByLabel('Name', { exact: true })
    .fill('Maximiliane Wilhelmina von Hohenzollern-Sigmaringen Andersen');
  await clickButton(page, 'Add visitor');
  await capture('visitors/draft');

  await clickButton(page, 'Continue with 2 visitors');
  await expect(page.getByText('Confirm booking')).toBeVisible();
  await capture('visitors/confirm', () => scrollToCenter(page.getByText(/^Maximiliane/).last()));
});

test('a host’s visitors', async ({ app, page, capture }) => {
  await app.openSignedIn(visitorsPath);
  await expect(page.getByText('Nordlys · invitation sent')).toBeVisible();
  await capture('visitors/host-list');

  await clickButton(page, 'Invite visitor');
  await page.getByLabel('Name', { exact: true }).fill('So');
  await pickTime(page, 'Arrives at', '07:00');
  await clickButton(page, 'Invite');
  await expect(page.getByText('That time has already passed.')).toBeVisible();
  await capture('visitors/invite-invalid');

  await clickButton(page, 'Back');
  await capture('visitors/discard');

  await clickButton(page, 'Discard');
  await clickButton(page, /Jonas Berg/);
  await capture('visitors/detail');

  await clickButton(page, /^Fjord/);
  await expect(page.getByRole('heading', { name: 'Quarterly planning' })).toBeVisible();
  await capture('visitors/booking-detail', () => scrollToCenter(page.getByText('Jonas Berg').last()));
});

test('visitors offline', async ({ app, page, capture }) => {
  await app.openSignedIn(visitorsPath, demoUsers.manager);
  await expect(page.getByText('Leila Haddad')).toBeVisible();
  await app.goOffline();
  await expect(page.getByText('Offline, read only').last()).toBeVisible();
  await capture('visitors/reception-offline');

  await clickButton(page, /^Leila Haddad/);
  await expect(page.getByRole('heading', { name: 'Leila Haddad' })).toBeVisible();
  await capture('visitors/detail-offline');
});

test('reception', async ({ app, page, capture }) => {
  await app.openSignedIn(visitorsPath, demoUsers.manager);
  await expect(page.getByText('Leila Haddad')).toBeVisible();
  await capture('visitors/reception');

  await clickButton(page, /^Leila Haddad/);
  await capture('visitors/detail-on-site');

  await clickButton(page, 'Back');
  await clickButton(page, 'Add walk-in');
  await page.getByLabel('Name', { exact: true }).fill('Ingrid Holm');
  await page.getByLabel('Who are they here for?').fill('maya');
  await expect(page.getByText('maya@example.org')).toBeVisible();
  await capture('visitors/walk-in');

  await clickButton(page, /Maya Chen/);
  await clickButton(page, 'Register as arrived');
  await page.getByRole('alert').click();
  await clickButton(page, 'Search');
  await page.getByLabel('Name, company or host').fill('nobody');
  await capture('visitors/no-match');
});

test('no visitors', async ({ app, page, capture }) => {
  await app.openSignedIn(visitorsPath, demoUsers.newEmployee);
  await expect(page.getByText('No visitors coming')).toBeVisible();
  await capture('visitors/empty');
});

test('visitors loading', async ({ app, page, capture }) => {
  await app.holdRequests('GET /visitors');
  await app.openSignedIn(visitorsPath);
  await expect(page.getByRole('tab', { name: 'Visitors' })).toBeVisible();
  await capture('visitors/loading');
});

test('visitors failing', async ({ app, page, capture }) => {
  await app.failRequests('GET /visitors');
  await app.openSignedIn(visitorsPath);
  await expect(page.getByText('This didn’t load')).toBeVisible();
  await capture('visitors/error');
});

test('reception loading', async ({ app, page, capture }) => {
  await app.holdRequests(receptionRequest);
  await app.openSignedIn(visitorsPath, demoUsers.manager);
  await expect(page.getByRole('button', { name: 'Whole building' })).toBeVisible();
  await capture('visitors/reception-loading');
});

test('reception failing', async ({ app, page, capture }) => {
  await app.failRequests(receptionRequest);
  await app.openSignedIn(visitorsPath, demoUsers.manager);
  await expect(page.getByText('This didn’t load')).toBeVisible();
  await capture('visitors/reception-error');

  await page.route('**/buildings/*/visitors', (route) => route.fulfill({ json: { items: [] } }));
  await clickButton(page, 'Retry');
  await expect(page.getByText('No visitors today')).toBeVisible();
  await capture('visitors/reception-empty');
});

test('unknown visitor', async ({ app, page, capture }) => {
  await app.failRequests('GET /visitors/unknown');
  await app.openSignedIn('/visitors/unknown');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('visitors/detail-error');
});
