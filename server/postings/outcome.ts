import type { ErrorBody } from '@dockbeam/core/api/errors';
import type { PostingPayload } from '@dockbeam/core/model/posting';
import type { Context } from '../context';
import type { Erp, ErpOutcome } from '../erp/erp';
import { ErpFault } from '../erp/erp-fault';
import { ApiError } from '../http/api-error';
import { groupByPallet } from '../pallets/pallet-records';
import { toMovements } from '../reports/movements';
import { patchSnapshot } from '../snapshots/patch';
import { toStockUpdate } from '../snapshots/records';
import type { RecordUpdate } from '../snapshots/snapshot-store';
import type { Stores, Transaction } from '../store';
import type { PostingKey, PostingRecord } from './posting-store';
import { getPostingLockKey, isFinal } from './receive';

const createNotFoundError = () => new ApiError('notFound', 'The server has no such posting.');

export async function requirePosting({ postings }: Stores, key: PostingKey): Promise<PostingRecord> {
  const posting = await postings.get(key);
  if (!posting) throw createNotFoundError();
  return posting;
}

export async function requirePayload({ postings }: Stores, key: PostingKey): Promise<PostingPayload> {
  const payload = await postings.getPayload(key);
  if (!payload) throw createNotFoundError();
  return payload;
}

/** Stores the posting's state and movements, and returns its pallets' records. The transaction must hold its lock. */
export async function markPosted(
  { clock, log }: Context,
  transaction: Transaction,
  key: PostingKey,
  erpNumbers: string[],
): Promise<RecordUpdate[]> {
  const [posting, payload] = await Promise.all([requirePosting(transaction, key), requirePayload(transaction, key)]);
  if (posting.state === 'posted') return [];

  const change = { state: 'posted', erpNumbers, error: null, openAttemptCount: 0, updatedAt: clock.now() } as const;
  const userIds = new Set(payload.entries.map(({ userId }) => userId));
  const [users] = await Promise.all([
    transaction.users.getMany(key.companyId, [...userIds]),
    transaction.postings.update(key, change),
  ]);
  const userNames = new Map(users.map(({ id, name }) => [id, name]));
  await transaction.movements.insertMany(toMovements({ ...posting, ...change }, payload, userNames));
  log.info({ postingId: key.id }, 'posting posted');

  if (posting.palletIds.length === 0) return [];
  const pallets = groupByPallet(await transaction.movements.listByPallets(posting.connectionId, posting.palletIds));
  return [...pallets].map(([palletId, value]) => ({ type: 'pallets', key: palletId, value }));
}

/** A refused read says nothing about the posting, so it must not be taken for a rejection. */
export const findPostingInErp = (erp: Erp, id: string) =>
  erp.findPosting(id).catch((error: unknown) => {
    throw error instanceof ErpFault ? new ErpFault('unavailable', error.message, error.advice) : error;
  });

/**
 * Calls the ERP about a posting and stores a `posted` outcome. The state commits with the snapshot's patch, so the
 * snapshot reflects every posting whose state is `posted`.
 */
export function fetchOutcome(
  context: Context,
  posting: PostingRecord,
  callErp: (erp: Erp) => Promise<ErpOutcome | null>,
): Promise<ErpOutcome | null> {
  const erp = context.erp.connect(posting.connection);
  return patchSnapshot(context, posting, {
    callErp: () => callErp(erp),
    refetchRecords: () => findPostingInErp(erp, posting.id),
    toUpdates: (result): RecordUpdate[] =>
      result?.state === 'posted'
        ? [...result.stock.map(toStockUpdate), { type: 'documents', key: posting.documentId, value: result.document }]
        : [],
    lockKeys: [getPostingLockKey(posting)],
    onComplete: async (transaction, result) =>
      result?.state === 'posted' ? markPosted(context, transaction, posting, result.erpNumbers) : [],
  });
}

/** Stores `error` and the change that `getChange` returns, unless the posting's state is final. */
export function recordError(
  { store, clock, log }: Context,
  key: PostingKey,
  error: ErrorBody,
  getChange: (posting: PostingRecord) => Partial<PostingRecord>,
): Promise<void> {
  log.warn({ postingId: key.id, errorCode: error.code }, 'posting not posted');
  return store.runTransaction(getPostingLockKey(key), async (transaction) => {
    const posting = await requirePosting(transaction, key);
    if (isFinal(posting)) return;
    await transaction.postings.update(key, { error, updatedAt: clock.now(), ...getChange(posting) });
  });
}
