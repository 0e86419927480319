/** The stand-in's tables. As in Business Central, a missing code is '' and a missing date is 0001-01-01. */
import type { DocumentKind, UnsupportedReason } from '@dockbeam/core/model/document';
import type { BinData, ItemData } from './company-data';

export interface LocationRecord {
  code: string;
  name: string;
  bins: Map<string, Required<BinData>>;
  unsupportedKinds: DocumentKind[];
  pickMandatory: boolean;
  requiresWarehouseDocuments: boolean;
}

/** Immutable, because its JSON is cached by identity. `units` includes the base unit. */
export type ItemRecord = Readonly<Required<ItemData>>;

export interface LineRecord {
  readonly id: string;
  readonly sourceNo: string;
  readonly partnerName: string;
  readonly itemNo: string;
  readonly variantCode: string;
  readonly binCode: string;
  readonly toBinCode: string;
  readonly uom: string;
  /** The ordered quantity. */
  readonly qty: number;
  readonly postedQty: number;
  /** Set on a consumption or shipment line that must be picked first. */
  readonly pickedQty: number | null;
  /** The part of each assigned lot that is not posted yet. */
  readonly assignedLots: { lotNo: string; qty: number }[];
  readonly unsupported: UnsupportedReason | '';
}

/** Immutable, because its JSON is cached by identity. */
export interface DocumentRecord {
  readonly id: string;
  readonly kind: DocumentKind;
  readonly number: string;
  readonly partnerName: string;
  readonly dueDate: string;
  readonly locationCode: string;
  readonly shipComplete: boolean;
  readonly lines: readonly LineRecord[];
}

export interface StockQuantity {
  readonly variantCode: string;
  readonly lotNo: string;
  readonly palletId: string;
  /** In base units. */
  readonly qty: number;
}

/** One item at one location: the sums of its warehouse entries and of its open item ledger entries. */
export interface StockRecord {
  bins: Map<string, StockQuantity & { readonly binCode: string }>;
  lots: Map<string, StockQuantity>;
}

export interface LotRecord {
  expiryDate: string;
  blocked: boolean;
}

/** An item ledger entry, or one of the two warehouse entries of a pick. Opening stock has no entries. */
export interface LedgerEntry {
  entryNo: number;
  entryType: 'Purchase' | 'Sale' | 'Consumption' | 'Output' | 'Take' | 'Place';
  kind: DocumentKind;
  postingId: string;
  postingDate: string;
  operator: string;
  /** The posted receipt, shipment or registered pick, or the production order. */
  erpNumber: string;
  documentId: string;
  documentNumber: string;
  lineId: string;
  itemNo: string;
  variantCode: string;
  locationCode: string;
  binCode: string | null;
  lotNo: string | null;
  expiryDate: string | null;
  palletId: string | null;
  /** Positive, in `uom`. */
  qty: number;
  uom: string;
  /** The signed change of stock, in base units. */
  baseQty: number;
}

export interface PostingRecord {
  id: string;
  state: 'posted' | 'voided';
  payloadHash: string;
  operator: string;
  /** Blank when voided. */
  documentId: string;
  locationCode: string;
  itemNos: string[];
  erpNumbers: string[];
}

export interface CompanyState {
  name: string;
  defaultLocationCode: string;
  overReceiptPct: number;
  allowPostingFrom: string;
  locations: Map<string, LocationRecord>;
  items: Map<string, ItemRecord>;
  documents: Map<string, DocumentRecord>;
  /** Keyed by `joinKey(locationCode, itemNo)`. */
  stock: Map<string, StockRecord>;
  /** Keyed by `joinKey(itemNo, variantCode, lotNo)`. */
  lots: Map<string, LotRecord>;
  postings: Map<string, PostingRecord>;
  ledger: LedgerEntry[];
  lastPostedNumber: number;
}

export const joinKey = (...fields: string[]) => fields.join('\t');

/** For references in declared data, where a missing record is the author's mistake. */
export function getRecord<Value>(table: Map<string, Value>, key: string, tableName: string): Value {
  const record = table.get(key);
  if (!record) throw new Error(`The stand-in company has no ${tableName} "${key}"`);
  return record;
}

export function getQtyPerUom(item: ItemRecord, uom: string): number {
  const unit = item.units.find((candidate) => candidate.uom === uom);
  if (!unit) throw new Error(`Item "${item.itemNo}" has no unit of measure "${uom}"`);
  return unit.qtyPerUom;
}
