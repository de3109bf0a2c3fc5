import { screen } from '@testing-library/react-native';

import { arrangeBooking, createRoomRequest } from '../booking/bookingSteps';
import { pressButton } from '../support/controlSteps';
import { injectFault } from '../support/network';
import { toOfficeTime, users } from '../support/office';
import { renderSignedInApp, setClock } from '../support/renderApp';
import { arrangeVisitor, enterContact, jonas, listEmployeeVisitors, markArrived } from './visitorSteps';

function renderReception() {
  return renderSignedInApp('/people?segment=visitors', users.manager);
}

describe('a manager', () => {
  it('sees today’s visitors of every host', async () => {
    await arrangeVisitor();
    await arrangeVisitor({ name: 'Sofia Marin', expectedAt: toOfficeTime('10:00', '2027-01-13') });

    await renderReception();

    expect(await screen.findByText('10:00 · host Emma Visser')).toBeOnTheScreen();
    expect(screen.queryByText('Sofia Marin')).not.toBeOnTheScreen();
  });

  it('marks arrival and departure', async () => {
    await arrangeVisitor();
    const { user } = await renderReception();
    await pressButton(user, 'Mark arrived: Jonas Berg');
    await screen.findByText('On site since 09:00');
    await setClock(toOfficeTime('10:10'));

    await pressButton(user, 'Mark left: Jonas Berg');

    expect(await screen.findByText('09:00–10:10')).toBeOnTheScreen();
  });

  it('undoes a departure from the toast', async () => {
    await markArrived((await arrangeVisitor()).id);
    const { user } = await renderReception();
    await pressButton(user, 'Mark left: Jonas Berg');

    await pressButton(user, 'Undo');

    expect(await screen.findByText('Jonas Berg is on site')).toBeOnTheScreen();
    expect(await screen.findByText('On site since 09:00')).toBeOnTheScreen();
  });

  it('undoes an arrival from the detail', async () => {
    const { id } = await arrangeVisitor();
    await markArrived(id);
    const { user } = await renderSignedInApp(`/visitors/${id}`, users.manager);

    await pressButton(user, 'Undo arrival');

    expect(await screen.findByText('Expected')).toBeOnTheScreen();
  });

  it('sees who is on site, including since yesterday', async () => {
    await markArrived((await arrangeVisitor()).id);
    await arrangeVisitor({ name: 'Sofia Marin', expectedAt: toOfficeTime('10:00', '2027-01-13') });
    await setClock(toOfficeTime('09:00', '2027-01-13'));
    const { user } = await renderReception();

    await pressButton(user, 'On site: 1');

    expect(screen.getByText(/^On site since Tue,? 12 Jan 09:00$/)).toBeOnTheScreen();
    expect(screen.queryByText('Sofia Marin')).not.toBeOnTheScreen();
  });

  it('searches by host, ignoring accents', async () => {
    await arrangeVisitor();
    await arrangeVisitor({ name: 'Sofia Marin' }, users.colleague);
    const { user } = await renderReception();
    await screen.findByText('Jonas Berg');
    await pressButton(user, 'Search');

    await user.paste(screen.getByLabelText('Name, company or host'), 'nunez');

    expect(screen.getByText('Sofia Marin')).toBeOnTheScreen();
    expect(screen.queryByText('Jonas Berg')).not.toBeOnTheScreen();
  });

  it('switches to their own visitors', async () => {
    await arrangeVisitor();
    const { user } = await renderReception();

    await pressButton(user, 'Whole building');
    await user.press(await screen.findByRole('radio', { name: /My visitors/ }));

    expect(await screen.findByText('No visitors coming')).toBeOnTheScreen();
  });

  it('sees that the room of a visitor was released', async () => {
    await arrangeBooking('Aspen', { ...createRoomRequest('10:00', '11:00'), visitors: [jonas] });
    await setClock(toOfficeTime('10:15'));

    await renderReception();

    expect(await screen.findByText('10:00 · host Emma Visser · Room released')).toBeOnTheScreen();
  });

  it('registers a walk-in for a host', async () => {
    const { user } = await renderReception();
    await pressButton(user, 'Add walk-in');
    await enterContact(user, { name: 'Piet Vos' });
    await user.paste(screen.getByLabelText('Who are they here for?'), 'emma');
    await pressButton(user, /Emma Visser/);

    await pressButton(user, 'Register as arrived');

    expect(await screen.findByText('On site since 09:00')).toBeOnTheScreen();
    expect(await listEmployeeVisitors()).toMatchObject([{ name: 'Piet Vos', status: 'arrived' }]);
  });

  it('is asked to choose a host whose name is typed but not selected', async () => {
    const { user } = await renderSignedInApp('/visitors/walk-in', users.manager);
    await enterContact(user, { name: 'Piet Vos' });
    await user.paste(screen.getByLabelText('Who are they here for?'), 'emma');

    await pressButton(user, 'Register as arrived');

    expect(await screen.findByText('Choose the host from the list, or clear the search.')).toBeOnTheScreen();
  });

  it('can retry when the buildings failed to load', async () => {
    await arrangeVisitor();
    const removeFault = injectFault('GET /buildings', { status: 500, code: 'internal_error' });
    const { user } = await renderReception();
    await screen.findByText('This didn’t load');
    removeFault();

    await pressButton(user, 'Retry');

    expect(await screen.findByText('Jonas Berg')).toBeOnTheScreen();
  });
});
