import type { IsoDate } from '../dates';
import type { ItemStock } from '../model/inventory';
import { MultiMap, toCompositeKey } from '../multi-map';
import { isPositive, least, plus, type Quantity } from '../quantity';

/** A positive quantity of one item in one bin, lot and pallet. */
export interface StockRow {
  itemNo: string;
  variantCode: string;
  binCode: string | null;
  lotNo: string | null;
  palletId: string | null;
  expiryDate: IsoDate | null;
  /** In base units. */
  qty: Quantity;
  /** The ERP does not record which bin holds which lot, so the bin holds at most `qty` of this one. */
  isUpperBound: boolean;
  blocked: boolean;
}

/** Sums the rows that share a key, and drops those whose sum is not positive. */
export function mergeRows<Row extends { qty: Quantity; blocked: boolean }>(
  rows: readonly Row[],
  getKey: (row: Row) => string,
): Row[] {
  const merged = new Map<string, Row>();
  for (const row of rows) {
    const key = getKey(row);
    const first = merged.get(key);
    merged.set(key, first ? { ...first, qty: plus(first.qty, row.qty), blocked: first.blocked || row.blocked } : row);
  }
  return [...merged.values()].filter(({ qty }) => isPositive(qty));
}

/** Null sorts last. */
function compareNullable(a: string | null, b: string | null): number {
  if (a === b) return 0;
  return b === null || (a !== null && a < b) ? -1 : 1;
}

export const compareByExpiry = (a: StockRow, b: StockRow) =>
  compareNullable(a.expiryDate, b.expiryDate) ||
  compareNullable(a.itemNo, b.itemNo) ||
  compareNullable(a.lotNo, b.lotNo) ||
  compareNullable(a.binCode, b.binCode);

/** Joins the ERP's bin and lot ledgers, earliest expiry first. */
export function listStockRows({ itemNo, bins, lots }: ItemStock): StockRow[] {
  const lotRows = mergeRows(lots, (row) => toCompositeKey(row.variantCode, row.lotNo, row.palletId));
  if (bins.length === 0) {
    return lotRows.map((row) => ({ ...row, itemNo, binCode: null, isUpperBound: false })).sort(compareByExpiry);
  }

  // A bin row may omit the lot, the pallet or both, so each lot row is indexed under all four keys.
  const lotRowsByKey = new MultiMap<(typeof lotRows)[number]>();
  for (const row of lotRows) {
    for (const lotNo of [row.lotNo, null]) {
      for (const palletId of [row.palletId, null])
        lotRowsByKey.add(toCompositeKey(row.variantCode, lotNo, palletId), row);
    }
  }
  const binRows = mergeRows(bins, (row) => toCompositeKey(row.variantCode, row.lotNo, row.palletId, row.binCode));
  const binCountByKey = new Map<string, number>();
  for (const row of binRows) {
    const key = toCompositeKey(row.variantCode, row.lotNo, row.palletId);
    binCountByKey.set(key, (binCountByKey.get(key) ?? 0) + 1);
  }

  return binRows
    .flatMap((binRow): StockRow[] => {
      const key = toCompositeKey(binRow.variantCode, binRow.lotNo, binRow.palletId);
      const matches = lotRowsByKey.get(key);
      if (matches.length === 0) return [{ ...binRow, itemNo, expiryDate: null, isUpperBound: false }];
      return matches.map((lotRow) => ({
        ...lotRow,
        itemNo,
        binCode: binRow.binCode,
        qty: least(binRow.qty, lotRow.qty),
        isUpperBound: matches.length > 1 && binCountByKey.get(key) !== 1,
        blocked: binRow.blocked || lotRow.blocked,
      }));
    })
    .sort(compareByExpiry);
}
