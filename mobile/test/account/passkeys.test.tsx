import { screen, waitFor } from '@testing-library/react-native';

import { testPassword } from '../server/DevServer';
import { pressButton } from '../support/controlSteps';
import { listRequests } from '../support/network';
import { users } from '../support/office';
import { renderApp, renderSignedInApp, server, services, type User } from '../support/renderApp';
import { findDashboard } from './signInSteps';

async function submitPasskeyForm(user: User, password = testPassword): Promise<void> {
  await pressButton(user, 'Add a passkey');
  await user.paste(await screen.findByLabelText('Passkey name'), 'Work phone');
  await user.paste(screen.getByLabelText('Password'), password);
  await pressButton(user, 'Create passkey');
}

/** Registers a passkey of the fake device through the API. */
async function arrangePasskey() {
  const apiUser = await server.signIn(users.employee);
  const body = { password: testPassword };
  const { publicKey } = await apiUser.callApi((api) => api.POST('/me/passkeys/options', { body }));
  const result = await services.passkeys.findAuthenticator(server.url)!.createCredential(publicKey);
  if ('failure' in result) throw new Error(`createCredential failed: ${result.failure}`);
  await apiUser.callApi((api) => api.POST('/me/passkeys', { body: { name: 'Work phone', ...result } }));
}

describe('managing passkeys', () => {
  it('adds a passkey from Settings and lists it', async () => {
    const { user } = await renderSignedInApp('/settings');
    await pressButton(user, 'Passkeys');
    await screen.findByText('No passkeys yet');

    await submitPasskeyForm(user);

    expect(await screen.findByText('Added 12 Jan 2027')).toBeOnTheScreen();
    expect(screen.getByText('Work phone')).toBeOnTheScreen();
  });

  it('shows a wrong password beside its field', async () => {
    const { user } = await renderSignedInApp('/passkeys');

    await submitPasskeyForm(user, 'wrong');

    expect(await screen.findByText('That password isn’t right.')).toBeOnTheScreen();
  });

  it('says that the phone already has a passkey', async () => {
    await arrangePasskey();
    const { user } = await renderSignedInApp('/passkeys');

    await submitPasskeyForm(user);

    expect(await screen.findByText('This phone already has a passkey for your account.')).toBeOnTheScreen();
  });

  it('removes a passkey after confirmation', async () => {
    await arrangePasskey();
    const { user } = await renderSignedInApp('/passkeys');

    await pressButton(user, 'Remove Work phone');
    await pressButton(user, 'Remove passkey');

    expect(await screen.findByText('No passkeys yet')).toBeOnTheScreen();
  });

  it('lists passkeys on a phone that cannot add one', async () => {
    await arrangePasskey();
    services.passkeys.isSupported = false;

    await renderSignedInApp('/passkeys');

    expect(await screen.findByText('Work phone')).toBeOnTheScreen();
    expect(screen.getByText(/^You can’t add a passkey/)).toBeOnTheScreen();
  });
});

describe('signing in with a passkey', () => {
  it('opens the dashboard without an e-mail address', async () => {
    await arrangePasskey();
    const { user } = await renderApp();

    await pressButton(user, 'Use a passkey');

    expect(await findDashboard()).toBeOnTheScreen();
  });

  it('says how to get a passkey when the phone has none', async () => {
    const { user } = await renderApp();

    await pressButton(user, 'Use a passkey');

    expect(await screen.findByText(/^No passkey found/)).toBeOnTheScreen();
  });

  it('shows no error when the user cancels', async () => {
    services.passkeys.failure = 'cancelled';
    const { user } = await renderApp();

    await pressButton(user, 'Use a passkey');

    await waitFor(() => expect(listRequests()).toContain('POST /auth/passkey/options'));
    await screen.findByRole('button', { name: 'Use a passkey', busy: false });
    expect(screen.getAllByText(/passkey/i)).toHaveLength(1);
  });

  it('is not offered on a phone without passkeys', async () => {
    services.passkeys.isSupported = false;

    await renderApp();

    await screen.findByRole('button', { name: 'Sign in' });
    expect(screen.queryByRole('button', { name: 'Use a passkey' })).toBeNull();
  });
});
