import { screen } from '@testing-library/react-native';

import type { RenderedApp } from './renderApp';
import { testPassword } from './server/DevServer';

type Element = ReturnType<typeof screen.getByRole>;

const homeTab = { name: 'Home', selected: true };

export async function submitSignInForm(
  user: RenderedApp['user'],
  email: string,
  password = testPassword,
): Promise<void> {
  await user.paste(await screen.findByLabelText('Work e-mail'), email);
  await user.paste(screen.getByLabelText('Password'), password);
  await user.press(screen.getByRole('button', { name: 'Sign in' }));
}

export function findDashboard(): Promise<Element> {
  return screen.findByRole('tab', homeTab);
}

export function queryDashboard(): Element | null {
  return screen.queryByRole('tab', homeTab);
}
