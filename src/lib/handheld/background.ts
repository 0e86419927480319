import type { Clock } from '@dockbeam/core/clock';
import type { CrashReporter } from '../services';
import { ApiError } from './api/api-error';

/** Timers and tasks that no caller waits for. All of them stop at `close`. */
export class Background {
  private readonly timerCancellers = new Set<() => void>();
  private closed = false;

  constructor(
    private readonly clock: Clock,
    private readonly crashes: CrashReporter,
  ) {}

  setTimeout(delayMs: number, task: () => void): () => void {
    if (this.closed) return () => {};
    const cancelTimer = this.clock.after(delayMs, () => {
      this.timerCancellers.delete(cancelTimer);
      task();
    });
    this.timerCancellers.add(cancelTimer);
    return () => {
      this.timerCancellers.delete(cancelTimer);
      cancelTimer();
    };
  }

  setInterval(intervalMs: number, task: () => void): () => void {
    const runAndRepeat = () => {
      cancelTimer = this.setTimeout(intervalMs, runAndRepeat);
      task();
    };
    let cancelTimer = this.setTimeout(intervalMs, runAndRepeat);
    return () => cancelTimer();
  }

  /** Never rejects. A failed request is routine, and the next run repeats it; any other error is reported. */
  async runTask(task: () => Promise<unknown>): Promise<void> {
    if (this.closed) return;
    try {
      await task();
    } catch (error) {
      if (!this.closed && error instanceof Error && !(error instanceof ApiError)) this.crashes.reportCrash(error);
    }
  }

  /**
   * Returns a trigger for `task`, which never runs twice at once. All triggers during a run share one further run.
   * The trigger's promise resolves when a run that started after it has ended.
   */
  createJob(task: () => Promise<unknown>): () => Promise<void> {
    let lastRun = Promise.resolve();
    let isRunPending = false;
    return () => {
      if (isRunPending) return lastRun;
      isRunPending = true;
      lastRun = lastRun.then(() => {
        isRunPending = false;
        return this.runTask(task);
      });
      return lastRun;
    };
  }

  close(): void {
    this.closed = true;
    this.timerCancellers.forEach((cancelTimer) => cancelTimer());
  }
}
