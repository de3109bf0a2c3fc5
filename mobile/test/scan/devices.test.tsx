import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';

import { findDashboard, submitSignInForm } from '../account/signInSteps';
import { pressButton } from '../support/controlSteps';
import { users } from '../support/office';
import { renderApp, renderSignedInApp, services, setAppState } from '../support/renderApp';
import { getStickerUrl, waitForCamera } from './scanSteps';

describe('camera', () => {
  it('turns the torch on', async () => {
    const { user } = await renderSignedInApp('/scan');
    await waitForCamera();

    await pressButton(user, 'Turn torch on');

    expect(services.camera.scanner?.isTorchOn).toBe(true);
  });

  it('is released when the scanner closes', async () => {
    const { user } = await renderSignedInApp();
    await user.press(await screen.findByRole('tab', { name: 'Scan' }));
    await waitForCamera();

    await pressButton(user, 'Close');

    await findDashboard();
    expect(services.camera.scanner).toBeUndefined();
  });

  it('offers the space search when the permission is denied', async () => {
    services.camera.answer = 'denied';
    const { user } = await renderSignedInApp('/scan');
    await screen.findByText('Camera access is off');

    await pressButton(user, 'Search for a space');

    expect(await screen.findByLabelText('Room, desk or locker')).toBeOnTheScreen();
  });

  it('opens the system settings when it may not ask again', async () => {
    services.camera.permission = 'blocked';
    const { user } = await renderSignedInApp('/scan');

    await pressButton(user, 'Open settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('starts once the permission is granted in the system settings', async () => {
    services.camera.permission = 'blocked';
    await renderSignedInApp('/scan');
    await screen.findByText('Camera access is off');

    services.camera.permission = 'granted';
    setAppState('active');

    await waitFor(() => expect(services.camera.scanner).toBeDefined());
  });

  it('explains that it could not start', async () => {
    await renderSignedInApp('/scan');
    await waitForCamera();

    act(() => services.camera.scanner?.onError());

    expect(await screen.findByText('The camera didn’t start')).toBeOnTheScreen();
  });
});

describe('NFC', () => {
  it('resolves a tapped sticker', async () => {
    const { user } = await renderSignedInApp('/scan');
    await pressButton(user, 'Tap NFC sticker');
    await screen.findByText('Ready to scan');

    services.nfcReader.tapTag(getStickerUrl('test-tag-desk-101'));

    expect(await screen.findByText('Desk 1.01 is free')).toBeOnTheScreen();
  });

  it('stops reading on Cancel', async () => {
    const { user } = await renderSignedInApp('/scan');
    await pressButton(user, 'Tap NFC sticker');
    await waitFor(() => expect(services.nfcReader.isReading).toBe(true));

    await pressButton(user, 'Cancel');

    expect(services.nfcReader.isReading).toBe(false);
  });

  it('leads to its setting when it is off', async () => {
    services.nfcReader.failure = 'disabled';
    const { user } = await renderSignedInApp('/scan');
    await pressButton(user, 'Tap NFC sticker');
    await screen.findByText('NFC is off');

    await pressButton(user, 'Open settings');

    expect(services.nfcReader.isSettingsOpen).toBe(true);
  });

  it('is not offered on a device without it', async () => {
    services.nfcReader.hasHardware = false;

    await renderSignedInApp('/scan');
    await waitForCamera();

    expect(screen.queryByRole('button', { name: 'Tap NFC sticker' })).toBeNull();
  });
});

describe('sticker link', () => {
  it('starts the app without asking for the camera', async () => {
    await renderSignedInApp('/s/test-tag-desk-101');

    expect(await screen.findByText('Desk 1.01 is free')).toBeOnTheScreen();
    expect(services.camera.permission).toBe('undetermined');
  });

  it('opens over another screen of the running app', async () => {
    await renderSignedInApp('/search');
    await screen.findByLabelText('Room, desk or locker');

    act(() => router.navigate('/s/test-tag-desk-101'));

    expect(await screen.findByText('Desk 1.01 is free')).toBeOnTheScreen();
  });

  it('survives signing in first', async () => {
    const { user } = await renderApp('/s/test-tag-desk-101');

    await submitSignInForm(user, users.employee.email);

    expect(await screen.findByText('Desk 1.01 is free')).toBeOnTheScreen();
  });
});
