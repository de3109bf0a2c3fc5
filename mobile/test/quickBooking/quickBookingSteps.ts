import type { Schemas } from '@/types/api';

import { arrangeBooking } from '../booking/bookingSteps';
import type { ApiUser } from '../server/ApiUser';
import { users } from '../support/office';
import { server } from '../support/renderApp';

export const bookableDeskNames = ['Desk 1.01', 'Desk 1.02', 'Desk 1.03', 'Desk 2.01'];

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
