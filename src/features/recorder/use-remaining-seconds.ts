import { useSyncExternalStore } from 'react';

import { getRemainingMs, type RecordingClock } from './recording-clock';

const POLL_INTERVAL_MS = 100;

function subscribeToTicks(onTick: () => void): () => void {
  const intervalId = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** Re-renders only the caller, and only when the whole number of seconds changes. */
export function useRemainingSeconds(clock: RecordingClock): number {
  return useSyncExternalStore(subscribeToTicks, () => Math.ceil(getRemainingMs(clock) / 1000));
}
