import type { IsoDate } from '../dates';
import type { ItemStock } from '../model/inventory';
import { greatest, least, sum, type Quantity } from '../quantity';

/** A field that is null or left out matches every row. Codes are normalised. */
interface StockFilter {
  variantCode?: string | null;
  binCode?: string | null;
  lotNo?: string | null;
  palletId?: string | null;
}

export interface LotInfo {
  expiryDate: IsoDate | null;
  blocked: boolean;
}

const sumUnblocked = (rows: { qty: Quantity; blocked: boolean }[]) =>
  greatest(sum(rows.filter(({ blocked }) => !blocked).map(({ qty }) => qty)), '0');

/** The unblocked quantity that matches `filter`, in base units. */
export function getAvailableQty(stock: ItemStock, { variantCode, binCode, lotNo, palletId }: StockFilter): Quantity {
  const matchesVariant = (row: { variantCode: string }) => row.variantCode === (variantCode ?? row.variantCode);
  const getLedgerQty = () =>
    sumUnblocked(
      stock.lots.filter(
        (row) => matchesVariant(row) && (!lotNo || row.lotNo === lotNo) && (!palletId || row.palletId === palletId),
      ),
    );
  if (!binCode) return getLedgerQty();

  // A bin row without a lot or pallet may hold any of them, so the item ledger caps it.
  const binQty = sumUnblocked(
    stock.bins.filter(
      (row) =>
        row.binCode === binCode &&
        matchesVariant(row) &&
        (!lotNo || (row.lotNo ?? lotNo) === lotNo) &&
        (!palletId || (row.palletId ?? palletId) === palletId),
    ),
  );
  return lotNo || palletId ? least(binQty, getLedgerQty()) : binQty;
}

/** Null for a lot that `stock` does not list. */
export function getLotInfo(stock: ItemStock, variantCode: string, lotNo: string): LotInfo | null {
  const rows = stock.lots.filter((row) => row.lotNo === lotNo && row.variantCode === variantCode);
  if (rows.length === 0) return null;
  return {
    expiryDate: rows.find(({ expiryDate }) => expiryDate)?.expiryDate ?? null,
    blocked: rows.some(({ blocked }) => blocked),
  };
}
