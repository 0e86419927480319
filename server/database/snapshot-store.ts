import { RECORD_TYPES } from '@dockbeam/core/model/changes';
import { and, eq, getTableColumns, gt, isNull, lt, or, sql } from 'drizzle-orm';
import type { SnapshotScope, SnapshotStore, StoredRecord, VersionedRecord } from '../snapshots/snapshot-store';
import { equalsAny, getFirstRow, splitIntoBatches, type Database } from './queries';
import { snapshotRecords, snapshots } from './schema';

const { type, key, version, hash, size, value } = getTableColumns(snapshotRecords);

const matchScope = (table: typeof snapshots | typeof snapshotRecords, scope: SnapshotScope) =>
  and(eq(table.connectionId, scope.connectionId), eq(table.locationCode, scope.locationCode));

const matchAfter = (scope: SnapshotScope, afterVersion: number) =>
  and(matchScope(snapshotRecords, scope), gt(version, afterVersion));

export const createSnapshotStore = (database: Database): SnapshotStore => ({
  get: (scope) => getFirstRow(database.select().from(snapshots).where(matchScope(snapshots, scope))),

  listAll: async () => database.select().from(snapshots),

  async put(snapshot) {
    await database
      .insert(snapshots)
      .values(snapshot)
      .onConflictDoUpdate({ target: [snapshots.connectionId, snapshots.locationCode], set: snapshot });
  },

  async getRecords(scope, ids) {
    const conditions = RECORD_TYPES.flatMap((recordType) => {
      const keys = ids.filter((id) => id.type === recordType).map((id) => id.key);
      return keys.length > 0 ? [and(eq(type, recordType), equalsAny(key, keys))] : [];
    });
    if (conditions.length === 0) return [];
    const rows = await database
      .select({ type, key, version, hash, size, value })
      .from(snapshotRecords)
      .where(and(matchScope(snapshotRecords, scope), or(...conditions)))
      .orderBy(version);
    return rows as StoredRecord[];
  },

  listDigests: async (scope, afterVersion) =>
    database
      .select({ type, key, version, hash })
      .from(snapshotRecords)
      .where(matchAfter(scope, afterVersion))
      .orderBy(version),

  async readPage(scope, afterVersion, { maxRecords, maxSize }) {
    const precedingSize = sql<number>`sum(${size}) over (order by ${version}) - ${size}`.as('preceding_size');
    const candidates = database
      .select({ type, key, version, value, precedingSize })
      .from(snapshotRecords)
      .where(matchAfter(scope, afterVersion))
      .orderBy(version)
      .limit(maxRecords)
      .as('candidates');
    const rows = await database
      .select({ type: candidates.type, key: candidates.key, version: candidates.version, value: candidates.value })
      .from(candidates)
      .where(lt(candidates.precedingSize, maxSize))
      .orderBy(candidates.version);
    return rows as VersionedRecord[];
  },

  countRecords: async (scope, afterVersion) => database.$count(snapshotRecords, matchAfter(scope, afterVersion)),

  async putRecords({ connectionId, locationCode }, records) {
    for (const batch of splitIntoBatches(records)) {
      await database
        .insert(snapshotRecords)
        .values(batch.map((record) => ({ connectionId, locationCode, ...record })))
        .onConflictDoUpdate({
          target: [snapshotRecords.connectionId, snapshotRecords.locationCode, type, key],
          set: {
            version: sql`excluded.version`,
            hash: sql`excluded.hash`,
            size: sql`excluded.size`,
            value: sql`excluded.value`,
          },
        });
    }
  },

  async deleteTombstones(scope) {
    await database.delete(snapshotRecords).where(and(matchScope(snapshotRecords, scope), isNull(hash)));
  },

  async renumberRecords(scope, firstVersion) {
    const numbered = database
      .select({ type, key, rowNumber: sql<number>`row_number() over (order by ${version})`.as('row_number') })
      .from(snapshotRecords)
      .where(matchScope(snapshotRecords, scope))
      .as('numbered');
    const { rowCount } = await database
      .update(snapshotRecords)
      .set({ version: sql`${numbered.rowNumber} + ${firstVersion - 1}` })
      .from(numbered)
      .where(and(matchScope(snapshotRecords, scope), eq(type, numbered.type), eq(key, numbered.key)));
    return rowCount ?? 0;
  },
});
