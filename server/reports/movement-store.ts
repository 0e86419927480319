import type { Movement } from '@dockbeam/core/api/reports';
import type { IsoDate } from '@dockbeam/core/dates';
import type { DocumentKind } from '@dockbeam/core/model/document';
import type { Capture } from '@dockbeam/core/model/posting';

/** A posted entry, stored with its document's and line's fields so that reports need no join. */
export interface MovementRecord extends Movement, Capture {
  connectionId: string;
  postingId: string;
  documentId: string;
  variantCode: string;
  postedAt: Date;
}

/** Both ends are included. */
export interface DateRange {
  from: IsoDate;
  to: IsoDate;
}

/** A movement must match every field that is given, and any one value of a list. */
export interface MovementFilter {
  documentId?: string;
  kind?: DocumentKind;
  sourceNos?: string[];
  itemNos?: string[];
  lotNos?: string[];
  palletIds?: string[];
  /** Typed entries with a `postingDate` in this range. */
  typedBetween?: DateRange;
}

export interface MovementStore {
  insertMany(movements: MovementRecord[]): Promise<void>;
  /** Oldest first. */
  listByPallets(connectionId: string, palletIds: string[]): Promise<MovementRecord[]>;
  /** Newest first: by `postingDate`, then by order of insertion. */
  find(connectionId: string, filter: MovementFilter, limit?: number): Promise<MovementRecord[]>;
}
