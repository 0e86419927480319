import type { IsoDate } from '../dates';
import type { DocLine } from '../model/document';
import { toCompositeKey } from '../multi-map';
import { exceeds, type Quantity } from '../quantity';
import { getMandatoryBin } from '../rules/flows';
import { getAvailableQty, getLotInfo, type LotInfo } from '../warehouse/availability';
import { listStockRows, mergeRows, type StockRow } from '../warehouse/stock-rows';
import type { EngineContext } from './context';
import type { Entry } from './draft';
import type { EarlierLot } from './feedback';
import { getEntryBin, isPastDate } from './steps';
import { convertBaseQuantity } from './units';

/** Stock of a line's item in one bin and lot, less what this device has taken. */
export interface StockOption {
  binCode: string | null;
  lotNo: string | null;
  expiryDate: IsoDate | null;
  /** In the line's unit. */
  qty: Quantity;
  /** Why it cannot be taken, or null if it can. `otherBin`: the line does not accept this bin. */
  restriction: 'blocked' | 'expired' | 'otherBin' | null;
}

/** What the entry can take, in the line's unit. A lot or pallet that the ERP does not track does not narrow it. */
export function getEntryAvailability(context: EngineContext, line: DocLine, entry: Entry): Quantity {
  const baseQty = getAvailableQty(context.getStock(line.itemNo), {
    variantCode: line.variantCode,
    binCode: getEntryBin(context, line, entry),
    lotNo: line.lotTracked ? entry.lotNo : null,
    palletId: line.palletTracked ? entry.palletId : null,
  });
  return convertBaseQuantity(baseQty, line);
}

/** The lot as the ERP knows it, else as this device has recorded it. Null for an unknown lot. */
export function findKnownLot(context: EngineContext, line: DocLine, lotNo: string): LotInfo | null {
  let lot = getLotInfo(context.catalog.getStock(line.itemNo), line.variantCode, lotNo);
  const otherEntries = context
    .listOtherEntries(line.itemNo)
    .filter((other) => other.capture.lotNo === lotNo && other.line.variantCode === line.variantCode);
  for (const entries of [otherEntries, context.worksheet.iterateEntriesByLot(line, lotNo)]) {
    for (const { capture } of entries) {
      if (lot?.expiryDate) return lot;
      lot = { expiryDate: capture.expiryDate, blocked: lot?.blocked ?? false };
    }
  }
  return lot;
}

function findRestriction(context: EngineContext, line: DocLine, row: StockRow): StockOption['restriction'] {
  if (row.blocked || (row.binCode && context.catalog.getBin(row.binCode)?.outboundBlocked)) return 'blocked';
  if (isPastDate(context, row.expiryDate)) return 'expired';
  if (row.binCode === null) return null;
  const acceptedBinCode = getMandatoryBin(context.kind, line, context.settings) ?? row.binCode;
  return row.binCode === acceptedBinCode && row.binCode !== line.toBinCode ? null : 'otherBin';
}

/** Earliest expiry first. */
export function listStockOptions(context: EngineContext, line: DocLine): StockOption[] {
  const rows = listStockRows(context.getStock(line.itemNo)).filter((row) => row.variantCode === line.variantCode);
  return mergeRows(rows, (row) => toCompositeKey(row.binCode, row.lotNo)).map((row) => ({
    binCode: row.binCode,
    lotNo: row.lotNo,
    expiryDate: row.expiryDate,
    qty: convertBaseQuantity(row.qty, line),
    restriction: findRestriction(context, line, row),
  }));
}

/** The lots that can be taken from `binCode`, or from any accepted bin where it is null. Earliest expiry first. */
export const listUsableLots = (context: EngineContext, line: DocLine, binCode: string | null) =>
  listStockOptions(context, line).filter(
    (option) =>
      option.lotNo !== null &&
      option.restriction === null &&
      (binCode === null || option.binCode === binCode) &&
      !exceeds(line.qtyPrecision, option.qty),
  );

/**
 * A usable lot that expires before the entry's. Where the ERP chose the line's bin, only the entry's bin is searched;
 * where it chose the lot, nothing is.
 */
export function findEarlierLot(context: EngineContext, line: DocLine, entry: Entry): EarlierLot | null {
  const { lotNo, expiryDate } = entry;
  if (!context.isOutbound || !lotNo || !expiryDate) return null;
  if (line.assignedLots.some((assigned) => assigned.lotNo === lotNo)) return null;
  const [earliest] = listUsableLots(context, line, line.binCode && getEntryBin(context, line, entry));
  if (!earliest?.lotNo || !earliest.expiryDate || earliest.expiryDate >= expiryDate) return null;
  return { lotNo: earliest.lotNo, expiryDate: earliest.expiryDate, binCode: earliest.binCode };
}
