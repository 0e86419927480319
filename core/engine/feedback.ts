import type { BarcodeRefusal } from '../barcode/barcode';
import type { IsoDate } from '../dates';
import type { UnsupportedReason } from '../model/document';
import type { Quantity } from '../quantity';
import type { Step } from './input';

// Parameters named `qty` or `…Qty` are quantities and those named `…Date` are dates, so they can be formatted by name.

/** Why an input was not accepted. */
export type Refusal =
  /** The scan adds nothing; `step` is the one that needs a value. */
  | { code: 'stepExpected'; step: Step }
  | { code: 'unreadable'; reason: BarcodeRefusal }
  /** The barcode has another value for `step` than the entry in progress. */
  | { code: 'contradiction'; step: Step }
  /** The lot may be `lotNo` followed by `expiryDate`, or `scannedLotNo`. Answered by the `answerSeparator` input. */
  | { code: 'lostSeparator'; scannedLotNo: string; lotNo: string; expiryDate: IsoDate }
  /** `itemNo` is the expected item. `otherLine` is a line that can still take the scanned one. */
  | { code: 'wrongItem'; itemNo: string; otherLine: LineReference | null }
  | { code: 'wrongVariant'; itemNo: string; variantCode: string; otherLine: LineReference | null }
  /** `binCode` is the expected bin. */
  | { code: 'wrongBin'; binCode: string }
  | { code: 'unknownBin' }
  | { code: 'binBlocked'; binCode: string }
  /** A pick cannot take from the bin where it puts the goods down. */
  | { code: 'binIsDestination'; binCode: string }
  | { code: 'binLacksItem'; binCode: string; itemNo: string }
  | { code: 'notALot'; scanned: 'item' | 'bin' | 'document' | 'pallet' }
  /** Over 50 characters, a control character, a web address, a badge or a set-up code. */
  | { code: 'invalidLot' }
  | { code: 'lotNotAvailable'; availableQty: Quantity; uom: string }
  /** The same for an entry without a lot. */
  | { code: 'itemNotAvailable'; availableQty: Quantity; uom: string }
  | { code: 'lotBlocked'; lotNo: string }
  | { code: 'lotExpired'; expiryDate: IsoDate }
  /** The ERP reserves the rest of the line for `lotNos`, a comma-separated list. */
  | { code: 'lotNotAssigned'; lotNos: string }
  /** Earliest-expiry-first is enforced, and `lotNo` must go first. */
  | ({ code: 'earlierLotRequired' } & EarlierLot)
  | { code: 'invalidDate' }
  | { code: 'expiryPast'; expiryDate: IsoDate }
  /** The lot is already known with `expiryDate`. */
  | { code: 'expiryMismatch'; lotNo: string; expiryDate: IsoDate }
  /** The ERP has the lot without a date, and refuses the one that the line requires. */
  | { code: 'lotHasNoExpiry'; lotNo: string }
  | { code: 'ssccLength' }
  | { code: 'ssccCheckDigit' }
  | { code: 'palletRecorded'; palletId: string }
  | { code: 'palletPosted'; palletId: string; userName: string }
  /** A trailing barcode shows that the last entry repeats a recorded pallet, so that entry is reopened. */
  | { code: 'lastEntryRepeatsPallet'; palletId: string }
  | { code: 'palletInOtherOutput'; palletId: string; documentNumber: string }
  | { code: 'palletHoldsOtherItem'; itemNo: string }
  | { code: 'palletHoldsOtherLot'; lotNo: string }
  | { code: 'palletInOtherBin'; binCode: string }
  /** The pallet is not in stock here, or everything on it has been taken. */
  | { code: 'palletNotAvailable'; palletId: string }
  /** A whole pallet holds `qty` of `itemNo`, but the document takes `remainingQty`. Scanning the item takes a part. */
  | { code: 'palletTooLarge'; itemNo: string; qty: Quantity; remainingQty: Quantity; uom: string }
  | { code: 'invalidQuantity' }
  | { code: 'quantityNotPositive' }
  | { code: 'overLimit'; limitQty: Quantity; remainingQty: Quantity; uom: string }
  | { code: 'notMultiple'; precisionQty: Quantity; uom: string }
  /** Per-unit mode needs an item scan, not a quantity. */
  | { code: 'unitScanExpected' }
  | { code: 'tooManyEntries'; maxCount: number }
  | { code: 'lineUnsupported'; reason: UnsupportedReason }
  | { code: 'noOtherOpenLine' }
  /** Only its author or a supervisor may delete or undo an entry. */
  | { code: 'notOwnEntry' }
  /** The line, entry or suggestion that the input refers to no longer exists. */
  | { code: 'notApplicable' }
  /** The device has no reserved SSCC left, and gets more when it is online. */
  | { code: 'noSsccReserved' }
  | { code: 'documentReadOnly' }
  | { code: 'documentClosed' }
  /** The write failed, and nothing changed. */
  | { code: 'saveFailed' };

/** The input was accepted. `WorkView.lastEntry` has the details of a recorded entry. */
export type Confirmation =
  | { code: 'recorded'; qty: Quantity; uom: string }
  | { code: 'recordedConverted'; scannedQty: Quantity; scannedUom: string; qty: Quantity; uom: string }
  | { code: 'recordedSplit'; qty: Quantity; uom: string; lineCount: number }
  | { code: 'recordedPallet'; palletId: string }
  /** A trailing barcode gave the last entry its value for `step`. */
  | { code: 'amended'; step: Step }
  | { code: 'binChanged'; binCode: string }
  | { code: 'quantityReopened'; qty: Quantity; uom: string }
  | { code: 'undone' };

/** The input was accepted, or the document changed, and the user should take notice. */
type Warning =
  | ({ code: 'earlierLotExists' } & EarlierLot)
  /** The ERP closed or replaced the line of the entry in progress. */
  | { code: 'lineChanged'; itemNo: string };

interface LineReference {
  lineId: string;
  itemNo: string;
}

export interface EarlierLot {
  lotNo: string;
  expiryDate: IsoDate;
  binCode: string | null;
}

export type Feedback =
  ({ severity: 'error' } & Refusal) | ({ severity: 'success' } & Confirmation) | ({ severity: 'warning' } & Warning);
