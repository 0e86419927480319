import { getTableName } from 'drizzle-orm';
import { migrateDatabase, runWithConnection } from '../../server/database/migrate';
import { createPostgresStore } from '../../server/database/postgres-store';
import * as schema from '../../server/database/schema';
import type { Store } from '../../server/store';
import type { DevState } from './dev-api';
import { createMemoryStore } from './memory/memory-store';
import { createThrowawayDatabase } from './throwaway-database';

const TABLE_NAMES = Object.values(schema).map(getTableName);

/** One statement, so foreign keys are checked after all the deletes. Much faster than TRUNCATE on small tables. */
const DELETE_ALL_STATEMENT = `with ${TABLE_NAMES.map((name) => `delete_${name} as (delete from ${name})`).join()} select`;

export type StoreKind = DevState['store'];

export interface DevStore extends Store {
  kind: StoreKind;
  /** Set if `kind` is `postgres`. */
  databaseUrl?: string;
  deleteAllData(): Promise<void>;
  close(): Promise<void>;
}

export async function openPostgresStore(databaseUrl: string): Promise<DevStore> {
  await migrateDatabase(databaseUrl);
  return {
    ...createPostgresStore(databaseUrl),
    kind: 'postgres',
    databaseUrl,
    async deleteAllData() {
      await runWithConnection(databaseUrl, (client) => client.query(DELETE_ALL_STATEMENT));
    },
  };
}

/** An empty store whose data ends with `close`. */
export async function openThrowawayStore(kind: StoreKind): Promise<DevStore> {
  if (kind === 'memory') return createMemoryStore();
  const database = await createThrowawayDatabase();
  const store = await openPostgresStore(database.url);
  return { ...store, close: () => store.close().finally(database.drop) };
}
