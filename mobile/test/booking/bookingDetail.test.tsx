import { screen } from '@testing-library/react-native';

import { pickValue, pressButton } from '../support/controlSteps';
import { toOfficeTime, users } from '../support/office';
import { renderSignedInApp, setClock } from '../support/renderApp';
import { arrangeBooking, createRoomRequest } from './bookingSteps';

async function renderMeetingDetail() {
  const booking = await arrangeBooking('Aspen', createRoomRequest('10:00', '11:00', 'Planning'));
  const app = await renderSignedInApp();
  await pressButton(app.user, /Planning/);
  await screen.findByRole('heading', { name: 'Booking' });
  return { ...app, booking };
}

it('shows the edited times', async () => {
  const { user } = await renderMeetingDetail();

  await pressButton(user, 'Edit booking');
  await pickValue(user, 'Start', '13:00');
  await pressButton(user, 'Save');

  expect(await screen.findByText('13:00–14:00')).toBeOnTheScreen();
});

it('shows the edited title on the Dashboard', async () => {
  const { user } = await renderMeetingDetail();

  await pressButton(user, 'Edit booking');
  await user.paste(screen.getByLabelText('Title'), 'Retrospective');
  await pressButton(user, 'Save');
  await screen.findByText('Booking updated');
  await pressButton(user, 'Back');

  expect(await screen.findByRole('button', { name: /Retrospective/ })).toBeOnTheScreen();
});

it('keeps the input when the edited time is taken', async () => {
  await arrangeBooking('Aspen', createRoomRequest('13:00', '14:00'), users.colleague);
  const { user } = await renderMeetingDetail();

  await pressButton(user, 'Edit booking');
  await pickValue(user, 'Start', '13:00');
  await pressButton(user, 'Save');

  expect(await screen.findByText('Just taken, pick another time')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start, 13:00' })).toBeOnTheScreen();
});

it('warns before saving when the edited time is taken', async () => {
  await arrangeBooking('Aspen', createRoomRequest('13:00', '14:00'), users.colleague);
  const { user } = await renderMeetingDetail();
  await pressButton(user, 'Edit booking');
  await screen.findByText('13:00–14:00');
  expect(screen.queryByText(/^Already booked/)).toBeNull();

  await pickValue(user, 'End', '13:30');

  expect(await screen.findByText(/^Already booked/)).toBeOnTheScreen();
});

it('changes only the end of a running meeting', async () => {
  const { user } = await renderMeetingDetail();
  await setClock(toOfficeTime('10:05'));
  await pressButton(user, 'Check in');
  await screen.findByText('Checked in');

  await pressButton(user, 'Edit booking');
  await pickValue(user, 'End', '11:30');
  await pressButton(user, 'Save');

  expect(await screen.findByText('10:00–11:30')).toBeOnTheScreen();
});

it('changes the title of a meeting that was saved with under 15 minutes left', async () => {
  const booking = await arrangeBooking('Aspen', createRoomRequest('08:55', '09:10'));
  const { user } = await renderSignedInApp(`/bookings/${booking.id}`);

  await pressButton(user, 'Edit booking');
  await user.paste(screen.getByLabelText('Title'), 'Stand-up');
  await pressButton(user, 'Save');

  expect(await screen.findByRole('heading', { name: 'Stand-up' })).toBeOnTheScreen();
});

it('moves a whole-day desk to another day', async () => {
  const booking = await arrangeBooking('Desk 1.01', { date: '2027-01-13' });
  const { user } = await renderSignedInApp(`/bookings/${booking.id}`);

  await pressButton(user, 'Edit booking');
  await pickValue(user, 'Date', '2027-01-15');
  await pressButton(user, 'Save');

  expect(await screen.findByText('Fri 15 Jan · arriving at 09:00')).toBeOnTheScreen();
});

it('cancels after a confirmation and returns to the Dashboard', async () => {
  const { user } = await renderMeetingDetail();

  await pressButton(user, 'Cancel booking');
  await pressButton(user, 'Yes, cancel it');

  expect(await screen.findByText('No bookings yet')).toBeOnTheScreen();
});

it('says that a cancellation affects the visitors', async () => {
  const visitors = [{ name: 'Jonas Berg' }];
  const booking = await arrangeBooking('Aspen', { ...createRoomRequest('10:00', '11:00'), visitors });
  const { user } = await renderSignedInApp(`/bookings/${booking.id}`);

  await pressButton(user, 'Cancel booking');

  expect(screen.getByText(/Reception will no longer expect your visitors/)).toBeOnTheScreen();
});

it('keeps the booking when the user declines to cancel', async () => {
  const { user, apiUser, booking } = await renderMeetingDetail();

  await pressButton(user, 'Cancel booking');
  await pressButton(user, 'Keep booking');

  expect(screen.queryByText('Cancel this booking?')).toBeNull();
  expect(await apiUser.getBooking(booking.id)).toMatchObject({ status: 'reserved' });
});

it('explains a link to a booking that does not exist', async () => {
  await renderSignedInApp('/bookings/unknown');

  expect(await screen.findByText('This is no longer available.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

it('leads from a booking that does not exist to the Dashboard', async () => {
  const { user } = await renderSignedInApp('/bookings/unknown');

  await pressButton(user, 'Go back');

  expect(await screen.findByText('No bookings yet')).toBeOnTheScreen();
});
