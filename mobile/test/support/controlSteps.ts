import { screen } from '@testing-library/react-native';

import { localDateFormat, localTimeFormat } from '@/lib/buildingTime';

import type { User } from './renderApp';

export async function pressButton(user: User, name: string | RegExp): Promise<void> {
  await user.press(await screen.findByRole('button', { name }));
}

/** Waits while the button is disabled, as it is until a suggestion or preview has loaded. */
export async function pressEnabledButton(user: User, name: string): Promise<void> {
  await user.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function chooseOption(user: User, chipTitle: string, option: string): Promise<void> {
  await user.press(await screen.findByRole('button', { name: new RegExp(`^${chipTitle}, `) }));
  await user.press(await screen.findByRole('radio', { name: new RegExp(`^${option}`) }));
}

/** Sets the date or time field `label` to `value` (YYYY-MM-DD or HH:mm) through the fake picker. */
export async function pickValue(user: User, label: string, value: string): Promise<void> {
  await user.press(await screen.findByRole('button', { name: new RegExp(`^${label}, `) }));
  await user.paste(screen.getByLabelText(value.includes(':') ? localTimeFormat : localDateFormat), value);
  // The field's own sheet may have a "Done" button too, which follows the picker's.
  await user.press(screen.getAllByRole('button', { name: 'Done' })[0]!);
}
