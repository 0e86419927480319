import type { Clock } from '@dockbeam/core/clock';

const MAX_REAL_TIMER_MS = 100;

/** Time stands still until `advanceTime`. Only polling timers run by themselves. */
export class TestClock implements Clock {
  private readonly timers = new Set<{ dueMs: number; task: () => void }>();

  constructor(private nowMs: number) {}

  now() {
    return new Date(this.nowMs);
  }

  after(delayMs: number, task: () => void) {
    const timer = { dueMs: this.nowMs + delayMs, task };
    this.timers.add(timer);
    if (delayMs <= MAX_REAL_TIMER_MS) setTimeout(() => this.timers.delete(timer) && task(), delayMs);
    return () => void this.timers.delete(timer);
  }

  advanceTime(durationMs: number) {
    this.nowMs += durationMs;
    for (const timer of [...this.timers]) if (timer.dueMs <= this.nowMs && this.timers.delete(timer)) timer.task();
  }
}
