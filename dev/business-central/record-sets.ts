/** The extension's read APIs that return records. Each takes its filter values. */
import type { RecordRow } from '../../server/business-central/wire';
import { getRecord, joinKey, type CompanyState, type DocumentRecord, type ItemRecord } from './company-state';
import { isLineOpen, toDocumentJson } from './document-json';
import { toCode } from './field-values';
import { toItemJson, toLocationJson, toStockJson } from './inventory-json';

const GTIN_LENGTH = 14;

// Serialising thousands of records on every read of a location would dominate the benchmarks.
const documentRowCache = new WeakMap<DocumentRecord, RecordRow[]>();
const itemRowCache = new WeakMap<ItemRecord, RecordRow>();

const toRow = (recordType: RecordRow['recordType'], recordKey: string, content: object): RecordRow => ({
  recordType,
  recordKey,
  recordJson: JSON.stringify(content),
});

/** One row, or none when no line is open. */
function getDocumentRows(state: CompanyState, document: DocumentRecord): RecordRow[] {
  let rows = documentRowCache.get(document);
  if (!rows) {
    const content = toDocumentJson(state, document);
    rows = content ? [toRow('document', document.id, content)] : [];
    documentRowCache.set(document, rows);
  }
  return rows;
}

function getItemRow(item: ItemRecord): RecordRow {
  const row = itemRowCache.get(item) ?? toRow('item', item.itemNo, toItemJson(item));
  itemRowCache.set(item, row);
  return row;
}

const padGtin = (code: string) => (/^\d{8,14}$/.test(code) ? code.padStart(GTIN_LENGTH, '0') : code);

const hasCode = (item: ItemRecord, code: string) =>
  item.itemNo === code || toItemJson(item).codes.some((candidate) => padGtin(candidate.code) === padGtin(code));

export const readLocations = (state: CompanyState): RecordRow[] =>
  [...state.locations.values()].map((location) => toRow('location', location.code, toLocationJson(location)));

export function readDocuments(state: CompanyState, documentId: string): RecordRow[] {
  const document = state.documents.get(documentId);
  return document ? getDocumentRows(state, document) : [];
}

export const readItems = (state: CompanyState, scannedCode: string): RecordRow[] =>
  [...state.items.values()].filter((item) => hasCode(item, toCode(scannedCode))).map(getItemRow);

export const readStocks = (state: CompanyState, locationCode: string, itemNo: string): RecordRow[] => [
  toRow('stock', toCode(itemNo), toStockJson(state, toCode(locationCode), toCode(itemNo))),
];

export function readLocationRecords(state: CompanyState, locationCode: string): RecordRow[] {
  const location = state.locations.get(toCode(locationCode));
  if (!location) return [];

  const documents = [...state.documents.values()].filter((document) => document.locationCode === location.code);
  const itemNos = new Set([
    ...documents.flatMap((document) => document.lines.filter(isLineOpen).map((line) => line.itemNo)),
    ...[...state.items.keys()].filter((itemNo) => state.stock.get(joinKey(location.code, itemNo))?.lots.size),
  ]);
  return [
    toRow('location', location.code, toLocationJson(location)),
    ...[...location.bins.values()].map((bin) => toRow('bin', bin.code, bin)),
    ...documents.flatMap((document) => getDocumentRows(state, document)),
    ...[...itemNos].flatMap((itemNo) => [
      getItemRow(getRecord(state.items, itemNo, 'item')),
      ...readStocks(state, location.code, itemNo),
    ]),
  ];
}
