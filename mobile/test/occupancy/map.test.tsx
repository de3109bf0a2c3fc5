import { screen } from '@testing-library/react-native';

import { expectRoomColor, findSpace, layOutPlan, openSpaceFromList, showSpaceList } from '../map/mapSteps';
import { setFlightMode } from '../support/network';
import { toOfficeTime } from '../support/office';
import { closeApp, renderApp, renderSignedInApp, setClock } from '../support/renderApp';
import { waitForStoredText } from '../support/storage';
import { reportReadings } from './sensorSteps';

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
