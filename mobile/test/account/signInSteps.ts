import { screen } from '@testing-library/react-native';

import { testPassword } from '../server/DevServer';
import { pressButton } from '../support/controlSteps';
import type { User } from '../support/renderApp';

type Element = ReturnType<typeof screen.getByRole>;

const homeTab = { name: 'Home', selected: true };

export async function submitSignInForm(user: User, email: string, password = testPassword): Promise<void> {
  await user.paste(await screen.findByLabelText('Work e-mail'), email);
  await user.paste(screen.getByLabelText('Password'), password);
  await pressButton(user, 'Sign in');
}

export function findDashboard(): Promise<Element> {
  return screen.findByRole('tab', homeTab);
}

export function queryDashboard(): Element | null {
  return screen.queryByRole('tab', homeTab);
}
