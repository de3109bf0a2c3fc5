import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { navigateToTab } from '@/components/navigation/navigateToTab';
import { useScanStore } from '@/stores/scanStore';

/** Opens the scanner for a sticker link, also for one that arrived before sign-in. */
export function useStickerLinks(): void {
  const linkScanId = useScanStore(({ scan }) => (scan?.source === 'link' ? scan.id : null));
  // The link's own route covers the signed-in screens until it has removed itself.
  const isFocused = useIsFocused();

  useEffect(() => {
    if (linkScanId !== null && isFocused) navigateToTab('/scan');
  }, [isFocused, linkScanId]);
}
