import Nfc from 'lucide-react-native/icons/nfc';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useDeviceServices } from '@/hooks/useDeviceServices';

import { SearchButton } from './ScanButtons';
import { ScanMessage } from './ScanMessage';
import type { NfcScan } from './useNfcScan';

/** Shows that the phone is waiting for a tag, or why it could not read one. */
export function NfcSheet({ status, startReading, stopReading }: NfcScan): ReactElement | null {
  const { t } = useTranslation();
  const { nfcReader } = useDeviceServices();
  if (status === 'idle' || (status === 'reading' && nfcReader.hasSystemPrompt)) return null;

  function openSettings(): void {
    stopReading();
    void nfcReader.openSettings();
  }

  return (
    <Sheet isOpen onClose={stopReading}>
      <ScanMessage
        icon={Nfc}
        tone={status === 'reading' ? 'primary' : 'occupied'}
        title={t(`scan.nfc.${status}.title`)}
        message={t(`scan.nfc.${status}.message`)}
      >
        {status === 'disabled' && <Button label={t('scan.openSettings')} onPress={openSettings} />}
        {status === 'unreadable' && <Button label={t('common.retry')} onPress={startReading} />}
        {status === 'denied' && <SearchButton />}
        <Button label={t('common.cancel')} variant="text" size="medium" onPress={stopReading} />
      </ScanMessage>
    </Sheet>
  );
}
