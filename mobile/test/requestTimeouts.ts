const realSetTimeout = globalThis.setTimeout;

export function restoreRequestTimeout(): void {
  globalThis.setTimeout = realSetTimeout;
}

afterEach(restoreRequestTimeout);

/** Makes the 15-second request timeout elapse after `delayMs`, for the rest of the test. */
export function shortenRequestTimeout(delayMs = 1500): void {
  globalThis.setTimeout = Object.assign(
    (callback: (...args: unknown[]) => void, timeoutMs?: number, ...args: unknown[]) =>
      realSetTimeout(callback, timeoutMs === 15_000 ? delayMs : timeoutMs, ...args),
    realSetTimeout,
  );
}
