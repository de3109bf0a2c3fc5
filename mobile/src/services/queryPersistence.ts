import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  removeOldestQuery,
  type Persister,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { getSession, subscribeToSession, type Session } from '@/stores/sessionStore';

import { chunkedStorage } from './chunkedStorage';
import { cacheMaxAgeMs, queryClient } from './queryClient';

const queryCacheStorageKey = 'queryCache';

function createPersister(storage = chunkedStorage): Persister {
  return createAsyncStoragePersister({
    storage,
    key: queryCacheStorageKey,
    retry: removeOldestQuery,
  });
}

/** A stored cache is discarded unless the server, the user and the app version all match. */
function getCacheOwner(session: Session | null): string {
  return JSON.stringify([session?.serverUrl, session?.userId, Constants.expoConfig?.version]);
}

// The default keeps only successful queries, so one failed refetch would drop the offline data.
function shouldPersistQuery({ meta, state }: Query): boolean {
  return (
    meta?.persist === true && state.data !== undefined && Date.now() - state.dataUpdatedAt < cacheMaxAgeMs
  );
}

export async function restoreQueryCache(): Promise<void> {
  try {
    await persistQueryClientRestore({
      queryClient,
      persister: createPersister(),
      buster: getCacheOwner(getSession()),
      maxAge: cacheMaxAgeMs,
    });
  } catch {
    // The library has removed the unreadable cache, and the queries fetch again.
  }
  // Anything may have changed while the app was closed.
  await queryClient.invalidateQueries({ refetchType: 'none' });
}

/** Saves the cache as that of `session`. Returns the stop function. */
function startSaving(session: Session): () => void {
  let isStopped = false;
  // The persister delays a save by up to a second, and unsubscribing does not cancel that save.
  const setItem = async (key: string, value: string): Promise<void> => {
    if (!isStopped) await chunkedStorage.setItem(key, value);
  };
  const unsubscribe = persistQueryClientSubscribe({
    queryClient,
    persister: createPersister({ ...chunkedStorage, setItem }),
    buster: getCacheOwner(session),
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  });
  return () => {
    isStopped = true;
    unsubscribe();
  };
}

/** Saves the cache during a session and erases it when the session ends. Returns the stop function. */
export function persistQueryCache(): () => void {
  const initialSession = getSession();
  let stopSaving = initialSession && startSaving(initialSession);
  const unsubscribe = subscribeToSession((session) => {
    stopSaving?.();
    queryClient.removeQueries();
    void chunkedStorage.removeItem(queryCacheStorageKey);
    stopSaving = session && startSaving(session);
  });

  return () => {
    unsubscribe();
    stopSaving?.();
  };
}
