import { act, screen, waitFor } from '@testing-library/react-native';

import { arrangeBooking, createRoomRequest, renderSpaceSheet } from '../booking/bookingSteps';
import { pressButton } from '../support/controlSteps';
import { injectFault, listRequests, waitForEvent } from '../support/network';
import { renderApp, renderSignedInApp, setAppState, storeSession } from '../support/renderApp';
import { restoreRequestTimeout, shortenRequestTimeout } from '../support/requestTimeouts';

const serverError = { status: 500, code: 'internal_error' } as const;
const bookingsRequest = /^GET \/bookings$/;

/** Returns from the background, and leaves the resulting request that matches `pattern` unanswered. */
async function startBackgroundRefetch(pattern: RegExp) {
  const countRequests = () => listRequests().filter((request) => pattern.test(request)).length;
  setAppState('background');
  const previousCount = countRequests();
  injectFault(pattern, 'pending');
  setAppState('active');
  await waitFor(() => expect(countRequests()).toBeGreaterThan(previousCount));
  // The query cache notifies its observers from a zero-delay timer.
  await act(() => new Promise((resolve) => setTimeout(resolve)));
}

describe('during a background refetch', () => {
  it('keeps the message about a booking that does not exist', async () => {
    await renderSignedInApp('/bookings/unknown');
    await screen.findByText('This is no longer available.');

    await startBackgroundRefetch(/^GET \/bookings\/unknown$/);

    expect(screen.getByText('This is no longer available.')).toBeOnTheScreen();
  });

  it('keeps "Retry" on the Dashboard', async () => {
    injectFault(bookingsRequest, serverError);
    await renderSignedInApp();
    await screen.findByText('This didn’t load');

    await startBackgroundRefetch(bookingsRequest);

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it("keeps the Map's availability error", async () => {
    const availabilityRequest = /availability/;
    injectFault(availabilityRequest, serverError);
    await renderSignedInApp('/map');
    await screen.findByText('Couldn’t check what’s free');

    await startBackgroundRefetch(availabilityRequest);

    expect(screen.getByText('Couldn’t check what’s free')).toBeOnTheScreen();
  });

  it('keeps "Reload" for the photos of a space', async () => {
    const photosRequest = /^GET .*\/photos$/;
    injectFault(photosRequest, serverError);
    await renderSpaceSheet('Aspen');
    await screen.findByText('The photos didn’t load.');

    await startBackgroundRefetch(photosRequest);

    expect(screen.getByRole('button', { name: 'Reload' })).toBeOnTheScreen();
  });

  it('keeps "Retry" for the timeline of a space', async () => {
    const timelineRequest = /timeline/;
    injectFault(timelineRequest, serverError);
    await renderSpaceSheet('Aspen');
    await screen.findByRole('button', { name: 'Retry' });

    await startBackgroundRefetch(timelineRequest);

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it("does not replace an error with the previous day's proposal", async () => {
    const suggestionsRequest = /suggestions/;
    const { user } = await renderSignedInApp('/book/desk');
    await screen.findByRole('heading', { name: 'Desk 1.01' });
    injectFault(suggestionsRequest, serverError);
    await pressButton(user, 'Tomorrow');
    await screen.findByText('This didn’t load');

    await startBackgroundRefetch(suggestionsRequest);

    expect(screen.getByText('This didn’t load')).toBeOnTheScreen();
    expect(screen.queryByText(/^Desk 1\./)).toBeNull();
  });
});

it('replaces an error when a background refetch succeeds', async () => {
  const removeFault = injectFault(bookingsRequest, serverError);
  await renderSignedInApp();
  await screen.findByText('This didn’t load');
  removeFault();

  await arrangeBooking('Aspen', createRoomRequest('10:00', '11:00', 'Planning'));

  expect(await screen.findByText('Planning')).toBeOnTheScreen();
});

it('shows the loading state after "Retry"', async () => {
  injectFault(bookingsRequest, serverError);
  const { user } = await renderSignedInApp();
  await screen.findByText('This didn’t load');
  injectFault(bookingsRequest, 'pending');

  await pressButton(user, 'Retry');

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('shows a booking that is made while the first reply is in transit', async () => {
  const removeFault = injectFault(bookingsRequest, async () => {
    removeFault();
    await waitForEvent('ready');
    await arrangeBooking('Aspen', createRoomRequest('10:00', '11:00', 'Planning'));
    await waitForEvent('bookingChanged');
  });

  await renderSignedInApp();

  expect(await screen.findByText('Planning')).toBeOnTheScreen();
});

it('shows the loading state after "Retry" in the toast of a timeout', async () => {
  shortenRequestTimeout();
  injectFault('GET /me', 'pending');
  await storeSession();
  const { user } = await renderApp();
  await screen.findByText('This didn’t load');
  restoreRequestTimeout();

  await pressButton(user, 'Retry');

  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
});
