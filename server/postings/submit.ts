import type { RouteResponse } from '@dockbeam/core/api/routes';
import type { PostingPayload } from '@dockbeam/core/model/posting';
import { findPayloadViolation } from '@dockbeam/core/rules/admission';
import type { CallerContext } from '../context';
import { ErpFault } from '../erp/erp-fault';
import { ApiError, convertErpFault } from '../http/api-error';
import { checkPalletClaims } from '../pallets/pallet-claims';
import type { Transaction } from '../store';
import { fetchOutcome, markPosted, recordError, requirePosting } from './outcome';
import type { PostingKey, PostingRecord } from './posting-store';
import { createOtherConnectionError, getPostingLockKey, receivePosting, type Submission } from './receive';
import { settlePosting } from './settle';
import { buildPostedStatus } from './status';

const createVoidedError = () =>
  new ApiError('postingVoided', 'This posting was edited or discarded and cannot be posted.');

async function findRefusal(
  { company }: CallerContext,
  transaction: Transaction,
  posting: PostingRecord,
  payload: PostingPayload,
): Promise<ApiError | null> {
  if (posting.connectionId !== company.connection?.id) return createOtherConnectionError();
  const violation = findPayloadViolation(payload, company.settings);
  return violation ? new ApiError('ruleBroken', violation) : checkPalletClaims(transaction, posting, payload);
}

/** Stores the posting and, unless it is refused or already posted, counts an open attempt before the ERP is called. */
function admitPosting(context: CallerContext, key: PostingKey, submission: Submission) {
  return context.store.runTransaction(getPostingLockKey(key), async (transaction) => {
    const voidRecord = await transaction.postings.getVoid(key);
    if (voidRecord?.state === 'confirmed') throw createVoidedError();
    const posting = await receivePosting(context, transaction, submission);
    if (posting.state === 'posted') return { posting, refusal: null };
    if (voidRecord?.state === 'pending') return { posting, refusal: createVoidedError() };

    const refusal = await findRefusal(context, transaction, posting, submission.payload);
    if (refusal) return { posting, refusal };
    if (posting.entryCount === 0) {
      // A shortage report books nothing, so it is complete without the ERP.
      await markPosted(context, transaction, key, []);
      return { posting: await requirePosting(transaction, key), refusal: null };
    }
    const openAttemptCount = posting.openAttemptCount + 1;
    await transaction.postings.update(key, { openAttemptCount, sentAt: context.clock.now(), checkedAt: null });
    return { posting, refusal: null };
  });
}

/** Returns null if the ERP has posted it. */
async function postToErp(
  context: CallerContext,
  posting: PostingRecord,
  payload: PostingPayload,
): Promise<ApiError | null> {
  try {
    const outcome = await fetchOutcome(context, posting, (erp) =>
      erp.postDocument({
        id: posting.id,
        payloadHash: posting.payloadHash,
        payload,
        operator: posting.authorEmail,
        partialApproved: posting.approverName !== null,
        productionTolerancePct: context.company.settings.productionTolerancePct,
      }),
    );
    return outcome?.state === 'voided' ? createVoidedError() : null;
  } catch (error) {
    if (error instanceof ErpFault) return convertErpFault(error);
    throw error;
  }
}

async function sendPosting(context: CallerContext, posting: PostingRecord, payload: PostingPayload) {
  const error = await postToErp(context, posting, payload);
  if (!error) return null;
  // Only a rejection proves that this attempt rolled back. After any other fault it stays open.
  const isRejection = error.code !== 'erpUnavailable';
  await recordError(context, posting, error.toBody(), ({ openAttemptCount }) =>
    isRejection
      ? {
          state: 'failed',
          isStale: error.code === 'staleDocument',
          openAttemptCount: Math.max(0, openAttemptCount - 1),
        }
      : {},
  );
  return error;
}

/** An earlier attempt may have posted, so its outcome is settled before a rule can fail the posting. */
async function refusePosting(context: CallerContext, posting: PostingRecord, refusal: ApiError) {
  await settlePosting(context, posting, { force: true });
  await recordError(context, posting, refusal.toBody(), () => ({ state: 'failed', isStale: false }));
  return refusal;
}

/** Safe to repeat and to run concurrently: the ERP stores the id in the same transaction as the ledger entries. */
export async function submitPosting(context: CallerContext, submission: Submission): Promise<RouteResponse<'post'>> {
  const { id, payload } = submission;
  const key = { companyId: context.company.id, id };
  context.log.info({ postingId: id, userId: context.user.id }, 'posting received');

  const { posting, refusal } = await admitPosting(context, key, submission);
  if (posting.state === 'posted') return buildPostedStatus(context.store, posting, payload);
  const error = refusal ? await refusePosting(context, posting, refusal) : await sendPosting(context, posting, payload);

  const settledPosting = await requirePosting(context.store, key);
  if (settledPosting.state === 'voided') throw createVoidedError();
  if (error && settledPosting.state !== 'posted') throw error;
  return buildPostedStatus(context.store, settledPosting, payload);
}
