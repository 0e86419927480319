import type { ReadBarcode } from '../barcode/barcode';
import type { DocLine } from '../model/document';
import type { Draft } from './draft';
import type { Confirmation, Feedback, Refusal } from './feedback';
import type { WorksheetChange } from './worksheet';

/** What one input changes. It must be stored atomically. */
export interface EngineChange extends WorksheetChange {
  draft: Draft;
}

export interface Outcome {
  /** Null for a refused input, except a label with a past expiry date and a trailing barcode that reopens an entry. */
  change: EngineChange | null;
  feedback: Feedback | null;
  /** A code that the catalog does not know, for the server to resolve in the background. */
  unknownItemCode?: string;
  /** The item whose stock caused the refusal, for the server to refresh in the background. */
  staleStockItemNo?: string;
  /** The scan that waits for the answer to the `lostSeparator` feedback. */
  pendingScan?: { barcode: ReadBarcode; typed: boolean };
}

/** Refusals that newer stock from the ERP could lift. */
const STOCK_REFUSALS = new Set<Refusal['code']>([
  'binLacksItem',
  'lotNotAvailable',
  'itemNotAvailable',
  'lotBlocked',
  'lotExpired',
  'earlierLotRequired',
  'expiryMismatch',
  'lotHasNoExpiry',
  'palletHoldsOtherItem',
  'palletHoldsOtherLot',
  'palletInOtherBin',
  'palletNotAvailable',
  'palletTooLarge',
]);

export const acceptChange = (change: EngineChange, confirmation?: Confirmation): Outcome => ({
  change,
  feedback: confirmation ? { severity: 'success', ...confirmation } : null,
});

/** Pass the line that was checked, so that a refusal over stock refreshes that item. */
export const refuseInput = (refusal: Refusal, line?: Pick<DocLine, 'itemNo'>): Outcome => ({
  change: null,
  feedback: { severity: 'error', ...refusal },
  staleStockItemNo: STOCK_REFUSALS.has(refusal.code) ? line?.itemNo : undefined,
});
