import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useLocales, type Locale } from 'expo-localization';
import { Linking, Platform } from 'react-native';

import { usePreferencesStore } from '@/stores/preferencesStore';

import type { ApiUser } from '../server/ApiUser';
import { pressButton } from '../support/controlSteps';
import { setFlightMode } from '../support/network';
import { users } from '../support/office';
import { renderSignedInApp, server, services, setAppState } from '../support/renderApp';
import { waitForStoredText } from '../support/storage';

function waitForSavedUser(apiUser: ApiUser, expected: object) {
  return waitFor(async () => expect(await apiUser.callApi((api) => api.GET('/me'))).toMatchObject(expected));
}

/** `toBeChecked` does not know Android's native switch. */
function expectSharingSwitch(expected: boolean) {
  const propName = Platform.OS === 'android' ? 'on' : 'value';
  expect(screen.getByLabelText('Share my location')).toHaveProp(propName, expected);
}

async function openSettings(account = users.employee) {
  const app = await renderSignedInApp('/settings', account);
  await screen.findByText(account.displayName);

  async function selectOption(setting: RegExp, option: string) {
    await app.user.press(screen.getByRole('button', { name: setting }));
    await app.user.press(await screen.findByRole('radio', { name: option }));
  }
  return { ...app, selectOption };
}

it('shows the account and its server', async () => {
  await openSettings(users.manager);

  expect(screen.getByText(users.manager.email)).toBeOnTheScreen();
  expect(screen.getByText(/Office manager/)).toBeOnTheScreen();
  expect(screen.getByText(`Server: ${server.url}`)).toBeOnTheScreen();
});

it('saves the reminder lead time', async () => {
  const { apiUser, selectOption } = await openSettings();

  await selectOption(/Meeting reminder/, '5 min before the end');

  await waitForSavedUser(apiUser, { reminderMinutes: 5 });
  expect(screen.getByRole('button', { name: /5 min before the end/ })).toBeOnTheScreen();
});

it('saves location sharing', async () => {
  const { apiUser } = await openSettings();

  fireEvent(screen.getByLabelText('Share my location'), 'valueChange', true);

  await waitForSavedUser(apiUser, { shareLocation: true });
  expectSharingSwitch(true);
});

it('keeps location sharing off when the change is blocked offline', async () => {
  await openSettings();
  setFlightMode(true);

  fireEvent(screen.getByLabelText('Share my location'), 'valueChange', true);

  expect(await screen.findByText('You’re offline. Nothing was saved.')).toBeOnTheScreen();
  await waitFor(() => expectSharingSwitch(false));
});

it('stores the chosen theme', async () => {
  const { selectOption } = await openSettings();

  await selectOption(/Theme/, 'Dark');

  expect(usePreferencesStore.getState().theme).toBe('dark');
});

describe('a chosen language', () => {
  async function chooseDutch() {
    const app = await openSettings();
    await app.selectOption(/Language/, 'Nederlands');
    return app;
  }

  it('applies to the screens', async () => {
    await chooseDutch();

    expect(await screen.findByRole('heading', { name: 'Profiel' })).toBeOnTheScreen();
  });

  it('is sent to the server', async () => {
    const { apiUser } = await chooseDutch();

    await waitForSavedUser(apiUser, { language: 'nl' });
  });

  it('applies to the notification buttons', async () => {
    await chooseDutch();

    await waitFor(() => expect(services.push.labels?.actions.checkIn).toBe('Inchecken'));
  });
});

it('sends a language that was chosen offline after reconnecting', async () => {
  const { apiUser, selectOption } = await openSettings();
  setFlightMode(true);
  await selectOption(/Language/, 'Deutsch');

  setFlightMode(false);

  await waitForSavedUser(apiUser, { language: 'de' });
});

it('sends the language of the phone to the server', async () => {
  const englishLocales = useLocales();
  jest.mocked(useLocales).mockReturnValue([{ languageCode: 'de', regionCode: 'DE' } as Locale]);

  const { apiUser } = await openSettings();

  await waitForSavedUser(apiUser, { language: 'de' });
  jest.mocked(useLocales).mockReturnValue(englishLocales);
});

it('asks for the notification permission', async () => {
  await services.push.setPermission('requestable');
  const { user } = await openSettings();

  await pressButton(user, 'Turn on');

  expect(await screen.findByText('On')).toBeOnTheScreen();
});

it('opens the phone’s settings after a refusal, and notices the change on return', async () => {
  await services.push.setPermission('denied');
  const { user } = await openSettings();

  await pressButton(user, /phone’s settings/);
  setAppState('background');
  await services.push.setPermission('granted');
  setAppState('active');

  expect(Linking.openSettings).toHaveBeenCalled();
  expect(await screen.findByText('On')).toBeOnTheScreen();
});

describe('on a phone that restricts exact alarms', () => {
  beforeEach(() => {
    services.push.openExactAlarmSettings = jest.fn();
  });

  it('leads to the phone’s setting', async () => {
    const { user } = await openSettings();

    await pressButton(user, /On-time reminders/);

    expect(services.push.openExactAlarmSettings).toHaveBeenCalled();
  });

  it('hides the setting when the server pushes the reminders', async () => {
    services.push.token = 'device-token';

    await openSettings();

    await waitForStoredText('"remote"');
    expect(screen.queryByText('On-time reminders')).not.toBeOnTheScreen();
  });
});

it('signs out after confirmation', async () => {
  const { user, apiUser } = await openSettings();

  await pressButton(user, 'Sign out');
  await pressButton(user, 'Yes, sign out');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  await waitFor(() => expect(apiUser.listBookings()).rejects.toThrow('401'));
});
