import type { ErrorBody } from '@dockbeam/core/api/errors';
import type { VoidRequest } from '@dockbeam/core/api/postings';
import type { RouteResponse } from '@dockbeam/core/api/routes';
import type { ErpConnection } from '@dockbeam/core/model/account';
import type { PostingPayload } from '@dockbeam/core/model/posting';
import type { DateRange } from '../reports/movement-store';

type Activity = RouteResponse<'activity'>;
export type ShortRecord = Omit<Activity['shorts'][number], 'kind' | 'postingDate' | 'documentNumber'>;

export interface PostingKey {
  companyId: string;
  id: string;
}

export interface PostingRecord extends PostingKey, Omit<PostingPayload, 'version' | 'lines' | 'entries' | 'shorts'> {
  /** `posted` and `voided` are final. */
  state: 'pending' | 'failed' | 'posted' | 'voided';
  /** Kept so that the outcome can be settled after the company has changed its connection. */
  connection: ErpConnection;
  payloadHash: string;
  authorName: string;
  authorEmail: string;
  approverName: string | null;
  entryCount: number;
  palletIds: string[];
  /** Null if there are none. */
  shorts: ShortRecord[] | null;
  /** ERP requests that have committed or may still commit. Above 0, the posting is "open" and claims its pallets. */
  openAttemptCount: number;
  /** When the last ERP request started. */
  sentAt: Date | null;
  /** When the ERP was last asked for the outcome. */
  checkedAt: Date | null;
  /** When the state or the error last changed. For a posted posting, this is the time of posting. */
  updatedAt: Date;
  error: ErrorBody | null;
  /** The ERP refused it as stale. Unlike `error`, a handheld's failure report cannot set this. */
  isStale: boolean;
  erpNumbers: string[];
}

/** The first void request for an id, which the server may never have received as a posting. */
export interface VoidRecord extends PostingKey {
  /** `pending` until the ERP has answered. `tooLate` means that the ERP had already posted it. */
  state: 'pending' | 'confirmed' | 'tooLate';
  request: VoidRequest;
  userName: string;
  userEmail: string;
  /** Null if no ERP can have received the posting. */
  connection: ErpConnection | null;
  /** Set if `state` is `tooLate`. */
  erpNumbers: string[];
}

export interface PostingStore {
  get(key: PostingKey): Promise<PostingRecord | null>;
  getPayload(key: PostingKey): Promise<PostingPayload | null>;
  insert(posting: PostingRecord, payload: PostingPayload): Promise<void>;
  update(key: PostingKey, change: Partial<PostingRecord>): Promise<void>;
  /** In descending order of `updatedAt`. */
  listByState(companyId: string, state: PostingRecord['state'], limit: number): Promise<PostingRecord[]>;
  /** Of all companies. */
  listOpen(): Promise<PostingKey[]>;
  listOpenWithPallets(
    connectionId: string,
    palletIds: string[],
  ): Promise<(PostingRecord & { payload: PostingPayload })[]>;
  /** Posted postings whose `field` is not null, in descending order of `postingDate` and `updatedAt`. */
  listPostedWith(
    field: 'shorts' | 'approverName',
    connectionId: string,
    range: DateRange,
    limit: number,
  ): Promise<PostingRecord[]>;
  /** In ascending order of date and kind. Shortage reports, which have no entries, are not counted. */
  countPostedByDay(connectionId: string, range: DateRange): Promise<Activity['counts']>;
  getVoid(key: PostingKey): Promise<VoidRecord | null>;
  /** Inserts or replaces. */
  putVoid(voidRecord: VoidRecord): Promise<void>;
}
