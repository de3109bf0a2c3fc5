import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../support/controlSteps';
import { toOfficeTime, users } from '../support/office';
import { renderSignedInApp, server, services, setClock } from '../support/renderApp';
import { arrangeMeeting, arrangeReservation, waitForScheduledTimes } from './reminderSteps';

const offerTitle = 'Never lose a booking';

describe('without permission', () => {
  beforeEach(() => services.push.setPermission('denied'));

  it('shows the meeting reminder in the app, with Extend', async () => {
    await arrangeMeeting();
    const { user } = await renderSignedInApp('/settings');

    await setClock(toOfficeTime('10:50'));
    expect(await screen.findByText('Aspen: Your meeting ends at 11:00.')).toBeOnTheScreen();
    await pressButton(user, 'Extend 15 min');

    expect(await screen.findByText('Extended by 15 minutes')).toBeOnTheScreen();
  });

  it('shows the check-in reminder in the app, with Check in', async () => {
    await arrangeReservation();
    await setClock(toOfficeTime('10:12'));
    const { user } = await renderSignedInApp('/settings');

    await pressButton(user, 'Check in');

    expect(await screen.findByText('You’re checked in')).toBeOnTheScreen();
  });

  it('postpones the booking with "Running late" on the check-in reminder', async () => {
    const { id } = await arrangeReservation();
    await setClock(toOfficeTime('10:12'));
    const { user, apiUser } = await renderSignedInApp('/settings');

    await pressButton(user, 'Running late');
    await pressButton(user, /^30 min later/);

    await screen.findByText('Booking updated');
    expect(new Date((await apiUser.getBooking(id)).start)).toEqual(new Date(toOfficeTime('10:45')));
  });

  it('shows a reminder only once', async () => {
    await arrangeMeeting();
    await setClock(toOfficeTime('10:50'));
    const { user } = await renderSignedInApp('/settings');
    await user.press(await screen.findByText(/Your meeting ends/));

    await setClock(toOfficeTime('10:51'));

    expect(screen.queryByText(/Your meeting ends/)).toBeNull();
  });
});

describe('the offer of notifications', () => {
  beforeEach(() => services.push.setPermission('requestable'));

  it('appears with the first booking', async () => {
    await renderSignedInApp();
    await screen.findByText('No bookings yet');
    expect(screen.queryByText(offerTitle)).toBeNull();

    await arrangeReservation();

    expect(await screen.findByText(offerTitle)).toBeOnTheScreen();
  });

  it('leads to scheduled reminders when accepted', async () => {
    await arrangeReservation();
    const { user } = await renderSignedInApp();

    await pressButton(user, 'Turn on');

    await waitForScheduledTimes('10:10');
  });

  it('disappears without the system dialog when declined', async () => {
    await arrangeReservation();
    const { user } = await renderSignedInApp();

    await pressButton(user, 'Not now');

    await waitFor(() => expect(screen.queryByText(offerTitle)).not.toBeOnTheScreen());
    expect(await services.push.getPermission()).toBe('requestable');
  });
});

it('shows a cancellation by a manager as a toast that opens the booking', async () => {
  const { user } = await renderSignedInApp();
  await screen.findByText('No bookings yet');
  // The booking appears only over the WebSocket, which the notice needs too.
  const { id: bookingId } = await arrangeReservation();
  await screen.findByText('Salary review');
  const manager = await server.signIn(users.manager);

  await manager.cancelBooking(bookingId);

  expect(await screen.findByText(/An office manager cancelled your booking of Aspen/)).toBeOnTheScreen();
  await pressButton(user, 'View');
  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});
