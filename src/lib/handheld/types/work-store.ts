import type { WorksheetChange } from '@dockbeam/core/engine/worksheet';
import type { WorkDocument } from '@dockbeam/core/model/document';
import type { Capture, Short } from '@dockbeam/core/model/posting';
import type { Catalog } from '@dockbeam/core/warehouse/catalog';
import type { PendingDocument } from '@dockbeam/core/warehouse/movements';

export type DocumentHeader = Pick<WorkDocument, 'id' | 'kind' | 'number' | 'partnerName' | 'locationCode'>;

export interface StoredWork {
  /** As the ERP last had it. */
  document: WorkDocument;
  /** Unposted, oldest first. Those of a line that has closed, or now has another item or unit, are left out. */
  captures: Capture[];
  shorts: Short[];
  /** The JSON last saved, or null. */
  draft: unknown;
  /** A posting is under way: the captures are its entries, and `saveWork` refuses. */
  readOnly: boolean;
}

/** Stored atomically. An omitted field keeps its stored value. */
export interface WorkChange extends WorksheetChange {
  /** Any JSON; null clears it. */
  draft?: unknown;
}

/** The storage under a work session, for one company, connection and location. */
export interface WorkStore {
  /** Updated in place while this is the current location. Its topic is `catalog`. */
  catalog: Catalog;
  /** Null for a document that is closed or unknown. */
  readWork(documentId: string): Promise<StoredWork | null>;
  /**
   * One SQL statement, ahead of background work. Pass the document that the user sees: its lines are kept too.
   * Rejects with code `notAllowed` from the start of Post until the document is editable again.
   */
  saveWork(document: WorkDocument, change: WorkChange): Promise<void>;
  /** Calls `listener` on any change to the stored work except by `saveWork`, and reports presence on `documentId`. */
  watchDocument(documentId: string, listener: () => void): () => void;
  /** From memory, for every document at this location. Up to date as soon as `saveWork` resolves. */
  getPendingEntries(): PendingDocument[];
  /** Permanently removes an SSCC from the reserved pool and returns it. Null if the pool is empty. */
  allocateSscc(): Promise<string | null>;
  /** After a local miss: asks the server in the background and updates the catalog. */
  requestItemLookup(code: string): void;
  /** After a local refusal: asks the server in the background and updates the catalog. */
  requestStockRefresh(itemNo: string): void;
}
