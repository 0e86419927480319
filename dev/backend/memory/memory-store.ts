import PQueue from 'p-queue';
import type { Stores } from '../../../server/store';
import type { DevStore } from '../dev-store';
import { readStateFile, writeStateFile } from '../../state-file';
import { createCompanyStore, createSessionStore, createSignInFailureStore, createUserStore } from './account-stores';
import { createPresenceStore, createSnapshotStore, createSsccStore } from './location-stores';
import { createMovementStore, createPostingStore } from './posting-stores';
import { Table, type WriteListener } from './table';

type Tables = Map<string, Map<string, unknown>>;

function createStores(tables: Tables, notifyWrite: WriteListener): Stores {
  function openTable<Row>(tableName: string) {
    if (!tables.has(tableName)) tables.set(tableName, new Map());
    return new Table(tables.get(tableName) as Map<string, Row>, notifyWrite);
  }
  return {
    companies: createCompanyStore(openTable),
    users: createUserStore(openTable),
    sessions: createSessionStore(openTable),
    signInFailures: createSignInFailureStore(openTable),
    snapshots: createSnapshotStore(openTable),
    presence: createPresenceStore(openTable),
    ssccs: createSsccStore(openTable),
    postings: createPostingStore(openTable),
    movements: createMovementStore(openTable),
  };
}

/** Serves one process. With `stateFile`, the tables are loaded from that file and saved after every commit. */
export function createMemoryStore(stateFile?: string): DevStore {
  const tables = readStateFile<Tables>(stateFile) ?? (new Map() as Tables);
  const saveTables = () => writeStateFile(stateFile, tables);
  // Transactions run one at a time, so each holds every lock.
  const transactionQueue = new PQueue({ concurrency: 1 });

  return {
    kind: 'memory',
    ...createStores(tables, saveTables),
    runTransaction: (_lockKeys, work) =>
      transactionQueue.add(async () => {
        const undoLog: (() => void)[] = [];
        try {
          return await work({
            ...createStores(tables, (undoWrite) => undoLog.push(undoWrite)),
            async acquireLock() {},
          });
        } catch (error) {
          for (const undoWrite of undoLog.reverse()) undoWrite();
          throw error;
        } finally {
          saveTables();
        }
      }),
    async checkConnection() {},
    async deleteAllData() {
      for (const rows of tables.values()) rows.clear();
      saveTables();
    },
    async close() {},
  };
}
