import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { Platform } from 'react-native';

import { callApi } from '@/services/apiClient';
import type { PushService } from '@/services/device/pushService';

import { useDeviceServices } from './useDeviceServices';
import { useNotificationPermission } from './useNotificationPermission';

/** Who sends this device its reminders: the server, or the device itself. */
type ReminderDelivery = 'remote' | 'local';

async function syncPushToken(push: PushService): Promise<ReminderDelivery> {
  const { isAvailable } = await callApi((api) => api.GET('/me/push'));
  if (!isAvailable) return 'local';
  const token = await push.register();
  if (token === null) {
    await callApi((api) => api.DELETE('/me/push'));
    return 'local';
  }
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  await callApi((api) => api.PUT('/me/push', { body: { platform, token } }));
  return 'remote';
}

/**
 * Keeps the server's copy of the push token current, and tells the outcome. The writes are
 * idempotent, so this is a query: it repeats on each return to the foreground and on reconnecting.
 */
export function useReminderDelivery(): UseQueryResult<ReminderDelivery> {
  const { push } = useDeviceServices();
  const { permission } = useNotificationPermission();
  return useQuery({
    queryKey: ['reminderDelivery', permission],
    queryFn: () => syncPushToken(push),
    enabled: permission !== undefined,
    staleTime: 0,
    meta: { persist: true },
  });
}
