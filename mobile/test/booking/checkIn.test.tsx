import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/controlSteps';
import { setFlightMode } from '../support/network';
import { today, toOfficeTime, users } from '../support/office';
import { renderSignedInApp, setClock } from '../support/renderApp';
import { arrangeBooking, createRoomRequest } from './bookingSteps';

async function renderReservedMeeting() {
  const booking = await arrangeBooking('Aspen', createRoomRequest('10:00', '11:00', 'Planning'));
  const app = await renderSignedInApp();
  await screen.findByText('Planning');
  return { ...app, booking };
}

async function renderMeetingAt1050() {
  await setClock(toOfficeTime('10:00'));
  const booking = await arrangeBooking('Aspen', { ...createRoomRequest('10:00', '11:00'), checkIn: true });
  await setClock(toOfficeTime('10:50'));
  return { ...(await renderSignedInApp()), booking };
}

describe('check-in', () => {
  it('says when the window opens', async () => {
    await renderReservedMeeting();

    expect(screen.getByText('Check-in opens at 09:45')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Check in' })).toBeNull();
  });

  it('is offered once the window opens', async () => {
    const { user } = await renderReservedMeeting();

    await setClock(toOfficeTime('09:45'));
    await pressButton(user, 'Check in');

    expect(await screen.findByText('Checked in')).toBeOnTheScreen();
  });

  it('is offered in the row of a booking that is not featured', async () => {
    const desk = await arrangeBooking('Desk 1.01', { date: today, arrivalAt: toOfficeTime('12:00') });
    const { user, apiUser } = await renderReservedMeeting();

    await pressButton(user, 'Check in');

    await screen.findByText('You’re checked in');
    expect(await apiUser.getBooking(desk.id)).toMatchObject({ status: 'checkedIn' });
  });
});

describe('acceptance check 7: no check-in by start + 15 minutes', () => {
  it('shows the booking as released, with the reason', async () => {
    await renderReservedMeeting();

    await setClock(toOfficeTime('10:15'));

    expect(await screen.findByText('Released')).toBeOnTheScreen();
    expect(screen.getByText(/Released at 10:15 because nobody checked in/)).toBeOnTheScreen();
  });

  it('shows the room as free', async () => {
    const { user } = await renderReservedMeeting();
    await setClock(toOfficeTime('10:14'));
    await user.press(screen.getByRole('tab', { name: 'Map' }));
    await pressButton(user, 'Show as list');
    await screen.findByRole('button', { name: /^Aspen, Mine/ });

    await setClock(toOfficeTime('10:15'));

    expect(await screen.findByRole('button', { name: /^Aspen, Free/ })).toBeOnTheScreen();
  });
});

it('shows a cached booking as released while offline', async () => {
  await renderReservedMeeting();
  setFlightMode(true);

  await setClock(toOfficeTime('10:15'));

  expect(await screen.findByText('Released')).toBeOnTheScreen();
});

it('replaces a released booking on "Book again"', async () => {
  const { user, apiUser } = await renderReservedMeeting();
  await setClock(toOfficeTime('10:20'));

  await pressButton(user, 'Book again');
  await pressButton(user, 'Book and check in');

  await screen.findByText('10:20–11:00 · Aspen · Floor 1');
  expect(await apiUser.listBookings()).toMatchObject([{ title: 'Planning', status: 'checkedIn' }]);
});

describe('"Running late"', () => {
  it("moves a meeting's start to a multiple of 5 minutes", async () => {
    const { user } = await renderReservedMeeting();
    await setClock(toOfficeTime('10:08'));

    await pressButton(user, 'Running late');
    await pressButton(user, /15 min later/);

    expect(await screen.findByText('10:25–11:00 · Aspen · Floor 1')).toBeOnTheScreen();
  });

  it('keeps the other times on offer when the chosen one is taken', async () => {
    await arrangeBooking('Aspen', createRoomRequest('11:00', '12:00'), users.colleague);
    const { user } = await renderReservedMeeting();
    await setClock(toOfficeTime('10:10'));

    await pressButton(user, 'Running late');
    await pressButton(user, /1 hour later/);

    await screen.findByText('Just taken, pick another time');
    expect(screen.getByText('30 min later')).toBeOnTheScreen();
  });

  it("moves a whole-day desk's check-in deadline", async () => {
    const desk = await arrangeBooking('Desk 1.01', { date: today, arrivalAt: toOfficeTime('09:30') });
    const { user } = await renderSignedInApp(`/bookings/${desk.id}`);

    await pressButton(user, 'Running late');
    await pressButton(user, /1 hour later/);

    expect(await screen.findByText('Check in by 10:45')).toBeOnTheScreen();
  });
});

describe('a running meeting', () => {
  it('is extended by 15 minutes', async () => {
    const { user } = await renderMeetingAt1050();

    await pressButton(user, 'Extend 15 min');

    expect(await screen.findByText('Now · ends in 25 min')).toBeOnTheScreen();
  });

  it('acceptance check 9: keeps its end when the room is booked next', async () => {
    await arrangeBooking('Aspen', createRoomRequest('11:00', '12:00'), users.colleague);
    const { user, apiUser, booking } = await renderMeetingAt1050();

    await pressButton(user, 'Extend 15 min');

    expect(await screen.findByText('Room booked next, cannot extend')).toBeOnTheScreen();
    expect(await apiUser.getBooking(booking.id)).toMatchObject({ end: booking.end });
  });

  it('ends now on check-out', async () => {
    const { user } = await renderMeetingAt1050();

    await pressButton(user, 'Check out');
    await pressButton(user, 'Check out now');

    expect(await screen.findByText('Ended')).toBeOnTheScreen();
    expect(screen.getByText('10:00–10:50 · Floor 1')).toBeOnTheScreen();
  });
});
