import type { Clock } from '@dockbeam/core/clock';
import { ErpFault } from '../erp/erp-fault';

/** The pause after a 429 without Retry-After, a header that Business Central does not guarantee. */
const DEFAULT_THROTTLE_PAUSE_MS = 2_000;
/** The length of Business Central's rate window. It caps the header, so that one reply cannot stop postings for hours. */
const MAX_PAUSE_MS = 300_000;

function getPauseMs({ status, headers }: Response, nowMs: number): number {
  const header = headers.get('retry-after') ?? '';
  const pauseMs = /^\d+$/.test(header) ? Number(header) * 1_000 : Date.parse(header) - nowMs;
  if (Number.isNaN(pauseMs)) return status === 429 ? DEFAULT_THROTTLE_PAUSE_MS : 0;
  return Math.min(pauseMs, MAX_PAUSE_MS);
}

/** Honours Retry-After for each environment. During a pause, requests fail at once instead of waiting. */
export class RetryAfterTracker {
  private readonly pauses = new Map<string, { endMs: number; reason: string }>();

  constructor(private readonly clock: Clock) {}

  /** A reply can extend a running pause, but not shorten it. */
  recordResponse(environmentUrl: string, response: Response, reason: string) {
    const nowMs = this.clock.now().getTime();
    const endMs = nowMs + getPauseMs(response, nowMs);
    if (endMs > (this.pauses.get(environmentUrl)?.endMs ?? nowMs)) this.pauses.set(environmentUrl, { endMs, reason });
  }

  throwIfPaused(environmentUrl: string) {
    const pause = this.pauses.get(environmentUrl);
    if (!pause) return;
    const retryAfterMs = pause.endMs - this.clock.now().getTime();
    // `retryAfterMs` exceeds MAX_PAUSE_MS only if the clock was set back.
    if (retryAfterMs > 0 && retryAfterMs <= MAX_PAUSE_MS) {
      throw new ErpFault('unavailable', pause.reason, { retryAfterMs });
    }
    this.pauses.delete(environmentUrl);
  }
}
