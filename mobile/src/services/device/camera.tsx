import { Camera as ExpoCamera, CameraView, type PermissionResponse } from 'expo-camera';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

/** After `blocked`, only the system settings can grant the permission. */
export type CameraPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface QrScannerProps {
  isTorchOn: boolean;
  /** Called again and again while a code is in view. */
  onScan: (payload: string) => void;
  /** Called when the camera cannot start. */
  onError: () => void;
}

export interface Camera {
  getPermission: () => Promise<CameraPermission>;
  requestPermission: () => Promise<CameraPermission>;
  /** Fills its parent with the preview, and holds the camera for as long as it is mounted. */
  QrScanner: ComponentType<QrScannerProps>;
}

function toPermission({ status, canAskAgain }: PermissionResponse): CameraPermission {
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}

function QrScanner({ isTorchOn, onScan, onError }: QrScannerProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
    />
  );
}

export const camera: Camera = {
  getPermission: async () => toPermission(await ExpoCamera.getCameraPermissionsAsync()),
  requestPermission: async () => toPermission(await ExpoCamera.requestCameraPermissionsAsync()),
  QrScanner,
};
