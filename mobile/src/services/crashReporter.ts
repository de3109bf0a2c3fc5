import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { describeError } from '@/lib/crashReport';
import { useSessionStore } from '@/stores/sessionStore';

import { callPublicApi } from './apiClient';

/** How long a crash may wait for its report before the system ends the app. */
const reportTimeoutMs = 2000;

/** Reports `error` to the user's server, else to `defaultUrl`, without the session's token. Never rejects. */
export async function reportCrash(error: unknown, defaultUrl: string | undefined): Promise<void> {
  const { session, selectedServerUrl } = useSessionStore.getState();
  const serverUrl = session?.serverUrl ?? selectedServerUrl ?? defaultUrl;
  if (!serverUrl) return;
  const appVersion = Constants.expoConfig?.version ?? 'unknown';
  const body = { ...describeError(error), appVersion, platform: Platform.OS };
  // The user can do nothing about a lost report.
  await callPublicApi(serverUrl, (api) => api.POST('/crash-reports', { body })).catch(() => undefined);
}

/** Reports the errors that no error boundary sees, then passes them to React Native's own handler. */
export function reportUncaughtErrors(defaultUrl: string | undefined): void {
  const handleError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    const timeout = new Promise((resolve) => setTimeout(resolve, reportTimeoutMs));
    void Promise.race([reportCrash(error, defaultUrl), timeout]).then(() => handleError(error, isFatal));
  });
}
