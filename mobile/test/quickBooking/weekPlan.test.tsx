import { screen } from '@testing-library/react-native';

import { arrangeBooking } from '../booking/bookingSteps';
import { chooseOption, pickValue, pressButton, pressEnabledButton } from '../support/controlSteps';
import { injectFault, waitForSubscription } from '../support/network';
import { users } from '../support/office';
import { renderSignedInApp, type User } from '../support/renderApp';
import { restoreRequestTimeout, shortenRequestTimeout } from '../support/requestTimeouts';
import {
  arrangeFavourite,
  arrangeTakenSpaces,
  bookableDeskNames,
  listBookedDates,
} from './quickBookingSteps';

async function toggleDays(user: User, ...weekdays: string[]) {
  for (const weekday of weekdays) {
    await user.press(await screen.findByRole('checkbox', { name: new RegExp(`^${weekday}`) }));
  }
}

it('books five days in seven presses from the empty Dashboard', async () => {
  const { user, apiUser } = await renderSignedInApp();
  const press = jest.spyOn(user, 'press');

  await pressButton(user, 'Plan my week');
  await toggleDays(user, 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday');
  await pressButton(user, 'Book 5 days');

  await screen.findByText('5 booked');
  expect(press).toHaveBeenCalledTimes(7);
  expect(await listBookedDates(apiUser)).toEqual(
    [18, 19, 20, 21, 22].map((day) => `2027-01-${day} Desk 1.01`),
  );
});

it('shows the replacement of a taken desk, and books it', async () => {
  await arrangeFavourite('Desk 1.03');
  await arrangeTakenSpaces(['Desk 1.03'], { date: '2027-01-19' });
  const { user, apiUser } = await renderSignedInApp('/book/week');

  await toggleDays(user, 'Monday', 'Tuesday');
  expect(screen.getByText('Near Desk 1.03, which is taken')).toBeOnTheScreen();
  await pressButton(user, 'Book 2 days');

  await screen.findByText('2 booked');
  expect(await listBookedDates(apiUser)).toEqual(['2027-01-18 Desk 1.03', '2027-01-19 Desk 1.02']);
});

it('books the chosen desk and arrival time in the current week', async () => {
  const { user, apiUser } = await renderSignedInApp('/book/week');

  await pressButton(user, 'Previous week');
  await toggleDays(user, 'Thursday');
  await chooseOption(user, 'Desk', 'Desk 2.01');
  await pickValue(user, 'Arrival', '10:30');
  await pressEnabledButton(user, 'Book 1 day');

  await screen.findByText('1 booked');
  expect(await apiUser.listBookings()).toMatchObject([
    { space: { name: 'Desk 2.01' }, arrivalAt: '2027-01-14T09:30:00Z' },
  ]);
});

it('cancels a booked day that is unticked', async () => {
  await arrangeBooking('Desk 1.02', { date: '2027-01-20' });
  const { user, apiUser } = await renderSignedInApp();
  await pressButton(user, 'Plan my week');

  await toggleDays(user, 'Monday', 'Tuesday', 'Wednesday', 'Thursday');
  await pressButton(user, 'Book 3 days, cancel 1');

  await screen.findByText('3 booked · 1 cancelled');
  expect(await listBookedDates(apiUser)).toEqual([18, 19, 21].map((day) => `2027-01-${day} Desk 1.02`));
});

it('reports a day without a free desk', async () => {
  await arrangeTakenSpaces(bookableDeskNames, { date: '2027-01-19' });
  const { user } = await renderSignedInApp('/book/week');

  await toggleDays(user, 'Monday', 'Tuesday');
  await pressButton(user, 'Book 1 day');

  expect(await screen.findByText('1 booked · 1 not booked')).toBeOnTheScreen();
});

it('repeats for 12 weeks', async () => {
  const { user, apiUser } = await renderSignedInApp('/book/week');

  await toggleDays(user, 'Monday');
  await chooseOption(user, 'Repeat', 'Weekly for 12 weeks');
  await pressEnabledButton(user, 'Book 12 days');

  await screen.findByText('12 booked');
  expect((await listBookedDates(apiUser)).at(-1)).toBe('2027-04-05 Desk 1.01');
});

describe('a repeat whose desk is taken in the second week', () => {
  async function renderPreview() {
    await arrangeTakenSpaces(['Desk 1.01'], { date: '2027-01-25' });
    const app = await renderSignedInApp('/book/week');
    await toggleDays(app.user, 'Monday');
    await chooseOption(app.user, 'Repeat', 'Weekly for 2 weeks');
    await screen.findByText('Desk 1.02 · Floor 1');
    await waitForSubscription();
    return app;
  }

  it('books the replacement that it showed', async () => {
    const { user, apiUser } = await renderPreview();

    await pressButton(user, 'Book 2 days');

    await screen.findByText('2 booked');
    expect(await listBookedDates(apiUser)).toEqual(['2027-01-18 Desk 1.01', '2027-01-25 Desk 1.02']);
  });

  it('skips the date once the user has a desk on it', async () => {
    await renderPreview();

    await arrangeBooking('Desk 2.01', { date: '2027-01-25' });

    expect(await screen.findByText('You already have a desk that day.')).toBeOnTheScreen();
  });

  it('books no other desk when the replacement is taken too', async () => {
    const { user, apiUser } = await renderPreview();
    await arrangeTakenSpaces(['Desk 1.02'], { date: '2027-01-25' });

    await pressButton(user, 'Book 2 days');

    await screen.findByText('1 booked · 1 not booked');
    expect(await listBookedDates(apiUser)).toEqual(['2027-01-18 Desk 1.01']);
  });
});

it('books once when the user retries after a lost reply', async () => {
  const { user, apiUser } = await renderSignedInApp('/book/week');
  await toggleDays(user, 'Monday');
  const removeFault = injectFault('POST /bookings/series', 'lostReply');
  shortenRequestTimeout();
  await pressButton(user, 'Book 1 day');
  await screen.findByRole('button', { name: 'Retry' });
  removeFault();
  restoreRequestTimeout();

  await pressButton(user, 'Retry');

  await screen.findByText('1 booked');
  expect(await apiUser.listBookings()).toHaveLength(1);
});

it('is not offered without a desk licence', async () => {
  await renderSignedInApp('/', users.roomsOnly);

  await screen.findByText('No bookings yet');

  expect(screen.queryByText('Plan my week')).not.toBeOnTheScreen();
});
