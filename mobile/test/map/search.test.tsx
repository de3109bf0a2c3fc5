import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/controlSteps';
import { injectFault, setFlightMode } from '../support/network';
import { renderSignedInApp, type User } from '../support/renderApp';

async function searchSpaces(user: User, text: string) {
  await pressButton(user, 'Search spaces');
  await user.paste(await screen.findByLabelText('Room, desk or locker'), text);
}

it('opens a result from another building on its map', async () => {
  const { user } = await renderSignedInApp();
  await searchSpaces(user, 'seq');

  await user.press(await screen.findByText('Pacific Tower · Floor 7 · 6 seats'));

  expect(await screen.findByRole('heading', { name: 'Sequoia' })).toBeOnTheScreen();
  expect(await screen.findByLabelText('Plan of Floor 7')).toBeOnTheScreen();
});

it('says when nothing is found', async () => {
  const { user } = await renderSignedInApp();

  await searchSpaces(user, 'Atlantis');

  expect(await screen.findByText('No spaces found')).toBeOnTheScreen();
});

it('searches the cached floors offline, ignoring case and accents', async () => {
  const { user } = await renderSignedInApp('/map');
  await screen.findByText('3 desks and 3 rooms free');
  setFlightMode(true);

  await searchSpaces(user, 'CÉD');

  expect(await screen.findByText('Canal House · Floor 1 · 2 seats')).toBeOnTheScreen();
});

it('retries a failed search', async () => {
  const { user } = await renderSignedInApp();
  const removeFault = injectFault('GET /spaces', { status: 500 });
  await searchSpaces(user, 'birch');
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  removeFault();

  await user.press(retryButton);

  expect(await screen.findByText('Birch')).toBeOnTheScreen();
});
