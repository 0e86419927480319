import type { ErrorBody } from '@dockbeam/core/api/errors';
import type { DocLine } from '@dockbeam/core/model/document';
import type { Capture, PostingPayload } from '@dockbeam/core/model/posting';
import type { Approver, LineChange } from './documents';

export type QueueState = 'queued' | 'sending' | 'posted' | 'failed' | 'stale' | 'awaitingApproval' | 'unposted';
export type QueueAction = 'withdraw' | 'retry' | 'edit' | 'discard' | 'approve' | 'review' | 'writeOff';
type UnpostedReason = 'documentClosed' | 'lineClosed' | 'otherConnection' | 'otherLocation';

export interface QueueRow extends Pick<
  PostingPayload,
  'documentId' | 'documentNumber' | 'kind' | 'partnerName' | 'locationCode'
> {
  id: string;
  state: QueueState;
  /** Made on another handheld. Only supervisors get such rows. */
  otherDevice: boolean;
  authorName: string;
  entryCount: number;
  createdAt: string;
  postedAt: string | null;
  erpNumbers: string[];
  attempts: number;
  /** Why it failed, or why the last attempt of a queued one did. */
  error: ErrorBody | null;
  /** Queued behind a posting of the same production order that requires user action, or a pick under correction. */
  blocked: boolean;
  /** Set on `unposted` rows. */
  unpostedReason: UnpostedReason | null;
  /** What the signed-in user may do with it. */
  actions: QueueAction[];
}

export interface QueueEntry {
  capture: Capture;
  /** As the user saw it. */
  line: DocLine;
}

export type ReopenResult =
  /** Open Review. Where there are `changes`, show them first and pass them to `documents.acceptChanges`. */
  | { outcome: 'reopened'; documentId: string; documentClosed: boolean; changes: LineChange[] }
  /** It had reached the ERP after all. */
  | { outcome: 'posted' }
  /** Someone else edited or discarded it first. */
  | { outcome: 'settledElsewhere'; byName: string };

/** Its topic is `queue`. Actions take a row's id, and those that need the server reject with `ApiError`. */
export interface Queue {
  /** Rows that require user action, then pending rows, then the posted history, newest first. */
  listRows(): Promise<QueueRow[]>;
  listEntries(rowId: string): Promise<QueueEntry[]>;
  /** Fetches the status of failed postings, as the heartbeat also does. Never rejects. */
  refreshQueue(): Promise<void>;
  /** Returns a posting that was never sent to its document. */
  withdrawPosting(rowId: string): Promise<void>;
  /** The outcome is reported in the row's `state` and `error`. */
  retryPosting(rowId: string): Promise<void>;
  /** Another handheld's entries move to this one, which switches to the document's location if it differs. */
  editPosting(rowId: string): Promise<ReopenResult>;
  /** Returns a stale posting to its document, or goes to entries at another location. */
  reviewPosting(rowId: string): Promise<ReopenResult>;
  /** The entries go back to the document, on the handheld that made them. */
  discardPosting(rowId: string): Promise<{ outcome: 'discarded' } | Exclude<ReopenResult, { outcome: 'reopened' }>>;
  approvePosting(rowId: string, approver: Approver): Promise<void>;
  /** Permanently deletes the row's unposted entries. */
  writeOffEntries(rowId: string): Promise<void>;
}
