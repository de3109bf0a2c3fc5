import { screen } from '@testing-library/react-native';

import { findDashboard } from '../account/signInSteps';
import { createRoomRequest } from '../booking/bookingSteps';
import { pressButton } from '../support/controlSteps';
import { injectFault, listRequests, setFlightMode } from '../support/network';
import { today, toOfficeTime, users } from '../support/office';
import { renderSignedInApp, server, setClock } from '../support/renderApp';
import { scanSticker, waitForCamera } from './scanSteps';

const deskTag = 'test-tag-desk-101';
const roomTag = 'test-tag-room-aspen';

it('acceptance check 6: checks in by sticker', async () => {
  const { user, apiUser } = await renderSignedInApp();
  const booking = await apiUser.createBooking('Desk 1.01', { start: toOfficeTime('09:05') });

  await user.press(await screen.findByRole('tab', { name: 'Scan' }));
  await scanSticker(deskTag);

  expect(await screen.findByText('Desk 1.01 is yours until the end of the day.')).toBeOnTheScreen();
  expect(await apiUser.getBooking(booking.id)).toMatchObject({ status: 'checkedIn' });
});

it('blocks a scan in flight mode with a toast, and saves nothing', async () => {
  const { apiUser } = await renderSignedInApp('/scan');
  const booking = await apiUser.createBooking('Desk 1.01', { start: toOfficeTime('09:05') });
  await waitForCamera();
  setFlightMode(true);

  await scanSticker(deskTag);

  expect(await screen.findByText('You’re offline. Nothing was saved.')).toBeOnTheScreen();
  expect(await apiUser.getBooking(booking.id)).toMatchObject({ status: 'reserved' });
});

it('asks before it checks out', async () => {
  const { user, apiUser } = await renderSignedInApp('/scan');
  const booking = await apiUser.createBooking('Aspen', {
    ...createRoomRequest('09:00', '10:00'),
    checkIn: true,
  });

  await scanSticker(roomTag);
  await screen.findByText('Check out of Aspen?');
  expect(await apiUser.getBooking(booking.id)).toMatchObject({ status: 'checkedIn' });
  await pressButton(user, 'Check out now');

  await findDashboard();
  expect(await apiUser.getBooking(booking.id)).toMatchObject({ status: 'checkedOut' });
});

it('resumes a released meeting with its title, end and visitors', async () => {
  const { user, apiUser } = await renderSignedInApp('/scan');
  const visitors = [{ name: 'Jonas Berg' }];
  await apiUser.createBooking('Aspen', { ...createRoomRequest('09:30', '10:30', 'Planning'), visitors });
  await setClock(toOfficeTime('09:50'));

  await scanSticker(roomTag);
  await screen.findByText(/^Your booking was released at 09:45/);
  await pressButton(user, 'Book and check in');

  await screen.findByText('Aspen is yours until 10:30.');
  expect(await apiUser.listBookings()).toMatchObject([{ title: 'Planning', status: 'checkedIn', visitors }]);
});

it('starts a later booking now and checks in', async () => {
  const { user, apiUser } = await renderSignedInApp('/scan');
  const booking = await apiUser.createBooking('Aspen', createRoomRequest('09:30', '10:30'));

  await scanSticker(roomTag);
  await pressButton(user, 'Start now');

  expect(await screen.findByText('Aspen is yours until 10:30.')).toBeOnTheScreen();
  expect(await apiUser.getBooking(booking.id)).toMatchObject({
    status: 'checkedIn',
    start: '2027-01-12T08:00:00Z',
  });
});

it('says when check-in opens while a colleague still has the room', async () => {
  const { apiUser } = await renderSignedInApp('/scan');
  await (await server.signIn(users.colleague)).createBooking('Aspen', createRoomRequest('09:00', '10:00'));
  await apiUser.createBooking('Aspen', createRoomRequest('10:00', '11:00'));

  await scanSticker(roomTag);

  expect(await screen.findByText('Aspen is yours from 10:00. Check-in opens at 09:45.')).toBeOnTheScreen();
});

it('books a free desk until 23:59, checked in', async () => {
  const { user, apiUser } = await renderSignedInApp('/scan');

  await scanSticker(deskTag);
  await pressButton(user, 'Book and check in');

  await screen.findByText('You’re checked in');
  expect(await apiUser.listBookings()).toMatchObject([{ status: 'checkedIn', end: '2027-01-12T22:59:00Z' }]);
});

it('books a free room for a shorter length', async () => {
  const { user } = await renderSignedInApp('/scan');

  await scanSticker(roomTag);
  await pressButton(user, '30 min');
  await pressButton(user, 'Book and check in');

  expect(await screen.findByText('Aspen is yours until 09:30.')).toBeOnTheScreen();
});

it('books a free locker', async () => {
  const { user } = await renderSignedInApp('/scan');

  await scanSticker('test-tag-locker-11');
  await pressButton(user, 'Book locker');

  expect(await screen.findByText('Locker 11 is yours until the end of the day.')).toBeOnTheScreen();
});

it('shows that a colleague took the desk after the scan', async () => {
  const { user } = await renderSignedInApp('/scan');
  await scanSticker(deskTag);
  await screen.findByText('Desk 1.01 is free');
  await (await server.signIn(users.colleague)).createBooking('Desk 1.01', { date: today });

  await pressButton(user, 'Book and check in');

  expect(await screen.findByText('Desk 1.01 is taken')).toBeOnTheScreen();
});

it('leads from a desk that is booked later to the map', async () => {
  const { user } = await renderSignedInApp('/scan');
  await (await server.signIn(users.colleague)).createBooking('Desk 2.01', { start: toOfficeTime('13:00') });

  await scanSticker('test-tag-desk-201');
  await screen.findByText('Desk 2.01 is booked from 13:00');
  await pressButton(user, 'Find a free desk');

  expect(await screen.findByRole('tab', { name: 'Map', selected: true })).toBeOnTheScreen();
  expect(await screen.findByText('Floor 2')).toBeOnTheScreen();
});

it.each(['unknown-code', 'not a code'])('shows "Sticker not recognised" for %j', async (tagCode) => {
  await renderSignedInApp('/scan');

  await scanSticker(tagCode);

  expect(await screen.findByText('Sticker not recognised')).toBeOnTheScreen();
});

it('retries a scan that failed', async () => {
  const { user } = await renderSignedInApp('/scan');
  const removeFault = injectFault(`GET /scan/${deskTag}`, { status: 500, code: 'internal_error' });
  await scanSticker(deskTag);
  await screen.findByText('That didn’t work');
  removeFault();

  await pressButton(user, 'Retry');

  expect(await screen.findByText('Desk 1.01 is free')).toBeOnTheScreen();
});

it('resolves a sticker once although the camera keeps reporting it', async () => {
  await renderSignedInApp('/scan');
  await scanSticker(deskTag);
  await screen.findByText('Desk 1.01 is free');

  await scanSticker(deskTag);

  await screen.findByText('Desk 1.01 is free');
  expect(listRequests().filter((request) => request.startsWith('GET /scan/'))).toHaveLength(1);
});

it('offers a locker nearby after check-in', async () => {
  const { user, apiUser } = await renderSignedInApp('/scan');
  await apiUser.createBooking('Desk 1.01', { date: today });

  await scanSticker(deskTag);
  await pressButton(user, 'Book a locker nearby');

  expect(await screen.findByText('Near Desk 1.01')).toBeOnTheScreen();
});
