import { sql } from 'drizzle-orm';
import pg from 'pg';
import type { Store, Stores } from '../store';
import { createCompanyStore, createSessionStore, createSignInFailureStore, createUserStore } from './account-stores';
import { createPresenceStore, createSsccStore } from './device-stores';
import { createMovementStore } from './movement-store';
import { DatabaseConnectionError, isDatabaseOutage } from './outage';
import { createPostingStore } from './posting-store';
import { wrapClient, type Database } from './queries';
import { createSnapshotStore } from './snapshot-store';

export const DEFAULT_POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 10_000;
const QUERY_TIMEOUT_MS = 60_000;

export interface PostgresStore extends Store {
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

function createPool(databaseUrl: string, poolSize: number): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    application_name: 'dockbeam',
    max: poolSize,
    keepAlive: true,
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

  return {
    ...createStores(database),

    async runTransaction(lockKey, work) {
      const client = await pool.connect().catch((cause: unknown) => {
        throw new DatabaseConnectionError('No connection to PostgreSQL is available', { cause });
      });
      let isConnectionBroken = false;
      try {
        return await wrapClient(client).transaction(async (transaction) => {
          async function acquireLock(key: string) {
            await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
          }
          await acquireLock(lockKey);
          return work({ ...createStores(transaction), acquireLock });
        });
      } catch (error) {
        isConnectionBroken = isDatabaseOutage(error);
        throw error;
      } finally {
        client.release(isConnectionBroken);
      }
    },

    async checkConnection() {
      await database.execute(sql`select 1`);
    },

    close: () => pool.end(),
  };
}
