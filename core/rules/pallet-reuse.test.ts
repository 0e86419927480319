import { expect, test } from 'vitest';
import { createCapture, createLine, createPalletRecord, PALLET_1 } from '../test/fixtures';
import { findPalletConflicts } from './pallet-reuse';

function findConflicts(use, { kind = 'output', entry = {}, line = {} } = {}) {
  const entries = [createCapture({ palletId: PALLET_1, lotNo: 'L1', ...entry })];
  const record = createPalletRecord(PALLET_1, { documentId: 'document-1', kind, lotNo: 'L1', ...use });
  return findPalletConflicts({ documentId: 'document-1', kind, lines: [createLine(line)], entries }, () => record);
}

test('the same label on the same document conflicts, and names who posted it', () => {
  expect(findConflicts({})).toMatchObject([{ palletId: PALLET_1, reason: 'sameLabel', userName: 'Noor' }]);
});

test('a label whose optional lot was not scanned conflicts too', () => {
  expect(findConflicts({ lotNo: null })).toHaveLength(1);
});

test('a pallet of another Output document conflicts, whatever it holds', () => {
  expect(findConflicts({ documentId: 'document-2', itemNo: 'B', perUnit: true })).toMatchObject([
    { reason: 'otherOutput' },
  ]);
});

test.each([
  ['another lot', { lotNo: 'L2' }, {}],
  ['another item', { itemNo: 'B' }, {}],
  ['unit scans', {}, { entry: { perUnit: true } }],
  ['shipping a pallet that Output made', { documentId: 'document-2', kind: 'output' }, { kind: 'ship' }],
  ['a second draw on a tracked pallet', {}, { kind: 'consumption', line: { palletTracked: true } }],
])('%s is no conflict', (_, use, posting) => {
  expect(findConflicts(use, posting)).toEqual([]);
});
