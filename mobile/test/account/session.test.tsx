import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { signOut } from '@/hooks/useAuth';
import { queryClient } from '@/services/queryClient';

import { injectFault, listRequests, setFlightMode } from '../support/network';
import { toOfficeTime, users } from '../support/office';
import {
  closeApp,
  renderApp,
  renderSignedInApp,
  setAppState,
  setClock,
  storeSession,
} from '../support/renderApp';
import { readStorage, waitForStoredText } from '../support/storage';
import { findDashboard, queryDashboard, submitSignInForm } from './signInSteps';

const signedOutMessage = 'You’ve been signed out. Please sign in again.';

describe('revoked token', () => {
  it('leads to a sign-in that works when the app opens', async () => {
    const apiUser = await storeSession();
    await apiUser.callApi((api) => api.POST('/auth/signout'));
    const { user } = await renderApp();
    await screen.findByText(signedOutMessage);

    await submitSignInForm(user, users.employee.email);

    expect(await findDashboard()).toBeOnTheScreen();
    expect(screen.queryByText(signedOutMessage)).toBeNull();
  });

  it('returns an open app to sign-in', async () => {
    const { apiUser } = await renderSignedInApp();

    await apiUser.callApi((api) => api.POST('/auth/signout'));

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(queryDashboard()).toBeNull();
  });

  it('erases the stored cache', async () => {
    const { apiUser } = await renderSignedInApp();
    await waitForStoredText(users.employee.displayName);

    await apiUser.callApi((api) => api.POST('/auth/signout'));

    await waitFor(async () => expect(await readStorage()).not.toContain(users.employee.displayName));
  });
});

describe('sign-out', () => {
  it('revokes the token on the server', async () => {
    const { apiUser } = await renderSignedInApp();

    act(signOut);

    await waitFor(() => expect(apiUser.listBookings()).rejects.toThrow('401'));
  });

  it('erases the cache and the token from memory and storage', async () => {
    const { apiUser } = await renderSignedInApp();
    await waitForStoredText(users.employee.displayName);

    act(signOut);

    await waitFor(async () => expect(await AsyncStorage.getItem('queryCache')).toBeNull());
    expect(await readStorage()).not.toContain(users.employee.displayName);
    expect(await readStorage()).not.toContain(apiUser.session.token);
    expect(queryClient.getQueriesData({}).filter(([, data]) => data !== undefined)).toEqual([]);
  });

  it('works in flight mode', async () => {
    await renderSignedInApp();
    setFlightMode(true);

    act(signOut);

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

it('does not show one user the stored cache of another', async () => {
  await renderSignedInApp();
  await waitForStoredText(users.employee.displayName);
  await closeApp();
  await storeSession(users.colleague);
  setFlightMode(true);

  await renderApp();

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  expect(queryDashboard()).toBeNull();
});

describe('licence', () => {
  it('locks the app when it expires', async () => {
    await renderSignedInApp('/', users.roomsOnly);
    setAppState('background');

    await setClock(toOfficeTime('09:00', '2027-02-02'));
    setAppState('active');

    expect(await screen.findByText('Your organisation has no active booking licence')).toBeOnTheScreen();
  });

  it('is checked again after a 403', async () => {
    injectFault('GET /bookings', { status: 403, code: 'no_active_licence' });

    await renderSignedInApp();

    await waitFor(() =>
      expect(listRequests().filter((request) => request === 'GET /me').length).toBeGreaterThan(1),
    );
  });
});
