import NetInfo from '@react-native-community/netinfo';
import { act, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { findDashboard } from '../account/signInSteps';
import { injectFault, setFlightMode, setServerAvailable } from '../support/network';
import { toOfficeTime, users } from '../support/office';
import {
  closeApp,
  renderApp,
  renderSignedInApp,
  server,
  setAppState,
  setClock,
  storeSession,
} from '../support/renderApp';
import { restoreRequestTimeout, shortenRequestTimeout } from '../support/requestTimeouts';
import { waitForStoredText } from '../support/storage';

const banner = 'Offline, read only';
const meeting = { title: 'Budget review', start: toOfficeTime('10:00'), end: toOfficeTime('11:00') };

async function cacheMeetingAndCloseApp() {
  const apiUser = await storeSession();
  await apiUser.createBooking('Aspen', meeting);
  await renderApp();
  await waitForStoredText(meeting.title);
  await waitForStoredText('planSvgUrl');
  await closeApp();
}

describe('cold start', () => {
  it('shows the cached bookings in flight mode', async () => {
    await cacheMeetingAndCloseApp();
    setFlightMode(true);

    await renderApp();

    expect(await screen.findAllByText(/Budget review/)).not.toHaveLength(0);
    expect(screen.getByText(banner)).toBeOnTheScreen();
    expect(screen.getByText('Updated 09:00')).toBeOnTheScreen();
  });

  it('shows the cached bookings while the server is down', async () => {
    await cacheMeetingAndCloseApp();
    await server.stop();

    await renderApp();

    expect(await screen.findByText(banner)).toBeOnTheScreen();
    expect(screen.getAllByText(/Budget review/)).not.toHaveLength(0);
  });

  it('says when the bookings were loaded, not when the app started', async () => {
    await cacheMeetingAndCloseApp();
    await setClock(toOfficeTime('09:30'));
    await server.stop();

    await renderApp();

    expect(await screen.findByText('Updated 09:00')).toBeOnTheScreen();
  });

  it('shows the cached bookings before any request returns', async () => {
    await cacheMeetingAndCloseApp();
    injectFault(/./, 'pending');

    await renderApp();

    expect(await screen.findAllByText(/Budget review/)).not.toHaveLength(0);
  });
});

describe('reconnecting', () => {
  it('notices a network that returned while the app was in the background', async () => {
    await renderSignedInApp();
    await screen.findByText('No bookings yet');
    setAppState('background');
    setFlightMode(true);
    await screen.findByText(banner);
    // iOS sends no event for a change in the background.
    jest.mocked(NetInfo.refresh).mockImplementationOnce(() => {
      setFlightMode(false);
      return NetInfo.fetch();
    });

    setAppState('active');

    await waitFor(() => expect(screen.queryByText(banner)).not.toBeOnTheScreen());
  });

  it('refreshes after flight mode', async () => {
    const { apiUser } = await renderSignedInApp();
    await screen.findByText('No bookings yet');
    setFlightMode(true);
    await apiUser.createBooking('Aspen', meeting);

    setFlightMode(false);

    expect(await screen.findAllByText(/Budget review/)).not.toHaveLength(0);
    expect(screen.queryByText(banner)).toBeNull();
  });

  it('refreshes when the server is back', async () => {
    const { apiUser } = await renderSignedInApp();
    setServerAvailable(false);
    await screen.findByText(banner);
    await apiUser.createBooking('Aspen', meeting);

    setServerAvailable(true);

    expect(await screen.findAllByText(/Budget review/)).not.toHaveLength(0);
    expect(screen.queryByText(banner)).toBeNull();
  });

  it('refreshes on return from the background', async () => {
    const { apiUser } = await renderSignedInApp();
    await screen.findByText('No bookings yet');
    setAppState('background');
    await apiUser.createBooking('Aspen', meeting);

    setAppState('active');

    expect(await screen.findAllByText(/Budget review/)).not.toHaveLength(0);
  });
});

it('shows a booking from another device without a refresh', async () => {
  await renderSignedInApp();
  await screen.findByText('No bookings yet');
  const otherDevice = await server.signIn(users.employee);

  await otherDevice.createBooking('Aspen', meeting);

  expect(await screen.findAllByText(/Budget review/)).not.toHaveLength(0);
});

it('is offline while a proxy answers for a stopped server', async () => {
  await renderSignedInApp();

  injectFault(/./, { status: 502 });
  setAppState('background');
  setAppState('active');

  expect(await screen.findByText(banner)).toBeOnTheScreen();
});

it('offers a retry when a read times out', async () => {
  shortenRequestTimeout();
  const removeFault = injectFault('GET /me', 'pending');
  await storeSession();
  const { user } = await renderApp();
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  removeFault();
  restoreRequestTimeout();

  await user.press(retryButton);

  expect(await findDashboard()).toBeOnTheScreen();
});

it('stops the spinner of a pull to refresh in flight mode', async () => {
  await renderSignedInApp();
  await screen.findByText('No bookings yet');
  setFlightMode(true);

  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);
});
