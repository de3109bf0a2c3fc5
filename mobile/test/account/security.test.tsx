import { screen } from '@testing-library/react-native';

import { ApiUser } from '../server/ApiUser';
import { testPassword } from '../server/DevServer';
import { pressButton } from '../support/controlSteps';
import { users } from '../support/office';
import { renderSignedInApp, server, type User } from '../support/renderApp';

const newPassword = 'three plain words';

async function changePassword(user: User, currentPassword: string): Promise<void> {
  await pressButton(user, 'Change password');
  await user.paste(await screen.findByLabelText('Current password'), currentPassword);
  await user.paste(screen.getByLabelText('New password'), newPassword);
  await pressButton(user, 'Save password');
}

it('changes the password', async () => {
  const { user } = await renderSignedInApp('/settings');

  await changePassword(user, testPassword);

  expect(await screen.findByText('Password changed')).toBeOnTheScreen();
  await expect(ApiUser.signIn(server.url, users.employee.email, newPassword)).resolves.toBeDefined();
});

it('stays on the form after a wrong current password', async () => {
  const { user } = await renderSignedInApp('/settings');

  await changePassword(user, 'wrong');

  expect(await screen.findByText('That password isn’t right.')).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue(newPassword);
});

it('signs out other devices and stays signed in', async () => {
  const otherDevice = await server.signIn(users.employee);
  const { user, apiUser } = await renderSignedInApp('/settings');

  await pressButton(user, 'Sign out other devices');
  await pressButton(user, 'Sign them out');

  expect(await screen.findByText('Your other devices are signed out')).toBeOnTheScreen();
  await expect(otherDevice.listBookings()).rejects.toThrow('returned 401');
  await expect(apiUser.listBookings()).resolves.toEqual([]);
});
