import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';

import { arrangeBooking, createRoomRequest } from '../booking/bookingSteps';
import { sendTestRequest } from '../server/ApiUser';
import { pressButton } from '../support/controlSteps';
import { renderSignedInApp, server, type RenderedApp } from '../support/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

async function findAddress() {
  return String((await screen.findByText(/alcove\.ics$/)).props.children);
}

async function fetchFeed(address: string) {
  return (await sendTestRequest(new Request(address))).text();
}

async function renderNewFeed(): Promise<RenderedApp & { address: string }> {
  const { user } = await renderSignedInApp('/settings');
  await pressButton(user, /^Calendar feed/);
  await pressButton(user, 'Create address');
  return { user, address: await findAddress() };
}

it('copies an address that serves the bookings of the user', async () => {
  await arrangeBooking('Aspen', createRoomRequest('10:00', '11:00', 'Budget review'));
  const { user, address } = await renderNewFeed();

  await pressButton(user, 'Copy address');

  expect(setStringAsync).toHaveBeenLastCalledWith(address);
  expect(await fetchFeed(address)).toContain('Budget review');
});

it('subscribes through a webcal link', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { user, address } = await renderNewFeed();

  await pressButton(user, 'Subscribe on this phone');

  expect(openUrl).toHaveBeenLastCalledWith(
    `webcal://${new URL(server.url).host}${new URL(address).pathname}`,
  );
});

it('suggests copying when no app opens the webcal link', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('no activity found'));
  const { user } = await renderNewFeed();

  await pressButton(user, 'Subscribe on this phone');

  expect(await screen.findByText(/Copy the address instead/)).toBeOnTheScreen();
});

it('shows the address only once', async () => {
  const { user } = await renderNewFeed();

  await pressButton(user, 'Back');
  await pressButton(user, /^Calendar feed/);

  expect(await screen.findByText(/can’t be shown again/)).toBeOnTheScreen();
  expect(screen.queryByText(/alcove\.ics$/)).not.toBeOnTheScreen();
});

it('revokes the old address when it is replaced', async () => {
  const { user, address } = await renderNewFeed();

  await pressButton(user, 'Replace address');
  await pressButton(user, /^Replace$/);

  await waitFor(() => expect(screen.queryByText('Replace the address?')).not.toBeOnTheScreen());
  expect(await fetchFeed(await findAddress())).toContain('BEGIN:VCALENDAR');
  await expect(fetchFeed(address)).rejects.toThrow('returned 404');
});

it('turns the feed off', async () => {
  const { user, address } = await renderNewFeed();

  await pressButton(user, 'Turn off feed');
  await pressButton(user, /^Turn off$/);

  expect(await screen.findByRole('button', { name: 'Create address' })).toBeOnTheScreen();
  await expect(fetchFeed(address)).rejects.toThrow('returned 404');
});
