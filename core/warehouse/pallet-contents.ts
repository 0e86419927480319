import type { DocumentKind } from '../model/document';
import type { ItemStock } from '../model/inventory';
import { toCompositeKey } from '../multi-map';
import { times } from '../quantity';
import { isOutbound } from '../rules/flows';
import type { Catalog } from './catalog';
import type { PendingEntry } from './movements';
import { compareByExpiry, listStockRows, mergeRows, type StockRow } from './stock-rows';

export interface PalletContents {
  /** `erp`: the ERP tracks the pallet's stock. `record`: it is known only from entries made in Dockbeam. */
  source: 'erp' | 'record';
  /** Empty once everything has been taken off the pallet. */
  rows: StockRow[];
}

/** A pick moves goods within the location, possibly on their pallet, so it does not change the record. */
const RECORD_SIGN: Record<DocumentKind, number> = { receive: 1, output: 1, prodPick: 0, consumption: -1, ship: -1 };

function listRecordedRows(catalog: Catalog, palletId: string, entries: readonly PendingEntry[]): StockRow[] | null {
  const uses = [
    ...(catalog.getPallet(palletId)?.uses ?? []).map((use) => ({
      ...use,
      qtyPerUom: catalog.getItem(use.itemNo)?.units.find(({ uom }) => uom === use.uom)?.qtyPerUom ?? '1',
    })),
    ...entries.map(({ header, line, capture }) => ({ ...line, ...capture, kind: header.kind })),
  ];
  if (uses.every(({ kind }) => isOutbound(kind))) return null;
  const rows = uses.map(({ kind, itemNo, variantCode, lotNo, expiryDate, qty, qtyPerUom }) => ({
    itemNo,
    variantCode,
    binCode: null,
    lotNo,
    palletId,
    expiryDate,
    qty: times(times(qty, qtyPerUom), RECORD_SIGN[kind]),
    isUpperBound: false,
    blocked: false,
  }));
  return mergeRows(rows, (row) => toCompositeKey(row.itemNo, row.variantCode, row.lotNo));
}

/**
 * What a pallet holds, or null for an unknown one. `entries` are this device's pending entries with the pallet, and
 * `getStock` gives an item's stock with every pending entry applied.
 */
export function getPalletContents(
  catalog: Catalog,
  palletId: string,
  entries: readonly PendingEntry[],
  getStock: (itemNo: string) => ItemStock,
): PalletContents | null {
  const trackedItemNos = new Set([
    ...catalog.findStockedItems('palletId', palletId),
    ...entries.filter(({ line }) => line.palletTracked).map(({ line }) => line.itemNo),
  ]);
  if (trackedItemNos.size === 0) {
    const rows = listRecordedRows(catalog, palletId, entries);
    return rows && { source: 'record', rows: rows.sort(compareByExpiry) };
  }

  const rows = [...trackedItemNos].flatMap((itemNo) => {
    const { bins, lots } = getStock(itemNo);
    return listStockRows({
      itemNo,
      bins: bins.filter((row) => (row.palletId ?? palletId) === palletId),
      lots: lots.filter((row) => row.palletId === palletId),
    }).filter((row) => row.palletId === palletId);
  });
  return { source: 'erp', rows: rows.sort(compareByExpiry) };
}
