import { screen } from '@testing-library/react-native';

import { arrangeBooking, createRoomRequest } from '../booking/bookingSteps';
import { users } from '../support/office';
import { renderSignedInApp } from '../support/renderApp';

it('offers a way back instead of "Order" in a building without extras', async () => {
  const booking = await arrangeBooking('Willow', createRoomRequest('14:00', '15:00'), users.roomsOnly);

  await renderSignedInApp(`/extras/add?bookingId=${booking.id}`, users.roomsOnly);

  expect(await screen.findByText('No extras here')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Go back' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Order' })).toBeNull();
});
