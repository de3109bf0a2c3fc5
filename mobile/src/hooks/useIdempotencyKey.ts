import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

interface IdempotencyKeySource {
  /** Returns the previous key for an unchanged `body`, and a new key otherwise. */
  getKey: (body: object) => string;
  /** Call after a success, so that the same body counts as a new request. */
  resetKey: () => void;
}

export function useIdempotencyKey(): IdempotencyKeySource {
  const attemptRef = useRef<{ serializedBody: string; key: string }>(null);

  function getKey(body: object): string {
    const serializedBody = JSON.stringify(body);
    if (attemptRef.current?.serializedBody !== serializedBody) {
      attemptRef.current = { serializedBody, key: randomUUID() };
    }
    return attemptRef.current.key;
  }

  function resetKey(): void {
    attemptRef.current = null;
  }

  return { getKey, resetKey };
}
