/**
 * The declaration of a company for the stand-in. It is plain JSON, and most fields are optional:
 *
 *     const data: CompanyData = {
 *       locations: [{ code: 'MAIN', bins: ['A-01'] }],
 *       items: [{ itemNo: 'A', gtin: '09520000000011', tracking: ['lot', 'expiry'] }],
 *       stock: [{ itemNo: 'A', binCode: 'A-01', lotNo: 'L1', expiryDate: '2030-01-31', qty: 2 }],
 *       purchaseOrders: [{ number: 'PO-1', lines: [{ itemNo: 'A', qty: 10 }] }],
 *     };
 *
 * `locationCode` defaults to the first location. Lines are numbered 10000, 20000, …, and a line's id is its number.
 */
import type { DocumentKind, UnsupportedReason } from '@dockbeam/core/model/document';

export interface BinData {
  code: string;
  inboundBlocked?: boolean;
  outboundBlocked?: boolean;
}

export interface LocationData {
  code: string;
  name?: string;
  /** Bins are mandatory at a location that has any. */
  bins?: (string | BinData)[];
  /** Flows that use inventory put-aways or picks. Their lines are listed as unsupported. */
  unsupportedKinds?: DocumentKind[];
  /** Caps the consumption of a component that has a `pickBinCode` at the picked quantity. */
  pickMandatory?: boolean;
  /** Require Receive and Require Shipment: only an order with `isWarehouseDocument` can be posted. */
  requiresWarehouseDocuments?: boolean;
}

interface UnitData {
  /** KG, G, T and LB are weights. */
  uom: string;
  qtyPerUom: number;
  /** A barcode reference that counts as one of this unit. */
  barcode?: string;
}

export interface ItemData {
  itemNo: string;
  name?: string;
  /** Default PCS. KG, G, T and LB are weights. */
  baseUom?: string;
  /** The rounding precision of the base unit. Default 0.00001. */
  qtyPrecision?: number;
  gtin?: string;
  /** Units other than the base unit. */
  units?: UnitData[];
  references?: { code: string; variantCode?: string; uom?: string }[];
  tracking?: ('lot' | 'expiry' | 'pallet' | 'serial')[];
  /** When false, bin contents and picks carry no lot or pallet. Default true. */
  warehouseTracking?: boolean;
  /** Refuses the outbound use of a lot that expired before the posting date. */
  strictExpiry?: boolean;
  /** The item's over-receipt code. It overrides the company's. */
  overReceiptPct?: number;
  blocked?: boolean;
}

export interface StockData {
  itemNo: string;
  /** In base units. */
  qty: number;
  locationCode?: string;
  binCode?: string;
  variantCode?: string;
  lotNo?: string;
  expiryDate?: string;
  palletId?: string;
  lotBlocked?: boolean;
}

export interface LineData {
  itemNo: string;
  /** In `uom`. */
  qty: number;
  /** Default: the item's base unit. */
  uom?: string;
  variantCode?: string;
  binCode?: string;
  assignedLots?: { lotNo: string; qty: number }[];
  /** For a reason that follows from neither the item nor the location. */
  unsupported?: UnsupportedReason;
  /** With `partnerName`, the order behind a line of a warehouse receipt or shipment. */
  sourceNo?: string;
  partnerName?: string;
  /** On a warehouse shipment that requires a pick, the picked quantity. No more can be shipped. */
  pickedQty?: number;
}

export interface HeaderData {
  number: string;
  dueDate?: string;
  locationCode?: string;
}

export interface OrderData extends HeaderData {
  partnerName?: string;
  /** Shipping Advice is Complete. Sales orders only. */
  shipComplete?: boolean;
  /** A warehouse receipt or shipment. */
  isWarehouseDocument?: boolean;
  lines: LineData[];
}

/** `binCode` is the bin that the component is consumed from, and that its pick fills. */
interface ComponentData extends LineData {
  /** Puts the component on the order's pick, to be taken from this bin. */
  pickBinCode?: string;
  /** Business Central consumes it by itself, so it is not on the consumption document. */
  autoFlushed?: boolean;
}

/** Gives an output and a consumption document under `number`, and a pick under `pickNumber`. */
export interface ProductionOrderData extends HeaderData {
  output: LineData;
  components?: ComponentData[];
  /** Default `PK-{number}`. */
  pickNumber?: string;
}

/** The records that can also be added to a running company. */
export interface CompanyRecords {
  items?: ItemData[];
  stock?: StockData[];
  purchaseOrders?: OrderData[];
  salesOrders?: OrderData[];
  productionOrders?: ProductionOrderData[];
}

export interface CompanyData extends CompanyRecords {
  name?: string;
  /** Default: MAIN, without bins. */
  locations?: LocationData[];
  /** The tolerance of the default over-receipt code. Default: no such code. */
  overReceiptPct?: number;
  /** The earliest allowed posting date. */
  allowPostingFrom?: string;
}
