import { screen } from '@testing-library/react-native';

import { findDashboard } from '../account/signInSteps';
import { arrangeBooking, createRoomRequest } from '../booking/bookingSteps';
import { reportReadings } from '../occupancy/sensorSteps';
import { chooseOption, pickValue, pressButton, pressEnabledButton } from '../support/controlSteps';
import { today } from '../support/office';
import { renderSignedInApp } from '../support/renderApp';
import { enterContact, jonas } from '../visitors/visitorSteps';
import { arrangeTakenSpaces } from './quickBookingSteps';

it('books the smallest room near the own desk for 30 minutes in two presses', async () => {
  await arrangeBooking('Desk 1.01', { date: today });
  const { user, apiUser } = await renderSignedInApp();
  const press = jest.spyOn(user, 'press');

  await pressButton(user, 'Book room');
  await pressButton(user, 'Book and check in');

  await screen.findByText('Cedar is booked and you’re checked in');
  expect(press).toHaveBeenCalledTimes(2);
  expect(await apiUser.listBookings()).toContainEqual(
    expect.objectContaining({ start: '2027-01-12T08:00:00Z', end: '2027-01-12T08:30:00Z' }),
  );
});

it('books the start, length and number of people that the chips set', async () => {
  const { user, apiUser } = await renderSignedInApp('/book/room');

  await pickValue(user, 'Start', '14:00');
  await pressButton(user, '1 hour');
  await chooseOption(user, 'People', '4 people');
  await pressEnabledButton(user, 'Confirm');

  await screen.findByText('Birch is booked');
  expect(await apiUser.listBookings()).toMatchObject([
    { start: '2027-01-12T13:00:00Z', end: '2027-01-12T14:00:00Z', status: 'reserved' },
  ]);
});

it('proposes only a room with the chosen equipment', async () => {
  const { user } = await renderSignedInApp('/book/room');

  await pressButton(user, 'Whiteboard');

  expect(await screen.findByRole('heading', { name: 'Aspen' })).toBeOnTheScreen();
  expect(screen.queryByText('Other options')).not.toBeOnTheScreen();
});

it('leaves out a room that a sensor reports as occupied', async () => {
  await reportReadings({ spaceKey: 'cedar', occupied: true });

  await renderSignedInApp('/book/room');

  expect(await screen.findByRole('heading', { name: 'Birch' })).toBeOnTheScreen();
  expect(screen.queryByText('Cedar')).not.toBeOnTheScreen();
});

it('books the earliest time when no room is free', async () => {
  await arrangeTakenSpaces(['Aspen', 'Cedar', 'Douglas'], createRoomRequest('09:00', '11:00'));
  await arrangeTakenSpaces(['Birch'], createRoomRequest('09:00', '09:45'));
  const { user, apiUser } = await renderSignedInApp('/book/room');
  await screen.findByText(/^No room is free at that time/);

  await pressButton(user, 'Confirm');

  await screen.findByText('Birch is booked');
  expect(await apiUser.listBookings()).toMatchObject([{ start: '2027-01-12T08:45:00Z' }]);
});

it('says what to change when no room matches', async () => {
  const { user } = await renderSignedInApp('/book/room');

  await chooseOption(user, 'People', '20 people');

  expect(await screen.findByText('Try fewer people or less equipment.')).toBeOnTheScreen();
});

describe('a visitor who was added under "Add details"', () => {
  async function renderDetails() {
    const app = await renderSignedInApp();
    await pressButton(app.user, 'Book room');
    await pressEnabledButton(app.user, 'Add details');
    await pressButton(app.user, 'Add visitors');
    await enterContact(app.user, jonas);
    await pressButton(app.user, 'Continue with 1 visitor');
    await screen.findByRole('heading', { name: 'Confirm booking' });
    return app;
  }

  it('is not discarded without a question', async () => {
    const { user } = await renderDetails();

    await pressButton(user, 'Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('is saved without a question', async () => {
    const { user } = await renderDetails();

    await pressButton(user, 'Book and check in');

    expect(await findDashboard()).toBeOnTheScreen();
  });
});
