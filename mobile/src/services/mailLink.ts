import { Linking } from 'react-native';

import { showToast } from '@/stores/toastStore';

/** Starts a mail to `address`. On a device without a mail app, it shows the address. */
export function openMailApp(address: string, subject = ''): void {
  Linking.openURL(`mailto:${address}?subject=${encodeURIComponent(subject)}`).catch(() =>
    showToast({ message: address }),
  );
}
