import { ManualClock } from '../manual-clock';

const REAL_TICK_MS = 10;
const SIMULATED_TICK_MS = 500;
/** Half of a handheld's request timeout. */
const MAX_REQUEST_AGE_MS = 5_000;

/**
 * The time of the handhelds and their users. It runs up to 50 times faster than real time, and pauses for a slow
 * request, so that timeouts come from injected faults and not from a slow machine.
 */
export class SimulatedClock extends ManualClock {
  /** Oldest first. */
  private readonly trackedRequests = new Set<{ startMs: number }>();
  private readonly tickTimer = setInterval(() => this.runTick(), REAL_TICK_MS);

  sleep(durationMs: number): Promise<void> {
    return new Promise((resolve) => this.after(durationMs, resolve));
  }

  trackRequest<Result>(response: Promise<Result>): Promise<Result> {
    const request = { startMs: this.now().getTime() };
    this.trackedRequests.add(request);
    return response.finally(() => this.trackedRequests.delete(request));
  }

  /** Lets the current requests time out, because a fault is delaying one of them in the ERP. */
  untrackRequests(): void {
    this.trackedRequests.clear();
  }

  stop(): void {
    clearInterval(this.tickTimer);
  }

  private runTick(): void {
    const [oldestRequest] = this.trackedRequests;
    if (oldestRequest && this.now().getTime() - oldestRequest.startMs >= MAX_REQUEST_AGE_MS) return;
    this.advanceTime(SIMULATED_TICK_MS);
  }
}
