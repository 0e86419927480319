import { and, count, eq, getTableColumns, gt, isNull, lt, sql } from 'drizzle-orm';
import type { SnapshotStore, StoredRecord } from '../snapshots/snapshot-store';
import { getFirstRow, insertRows, takeExcludedValues, unnestColumns, type Database } from './queries';
import { snapshotRecords, snapshots } from './schema';

const snapshotColumns = getTableColumns(snapshots);
const recordColumns = getTableColumns(snapshotRecords);
const { type, key, version, hash, size, value } = recordColumns;

const matchScope = (table: typeof snapshots | typeof snapshotRecords) =>
  and(eq(table.connectionId, sql.placeholder('connectionId')), eq(table.locationCode, sql.placeholder('locationCode')));

const IS_IN_SCOPE = matchScope(snapshotRecords);
const IS_AFTER_VERSION = and(IS_IN_SCOPE, gt(version, sql.placeholder('afterVersion')));

function preparePageQuery(database: Database) {
  const precedingSize = sql<number>`sum(${size}) over (order by ${version}) - ${size}`.as('preceding_size');
  const page = database
    .select({ type, key, version, value, precedingSize })
    .from(snapshotRecords)
    .where(IS_AFTER_VERSION)
    .orderBy(version)
    .limit(sql.placeholder('maxRecords'))
    .as('page');
  const recordJson = sql`concat('{"key":', to_json(${page.key}), ',"version":', ${page.version}, ',"value":', coalesce(${page.value}, 'null'), '}')`;
  return database
    .select({
      type: page.type,
      lastVersion: sql`max(${page.version})`.mapWith(Number),
      json: sql<string>`'[' || string_agg(${recordJson}, ',' order by ${page.version}) || ']'`,
    })
    .from(page)
    .where(lt(page.precedingSize, sql.placeholder('maxSize')))
    .groupBy(page.type)
    .prepare('read_snapshot_page');
}

export function createSnapshotStore(database: Database): SnapshotStore {
  const selectSnapshot = database.select().from(snapshots).where(matchScope(snapshots)).prepare('select_snapshot');
  const upsertSnapshot = database
    .insert(snapshots)
    .select(sql`select * from ${unnestColumns(snapshotColumns)}`)
    .onConflictDoUpdate({
      target: [snapshots.connectionId, snapshots.locationCode],
      set: takeExcludedValues(snapshotColumns),
    })
    .prepare('upsert_snapshot');
  const selectRecords = database
    .select({ type, key, version, hash, size, value })
    .from(snapshotRecords)
    .where(and(IS_IN_SCOPE, sql`(${type}, ${key}) in (select * from ${unnestColumns({ type, key })})`))
    .orderBy(version)
    .prepare('select_snapshot_records');
  const upsertRecords = database
    .insert(snapshotRecords)
    .select(sql`select * from ${unnestColumns(recordColumns)}`)
    .onConflictDoUpdate({
      target: [snapshotRecords.connectionId, snapshotRecords.locationCode, type, key],
      set: takeExcludedValues({ version, hash, size, value }),
    })
    .prepare('upsert_snapshot_records');
  const selectPage = preparePageQuery(database);

  return {
    get: (scope) => getFirstRow(selectSnapshot.execute({ ...scope })),

    listAll: async () => database.select().from(snapshots),

    put: (snapshot) => insertRows(upsertSnapshot, snapshotColumns, [snapshot]),

    async getRecords(scope, ids) {
      const rows = await selectRecords.execute({
        ...scope,
        type: ids.map((id) => id.type),
        key: ids.map((id) => id.key),
      });
      return rows as StoredRecord[];
    },

    listDigests: (scope, afterVersion) =>
      database
        .select({ type, key, version, hash })
        .from(snapshotRecords)
        .where(IS_AFTER_VERSION)
        .orderBy(version)
        .execute({ ...scope, afterVersion }),

    readPage: (scope, afterVersion, limits) => selectPage.execute({ ...scope, ...limits, afterVersion }),

    async countRecords(scope, afterVersion) {
      const [row] = await database
        .select({ count: count() })
        .from(snapshotRecords)
        .where(IS_AFTER_VERSION)
        .execute({ ...scope, afterVersion });
      return row!.count;
    },

    putRecords: ({ connectionId, locationCode }, records) =>
      insertRows(
        upsertRecords,
        recordColumns,
        records.map((record) => ({ connectionId, locationCode, ...record })),
      ),

    async deleteTombstones(scope) {
      await database
        .delete(snapshotRecords)
        .where(and(IS_IN_SCOPE, isNull(hash)))
        .execute({ ...scope });
    },

    async renumberRecords(scope, firstVersion) {
      const numbered = database
        .select({ type, key, rowNumber: sql<number>`row_number() over (order by ${version})`.as('row_number') })
        .from(snapshotRecords)
        .where(IS_IN_SCOPE)
        .as('numbered');
      const { rowCount } = await database
        .update(snapshotRecords)
        .set({ version: sql`${numbered.rowNumber} + ${firstVersion - 1}` })
        .from(numbered)
        .where(and(IS_IN_SCOPE, eq(type, numbered.type), eq(key, numbered.key)))
        .execute({ ...scope });
      return rowCount ?? 0;
    },
  };
}
