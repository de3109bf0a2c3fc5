import { screen } from '@testing-library/react-native';

import { expectRoomColor, findSpace, layOutPlan, openSpaceFromList, showSpaceList } from './mapSteps';
import { setFlightMode } from './network';
import { today, toOfficeTime, users } from './office';
import { closeApp, renderApp, renderSignedInApp, server, setClock } from './renderApp';
import { reportReadings } from './sensors';
import { findDashboard } from './signInSteps';
import { waitForStoredText } from './storage';

describe('map', () => {
  it('turns an unbooked room amber as soon as its sensor reports', async () => {
    await renderSignedInApp('/map');
    await layOutPlan();
    await findSpace('Aspen', 'Free');

    await reportReadings({ spaceKey: 'aspen', occupied: true });

    await findSpace('Aspen', 'In use');
    expectRoomColor('Aspen', 'occupied-tint');
  });

  it('frees a desk in the list as soon as its sensor reports it vacant', async () => {
    await reportReadings({ spaceKey: 'desk-101', occupied: true });
    const { user } = await renderSignedInApp('/map');
    await showSpaceList(user);
    await findSpace('Desk 1.01', 'In use');

    await reportReadings({ spaceKey: 'desk-101', occupied: false });

    expect(await findSpace('Desk 1.01', 'Free')).toBeOnTheScreen();
  });

  it('still offers to book a space that is in use', async () => {
    await reportReadings({ spaceKey: 'aspen', occupied: true });
    const { user } = await renderSignedInApp('/map');

    await openSpaceFromList(user, 'Aspen');

    expect(await screen.findByRole('button', { name: 'Book now' })).toBeEnabled();
    expect(await screen.findAllByText('In use')).toHaveLength(2); // The list row and the sheet.
  });

  it('shows a cached reading offline until it is 10 minutes old', async () => {
    await reportReadings({ spaceKey: 'aspen', occupied: true });
    await renderSignedInApp('/map');
    await Promise.all(['expiresAt', 'availability', 'Aspen'].map((text) => waitForStoredText(text)));
    await closeApp();
    setFlightMode(true);
    await setClock(toOfficeTime('09:09'));
    const { user } = await renderApp('/map');
    await showSpaceList(user);
    await findSpace('Aspen', 'In use');

    await setClock(toOfficeTime('09:11'));

    expect(await findSpace('Aspen', 'Free')).toBeOnTheScreen();
  });
});

describe('Office today', () => {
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
});
