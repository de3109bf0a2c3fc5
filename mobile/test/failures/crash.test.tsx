import { screen, waitFor } from '@testing-library/react-native';

import { reportUncaughtErrors } from '@/services/crashReporter';

import { findDashboard } from '../account/signInSteps';
import { pressButton } from '../support/controlSteps';
import { injectFault } from '../support/network';
import { users } from '../support/office';
import { closeApp, renderApp, renderSignedInApp, server, services } from '../support/renderApp';
import { shortenRequestTimeout } from '../support/requestTimeouts';

const errorMessage = `no passkey for ${users.employee.email}`;

/** Opens the Passkeys screen while a service that it calls during render throws. */
async function renderCrashedApp() {
  const findAuthenticator = jest.spyOn(services.passkeys, 'findAuthenticator').mockImplementation(() => {
    throw new RangeError(errorMessage);
  });
  const { user } = await renderSignedInApp('/settings');
  await pressButton(user, 'Passkeys');
  await screen.findByText('Something went wrong');
  findAuthenticator.mockRestore();
  return user;
}

// React logs every error that a boundary catches.
beforeAll(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));

it('restarts on Home and keeps the session', async () => {
  const user = await renderCrashedApp();

  await pressButton(user, 'Restart Alcove');

  expect(await findDashboard()).toBeOnTheScreen();
});

it('signs out for good from the recovery screen', async () => {
  const user = await renderCrashedApp();

  await pressButton(user, 'Sign out and restart');
  await screen.findByRole('button', { name: 'Sign in' });
  await closeApp();
  await renderApp();

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('reports the type and the frames, but not the message', async () => {
  await renderCrashedApp();

  await waitFor(() => expect(server.getLog()).toMatch(/app crashed.*RangeError.*renderWithHooks@\d+:\d+/));
  expect(server.getLog()).not.toContain(users.employee.email);
});

describe('an error outside of rendering', () => {
  function throwUncaughtError(error: Error) {
    const previousHandler = jest.fn();
    jest.spyOn(ErrorUtils, 'getGlobalHandler').mockReturnValue(previousHandler);
    const setHandler = jest.spyOn(ErrorUtils, 'setGlobalHandler').mockImplementation(() => undefined);
    reportUncaughtErrors(server.url);
    setHandler.mock.lastCall?.[0](error, true);
    return previousHandler;
  }

  it('is reported', async () => {
    throwUncaughtError(new SyntaxError(errorMessage));

    await waitFor(() => expect(server.getLog()).toContain('error_type=SyntaxError'));
  });

  it('reaches the previous handler although the server does not answer', async () => {
    shortenRequestTimeout(2500);
    injectFault('POST /crash-reports', 'pending');
    const error = new SyntaxError(errorMessage);

    const previousHandler = throwUncaughtError(error);

    await waitFor(() => expect(previousHandler).toHaveBeenCalledWith(error, true));
  });
});
