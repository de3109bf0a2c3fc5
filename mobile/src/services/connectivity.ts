import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';

import {
  isOnline,
  setHasNetwork,
  setServerReachable,
  useConnectivityStore,
} from '@/stores/connectivityStore';
import { getSession, subscribeToSession } from '@/stores/sessionStore';

import { callPublicApi } from './apiClient';

const probeIntervalMs = 3000;

export function isServerUp(serverUrl: string): Promise<boolean> {
  return callPublicApi(serverUrl, (api) => api.GET('/healthz'))
    .then(({ status }) => status === 'ok')
    .catch(() => false);
}

/** Asks the session's server whether it is up, and records the answer. */
export async function probeServer(): Promise<void> {
  const session = getSession();
  if (!session) return;
  const isReachable = await isServerUp(session.serverUrl);
  if (session === getSession()) setServerReachable(isReachable);
}

/** Checks an offline state again. The system suspends the app's network and its events in the background. */
export async function recheckConnectivity(): Promise<void> {
  if (isOnline()) return;
  // This reports the current state to the monitor's listener.
  await NetInfo.refresh();
  if (useConnectivityStore.getState().hasNetwork) await probeServer();
}

/** Tracks the network and the server, for the app and for TanStack Query. Returns the stop function. */
export function startConnectivityMonitor(): () => void {
  let isProbing = false;

  async function probeUnreachableServer(): Promise<void> {
    const { hasNetwork, isServerReachable } = useConnectivityStore.getState();
    if (isProbing || !hasNetwork || isServerReachable) return;
    isProbing = true;
    await probeServer();
    isProbing = false;
  }

  // NetInfo's own probe contacts a third party by default; `probeServer` replaces it.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // Replaces the default listener, which follows a browser's `online` event.
  onlineManager.setEventListener(() => undefined);
  onlineManager.setOnline(isOnline());

  const probeTimer = setInterval(probeUnreachableServer, probeIntervalMs);
  const subscriptions = [
    useConnectivityStore.subscribe((state) => onlineManager.setOnline(isOnline(state))),
    subscribeToSession(() => setServerReachable(true)),
    focusManager.subscribe((isFocused) => {
      if (isFocused) void recheckConnectivity();
    }),
    NetInfo.addEventListener(({ isConnected }) => {
      setHasNetwork(isConnected !== false);
      void probeUnreachableServer();
    }),
  ];

  return () => {
    clearInterval(probeTimer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
