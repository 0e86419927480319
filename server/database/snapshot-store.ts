import { and, count, eq, getTableColumns, gt, isNull, lt, sql } from 'drizzle-orm';
import type { RecordDigest, SnapshotStore, StoredRecord } from '../snapshots/snapshot-store';
import { getFirstRow, insertRows, SERIALIZED_JSON, takeExcludedValues, unnestColumns, type Database } from './queries';
import { snapshotRecords, snapshots } from './schema';

const snapshotColumns = getTableColumns(snapshots);
const recordColumns = getTableColumns(snapshotRecords);
const { value, ...scalarColumns } = recordColumns;
const { type, key, version, hash, size } = scalarColumns;
const insertedColumns = { ...scalarColumns, valueJson: SERIALIZED_JSON };

const RECORD_KEY = [key, type, snapshotRecords.connectionId, snapshotRecords.locationCode];

const matchScope = (table: typeof snapshots | typeof snapshotRecords) =>
  and(eq(table.connectionId, sql.placeholder('connectionId')), eq(table.locationCode, sql.placeholder('locationCode')));

const IS_IN_SCOPE = matchScope(snapshotRecords);
/** The literal comparison selects the partial index on `version`. */
const IS_AFTER_VERSION = and(IS_IN_SCOPE, sql`${version} > 0`, gt(version, sql.placeholder('afterVersion')));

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

/** A lateral subquery with a limit is always one index look-up per id. A join's plan would depend on statistics. */
function prepareRecordsQuery(database: Database) {
  const record = database
    .select()
    .from(snapshotRecords)
    .where(and(IS_IN_SCOPE, eq(type, sql`ids.type`), eq(key, sql`ids.key`)))
    .limit(1)
    .as('record');
  return database
    .selectDistinctOn([record.version], {
      type: record.type,
      key: record.key,
      version: record.version,
      hash: record.hash,
      value: record.value,
    })
    .from(sql`${unnestColumns({ type, key })} as ids (type, key)`)
    .crossJoinLateral(record)
    .orderBy(record.version)
    .prepare('select_snapshot_records');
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
  const selectRecords = prepareRecordsQuery(database);
  const upsertRecords = database
    .insert(snapshotRecords)
    .select(sql`select * from ${unnestColumns(insertedColumns)}`)
    .onConflictDoUpdate({
      target: RECORD_KEY,
      set: takeExcludedValues({ version, hash, size, value }),
    })
    .prepare('upsert_snapshot_records');
  const selectPage = preparePageQuery(database);
  const selectCount = database
    .select({ count: count() })
    .from(snapshotRecords)
    .where(IS_AFTER_VERSION)
    .prepare('count_snapshot_records');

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

    async listDigests({ connectionId, locationCode }, afterVersion) {
      // `execute` skips Drizzle's row mapping, which blocks the event loop for tens of milliseconds on a whole location.
      const { rows } = await database.execute<Pick<RecordDigest, keyof RecordDigest>>(sql`
        select type, key, version::float8, hash from ${snapshotRecords}
        where connection_id = ${connectionId} and location_code = ${locationCode} and version > ${afterVersion}
        order by ${version}`);
      return rows;
    },

    readPage: (scope, afterVersion, limits) => selectPage.execute({ ...scope, ...limits, afterVersion }),

    countRecords: async (scope, afterVersion) => (await selectCount.execute({ ...scope, afterVersion }))[0]!.count,

    putRecords: ({ connectionId, locationCode }, records) =>
      insertRows(
        upsertRecords,
        insertedColumns,
        records.map((record) => ({ connectionId, locationCode, ...record })),
      ),

    async deleteTombstones(scope) {
      await database
        .delete(snapshotRecords)
        .where(and(IS_IN_SCOPE, isNull(hash)))
        .execute({ ...scope });
    },

    async renumberRecords(scope, firstVersion) {
      const newVersion = sql`row_number() over (order by ${version}) + ${firstVersion - 1}`.as('version');
      // An upsert, because an UPDATE with a self-join is quadratic until PostgreSQL has analyzed the location's rows.
      const { rowCount } = await database
        .insert(snapshotRecords)
        .select(
          database
            .select({ ...recordColumns, version: newVersion })
            .from(snapshotRecords)
            .where(IS_IN_SCOPE),
        )
        .onConflictDoUpdate({ target: RECORD_KEY, set: takeExcludedValues({ version }) })
        .execute({ ...scope });
      return rowCount ?? 0;
    },
  };
}
