import { screen } from '@testing-library/react-native';

import { arrangeBooking, createRoomRequest, renderSpaceSheet } from '../booking/bookingSteps';
import { pressButton } from '../support/controlSteps';
import { users } from '../support/office';
import { server } from '../support/renderApp';

const meeting = createRoomRequest('14:00', '15:00');

async function closeAspen() {
  const manager = await server.signIn(users.manager);
  const params = { path: { spaceId: (await manager.findSpace('Aspen')).id } };
  await manager.callApi((api) => api.PUT('/spaces/{spaceId}/closed', { params, body: { closed: true } }));
}

async function listEmployeeBookings() {
  return (await server.signIn(users.employee)).listBookings();
}

describe('a manager on the Space sheet', () => {
  it('cancels a booking from the timeline', async () => {
    await arrangeBooking('Aspen', meeting);
    const { user } = await renderSpaceSheet('Aspen', users.manager);

    await pressButton(user, 'Cancel booking 14:00–15:00');
    await pressButton(user, 'Yes, cancel it');

    expect(await screen.findByText('No more bookings on this day')).toBeOnTheScreen();
    expect(await listEmployeeBookings()).toEqual([]);
  });

  it('closes a space, which cancels its bookings', async () => {
    await arrangeBooking('Aspen', meeting);
    const { user } = await renderSpaceSheet('Aspen', users.manager);

    await pressButton(user, 'Close this space');
    await pressButton(user, 'Yes, close it');

    expect(await screen.findByRole('button', { name: 'Reopen this space' })).toBeOnTheScreen();
    expect(await listEmployeeBookings()).toEqual([]);
  });

  it('reopens a space', async () => {
    await closeAspen();
    const { user } = await renderSpaceSheet('Aspen', users.manager);

    await pressButton(user, 'Reopen this space');

    expect(await screen.findByRole('button', { name: 'Book now' })).toBeOnTheScreen();
  });

  it('cannot reopen a space that an import retired', async () => {
    await renderSpaceSheet('Desk 1.04', users.manager);

    expect(await screen.findByText(/only a new import can bring it back/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Reopen this space' })).not.toBeOnTheScreen();
  });
});

describe('an employee on the Space sheet', () => {
  it('has no manager actions', async () => {
    await arrangeBooking('Aspen', meeting, users.colleague);
    await renderSpaceSheet('Aspen');

    await screen.findByText('14:00–15:00');

    expect(screen.queryByRole('button', { name: /Cancel booking|Close this space/ })).not.toBeOnTheScreen();
  });

  it('sees a closure live', async () => {
    await renderSpaceSheet('Aspen');
    await screen.findByRole('button', { name: 'Book now' });

    await closeAspen();

    expect(await screen.findByText('This space can’t be booked at the moment.')).toBeOnTheScreen();
  });
});
