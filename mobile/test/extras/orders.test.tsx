import { screen } from '@testing-library/react-native';

import { pickValue, pressButton } from '../support/controlSteps';
import { toOfficeTime, users } from '../support/office';
import { renderSignedInApp, server, setClock } from '../support/renderApp';
import { arrangeOrder } from './extraSteps';

async function cancelBooking(bookingId: string) {
  const host = await server.signIn(users.employee);
  await host.cancelBooking(bookingId);
}

describe('the managers’ orders', () => {
  it('lists the day by delivery time, with totals per item', async () => {
    await arrangeOrder('14:00', '15:00');
    await arrangeOrder('10:00', '11:00', { roomName: 'Birch', quantity: 4 });
    const { user } = await renderSignedInApp('/office-today', users.manager);

    await pressButton(user, '2 to confirm · 0 confirmed');

    expect(await screen.findByText('10 × Coffee')).toBeOnTheScreen();
    const [first, second] = screen.getAllByRole('heading', { name: /^\d\d:\d\d$/ });
    expect(first).toHaveTextContent('10:00');
    expect(second).toHaveTextContent('14:00');
  });

  it('shows a new order live and confirms it', async () => {
    const { user } = await renderSignedInApp('/orders', users.manager);
    await screen.findByText('No orders for this day');
    await arrangeOrder('14:00', '15:00');

    await pressButton(user, 'Confirm: 6 × Coffee, Aspen');

    expect(await screen.findByText('Confirmed')).toBeOnTheScreen();
  });

  it('marks a late cancellation, and does not count it', async () => {
    await cancelBooking((await arrangeOrder('10:00', '11:00')).bookingId);

    await renderSignedInApp('/orders', users.manager);

    expect(await screen.findByText('Cancelled late')).toBeOnTheScreen();
    expect(screen.queryByText('Totals for the day')).not.toBeOnTheScreen();
  });

  it('leaves out an order that was cancelled in time', async () => {
    await cancelBooking((await arrangeOrder('14:00', '15:00')).bookingId);

    await renderSignedInApp('/orders', users.manager);

    expect(await screen.findByText('No orders for this day')).toBeOnTheScreen();
  });

  it('marks the order of a released room', async () => {
    await arrangeOrder('10:00', '11:00');
    await setClock(toOfficeTime('10:15'));

    await renderSignedInApp('/orders', users.manager);

    expect(await screen.findByText('Room released')).toBeOnTheScreen();
  });

  it('shows another day', async () => {
    await arrangeOrder('14:00', '15:00');
    const { user } = await renderSignedInApp('/orders', users.manager);

    await pickValue(user, 'Date', '2027-01-13');

    expect(await screen.findByText('No orders for this day')).toBeOnTheScreen();
  });
});
