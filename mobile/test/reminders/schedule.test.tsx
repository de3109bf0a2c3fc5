import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/controlSteps';
import { setFlightMode } from '../support/network';
import { toOfficeTime } from '../support/office';
import {
  closeApp,
  renderApp,
  renderSignedInApp,
  server,
  services,
  setAppState,
  setClock,
} from '../support/renderApp';
import { waitForStoredText } from '../support/storage';
import { arrangeMeeting, arrangeReservation, waitForScheduledTimes } from './reminderSteps';

function returnToForeground() {
  setAppState('background');
  setAppState('active');
}

it('schedules a check-in reminder that names the space, not the title', async () => {
  await arrangeReservation();

  await renderSignedInApp();

  expect(await waitForScheduledTimes('10:10')).toMatchObject([
    { title: 'Aspen', body: 'Check in before 10:15, or your booking is released.' },
  ]);
});

it('replaces the delivered check-in reminder with the meeting reminder after check-in', async () => {
  await arrangeReservation();
  const { user } = await renderSignedInApp();
  services.push.deliveredIds = (await waitForScheduledTimes('10:10')).map(({ id }) => id);
  await setClock(toOfficeTime('10:10'));

  await pressButton(user, 'Check in');

  expect(await waitForScheduledTimes('10:50')).toMatchObject([{ body: 'Your meeting ends at 11:00.' }]);
  expect(services.push.deliveredIds).toEqual([]);
});

it('follows the lead time', async () => {
  await arrangeMeeting();
  const { user } = await renderSignedInApp('/settings');
  await waitForScheduledTimes('10:50');

  await pressButton(user, /Meeting reminder/);
  await user.press(await screen.findByRole('radio', { name: '15 min before the end' }));

  await waitForScheduledTimes('10:45');
});

it('cancels the reminder of a booking that was cancelled elsewhere', async () => {
  const { id: bookingId } = await arrangeReservation();
  const { apiUser } = await renderSignedInApp();
  await waitForScheduledTimes('10:10');

  await apiUser.cancelBooking(bookingId);

  await waitForScheduledTimes();
});

it('schedules from the cache after an offline start', async () => {
  await arrangeMeeting();
  await renderSignedInApp();
  await waitForStoredText('reminderDelivery');
  await waitForStoredText('Salary review');
  await closeApp();
  await services.push.cancelScheduled();
  setFlightMode(true);

  await renderApp();

  await waitForScheduledTimes('10:50');
});

it('hands the reminders over to the server once the device has a token', async () => {
  await arrangeMeeting();
  await renderSignedInApp();
  const [localReminder] = await waitForScheduledTimes('10:50');

  services.push.token = 'device-token';
  returnToForeground();
  await waitForScheduledTimes();
  await setClock(toOfficeTime('10:50'));

  const { id, title, body, category } = localReminder!;
  expect(await server.listPushes()).toMatchObject([{ token: 'device-token', id, title, body, category }]);
});

it('withdraws the token when the permission is revoked', async () => {
  await arrangeMeeting();
  services.push.token = 'device-token';
  await renderSignedInApp();
  await waitForStoredText('"remote"');

  await services.push.setPermission('denied');
  returnToForeground();
  await waitForStoredText('"local"');
  await setClock(toOfficeTime('10:50'));

  expect(await server.listPushes()).toEqual([]);
  expect(services.push.scheduled).toEqual([]);
});

it('clears the reminders on sign-out', async () => {
  await arrangeMeeting();
  const { user } = await renderSignedInApp('/settings');
  await waitForScheduledTimes('10:50');

  await pressButton(user, 'Sign out');
  await pressButton(user, 'Yes, sign out');

  await waitForScheduledTimes();
});

it('clears the reminders when the session expires', async () => {
  await arrangeMeeting();
  const { apiUser } = await renderSignedInApp();
  await waitForScheduledTimes('10:50');

  await apiUser.callApi((api) => api.POST('/auth/signout'));

  await waitForScheduledTimes();
});
