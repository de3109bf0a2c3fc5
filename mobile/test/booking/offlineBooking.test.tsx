import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../support/controlSteps';
import { listRequests, setFlightMode } from '../support/network';
import { renderSpaceSheet } from './bookingSteps';

async function confirmBookingInFlightMode() {
  const app = await renderSpaceSheet('Aspen');
  setFlightMode(true);
  await pressButton(app.user, 'Book now');
  await pressButton(app.user, 'Book and check in');
  return app;
}

describe('acceptance check 11: booking in flight mode', () => {
  it('shows the offline toast and saves nothing', async () => {
    const { apiUser } = await confirmBookingInFlightMode();

    expect(await screen.findByText('You’re offline. Nothing was saved.')).toBeOnTheScreen();
    expect(await apiUser.listBookings()).toEqual([]);
  });

  it('does not send the booking after reconnecting', async () => {
    await confirmBookingInFlightMode();
    await screen.findByText('You’re offline. Nothing was saved.');
    const requestCount = listRequests().length;

    setFlightMode(false);
    await waitFor(() => expect(listRequests().slice(requestCount)).toContain('GET /bookings'));

    expect(listRequests()).not.toContain('POST /bookings');
  });
});
