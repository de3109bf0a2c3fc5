import { screen } from '@testing-library/react-native';

import type { Schemas } from '@/types/api';

import { createRoomRequest } from '../booking/bookingSteps';
import { pressButton } from '../support/controlSteps';
import { users } from '../support/office';
import { server, type User } from '../support/renderApp';

export async function addSixCoffees(user: User): Promise<void> {
  await pressButton(user, 'Add Coffee');
  await user.paste(screen.getByLabelText('Coffee'), '6');
}

/** Books a room for the employee today, with coffee at its start. */
export async function arrangeOrder(
  startTime: string,
  endTime: string,
  { roomName = 'Aspen', quantity = 6 } = {},
): Promise<Schemas['Extra']> {
  const host = await server.signIn(users.employee);
  const params = { path: { buildingId: (await host.findSpace(roomName)).buildingId } };
  const { items } = await host.callApi((api) => api.GET('/buildings/{buildingId}/service-items', { params }));
  const booking = await host.createBooking(roomName, {
    ...createRoomRequest(startTime, endTime),
    extras: items.filter(({ key }) => key === 'coffee').map(({ id }) => ({ serviceItemId: id, quantity })),
  });
  const order = booking.extras?.[0];
  if (!order) throw new Error(`booking ${booking.id} has no extras`);
  return order;
}

export async function confirmOrder({ id, version }: Schemas['Extra']): Promise<void> {
  const manager = await server.signIn(users.manager);
  await manager.callApi((api) =>
    api.POST('/extras/{extraId}/confirm', { params: { path: { extraId: id } }, body: { version } }),
  );
}
