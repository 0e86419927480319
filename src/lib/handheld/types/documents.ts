import type { Credentials } from '@dockbeam/core/api/auth';
import type { PostedEntry } from '@dockbeam/core/api/documents';
import type { IsoDate } from '@dockbeam/core/dates';
import type { DocLine, DocumentKind, WorkDocument } from '@dockbeam/core/model/document';
import type { Quantity } from '@dockbeam/core/quantity';
import type { LineTotal } from '@dockbeam/core/rules/line-totals';

export interface DocumentSummary extends Pick<WorkDocument, 'id' | 'kind' | 'number' | 'partnerName' | 'dueDate'> {
  /** A posted document is no longer listed; after a partial posting its remainder is open. */
  status: 'open' | 'inProgress' | 'captured';
  /** Its posting has stopped, and requires user action in the queue. */
  needsAttention: boolean;
  /** From 0 to 1. */
  progress: number;
  lineCount: number;
}

export interface LineChange {
  before: DocLine;
  /** Null once the ERP has closed the line. */
  after: DocLine | null;
  capturedQty: Quantity;
  /** What other handhelds have posted on this line. */
  postedByOthers: PostedEntry[];
}

export type PostResult =
  | { outcome: 'queued'; postingId: string }
  | { outcome: 'nothingToPost' }
  /** Show old against new, call `acceptChanges`, and let the user review and post again. */
  | { outcome: 'stale'; documentClosed: boolean; changes: LineChange[] }
  /** The ERP now takes less than was captured: entries must be deleted first. */
  | { outcome: 'overLimit'; lines: (LineTotal & { limit: Quantity })[] }
  /** Someone has posted the same pallet label meanwhile: its entry must be deleted first. */
  | { outcome: 'palletTaken'; pallets: { palletId: string; userName: string }[] }
  /** A partial shipment: post again with an approver. */
  | { outcome: 'needsApproval'; openLines: LineTotal[] }
  /** The ERP refuses a partial shipment of this order, whoever confirms it. */
  | { outcome: 'mustShipComplete'; openLines: LineTotal[] };

/** `self` is the signed-in supervisor, and works offline. Credentials need the server. */
export type Approver = 'self' | Credentials;

/** The open documents of the current location. Queries are answered on the device; their topic is `documents`. */
export interface Documents {
  /** By due date, then number. */
  listByKind(kind: DocumentKind): Promise<DocumentSummary[]>;
  countByKind(): Promise<Record<DocumentKind, number>>;
  /** Of every kind, in the order of `listByKind`. See `isDue`. */
  listDue(today: IsoDate): Promise<DocumentSummary[]>;
  countDue(today: IsoDate): Promise<number>;
  getSummary(documentId: string): Promise<DocumentSummary | null>;
  /** A production order's `number` matches up to three documents. Ignores case and outer whitespace. */
  findByNumber(number: string): Promise<DocumentSummary[]>;
  findByItem(itemNo: string): Promise<DocumentSummary[]>;
  /** The unfinished document that was scanned last on this handheld. */
  findResumable(): Promise<DocumentSummary | null>;
  /** Pull-to-refresh: makes the server bypass its snapshot. Never rejects; see `online` and `sync.fault`. */
  refreshDocuments(): Promise<void>;
  /** Refreshes now and every 15 s, until the returned function is called. */
  startPolling(): () => void;
  /**
   * Waits at most 2 s for the stale check. A repeated call returns the first call's posting. Shorts without entries are
   * queued as a shortage report, which books nothing and needs no approval.
   */
  postDocument(documentId: string, approver?: Approver): Promise<PostResult>;
  /** Entries of a line that has closed, or now has another item or unit, stay in Queue as unposted work. */
  acceptChanges(documentId: string, changes: LineChange[]): Promise<void>;
}
