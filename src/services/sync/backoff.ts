const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/**
 * The delay before a retry, when `retryCount` retries have already failed. It is randomised, so
 * that phones do not all return at once after an outage.
 */
export function getBackoffDelayMs(retryCount: number): number {
  const upperBoundMs = Math.min(FIRST_DELAY_MS * 2 ** retryCount, MAX_DELAY_MS);
  return upperBoundMs * (0.5 + Math.random() / 2);
}

/** Resolves after `delayMs`, or as soon as `signal` is aborted. */
export function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    if (signal.aborted) return resolve();
    const timeoutId = setTimeout(endDelay, delayMs);
    signal.addEventListener('abort', endDelay);

    function endDelay(): void {
      clearTimeout(timeoutId);
      signal.removeEventListener('abort', endDelay);
      resolve();
    }
  });
}
