import { useEffect, type ReactElement } from 'react';

import type { Camera, CameraPermission, QrScannerProps } from '@/services/device/camera';

import { StickerPicker } from './StickerPicker';

export class FakeCamera implements Camera {
  permission: CameraPermission = 'undetermined';
  /** What the user answers when asked. */
  answer: CameraPermission = 'granted';
  /** The props of the mounted scanner, through which a test shows it a code. */
  scanner?: QrScannerProps;

  getPermission = async (): Promise<CameraPermission> => this.permission;

  requestPermission = async (): Promise<CameraPermission> => (this.permission = this.answer);

  QrScanner = (props: QrScannerProps): ReactElement => (
    <FakeQrScanner {...props} onPropsChange={(scanner) => (this.scanner = scanner)} />
  );
}

function FakeQrScanner({
  onPropsChange,
  ...props
}: QrScannerProps & { onPropsChange: (props?: QrScannerProps) => void }): ReactElement {
  useEffect(() => {
    onPropsChange(props);
    return () => onPropsChange(undefined);
  });
  return <StickerPicker onSelect={props.onScan} />;
}
