import type { ConnectionFinding } from '@dockbeam/core/api/company';
import type { RouteResponse } from '@dockbeam/core/api/routes';
import type { CallerContext, Context } from '../context';
import type { ErpPosting } from '../erp/erp';
import { ErpFault } from '../erp/erp-fault';
import { convertErpFault, type ApiError } from '../http/api-error';
import { admitPosting, createVoidedError } from './admit';
import { fetchOutcome, recordError, requirePosting } from './outcome';
import type { PostingRecord } from './posting-store';
import type { Submission } from './receive';
import { settlePosting } from './settle';
import { buildPostedStatus } from './status';

const MISSING_COMPANY_FINDINGS: ConnectionFinding['code'][] = ['unknownTenant', 'unknownEnvironment', 'unknownCompany'];

/** False if the ERP rolled the attempt back, or has no such company. After any other fault the outcome is unknown. */
function mayHaveCommitted({ kind, advice }: ErpFault): boolean {
  if (kind === 'setup') return !MISSING_COMPANY_FINDINGS.some((code) => code === advice.finding?.code);
  return kind === 'unavailable';
}

/** Fails the posting after an attempt that is known to have booked nothing. */
async function closeAttempt(context: Context, posting: PostingRecord, error: ApiError): Promise<ApiError> {
  await recordError(context, posting, error.toBody(), ({ openAttemptCount }) => ({
    state: 'failed',
    isStale: error.code === 'staleDocument',
    openAttemptCount: Math.max(0, openAttemptCount - 1),
  }));
  return error;
}

/** Returns null if the ERP has posted it. */
async function sendPosting(context: Context, posting: PostingRecord, erpPosting: ErpPosting): Promise<ApiError | null> {
  try {
    const outcome = await fetchOutcome(context, posting, (erp) => erp.postDocument(erpPosting));
    return outcome?.state === 'voided' ? closeAttempt(context, posting, createVoidedError()) : null;
  } catch (fault) {
    if (!(fault instanceof ErpFault)) throw fault;
    const error = convertErpFault(fault);
    if (!mayHaveCommitted(fault)) return closeAttempt(context, posting, error);
    await recordError(context, posting, error.toBody(), () => ({}));
    return error;
  }
}

/** An earlier attempt may have posted, so its outcome is settled before a rule can fail the posting. */
async function refusePosting(context: Context, posting: PostingRecord, error: ApiError): Promise<ApiError> {
  await settlePosting(context, posting, { force: true });
  await recordError(context, posting, error.toBody(), () => ({ state: 'failed', isStale: false }));
  return error;
}

/** Safe to repeat and to run concurrently: the ERP stores the id in the same transaction as the ledger entries. */
export async function submitPosting(context: CallerContext, submission: Submission): Promise<RouteResponse<'post'>> {
  const { id, payload } = submission;
  const key = { companyId: context.company.id, id };
  context.log.info({ postingId: id, userId: context.user.id }, 'posting received');

  const admission = await admitPosting(context, key, submission);
  let error: ApiError | null = null;
  if (admission.action === 'refuse') error = await refusePosting(context, admission.posting, admission.error);
  if (admission.action === 'send') error = await sendPosting(context, admission.posting, admission.erpPosting);

  const posting = await requirePosting(context.store, key);
  if (posting.state === 'voided') throw createVoidedError();
  if (error && posting.state !== 'posted') throw error;
  return buildPostedStatus(context.store, posting, payload);
}
