import { getBackoffDelayMs, isQueued } from '@dockbeam/core/posting/posting-state';
import { listSendablePostings } from '@dockbeam/core/posting/send-order';
import { findStaleLines } from '@dockbeam/core/rules/stale-lines';
import { ApiError } from '../api/api-error';
import { ignoreApiError, isRejection, isSessionError, toErrorBody } from '../api/error-kinds';
import type { HandheldContext } from '../context';
import { refetchDocument } from '../documents/stale-check';
import { isAwaitingPick } from './awaited-picks';
import type { Posting } from './posting-repository';
import { applyPostingStatus } from './settlement';

const createApprovalError = () =>
  ApiError.refused('approvalRequired', 'The supervisor who confirmed the partial shipment is not signed in.', 422);

/** This device's postings under the current ERP connection that are queued and not blocked, in order. */
export function listSendable(context: HandheldContext): Posting[] {
  const postings = context.postings
    .listOwnPostings()
    .filter(({ scope }) => context.sessions.isCurrentConnection(scope));
  return listSendablePostings(postings, (posting) => isAwaitingPick(context, posting));
}

/** The one sender. It sends postings in order, one at a time, and only while online and signed in. */
export function createOutbox(context: HandheldContext, onPostingStopped: () => void) {
  const { api, background, connectivity, crashes, postings, sessions } = context;
  /** Timers rather than stored deadlines, so that a clock that jumps cannot delay a posting. */
  const backoffCancellers = new Map<Posting, () => void>();

  function cancelBackoff(posting: Posting) {
    backoffCancellers.get(posting)?.();
    backoffCancellers.delete(posting);
  }

  function startBackoff(posting: Posting) {
    const cancelTimer = background.setTimeout(getBackoffDelayMs(posting.delivery.attempts), () => {
      backoffCancellers.delete(posting);
      void drainOutbox();
    });
    backoffCancellers.set(posting, cancelTimer);
  }

  async function signConfirmation(posting: Posting) {
    const { id, scope, payload, delivery } = posting;
    if (delivery.confirmedBy === null) return;
    const { user } = sessions.requireSession().account;
    if (user.id !== delivery.confirmedBy || user.role !== 'supervisor') throw createApprovalError();
    const { approval } = await api.callForScope(scope, 'approve', { body: { postingId: id, payload } });
    await postings.applyEvent(posting, { type: 'approved', approval });
  }

  async function checkStaleness(posting: Posting) {
    const { scope, payload, delivery } = posting;
    if (delivery.staleChecked || delivery.sent) return;
    const refetched = await refetchDocument(context, scope, payload.documentId);
    const isStale = findStaleLines(payload, refetched.document).length > 0;
    await postings.applyEvent(posting, { type: isStale ? 'staleCheckFailed' : 'staleCheckPassed' });
  }

  async function sendPosting(posting: Posting) {
    await signConfirmation(posting);
    await checkStaleness(posting);
    if (!(await postings.applyEvent(posting, { type: 'sendStarted' }))) return;
    const status = await api.callForScope(posting.scope, 'post', {
      headers: { 'idempotency-key': posting.id },
      body: { payload: posting.payload, approval: posting.delivery.approval ?? undefined },
    });
    await applyPostingStatus(context, posting, status);
  }

  async function recordFailure(posting: Posting, error: ApiError) {
    if (isSessionError(error)) return void (await postings.applyEvent(posting, { type: 'interrupted' }));
    const type = isRejection(error) ? 'rejected' : 'attemptFailed';
    if (!(await postings.applyEvent(posting, { type, error: toErrorBody(error) }))) return;
    if (isQueued(posting.delivery)) return startBackoff(posting);
    crashes.reportPostingError(error.code);
    onPostingStopped();
  }

  const drainOutbox = background.createJob(async () => {
    // Signed ahead of their turn, because the supervisor may sign out while earlier postings are in backoff.
    for (const posting of listSendable(context).slice(1)) {
      if (connectivity.isConfirmedOnline()) await signConfirmation(posting).catch(ignoreApiError);
    }
    while (connectivity.isConfirmedOnline()) {
      const [posting] = listSendable(context);
      if (!posting || backoffCancellers.has(posting)) return;
      try {
        await sendPosting(posting);
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        await recordFailure(posting, error);
      }
    }
  });

  return {
    drainOutbox,
    /** Also sends the postings that are in backoff. */
    flushOutbox(): Promise<void> {
      [...backoffCancellers.keys()].forEach(cancelBackoff);
      return drainOutbox();
    },
  };
}
