import type { Context } from '../context';
import type { LazyRecord, LocationContents } from '../erp/erp';
import { hashText } from '../hash';
import { processInTimeSlices } from '../time-slices';
import {
  appendRecords,
  formatRecordId,
  formatScope,
  getSnapshotLockKey,
  readSnapshot,
  rebaseSnapshot,
  serializeUpdate,
} from './records';
import type { RecordDigest, RecordId, RecordUpdate, SerializedUpdate, SnapshotScope } from './snapshot-store';

/** Handhelds get the most recently used pallets. The server checks postings against all of them. */
export const MAX_PALLET_RECORDS = 10_000;

/** Tombstones are dropped once they outnumber both this and the live records. */
export const MIN_TOMBSTONES_TO_COMPACT = 1_000;

/** Documents come last, so that a new document reaches a handheld after its items and stock. */
const LAZY_RECORD_TYPES = ['items', 'stock', 'documents'] as const;

/** For each location, the hash of each record's value by the hash of its source text, as of the last refresh. */
export type ValueHashCache = Map<string, Map<string, string | null>>;

/** The new and changed records, then tombstones for those that the ERP no longer has and for the oldest pallets. */
async function findDifferences(
  { valueHashCache }: Context,
  scope: SnapshotScope,
  contents: LocationContents,
  liveDigests: RecordDigest[],
): Promise<SerializedUpdate[]> {
  const unmatchedDigests = new Map(liveDigests.map((digest) => [formatRecordId(digest), digest]));
  function takeStoredHash(id: RecordId) {
    const digest = unmatchedDigests.get(formatRecordId(id));
    unmatchedDigests.delete(formatRecordId(id));
    return digest?.hash;
  }

  const layout = serializeUpdate({ type: 'layouts', key: contents.layout.code, value: contents.layout });
  const changedUpdates = layout.hash === takeStoredHash(layout) ? [] : [layout];
  const previousHashes = valueHashCache.get(formatScope(scope));
  const valueHashes = new Map<string, string | null>();
  for (const type of LAZY_RECORD_TYPES) {
    await processInTimeSlices<LazyRecord<unknown>>(contents[type], ({ key, sourceText, parseValue }) => {
      const sourceHash = hashText(sourceText);
      const storedHash = takeStoredHash({ type, key });
      if (storedHash && storedHash === previousHashes?.get(sourceHash)) {
        valueHashes.set(sourceHash, storedHash);
        return;
      }
      const update = serializeUpdate({ type, key, value: parseValue() } as RecordUpdate);
      valueHashes.set(sourceHash, update.hash);
      if (update.hash !== storedHash) changedUpdates.push(update);
    });
  }
  valueHashCache.set(formatScope(scope), valueHashes);

  const closedRecords = [...unmatchedDigests.values()].filter(({ type }) => type !== 'pallets');
  const oldPallets = liveDigests.filter(({ type }) => type === 'pallets').slice(0, -MAX_PALLET_RECORDS);
  const tombstones = [...closedRecords, ...oldPallets].map(({ type, key }) =>
    serializeUpdate({ type, key, value: null }),
  );
  return [...changedUpdates, ...tombstones];
}

/** Writes what differs from `contents`, except records written after `startVersion`, which may be newer. */
export async function mergeLocation(
  context: Context,
  scope: SnapshotScope,
  contents: LocationContents,
  startVersion: number,
): Promise<void> {
  const { store, clock } = context;
  const digests = await store.snapshots.listDigests(scope, 0);
  const liveDigests = digests.filter(({ hash }) => hash !== null);
  const differences = await findDifferences(context, scope, contents, liveDigests);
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
