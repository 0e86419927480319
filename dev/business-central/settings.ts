export type Operation = 'post' | 'void' | 'read';

/** A failure of one request. */
export type Fault =
  // The request has no effect.
  | { type: 'lock' | 'rollback' | 'dropRequest' }
  | { type: 'throttle' | 'outage'; retryAfterSeconds?: number }
  | { type: 'reject'; message: string }
  | { type: 'rawReply'; status: number; body?: unknown; headers?: Record<string, string> }
  // The request commits, but its caller gets a closed socket or a 504.
  | { type: 'dropReply' | 'gatewayTimeout' }
  // The request waits for `delayMs` and for `until`, before or after it commits.
  | { type: 'delayRequest' | 'delayReply'; delayMs?: number; until?: Promise<unknown> };

/**
 * A lasting fault that the connection test names. An unknown tenant, environment, company or location, an unsupported
 * location and a missing over-receipt code follow from the connection and the company data instead.
 */
export type SetupFault =
  /** Every API request is answered with 503. */
  | 'unreachable'
  | 'wrongSecret'
  | 'expiredSecret'
  | 'noConsent'
  /** Entra issues a token, but the application is not enabled in Business Central. */
  | 'applicationDisabled'
  | 'extensionMissing'
  | 'extensionTooOld'
  | 'missingPermission'
  | 'postingPolicy';

export interface StandInSettings {
  /** The time for which each API request occupies one of the 5 running slots. */
  latencyMs: number;
  pageSize: number;
  /** Per 5 minutes. */
  requestsPerWindow: number;
  tokenLifetimeSeconds: number;
  /** While set, every new posting is rejected with this text. Replays and voids still work. */
  postingRejection: string | null;
  setupFault: SetupFault | null;
  /** Called for each API request that has no injected fault. */
  chooseFault: (operation: Operation, requestBody: string) => Fault | null;
  // The next two switches let the soak show that it detects duplicates. While either is false, the comparison of
  // `expectedQty` is skipped too, because it would refuse the duplicate as stale.
  /** When false, a posting's id is neither looked up nor stored, so a replay is posted again. */
  checkPostingId: boolean;
  /** When false, a void answers "voided" without reading or claiming the id. */
  voidClaimsId: boolean;
}

/** The limits are those of Business Central online. */
export const DEFAULT_STAND_IN_SETTINGS: StandInSettings = {
  latencyMs: 0,
  pageSize: 20_000,
  requestsPerWindow: 6_000,
  tokenLifetimeSeconds: 3_599,
  postingRejection: null,
  setupFault: null,
  chooseFault: () => null,
  checkPostingId: true,
  voidClaimsId: true,
};
