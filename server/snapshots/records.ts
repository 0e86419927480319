import type { Clock } from '@dockbeam/core/clock';
import type { Changes, Versioned } from '@dockbeam/core/model/changes';
import type { Item, ItemStock } from '@dockbeam/core/model/inventory';
import { hashText } from '../hash';
import type { Stores, Transaction } from '../store';
import type {
  RecordId,
  RecordUpdate,
  SerializedUpdate,
  Snapshot,
  SnapshotScope,
  VersionedRecord,
} from './snapshot-store';

export const formatScope = ({ connectionId, locationCode }: SnapshotScope) => `${connectionId}:${locationCode}`;

export const getSnapshotLockKey = (scope: SnapshotScope) => `snapshot:${formatScope(scope)}`;

export const formatRecordId = ({ type, key }: RecordId) => `${type}:${key}`;

export const toItemUpdate = (value: Item): RecordUpdate => ({ type: 'items', key: value.itemNo, value });
export const toStockUpdate = (value: ItemStock): RecordUpdate => ({ type: 'stock', key: value.itemNo, value });

export function serializeUpdate({ type, key, value }: RecordUpdate): SerializedUpdate {
  const valueJson = value && JSON.stringify(value);
  const recordJson = `[${JSON.stringify(key)},${valueJson}]`;
  return { type, key, valueJson, hash: value && hashText(recordJson), size: recordJson.length };
}

export async function readSnapshot(stores: Stores, { connectionId, locationCode }: SnapshotScope): Promise<Snapshot> {
  const snapshot = await stores.snapshots.get({ connectionId, locationCode });
  return (
    snapshot ?? {
      connectionId,
      locationCode,
      version: 0,
      floor: 0,
      readAt: null,
      lastStartedRefresh: 0,
      lastFinishedRefresh: 0,
      leasedAt: null,
      failedAt: null,
      error: null,
    }
  );
}

/** Versions are at least the time in microseconds, so a database restored from a backup never reissues one. */
export const getVersionAt = (instant: Date) => instant.getTime() * 1_000;

const getNextVersion = (clock: Clock, version: number) => Math.max(version + 1, getVersionAt(clock.now()));

/** Stores `updates` under new versions, in their order. `snapshot` must have been read under its lock. */
export async function appendRecords(
  { snapshots }: Transaction,
  clock: Clock,
  snapshot: Snapshot,
  updates: SerializedUpdate[],
) {
  if (updates.length === 0) return;
  const firstVersion = getNextVersion(clock, snapshot.version);
  const uniqueUpdates = new Map(updates.map((update) => [formatRecordId(update), update]));
  const records = [...uniqueUpdates.values()].map((update, index) => ({ ...update, version: firstVersion + index }));
  // If `put` fails, so does the first batch of `putRecords`, so no later batch can run after the rollback.
  await Promise.all([
    snapshots.put({ ...snapshot, version: firstVersion + records.length - 1 }),
    snapshots.putRecords(snapshot, records),
  ]);
}

/**
 * Drops the tombstones and renumbers the other records above `minVersion` and a new floor, which makes every handheld
 * load the location again. The transaction must hold the snapshot's lock.
 */
export async function rebaseSnapshot(transaction: Transaction, clock: Clock, scope: SnapshotScope, minVersion = 0) {
  const snapshot = await readSnapshot(transaction, scope);
  const floor = getNextVersion(clock, Math.max(snapshot.version, minVersion));
  await transaction.snapshots.deleteTombstones(scope);
  const recordCount = await transaction.snapshots.renumberRecords(scope, floor);
  await transaction.snapshots.put({ ...snapshot, floor, version: floor + recordCount - 1 });
}

export function toChanges({ connectionId, locationCode }: SnapshotScope, records: VersionedRecord[]): Changes {
  const changes: Changes = {
    connectionId,
    locationCode,
    layouts: [],
    items: [],
    stock: [],
    pallets: [],
    documents: [],
  };
  for (const { type, key, version, value } of records) {
    const recordsOfType: Versioned<unknown>[] = changes[type];
    recordsOfType.push({ key, version, value });
  }
  return changes;
}

/** The snapshot's current copies of the records `ids`. */
export const readChanges = async ({ snapshots }: Stores, scope: SnapshotScope, ids: RecordId[]) =>
  toChanges(scope, await snapshots.getRecords(scope, ids));
