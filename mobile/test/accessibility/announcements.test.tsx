import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { pressButton } from '../support/controlSteps';
import { injectFault, setFlightMode } from '../support/network';
import { renderSignedInApp } from '../support/renderApp';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announce.mockClear());

it('announces going offline once, however many screens are mounted', async () => {
  const { user } = await renderSignedInApp();
  await user.press(await screen.findByRole('tab', { name: 'Settings' }));

  setFlightMode(true);

  await waitFor(() => expect(announce.mock.calls).toEqual([['Offline, read only']]));
});

it('announces that the proposed desk was just taken', async () => {
  injectFault('POST /bookings', { status: 409, code: 'booking_conflict' });
  const { user } = await renderSignedInApp('/book/desk');

  await pressButton(user, 'Book and check in');

  await waitFor(() => expect(announce).toHaveBeenCalledWith('Just taken. This is the next best option.'));
});

it('announces the result of a week plan', async () => {
  const { user } = await renderSignedInApp('/book/week');
  await user.press(await screen.findByRole('checkbox', { name: /^Monday/ }));

  await pressButton(user, 'Book 1 day');

  await waitFor(() => expect(announce).toHaveBeenCalledWith('1 booked'));
});
