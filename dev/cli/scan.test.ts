import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { corpus, CORPUS_DATE } from '@dockbeam/core/barcode/test/corpus';
import { expect, test } from 'vitest';

function runScanCommand(input, today = CORPUS_DATE) {
  const command = ['--import', 'tsx', join(__dirname, 'scan.ts'), '--today', today];
  const { status, stdout, stderr } = spawnSync(process.execPath, command, { input, encoding: 'utf8' });
  const lines = stdout.split('\n').filter(Boolean);
  return { status, stderr, records: lines.map((line) => JSON.parse(line)) };
}

test('prints the expected record for every corpus scan', () => {
  const { status, records } = runScanCommand(corpus.map(({ raw }) => JSON.stringify(raw)).join('\n'));
  expect(records).toEqual(corpus.map(({ expect, plain, text, refuse }) => ({ expect, plain, text, refuse })));
  expect(status).toBe(0);
});

test('reads a file with a byte-order mark, CR LF and blank lines', () => {
  const { records } = runScanCommand('\ufeff"A-01"\r\n\r\n  "B-02" \r\n');
  expect(records.map(({ text }) => text)).toEqual(['A-01', 'B-02']);
});

test('reports an invalid line by number and continues', () => {
  const { status, records } = runScanCommand('9521234543213\n"A-01"\n');
  expect(records).toEqual([{ error: expect.stringContaining('Line 1') }, { plain: true, text: 'A-01' }]);
  expect(status).toBe(1);
});

test('rejects an impossible --today', () => {
  expect(runScanCommand('', '2027-02-30')).toMatchObject({ status: 2, stderr: expect.stringContaining('2027-02-30') });
});
