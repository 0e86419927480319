import type { SnapshotScope } from '../snapshots/snapshot-store';

export interface PresenceRecord extends SnapshotScope {
  deviceId: string;
  userName: string;
  documentIds: string[];
  expiresAt: Date;
}

export interface PresenceStore {
  /** Replaces the record with the same `connectionId` and `deviceId`. */
  put(presence: PresenceRecord): Promise<void>;
  /** Includes expired records that have not been deleted yet. */
  listByConnection(connectionId: string): Promise<PresenceRecord[]>;
  deleteExpired(now: Date): Promise<void>;
}
