import { sql } from 'drizzle-orm';
import pg from 'pg';
import { hashText } from '../hash';
import type { Store, Stores, Transaction } from '../store';
import { createCompanyStore, createSessionStore, createSignInFailureStore, createUserStore } from './account-stores';
import { createPresenceStore, createSsccStore } from './device-stores';
import { createMovementStore } from './movement-store';
import { DatabaseConnectionError } from './outage';
import { createPostingStore } from './posting-store';
import { wrapClient, type Database } from './queries';
import { createSnapshotStore } from './snapshot-store';

export const DEFAULT_POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 10_000;
const QUERY_TIMEOUT_MS = 60_000;
const IDLE_TIMEOUT_MS = 120_000;

interface PostgresStore extends Store {
  close(): Promise<void>;
}

const createStores = (database: Database): Stores => ({
  companies: createCompanyStore(database),
  users: createUserStore(database),
  sessions: createSessionStore(database),
  signInFailures: createSignInFailureStore(database),
  snapshots: createSnapshotStore(database),
  presence: createPresenceStore(database),
  ssccs: createSsccStore(database),
  postings: createPostingStore(database),
  movements: createMovementStore(database),
});

interface Connection extends Transaction {
  runStatement(statement: string): Promise<void>;
}

/** The lock's id is an integer literal, so that the statement can share a round trip with BEGIN. */
const buildLockStatement = (lockKey: string) =>
  `select pg_advisory_xact_lock(${BigInt(`0x${hashText(lockKey).slice(0, 15)}`)})`;

function createConnection(client: pg.PoolClient): Connection {
  const database = wrapClient(client);
  async function runStatement(statement: string) {
    await database.execute(sql.raw(statement));
  }
  return {
    ...createStores(database),
    runStatement,
    acquireLock: (lockKey) => runStatement(buildLockStatement(lockKey)),
  };
}

function createPool(databaseUrl: string, poolSize: number): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    application_name: 'dockbeam',
    max: poolSize,
    pipeline: true,
    keepAlive: true,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    // Releases the locks of an instance that disappeared without closing its connections.
    idle_in_transaction_session_timeout: QUERY_TIMEOUT_MS,
  });
  // The pool replaces a broken connection, and its query rejects. An 'error' event without a listener would crash.
  const ignoreError = () => {};
  pool.on('error', ignoreError);
  pool.on('connect', (client) => client.on('error', ignoreError));
  return pool;
}

/** The database must have been migrated. */
export function createPostgresStore(databaseUrl: string, poolSize = DEFAULT_POOL_SIZE): PostgresStore {
  const pool = createPool(databaseUrl, poolSize);
  const database = wrapClient(pool);
  const connections = new WeakMap<pg.PoolClient, Connection>();

  return {
    ...createStores(database),

    async runTransaction(lockKeys, work) {
      const client = await pool.connect().catch((cause: unknown) => {
        throw new DatabaseConnectionError('No connection to PostgreSQL is available', { cause });
      });
      const connection = connections.get(client) ?? createConnection(client);
      connections.set(client, connection);
      try {
        await connection.runStatement(['begin', ...[lockKeys].flat().map(buildLockStatement)].join(';'));
        const result = await work(connection);
        await connection.runStatement('commit');
        client.release();
        return result;
      } catch (error) {
        // Releasing a connection with an error removes it from the pool.
        await connection.runStatement('rollback').then(() => client.release(), client.release);
        throw error;
      }
    },

    async checkConnection() {
      await database.execute(sql`select 1`);
    },

    close: () => pool.end(),
  };
}
