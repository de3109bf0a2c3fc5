import { act, screen } from '@testing-library/react-native';

import { openBookingConfirmation } from '@/components/booking/bookingNavigation';

import { createRoomRequest, renderSpaceSheet } from '../booking/bookingSteps';
import { arrangeMeeting, waitForScheduledTimes } from '../reminders/reminderSteps';
import { pressButton } from '../support/controlSteps';
import { today, toOfficeTime } from '../support/office';
import { renderSignedInApp, services, setClock } from '../support/renderApp';
import { arrangeTakenSpaces } from './quickBookingSteps';

describe('a room that was just taken', () => {
  /** The draft is for Birch at 14:00, with a title, a delivery at 14:30 and a visitor. */
  async function renderConflict() {
    await arrangeTakenSpaces(['Birch'], createRoomRequest('14:00', '15:00'));
    const app = await renderSignedInApp();
    const space = await app.apiUser.findSpace('Birch');
    const { items } = await app.apiUser.callApi((api) =>
      api.GET('/buildings/{buildingId}/service-items', {
        params: { path: { buildingId: space.buildingId } },
      }),
    );
    const request = {
      ...createRoomRequest('14:00', '15:00', 'Design review'),
      spaceId: space.id,
      extras: [{ serviceItemId: items[0]!.id, quantity: 6, deliverAt: toOfficeTime('14:30') }],
      visitors: [{ name: 'Jonas Berg' }],
    };
    act(() => openBookingConfirmation({ space, request }));
    await pressButton(app.user, 'Confirm');
    return app;
  }

  it('is booked at a free time with its title, extras and visitors', async () => {
    const { user, apiUser } = await renderConflict();

    await pressButton(user, '13:00–14:00');
    await pressButton(user, 'Book Birch at 13:00');

    await screen.findByText('Birch is booked');
    expect(await apiUser.listBookings()).toMatchObject([
      {
        title: 'Design review',
        start: '2027-01-12T12:00:00Z',
        extras: [{ quantity: 6, deliverAt: '2027-01-12T12:30:00Z' }],
        visitors: [{ name: 'Jonas Berg', expectedAt: '2027-01-12T12:00:00Z' }],
      },
    ]);
  });

  it('is replaced by a similar room with its title, extras and visitors', async () => {
    const { user, apiUser } = await renderConflict();

    await pressButton(user, 'Book: Aspen');

    await screen.findByText('Aspen is booked');
    expect(await apiUser.listBookings()).toMatchObject([
      {
        title: 'Design review',
        start: '2027-01-12T13:00:00Z',
        extras: [{ quantity: 6 }],
        visitors: [{ name: 'Jonas Berg' }],
      },
    ]);
  });
});

it('replaces a desk that was just taken by a nearby one', async () => {
  const { user } = await renderSpaceSheet('Desk 1.01');
  await pressButton(user, 'Book now');
  await arrangeTakenSpaces(['Desk 1.01'], { date: today });
  await pressButton(user, 'Book and check in');

  await pressButton(user, 'Book: Desk 1.02');

  expect(await screen.findByText('Desk 1.02 is booked and you’re checked in')).toBeOnTheScreen();
});

describe('a blocked extension', () => {
  beforeEach(async () => {
    await arrangeMeeting();
    await arrangeTakenSpaces(['Aspen'], createRoomRequest('11:00', '12:00'));
  });

  it("offers a room from the meeting's end, under the same title", async () => {
    const { user, apiUser } = await renderSignedInApp();
    await pressButton(user, 'Extend 15 min');

    await pressButton(user, 'Book: Douglas');

    await screen.findByText('Douglas is booked');
    expect((await apiUser.listBookings())[1]).toMatchObject({
      title: 'Salary review',
      start: '2027-01-12T10:00:00Z',
      end: '2027-01-12T10:30:00Z',
    });
  });

  it('offers a room when Extend came from the notification', async () => {
    await renderSignedInApp();
    const [reminder] = await waitForScheduledTimes('10:50');
    await setClock(toOfficeTime('10:50'));

    services.push.fireExtendAction(reminder!);

    expect(await screen.findByRole('button', { name: 'Book: Douglas' })).toBeOnTheScreen();
  });

  it('says so when no other room is free', async () => {
    await arrangeTakenSpaces(['Birch', 'Cedar', 'Douglas'], createRoomRequest('11:00', '12:00'));
    const { user } = await renderSignedInApp();

    await pressButton(user, 'Extend 15 min');

    expect(await screen.findByText('Nothing else is free at that time.')).toBeOnTheScreen();
  });
});
