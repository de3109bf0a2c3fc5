import { useEffect, useState, type ReactElement } from 'react';

import { endDeviceScan, useScanStore } from '@/stores/scanStore';

import { CameraUnavailable } from './CameraUnavailable';
import { NfcSheet } from './NfcSheet';
import { NfcButton, SearchButton } from './ScanButtons';
import { ScanSheet } from './ScanSheet';
import { useCameraPermission } from './useCameraPermission';
import { useNfcScan } from './useNfcScan';
import { Viewfinder } from './Viewfinder';

export function Scanner(): ReactElement {
  const scan = useScanStore((state) => state.scan);
  const nfc = useNfcScan();
  // A sticker link needs no camera.
  const { permission, requestPermission } = useCameraPermission(scan === null);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const isRefused = permission === 'denied' || permission === 'blocked';

  useEffect(() => endDeviceScan, []);

  return (
    <>
      {isRefused || hasCameraFailed ? (
        <CameraUnavailable
          reason={isRefused ? permission : 'failed'}
          onRetry={isRefused ? requestPermission : () => setHasCameraFailed(false)}
        >
          <NfcButton nfc={nfc} variant="secondary" />
          <SearchButton variant="secondary" />
        </CameraUnavailable>
      ) : (
        <Viewfinder
          isCameraOn={permission === 'granted' && nfc.status === 'idle'}
          onCameraError={() => setHasCameraFailed(true)}
        >
          <NfcButton nfc={nfc} variant="overlay" size="small" />
          <SearchButton variant="overlay" size="small" />
        </Viewfinder>
      )}
      <NfcSheet {...nfc} />
      {scan && <ScanSheet key={scan.id} payload={scan.payload} />}
    </>
  );
}
