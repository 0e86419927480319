import { RECORD_TYPES, type RecordType, type Versioned } from '@dockbeam/core/model/changes';
import { Catalog } from '@dockbeam/core/warehouse/catalog';
import type { Database } from '../storage/database';
import type { Scope } from '../storage/scope';
import type { SyncStatus } from '../types/status';
import type { DocumentListing, TypedRecord } from './record-slices';

const ROWS_PER_READ = 400;

/** In the order of the index `document_listings`, so that no page that holds lines is read. */
const SELECT_LISTINGS = `
  SELECT key, version, summary AS json FROM records
  WHERE scope = ? AND summary IS NOT NULL AND (version, key) > (?, ?) ORDER BY version, key LIMIT ${ROWS_PER_READ}`;
const SELECT_VALUES = `
  SELECT key, version, value AS json FROM records
  WHERE scope = ? AND type = ? AND value IS NOT NULL AND key > ? ORDER BY key LIMIT ${ROWS_PER_READ}`;

type PageCursor = Pick<Versioned<unknown>, 'key' | 'version'>;
type RecordRow = PageCursor & { json: string };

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

  /** Listings come first, because Tasks waits for them. */
  async loadCatalog(): Promise<void> {
    await this.loadListings();
    for (const type of RECORD_TYPES) await this.loadTypeOnce(type);
  }

  applyRecord({ type, key, version, value }: TypedRecord, listing: DocumentListing | null): void {
    this.putRecords(type, [{ key, version, value: type === 'documents' ? listing : value }]);
  }

  private putRecords(type: RecordType, records: Versioned<unknown>[]): void {
    this.catalog.applyChanges({ [type]: records });
    if (type !== 'documents') return;
    for (const { key, value } of records) {
      if (value) this.listings.set(key, value as DocumentListing);
      else this.listings.delete(key);
    }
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
    let cursor: PageCursor | undefined = { key: '', version: 0 };
    while (cursor) cursor = await this.loadPage(type, cursor);
  }

  /** Returns the last row of a full page. Rows are applied within the task, so that no write comes between. */
  private loadPage(type: RecordType, cursor: PageCursor): Promise<PageCursor | undefined> {
    return this.database.runExclusive('interactive', async (connection) => {
      const rows = await (type === 'documents'
        ? connection.all<RecordRow>(SELECT_LISTINGS, [this.scope.key, cursor.version, cursor.key])
        : connection.all<RecordRow>(SELECT_VALUES, [this.scope.key, type, cursor.key]));
      const records = rows.map(({ key, version, json }) => ({ key, version, value: JSON.parse(json) as unknown }));
      this.putRecords(type, records);
      return rows[ROWS_PER_READ - 1];
    });
  }
}
