import { setImmediate as nextTurn } from 'node:timers/promises';
import type { z } from 'zod';
import type { LocationContents } from '../erp/erp';
import { readContent } from './replies';
import { binJson, documentJson, itemJson, locationJson, stockJson, type RecordRow } from './wire';

/** A few milliseconds of parsing, after which postings get their turn. */
const CHARACTERS_PER_TURN = 250_000;

export async function toLocationContents(records: RecordRow[]): Promise<LocationContents | null> {
  async function all<Value>(type: RecordRow['recordType'], schema: z.ZodType<Value>): Promise<Value[]> {
    const values = [];
    let characters = 0;
    for (const { recordType, content } of records) {
      if (recordType !== type) continue;
      values.push(readContent(schema, content));
      characters += content.length;
      if (characters < CHARACTERS_PER_TURN) continue;
      characters = 0;
      await nextTurn();
    }
    return values;
  }

  const [location] = await all('location', locationJson);
  if (!location) return null;
  return {
    layout: { ...location, bins: await all('bin', binJson) },
    documents: await all('document', documentJson),
    items: await all('item', itemJson),
    stock: await all('stock', stockJson),
  };
}
