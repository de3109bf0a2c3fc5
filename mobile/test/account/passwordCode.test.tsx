import { screen } from '@testing-library/react-native';

import { ApiUser } from '../server/ApiUser';
import { pressButton } from '../support/controlSteps';
import { injectFault } from '../support/network';
import { users } from '../support/office';
import { renderApp, server, type User } from '../support/renderApp';
import { findDashboard } from './signInSteps';

const { email } = users.employee;
const newPassword = 'three plain words';

async function renderRequestScreen(typedEmail = email): Promise<User> {
  const { user } = await renderApp();
  await user.paste(await screen.findByLabelText('Work e-mail'), typedEmail);
  await pressButton(user, 'First time, or forgot your password?');
  return user;
}

async function renderResetScreen(typedEmail = email): Promise<User> {
  const user = await renderRequestScreen(typedEmail);
  await pressButton(user, 'Send me a code');
  await screen.findByLabelText('Code');
  return user;
}

async function readNewestCode(): Promise<string> {
  const mail = (await server.listMail()).at(-1);
  return /^ {4}(\S+)/m.exec(mail!.rawMessage)![1]!;
}

async function submitResetForm(user: User, code: string, password = newPassword): Promise<void> {
  await user.paste(await screen.findByLabelText('Code'), code);
  await user.paste(screen.getByLabelText('New password'), password);
  await pressButton(user, 'Save and sign in');
}

it('sets the password with a mailed code and signs in', async () => {
  const user = await renderResetScreen();

  await submitResetForm(user, await readNewestCode());

  expect(await findDashboard()).toBeOnTheScreen();
  await expect(ApiUser.signIn(server.url, email, newPassword)).resolves.toBeDefined();
});

it('shows the same screen for an address without an account', async () => {
  await renderResetScreen('nobody@example.org');

  expect(screen.getByText(/^If nobody@example.org has an account/)).toBeOnTheScreen();
  expect(await server.listMail()).toEqual([]);
});

it('keeps the input after a wrong code', async () => {
  const user = await renderResetScreen();

  await submitResetForm(user, '0000-0000');

  expect(await screen.findByText('That code isn’t right, or it has expired.')).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue(newPassword);
});

it.each([
  ['short', 'Use at least 10 characters.'],
  ['x'.repeat(73), 'That password is too long. Choose a shorter one.'],
])('explains why the password %s is refused', async (password, message) => {
  const user = await renderResetScreen();

  await submitResetForm(user, await readNewestCode(), password);

  expect(await screen.findByRole('alert')).toHaveTextContent(message);
});

it('sends a new code on request', async () => {
  const user = await renderResetScreen();
  const firstCode = await readNewestCode();

  await pressButton(user, 'Send a new code');

  await screen.findByText('Use the code in the newest e-mail.');
  expect(await readNewestCode()).not.toBe(firstCode);
});

it('refers to the office manager when the server cannot send mail, and takes their code', async () => {
  injectFault('POST /auth/code', { status: 409, code: 'mail_unavailable' });
  const user = await renderRequestScreen();

  await pressButton(user, 'Send me a code');

  expect(await screen.findByText(/can’t send e-mail. Ask your office manager for a code/)).toBeOnTheScreen();
  await pressButton(user, 'I have a code');
  expect(await screen.findByText(`Enter the code you were given for ${email}.`)).toBeOnTheScreen();
});

it('asks for the e-mail address before it takes a code', async () => {
  const user = await renderRequestScreen('');

  await pressButton(user, 'I have a code');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter your work e-mail.');
  expect(screen.queryByLabelText('Code')).toBeNull();
});
