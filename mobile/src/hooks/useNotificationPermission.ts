import { useQuery } from '@tanstack/react-query';

import type { NotificationPermission } from '@/services/device/pushService';
import { queryClient } from '@/services/queryClient';

import { useDeviceServices } from './useDeviceServices';

const queryKey = ['notificationPermission'];

interface NotificationPermissionState {
  /** Undefined until the device has answered. */
  permission: NotificationPermission | undefined;
  requestPermission: () => Promise<void>;
}

/** Reads the permission again when the app returns to the foreground, as from the phone's settings. */
export function useNotificationPermission(): NotificationPermissionState {
  const { push } = useDeviceServices();
  const { data: permission } = useQuery({
    queryKey,
    queryFn: () => push.getPermission(),
    staleTime: 0,
    networkMode: 'always',
  });

  async function requestPermission(): Promise<void> {
    queryClient.setQueryData(queryKey, await push.requestPermission());
  }

  return { permission, requestPermission };
}
