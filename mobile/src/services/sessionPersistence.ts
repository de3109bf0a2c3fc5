import { i18n } from '@/i18n/i18n';
import { useSessionStore, type SessionState } from '@/stores/sessionStore';
import { showToast } from '@/stores/toastStore';

import type { SecureStorage } from './device/secureStorage';

export const sessionStorageKey = 'session';

export async function restoreSession(storage: SecureStorage): Promise<void> {
  try {
    const json = await storage.getItem(sessionStorageKey);
    if (json) useSessionStore.setState(JSON.parse(json) as SessionState);
  } catch {
    // Android cannot decrypt the entry after a keystore reset. The next sign-in overwrites it.
  }
}

/** Saves every change of the session store. Returns the unsubscribe function. */
export function persistSession(storage: SecureStorage): () => void {
  return useSessionStore.subscribe((state) => {
    storage.setItem(sessionStorageKey, JSON.stringify(state)).catch(() => {
      showToast({ message: i18n.t('auth.sessionNotSaved'), tone: 'error' });
    });
  });
}
