import { setTimeout } from 'node:timers/promises';

const TIMEOUT_MS = 180_000;
const RETRY_INTERVAL_MS = 200;

/** Rejects with the last error of `attempt` after the timeout. */
export async function retryUntilResolved<Result>(
  attempt: () => Result | Promise<Result>,
): Promise<Result> {
  const deadline = Date.now() + TIMEOUT_MS;
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await setTimeout(RETRY_INTERVAL_MS);
    }
  }
}
