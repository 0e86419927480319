import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { z } from 'zod';
import type { LocationContents } from '../erp/erp';
import { parseJsonField } from './replies';
import { binJson, documentJson, itemJson, locationJson, stockJson, type RecordRow } from './wire';

/** A batch takes a few milliseconds to parse, so a large location does not block postings. */
const CHARACTERS_PER_BATCH = 250_000;

export async function toLocationContents(records: RecordRow[]): Promise<LocationContents | null> {
  async function parseRecords<Value>(type: RecordRow['recordType'], schema: z.ZodType<Value>): Promise<Value[]> {
    const values = [];
    let characterCount = 0;
    for (const { recordType, recordJson } of records) {
      if (recordType !== type) continue;
      values.push(parseJsonField(schema, recordJson));
      characterCount += recordJson.length;
      if (characterCount < CHARACTERS_PER_BATCH) continue;
      characterCount = 0;
      await yieldToEventLoop();
    }
    return values;
  }

  const [location] = await parseRecords('location', locationJson);
  if (!location) return null;
  return {
    layout: { ...location, bins: await parseRecords('bin', binJson) },
    documents: await parseRecords('document', documentJson),
    items: await parseRecords('item', itemJson),
    stock: await parseRecords('stock', stockJson),
  };
}
