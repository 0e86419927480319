import { setTimeout as sleep } from 'node:timers/promises';
import type { Clock } from '@dockbeam/core/clock';
import type { Random } from './random';

const MAX_HOLD_MS = 180_000;
/** In real time, because it races the servers' own work. */
const RACE_WINDOW_MS = 100;

type HoldPoint = 'beforeServer' | 'inErp';

interface Hold {
  point: HoldPoint;
  requestCount: number;
  released: Promise<unknown>;
  release(): void;
}

/**
 * Postings whose first request is held back while their later attempts are dropped, so that they are marked failed.
 * Retry, Edit or Discard then releases the held request, and races it.
 */
export class HeldPostings {
  private readonly holds = new Map<string, Hold>();

  constructor(
    private readonly clock: Clock,
    private readonly random: Random,
  ) {}

  getHold(postingId: string): Hold | undefined {
    return this.holds.get(postingId);
  }

  countHolds(point: HoldPoint): number {
    return [...this.holds.values()].filter((hold) => hold.point === point).length;
  }

  holdPosting(postingId: string, point: HoldPoint): Hold {
    let release = () => {};
    const released = new Promise<void>((resolve) => (release = resolve)).then(() => this.holds.delete(postingId));
    const hold = { point, requestCount: 1, released, release };
    this.clock.after(MAX_HOLD_MS, release);
    this.holds.set(postingId, hold);
    return hold;
  }

  /** Resolves when the racing request should be sent, which is before or after the release with equal probability. */
  async startRace(postingId: string): Promise<void> {
    const hold = this.holds.get(postingId);
    if (!hold) return;
    setTimeout(hold.release, this.random.getInteger(RACE_WINDOW_MS));
    await sleep(this.random.getInteger(RACE_WINDOW_MS));
  }

  releaseAll(): void {
    this.holds.forEach((hold) => hold.release());
  }
}
