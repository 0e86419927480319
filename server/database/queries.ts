import { sql, type Column } from 'drizzle-orm';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import type pg from 'pg';

/** A pool, a connection or a transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

/** Keeps a multi-row insert below PostgreSQL's 65,535 parameters, and building it below a few milliseconds. */
const ROWS_PER_INSERT = 200;

export const wrapClient = (client: pg.Pool | pg.PoolClient | pg.Client) => drizzle({ client, casing: 'snake_case' });

/** Unlike `inArray`, binds `values` as one parameter, so their number is not limited. */
export const equalsAny = (column: Column, values: string[]) => sql`${column} = any(${sql.param(values)})`;

export function* splitIntoBatches<Row>(rows: Row[]): Generator<Row[]> {
  for (let index = 0; index < rows.length; index += ROWS_PER_INSERT) yield rows.slice(index, index + ROWS_PER_INSERT);
}

export const getFirstRow = async <Row>(query: PromiseLike<Row[]>) => (await query)[0] ?? null;
