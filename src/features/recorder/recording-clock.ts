import { MAX_VIDEO_DURATION_MS } from '@domain/limits';

/** Measures recorded time, which excludes pauses. */
export interface RecordingClock {
  /** The time recorded before `runningSinceMs`. */
  accumulatedMs: number;
  /** A `performance.now()` value, or null while the clock is stopped. */
  runningSinceMs: number | null;
}

export const INITIAL_CLOCK: RecordingClock = { accumulatedMs: 0, runningSinceMs: null };

export function getRemainingMs({ accumulatedMs, runningSinceMs }: RecordingClock): number {
  const runningMs = runningSinceMs === null ? 0 : performance.now() - runningSinceMs;
  return Math.max(0, MAX_VIDEO_DURATION_MS - accumulatedMs - runningMs);
}

export function startClock({ accumulatedMs }: RecordingClock): RecordingClock {
  return { accumulatedMs, runningSinceMs: performance.now() };
}

export function stopClock(clock: RecordingClock): RecordingClock {
  return { accumulatedMs: MAX_VIDEO_DURATION_MS - getRemainingMs(clock), runningSinceMs: null };
}
