// A phone's camera stops a few frames after its limit.
const OVERSHOOT_MS = 130;

/** The timing of one recording: it runs, pauses, and ends on request or at its limit. */
export class SimulatedRecording {
  private completedMs = 0;
  private resumedAtMs: number | null = Date.now();
  private limitTimeout: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly limitMs: number,
    private readonly onEnd: (durationMs: number) => void,
  ) {
    this.scheduleLimit();
  }

  advance(durationMs: number): void {
    this.completedMs += durationMs;
    this.scheduleLimit();
  }

  togglePause(): void {
    this.completedMs = this.getElapsedMs();
    this.resumedAtMs = this.resumedAtMs === null ? Date.now() : null;
    this.scheduleLimit();
  }

  stop(): void {
    clearTimeout(this.limitTimeout);
    this.onEnd(Math.min(this.getElapsedMs(), this.limitMs + OVERSHOOT_MS));
  }

  private getElapsedMs(): number {
    return this.completedMs + (this.resumedAtMs === null ? 0 : Date.now() - this.resumedAtMs);
  }

  private scheduleLimit(): void {
    clearTimeout(this.limitTimeout);
    if (this.resumedAtMs === null) return;
    const remainingMs = this.limitMs + OVERSHOOT_MS - this.getElapsedMs();
    this.limitTimeout = setTimeout(() => this.stop(), Math.max(remainingMs, 0));
  }
}
