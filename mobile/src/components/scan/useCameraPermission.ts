import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useDeviceServices } from '@/hooks/useDeviceServices';
import type { CameraPermission } from '@/services/device/camera';

interface CameraPermissionState {
  /** Undefined until the device has answered. */
  permission?: CameraPermission;
  requestPermission: () => void;
}

/** Asks for the permission the first time that `canPrompt` is true, and follows the system settings. */
export function useCameraPermission(canPrompt: boolean): CameraPermissionState {
  const { camera } = useDeviceServices();
  const [permission, setPermission] = useState<CameraPermission>();

  useEffect(() => {
    void camera.getPermission().then(setPermission);
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') void camera.getPermission().then(setPermission);
    });
    return () => subscription.remove();
  }, [camera]);

  useEffect(() => {
    if (canPrompt && permission === 'undetermined') void camera.requestPermission().then(setPermission);
  }, [camera, canPrompt, permission]);

  return { permission, requestPermission: () => void camera.requestPermission().then(setPermission) };
}
