import type { Clock } from '@dockbeam/core/clock';
import { ErpFault } from '../erp/erp-fault';

/** Business Central does not promise the header when it throttles. */
const THROTTLED_WAIT_MS = 2_000;
/** Its rate window. No header keeps a warehouse from posting for longer. */
const LONGEST_WAIT_MS = 300_000;

function requestedWaitMs({ status, headers }: Response, now: number): number {
  const header = headers.get('retry-after') ?? '';
  const waitMs = /^\d+$/.test(header) ? Number(header) * 1_000 : Date.parse(header) - now;
  if (Number.isNaN(waitMs)) return status === 429 ? THROTTLED_WAIT_MS : 0;
  return Math.min(waitMs, LONGEST_WAIT_MS);
}

/** Leaves an environment alone for as long as it has asked. Callers are refused at once rather than kept waiting. */
export class RetryAfter {
  private readonly pauses = new Map<string, { until: number; reason: string }>();

  constructor(private readonly clock: Clock) {}

  note(environmentUrl: string, response: Response, reason: string) {
    const now = this.clock.now().getTime();
    const waitMs = requestedWaitMs(response, now);
    if (waitMs > 0) this.pauses.set(environmentUrl, { until: now + waitMs, reason });
  }

  refuseWhilePaused(environmentUrl: string) {
    const pause = this.pauses.get(environmentUrl);
    if (!pause) return;
    const retryAfterMs = pause.until - this.clock.now().getTime();
    // More than the longest wait is left only when the clock was set back.
    if (retryAfterMs > 0 && retryAfterMs <= LONGEST_WAIT_MS) {
      throw new ErpFault('unavailable', pause.reason, { retryAfterMs });
    }
    this.pauses.delete(environmentUrl);
  }
}
