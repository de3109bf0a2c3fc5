import { screen } from '@testing-library/react-native';

import { localDateFormat, localTimeFormat } from '@/lib/buildingTime';

import type { RenderedApp } from './renderApp';

/** Sets the date or time field `label` to `value` (YYYY-MM-DD or HH:mm) through the fake picker. */
export async function pickValue(user: RenderedApp['user'], label: string, value: string): Promise<void> {
  await user.press(await screen.findByRole('button', { name: new RegExp(`^${label}, `) }));
  await user.paste(screen.getByLabelText(value.includes(':') ? localTimeFormat : localDateFormat), value);
  // The field's own sheet may have a "Done" button too, which follows the picker's.
  await user.press(screen.getAllByRole('button', { name: 'Done' })[0]!);
}
