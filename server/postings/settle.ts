import type { Clock } from '@dockbeam/core/clock';
import type { Context } from '../context';
import { ErpFault } from '../erp/erp-fault';
import { addMs, isRecent, MINUTE_MS, SECOND_MS, waitAtMost } from '../time';
import { fetchOutcome, findPostingInErp, requirePosting } from './outcome';
import type { PostingKey, PostingRecord } from './posting-store';
import { getPostingLockKey, isFinal } from './receive';
import { completeVoid } from './void';

/** Business Central ends every request within ten minutes, so an older attempt can no longer commit. */
export const ATTEMPT_LIFETIME_MS = 15 * MINUTE_MS;

/** How long a status request waits for the ERP before it answers with the stored state. */
const SETTLEMENT_WAIT_MS = 3 * SECOND_MS;

const ABANDONED_ERROR = { code: 'erpUnavailable', message: 'Business Central did not receive this posting.' };

/** The interval between checks grows with the attempt's age, so that polling cannot use up the ERP's quota. */
function isCheckDue(clock: Clock, { sentAt, checkedAt }: PostingRecord): boolean {
  if (!sentAt || !checkedAt) return true;
  return !isRecent(clock, checkedAt, (checkedAt.getTime() - sentAt.getTime()) / 4 - SECOND_MS);
}

async function checkOpenAttempts(context: Context, posting: PostingRecord): Promise<void> {
  const checkedAt = context.clock.now();
  const outcome = await fetchOutcome(context, posting, (erp) => findPostingInErp(erp, posting.id));
  if (outcome?.state === 'posted') return;

  await context.store.runTransaction(getPostingLockKey(posting), async (transaction) => {
    const current = await requirePosting(transaction, posting);
    if (isFinal(current)) return;
    const isExpired = current.sentAt !== null && addMs(current.sentAt, ATTEMPT_LIFETIME_MS) < checkedAt;
    // Failing it releases its pallets and shows it to supervisors, in case its handheld never returns.
    const expiry = { state: 'failed', openAttemptCount: 0, error: current.error ?? ABANDONED_ERROR } as const;
    await transaction.postings.update(posting, { checkedAt, ...(isExpired && expiry) });
  });
}

/** Completes an interrupted void, or asks the ERP about open attempts. `force` ignores the interval between checks. */
export async function settlePosting(context: Context, key: PostingKey, { force = false } = {}): Promise<void> {
  const { postings } = context.store;
  const posting = await postings.get(key);
  if (posting && isFinal(posting)) return;
  const voidRecord = await postings.getVoid(key);
  if (voidRecord?.state === 'pending') return completeVoid(context, voidRecord);
  if (posting && posting.openAttemptCount > 0 && (force || isCheckDue(context.clock, posting))) {
    await checkOpenAttempts(context, posting);
  }
}

/** An ERP fault leaves the posting as it is, for a later call. */
async function settleSequentially(context: Context, keys: PostingKey[]): Promise<void> {
  for (const key of keys) {
    try {
      await context.tasks.shareTask(getPostingLockKey(key), () => settlePosting(context, key));
    } catch (error) {
      if (!(error instanceof ErpFault)) throw error;
      context.log.warn({ postingId: key.id, err: error }, 'posting outcome still unknown');
    }
  }
}

export const settlePostings = (context: Context, keys: PostingKey[]) =>
  waitAtMost(context.clock, SETTLEMENT_WAIT_MS, context.tasks.trackTask(settleSequentially(context, keys)));

/** Covers the postings that no handheld asks about. */
export const settleOpenPostings = async (context: Context) =>
  settleSequentially(context, await context.store.postings.listOpen());
