import type { ErrorBody } from '../api/errors';

export const MAX_ATTEMPTS = 5;
const BACKOFF_DELAYS_MS = [5_000, 30_000, 120_000];
const MAX_BACKOFF_DELAY_MS = 300_000;

/** The delay before the next attempt, after `attempts` attempts have failed. */
export const getBackoffDelayMs = (attempts: number) => BACKOFF_DELAYS_MS[attempts - 1] ?? MAX_BACKOFF_DELAY_MS;

type PendingState = 'queued' | 'sending' | 'failed' | 'stale' | 'awaitingApproval';

/** A pick that left the outbox unposted. Its entries are in a document on this device, or on another device. */
export type AwaitedPick = { documentId: string } | { replacementId: string; replacedAt: string };

/** The mutable part of a posting that is still in the outbox. */
export interface Delivery {
  state: PendingState;
  attempts: number;
  error: ErrorBody | null;
  /** The server may hold the payload, so only a void can release the entries. Never reset. */
  sent: boolean;
  /** The lines were compared with the ERP's after Post. */
  staleChecked: boolean;
  /** The id of the supervisor who confirmed a partial shipment that the server has not signed yet. */
  confirmedBy: string | null;
  /** The server's signature of a partial shipment. */
  approval: string | null;
  /** The picks that were queued ahead of this posting and must still be posted before it. */
  awaitedPicks: AwaitedPick[];
}

/** The posting has left the outbox. */
interface FinalState {
  state: 'posted' | 'voided' | 'withdrawn';
}

export type PostingEvent =
  | { type: 'staleCheckPassed' }
  | { type: 'staleCheckFailed' }
  | { type: 'confirmed'; userId: string }
  | { type: 'approved'; approval: string }
  | { type: 'awaitedPicksChanged'; awaitedPicks: AwaitedPick[] }
  | { type: 'sendStarted' }
  /** The app restarted or the session ended during an attempt, which is then not counted. */
  | { type: 'interrupted' }
  /** A 5xx, a timeout or a lost network: the outcome is unknown. */
  | { type: 'attemptFailed'; error: ErrorBody }
  | { type: 'rejected'; error: ErrorBody }
  /** The server holds a later error, from a late ERP reply or from a retry on another device. */
  | { type: 'errorChanged'; error: ErrorBody }
  | { type: 'retried' }
  | { type: FinalState['state'] };

const STALE_ERROR: ErrorBody = { code: 'staleDocument', message: 'The document changed in the ERP after Post.' };

export const createDelivery = (): Delivery => ({
  state: 'queued',
  attempts: 0,
  error: null,
  sent: false,
  staleChecked: false,
  confirmedBy: null,
  approval: null,
  awaitedPicks: [],
});

export const isQueued = ({ state }: Delivery) => state === 'queued' || state === 'sending';
export const isFinal = (result: Delivery | FinalState): result is FinalState => !('attempts' in result);

export function getStateForError({ code }: ErrorBody): PendingState {
  if (code === 'staleDocument') return 'stale';
  return code === 'approvalRequired' ? 'awaitingApproval' : 'failed';
}

/** A stopped posting is reported to the company's queue, from where any supervisor can send it: hence `sent`. */
const stopDelivery = (delivery: Delivery, error: ErrorBody): Delivery => ({
  ...delivery,
  state: getStateForError(error),
  error,
  sent: true,
  // Only that supervisor can sign it, so it would stop every other supervisor's Retry before the request.
  confirmedBy: null,
});

const restartDelivery = (delivery: Delivery): Delivery => ({ ...delivery, state: 'queued', attempts: 0, error: null });

/** Returns null when `event` is not valid in the current state, which happens when two actors race. */
export function applyPostingEvent(delivery: Delivery, event: PostingEvent): Delivery | FinalState | null {
  const { state } = delivery;
  switch (event.type) {
    case 'staleCheckPassed':
      return state === 'queued' ? { ...delivery, staleChecked: true } : null;
    case 'staleCheckFailed':
      // After a send, the change in the ERP may be this posting's own.
      return state === 'queued' && !delivery.sent ? { ...delivery, state: 'stale', error: STALE_ERROR } : null;
    case 'confirmed':
      return state === 'awaitingApproval' ? { ...restartDelivery(delivery), confirmedBy: event.userId } : null;
    case 'approved': {
      const signed = { ...delivery, confirmedBy: null, approval: event.approval };
      return state === 'awaitingApproval' ? restartDelivery(signed) : signed;
    }
    case 'awaitedPicksChanged':
      return state === 'queued' ? { ...delivery, awaitedPicks: event.awaitedPicks } : null;
    case 'sendStarted':
      return isQueued(delivery) ? { ...delivery, state: 'sending', sent: true, awaitedPicks: [] } : null;
    case 'interrupted':
      return state === 'sending' ? { ...delivery, state: 'queued' } : null;
    case 'attemptFailed':
    case 'rejected': {
      if (!isQueued(delivery)) return null;
      const counted: Delivery = { ...delivery, state: 'queued', attempts: delivery.attempts + 1, error: event.error };
      const isRetryable = event.type === 'attemptFailed' && counted.attempts < MAX_ATTEMPTS;
      return isRetryable ? counted : stopDelivery(counted, event.error);
    }
    case 'errorChanged':
      return isQueued(delivery) ? null : stopDelivery(delivery, event.error);
    case 'retried':
      return state === 'failed' ? restartDelivery(delivery) : null;
    case 'withdrawn':
      return delivery.sent ? null : { state: 'withdrawn' };
    case 'posted':
    case 'voided':
      return { state: event.type };
  }
}
