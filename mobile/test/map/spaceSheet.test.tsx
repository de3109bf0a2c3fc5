import { screen } from '@testing-library/react-native';

import { arrangeBooking, renderSpaceSheet } from '../booking/bookingSteps';
import { pickValue, pressButton } from '../support/controlSteps';
import { setFlightMode } from '../support/network';
import { today, toOfficeTime, users } from '../support/office';
import { renderSignedInApp, server, setClock } from '../support/renderApp';
import { findSpace, showSpaceList, tapRoom } from './mapSteps';

function buildMeeting(start: string, end: string, date?: string) {
  return { title: 'Budget review', start: toOfficeTime(start, date), end: toOfficeTime(end, date) };
}

it('shows the details and the status of a room', async () => {
  await arrangeBooking('Aspen', buildMeeting('12:30', '13:00'), users.colleague);
  await renderSignedInApp('/map');

  await tapRoom('Aspen');

  expect(screen.getByText('Meeting room · Floor 1 · 8 seats')).toBeOnTheScreen();
  expect(screen.getByText('Free until 12:30')).toBeOnTheScreen();
  expect(screen.getByText('Video call')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Book now' })).toBeOnTheScreen();
});

it('names a holder who shares their location, but not their title', async () => {
  const colleague = await server.signIn(users.colleague);
  await colleague.shareLocation();
  await colleague.createBooking('Aspen', buildMeeting('11:00', '12:00'));
  await renderSignedInApp('/map');

  await tapRoom('Aspen');

  expect(await screen.findByText(users.colleague.displayName)).toBeOnTheScreen();
  expect(screen.queryByText(/Budget review/)).toBeNull();
});

it('adds a booking to the open timeline', async () => {
  const { apiUser } = await renderSignedInApp('/map');
  await tapRoom('Aspen');
  await screen.findByText('No more bookings on this day');

  await apiUser.createBooking('Aspen', buildMeeting('11:00', '12:00'));

  expect(await screen.findByText('Your booking · Budget review')).toBeOnTheScreen();
});

it('shows the later bookings of a busy day on request', async () => {
  const colleague = await server.signIn(users.colleague);
  for (const hour of ['11', '12', '13'])
    await colleague.createBooking('Aspen', buildMeeting(`${hour}:00`, `${hour}:30`));
  const { user } = await renderSignedInApp('/map');
  await tapRoom('Aspen');
  expect(screen.queryByText('13:00–13:30')).toBeNull();

  await pressButton(user, 'Show all 3');

  expect(screen.getByText('13:00–13:30')).toBeOnTheScreen();
});

it('proposes the first free hour of a room that is taken', async () => {
  await arrangeBooking('Aspen', buildMeeting('09:10', '10:30'), users.colleague);
  await renderSignedInApp('/map');

  await tapRoom('Aspen');

  expect(screen.getByRole('button', { name: 'Start, 10:30' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'End, 11:30' })).toBeOnTheScreen();
});

it('warns when the chosen time is taken', async () => {
  await arrangeBooking('Aspen', buildMeeting('11:00', '12:00'), users.colleague);
  const { user } = await renderSignedInApp('/map');
  await tapRoom('Aspen');

  await pickValue(user, 'Start', '10:30');

  expect(await screen.findByText('Already booked for some or all of this time.')).toBeOnTheScreen();
});

it('follows the date of the form', async () => {
  await arrangeBooking('Aspen', buildMeeting('11:00', '12:00', '2027-01-13'), users.colleague);
  const { user } = await renderSignedInApp('/map');
  await tapRoom('Aspen');

  await pickValue(user, 'Date', '2027-01-13');

  expect(await screen.findByText('11:00–12:00')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Tomorrow' })).toBeOnTheScreen();
});

it('shows the timeline offline', async () => {
  await arrangeBooking('Aspen', buildMeeting('11:00', '12:00'), users.colleague);
  const { user } = await renderSignedInApp('/map');
  await showSpaceList(user);
  const row = await findSpace('Aspen');
  setFlightMode(true);

  await user.press(row);

  expect(await screen.findByText('11:00–12:00')).toBeOnTheScreen();
});

it('has no form for a closed space', async () => {
  await renderSpaceSheet('Desk 1.04');

  expect(screen.getByText('This space can’t be booked at the moment.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Book now' })).toBeNull();
});

it('keeps the form’s input when the time window advances into an own booking', async () => {
  await arrangeBooking('Aspen', buildMeeting('10:00', '11:00'));
  const { user } = await renderSpaceSheet('Aspen');
  await user.paste(await screen.findByLabelText('Title'), 'Interview');

  await setClock(toOfficeTime('09:01'));

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Interview');
});

describe('with an own booking in the time window', () => {
  it('checks in instead of offering to book', async () => {
    await arrangeBooking('Desk 1.01', { date: today });
    const { user } = await renderSpaceSheet('Desk 1.01');

    await pressButton(user, 'Check in');

    expect(await screen.findByRole('button', { name: 'Check out' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Book now' })).toBeNull();
  });

  it('opens the booking', async () => {
    await arrangeBooking('Aspen', buildMeeting('09:30', '10:30'));
    const { user } = await renderSpaceSheet('Aspen');

    await pressButton(user, 'View booking');

    expect(await screen.findByRole('heading', { name: 'Budget review' })).toBeOnTheScreen();
  });

  it('proposes the next day for another booking of a desk', async () => {
    await arrangeBooking('Desk 1.01', { date: today });
    const { user } = await renderSpaceSheet('Desk 1.01');

    await pressButton(user, 'Book another day');

    expect(await screen.findByRole('button', { name: 'Date, Tomorrow' })).toBeOnTheScreen();
  });
});
