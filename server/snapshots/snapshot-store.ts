import type { ErrorCode } from '@dockbeam/core/api/errors';
import type { Changes, RecordType } from '@dockbeam/core/model/changes';

export interface SnapshotScope {
  connectionId: string;
  locationCode: string;
}

/** The state of the server's copy of one location. */
export interface Snapshot extends SnapshotScope {
  /** The highest version issued to a record. */
  version: number;
  /** No record has a lower version. */
  floor: number;
  /** When the last successful refresh began to read the ERP. */
  readAt: Date | null;
  /** Refreshes are numbered from 1. */
  lastStartedRefresh: number;
  lastFinishedRefresh: number;
  /** When the running refresh last renewed its lease. */
  leasedAt: Date | null;
  /** Set while the last refresh is a failed one. */
  failedAt: Date | null;
  error: { code: ErrorCode; message: string } | null;
}

export interface RecordId {
  type: RecordType;
  key: string;
}

/** A null `value` is a tombstone: the record is closed or gone. */
export type RecordUpdate = {
  [Type in RecordType]: { type: Type; key: string; value: Changes[Type][number]['value'] };
}[RecordType];

export type VersionedRecord = RecordUpdate & { version: number };

export interface RecordDigest extends RecordId {
  version: number;
  /** Of the value's JSON. Null for a tombstone. */
  hash: string | null;
}

export type StoredRecord = VersionedRecord & RecordDigest;

export interface SerializedUpdate extends Omit<RecordDigest, 'version'> {
  /** Null for a tombstone. */
  valueJson: string | null;
  /** The length of the record's JSON. */
  size: number;
}

export interface PageLimits {
  maxRecords: number;
  /** The page ends with the record at which the total `size` reaches this. */
  maxSize: number;
}

/** A page's records of one type. They stay JSON text, because the server only passes them on. */
export interface PageSection {
  type: RecordType;
  /** An array of `{ key, version, value }`. */
  json: string;
  lastVersion: number;
}

/** Records are listed in ascending order of version. */
export interface SnapshotStore {
  get(scope: SnapshotScope): Promise<Snapshot | null>;
  listAll(): Promise<Snapshot[]>;
  put(snapshot: Snapshot): Promise<void>;
  getRecords(scope: SnapshotScope, ids: RecordId[]): Promise<StoredRecord[]>;
  listDigests(scope: SnapshotScope, afterVersion: number): Promise<RecordDigest[]>;
  readPage(scope: SnapshotScope, afterVersion: number, limits: PageLimits): Promise<PageSection[]>;
  countRecords(scope: SnapshotScope, afterVersion: number): Promise<number>;
  /** Replaces the records with the same `type` and `key`. */
  putRecords(scope: SnapshotScope, records: (SerializedUpdate & RecordDigest)[]): Promise<void>;
  deleteTombstones(scope: SnapshotScope): Promise<void>;
  /** Gives the records consecutive versions from `firstVersion` in their current order, and returns their count. */
  renumberRecords(scope: SnapshotScope, firstVersion: number): Promise<number>;
}
