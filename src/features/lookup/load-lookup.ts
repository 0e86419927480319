import type { Barcode } from '@dockbeam/core/barcode/barcode';
import { lookUpBarcode, type LookupResult, type LookupRow } from '@dockbeam/core/warehouse/lookup';
import type { DocumentSummary } from '../../lib/handheld/types/documents';
import type { Handheld } from '../../lib/handheld/types/handheld';

export type LookupListItem =
  | { type: 'result'; result: LookupResult }
  | { type: 'stock'; row: LookupRow; showItem: boolean }
  | { type: 'documentsHeading' }
  | { type: 'document'; document: DocumentSummary };

export async function findStock(handheld: Handheld, barcode: Barcode) {
  const workStore = await handheld.getWorkStore();
  return workStore ? lookUpBarcode(workStore.catalog, workStore.getPendingEntries(), barcode) : [];
}

/** After a local miss, asks the server for the item in the background. The `catalog` topic reports the answer. */
export async function requestLookupRefresh(handheld: Handheld, barcode: Barcode) {
  if (barcode.reading === 'refused') return;
  const workStore = await handheld.getWorkStore();
  workStore?.requestItemLookup(barcode.fields.gtin ?? barcode.fields.contentGtin ?? barcode.text);
}

async function listResultItems(handheld: Handheld, result: LookupResult): Promise<LookupListItem[]> {
  const isItem = result.kind === 'item';
  const stockItems = result.rows.map((row) => ({ type: 'stock', row, showItem: !isItem }) as const);
  const documents = isItem ? await handheld.documents.findByItem(result.code) : [];
  if (documents.length === 0) return [{ type: 'result', result }, ...stockItems];
  const documentItems = documents.map((document) => ({ type: 'document', document }) as const);
  return [{ type: 'result', result }, ...stockItems, { type: 'documentsHeading' }, ...documentItems];
}

/** Returns the flat list that the look-up screen renders; empty if `barcode` is unknown at this location. */
export async function loadLookup(handheld: Handheld, barcode: Barcode) {
  const results = await findStock(handheld, barcode);
  return (await Promise.all(results.map((result) => listResultItems(handheld, result)))).flat();
}
