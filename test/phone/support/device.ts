import type { Stack } from '../../../dev/backend/stack';
import { openNodeSql } from '../../../dev/handheld/node-sql';

/** Provided by environment.js. */
export const { testHost } = globalThis as unknown as { testHost: { stack: Stack; css: string; fetch: typeof fetch } };

const createDeviceState = () => ({
  sql: openNodeSql(),
  secureStore: new Map<string, string>(),
  isConnected: true,
  requestedUrls: [] as string[],
  /** The arguments of every call to the native Crashlytics module. */
  crashlyticsCalls: [] as { method: string; args: unknown[] }[],
});

/** The state behind the mocked native modules. */
export const device = { ...createDeviceState(), hasFirebase: true };

export function resetDevice() {
  device.sql.close();
  Object.assign(device, createDeviceState());
}

export async function readAllRows() {
  const tables = await device.sql.all<{ name: string }>("SELECT name FROM sqlite_schema WHERE type = 'table'", []);
  const rowsByTable = await Promise.all(tables.map(({ name }) => device.sql.all(`SELECT * FROM ${name}`, [])));
  return rowsByTable.flat();
}
