import { screen } from '@testing-library/react-native';

import { arrangeBooking, createRoomRequest, renderSpaceSheet } from '../booking/bookingSteps';
import { pickValue, pressButton } from '../support/controlSteps';
import { toOfficeTime } from '../support/office';
import { renderSignedInApp, server, setClock } from '../support/renderApp';
import { arrangeVisitor, enterContact, jonas, listEmployeeVisitors } from './visitorSteps';

const meeting = createRoomRequest('10:00', '11:00', 'Supplier review');

describe('visitors of a new booking', () => {
  it('lists the visitor as expected in the booking detail', async () => {
    const { user, apiUser } = await renderSpaceSheet('Aspen');
    await pickValue(user, 'Start', '10:00');
    await pressButton(user, 'Add visitors');
    await enterContact(user, jonas);
    await pressButton(user, 'Continue with 1 visitor');
    await pressButton(user, 'Confirm');

    await pressButton(user, /1 visitor/);

    expect(await screen.findByRole('button', { name: 'Jonas Berg' })).toHaveTextContent(/Expected$/);
    expect((await apiUser.listBookings())[0]?.visitors).toMatchObject([
      { ...jonas, expectedAt: '2027-01-12T09:00:00Z' },
    ]);
  });

  it('offers an earlier visitor again', async () => {
    await arrangeVisitor();
    const { user } = await renderSpaceSheet('Aspen');
    await pressButton(user, 'Add visitors');

    await pressButton(user, 'Choose Jonas Berg');
    await pressButton(user, 'Continue with 1 visitor');

    expect(await screen.findByText('Confirm booking')).toBeOnTheScreen();
    expect(screen.getByText('Nordlys · jonas@nordlys.example')).toBeOnTheScreen();
  });

  it('removes a visitor from the confirmation', async () => {
    const { user } = await renderSpaceSheet('Aspen');
    await pressButton(user, 'Add visitors');
    await enterContact(user, jonas);
    await pressButton(user, 'Continue with 1 visitor');

    await pressButton(user, 'Edit visitors');
    await pressButton(user, 'Remove Jonas Berg');
    await pressButton(user, 'Continue without visitors');

    expect(await screen.findByText('Confirm booking')).toBeOnTheScreen();
    expect(screen.queryByText('Jonas Berg')).not.toBeOnTheScreen();
  });

  it('stays on the form while the address is invalid', async () => {
    const { user } = await renderSpaceSheet('Aspen');
    await pressButton(user, 'Add visitors');
    await enterContact(user, { name: 'Jonas Berg', email: 'jonas@nordlys' });

    await pressButton(user, 'Continue with 1 visitor');

    expect(await screen.findByText('Enter an e-mail address such as name@company.com.')).toBeOnTheScreen();
    expect(screen.queryByText('Confirm booking')).not.toBeOnTheScreen();
  });

  it('offers no visitors for a desk', async () => {
    await renderSpaceSheet('Desk 1.01');

    await screen.findByRole('button', { name: 'Book now' });

    expect(screen.queryByRole('button', { name: 'Add visitors' })).not.toBeOnTheScreen();
  });
});

describe('visitors of a saved booking', () => {
  it('adds a visitor and shows when the invitation has been sent', async () => {
    const booking = await arrangeBooking('Aspen', meeting);
    const { user } = await renderSignedInApp('/');
    await pressButton(user, new RegExp(booking.title!));
    await pressButton(user, 'Add visitors');
    await enterContact(user, jonas);

    await pressButton(user, 'Invite');

    expect(await screen.findByText('Nordlys · invitation sent')).toBeOnTheScreen();
    expect(await server.listMail()).toMatchObject([{ recipient: jonas.email }]);
  });

  it('explains an arrival after the meeting beside the field', async () => {
    const booking = await arrangeBooking('Aspen', meeting);
    const { user } = await renderSignedInApp(`/visitors/add?bookingId=${booking.id}`);
    await enterContact(user, jonas);
    await pickValue(user, 'Arrives at', '11:30');

    await pressButton(user, 'Invite');

    expect(await screen.findByText(/^Pick a time before the meeting ends/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Jonas Berg');
  });

  it('takes the visitors along when a released room is booked again', async () => {
    const released = await arrangeBooking('Aspen', { ...meeting, visitors: [jonas] });
    await setClock(toOfficeTime('10:20'));
    const { user } = await renderSignedInApp('/');

    await pressButton(user, /^Book again/);
    expect(await screen.findByText('Jonas Berg')).toBeOnTheScreen();
    await pressButton(user, 'Book and check in');

    await screen.findByText(/Aspen is booked/);
    const [visitor] = await listEmployeeVisitors();
    expect(visitor?.bookingId).not.toBe(released.id);
    expect(visitor).toMatchObject({ status: 'expected', bookingStatus: 'checkedIn' });
  });
});
