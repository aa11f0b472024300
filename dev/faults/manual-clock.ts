import type { Clock } from '@/services/clock';

export interface ManualClock extends Clock {
  /** Moves the time forward and fires the timers that come due. */
  advance(durationMs: number): void;
}

export function createManualClock(): ManualClock {
  const timers = new Set<{ dueAtMs: number; callback(): void }>();
  let nowMs = Date.now();

  return {
    getTimeMs: () => nowMs,
    startTimer(callback, delayMs) {
      const timer = { dueAtMs: nowMs + delayMs, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    advance(durationMs) {
      nowMs += durationMs;
      for (const timer of [...timers].sort((first, second) => first.dueAtMs - second.dueAtMs)) {
        if (timer.dueAtMs <= nowMs && timers.delete(timer)) timer.callback();
      }
    },
  };
}
