import { RECORD_TYPES, type RecordType, type Versioned } from '@dockbeam/core/model/changes';
import { Catalog } from '@dockbeam/core/warehouse/catalog';
import type { Database } from '../storage/database';
import type { Scope } from '../storage/scope';
import type { SyncStatus } from '../types/status';
import type { DocumentListing, TypedRecord } from './record-slices';

const ROWS_PER_READ = 200;

/** One location's records in memory, where scans and lists read them. */
export class LocationCache {
  readonly listings = new Map<string, DocumentListing>();
  readonly catalog = new Catalog();
  syncActivity: Omit<SyncStatus, 'dataAsOf'> = { running: false, progress: null, fault: null };
  colleagues: Record<string, string[]> = {};
  private readonly loads = new Map<RecordType, Promise<void>>();

  constructor(
    readonly scope: Scope,
    private readonly database: Database,
  ) {}

  loadListings(): Promise<void> {
    return this.loadTypeOnce('documents');
  }

  async loadCatalog(): Promise<void> {
    for (const type of RECORD_TYPES) await this.loadTypeOnce(type);
  }

  applyRecord({ type, key, version, value }: TypedRecord, listing: DocumentListing | null): void {
    this.putValue(type, { key, version, value: type === 'documents' ? listing : value });
  }

  private putValue(type: RecordType, record: Versioned<unknown>): void {
    this.catalog.applyChanges({ [type]: [record] });
    if (type !== 'documents') return;
    if (record.value) this.listings.set(record.key, record.value as DocumentListing);
    else this.listings.delete(record.key);
  }

  private loadTypeOnce(type: RecordType): Promise<void> {
    const load =
      this.loads.get(type) ??
      this.loadType(type).catch((error: unknown) => {
        this.loads.delete(type);
        throw error;
      });
    this.loads.set(type, load);
    return load;
  }

  private async loadType(type: RecordType): Promise<void> {
    let lastKey: string | undefined = '';
    while (lastKey !== undefined) lastKey = await this.loadPage(type, lastKey);
  }

  /** Returns the last key of a full page. Rows are applied within the task, so that no write comes between. */
  private loadPage(type: RecordType, afterKey: string): Promise<string | undefined> {
    const column = type === 'documents' ? 'summary' : 'value';
    return this.database.runExclusive('interactive', async (connection) => {
      const rows = await connection.all<{ key: string; version: number; json: string }>(
        `SELECT key, version, ${column} AS json FROM records
         WHERE scope = ? AND type = ? AND key > ? AND ${column} IS NOT NULL ORDER BY key LIMIT ${ROWS_PER_READ}`,
        [this.scope.key, type, afterKey],
      );
      for (const { key, version, json } of rows) this.putValue(type, { key, version, value: JSON.parse(json) });
      return rows[ROWS_PER_READ - 1]?.key;
    });
  }
}
