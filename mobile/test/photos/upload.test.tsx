import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { renderSpaceSheet } from '../booking/bookingSteps';
import { layOutPlan, showSpaceList, tapPlan } from '../map/mapSteps';
import { pressButton } from '../support/controlSteps';
import { injectFault } from '../support/network';
import { renderSignedInApp } from '../support/renderApp';
import { shortenRequestTimeout } from '../support/requestTimeouts';
import { arrangePickedFile, createJpeg, nativePicker, readJpegSize } from './nativeImageModules';
import { choosePhoto, downloadShownPhoto, listPhotos } from './photoSteps';

const uploadRequest = /^POST .*\/photos$/;
const uploadTimeoutMs = 120_000;

it('acceptance check 12: stores a 4000 px photo of a desk within the limits and shows it', async () => {
  arrangePickedFile(createJpeg({ width: 4000, height: 3000 }));
  const { user } = await renderSpaceSheet('Desk 1.01');

  await choosePhoto(user);
  await pressButton(user, 'Upload photo');

  const storedFile = await downloadShownPhoto('Photo 1 of 1: Desk 1.01');
  expect(readJpegSize(storedFile)).toEqual({ width: 1600, height: 1200 });
  expect(storedFile.length).toBeLessThanOrEqual(1_000_000);
});

it('keeps the preview after a failed upload, and uploads it on retry', async () => {
  const { user, apiUser } = await renderSpaceSheet('Aspen');
  const removeFault = injectFault(uploadRequest, { status: 500, code: 'internal_error' });
  await choosePhoto(user, 'Take a photo');
  await pressButton(user, 'Upload photo');
  await screen.findByText(/^Upload failed/);

  removeFault();
  await pressButton(user, 'Retry upload');

  expect(await screen.findByRole('button', { name: 'Photo 1 of 1: Aspen' })).toBeOnTheScreen();
  expect(await listPhotos(apiUser, 'Aspen')).toHaveLength(1);
});

it('stores one photo when an upload is retried after a lost reply', async () => {
  const { user, apiUser } = await renderSpaceSheet('Aspen');
  await choosePhoto(user);
  const removeFault = injectFault(uploadRequest, 'lostReply');
  shortenRequestTimeout(1500, uploadTimeoutMs);
  await pressButton(user, 'Upload photo');
  await screen.findByText(/^Upload failed/);

  removeFault();
  await pressButton(user, 'Retry upload');

  await screen.findByText('Photo added');
  expect(await listPhotos(apiUser, 'Aspen')).toHaveLength(1);
});

it('keeps uploading after the timeout of other requests', async () => {
  const { user } = await renderSpaceSheet('Aspen');
  await choosePhoto(user);
  injectFault(uploadRequest, 'pending');
  shortenRequestTimeout(100);

  await pressButton(user, 'Upload photo');
  await new Promise((resolve) => setTimeout(resolve, 500));

  expect(await screen.findByRole('button', { name: 'Uploading…' })).toBeDisabled();
});

it('explains the limit of 30 photos', async () => {
  const { user } = await renderSpaceSheet('Aspen');
  injectFault(uploadRequest, { status: 409, code: 'photo_limit' });
  await choosePhoto(user);

  await pressButton(user, 'Upload photo');

  expect(await screen.findByText(/^Upload failed.* up to 30 photos/)).toBeOnTheScreen();
});

it('links to the system settings when the camera is refused', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  nativePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  const { user } = await renderSpaceSheet('Aspen');

  await pressButton(user, 'Add photo');
  await pressButton(user, 'Take a photo');
  await pressButton(user, 'Open settings');

  expect(screen.getByText(/isn’t allowed to use the camera/)).toBeOnTheScreen();
  expect(openSettings).toHaveBeenCalled();
});

describe('departments', () => {
  it('adds a photo to the department that was tapped on the plan', async () => {
    const { user } = await renderSignedInApp('/map');
    await layOutPlan();

    tapPlan({ x: 190, y: 230 });
    await choosePhoto(user);
    await pressButton(user, 'Upload photo');

    expect(await screen.findByRole('button', { name: 'Photo 1 of 1: Sales' })).toBeOnTheScreen();
  });

  it('opens the sheet when a screen reader activates the label', async () => {
    await renderSignedInApp('/map');
    await layOutPlan();

    fireEvent(await screen.findByRole('button', { name: 'Department Sales' }), 'accessibilityAction');

    expect(await screen.findByRole('heading', { name: 'Sales' })).toBeOnTheScreen();
  });

  it('opens the sheet from the list, with the number of free desks', async () => {
    const { user } = await renderSignedInApp('/map');
    await showSpaceList(user);

    await pressButton(user, 'Department Sales');

    expect(await screen.findByText('Floor 1 · 3 desks free')).toBeOnTheScreen();
  });
});
