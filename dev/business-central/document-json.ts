import type { z } from 'zod';
import type { documentJson } from '../../server/business-central/wire';
import {
  getQtyPerUom,
  getRecord,
  type CompanyState,
  type DocumentRecord,
  type ItemRecord,
  type LineRecord,
} from './company-state';
import { addPercent, DEFAULT_QTY_PRECISION, roundDecimal, roundDown } from './field-values';

export type DocumentJson = z.input<typeof documentJson>;
export type LineJson = DocumentJson['lines'][number];

export const NO_LIMIT = -1;

const getOutstandingQty = (line: LineRecord) => roundDecimal(line.qty - line.postedQty);
export const isLineOpen = (line: LineRecord) => getOutstandingQty(line) > 0;

const getQtyPrecision = (line: LineRecord, item: ItemRecord) =>
  line.uom === item.baseUom ? item.qtyPrecision : DEFAULT_QTY_PRECISION;

function getMaxQty(document: DocumentRecord, line: LineRecord, item: ItemRecord): number {
  if (line.pickedQty !== null) return roundDecimal(line.pickedQty - line.postedQty);
  switch (document.kind) {
    case 'receive':
      // The tolerance applies to the ordered quantity, not to the outstanding one.
      return roundDown(addPercent(line.qty, item.overReceiptPct) - line.postedQty, getQtyPrecision(line, item));
    case 'prodPick':
    case 'ship':
      return getOutstandingQty(line);
    case 'consumption':
    case 'output':
      return NO_LIMIT;
  }
}

function getUnsupportedReason(state: CompanyState, document: DocumentRecord, line: LineRecord, item: ItemRecord) {
  const location = getRecord(state.locations, document.locationCode, 'location');
  if (location.unsupportedKinds.includes(document.kind)) return 'locationSetup';
  if (item.blocked) return 'itemBlocked';
  if (item.tracking.includes('serial')) return 'serialTracked';
  if (document.kind === 'ship' && getMaxQty(document, line, item) <= 0) return 'needsWarehousePick';
  return line.unsupported;
}

function toLineJson(state: CompanyState, document: DocumentRecord, line: LineRecord): LineJson {
  const item = getRecord(state.items, line.itemNo, 'item');
  const tracking = document.kind === 'prodPick' && !item.warehouseTracking ? [] : item.tracking;
  return {
    id: line.id,
    lineNo: Number(line.id),
    sourceNo: line.sourceNo,
    partnerName: line.partnerName,
    itemNo: line.itemNo,
    itemName: item.name,
    variantCode: line.variantCode,
    binCode: line.binCode,
    toBinCode: line.toBinCode,
    uom: line.uom,
    qtyPerUom: getQtyPerUom(item, line.uom),
    qtyPrecision: getQtyPrecision(line, item),
    expectedQty: getOutstandingQty(line),
    maxQty: getMaxQty(document, line, item),
    lotTracked: tracking.includes('lot'),
    expiryTracked: tracking.includes('expiry'),
    palletTracked: tracking.includes('pallet'),
    assignedLots: line.assignedLots,
    unsupported: getUnsupportedReason(state, document, line, item),
  };
}

/** Undefined when no line is open. */
export function toDocumentJson(state: CompanyState, document: DocumentRecord): DocumentJson | undefined {
  const lines = document.lines.filter(isLineOpen).map((line) => toLineJson(state, document, line));
  return lines.length > 0 ? { ...document, lines } : undefined;
}
