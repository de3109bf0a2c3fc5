import { screen } from '@testing-library/react-native';

import { pickValue, pressButton } from '../support/controlSteps';
import { listRequests, waitForSubscription } from '../support/network';
import { toOfficeTime, users } from '../support/office';
import { renderSignedInApp, server } from '../support/renderApp';
import { findSpace, showSpaceList } from './mapSteps';

async function renderList() {
  const app = await renderSignedInApp('/map');
  await showSpaceList(app.user);
  await findSpace('Aspen');
  return app;
}

function listSpaceNames() {
  return screen.getAllByText(/^(Aspen|Birch|Cedar|(Desk|Locker) [\d.]+)$/).map((text) => text.props.children);
}

it('filters by type', async () => {
  const { user } = await renderList();

  await pressButton(user, 'All types');
  await user.press(screen.getByRole('radio', { name: 'Lockers' }));

  expect(listSpaceNames()).toEqual(['Locker 11', 'Locker 12']);
  expect(screen.getByText('2 lockers free')).toBeOnTheScreen();
});

it('filters by capacity', async () => {
  const { user } = await renderList();

  await pressButton(user, 'Filters');
  await pressButton(user, '4 or more');
  await pressButton(user, 'Show 2 spaces');

  expect(listSpaceNames()).toEqual(['Aspen', 'Birch']);
});

it('requires every chosen piece of equipment', async () => {
  const { user } = await renderList();

  await pressButton(user, 'Filters');
  await pressButton(user, 'Monitor');
  await pressButton(user, 'Standing desk');

  expect(listSpaceNames()).toEqual(['Desk 1.02']);
});

it('offers to clear filters that match nothing', async () => {
  const { user } = await renderList();
  await pressButton(user, 'Filters');
  await pressButton(user, 'Monitor');
  await pressButton(user, 'Whiteboard');
  await pressButton(user, 'Show 0 spaces');

  await pressButton(user, 'Clear filters');

  expect(listSpaceNames()).toHaveLength(9);
});

it('hides what the organisation has no licence for', async () => {
  const { user } = await renderSignedInApp('/map', users.roomsOnly);

  await showSpaceList(user);

  expect(await findSpace('Willow')).toBeOnTheScreen();
  expect(screen.queryByText('Desk 0.01')).toBeNull();
  expect(screen.queryByRole('button', { name: 'All types' })).toBeNull();
  expect(screen.queryByRole('button', { name: 'Find my desk' })).toBeNull();
});

describe('time window', () => {
  async function bookAspenAsColleague(date?: string) {
    const colleague = await server.signIn(users.colleague);
    await colleague.createBooking('Aspen', {
      start: toOfficeTime('14:00', date),
      end: toOfficeTime('15:00', date),
    });
  }

  it('colours another time of the day without a request', async () => {
    await bookAspenAsColleague();
    const { user } = await renderList();
    await pressButton(user, 'Now–10:00, change time');
    await pickValue(user, 'Start', '14:00');
    await waitForSubscription();
    const requestCount = listRequests().length;

    await pressButton(user, 'Show availability');

    expect(await findSpace('Aspen', 'Booked until 15:00')).toBeOnTheScreen();
    expect(screen.getByText('Today 14:00–15:00')).toBeOnTheScreen();
    expect(listRequests()).toHaveLength(requestCount);
  });

  it('loads another date', async () => {
    await bookAspenAsColleague('2027-01-13');
    const { user } = await renderList();

    await pressButton(user, /change time/);
    await pickValue(user, 'Date', '2027-01-13');
    await pickValue(user, 'End', '17:00');
    await pressButton(user, 'Show availability');

    expect(await findSpace('Aspen', 'Booked from 14:00')).toBeOnTheScreen();
  });

  it('refuses a window in the past', async () => {
    const { user } = await renderList();

    await pressButton(user, /change time/);
    await pickValue(user, 'Start', '07:00');

    expect(screen.getByRole('alert')).toHaveTextContent('That time has passed. Pick a later one.');
    expect(screen.getByRole('button', { name: 'Show availability' })).toBeDisabled();
  });
});
