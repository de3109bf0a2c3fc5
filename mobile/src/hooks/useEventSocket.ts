import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { connectEventSocket } from '@/services/eventSocket';
import { useSessionStore } from '@/stores/sessionStore';

import { useIsOnline } from './useIsOnline';

/** Receives live updates while the app is online and in the foreground. */
export function useEventSocket(): void {
  const session = useSessionStore((state) => state.session);
  const isOnline = useIsOnline();
  const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

  useEffect(() => {
    if (session && isOnline && isForeground) return connectEventSocket(session);
  }, [session, isOnline, isForeground]);
}
