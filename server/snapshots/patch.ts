import type { Context } from '../context';
import { ErpFault } from '../erp/erp-fault';
import { appendRecords, formatRecordId, getSnapshotLockKey, hashUpdate, readSnapshot } from './records';
import type { RecordUpdate, SnapshotScope } from './snapshot-store';

const MAX_READ_COUNT = 8;

interface PatchSource<Result> {
  callErp(): Promise<Result>;
  /** Reads the same records again. Default: `callErp`. */
  refetchRecords?(): Promise<Result>;
  toUpdates(result: Result): RecordUpdate[];
}

/** Returns the ids of the records that it left alone because they got another value after `startVersion`. */
async function applyUpdates(
  { store, clock }: Context,
  scope: SnapshotScope,
  updates: RecordUpdate[],
  startVersion: number,
) {
  const conflictIds = new Set<string>();
  if (updates.length === 0) return conflictIds;

  await store.runTransaction(getSnapshotLockKey(scope), async (transaction) => {
    const records = await transaction.snapshots.getRecords(scope, updates);
    const recordsById = new Map(records.map((record) => [formatRecordId(record), record]));
    const changedUpdates = [];
    for (const update of updates.map(hashUpdate)) {
      const record = recordsById.get(formatRecordId(update));
      if (record?.hash === update.hash) continue;
      if (record && record.version > startVersion) conflictIds.add(formatRecordId(update));
      else changedUpdates.push(update);
    }
    await appendRecords(transaction, clock, scope, changedUpdates);
  });
  return conflictIds;
}

/**
 * Calls the ERP and leaves the snapshot at least as new as the result. Two ERP calls that overlap in time cannot be
 * ordered, so a record that another call changed in the meantime is read again instead of being overwritten.
 */
export async function patchSnapshot<Result>(
  context: Context,
  scope: SnapshotScope,
  { callErp, refetchRecords = callErp, toUpdates }: PatchSource<Result>,
): Promise<Result> {
  const { version } = await readSnapshot(context.store, scope);
  const result = await callErp();
  let conflictIds = await applyUpdates(context, scope, toUpdates(result), version);

  for (let readCount = 1; conflictIds.size > 0; readCount++) {
    if (readCount === MAX_READ_COUNT) throw new ErpFault('unavailable', 'Business Central is busy with these items.');
    const snapshot = await readSnapshot(context.store, scope);
    const updates = toUpdates(await refetchRecords()).filter((update) => conflictIds.has(formatRecordId(update)));
    conflictIds = await applyUpdates(context, scope, updates, snapshot.version);
  }
  return result;
}
