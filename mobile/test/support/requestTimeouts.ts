const realSetTimeout = globalThis.setTimeout;

export function restoreRequestTimeout(): void {
  globalThis.setTimeout = realSetTimeout;
}

afterEach(restoreRequestTimeout);

/** Makes the request timeout of `originalMs` elapse after `delayMs`, for the rest of the test. */
export function shortenRequestTimeout(delayMs = 1500, originalMs = 15_000): void {
  globalThis.setTimeout = Object.assign(
    (callback: (...args: unknown[]) => void, timeoutMs?: number, ...args: unknown[]) =>
      realSetTimeout(callback, timeoutMs === originalMs ? delayMs : timeoutMs, ...args),
    realSetTimeout,
  );
}
