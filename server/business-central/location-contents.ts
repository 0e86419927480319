import type { z } from 'zod';
import type { LazyRecord, LocationContents } from '../erp/erp';
import { parseJsonField } from './replies';
import { binJson, documentJson, itemJson, locationJson, stockJson, type RecordRow } from './wire';

export function toLocationContents(records: RecordRow[]): LocationContents | null {
  const listRecords = <Value>(type: RecordRow['recordType'], schema: z.ZodType<Value>): LazyRecord<Value>[] =>
    records
      .filter(({ recordType }) => recordType === type)
      .map(({ recordKey, recordJson }) => ({
        key: recordKey,
        sourceText: recordJson,
        parseValue: () => parseJsonField(schema, recordJson),
      }));

  const [location] = listRecords('location', locationJson);
  if (!location) return null;
  return {
    layout: { ...location.parseValue(), bins: listRecords('bin', binJson).map((bin) => bin.parseValue()) },
    documents: listRecords('document', documentJson),
    items: listRecords('item', itemJson),
    stock: listRecords('stock', stockJson),
  };
}
