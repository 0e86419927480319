import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

export class DatabaseConnectionError extends Error {}

/** SQLSTATE classes: a lost or refused connection, read-only after a failover, rollback, no resources, shutdown. */
const TRANSIENT_SQL_STATE = /^(08|25|28|3D|40|53|55|57)/;

/** True if the same request can succeed once PostgreSQL is available again. */
export function isDatabaseOutage(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) return error instanceof DatabaseConnectionError;
  // Any cause other than PostgreSQL's own answer is a socket error or a timeout.
  return !(error.cause instanceof pg.DatabaseError) || TRANSIENT_SQL_STATE.test(error.cause.code ?? '');
}
