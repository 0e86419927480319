import type { Clock } from '@dockbeam/core/clock';

/** A clock that moves only when `advanceTime` is called. */
export class ManualClock implements Clock {
  private readonly timers = new Set<{ dueMs: number; task: () => void }>();

  constructor(private nowMs: number) {}

  now(): Date {
    return new Date(this.nowMs);
  }

  after(delayMs: number, task: () => void): () => void {
    const timer = { dueMs: this.nowMs + delayMs, task };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  /** Jumps to the new time, then runs the timers that are due. A timer that they set starts from the new time. */
  advanceTime(durationMs: number): void {
    this.nowMs += durationMs;
    const dueTimers = [...this.timers].filter(({ dueMs }) => dueMs <= this.nowMs).sort((a, b) => a.dueMs - b.dueMs);
    for (const timer of dueTimers) if (this.timers.delete(timer)) timer.task();
  }
}
