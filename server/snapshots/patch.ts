import type { Context } from '../context';
import { ErpFault } from '../erp/erp-fault';
import type { Transaction } from '../store';
import { appendRecords, formatRecordId, getSnapshotLockKey, readSnapshot, serializeUpdate } from './records';
import type { RecordDigest, RecordUpdate, SnapshotScope } from './snapshot-store';

const MAX_READ_COUNT = 8;

interface Patch<Result> {
  callErp(): Promise<Result>;
  /** Reads the same records again. Default: `callErp`. */
  refetchRecords?(): Promise<Result>;
  toUpdates(result: Result): RecordUpdate[];
  /** Runs in the transaction that stores the last of the updates, if there are any. Resolves to further updates. */
  onComplete?(transaction: Transaction, result: Result): Promise<RecordUpdate[]>;
  /** The locks that `onComplete` needs. */
  lockKeys?: string[];
}

/** An update conflicts if its record got another value after `startVersion`. */
function compareUpdates(updates: RecordUpdate[], records: RecordDigest[], startVersion: number) {
  const recordsById = new Map(records.map((record) => [formatRecordId(record), record]));
  const conflictIds = new Set<string>();
  const changedUpdates = [];
  for (const update of updates.map(serializeUpdate)) {
    const record = recordsById.get(formatRecordId(update));
    if (record?.hash === update.hash) continue;
    if (record && record.version > startVersion) conflictIds.add(formatRecordId(update));
    else changedUpdates.push(update);
  }
  return { changedUpdates, conflictIds };
}

/**
 * Calls the ERP and leaves the snapshot at least as new as the result. Two ERP calls that overlap in time cannot be
 * ordered, so a record that another call changed in the meantime is read again instead of being overwritten.
 */
export async function patchSnapshot<Result>(
  { store, clock }: Context,
  scope: SnapshotScope,
  { callErp, refetchRecords = callErp, toUpdates, onComplete, lockKeys = [] }: Patch<Result>,
): Promise<Result> {
  const { version } = await readSnapshot(store, scope);
  const result = await callErp();
  const firstUpdates = toUpdates(result);
  if (firstUpdates.length === 0) return result;

  const applyUpdates = (updates: RecordUpdate[], startVersion: number) =>
    store.runTransaction([...lockKeys, getSnapshotLockKey(scope)], async (transaction) => {
      const [snapshot, records] = await Promise.all([
        readSnapshot(transaction, scope),
        transaction.snapshots.getRecords(scope, updates),
      ]);
      const { changedUpdates, conflictIds } = compareUpdates(updates, records, startVersion);
      const furtherUpdates = onComplete && conflictIds.size === 0 ? await onComplete(transaction, result) : [];
      await appendRecords(transaction, clock, snapshot, [...changedUpdates, ...furtherUpdates.map(serializeUpdate)]);
      return conflictIds;
    });

  let conflictIds = await applyUpdates(firstUpdates, version);
  for (let readCount = 1; conflictIds.size > 0; readCount++) {
    if (readCount === MAX_READ_COUNT) throw new ErpFault('unavailable', 'Business Central is busy with these items.');
    const snapshot = await readSnapshot(store, scope);
    const updates = toUpdates(await refetchRecords()).filter((update) => conflictIds.has(formatRecordId(update)));
    conflictIds = await applyUpdates(updates, snapshot.version);
  }
  return result;
}
