import { MutationObserver } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';

import { callApi } from '@/services/apiClient';
import { queryClient } from '@/services/queryClient';

import { findDashboard } from '../account/signInSteps';
import { pressButton } from '../support/controlSteps';
import { injectFault, listRequests, setServerAvailable } from '../support/network';
import { renderSignedInApp } from '../support/renderApp';
import { restoreRequestTimeout, shortenRequestTimeout } from '../support/requestTimeouts';

/** Stands for any write of the app: they all share the client and the mutation defaults. */
function shareLocation(onSuccess = jest.fn()) {
  const observer = new MutationObserver(queryClient, {
    mutationFn: () => callApi((api) => api.PATCH('/me', { body: { shareLocation: true } })),
    onSuccess,
  });
  return observer.mutate(undefined).catch(() => undefined);
}

it('blocks a write with a toast while the server is down', async () => {
  await renderSignedInApp();
  setServerAvailable(false);
  await screen.findByText('Offline, read only');

  await shareLocation();

  expect(await screen.findByText('You’re offline. Nothing was saved.')).toBeOnTheScreen();
  expect(listRequests()).not.toContain('PATCH /me');
});

it('completes a timed-out write through the Retry toast', async () => {
  const { user, apiUser } = await renderSignedInApp();
  const onSuccess = jest.fn();
  shortenRequestTimeout();
  const removeFault = injectFault('PATCH /me', 'pending');
  await shareLocation(onSuccess);
  removeFault();
  restoreRequestTimeout();

  await pressButton(user, 'Retry');

  await waitFor(() => expect(onSuccess).toHaveBeenCalledTimes(1));
  expect(await apiUser.callApi((api) => api.GET('/me'))).toMatchObject({ shareLocation: true });
});

it('times out when the body of a reply stalls', async () => {
  await renderSignedInApp();
  shortenRequestTimeout();
  injectFault('PATCH /me', 'stalledBody');

  await shareLocation();

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('shows the licence message for an unlicensed type without locking the app', async () => {
  await renderSignedInApp();
  injectFault('PATCH /me', { status: 403, code: 'licence_required' });

  await shareLocation();

  expect(await screen.findByText(/licence doesn’t cover this type of space/)).toBeOnTheScreen();
  expect(await findDashboard()).toBeOnTheScreen();
});

it('returns to sign-in when a write gets a 401', async () => {
  await renderSignedInApp();
  injectFault('PATCH /me', { status: 401, code: 'unauthenticated' });

  await shareLocation();

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
