import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';

import { Scanner } from '@/components/scan/Scanner';

/** A tab stays mounted, so the scanner is removed on blur to release the camera and the NFC reader. */
export default function ScanScreen(): ReactElement | null {
  return useIsFocused() ? <Scanner /> : null;
}
