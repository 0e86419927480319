import type { Context } from '../context';
import type { LocationContents } from '../erp/erp';
import { processInTimeSlices } from '../time-slices';
import {
  appendRecords,
  formatRecordId,
  getSnapshotLockKey,
  hashUpdate,
  readSnapshot,
  rebaseSnapshot,
  toItemUpdate,
  toStockUpdate,
  type HashedUpdate,
} from './records';
import type { RecordDigest, RecordUpdate, SnapshotScope } from './snapshot-store';

/** Handhelds get the most recently used pallets. The server checks postings against all of them. */
export const MAX_PALLET_RECORDS = 10_000;

/** Tombstones are dropped once they outnumber both this and the live records. */
export const MIN_TOMBSTONES_TO_COMPACT = 1_000;

/** Documents come last, so that a new document reaches a handheld after its items and stock. */
function* generateUpdates({ layout, items, stock, documents }: LocationContents): Generator<RecordUpdate> {
  yield { type: 'layouts', key: layout.code, value: layout };
  for (const item of items) yield toItemUpdate(item);
  for (const itemStock of stock) yield toStockUpdate(itemStock);
  for (const document of documents) yield { type: 'documents', key: document.id, value: document };
}

/** The new and changed records, then tombstones for those that the ERP no longer has and for the oldest pallets. */
async function findDifferences(contents: LocationContents, liveDigests: RecordDigest[]): Promise<HashedUpdate[]> {
  const unmatchedDigests = new Map(liveDigests.map((digest) => [formatRecordId(digest), digest]));
  const changedUpdates: HashedUpdate[] = [];
  await processInTimeSlices(generateUpdates(contents), (update) => {
    const recordId = formatRecordId(update);
    const hashedUpdate = hashUpdate(update);
    if (hashedUpdate.hash !== unmatchedDigests.get(recordId)?.hash) changedUpdates.push(hashedUpdate);
    unmatchedDigests.delete(recordId);
  });

  const closedRecords = [...unmatchedDigests.values()].filter(({ type }) => type !== 'pallets');
  const oldPallets = liveDigests.filter(({ type }) => type === 'pallets').slice(0, -MAX_PALLET_RECORDS);
  const tombstones = [...closedRecords, ...oldPallets].map(({ type, key }) => hashUpdate({ type, key, value: null }));
  return [...changedUpdates, ...tombstones];
}

/** Writes what differs from `contents`, except records written after `startVersion`, which may be newer. */
export async function mergeLocation(
  { store, clock }: Context,
  scope: SnapshotScope,
  contents: LocationContents,
  startVersion: number,
): Promise<void> {
  const digests = await store.snapshots.listDigests(scope, 0);
  const liveDigests = digests.filter(({ hash }) => hash !== null);
  const differences = await findDifferences(contents, liveDigests);
  const tombstoneCount = digests.length - liveDigests.length;

  await store.runTransaction(getSnapshotLockKey(scope), async (transaction) => {
    const newerIds = new Set((await transaction.snapshots.listDigests(scope, startVersion)).map(formatRecordId));
    const safeUpdates = differences.filter((update) => !newerIds.has(formatRecordId(update)));
    await appendRecords(transaction, clock, await readSnapshot(transaction, scope), safeUpdates);
    if (tombstoneCount > Math.max(MIN_TOMBSTONES_TO_COMPACT, liveDigests.length)) {
      await rebaseSnapshot(transaction, clock, scope);
    }
  });
}
