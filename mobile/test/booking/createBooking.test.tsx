import { screen } from '@testing-library/react-native';

import { findDashboard } from '../account/signInSteps';
import { expectRoomColor, findSpace, openSpaceFromList, tapRoom } from '../map/mapSteps';
import { pickValue, pressButton, pressEnabledButton } from '../support/controlSteps';
import { injectFault } from '../support/network';
import { today, toOfficeTime, users } from '../support/office';
import { renderSignedInApp } from '../support/renderApp';
import { restoreRequestTimeout, shortenRequestTimeout } from '../support/requestTimeouts';
import { arrangeBooking, createRoomRequest, renderSpaceSheet } from './bookingSteps';

async function renderSheetFromPlan(roomName: string) {
  const app = await renderSignedInApp('/map');
  await tapRoom(roomName);
  return app;
}

async function renderRoomConfirmation(startTime: string, renderSheet = renderSpaceSheet) {
  const app = await renderSheet('Aspen');
  await pickValue(app.user, 'Start', startTime);
  await app.user.paste(screen.getByLabelText('Title'), 'Design review');
  await pressButton(app.user, 'Book now');
  await screen.findByRole('heading', { name: 'Confirm booking' });
  return app;
}

describe('acceptance check 3: booking a free room from the map', () => {
  it('lists the booking on the Dashboard', async () => {
    const { user } = await renderRoomConfirmation('10:00');

    await pressButton(user, 'Confirm');

    expect(await screen.findByText('Aspen is booked')).toBeOnTheScreen();
    expect(await findDashboard()).toBeOnTheScreen();
    expect(await screen.findByText('10:00–11:00 · Aspen · Floor 1')).toBeOnTheScreen();
  });

  it('turns the room blue on the map', async () => {
    const { user } = await renderRoomConfirmation('10:00', renderSheetFromPlan);

    await pressButton(user, 'Confirm');
    await findDashboard();
    await user.press(screen.getByRole('tab', { name: 'Map' }));

    expect(await findSpace('Aspen', 'Mine')).toBeOnTheScreen();
    expectRoomColor('Aspen', 'mine-tint');
  });
});

describe('acceptance check 4: a colleague confirms the same time first', () => {
  it('shows "Just taken" and saves nothing', async () => {
    const { user, apiUser } = await renderRoomConfirmation('14:00');
    await arrangeBooking('Aspen', createRoomRequest('14:00', '15:00'), users.colleague);

    await pressButton(user, 'Confirm');

    expect(await screen.findByText('Just taken, pick another time')).toBeOnTheScreen();
    expect(await apiUser.listBookings()).toEqual([]);
  });

  it('books another time with the same title', async () => {
    const { user, apiUser } = await renderRoomConfirmation('14:00');
    await arrangeBooking('Aspen', createRoomRequest('14:00', '15:00'), users.colleague);
    await pressButton(user, 'Confirm');

    await pressButton(user, 'Other time');
    await pickValue(user, 'Start', '15:00');
    await pressButton(user, 'Done');
    await pressButton(user, 'Confirm');

    await screen.findByText('Aspen is booked');
    expect(await apiUser.listBookings()).toMatchObject([
      { title: 'Design review', start: '2027-01-12T14:00:00Z' },
    ]);
  });
});

it('checks in with a booking that starts now', async () => {
  const { user, apiUser } = await renderRoomConfirmation('09:00');

  await pressButton(user, 'Book and check in');

  await screen.findByText('Aspen is booked and you’re checked in');
  expect(await apiUser.listBookings()).toMatchObject([{ status: 'checkedIn' }]);
});

it('books once when the user retries after a lost reply', async () => {
  const { user, apiUser } = await renderRoomConfirmation('10:00');
  const removeFault = injectFault('POST /bookings', 'lostReply');
  shortenRequestTimeout();
  await pressButton(user, 'Confirm');
  await screen.findByRole('button', { name: 'Retry' });
  removeFault();
  restoreRequestTimeout();

  await pressButton(user, 'Retry');

  expect(await screen.findByText('Aspen is booked')).toBeOnTheScreen();
  expect(await apiUser.listBookings()).toHaveLength(1);
});

it('keeps the input when the user goes back from the confirmation', async () => {
  const { user } = await renderRoomConfirmation('13:30');

  await pressButton(user, 'Back');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Design review');
  expect(screen.getByRole('button', { name: 'Start, 13:30' })).toBeOnTheScreen();
});

it('does not resume a quick booking that was abandoned at its confirmation', async () => {
  const { user } = await renderSignedInApp();
  await pressButton(user, 'Book room');
  await pickValue(user, 'Start', '14:00');
  await pressEnabledButton(user, 'Add details');
  await screen.findByRole('heading', { name: 'Confirm booking' });
  await pressButton(user, 'Back');
  await pressButton(user, 'Back');

  await user.press(screen.getByRole('tab', { name: 'Map' }));
  await openSpaceFromList(user, 'Cedar');

  expect(await screen.findByRole('button', { name: 'Start, 09:00' })).toBeOnTheScreen();
});

it.each([
  ['09:10', 'A room booking lasts at least 15 minutes.'],
  ['17:01', 'A room booking lasts at most 8 hours.'],
  ['08:00', 'The end must be after the start.'],
])('refuses a room from 09:00 to %s', async (endTime, expectedMessage) => {
  const { user } = await renderSpaceSheet('Aspen');

  await pickValue(user, 'End', endTime);
  await pressButton(user, 'Book now');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.queryByText('Confirm booking')).toBeNull();
});

it('books a desk for a whole day with an arrival time', async () => {
  const { user, apiUser } = await renderSpaceSheet('Desk 1.01');

  await pickValue(user, 'Date', '2027-01-13');
  await pickValue(user, 'Arrival', '10:30');
  await pressButton(user, 'Book now');
  await pressButton(user, 'Confirm');

  await screen.findByText('Desk 1.01 is booked');
  expect(await apiUser.listBookings()).toMatchObject([
    { start: '2027-01-12T23:00:00Z', arrivalAt: '2027-01-13T09:30:00Z' },
  ]);
});

it('books a desk from a time until the end of the day', async () => {
  const { user, apiUser } = await renderSpaceSheet('Desk 1.01');

  await user.press(await screen.findByRole('tab', { name: 'From a time' }));
  await pickValue(user, 'Start', '13:00');
  await pressButton(user, 'Book now');
  await pressButton(user, 'Confirm');

  await screen.findByText('Desk 1.01 is booked');
  expect(await apiUser.listBookings()).toMatchObject([
    { start: '2027-01-12T12:00:00Z', end: '2027-01-12T22:59:00Z' },
  ]);
});

it('names the desk that the user already has that day', async () => {
  await arrangeBooking('Desk 1.02', { date: today, arrivalAt: toOfficeTime('10:00') });
  const { user } = await renderSpaceSheet('Desk 1.01');

  await pressButton(user, 'Book now');

  expect(await screen.findByText(/^You already have Desk 1.02 that day/)).toBeOnTheScreen();
});

it('books a locker for the day', async () => {
  const { user, apiUser } = await renderSpaceSheet('Locker 11');

  await pressButton(user, 'Book now');
  await pressButton(user, 'Confirm');

  await screen.findByText('Locker 11 is booked');
  expect(await apiUser.listBookings()).toMatchObject([{ space: { name: 'Locker 11' }, status: 'checkedIn' }]);
});
