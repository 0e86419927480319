import type { z } from 'zod';
import type { LocationContents } from '../erp/erp';
import { parseJsonField } from './replies';
import { binJson, documentJson, itemJson, locationJson, stockJson, type RecordRow } from './wire';

export function toLocationContents(records: RecordRow[]): LocationContents | null {
  function* parseRecords<Value>(type: RecordRow['recordType'], schema: z.ZodType<Value>) {
    for (const { recordType, recordJson } of records) {
      if (recordType === type) yield parseJsonField(schema, recordJson);
    }
  }

  const [location] = parseRecords('location', locationJson);
  if (!location) return null;
  return {
    layout: { ...location, bins: [...parseRecords('bin', binJson)] },
    documents: parseRecords('document', documentJson),
    items: parseRecords('item', itemJson),
    stock: parseRecords('stock', stockJson),
  };
}
