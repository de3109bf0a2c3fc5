import { router } from 'expo-router';

/** A screen opened by a link has no history to return to, so this falls back to the first screen. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
