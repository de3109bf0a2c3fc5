import { isOnline, useConnectivityStore } from '@/stores/connectivityStore';

/** False without a network, and while the server does not answer. */
export function useIsOnline(): boolean {
  return useConnectivityStore(isOnline);
}
