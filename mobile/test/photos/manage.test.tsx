import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { renderSpaceSheet } from '../booking/bookingSteps';
import { openSpaceFromList } from '../map/mapSteps';
import { pressButton } from '../support/controlSteps';
import { injectFault } from '../support/network';
import { users } from '../support/office';
import { renderSignedInApp, server } from '../support/renderApp';
import { arrangePhoto, listPhotos } from './photoSteps';

it('offers deletion in the viewer only for an own photo', async () => {
  await arrangePhoto('Aspen', users.employee);
  await arrangePhoto('Aspen', users.colleague);
  const { user } = await renderSpaceSheet('Aspen');
  await pressButton(user, 'Photo 1 of 2: Aspen');
  expect(screen.queryByRole('button', { name: /^(Delete|Hide) photo/ })).not.toBeOnTheScreen();

  await pressButton(user, 'Next photo');

  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Delete photo' })).toBeOnTheScreen();
});

it('deletes an own photo after confirmation', async () => {
  await arrangePhoto('Aspen', users.employee);
  const { user, apiUser } = await renderSpaceSheet('Aspen');

  await pressButton(user, 'Photo 1 of 1: Aspen');
  await pressButton(user, 'Delete photo');
  await pressButton(user, /^Delete$/);

  await waitFor(() => expect(screen.queryByRole('button', { name: /^Photo 1/ })).not.toBeOnTheScreen());
  expect(await listPhotos(apiUser, 'Aspen')).toEqual([]);
});

it('removes a photo from an open sheet when a manager hides it', async () => {
  await arrangePhoto('Aspen', users.colleague);
  const { id: photoId } = (await listPhotos(await server.signIn(users.colleague), 'Aspen'))[0]!;
  const manager = await server.signIn(users.manager);
  await renderSpaceSheet('Aspen');
  await screen.findByRole('button', { name: 'Photo 1 of 1: Aspen' });

  await manager.callApi((api) =>
    api.PATCH('/photos/{photoId}', { params: { path: { photoId } }, body: { hidden: true } }),
  );

  await waitFor(() => expect(screen.queryByRole('button', { name: /^Photo 1/ })).not.toBeOnTheScreen());
});

it('reloads photos that failed to load', async () => {
  await arrangePhoto('Aspen', users.colleague);
  const removeFault = injectFault(/^GET .*\/photos$/, { status: 500, code: 'internal_error' });
  const { user } = await renderSpaceSheet('Aspen');
  await screen.findByText('The photos didn’t load.');

  removeFault();
  await pressButton(user, 'Reload');

  expect(await screen.findByRole('button', { name: 'Photo 1 of 1: Aspen' })).toBeOnTheScreen();
});

it('clears the image caches on sign-out', async () => {
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');
  const clearMemoryCache = jest.spyOn(Image, 'clearMemoryCache');
  const { user } = await renderSignedInApp('/settings');

  await pressButton(user, /^Sign out$/);
  await pressButton(user, 'Yes, sign out');

  expect(clearDiskCache).toHaveBeenCalled();
  expect(clearMemoryCache).toHaveBeenCalled();
});

describe('a manager', () => {
  beforeEach(() => arrangePhoto('Aspen', users.colleague));

  it('hides a photo from employees on the review screen', async () => {
    const { user } = await renderSignedInApp('/office-today', users.manager);
    await pressButton(user, /^Photos/);
    await screen.findByText(`${users.colleague.displayName} · Today`);

    await pressButton(user, 'Hide photo of Aspen');

    expect(await screen.findByText('Hidden')).toBeOnTheScreen();
    expect(await listPhotos(await server.signIn(users.employee), 'Aspen')).toEqual([]);
  });

  it('unhides a photo', async () => {
    const { user } = await renderSignedInApp('/photos', users.manager);
    await pressButton(user, 'Hide photo of Aspen');

    await pressButton(user, 'Unhide photo of Aspen');

    await screen.findByText('Photo visible again');
    expect(await listPhotos(await server.signIn(users.employee), 'Aspen')).toHaveLength(1);
  });

  it('hides a photo from the viewer of the Space sheet', async () => {
    const { user, apiUser } = await renderSignedInApp('/map', users.manager);
    await openSpaceFromList(user, 'Aspen');

    await pressButton(user, 'Photo 1 of 1: Aspen');
    await pressButton(user, 'Hide photo of Aspen');

    await screen.findByText('Photo hidden from employees');
    expect(await listPhotos(apiUser, 'Aspen')).toEqual([]);
  });
});

it('sends an employee from the review screen to Home', async () => {
  await renderSignedInApp('/photos');

  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
});
