import { screen } from '@testing-library/react-native';

import { findDashboard } from '../account/signInSteps';
import { today, users } from '../support/office';
import { renderSignedInApp, server } from '../support/renderApp';
import { reportReadings } from './sensorSteps';

it('leads a manager from Home to the counts per floor', async () => {
  await (await server.signIn(users.colleague)).createBooking('Desk 1.02', { date: today });
  await reportReadings({ spaceKey: 'desk-101', occupied: true });
  const { user } = await renderSignedInApp('/', users.manager);

  await user.press(await screen.findByText('2 of 4 desks taken'));

  expect(await screen.findByText('1 in use · 1 booked · 1 free')).toBeOnTheScreen();
  expect(screen.getByText('50%')).toBeOnTheScreen();
});

it('follows the sensors without a refresh', async () => {
  await renderSignedInApp('/office-today', users.manager);
  await screen.findByText('0 of 4 rooms taken');

  await reportReadings({ spaceKey: 'douglas', occupied: true });

  expect(await screen.findByText('1 of 4 rooms taken')).toBeOnTheScreen();
});

it('opens a floor on the map', async () => {
  const { user } = await renderSignedInApp('/office-today', users.manager);

  await user.press(await screen.findByText('Floor 2'));

  expect(await screen.findByLabelText('Plan of Floor 2')).toBeOnTheScreen();
});

it('leads to the visitors of the building', async () => {
  const { user } = await renderSignedInApp('/', users.manager);
  await user.press(await screen.findByText('Office today'));

  await user.press(await screen.findByText('0 expected · 0 on site'));

  expect(await screen.findByRole('tab', { name: 'Visitors', selected: true })).toBeOnTheScreen();
});

it('sends an employee to Home, which has no such card', async () => {
  await renderSignedInApp('/office-today');

  await findDashboard();
  await screen.findByText('Canal House');

  expect(screen.queryByText('Office today')).toBeNull();
});
