import { screen } from '@testing-library/react-native';

import { testPassword } from '../server/DevServer';
import { pressButton } from '../support/controlSteps';
import { injectFault, listRequests, setServerAvailable } from '../support/network';
import { users } from '../support/office';
import { closeApp, renderApp, server } from '../support/renderApp';
import { findDashboard, queryDashboard, submitSignInForm } from './signInSteps';

const httpsOnly = { allowedProtocols: ['https:'] } as const;

describe('acceptance check 1: licence check', () => {
  it('shows the no-licence message and no dashboard', async () => {
    const { user } = await renderApp();

    await submitSignInForm(user, users.unlicensed.email);

    expect(await screen.findByText('Your organisation has no active booking licence')).toBeOnTheScreen();
    expect(queryDashboard()).toBeNull();
  });

  it('offers sign-out', async () => {
    const { user } = await renderApp();
    await submitSignInForm(user, users.unlicensed.email);

    await pressButton(user, 'Sign out');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

describe('password sign-in', () => {
  it('opens the dashboard for a licensed user', async () => {
    const { user } = await renderApp();

    await submitSignInForm(user, users.employee.email);

    expect(await findDashboard()).toBeOnTheScreen();
  });

  it('ignores case and spaces in the e-mail address', async () => {
    const { user } = await renderApp();

    await submitSignInForm(user, ' Emma@Example.ORG ');

    expect(await findDashboard()).toBeOnTheScreen();
  });

  it('stays signed in after a restart', async () => {
    const { user } = await renderApp();
    await submitSignInForm(user, users.employee.email);
    await findDashboard();

    await closeApp();
    await renderApp();

    expect(await findDashboard()).toBeOnTheScreen();
  });

  it('keeps the input and shows the refusal for a wrong password', async () => {
    const { user } = await renderApp();

    await submitSignInForm(user, users.employee.email, 'wrong password');

    expect(await screen.findByText('That e-mail or password isn’t right.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Work e-mail')).toHaveDisplayValue(users.employee.email);
  });

  it('names the empty fields and sends nothing', async () => {
    const { user } = await renderApp();

    await pressButton(user, 'Sign in');

    expect(await screen.findByText('Enter your work e-mail.')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
    expect(listRequests()).toEqual([]);
  });

  it('says so when the server is down', async () => {
    const { user } = await renderApp();
    setServerAvailable(false);

    await submitSignInForm(user, users.employee.email, testPassword);

    expect(await screen.findByText('Can’t reach the server. Check your connection.')).toBeOnTheScreen();
  });

  it('replaces a link to a guarded screen', async () => {
    await renderApp('/bookings/any');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

describe('server address', () => {
  it('is asked first when the build has no default', async () => {
    const { user } = await renderApp('/', { allowedProtocols: ['http:'] });

    await user.paste(screen.getByLabelText('Server address'), server.url);
    await pressButton(user, 'Connect');
    await submitSignInForm(user, users.employee.email);

    expect(await findDashboard()).toBeOnTheScreen();
  });

  it('replaces the default, also after a restart', async () => {
    const config = { defaultUrl: 'https://office.example.org', allowedProtocols: ['http:'] } as const;
    const { user } = await renderApp('/', config);

    await pressButton(user, 'Change server, now office.example.org');
    await user.paste(screen.getByLabelText('Server address'), server.url);
    await pressButton(user, 'Connect');
    await screen.findByText(server.url);
    await closeApp();
    await renderApp('/', config);

    expect(screen.getByText(server.url)).toBeOnTheScreen();
  });

  it('must be https where only https is allowed', async () => {
    const { user } = await renderApp('/', httpsOnly);

    await user.paste(screen.getByLabelText('Server address'), server.url);
    await pressButton(user, 'Connect');

    expect(await screen.findByText(/Enter a secure \(https\) address/)).toBeOnTheScreen();
    expect(listRequests()).toEqual([]);
  });

  it('is refused when another kind of server answers', async () => {
    const { user } = await renderApp('/', { allowedProtocols: ['http:'] });
    injectFault('GET /healthz', { status: 200 });

    await user.paste(screen.getByLabelText('Server address'), server.url);
    await pressButton(user, 'Connect');

    expect(await screen.findByText('No Alcove server answers at this address.')).toBeOnTheScreen();
  });
});

it('leads from an unknown link back to the start', async () => {
  const { user } = await renderApp('/no-such-screen');

  await pressButton(user, 'Go to Home');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
