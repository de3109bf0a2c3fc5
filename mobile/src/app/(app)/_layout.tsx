import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { LicenceGate } from '@/components/auth/LicenceGate';
import { useOfflineAnnouncement } from '@/components/navigation/OfflineBanner';
import { useStackOptions } from '@/components/navigation/useStackOptions';
import { NotificationHost } from '@/components/reminders/NotificationHost';
import { useStickerLinks } from '@/components/scan/useStickerLinks';
import { BlockedExtensionHost } from '@/components/suggestions/BlockedExtensionHost';
import { useEventSocket } from '@/hooks/useEventSocket';
import { useLanguageSync } from '@/hooks/useUpdateMe';

export const unstable_settings = { anchor: '(tabs)' };

/** Mounted for as long as a licensed user is signed in. */
function LicensedStack(): ReactElement {
  useEventSocket();
  useStickerLinks();
  useLanguageSync();
  useOfflineAnnouncement();
  return (
    <>
      <Stack screenOptions={useStackOptions()} />
      <NotificationHost />
      <BlockedExtensionHost />
    </>
  );
}

export default function AppLayout(): ReactElement {
  return (
    <LicenceGate>
      <LicensedStack />
    </LicenceGate>
  );
}
