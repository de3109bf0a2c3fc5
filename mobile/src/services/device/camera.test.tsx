import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera, type PermissionResponse } from 'expo-camera';

import { camera } from './camera';

/** Returns the native view, which emits the events that the library relays. */
function renderScanner(props = {}) {
  render(<camera.QrScanner isTorchOn={false} onScan={jest.fn()} onError={jest.fn()} {...props} />);
  return screen.root;
}

it.each([
  [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'denied', canAskAgain: true }, 'denied'],
  [{ status: 'denied', canAskAgain: false }, 'blocked'],
])('reads the permission %j as %s', async (response, expected) => {
  jest.spyOn(Camera, 'getCameraPermissionsAsync').mockResolvedValue(response as PermissionResponse);

  expect(await camera.getPermission()).toBe(expected);
});

it('returns the answer to a permission request', async () => {
  const response = { status: 'granted', canAskAgain: true } as PermissionResponse;
  jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue(response);

  expect(await camera.requestPermission()).toBe('granted');
});

it('scans for QR codes only', () => {
  expect(renderScanner().props).toMatchObject({
    barcodeScannerEnabled: true,
    barcodeScannerSettings: { barcodeTypes: ['qr'] },
  });
});

it('turns the torch on', () => {
  expect(renderScanner({ isTorchOn: true })).toHaveProp('enableTorch', true);
});

it('reports the payload of a code', () => {
  const onScan = jest.fn();

  fireEvent(renderScanner({ onScan }), 'barcodeScanned', { nativeEvent: { type: 'qr', data: 'ABC123' } });

  expect(onScan).toHaveBeenCalledWith('ABC123');
});

it('reports a camera that cannot start', () => {
  const onError = jest.fn();

  fireEvent(renderScanner({ onError }), 'mountError', { nativeEvent: { message: 'in use' } });

  expect(onError).toHaveBeenCalledTimes(1);
});
