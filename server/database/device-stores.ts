import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { SsccStore } from '../pallets/sscc-store';
import type { PresenceStore } from '../presence/presence-store';
import type { Database } from './queries';
import { presence, ssccCounters } from './schema';

export const createPresenceStore = (database: Database): PresenceStore => ({
  async put(record) {
    await database
      .insert(presence)
      .values(record)
      .onConflictDoUpdate({ target: [presence.connectionId, presence.deviceId], set: record });
  },
  listUnexpired: async ({ connectionId, locationCode }, now) =>
    database
      .select({ deviceId: presence.deviceId, userName: presence.userName, documentIds: presence.documentIds })
      .from(presence)
      .where(
        and(
          eq(presence.connectionId, connectionId),
          eq(presence.locationCode, locationCode),
          gt(presence.expiresAt, now),
        ),
      ),
  async deleteExpired(now) {
    await database.delete(presence).where(lte(presence.expiresAt, now));
  },
});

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
