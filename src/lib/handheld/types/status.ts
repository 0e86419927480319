import type { Account } from '@dockbeam/core/api/auth';
import type { ErrorBody } from '@dockbeam/core/api/errors';

/** The device's own choices. Null means the default. */
export interface Preferences {
  language: string | null;
  /** The character that the scanner sends in place of GS1's separator. */
  separator: string | null;
  /** Overrides the company's default location, for users who have none of their own. */
  locationCode: string | null;
}

export interface SyncStatus {
  running: boolean;
  /** In records, while a refresh takes more than one page. */
  progress: { done: number; total: number } | null;
  /** When the ERP was read, on the device's clock. Null until this location has been loaded whole. */
  dataAsOf: string | null;
  /** Why the last refresh brought nothing new, other than being offline. */
  fault: ErrorBody | null;
}

/** Plain data, replaced on every change. Parts that did not change keep their identity. */
export interface HandheldStatus {
  deviceId: string;
  serverUrl: string | null;
  account: Account | null;
  /** The last session was ended by the server, not by signing out. */
  sessionExpired: boolean;
  /** A company has signed in here before, so its badges work. */
  badgeSignIn: boolean;
  /** The user's own location, else the chosen one, else the company's default. */
  locationCode: string | null;
  preferences: Preferences;
  /** Our server answers. True until a call shows otherwise. */
  online: boolean;
  sync: SyncStatus;
  /** Postings that are queued or being sent: the banner's number. */
  queuedCount: number;
  /** Queue rows that require user action, shown as the tab's badge. */
  actionRequiredCount: number;
  /** By document id, the names of those working on it on other handhelds. */
  colleagues: Record<string, string[]>;
}

/** What to query again. `documents` fires on every recorded entry, so only a screen in view should answer it. */
export type Topic = 'status' | 'documents' | 'queue' | 'catalog';
