import { FIRST_RETRY_WAIT_MS } from './limits';

/** The wait after the given number of failed attempts: 2, 4, 8 and 16 seconds. */
export function getRetryWaitMs(failedAttemptCount: number): number {
  return FIRST_RETRY_WAIT_MS * 2 ** (failedAttemptCount - 1);
}
