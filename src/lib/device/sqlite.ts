import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import type { SqlDriver, SqlValue } from '../handheld/storage/sql-driver';

export const DATABASE_NAME = 'dockbeam.db';

export async function openSqlite(): Promise<SqlDriver> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  // This is the only connection. Keeping the lock saves locking and the shared-memory index on every commit.
  await database.execAsync('PRAGMA locking_mode = EXCLUSIVE');

  // A prepared statement makes a scan's write one native call instead of three. The app has a fixed set of statements.
  const preparedStatements = new Map<string, SQLiteStatement>();

  async function runStatement(sql: string, params: SqlValue[]) {
    const statement = preparedStatements.get(sql) ?? (await database.prepareAsync(sql));
    preparedStatements.set(sql, statement);
    return statement.executeAsync(params);
  }

  return {
    exec: (script) => database.execAsync(script),
    run: runStatement,
    all: (statement, params) => database.getAllAsync(statement, params),
  };
}
