import type { Clock } from './clock';

export const STALL_TIMEOUT_MS = 30_000;

/** React Native's AbortSignal has no `throwIfAborted`. */
export function assertNotAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new Error('The operation was aborted.');
  }
}

/**
 * Runs `transfer` with a signal that aborts when `parentSignal` does, when the transfer settles,
 * or after STALL_TIMEOUT_MS without a call to `reportProgress`. Wi-Fi without internet reports as
 * connected, so nothing else would end such a transfer.
 */
export async function runWithStallTimeout<Result>(
  clock: Clock,
  parentSignal: AbortSignal | undefined,
  transfer: (signal: AbortSignal, reportProgress: () => void) => Promise<Result>,
): Promise<Result> {
  assertNotAborted(parentSignal);
  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  let cancelTimer = clock.startTimer(abortTransfer, STALL_TIMEOUT_MS);

  function reportProgress(): void {
    cancelTimer();
    if (!controller.signal.aborted) {
      cancelTimer = clock.startTimer(abortTransfer, STALL_TIMEOUT_MS);
    }
  }

  parentSignal?.addEventListener('abort', abortTransfer);
  try {
    return await transfer(controller.signal, reportProgress);
  } finally {
    cancelTimer();
    parentSignal?.removeEventListener('abort', abortTransfer);
    abortTransfer();
  }
}
