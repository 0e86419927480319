import type { SsccStore } from '../../../server/pallets/sscc-store';
import type { PresenceRecord, PresenceStore } from '../../../server/presence/presence-store';
import { formatRecordId, formatScope } from '../../../server/snapshots/records';
import type {
  PageSection,
  Snapshot,
  SnapshotScope,
  SnapshotStore,
  StoredRecord,
} from '../../../server/snapshots/snapshot-store';
import type { OpenTable } from './table';

type RecordRow = StoredRecord & { size: number };

function splitIntoSections(page: StoredRecord[]): PageSection[] {
  return [...new Set(page.map(({ type }) => type))].map((type) => {
    const records = page
      .filter((record) => record.type === type)
      .map(({ key, version, value }) => ({ key, version, value }));
    return { type, json: JSON.stringify(records), lastVersion: records.at(-1)!.version };
  });
}

export function createSnapshotStore(openTable: OpenTable): SnapshotStore {
  const snapshots = openTable<Snapshot>('snapshots');
  const openRecords = (scope: SnapshotScope) => openTable<RecordRow>(`records:${formatScope(scope)}`);
  const listRecords = (scope: SnapshotScope, afterVersion = 0) =>
    openRecords(scope)
      .listRows(({ version }) => version > afterVersion)
      .sort((a, b) => a.version - b.version);
  function putRecords(scope: SnapshotScope, records: RecordRow[]) {
    for (const record of records) openRecords(scope).putRow(formatRecordId(record), record);
  }

  return {
    get: async (scope) => snapshots.getRow(formatScope(scope)),
    listAll: async () => snapshots.listRows(),
    put: async (snapshot) => snapshots.putRow(formatScope(snapshot), snapshot),
    async getRecords(scope, ids) {
      const recordIds = new Set(ids.map(formatRecordId));
      return listRecords(scope).filter((record) => recordIds.has(formatRecordId(record)));
    },
    listDigests: async (scope, afterVersion) => listRecords(scope, afterVersion),
    async readPage(scope, afterVersion, { maxRecords, maxSize }) {
      const page: StoredRecord[] = [];
      let totalSize = 0;
      for (const record of listRecords(scope, afterVersion)) {
        if (page.length === maxRecords || totalSize >= maxSize) break;
        page.push(record);
        totalSize += record.size;
      }
      return splitIntoSections(page);
    },
    countRecords: async (scope, afterVersion) => listRecords(scope, afterVersion).length,
    putRecords: async (scope, records) =>
      putRecords(
        scope,
        records.map(({ valueJson, ...record }) => ({ ...record, value: JSON.parse(valueJson ?? 'null') })),
      ),
    deleteTombstones: async (scope) => openRecords(scope).deleteRows(({ hash }) => hash === null),
    async renumberRecords(scope, firstVersion) {
      const records = listRecords(scope).map((record, index) => ({ ...record, version: firstVersion + index }));
      putRecords(scope, records);
      return records.length;
    },
  };
}

export function createPresenceStore(openTable: OpenTable): PresenceStore {
  const presence = openTable<PresenceRecord>('presence');
  return {
    put: async (record) => presence.putRow(`${record.connectionId}:${record.deviceId}`, record),
    listByConnection: async (connectionId) => presence.listRows((row) => row.connectionId === connectionId),
    deleteExpired: async (now) => presence.deleteRows(({ expiresAt }) => expiresAt <= now),
  };
}

export function createSsccStore(openTable: OpenTable): SsccStore {
  const counters = openTable<number>('ssccCounters');
  return {
    async incrementCounter(gs1Prefix, count) {
      const nextSerial = (counters.getRow(gs1Prefix) ?? 0) + count;
      counters.putRow(gs1Prefix, nextSerial);
      return nextSerial;
    },
  };
}
