import { screen } from '@testing-library/react-native';

import type { Schemas } from '@/types/api';

import { toOfficeTime, users } from '../office';
import { renderSignedInApp, server, type RenderedApp, type SignedInApp } from '../renderApp';

type User = RenderedApp['user'];
type Request = Omit<Schemas['BookingRequest'], 'spaceId'>;

export async function pressButton(user: User, name: string | RegExp): Promise<void> {
  await user.press(await screen.findByRole('button', { name }));
}

export function createRoomRequest(startTime: string, endTime: string, title?: string): Request {
  return { start: toOfficeTime(startTime), end: toOfficeTime(endTime), title };
}

export async function arrangeBooking(
  spaceName: string,
  request: Request,
  account: { email: string } = users.employee,
): Promise<Schemas['Booking']> {
  return (await server.signIn(account)).createBooking(spaceName, request);
}

/** Starts the app on the Map and opens the Space sheet of `spaceName` from the list view. */
export async function renderSpaceSheet(spaceName: string): Promise<SignedInApp> {
  const app = await renderSignedInApp('/map');
  await pressButton(app.user, 'Show as list');
  await pressButton(app.user, new RegExp(`^${spaceName}, `));
  return app;
}
