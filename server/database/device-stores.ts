import { eq, getTableColumns, lte, sql } from 'drizzle-orm';
import type { SsccStore } from '../pallets/sscc-store';
import type { PresenceStore } from '../presence/presence-store';
import { insertRows, takeExcludedValues, unnestColumns, type Database } from './queries';
import { presence, ssccCounters } from './schema';

const presenceColumns = getTableColumns(presence);

export function createPresenceStore(database: Database): PresenceStore {
  const upsertPresence = database
    .insert(presence)
    .select(sql`select * from ${unnestColumns(presenceColumns)}`)
    .onConflictDoUpdate({
      target: [presence.connectionId, presence.deviceId],
      set: takeExcludedValues(presenceColumns),
    })
    .prepare('upsert_presence');

  return {
    put: (record) => insertRows(upsertPresence, presenceColumns, [record]),
    listByConnection: async (connectionId) =>
      database.select().from(presence).where(eq(presence.connectionId, connectionId)),
    async deleteExpired(now) {
      await database.delete(presence).where(lte(presence.expiresAt, now));
    },
  };
}

export const createSsccStore = (database: Database): SsccStore => ({
  async incrementCounter(gs1Prefix, count) {
    const [counter] = await database
      .insert(ssccCounters)
      .values({ gs1Prefix, nextSerial: count })
      .onConflictDoUpdate({
        target: ssccCounters.gs1Prefix,
        set: { nextSerial: sql`${ssccCounters.nextSerial} + ${count}` },
      })
      .returning();
    return counter!.nextSerial;
  },
});
