/** Importing this module gives each test of the file a fresh server, fresh storage and a set clock. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, timeoutManager } from '@tanstack/react-query';
import { act, cleanup, configure, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import path from 'node:path';
import timers from 'node:timers';
import { AppState, type AppStateStatus } from 'react-native';

import { AppRoot } from '@/AppRoot';
import type { ServerConfig } from '@/lib/serverUrl';
import { queryClient } from '@/services/queryClient';
import { sessionStorageKey } from '@/services/sessionPersistence';
import { refreshClock } from '@/stores/clockStore';
import type { SessionState } from '@/stores/sessionStore';

import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices';
import type { ApiUser } from '../server/ApiUser';
import { DevServer } from '../server/DevServer';
import { resetStores } from '../setup/zustand';
import { rejectPendingRequests, resetNetwork } from './network';
import { officeDirectories, toOfficeTime, users } from './office';

export type User = ReturnType<typeof userEvent.setup>;

export interface RenderedApp {
  user: User;
}

export interface SignedInApp extends RenderedApp {
  /** The app's own session, for arranging and inspecting data through the API. */
  apiUser: ApiUser;
}

const routes = getMockContext(path.resolve(__dirname, '../../src/app'));

/** The current test's server. */
export let server: DevServer;
/** The current test's fake device services. */
export let services: FakeServices;

// Loading the screens takes seconds, which must not count towards the first test's timeouts.
routes.keys().forEach((key) => routes(key));

configure({ asyncUtilTimeout: 15_000 });

// The cache's garbage collection timers would keep Jest from exiting.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delayMs) => timers.setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => timers.setInterval(callback, delayMs).unref(),
  clearTimeout: timers.clearTimeout,
  clearInterval: timers.clearInterval,
});

// Only `Date` is faked, because the sockets need real timers.
const realTimerApis = [
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'requestIdleCallback',
  'cancelIdleCallback',
  'setImmediate',
  'clearImmediate',
  'setInterval',
  'clearInterval',
  'setTimeout',
  'clearTimeout',
] as const;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: [...realTimerApis], advanceTimers: true });
  resetNetwork();
  services = createFakeServices();
  await startServer();
});

afterEach(async () => {
  await closeApp();
  rejectPendingRequests();
  await AsyncStorage.clear();
  await server.stop();
  jest.useRealTimers();
});

async function startServer(flags: string[] = []): Promise<void> {
  const officeFlags = officeDirectories.flatMap((directory) => ['--office', directory]);
  server = await DevServer.start([...officeFlags, ...flags]);
  await setClock(toOfficeTime('09:00'));
}

/** Replaces the current test's server with a fresh one that has further `flags` of server/dev. */
export async function restartServer(flags: string[]): Promise<void> {
  await server.stop();
  await startServer(flags);
}

/** Sets the server's clock, which runs its due jobs, and the app's. */
export async function setClock(now: string): Promise<void> {
  await server.setClock(now);
  jest.setSystemTime(new Date(now));
  act(refreshClock);
}

export function setAppState(status: AppStateStatus): void {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([type, listener]) => type === 'change' && listener(status)));
}

/** Ends the app's process: the stores are reset, and the stored session and cache remain. */
export async function closeApp(): Promise<void> {
  await act(async () => cleanup());
  jest.mocked(AppState.addEventListener).mockClear();
  queryClient.clear();
  focusManager.setFocused(undefined);
  resetStores();
}

/** Starts the app at `location` with whatever is in storage, and waits for its first screen. */
export async function renderApp(location = '/', serverConfig?: ServerConfig): Promise<RenderedApp> {
  // Replies and events arrive from real sockets, at times that no `act` scope can cover.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  render(
    <AppRoot
      context={routes}
      location={location}
      services={services}
      serverConfig={serverConfig ?? { defaultUrl: server.url, allowedProtocols: ['https:', 'http:'] }}
    />,
  );
  await waitFor(() => expect(screen.queryAllByText(/./)).not.toHaveLength(0));
  return { user: userEvent.setup() };
}

/** Stores a session for `account`, as an earlier sign-in on this device would have. */
export async function storeSession(account: { email: string } = users.employee): Promise<ApiUser> {
  const apiUser = await server.signIn(account);
  const state: SessionState = { session: apiUser.session, selectedServerUrl: null };
  await services.secureStorage.setItem(sessionStorageKey, JSON.stringify(state));
  return apiUser;
}

/** Starts the app at `location` as `account`, and waits until the licence check has passed or failed. */
export async function renderSignedInApp(location = '/', account?: { email: string }): Promise<SignedInApp> {
  const apiUser = await storeSession(account);
  const app = await renderApp(location);
  await waitFor(() => expect(screen.queryByRole('heading', { name: 'alcove' })).not.toBeOnTheScreen());
  return { ...app, apiUser };
}
