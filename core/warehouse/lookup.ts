import type { Barcode } from '../barcode/barcode';
import { normaliseCode } from '../model/fields';
import type { ItemStock } from '../model/inventory';
import { MultiMap } from '../multi-map';
import { sum, type Quantity } from '../quantity';
import type { Catalog, StockDimension } from './catalog';
import {
  applyMovements,
  findPendingEntries,
  listMovements,
  type PendingDocument,
  type PendingEntry,
} from './movements';
import { getPalletContents } from './pallet-contents';
import { compareByExpiry, listStockRows, type StockRow } from './stock-rows';

export interface LookupRow extends StockRow {
  itemName: string;
  /** The item's base unit, which `qty` is in. */
  uom: string;
}

export interface LookupResult {
  kind: 'item' | 'bin' | 'lot' | 'pallet';
  /** The item number, bin code, lot number or pallet id. */
  code: string;
  /** Set for an item. `totalQty` includes blocked stock. */
  item: { name: string; totalQty: Quantity; uom: string } | null;
  /** The ERP does not track this pallet: the rows come from entries made in Dockbeam. */
  fromRecord: boolean;
  /** Earliest expiry first. */
  rows: LookupRow[];
}

interface LookupSource {
  catalog: Catalog;
  entries: PendingEntry[];
  getStock(itemNo: string): ItemStock;
}

function toLookupRow(catalog: Catalog, row: StockRow): LookupRow {
  const item = catalog.getItem(row.itemNo);
  const isBinBlocked = row.binCode !== null && catalog.getBin(row.binCode)?.outboundBlocked === true;
  return { ...row, blocked: row.blocked || isBinBlocked, itemName: item?.name ?? '', uom: item?.baseUom ?? '' };
}

function createResult(catalog: Catalog, kind: LookupResult['kind'], code: string, rows: StockRow[]): LookupResult {
  return { kind, code, item: null, fromRecord: false, rows: rows.map((row) => toLookupRow(catalog, row)) };
}

function findRows({ catalog, entries, getStock }: LookupSource, dimension: StockDimension, code: string): StockRow[] {
  const itemNos = new Set([
    ...catalog.findStockedItems(dimension, code),
    ...entries
      .filter(({ line, capture }) => capture[dimension] === code || line.toBinCode === code)
      .map(({ line }) => line.itemNo),
  ]);
  return [...itemNos]
    .flatMap((itemNo) => listStockRows(getStock(itemNo)).filter((row) => row[dimension] === code))
    .sort(compareByExpiry);
}

function lookUpItem({ catalog, getStock }: LookupSource, itemNo: string): LookupResult {
  const stock = getStock(itemNo);
  const item = catalog.getItem(itemNo);
  return {
    ...createResult(catalog, 'item', itemNo, listStockRows(stock)),
    item: item && { name: item.name, totalQty: sum(stock.lots.map(({ qty }) => qty)), uom: item.baseUom },
  };
}

function lookUpBin(source: LookupSource, binCode: string): LookupResult[] {
  if (!source.catalog.getBin(binCode)) return [];
  return [createResult(source.catalog, 'bin', binCode, findRows(source, 'binCode', binCode))];
}

/** Lot numbers repeat between items, so a label's item narrows the result. */
function lookUpLot(source: LookupSource, lotNo: string, itemNos: string[] | null): LookupResult[] {
  const rows = findRows(source, 'lotNo', lotNo).filter(({ itemNo }) => itemNos?.includes(itemNo) ?? true);
  return rows.length > 0 ? [createResult(source.catalog, 'lot', lotNo, rows)] : [];
}

function lookUpPallet({ catalog, entries, getStock }: LookupSource, palletId: string): LookupResult[] {
  const palletEntries = entries.filter(({ capture }) => capture.palletId === palletId);
  const contents = getPalletContents(catalog, palletId, palletEntries, getStock);
  if (!contents) return [];
  return [{ ...createResult(catalog, 'pallet', palletId, contents.rows), fromRecord: contents.source === 'record' }];
}

/**
 * Everything that a scanned or typed code identifies, most specific first (pallet, bin, lot, item), with this device's
 * pending entries applied to the stock. Empty for an unknown code.
 */
export function lookUpBarcode(catalog: Catalog, pending: readonly PendingDocument[], barcode: Barcode): LookupResult[] {
  if (barcode.reading === 'refused') return [];
  const entries = findPendingEntries(pending, () => true);
  const entriesByItem = new MultiMap<PendingEntry>();
  for (const entry of entries) entriesByItem.add(entry.line.itemNo, entry);
  const getStock = (itemNo: string) =>
    applyMovements(catalog.getStock(itemNo), listMovements(entriesByItem.get(itemNo)));
  const source = { catalog, entries, getStock };

  const code = normaliseCode(barcode.text);
  const { sscc, lot, gtin, contentGtin } = barcode.fields;
  const itemNos = [...new Set(catalog.resolveBarcode(barcode).map(({ itemNo }) => itemNo))];
  return [
    ...lookUpPallet(source, sscc ?? code),
    ...lookUpBin(source, code),
    ...lookUpLot(source, lot ? normaliseCode(lot) : code, lot && (gtin ?? contentGtin) ? itemNos : null),
    ...itemNos.map((itemNo) => lookUpItem(source, itemNo)),
  ];
}
