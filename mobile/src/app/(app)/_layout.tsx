import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { LicenceGate } from '@/components/auth/LicenceGate';
import { useStackOptions } from '@/components/navigation/useStackOptions';
import { useStickerLinks } from '@/components/scan/useStickerLinks';
import { useEventSocket } from '@/hooks/useEventSocket';

export const unstable_settings = { anchor: '(tabs)' };

/** Mounted for as long as a licensed user is signed in. */
function LicensedStack(): ReactElement {
  useEventSocket();
  useStickerLinks();
  return <Stack screenOptions={useStackOptions()} />;
}

export default function AppLayout(): ReactElement {
  return (
    <LicenceGate>
      <LicensedStack />
    </LicenceGate>
  );
}
