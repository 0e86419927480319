import type { Barcode } from '@dockbeam/core/barcode/barcode';
import type { Item } from '@dockbeam/core/model/inventory';
import { lookUpBarcode, type LookupResult, type LookupRow } from '@dockbeam/core/warehouse/lookup';
import type { DocumentSummary } from '../../lib/handheld/types/documents';
import type { Handheld } from '../../lib/handheld/types/handheld';
import type { WorkStore } from '../../lib/handheld/types/work-store';
import { filterByText } from '../../lib/text-search';

export type LookupListItem =
  | { type: 'result'; result: LookupResult }
  | { type: 'stock'; row: LookupRow; resultKind: LookupResult['kind'] }
  | { type: 'heading'; textKey: 'lookup.openDocuments' | 'lookup.matchingItems' }
  | { type: 'document'; document: DocumentSummary }
  | { type: 'itemMatch'; item: Item };

export interface Lookup {
  barcode: Barcode;
  /** Empty if `barcode` is unknown at this location. */
  items: LookupListItem[];
}

type StockSource = Pick<WorkStore, 'catalog' | 'getPendingEntries'>;

const findStock = (source: StockSource, barcode: Barcode) =>
  lookUpBarcode(source.catalog, source.getPendingEntries(), barcode);

function listStockItems(result: LookupResult): LookupListItem[] {
  const stockItems = result.rows.map((row) => ({ type: 'stock', row, resultKind: result.kind }) as const);
  return [{ type: 'result', result }, ...stockItems];
}

async function listDocumentItems({ documents }: Handheld, result: LookupResult): Promise<LookupListItem[]> {
  const summaries = result.kind === 'item' ? await documents.findByItem(result.code) : [];
  if (summaries.length === 0) return [];
  const documentItems = summaries.map((document) => ({ type: 'document', document }) as const);
  return [{ type: 'heading', textKey: 'lookup.openDocuments' }, ...documentItems];
}

/** Returns the stock that `barcode` identifies and, for an item, its open documents. */
export async function loadLookup(handheld: Handheld, barcode: Barcode): Promise<Lookup> {
  const workStore = await handheld.getWorkStore();
  const sections = (workStore ? findStock(workStore, barcode) : []).map(async (result) => [
    ...listStockItems(result),
    ...(await listDocumentItems(handheld, result)),
  ]);
  return { barcode, items: (await Promise.all(sections)).flat() };
}

/** For text that is being typed: the stock that it identifies as a code, then the items whose number or name has it. */
export function searchStock(source: StockSource, barcode: Barcode): LookupListItem[] {
  const results = findStock(source, barcode);
  const stockItems = results.flatMap(listStockItems);
  const itemMatches = filterByText(source.catalog.listItems(), barcode.text, ({ itemNo, name }) => `${itemNo} ${name}`)
    .filter(({ itemNo }) => !results.some(({ kind, code }) => kind === 'item' && code === itemNo))
    .map((item) => ({ type: 'itemMatch', item }) as const);
  if (itemMatches.length === 0) return stockItems;
  return [...stockItems, { type: 'heading', textKey: 'lookup.matchingItems' }, ...itemMatches];
}

/** After a local miss, asks the server for the item in the background. The `catalog` topic reports the answer. */
export async function requestLookupRefresh(handheld: Handheld, barcode: Barcode) {
  if (barcode.reading === 'refused') return;
  const workStore = await handheld.getWorkStore();
  workStore?.requestItemLookup(barcode.fields.gtin ?? barcode.fields.contentGtin ?? barcode.text);
}
