import { screen, waitFor } from '@testing-library/react-native';

import { createRoomRequest } from '../booking/bookingSteps';
import { chooseOption, pickValue, pressButton, pressEnabledButton } from '../support/controlSteps';
import { injectFault, listRequests, setFlightMode } from '../support/network';
import { toOfficeTime, users } from '../support/office';
import { renderSignedInApp, server } from '../support/renderApp';
import { restoreRequestTimeout, shortenRequestTimeout } from '../support/requestTimeouts';
import { arrangeTakenSpaces, listBookedDates } from './quickBookingSteps';

/** Repeats Cedar on Tuesdays at 14:00. */
async function renderRepeat(weekCount: number) {
  const app = await renderSignedInApp('/book/room');
  await pickValue(app.user, 'Start', '14:00');
  await pressEnabledButton(app.user, 'Add details');
  await chooseOption(app.user, 'Repeat', `Weekly for ${weekCount} weeks`);
  return app;
}

/** Opens the cancellation of the second of three weekly bookings. */
async function renderCancellation() {
  const owner = await server.signIn(users.employee);
  const request = { spaceId: (await owner.findSpace('Cedar')).id, ...createRoomRequest('14:00', '15:00') };
  const { items } = await owner.callApi((api) =>
    api.POST('/bookings/series', { body: { items: [request], weekCount: 3 } }),
  );
  const app = await renderSignedInApp(`/bookings/${items[1]!.booking!.id}`);
  await pressButton(app.user, 'Cancel booking');
  return app;
}

it('repeats a room for 12 weeks at the same local time across a clock change', async () => {
  const { user, apiUser } = await renderRepeat(12);

  await pressEnabledButton(user, 'Book 12 dates');

  await screen.findByText('12 booked');
  expect((await apiUser.listBookings()).slice(-2)).toMatchObject([
    { start: '2027-03-23T13:00:00Z' },
    { start: '2027-03-30T12:00:00Z' },
  ]);
});

it('shows a clash before booking, and reports it afterwards', async () => {
  await arrangeTakenSpaces(['Cedar'], {
    start: toOfficeTime('14:00', '2027-01-19'),
    end: toOfficeTime('15:00', '2027-01-19'),
  });
  const { user, apiUser } = await renderRepeat(3);

  expect(await screen.findByText('Already taken')).toBeOnTheScreen();
  await pressButton(user, 'Book 2 dates');

  await screen.findByText('2 booked · 1 not booked');
  expect(await listBookedDates(apiUser)).toEqual(['2027-01-12 Cedar', '2027-01-26 Cedar']);
});

it('reports the saved dates when the user confirms again after a lost reply and a reconnect', async () => {
  const { user, apiUser } = await renderRepeat(3);
  await screen.findByText('Cedar is free on all 3 dates.');
  const removeFault = injectFault('POST /bookings/series', 'lostReply');
  shortenRequestTimeout();
  await pressButton(user, 'Book 3 dates');
  await screen.findByRole('button', { name: 'Retry' });
  removeFault();
  restoreRequestTimeout();
  setFlightMode(true);
  const requestCount = listRequests().length;
  setFlightMode(false);
  await waitFor(() => expect(listRequests().slice(requestCount)).toContain('GET /bookings'));

  await pressButton(user, 'Book 3 dates');

  await screen.findByText('3 booked');
  expect(await apiUser.listBookings()).toHaveLength(3);
});

it('cancels one booking of a series', async () => {
  const { user, apiUser } = await renderCancellation();

  await pressButton(user, 'Yes, cancel it');

  await screen.findByText('Booking cancelled');
  expect(await listBookedDates(apiUser)).toEqual(['2027-01-12 Cedar', '2027-01-26 Cedar']);
});

it('cancels a booking and the following ones', async () => {
  const { user, apiUser } = await renderCancellation();

  await user.press(screen.getByRole('radio', { name: 'This and the following' }));
  await pressButton(user, 'Yes, cancel it');

  await screen.findByText('2 bookings cancelled');
  expect(await listBookedDates(apiUser)).toEqual(['2027-01-12 Cedar']);
});
