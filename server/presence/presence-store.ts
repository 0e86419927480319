import type { Colleague } from '@dockbeam/core/api/documents';
import type { SnapshotScope } from '../snapshots/snapshot-store';

interface DeviceLocation extends SnapshotScope {
  deviceId: string;
}

export interface PresenceRecord extends DeviceLocation {
  userName: string;
  documentIds: string[];
  expiresAt: Date;
}

export interface PresenceStore {
  /** Replaces the record with the same `connectionId` and `deviceId`. */
  put(presence: PresenceRecord): Promise<void>;
  /** The distinct pairs of document and user in the unexpired records of the location's other devices. */
  listColleagues(device: DeviceLocation, now: Date): Promise<Colleague[]>;
  deleteExpired(now: Date): Promise<void>;
}
