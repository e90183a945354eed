import { Mutex } from 'async-mutex';

import { getBackoffDelayMs } from '@/services/sync/backoff';

interface RetryingTask {
  /** Resolves after an attempt that starts after this call. Calls that are waiting share one. */
  run(): Promise<void>;
  /** Aborts the current attempt and drops the waiting ones. `run` works again afterwards. */
  cancel(): Promise<void>;
}

/** Runs `attempt`, which must not reject, one at a time and again with back-off when it asks to. */
export function createRetryingTask(
  attempt: (signal: AbortSignal) => Promise<{ shouldRetry: boolean }>,
): RetryingTask {
  const mutex = new Mutex();
  let controller = new AbortController();
  let waitingAttempt: Promise<void> | null = null;
  let retryTimeoutId: ReturnType<typeof setTimeout> | undefined;
  let retryCount = 0;

  async function runAttempt(signal: AbortSignal): Promise<void> {
    if (signal.aborted) return;
    waitingAttempt = null;
    clearTimeout(retryTimeoutId);
    const { shouldRetry } = await attempt(signal);
    if (shouldRetry && !signal.aborted) {
      retryTimeoutId = setTimeout(run, getBackoffDelayMs(retryCount));
      retryCount += 1;
    } else {
      retryCount = 0;
    }
  }

  function run(): Promise<void> {
    const { signal } = controller;
    waitingAttempt ??= mutex.runExclusive(() => runAttempt(signal));
    return waitingAttempt;
  }

  function cancel(): Promise<void> {
    controller.abort();
    controller = new AbortController();
    waitingAttempt = null;
    clearTimeout(retryTimeoutId);
    return mutex.runExclusive(() => {
      retryCount = 0;
    });
  }

  return { run, cancel };
}
