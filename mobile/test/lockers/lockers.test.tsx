import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/controlSteps';
import { setFlightMode } from '../support/network';
import { today, toOfficeTime, users } from '../support/office';
import { renderApp, renderSignedInApp, server, setClock, storeSession } from '../support/renderApp';

it.each([
  ['Desk 1.01', ['Locker 12', 'Locker 11']],
  ['Desk 1.03', ['Locker 11', 'Locker 12']],
])('sorts the lockers by distance from %s', async (deskName, expected) => {
  await (await storeSession()).createBooking(deskName, { date: today });
  const { user } = await renderApp();

  await pressButton(user, 'Lockers');

  const rows = await screen.findAllByText(/^Locker \d+$/);
  expect(rows.map((row) => row.props.children)).toEqual(expected);
});

it('books a locker on a chosen floor for today', async () => {
  const { user, apiUser } = await renderSignedInApp('/lockers');

  await pressButton(user, 'Floor 2');
  await pressButton(user, 'Book Locker 21');
  await pressButton(user, 'Book locker');

  expect(await screen.findByText('Locker 21 is yours')).toBeOnTheScreen();
  expect(await apiUser.listBookings()).toMatchObject([{ status: 'checkedIn', end: '2027-01-12T22:59:00Z' }]);
});

it('acceptance check 11: blocks a locker booking in flight mode', async () => {
  const { user, apiUser } = await renderSignedInApp('/lockers');
  await pressButton(user, 'Book Locker 11');
  setFlightMode(true);

  await pressButton(user, 'Book locker');

  expect(await screen.findByText('You’re offline. Nothing was saved.')).toBeOnTheScreen();
  expect(await apiUser.listBookings()).toEqual([]);
});

it('asks for another locker when a colleague was quicker', async () => {
  const { user } = await renderSignedInApp('/lockers');
  await pressButton(user, 'Book Locker 11');
  await (await server.signIn(users.colleague)).createBooking('Locker 11', { date: today });

  await pressButton(user, 'Book locker');

  expect(await screen.findByText('Just taken, pick another locker')).toBeOnTheScreen();
  expect(await screen.findByText('Booked')).toBeOnTheScreen();
});

it('returns a locker and offers no second one that day', async () => {
  await (await storeSession()).createBooking('Locker 11', { date: today });
  await setClock(toOfficeTime('12:00'));
  const { user } = await renderApp('/lockers');

  await pressButton(user, 'Return locker');
  await pressButton(user, 'Return now');

  expect(await screen.findByText(/^You’ve returned Locker 11/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Book Locker/ })).toBeNull();
});

it('books a locker for the day of the booking that offered it', async () => {
  const apiUser = await storeSession();
  const deskBooking = await apiUser.createBooking('Desk 2.01', { date: '2027-01-14' });
  const { user } = await renderApp(`/bookings/${deskBooking.id}`);

  await pressButton(user, /Need a locker\?/);
  await pressButton(user, 'Book Locker 21');
  await pressButton(user, 'Book locker');

  await screen.findByText('Locker 21 is yours');
  expect(await apiUser.listBookings()).toContainEqual(
    expect.objectContaining({
      status: 'reserved',
      end: '2027-01-14T22:59:00Z',
      spaceId: (await apiUser.findSpace('Locker 21')).id,
    }),
  );
});

it('offers yesterday’s taken lockers again after midnight', async () => {
  await (await server.signIn(users.colleague)).createBooking('Locker 11', { date: today });
  await renderSignedInApp('/lockers');
  await screen.findByText('Booked');

  await setClock(toOfficeTime('00:01', '2027-01-13'));

  expect(await screen.findByRole('button', { name: 'Book Locker 11' })).toBeOnTheScreen();
});

it('says when the floor has no lockers', async () => {
  await (await storeSession()).createBooking('Desk 7.01', { date: today });

  await renderApp('/lockers');

  expect(await screen.findByText('No lockers here')).toBeOnTheScreen();
});

it('hides Lockers without a desk licence', async () => {
  await renderSignedInApp('/', users.roomsOnly);
  await screen.findByText('No bookings yet');

  expect(screen.queryByRole('button', { name: 'Lockers' })).toBeNull();
});
