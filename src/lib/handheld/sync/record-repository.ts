import type { Changes, RecordType, Versioned } from '@dockbeam/core/model/changes';
import type { WorkDocument } from '@dockbeam/core/model/document';
import { toCompositeKey } from '@dockbeam/core/multi-map';
import type { Events } from '../events';
import type { Connection, Database, Priority } from '../storage/database';
import { createScope, getDocumentKey, type Scope } from '../storage/scope';
import { LocationCache } from './location-cache';
import { splitIntoSlices, type DocumentListing, type RecordSlice, type TypedRecord } from './record-slices';
import { parseStoredDocument } from './stored-document';

const ROWS_PER_DELETE = 200;

interface SyncState {
  cursor: number;
  /** Records below this version have been deleted, and are not accepted again. */
  floor: number;
  dataAsOf: string | null;
}

interface RecordKey {
  type: RecordType;
  key: string;
}

const UPSERT_NEWER_RECORDS = `
  INSERT INTO records (scope, type, key, version, summary, value)
  SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM json_each(?) WHERE value ->> 2 >= ?
  ON CONFLICT DO UPDATE SET version = excluded.version, summary = excluded.summary, value = excluded.value
  WHERE excluded.version > records.version`;

const SELECT_KEYS_OF_SAME_VERSION = `
  SELECT records.type, records.key FROM json_each(?) AS slice CROSS JOIN records
  WHERE (scope, records.type, records.key, version) = (?, slice.value ->> 0, slice.value ->> 1, slice.value ->> 2)`;

/** The records of `slice` whose version is the stored one. */
async function filterStoredRecords(connection: Connection, scope: Scope, { records, json }: RecordSlice) {
  const rows = await connection.all<RecordKey>(SELECT_KEYS_OF_SAME_VERSION, [json, scope.key]);
  const storedKeys = new Set(rows.map(({ type, key }) => toCompositeKey(type, key)));
  return records.filter(({ record }) => storedKeys.has(toCompositeKey(record.type, record.key)));
}

/** A response names its own connection and location, which differ from the request's after a change on the server. */
const getScopeOfChanges = (requestScope: Scope, { connectionId, locationCode }: Changes) =>
  createScope({ ...requestScope, connectionId, locationCode });

/** The local copy of the ERP's documents, items, stock, pallets and bins. */
export class RecordRepository {
  private readonly syncStates = new Map<string, SyncState>();
  /** The documents that have been opened or have work, kept current. `value` is null when closed or unknown. */
  private readonly loadedDocuments = new Map<string, Omit<Versioned<WorkDocument>, 'key'>>();
  private locationCache: LocationCache | null = null;

  constructor(
    private readonly database: Database,
    private readonly events: Events,
  ) {}

  async loadSyncStates(): Promise<void> {
    const rows = await this.database.queryRows<SyncState & { scope: string }>(
      'interactive',
      'SELECT scope, cursor, floor, data_as_of AS dataAsOf FROM sync_states',
    );
    for (const { scope, ...state } of rows) this.syncStates.set(scope, state);
  }

  getSyncState(scope: Scope): SyncState {
    return this.syncStates.get(scope.key) ?? { cursor: 0, floor: 0, dataAsOf: null };
  }

  updateSyncState(scope: Scope, change: Partial<SyncState>): Promise<void> {
    return this.database.runExclusive('background', async (connection) => {
      const state = { ...this.getSyncState(scope), ...change };
      const { cursor, floor, dataAsOf } = state;
      await connection.run('REPLACE INTO sync_states VALUES (?, ?, ?, ?)', [scope.key, cursor, floor, dataAsOf]);
      this.syncStates.set(scope.key, state);
    });
  }

  /** Only one location is cached, so pass the current scope. */
  getLocationCache(scope: Scope): LocationCache {
    if (this.locationCache?.scope.key !== scope.key) this.locationCache = new LocationCache(scope, this.database);
    return this.locationCache;
  }

  /** Valid for a document that `loadDocument` has been called for. */
  getLoadedDocument(scope: Scope, documentId: string): WorkDocument | null {
    return this.loadedDocuments.get(getDocumentKey(scope, documentId))?.value ?? null;
  }

