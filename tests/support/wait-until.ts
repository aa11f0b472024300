import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;
export const WAIT_TIMEOUT_MS = 30_000;

/**
 * Calls `check` until it neither throws nor returns `false`, and resolves with its result.
 * `check` can therefore be a predicate or a block of `expect` calls.
 */
export async function waitUntil<Result>(
  check: () => Result | Promise<Result>,
  timeoutMs = WAIT_TIMEOUT_MS,
): Promise<Result> {
  const deadlineMs = performance.now() + timeoutMs;
  let lastError: unknown;
  do {
    try {
      const result = await check();
      if (result !== false) return result;
      lastError = new Error(`The condition was still false after ${timeoutMs} ms: ${check}`);
    } catch (error) {
      lastError = error;
    }
    await sleep(POLL_INTERVAL_MS);
  } while (performance.now() < deadlineMs);
  throw lastError;
}
