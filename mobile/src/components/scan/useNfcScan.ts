import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceServices } from '@/hooks/useDeviceServices';
import type { NfcFailure } from '@/services/device/nfcReader';
import { startScan } from '@/stores/scanStore';

export interface NfcScan {
  isSupported: boolean;
  status: 'idle' | 'reading' | Exclude<NfcFailure, 'cancelled'>;
  startReading: () => void;
  stopReading: () => void;
}

export function useNfcScan(): NfcScan {
  const { t } = useTranslation();
  const { nfcReader } = useDeviceServices();
  const [isSupported, setIsSupported] = useState(false);
  const [status, setStatus] = useState<NfcScan['status']>('idle');
  const prompt = t('scan.nfc.reading.message');

  useEffect(() => {
    void nfcReader.isSupported().then(setIsSupported);
  }, [nfcReader]);

  useEffect(() => {
    if (status !== 'reading') return undefined;
    let isPending = true;
    void nfcReader.readTag(prompt).then((result) => {
      if (!isPending) return;
      isPending = false;
      setStatus('payload' in result || result.failure === 'cancelled' ? 'idle' : result.failure);
      if ('payload' in result) startScan(result.payload, 'nfc');
    });
    return () => {
      if (isPending) void nfcReader.cancelRead();
      isPending = false;
    };
  }, [nfcReader, prompt, status]);

  return {
    isSupported,
    status,
    startReading: () => setStatus('reading'),
    stopReading: () => setStatus('idle'),
  };
}
