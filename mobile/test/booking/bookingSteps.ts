import type { Schemas } from '@/types/api';

import { openSpaceFromList } from '../map/mapSteps';
import { toOfficeTime, users } from '../support/office';
import { renderSignedInApp, server, type SignedInApp } from '../support/renderApp';

type Request = Omit<Schemas['BookingRequest'], 'spaceId'>;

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
export async function renderSpaceSheet(spaceName: string, account?: { email: string }): Promise<SignedInApp> {
  const app = await renderSignedInApp('/map', account);
  await openSpaceFromList(app.user, spaceName);
  return app;
}
