import type { Colleague } from '@dockbeam/core/api/documents';
import { and, eq, getTableColumns, gt, lte, ne, sql } from 'drizzle-orm';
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
  const colleagues = database
    .selectDistinct({
      documentId: sql`json_array_elements_text(${presence.documentIds})`.as('documentId'),
      userName: sql`${presence.userName}`.as('userName'),
    })
    .from(presence)
    .where(
      and(
        eq(presence.connectionId, sql.placeholder('connectionId')),
        eq(presence.locationCode, sql.placeholder('locationCode')),
        ne(presence.deviceId, sql.placeholder('deviceId')),
        gt(presence.expiresAt, sql.placeholder('now')),
      ),
    )
    .as('colleagues');
  // One JSON value is decoded much faster than a row for each of hundreds of devices.
  const selectColleagues = database
    .select({ list: sql<Colleague[] | null>`json_agg(colleagues)` })
    .from(colleagues)
    .prepare('select_colleagues');

  return {
    put: (record) => insertRows(upsertPresence, presenceColumns, [record]),
    listColleagues: async (device, now) => (await selectColleagues.execute({ ...device, now }))[0]?.list ?? [],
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
