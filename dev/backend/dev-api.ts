// The dev server's controls over HTTP. Types only, so the dev panel can import this file into the browser.
import type { RouteName } from '@dockbeam/core/api/routes';
import type { IsoDate } from '@dockbeam/core/dates';
import type { Role } from '@dockbeam/core/model/account';
import type { SampleAccount } from '../sample/accounts';

/** A fault that one request to our server meets. */
export interface CallFault {
  /**
   * `delay` holds the request for `delayMs`. `drop` closes the connection before the handler runs, and `dropReply`
   * after it. `reject` answers `status` without running the handler.
   */
  type: 'delay' | 'drop' | 'dropReply' | 'reject';
  /** Default: the next request to any route except `health` and `ready`. */
  route?: RouteName;
  /** Default: 12,000, which exceeds the app's sign-in timeout. */
  delayMs?: number;
  /** Default: 503. */
  status?: number;
}

/** `access`: the app refreshes its tokens and continues. `session`: the refresh fails too, so Sign-in opens. */
export type TokenExpiry = 'access' | 'session';

/** Each stays on until it is switched off. */
export interface ErpSwitches {
  rejectPostings: boolean;
  /** Every ERP request gets a 503. */
  unavailable: boolean;
  /** Every ERP request takes three seconds. */
  slow: boolean;
}

/** A fault that the ERP's next posting meets. */
export type ErpPostingFault = 'throttle' | 'lock' | 'commitThenDrop';

/** An edit that an office user makes to a document in the ERP. */
export type DocumentChange = 'halveQuantities' | 'close';

export interface DevState {
  store: 'memory' | 'postgres';
  /** The date of the server and the ERP stand-in. A reset makes the sample dates relative to it. */
  today: IsoDate;
  /** Changes with every reset. A browser that has stored another value must clear its own data. */
  datasetId: string;
  logins: (SampleAccount & { role: Role })[];
  erpSwitches: ErpSwitches;
}

/** One stock movement in the ERP. */
export interface LedgerRow {
  entryNo: number;
  /** Such as "Purchase", "Sale", "Consumption", "Output" or "Movement". */
  entryType: string;
  postingDate: IsoDate;
  documentNo: string;
  itemNo: string;
  binCode: string;
  lotNo: string;
  expiryDate: IsoDate | null;
  palletId: string;
  /** In base units; negative when goods leave. */
  qty: string;
}

/** Keyed by method and path. Bodies and responses are JSON, and no route needs a token. */
export interface DevRoutes {
  'GET /dev/state': { response: DevState };
  'POST /dev/next-call': { body: CallFault; response: DevState };
  'POST /dev/expire-tokens': { body: { scope: TokenExpiry }; response: DevState };
  'POST /dev/erp/switches': { body: Partial<ErpSwitches>; response: DevState };
  'POST /dev/erp/next-posting': { body: { fault: ErpPostingFault }; response: DevState };
  'POST /dev/erp/change-document': { body: { documentId: string; change: DocumentChange }; response: DevState };
  /** Newest first, without the opening stock. */
  'GET /dev/erp/ledger': { response: { rows: LedgerRow[] } };
  /** Null returns to the real date. The device's own date is a browser switch. */
  'POST /dev/date': { body: { today: IsoDate | null }; response: DevState };
  /** Empties the server and the ERP and seeds them again, with or without the company's ERP connection. */
  'POST /dev/reset': { body: { connected: boolean }; response: DevState };
}
