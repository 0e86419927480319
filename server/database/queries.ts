import { sql, type Column, type Placeholder, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type pg from 'pg';

/**
 * The pool, or the connection of a transaction. Stores prepare their frequent queries once, because building a query
 * takes Drizzle several times as long as running it takes PostgreSQL.
 */
export type Database = NodePgDatabase;

/** Encoding a batch blocks the event loop for a few milliseconds. */
const ROWS_PER_BATCH = 500;

export const wrapClient = (client: pg.Pool | pg.PoolClient | pg.Client): Database =>
  drizzle({ client, casing: 'snake_case' });

/** Unlike `inArray`, binds `values` as one parameter, so their number is not limited. */
export const equalsAny = (column: Column, values: string[] | Placeholder) =>
  sql`${column} = any(${Array.isArray(values) ? sql.param(values) : values})`;

export const getFirstRow = async <Row>(query: PromiseLike<Row[]>) => (await query)[0] ?? null;

type ColumnType = Pick<Column, 'getSQLType' | 'mapToDriverValue'>;
type Columns = Record<string, ColumnType>;

/** Takes the place of a `json` column whose values are already JSON text. */
export const SERIALIZED_JSON: ColumnType = { getSQLType: () => 'json', mapToDriverValue: (json) => json };

/** Drizzle's own encoding of a placeholder fails on null. */
const encodeValue = (column: ColumnType, value: unknown) => (value === null ? null : column.mapToDriverValue(value));

/** The `values` or `set` of a prepared statement, for the fields of `row`. Run the statement with `encodeRow`. */
export const toPlaceholders = <Row extends object>(row: Row) =>
  Object.fromEntries(Object.keys(row).map((name) => [name, sql`${sql.placeholder(name)}`])) as Record<keyof Row, SQL>;

export const encodeRow = (columns: Columns, row: object) =>
  Object.fromEntries(Object.entries(row).map(([name, value]) => [name, encodeValue(columns[name]!, value)]));

/** The rows of a prepared INSERT, as one array parameter per column. Run the statement with `insertRows`. */
export function unnestColumns(columns: Columns) {
  const arrays = Object.entries(columns).map(
    ([name, column]) => sql`${sql.placeholder(name)}::${sql.raw(column.getSQLType())}[]`,
  );
  return sql`unnest(${sql.join(arrays, sql`, `)})`;
}

/** The `set` of an upsert that replaces the whole row. */
export const takeExcludedValues = (columns: Columns) =>
  Object.fromEntries(Object.keys(columns).map((name) => [name, sql`excluded.${sql.identifier(toSnakeCase(name))}`]));

export async function insertRows<Name extends string>(
  statement: { execute(values: Record<string, unknown>): Promise<unknown> },
  columns: Record<Name, ColumnType>,
  rows: Record<NoInfer<Name>, unknown>[],
): Promise<void> {
  for (let index = 0; index < rows.length; index += ROWS_PER_BATCH) {
    const batch = rows.slice(index, index + ROWS_PER_BATCH);
    const encodeColumn = (name: Name) => batch.map((row) => encodeValue(columns[name], row[name]));
    await statement.execute(
      Object.fromEntries((Object.keys(columns) as Name[]).map((name) => [name, encodeColumn(name)])),
    );
  }
}
