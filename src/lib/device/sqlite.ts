import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlDriver } from '../handheld/storage/sql-driver';

export const DATABASE_NAME = 'dockbeam.db';

export async function openSqlite(): Promise<SqlDriver> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  return {
    exec: (script) => database.execAsync(script),
    run: async (statement, params) => void (await database.runAsync(statement, params)),
    all: (statement, params) => database.getAllAsync(statement, params),
  };
}
