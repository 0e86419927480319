import { describe, expect, test } from 'vitest';
import { createCapture, createDocument, createLine } from '../test/fixtures';
import { findOverLimitLines, getLineLimit, getLotCapacity } from './line-limit';

const TOLERANCES = { overReceiptPct: 15, productionTolerancePct: 5 };

describe('getLineLimit', () => {
  test.each([
    ['receive', '115'],
    ['prodPick', '100'],
    ['consumption', '105'],
    ['output', '105'],
    ['ship', '100'],
  ])('of 100 on %s is %s', (kind, expectedLimit) => {
    expect(getLineLimit(kind, createLine({ expectedQty: '100' }), TOLERANCES)).toBe(expectedLimit);
  });

  test.each([
    ['110', '110'],
    ['120', '115'],
  ])("is the lesser of the company's and the ERP's maximum of %s", (maxQty, expectedLimit) => {
    expect(getLineLimit('receive', createLine({ expectedQty: '100', maxQty }), TOLERANCES)).toBe(expectedLimit);
  });
});

test("findOverLimitLines compares the sum of each line's captures", () => {
  const document = createDocument({ kind: 'ship', lines: [{}, {}] });
  const captures = [{ qty: '6' }, { qty: '5' }, { lineId: 'line-2', qty: '10' }].map(createCapture);
  expect(findOverLimitLines(document, captures, TOLERANCES)).toEqual([
    { line: document.lines[0], capturedQty: '11', limit: '10' },
  ]);
});

describe('getLotCapacity on a line of 10 with 4 of lot L1 assigned', () => {
  const line = createLine({ assignedLots: [{ lotNo: 'L1', qty: '4' }] });

  test('the assigned lot may use the whole limit', () => {
    expect(getLotCapacity(line, '12', [], 'L1')).toBe('12');
  });

  test('another lot gets what is not assigned, without tolerance', () => {
    expect(getLotCapacity(line, '12', [{ lotNo: 'L3', qty: '1' }], 'L2')).toBe('5');
  });

  test('another lot gets the tolerance once the assigned lot is complete', () => {
    expect(getLotCapacity(line, '12', [{ lotNo: 'L1', qty: '4' }], 'L2')).toBe('8');
  });
});

test.each([
  ['L1', '5'],
  ['L2', '5'],
  ['L3', '0'],
])('where more is assigned than the line expects, lot %s has a capacity of %s', (lotNo, expectedQty) => {
  const assignedLots = ['L1', 'L2'].map((assignedLotNo) => ({ lotNo: assignedLotNo, qty: '5' }));
  expect(getLotCapacity(createLine({ expectedQty: '5', assignedLots }), '5', [], lotNo)).toBe(expectedQty);
});
