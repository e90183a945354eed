import { waitUntil } from './waitUntil';

/** Repeats `assertion` until it passes, and rejects with its last failure if it never does. */
export async function waitForAssertion(assertion: () => unknown): Promise<void> {
  let lastFailure: unknown;
  async function isPassing(): Promise<boolean> {
    try {
      await assertion();
      return true;
    } catch (error) {
      lastFailure = error;
      return false;
    }
  }
  await waitUntil(isPassing).catch(() => Promise.reject(lastFailure));
}
