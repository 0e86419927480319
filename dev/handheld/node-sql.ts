import { setImmediate } from 'node:timers/promises';
import sqlite from 'node-sqlite3-wasm';
import type { SqlDriver, SqlValue } from '../../src/lib/handheld/storage/sql-driver';

interface NodeSql extends SqlDriver {
  /** Discards an open transaction, as SQLite does when it opens a file after a crash. */
  recoverFromCrash(): void;
  close(): void;
}

/** Real SQLite under Node, in memory unless `filePath` is given. Each call yields to the event loop, as on a phone. */
export function openNodeSql(filePath?: string): NodeSql {
  const database = new sqlite.Database(filePath);
  return {
    exec: async (script) => setImmediate(database.exec(script)),
    run: async (statement, params) => setImmediate(database.run(statement, params)),
    all: async <Row>(statement: string, params: SqlValue[]) => setImmediate(database.all(statement, params) as Row[]),
    recoverFromCrash() {
      if (database.inTransaction) database.exec('ROLLBACK');
    },
    close: () => database.close(),
  };
}
