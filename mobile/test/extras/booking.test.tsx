import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { arrangeBooking, createRoomRequest, renderSpaceSheet } from '../booking/bookingSteps';
import { pickValue, pressButton } from '../support/controlSteps';
import { injectFault } from '../support/network';
import { toOfficeTime } from '../support/office';
import { renderSignedInApp, setClock } from '../support/renderApp';
import { enterContact, jonas } from '../visitors/visitorSteps';
import { addSixCoffees, arrangeOrder, confirmOrder } from './extraSteps';

async function expectRow(title: string, content: RegExp) {
  await waitFor(() => expect(screen.getByRole('button', { name: title })).toHaveTextContent(content));
}

describe('extras of a new booking', () => {
  it('acceptance check 5: lists 6 coffees as requested and the visitor as expected', async () => {
    const { user, apiUser } = await renderSpaceSheet('Aspen');
    await pickValue(user, 'Start', '10:00');
    await pressButton(user, 'Add extras');
    await addSixCoffees(user);
    await pressButton(user, 'Continue with 1 extra');
    await pressButton(user, 'Add visitors');
    await enterContact(user, jonas);
    await pressButton(user, 'Continue with 1 visitor');
    await pressButton(user, 'Confirm');

    await pressButton(user, /1 visitor/);

    await expectRow('6 × Coffee', /Delivery at 10:00.*Requested/);
    await expectRow('Jonas Berg', /Expected/);
    expect((await apiUser.listBookings())[0]?.extras).toMatchObject([{ quantity: 6, status: 'requested' }]);
  });

  it('names the allowed times and does not continue with a delivery after the end', async () => {
    const { user } = await renderSpaceSheet('Aspen');
    await pickValue(user, 'Start', '14:00');
    await pressButton(user, 'Add extras');
    await addSixCoffees(user);

    await pickValue(user, 'Deliver Coffee at', '15:30');

    expect(await screen.findByText('Pick a time from 12:00 to 15:00.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue with 1 extra' })).toBeDisabled();
  });

  it('moves a chosen delivery time with the start', async () => {
    const { user } = await renderSpaceSheet('Aspen');
    await pickValue(user, 'Start', '14:00');
    await pressButton(user, 'Add extras');
    await addSixCoffees(user);
    await pickValue(user, 'Deliver Coffee at', '13:45');
    await pressButton(user, 'Continue with 1 extra');

    await pressButton(user, /14:00–15:00/);
    await pickValue(user, 'Start', '16:00');
    await pressButton(user, 'Done');

    expect(await screen.findByText('Delivery at 15:45')).toBeOnTheScreen();
  });
});

describe('extras of a saved booking', () => {
  it('keeps the selection after a failed order', async () => {
    const booking = await arrangeBooking('Aspen', createRoomRequest('14:00', '15:00'));
    const { user, apiUser } = await renderSignedInApp(`/bookings/${booking.id}`);
    await pressButton(user, 'Add extras');
    await addSixCoffees(user);
    const removeFault = injectFault(/^POST .+\/extras/, { status: 500, code: 'internal_error' });
    await pressButton(user, 'Order 1 extra');
    await screen.findByText('The server ran into a problem. Please try again.');
    removeFault();

    await pressButton(user, 'Order 1 extra');

    await expectRow('6 × Coffee', /Requested/);
    expect((await apiUser.getBooking(booking.id)).extras).toHaveLength(1);
  });

  it('offers no extras in a building without a catalogue', async () => {
    const booking = await arrangeBooking('Sequoia', createRoomRequest('18:00', '19:00'));

    await renderSignedInApp(`/extras/add?bookingId=${booking.id}`);

    expect(await screen.findByText('No extras here')).toBeOnTheScreen();
  });

  it('shows a confirmation live', async () => {
    const order = await arrangeOrder('14:00', '15:00');
    await renderSignedInApp(`/bookings/${order.bookingId}`);
    await expectRow('6 × Coffee', /Requested/);

    await confirmOrder(order);

    await expectRow('6 × Coffee', /Confirmed/);
  });

  it('returns a changed order to requested', async () => {
    const order = await arrangeOrder('14:00', '15:00');
    await confirmOrder(order);
    const { user } = await renderSignedInApp(`/bookings/${order.bookingId}`);
    await pressButton(user, /6 × Coffee/);

    await pressButton(user, 'More: Coffee');
    await pressButton(user, 'Save');

    await expectRow('7 × Coffee', /Requested/);
  });

  it('cancels an order', async () => {
    const order = await arrangeOrder('14:00', '15:00');
    const { user } = await renderSignedInApp(`/bookings/${order.bookingId}`);
    await pressButton(user, /6 × Coffee/);

    await pressButton(user, 'Cancel order');
    await pressButton(user, 'Yes, cancel it');

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });

  it('shows "Contact facilities" with their address within 2 hours of delivery', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const order = await arrangeOrder('10:00', '11:00');
    const { user } = await renderSignedInApp(`/bookings/${order.bookingId}`);

    await pressButton(user, /6 × Coffee/);
    await pressButton(user, /Send e-mail/);

    expect(screen.getByText('Contact facilities')).toBeOnTheScreen();
    expect(openUrl).toHaveBeenCalledWith(
      expect.stringMatching(/^mailto:facilities@example\.org\?subject=6%20/),
    );
  });

  it('refuses to move the booking away from a locked delivery', async () => {
    const order = await arrangeOrder('10:00', '11:00');
    const { user } = await renderSignedInApp(`/bookings/${order.bookingId}`);
    await pressButton(user, 'Edit booking');
    await pickValue(user, 'Start', '15:00');

    await pressButton(user, 'Save');

    expect(await screen.findByText(/^Contact facilities/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send e-mail' })).toBeOnTheScreen();
  });

  it('lets the host cancel a locked order after the room was released', async () => {
    const order = await arrangeOrder('10:00', '11:00');
    const { user } = await renderSignedInApp(`/bookings/${order.bookingId}`);
    await setClock(toOfficeTime('10:15'));

    await pressButton(user, /6 × Coffee/);
    await pressButton(user, 'Yes, cancel it');

    expect(await screen.findByText('Cancelled late')).toBeOnTheScreen();
  });
});
