import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

import { startScan } from '@/stores/scanStore';
import { getSession } from '@/stores/sessionStore';

/**
 * The target of a sticker's link. It is outside of `(app)`, whose guard would drop the link of a
 * signed-out user. It stores the code for `useStickerLinks` and removes itself.
 */
export default function StickerLinkScreen(): null {
  const { tagCode } = useLocalSearchParams<{ tagCode: string }>();

  useFocusEffect(
    useCallback(() => {
      startScan(tagCode, 'link');
      if (router.canGoBack()) router.back();
      else router.replace(getSession() ? '/' : '/sign-in');
    }, [tagCode]),
  );
  return null;
}
