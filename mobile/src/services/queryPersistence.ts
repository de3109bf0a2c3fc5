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

function createPersister(): Persister {
  return createAsyncStoragePersister({
    storage: chunkedStorage,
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

/** Saves the cache during a session and erases it when the session ends. Returns the stop function. */
export function persistQueryCache(): () => void {
  const persister = createPersister();

  function startSaving(session: Session | null): (() => void) | null {
    return (
      session &&
      persistQueryClientSubscribe({
        queryClient,
        persister,
        buster: getCacheOwner(session),
        dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
      })
    );
  }

  let stopSaving = startSaving(getSession());
  const unsubscribe = subscribeToSession((session) => {
    stopSaving?.();
    queryClient.removeQueries();
    void persister.removeClient();
    stopSaving = startSaving(session);
  });

  return () => {
    unsubscribe();
    stopSaving?.();
  };
}
