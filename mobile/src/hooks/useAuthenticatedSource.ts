import type { ImageSource } from 'expo-image';

import { getFileSource } from '@/services/apiClient';
import { useSessionStore } from '@/stores/sessionStore';

/** The image source for a server-relative `path`, with the session's token. */
export function useAuthenticatedSource(path: string): ImageSource | null {
  const session = useSessionStore((state) => state.session);
  return session && getFileSource(session, path);
}
