import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { arrangeBooking } from '../booking/bookingSteps';
import { pressButton } from '../support/controlSteps';
import { injectFault, setFlightMode } from '../support/network';
import { today, toOfficeTime, users } from '../support/office';
import { closeApp, renderApp, renderSignedInApp, server, setClock } from '../support/renderApp';
import { waitForStoredText } from '../support/storage';
import { expectRoomColor, findSpace, layOutPlan, showSpaceList, tapPlan } from './mapSteps';

const meeting = { start: toOfficeTime('09:00'), end: toOfficeTime('10:30') };

async function renderPlan() {
  const app = await renderSignedInApp('/map');
  await layOutPlan();
  await findSpace('Aspen', 'Free');
  return app;
}

it('shows the rooms, the departments and what is free', async () => {
  await renderPlan();

  expect(screen.getByText('8 seats · free')).toBeOnTheScreen();
  expect(screen.getByText('Sales')).toBeOnTheScreen();
  expect(screen.getByText('3 desks and 3 rooms free')).toBeOnTheScreen();
  expectRoomColor('Aspen', 'free-tint');
});

it("turns a room red after another user's booking, without a refresh", async () => {
  await renderPlan();
  const colleague = await server.signIn(users.colleague);

  await colleague.createBooking('Aspen', meeting);

  expect(await findSpace('Aspen', 'Booked until 10:30')).toBeOnTheScreen();
  expectRoomColor('Aspen', 'booked-tint');
});

it('turns an own room blue', async () => {
  const { apiUser } = await renderPlan();

  await apiUser.createBooking('Aspen', meeting);

  expect(await findSpace('Aspen', 'Mine')).toBeOnTheScreen();
  expectRoomColor('Aspen', 'mine-tint');
});

it('frees a room whose booking is released', async () => {
  await renderPlan();
  await arrangeBooking('Aspen', meeting, users.colleague);
  await findSpace('Aspen', 'Booked');

  await setClock(toOfficeTime('09:15'));

  expect(await findSpace('Aspen', 'Free')).toBeOnTheScreen();
});

it("includes the next day's bookings when the window crosses midnight", async () => {
  await setClock(toOfficeTime('23:30'));
  const nightMeeting = {
    start: toOfficeTime('00:00', '2027-01-13'),
    end: toOfficeTime('01:00', '2027-01-13'),
  };
  await arrangeBooking('Aspen', nightMeeting, users.colleague);

  await renderSignedInApp('/map');
  await layOutPlan();

  expect(await findSpace('Aspen', 'Booked from 00:00')).toBeOnTheScreen();
});

it('opens the desk nearest to a tap', async () => {
  await renderPlan();

  tapPlan({ x: 150, y: 200 });

  expect(await screen.findByRole('heading', { name: 'Desk 1.02' })).toBeOnTheScreen();
});

it('opens a room for a screen reader', async () => {
  await renderPlan();

  fireEvent(await findSpace('Birch'), 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });

  expect(await screen.findByRole('heading', { name: 'Birch' })).toBeOnTheScreen();
});

it('zooms in on a double tap', async () => {
  await renderPlan();

  tapPlan({ x: 20, y: 20 }, 'plan-double-tap');

  await waitFor(async () => expect(await findSpace('Aspen')).toHaveStyle({ width: 260 }));
});

it('zooms with buttons', async () => {
  const { user } = await renderPlan();

  await pressButton(user, 'Zoom in');

  await waitFor(async () => expect(await findSpace('Birch')).toHaveStyle({ width: 260 }));
});

it('switches to another floor', async () => {
  const { user } = await renderPlan();

  await pressButton(user, 'Floor 1, switch floor');
  await user.press(screen.getByRole('radio', { name: /Floor 2/ }));

  expect(await screen.findByText('1 desk and 1 room free')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Plan of Floor 2')).toBeOnTheScreen();
});

describe('Find my desk', () => {
  it('zooms in on the desk and names it', async () => {
    const { user, apiUser } = await renderPlan();
    await apiUser.createBooking('Desk 2.01', { date: today });
    await waitForStoredText('Desk 2.01');

    await pressButton(user, 'Find my desk');
    await screen.findByLabelText('Plan of Floor 2');
    await layOutPlan();

    await waitFor(() => expect(screen.getByRole('button', { name: 'Zoom out' })).toBeEnabled());
    expect(screen.getByText('Desk 2.01')).toBeOnTheScreen();
  });

  it('opens the Map from Home', async () => {
    await arrangeBooking('Desk 2.01', { date: today }, users.employee);
    const { user } = await renderSignedInApp();

    await pressButton(user, 'My desk');

    expect(await screen.findByLabelText('Plan of Floor 2')).toBeOnTheScreen();
  });

  it('says so when the only desk is for tomorrow', async () => {
    const { user, apiUser } = await renderPlan();
    await apiUser.createBooking('Desk 2.01', { date: '2027-01-13' });
    await waitForStoredText('Desk 2.01');

    await pressButton(user, 'Find my desk');

    expect(await screen.findByText('No desk booked today')).toBeOnTheScreen();
  });

  it('leads to a proposed desk when none is booked', async () => {
    const { user, apiUser } = await renderPlan();
    await apiUser.createBooking('Aspen', meeting);
    await waitForStoredText('checkInClosesAt');
    await pressButton(user, 'Find my desk');

    await pressButton(user, 'Book desk');

    expect(await screen.findByRole('button', { name: 'Book and check in' })).toBeOnTheScreen();
  });
});

describe('without data', () => {
  it('shows the plan and its colours from the cache after an offline cold start', async () => {
    await renderPlan();
    await arrangeBooking('Aspen', meeting, users.colleague);
    await waitForStoredText('isOwnBooking');
    await closeApp();
    setFlightMode(true);

    await renderApp('/map');
    await layOutPlan();

    expect(await findSpace('Aspen', 'Booked until 10:30')).toBeOnTheScreen();
    expect(screen.UNSAFE_getAllByProps({ d: 'M10 110H390M140 10V110M270 10V110' })).not.toHaveLength(0);
    expect(screen.getByText('Offline, read only')).toBeOnTheScreen();
  });

  it('shows no space as free until the availability has loaded', async () => {
    const removeFault = injectFault(/availability/, { status: 500 });
    const { user } = await renderSignedInApp('/map');
    await layOutPlan();
    await screen.findByText('Couldn’t check what’s free');
    expect(await findSpace('Aspen', 'Unknown')).toBeOnTheScreen();
    removeFault();

    await pressButton(user, 'Retry');

    expect(await findSpace('Aspen', 'Free')).toBeOnTheScreen();
  });

  it('offers the list when the plan fails to load', async () => {
    injectFault(/plan/, { status: 500 });
    const { user } = await renderSignedInApp('/map');
    await screen.findByText('This didn’t load');

    await showSpaceList(user);

    expect(await findSpace('Aspen', 'Free')).toBeOnTheScreen();
  });
});
