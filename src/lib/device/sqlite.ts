import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlDriver } from '../handheld/storage/sql-driver';

export async function openSqlite(): Promise<SqlDriver> {
  const database = await openDatabaseAsync('dockbeam.db');
  return {
    exec: (script) => database.execAsync(script),
    run: async (statement, params) => void (await database.runAsync(statement, params)),
    all: (statement, params) => database.getAllAsync(statement, params),
  };
}
