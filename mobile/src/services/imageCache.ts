import { Image } from 'expo-image';

import { subscribeToSession } from '@/stores/sessionStore';

/**
 * expo-image serves a cached photo without the token, so no session may inherit another's cache.
 * Returns the stop function.
 */
export function clearImageCacheOnSessionChange(): () => void {
  return subscribeToSession(() => {
    void Image.clearMemoryCache();
    void Image.clearDiskCache();
  });
}
