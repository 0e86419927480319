import type { DocLine, WorkDocument } from '@dockbeam/core/model/document';

/** A document with its lines as a table. Repeated field names would be two thirds of what SQLite writes and reads. */
interface PackedDocument extends Omit<WorkDocument, 'lines'> {
  lineFields: (keyof DocLine)[];
  lineRows: unknown[][];
}

export function packDocument({ lines, ...header }: WorkDocument): PackedDocument {
  const lineFields = Object.keys(lines[0] ?? {}) as (keyof DocLine)[];
  return { ...header, lineFields, lineRows: lines.map((line) => lineFields.map((field) => line[field])) };
}

function unpackLine(fields: PackedDocument['lineFields'], row: unknown[]): DocLine {
  const line: Partial<Record<keyof DocLine, unknown>> = {};
  fields.forEach((field, index) => (line[field] = row[index]));
  return line as DocLine;
}

/** Schema version 1 stored documents unpacked. */
export function parseStoredDocument(json: string): WorkDocument {
  const stored = JSON.parse(json) as PackedDocument | WorkDocument;
  if ('lines' in stored) return stored;
  const { lineFields, lineRows, ...header } = stored;
  return { ...header, lines: lineRows.map((row) => unpackLine(lineFields, row)) };
}
