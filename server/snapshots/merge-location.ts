import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { Context } from '../context';
import type { LocationContents } from '../erp/erp';
import {
  appendRecords,
  formatRecordId,
  getSnapshotLockKey,
  hashUpdate,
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

/** Takes about a millisecond to hash. */
const JSON_LENGTH_PER_TURN = 100_000;

/** Documents come last, so that a new document reaches a handheld after its items and stock. */
const toUpdates = ({ layout, items, stock, documents }: LocationContents): RecordUpdate[] => [
  { type: 'layouts', key: layout.code, value: layout },
  ...items.map(toItemUpdate),
  ...stock.map(toStockUpdate),
  ...documents.map((value): RecordUpdate => ({ type: 'documents', key: value.id, value })),
];

async function findChangedRecords(updates: RecordUpdate[], digests: RecordDigest[]): Promise<HashedUpdate[]> {
  const storedHashes = new Map(digests.map((digest) => [formatRecordId(digest), digest.hash]));
  const changedUpdates = [];
  let jsonLength = 0;
  for (const update of updates) {
    const hashedUpdate = hashUpdate(update);
    if (hashedUpdate.hash !== storedHashes.get(formatRecordId(update))) changedUpdates.push(hashedUpdate);
    jsonLength += hashedUpdate.size;
    if (jsonLength >= JSON_LENGTH_PER_TURN) {
      jsonLength = 0;
      await yieldToEventLoop();
    }
  }
  return changedUpdates;
}

function findRemovedRecords(updates: RecordUpdate[], liveDigests: RecordDigest[]): HashedUpdate[] {
  const erpIds = new Set(updates.map(formatRecordId));
  const closedRecords = liveDigests.filter(
    (digest) => digest.type !== 'pallets' && !erpIds.has(formatRecordId(digest)),
  );
  const oldPallets = liveDigests.filter(({ type }) => type === 'pallets').slice(0, -MAX_PALLET_RECORDS);
  return [...closedRecords, ...oldPallets].map(({ type, key }) => hashUpdate({ type, key, value: null }));
}

/** Writes what differs from `contents`, except records written after `startVersion`, which may be newer. */
export async function mergeLocation(
  { store, clock }: Context,
  scope: SnapshotScope,
  contents: LocationContents,
  startVersion: number,
): Promise<void> {
  const updates = toUpdates(contents);
  const digests = await store.snapshots.listDigests(scope, 0);
  const liveDigests = digests.filter(({ hash }) => hash !== null);
  const differences = [...(await findChangedRecords(updates, digests)), ...findRemovedRecords(updates, liveDigests)];
  const tombstoneCount = digests.length - liveDigests.length;

  await store.runTransaction(getSnapshotLockKey(scope), async (transaction) => {
    const newerIds = new Set((await transaction.snapshots.listDigests(scope, startVersion)).map(formatRecordId));
    const safeUpdates = differences.filter((update) => !newerIds.has(formatRecordId(update)));
    await appendRecords(transaction, clock, scope, safeUpdates);
    if (tombstoneCount > Math.max(MIN_TOMBSTONES_TO_COMPACT, liveDigests.length)) {
      await rebaseSnapshot(transaction, clock, scope);
    }
  });
}