  async loadDocument(connection: Connection, scope: Scope, documentId: string): Promise<WorkDocument | null> {
    const documentKey = getDocumentKey(scope, documentId);
    if (!this.loadedDocuments.has(documentKey)) {
      const [row] = await connection.all<{ version: number; json: string | null }>(
        "SELECT version, value AS json FROM records WHERE scope = ? AND type = 'documents' AND key = ?",
        [scope.key, documentId],
      );
      const value = row?.json ? parseStoredDocument(row.json) : null;
      this.loadedDocuments.set(documentKey, { version: row?.version ?? 0, value });
    }
    return this.getLoadedDocument(scope, documentId);
  }

  /** One task per slice, so that scans run between them. Returns the number of records that were newer. */
  async storeChanges(
    priority: Priority,
    requestScope: Scope,
    changes: Changes,
    afterSlice?: () => Promise<void>,
  ): Promise<number> {
    const scope = getScopeOfChanges(requestScope, changes);
    // The refetch at Post usually returns the loaded version, which is costly to serialise.
    const documents = changes.documents.filter(
      ({ key, version }) => version !== this.loadedDocuments.get(getDocumentKey(scope, key))?.version,
    );
    let storedCount = 0;
    for (const slice of splitIntoSlices({ ...changes, documents })) {
      storedCount += await this.database.runExclusive(priority, (connection) =>
        this.writeSlice(connection, scope, slice),
      );
      await afterSlice?.();
    }
    return storedCount;
  }

  /** Within the caller's transaction. */
  async writeChanges(connection: Connection, requestScope: Scope, changes: Changes): Promise<void> {
    const scope = getScopeOfChanges(requestScope, changes);
    for (const slice of splitIntoSlices(changes)) await this.writeSlice(connection, scope, slice);
  }

  async deleteBelowFloor(scope: Scope, floor: number): Promise<void> {
    for (let deletedCount = ROWS_PER_DELETE; deletedCount === ROWS_PER_DELETE;) {
      deletedCount = await this.database.runExclusive('background', async (connection) => {
        const deletedKeys = await connection.all<RecordKey & { version: number }>(
          `DELETE FROM records
           WHERE rowid IN (SELECT rowid FROM records WHERE scope = ? AND version < ? LIMIT ${ROWS_PER_DELETE})
           RETURNING type, key, version`,
          [scope.key, floor],
        );
        for (const deletedKey of deletedKeys) this.applyRecord(scope, { ...deletedKey, value: null }, null);
        return deletedKeys.length;
      });
    }
    if (this.locationCache?.scope.key === scope.key) this.locationCache.catalog.dropBelowVersion(floor);
    await this.updateSyncState(scope, { floor });
  }

  private async writeSlice(connection: Connection, scope: Scope, slice: RecordSlice): Promise<number> {
    // Not RETURNING: reading rows takes five native calls instead of one, and a scan waits for all of them.
    const params = [scope.key, slice.json, this.getSyncState(scope).floor];
    const { changes: writtenCount } = await connection.run(UPSERT_NEWER_RECORDS, params);
    if (writtenCount === 0) return 0;
    const records =
      writtenCount === slice.records.length ? slice.records : await filterStoredRecords(connection, scope, slice);
    connection.afterCommit(() => {
      for (const { record, listing } of records) this.applyRecord(scope, record, listing);
    });
    return writtenCount;
  }

  private applyRecord(scope: Scope, record: TypedRecord, listing: DocumentListing | null): void {
    if (this.locationCache?.scope.key === scope.key) this.locationCache.applyRecord(record, listing);
    if (record.type !== 'documents') return;
    const documentKey = getDocumentKey(scope, record.key);
    const loadedDocument = this.loadedDocuments.get(documentKey);
    if (!loadedDocument || (record.value && record.version === loadedDocument.version)) return;
    this.loadedDocuments.set(documentKey, record);
    // A closed line turns its entries into unposted work, which the queue lists.
    this.events.emit(documentKey, 'queue');
  }
}
