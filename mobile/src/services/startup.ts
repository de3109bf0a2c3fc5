import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { refreshClock, startClock } from '@/stores/clockStore';

import { startConnectivityMonitor } from './connectivity';
import type { DeviceServices } from './device/deviceServices';
import { clearImageCacheOnSessionChange } from './imageCache';
import { persistQueryCache, restoreQueryCache } from './queryPersistence';
import { clearNotificationsOnSessionEnd } from './reminderSchedule';
import { persistSession, restoreSession } from './sessionPersistence';

function startForegroundMonitor(): () => void {
  const subscription = AppState.addEventListener('change', (status) => {
    // Timers stand still in the background. iOS reports `inactive` under a system dialog.
    refreshClock();
    focusManager.setFocused(status !== 'background');
  });
  return () => subscription.remove();
}

/** Restores the session and its cache, then starts the background services. Resolves to the stop function. */
export async function startServices({ secureStorage, push }: DeviceServices): Promise<() => void> {
  await restoreSession(secureStorage);
  await restoreQueryCache();
  const stopFunctions = [
    persistSession(secureStorage),
    persistQueryCache(),
    clearImageCacheOnSessionChange(),
    clearNotificationsOnSessionEnd(push),
    startConnectivityMonitor(),
    startForegroundMonitor(),
    startClock(),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
