import { screen } from '@testing-library/react-native';

import type { ReminderData } from '@/services/device/pushService';

import { arrangeBooking, createRoomRequest } from '../booking/bookingSteps';
import type { ApiUser } from '../server/ApiUser';
import { pressButton } from '../support/controlSteps';
import { setFlightMode, setServerAvailable } from '../support/network';
import { toOfficeTime, users } from '../support/office';
import { closeApp, renderApp, renderSignedInApp, server, services, setClock } from '../support/renderApp';
import { waitForStoredText } from '../support/storage';
import { arrangeMeeting, arrangeReservation, waitForScheduledTimes } from './reminderSteps';

async function expectMeetingEnd(apiUser: ApiUser, bookingId: string, expectedTime: string) {
  expect(new Date((await apiUser.getBooking(bookingId)).end).toISOString()).toBe(toOfficeTime(expectedTime));
}

/** Starts the app during the meeting, and lets the time of its reminder come. */
async function renderAtReminder() {
  await arrangeMeeting();
  const app = await renderSignedInApp();
  const [reminder] = await waitForScheduledTimes('10:50');
  await setClock(toOfficeTime('10:50'));
  return { ...app, reminder: reminder! };
}

it('acceptance check 8: Extend on the reminder moves the end to 11:15', async () => {
  const { apiUser, reminder } = await renderAtReminder();

  services.push.fireExtendAction(reminder);

  expect(await screen.findByText('Extended by 15 minutes')).toBeOnTheScreen();
  expect(await screen.findByRole('heading', { name: 'Booking' })).toBeOnTheScreen();
  await expectMeetingEnd(apiUser, reminder.bookingId, '11:15');
  await waitForScheduledTimes('11:05');
});

it('acceptance check 9: Extend on the reminder is refused when the room is booked next', async () => {
  await arrangeBooking('Aspen', createRoomRequest('11:00', '12:00'), users.colleague);
  const { apiUser, reminder } = await renderAtReminder();

  services.push.fireExtendAction(reminder);

  expect(await screen.findByText('Room booked next, cannot extend')).toBeOnTheScreen();
  await expectMeetingEnd(apiUser, reminder.bookingId, '11:00');
});

it('extends from a remote push that starts the closed app', async () => {
  const meeting = await arrangeMeeting();
  services.push.token = 'device-token';
  const { apiUser } = await renderSignedInApp();
  await waitForStoredText('"remote"');
  await closeApp();
  await setClock(toOfficeTime('10:50'));
  const [push] = await server.listPushes();

  services.push.fireExtendAction(push!.data as ReminderData);
  await renderApp();

  expect(await screen.findByText('Extended by 15 minutes')).toBeOnTheScreen();
  expect(await screen.findByRole('heading', { name: 'Booking' })).toBeOnTheScreen();
  await expectMeetingEnd(apiUser, meeting.id, '11:15');
});

it('does not extend twice from the same reminder', async () => {
  const { apiUser, reminder } = await renderAtReminder();
  services.push.fireExtendAction(reminder);
  await screen.findByText('Extended by 15 minutes');

  services.push.fireExtendAction(reminder);

  expect(await screen.findByText(/This booking has just changed/)).toBeOnTheScreen();
  await expectMeetingEnd(apiUser, reminder.bookingId, '11:15');
});

it('blocks Extend in flight mode', async () => {
  const { apiUser, reminder } = await renderAtReminder();
  setFlightMode(true);

  services.push.fireExtendAction(reminder);

  expect(await screen.findByText('You’re offline. Nothing was saved.')).toBeOnTheScreen();
  await expectMeetingEnd(apiUser, reminder.bookingId, '11:00');
});

it('extends although the app lost the server while it was in the background', async () => {
  const { reminder } = await renderAtReminder();
  setServerAvailable(false);
  await screen.findByText('Offline, read only');
  setServerAvailable(true);

  services.push.fireExtendAction(reminder);

  expect(await screen.findByText('Extended by 15 minutes')).toBeOnTheScreen();
});

it('checks in from a reminder that starts the app', async () => {
  const { id: bookingId } = await arrangeReservation();
  await setClock(toOfficeTime('10:10'));

  services.push.fireResponse({ action: 'checkIn', bookingId });
  const { apiUser } = await renderSignedInApp();

  expect(await screen.findByText('You’re checked in')).toBeOnTheScreen();
  expect((await apiUser.getBooking(bookingId)).status).toBe('checkedIn');
});

it('moves the booking after "Running late" on a reminder', async () => {
  const { id: bookingId } = await arrangeReservation();
  await setClock(toOfficeTime('10:10'));
  services.push.fireResponse({ action: 'runningLate', bookingId });
  const { user } = await renderSignedInApp();

  await pressButton(user, /30 min later/);

  expect(await screen.findByText('Booking updated')).toBeOnTheScreen();
  // The meeting now starts at 10:40 and is released at 10:55.
  await waitForScheduledTimes('10:50');
});

it('does not open "Running late" later for a reminder that was out of date', async () => {
  const { id: bookingId } = await arrangeReservation();
  services.push.fireResponse({ action: 'runningLate', bookingId });
  await renderSignedInApp();
  await waitForScheduledTimes('10:10');

  await setClock(toOfficeTime('09:45'));

  await screen.findByRole('button', { name: 'Check in' });
  expect(screen.queryByText('15 min later')).not.toBeOnTheScreen();
});

it('opens the screen of a tapped notice', async () => {
  services.push.fireResponse({ action: 'openRoute', route: '/settings' });

  await renderSignedInApp();

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});
