import { screen } from '@testing-library/react-native';
import { useCalendars } from 'expo-localization';

import { pickValue, pressButton } from '../support/controlSteps';
import { injectFault } from '../support/network';
import { today, toOfficeTime, users } from '../support/office';
import { renderSignedInApp, setClock } from '../support/renderApp';
import { arrangeBooking, createRoomRequest } from './bookingSteps';

it('acceptance check 2: shows "No bookings yet" and both book buttons to a new user', async () => {
  await renderSignedInApp();

  expect(await screen.findByText('No bookings yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Book room' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Book desk' })).toBeOnTheScreen();
});

it('hides "Book desk" without a desk licence', async () => {
  await renderSignedInApp('/', users.roomsOnly);

  expect(await screen.findByRole('button', { name: 'Book room' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Book desk' })).toBeNull();
});

it('leads to the lockers without a booking', async () => {
  const { user } = await renderSignedInApp();
  await screen.findByText('No bookings yet');

  await pressButton(user, 'Lockers');

  expect(await screen.findByRole('heading', { name: 'Lockers' })).toBeOnTheScreen();
});

it('lists an ended meeting after the later ones', async () => {
  await arrangeBooking('Aspen', { ...createRoomRequest('09:00', '09:30', 'Meeting 1'), checkIn: true });
  await arrangeBooking('Aspen', createRoomRequest('11:00', '12:00', 'Meeting 2'));
  await arrangeBooking('Aspen', createRoomRequest('13:00', '14:00', 'Meeting 3'));
  await setClock(toOfficeTime('10:00'));

  await renderSignedInApp();

  const titles = await screen.findAllByText(/^Meeting \d/);
  expect(titles.map(({ props }) => props.children)).toEqual(['Meeting 2', 'Meeting 3', 'Meeting 1']);
});

it('says by when to check in to a whole-day desk', async () => {
  await arrangeBooking('Desk 1.01', { date: today, arrivalAt: toOfficeTime('10:00') });

  await renderSignedInApp();

  expect(await screen.findByText('Check in by 10:15')).toBeOnTheScreen();
});

it('groups bookings by day', async () => {
  await arrangeBooking('Desk 1.01', { date: today });
  await arrangeBooking('Desk 1.02', { date: '2027-01-13' });
  await arrangeBooking('Desk 1.03', { date: '2027-01-15' });

  await renderSignedInApp();

  await screen.findByText('Desk 1.03');
  expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
    'Good morning, Emma',
    'Today',
    'Tomorrow',
    'Friday 15 January',
  ]);
});

it('lists a whole-day desk before the locker of the same day', async () => {
  await arrangeBooking('Aspen', createRoomRequest('10:00', '11:00'));
  await arrangeBooking('Locker 11', { date: '2027-01-13' });
  await arrangeBooking('Desk 1.02', { date: '2027-01-13' });

  await renderSignedInApp();

  const titles = await screen.findAllByText(/^(Desk|Locker) \d/);
  expect(titles.map((title) => title.props.children)).toEqual(['Desk 1.02', 'Locker 11']);
});

it('counts down to the next booking as the clock advances', async () => {
  await arrangeBooking('Aspen', createRoomRequest('10:00', '11:00'));
  await renderSignedInApp();
  await screen.findByText('Up next · starts in 1 hour');

  await setClock(toOfficeTime('09:51'));

  expect(await screen.findByText('Up next · starts in 9 min')).toBeOnTheScreen();
});

it('lists a booking that was made on another device', async () => {
  const { apiUser } = await renderSignedInApp();
  await screen.findByText('No bookings yet');

  await apiUser.createBooking('Aspen', createRoomRequest('10:00', '11:00', 'Planning'));

  expect(await screen.findByText('Planning')).toBeOnTheScreen();
});

it('loads the bookings on "Retry" after a server error', async () => {
  const removeFault = injectFault('GET /bookings', { status: 500, code: 'internal_error' });
  const { user } = await renderSignedInApp();
  await screen.findByText('This didn’t load');
  removeFault();

  await pressButton(user, 'Retry');

  expect(await screen.findByText('No bookings yet')).toBeOnTheScreen();
});

describe('a whole-day desk on 2027-02-09, viewed from a phone in Tokyo', () => {
  const useCalendarsMock = jest.mocked(useCalendars);
  const useDefaultCalendars = useCalendarsMock.getMockImplementation()!;

  beforeEach(async () => {
    useCalendarsMock.mockImplementation(() => [{ ...useDefaultCalendars()[0], timeZone: 'Asia/Tokyo' }]);
    await arrangeBooking('Desk 1.01', { date: '2027-02-09' });
  });

  afterEach(() => useCalendarsMock.mockImplementation(useDefaultCalendars));

  it('is listed on the 9th only', async () => {
    await renderSignedInApp();

    expect(await screen.findAllByRole('heading', { name: /February/ })).toHaveLength(1);
    expect(screen.getByRole('heading', { name: 'Tuesday 9 February' })).toBeOnTheScreen();
  });

  it("names the building's time zone", async () => {
    await renderSignedInApp();

    expect(await screen.findByText('Tuesday 12 January · 09:00 Amsterdam time')).toBeOnTheScreen();
  });

  it.each([
    ['2027-02-08', 'Free'],
    ['2027-02-09', 'Mine'],
    ['2027-02-10', 'Free'],
  ])('is shown on the map on %s as %s', async (date, expectedStatus) => {
    const { user } = await renderSignedInApp('/map');
    await pressButton(user, 'Show as list');

    await pressButton(user, /change time$/);
    await pickValue(user, 'Date', date);
    await pressButton(user, 'Show availability');

    expect(
      await screen.findByRole('button', { name: new RegExp(`^Desk 1.01, ${expectedStatus}`) }),
    ).toBeOnTheScreen();
  });
});
