import { RECORD_TYPES, type Changes, type RecordType } from '@dockbeam/core/model/changes';
import type { WorkDocument } from '@dockbeam/core/model/document';
import { packDocument } from './stored-document';

/** A scan waits for at most one slice, both on the JavaScript thread and in SQLite. */
const SLICE_JSON_LENGTH = 16_000;

/** What a list needs of a document, stored beside it so that listing never parses lines. */
export interface DocumentListing extends Pick<WorkDocument, 'id' | 'kind' | 'number' | 'partnerName' | 'dueDate'> {
  lineCount: number;
  itemNos: string[];
}

export type TypedRecord = { [Type in RecordType]: { type: Type } & Changes[Type][number] }[RecordType];

export interface RecordSlice {
  records: { record: TypedRecord; listing: DocumentListing | null }[];
  /** An array with one row per record: type, key, version, listing, value. */
  json: string;
}

const createListing = ({ id, kind, number, partnerName, dueDate, lines }: WorkDocument): DocumentListing => ({
  id,
  kind,
  number,
  partnerName,
  dueDate,
  lineCount: lines.length,
  itemNos: [...new Set(lines.map((line) => line.itemNo))],
});

/** Lazy, so that serialising a slice happens between two writes and not all at once. */
export function* splitIntoSlices(changes: Changes): Generator<RecordSlice> {
  const records: RecordSlice['records'] = [];
  const jsonRows: string[] = [];
  let jsonLength = 0;
  const takeSlice = () => ({ records: records.splice(0), json: `[${jsonRows.splice(0).join(',')}]` });
  for (const type of RECORD_TYPES) {
    for (const { key, version, value } of changes[type]) {
      const record = { type, key, version, value } as TypedRecord;
      const document = record.type === 'documents' ? record.value : null;
      const listing = document && createListing(document);
      const jsonRow = JSON.stringify([type, key, version, listing, document ? packDocument(document) : value]);
      records.push({ record, listing });
      jsonRows.push(jsonRow);
      jsonLength += jsonRow.length;
      if (jsonLength < SLICE_JSON_LENGTH) continue;
      yield takeSlice();
      jsonLength = 0;
    }
  }
  if (records.length > 0) yield takeSlice();
}
