import type { IsoDate } from '../dates';
import type { Quantity } from '../quantity';

/** ASCII 29, which closes a GS1 field of variable length. */
export const GS = '\u001d';

export type Symbology =
  | 'gs1-128'
  | 'gs1-datamatrix'
  | 'gs1-qr'
  | 'gs1-databar'
  | 'ean-upc'
  | 'itf'
  | 'code-128'
  | 'code-39'
  | 'datamatrix'
  | 'qr'
  | 'unknown';

export type BarcodeRefusal =
  'check-digit' | 'bad-date' | 'truncated' | 'too-long' | 'bad-character' | 'conflicting-ai' | 'unknown-ai';

export interface BarcodeFields {
  /** AI 00. */
  sscc?: string;
  /** AI 01, always 14 digits. */
  gtin?: string;
  /** AI 02: the items inside a pallet. */
  contentGtin?: string;
  /** AI 10, in the label's own letter case. */
  lot?: string;
  /** AI 21. */
  serial?: string;
  /** AI 17. */
  expiry?: IsoDate;
  /** AI 15. */
  bestBefore?: IsoDate;
  /** AI 37, else AI 30. It counts whatever the GTIN names, which is often cases. */
  count?: Quantity;
  /** AI 310n. */
  netWeightKg?: Quantity;
  /** AI 320n. */
  netWeightLb?: Quantity;
}

/**
 * How a scan was understood. The two `bare` readings rest on a check digit alone, which one number in ten passes by
 * chance, so a step that wants a lot or a bin may take their `text` instead.
 */
export type Reading =
  'element-string' | 'bracketed' | 'digital-link' | 'marked-gtin' | 'bare-gtin' | 'bare-sscc' | 'plain';

interface Scanned {
  raw: string;
  /** The scan without its AIM prefix and its trailing Enter or Tab. */
  text: string;
  /** Known only where the scanner sends an AIM prefix. */
  symbology: Symbology;
  /** Empty for plain text and for a refused scan. */
  fields: BarcodeFields;
}

export interface ReadBarcode extends Scanned {
  reading: Reading;
  /**
   * Set when the lot seems to have swallowed a date because the scanner dropped GS. It holds what the label would then
   * say, for the operator to confirm: both readings are valid GS1.
   */
  lostSeparator?: { lot: string; expiry: IsoDate };
}

export interface RefusedBarcode extends Scanned {
  reading: 'refused';
  refusal: BarcodeRefusal;
}

export type Barcode = ReadBarcode | RefusedBarcode;
