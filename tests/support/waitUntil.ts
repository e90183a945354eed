import { setTimeout as waitForDelay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;
const MAX_POLL_COUNT = 3000;

/** Polls on Node's own timers, so it also works while Jest's timers are fake. */
export async function waitUntil(isSatisfied: () => boolean | Promise<boolean>): Promise<void> {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
    if (await isSatisfied()) return;
    await waitForDelay(POLL_INTERVAL_MS);
  }
  throw new Error(`Condition still false after ${MAX_POLL_COUNT} polls: ${isSatisfied}`);
}
