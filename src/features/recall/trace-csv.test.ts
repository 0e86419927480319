import type { TraceStep } from '@dockbeam/core/api/reports';
import { parse } from 'papaparse';
import { expect, onTestFinished, test } from 'vitest';
import { i18n } from '../../lib/i18n';
import { buildStep, buildTrace } from './test/build-trace';
import { buildTraceFile } from './trace-csv';
import type { Trace } from './trace-report';

const exportRecords = (trace: Partial<Trace>) =>
  parse<Record<string, string>>(buildTraceFile('L1', buildTrace(trace)).text, { header: true }).data;
const exportStep = (step: Partial<TraceStep>) => exportRecords({ own: [buildStep(step)] })[0];

test('exports the movements of both directions', () => {
  const records = exportRecords({
    own: [buildStep()],
    forward: [buildStep({ kind: 'ship', lotNo: 'F1', depth: 1 })],
    backward: [buildStep({ lotNo: 'B1', depth: 1 })],
  });
  expect(records.slice(0, 3)).toMatchObject([
    { Relation: 'Traced', Flow: 'Receive', Lot: 'L1', Quantity: '2.5', Document: '106005' },
    { Relation: 'Made from it', Flow: 'Ship', Lot: 'F1' },
    { Relation: 'Used to make it', Lot: 'B1' },
  ]);
});

test.each([
  ['documentNumber', 'Document'],
  ['sourceNo', 'Order'],
  ['partnerName', 'Partner or product'],
  ['locationCode', 'Location'],
  ['itemNo', 'Item'],
  ['itemName', 'Item name'],
  ['lotNo', 'Lot'],
  ['palletId', 'Pallet'],
  ['uom', 'Unit'],
  ['userName', 'Scanned by'],
])('keeps the leading zeros of %s', (field, column) => {
  expect(exportStep({ [field]: '000123' })?.[column]).toBe("'000123");
});

test('uses semicolons and a decimal comma in German', async () => {
  await i18n.changeLanguage('de');
  onTestFinished(async () => void (await i18n.changeLanguage('en')));

  expect(buildTraceFile('L1', buildTrace({ own: [buildStep({ qty: '1234.125' })] })).text).toContain(
    ';"1234,125";"KG";',
  );
});

test.each(['=1+1', '+A1', '-A1', '@SUM(A1)', '\t=A1', ' =A1', '=A1\nB'])('escapes the formula %j', (itemName) => {
  expect(exportStep({ itemName })?.['Item name']).toBe(`'${itemName}`);
});

test('round-trips delimiters, quotes and accents', () => {
  const itemName = 'Müsli; 500 g, "crunchy"';
  expect(exportStep({ itemName })?.['Item name']).toBe(itemName);
});

test('states what the trace covers', () => {
  expect(exportRecords({ own: [buildStep()] }).at(-1)?.Relation).toContain('posted through Dockbeam');
});

test('states that a truncated trace is incomplete', () => {
  expect(exportRecords({ truncated: true }).at(-1)?.Relation).toContain('incomplete');
});

test('removes path separators from the file name', () => {
  expect(buildTraceFile('../A/1', buildTrace({})).name).toBe('trace-___A_1.csv');
});
