import type { ConnectionFinding } from '@dockbeam/core/api/company';

export type ErpFaultKind =
  /** The ERP refused and rolled back. The message is its own text. */
  | 'rejected'
  /** Refused because a line is not as the user saw it, or the document has closed. */
  | 'stale'
  /** Refused because a shipment is partial and was not approved. */
  | 'partialNotApproved'
  /** The id is already taken by another payload. */
  | 'idReused'
  /** A lock, throttling, an outage or a timeout. A posting may still have committed. */
  | 'unavailable'
  /** Credentials, consent, permissions or the extension need an administrator. */
  | 'setup';

/** Its message can hold lots and item numbers, so logs take only `kind`. */
export class ErpFault extends Error {
  constructor(
    readonly kind: ErpFaultKind,
    message: string,
    readonly advice: { retryAfterMs?: number; finding?: ConnectionFinding } = {},
  ) {
    super(message);
  }
}
