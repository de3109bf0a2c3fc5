import { screen } from '@testing-library/react-native';

import type { Schemas } from '@/types/api';

import { arrangeBooking } from '../booking/bookingSteps';
import { users } from '../office';
import { server, type RenderedApp } from '../renderApp';
import type { ApiUser } from '../server/ApiUser';

type User = RenderedApp['user'];

export const bookableDeskNames = ['Desk 1.01', 'Desk 1.02', 'Desk 1.03', 'Desk 2.01'];

/** Waits while the button is disabled, as it is until a suggestion or preview has loaded. */
export async function pressEnabledButton(user: User, name: string): Promise<void> {
  await user.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function chooseOption(user: User, chipTitle: string, option: string): Promise<void> {
  await user.press(await screen.findByRole('button', { name: new RegExp(`^${chipTitle}, `) }));
  await user.press(await screen.findByRole('radio', { name: new RegExp(`^${option}`) }));
}

export async function arrangeFavourite(spaceName: string): Promise<void> {
  const apiUser = await server.signIn(users.employee);
  const params = { path: { spaceId: (await apiUser.findSpace(spaceName)).id } };
  await apiUser.callApi((api) => api.PUT('/spaces/{spaceId}/favourite', { params }));
}

/** A colleague books each of `spaceNames`. */
export async function arrangeTakenSpaces(
  spaceNames: string[],
  request: Omit<Schemas['BookingRequest'], 'spaceId'>,
): Promise<void> {
  for (const spaceName of spaceNames) await arrangeBooking(spaceName, request, users.colleague);
}

/** Each booking as "2027-01-18 Desk 1.01". */
export async function listBookedDates(apiUser: ApiUser): Promise<string[]> {
  return (await apiUser.listBookings()).map(({ end, space }) => `${end.slice(0, 10)} ${space.name}`);
}
