import { router } from 'expo-router';
import Nfc from 'lucide-react-native/icons/nfc';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { endScan } from '@/stores/scanStore';

import type { NfcScan } from './useNfcScan';

type ButtonStyle = Pick<ButtonProps, 'variant' | 'size'>;

export function SearchButton(style: ButtonStyle): ReactElement {
  const { t } = useTranslation();

  function openSearch(): void {
    endScan();
    router.push('/search');
  }

  return <Button {...style} label={t('scan.search')} icon={Search} onPress={openSearch} />;
}

/** Renders nothing on a device without NFC. */
export function NfcButton({ nfc, ...style }: ButtonStyle & { nfc: NfcScan }): ReactElement | null {
  const { t } = useTranslation();
  if (!nfc.isSupported) return null;
  return <Button {...style} label={t('scan.nfc.action')} icon={Nfc} onPress={nfc.startReading} />;
}

/** Closes the result and returns to the camera. */
export function ScanAgainButton({ label }: { label?: string }): ReactElement {
  const { t } = useTranslation();
  return <Button label={label ?? t('scan.scanAgain')} variant="text" size="medium" onPress={endScan} />;
}
