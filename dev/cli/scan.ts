import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import type { Barcode } from '@dockbeam/core/barcode/barcode';
import { parseBarcode } from '@dockbeam/core/barcode/parse';
import { localDate, parseTypedDate } from '@dockbeam/core/dates';
import { parseJson } from '@dockbeam/core/json';

const USAGE = `Usage: npm run -s scan -- [--today YYYY-MM-DD] < scans
Reads one JSON string (a raw scan) per line, and prints its reading as one JSON object per line.`;

function toOutputRecord(barcode: Barcode) {
  if (barcode.reading === 'refused') return { refuse: barcode.refusal };
  if (barcode.reading === 'plain') return { plain: true, text: barcode.text };
  // The corpus format holds quantities as numbers, and has no field for pounds.
  const { count, netWeightKg, netWeightLb: _pounds, ...texts } = barcode.fields;
  return { expect: { ...texts, count: count && Number(count), netWeightKg: netWeightKg && Number(netWeightKg) } };
}

async function main() {
  const { values } = parseArgs({ options: { today: { type: 'string' }, help: { type: 'boolean' } } });
  if (values.help) return console.log(USAGE);
  const deviceDate = localDate(new Date());
  const today = parseTypedDate(values.today ?? deviceDate, deviceDate);
  if (!today) throw new Error(`--today needs a date such as 2027-01-07, not "${values.today}".`);

  let lineNumber = 0;
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    lineNumber++;
    if (line.trim() === '') continue;
    const raw = parseJson(line.trim());
    if (typeof raw !== 'string') {
      // A bad line still gets its output line, so that input and output stay aligned.
      const error = `Line ${lineNumber} is not a JSON string. Put the scan in double quotes, write GS as \\u001d, and save the file as UTF-8.`;
      console.error(error);
      console.log(JSON.stringify({ error }));
      process.exitCode = 1;
    } else {
      console.log(JSON.stringify(toOutputRecord(parseBarcode(raw, today))));
    }
  }
}

main().catch((error: Error) => {
  console.error(`${error.message}\n${USAGE}`);
  process.exitCode = 2;
});
