import type { VoidRequest } from '@dockbeam/core/api/postings';
import type { Company, ErpConnection } from '@dockbeam/core/model/account';
import { requireSupervisor } from '../auth/authorize';
import type { CallerContext, Context } from '../context';
import type { Erp, ErpOutcome } from '../erp/erp';
import { fetchOutcome } from './outcome';
import type { PostingKey, PostingRecord, PostingStore, VoidRecord } from './posting-store';
import { getPostingLockKey } from './receive';

/** A former connection may no longer exist, so it is asked only if it can have posted the id. */
function selectConnection(
  { connection }: Company,
  request: VoidRequest,
  posting: PostingRecord | null,
): ErpConnection | null {
  if (connection?.id === (posting ?? request).connectionId) return connection;
  return posting && posting.openAttemptCount > 0 ? posting.connection : null;
}

async function voidInErp(context: Context, voidRecord: VoidRecord): Promise<ErpOutcome | null> {
  if (!voidRecord.connection) return { state: 'voided' };
  const sendVoid = (erp: Erp) => erp.voidPosting(voidRecord.id, voidRecord.userEmail);
  const posting = await context.store.postings.get(voidRecord);
  return posting ? fetchOutcome(context, posting, sendVoid) : sendVoid(context.erp.connect(voidRecord.connection));
}

/** The transaction of `postings` must hold the posting's lock. */
export async function confirmVoid(postings: PostingStore, voidRecord: Omit<VoidRecord, 'state'>, now: Date) {
  await postings.putVoid({ ...voidRecord, state: 'confirmed' });
  await postings.update(voidRecord, { state: 'voided', openAttemptCount: 0, updatedAt: now });
}

/** Claims the id in the ERP, or finds it posted. Safe to repeat after an interruption. */
export async function completeVoid(context: Context, voidRecord: VoidRecord): Promise<void> {
  const outcome = await voidInErp(context, voidRecord);
  await context.store.runTransaction(getPostingLockKey(voidRecord), async ({ postings }) => {
    if (outcome?.state === 'posted') {
      await postings.putVoid({ ...voidRecord, state: 'tooLate', erpNumbers: outcome.erpNumbers });
      return;
    }
    await confirmVoid(postings, voidRecord, context.clock.now());
    context.log.info({ postingId: voidRecord.id, outcome: voidRecord.request.outcome }, 'posting voided');
  });
}

/** The first request for an id is stored before the ERP is called, and decides the outcome of all later ones. */
export async function voidPosting(context: CallerContext, key: PostingKey, request: VoidRequest): Promise<void> {
  const { store, user, company } = context;
  const voidRecord = await store.runTransaction(getPostingLockKey(key), async ({ postings }) => {
    const posting = await postings.get(key);
    const earlierVoid = await postings.getVoid(key);
    if (earlierVoid?.state === 'pending') {
      return { ...earlierVoid, connection: selectConnection(company, earlierVoid.request, posting) };
    }
    if (earlierVoid || posting?.state === 'posted') return earlierVoid;
    if (!posting?.isStale) requireSupervisor(context);

    const newVoid: VoidRecord = {
      ...key,
      state: 'pending',
      request,
      userName: user.name,
      userEmail: user.email,
      connection: selectConnection(company, request, posting),
      erpNumbers: [],
    };
    await postings.putVoid(newVoid);
    return newVoid;
  });
  if (voidRecord?.state === 'pending') await completeVoid(context, voidRecord);
}
