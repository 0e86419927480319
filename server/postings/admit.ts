import type { PostingPayload } from '@dockbeam/core/model/posting';
import { findPayloadViolation } from '@dockbeam/core/rules/admission';
import { loadScanSettings } from '../company/scan-settings';
import type { CallerContext } from '../context';
import type { ErpPosting } from '../erp/erp';
import { ApiError } from '../http/api-error';
import { checkPalletClaims } from '../pallets/pallet-claims';
import type { Transaction } from '../store';
import { markPosted } from './outcome';
import type { PostingKey, PostingRecord } from './posting-store';
import { createOtherConnectionError, getPostingLockKey, receivePosting, type Submission } from './receive';

type Decision = { action: 'none' } | { action: 'refuse'; error: ApiError } | { action: 'send'; erpPosting: ErpPosting };

export const createVoidedError = () =>
  new ApiError('postingVoided', 'This posting was edited or discarded and cannot be posted.');

async function applyRules(
  context: CallerContext,
  transaction: Transaction,
  posting: PostingRecord,
  payload: PostingPayload,
): Promise<Decision> {
  const { company, clock } = context;
  if (posting.connectionId !== company.connection?.id) return { action: 'refuse', error: createOtherConnectionError() };
  const getScanSettings = await loadScanSettings(context, transaction, posting.connectionId);
  const violation = findPayloadViolation(payload, company.settings, getScanSettings);
  const error = violation
    ? new ApiError('ruleBroken', violation)
    : await checkPalletClaims(transaction, posting, payload);
  if (error) return { action: 'refuse', error };

  if (payload.entries.length === 0) {
    // A shortage report books nothing, so it is complete without the ERP.
    await markPosted(context, transaction, posting, []);
    return { action: 'none' };
  }

  const openAttemptCount = posting.openAttemptCount + 1;
  await transaction.postings.update(posting, { openAttemptCount, sentAt: clock.now(), checkedAt: null });
  const appliedSettings = [company.settings, ...payload.entries.map(getScanSettings)];
  const erpPosting = {
    id: posting.id,
    payloadHash: posting.payloadHash,
    payload,
    operator: posting.authorEmail,
    partialApproved: posting.approverName !== null,
    productionTolerancePct: Math.max(...appliedSettings.map((settings) => settings.productionTolerancePct)),
  };
  return { action: 'send', erpPosting };
}

/** Stores the posting and decides what to do with it. One that is to be sent has an open attempt counted first. */
export function admitPosting(
  context: CallerContext,
  key: PostingKey,
  submission: Submission,
): Promise<Decision & { posting: PostingRecord }> {
  return context.store.runTransaction(getPostingLockKey(key), async (transaction) => {
    const voidRecord = await transaction.postings.getVoid(key);
    if (voidRecord?.state === 'confirmed') throw createVoidedError();
    const posting = await receivePosting(context, transaction, submission);
    if (posting.state === 'posted') return { posting, action: 'none' };
    if (voidRecord?.state === 'pending') return { posting, action: 'refuse', error: createVoidedError() };
    return { posting, ...(await applyRules(context, transaction, posting, submission.payload)) };
  });
}
