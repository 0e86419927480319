import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export const CORPUS_DATE = '2027-01-07';

/** Generated scans with model-labelled readings. `oracle` records where GS1's syntax engine confirmed a reading. */
export const corpus = readFileSync(join(__dirname, 'scans.jsonl'), 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));
