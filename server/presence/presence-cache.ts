import type { Colleague } from '@dockbeam/core/api/documents';
import { LRUCache } from 'lru-cache';
import { RawJson } from '../http/raw-json';
import type { Stores } from '../store';
import { SECOND_MS } from '../time';
import type { PresenceRecord } from './presence-store';

/** How late a record that another instance stored can appear. Handhelds send theirs every 15 seconds. */
const CACHE_LIFETIME_MS = 5 * SECOND_MS;
const MAX_CACHED_CONNECTIONS = 100;

type CachedPresence = PresenceRecord & { colleagueJsons: string[] };

export interface PresenceCache {
  /** Stores `record`, and returns the distinct `Colleague`s of the location's other unexpired records. */
  exchangeRecord(record: PresenceRecord, now: Date): Promise<RawJson>;
}

function toCachedPresence(record: PresenceRecord): CachedPresence {
  const colleagues = record.documentIds.map((documentId): Colleague => ({ documentId, userName: record.userName }));
  return { ...record, colleagueJsons: colleagues.map((colleague) => JSON.stringify(colleague)) };
}

/** A write-through cache. Without it, the database's work would grow with the square of the number of handhelds. */
export function createPresenceCache({ presence }: Stores): PresenceCache {
  const devicesByConnection = new LRUCache<string, Map<string, CachedPresence>>({
    max: MAX_CACHED_CONNECTIONS,
    ttl: CACHE_LIFETIME_MS,
    ignoreFetchAbort: true,
    async fetchMethod(connectionId) {
      const records = await presence.listByConnection(connectionId);
      return new Map(records.map((record) => [record.deviceId, toCachedPresence(record)]));
    },
  });

  return {
    async exchangeRecord(record, now) {
      const { connectionId, locationCode, deviceId } = record;
      await presence.put(record);
      const devices = await devicesByConnection.forceFetch(connectionId);
      devices.set(deviceId, toCachedPresence(record));
      const colleagueJsons = [...devices.values()]
        .filter(
          (other) =>
            other.locationCode === locationCode &&
            other.deviceId !== deviceId &&
            other.expiresAt.getTime() > now.getTime(),
        )
        .flatMap((other) => other.colleagueJsons);
      return new RawJson(`[${[...new Set(colleagueJsons)].join()}]`);
    },
  };
}
