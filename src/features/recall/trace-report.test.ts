import { expect, test } from 'vitest';
import { buildStep, buildTrace } from './test/build-trace';
import { listTraceRows, summarizeTrace, type Direction } from './trace-report';

// The traced lot MIX1 was made from OAT1 by order P1, and went into BAR1 through order P2.
const TRACE = buildTrace({
  own: [
    buildStep({ kind: 'output', sourceNo: 'P1', lotNo: 'MIX1' }),
    buildStep({ kind: 'consumption', sourceNo: 'P2', lotNo: 'MIX1' }),
  ],
  forward: [
    buildStep({ kind: 'output', sourceNo: 'P2', itemNo: 'BAR', lotNo: 'BAR1', depth: 1 }),
    buildStep({ kind: 'ship', partnerName: 'Grocer', depth: 1 }),
    buildStep({ kind: 'ship', partnerName: 'Grocer', depth: 1 }),
  ],
  backward: [
    buildStep({ kind: 'receive', partnerName: 'Oat Mill', lotNo: 'OAT1', depth: 1 }),
    buildStep({ kind: 'consumption', sourceNo: 'P1', lotNo: 'OAT1', depth: 1 }),
  ],
});

const getNamesByType = (direction: Direction) =>
  Object.fromEntries(summarizeTrace(TRACE, direction).map(({ type, names }) => [type, names]));

test('the forward summary lists each downstream order, lot and customer once', () => {
  expect(getNamesByType('forward')).toEqual({
    vendors: [],
    productionOrders: ['P2'],
    lotsMade: ['BAR1 (BAR)'],
    customers: ['Grocer'],
  });
});

test('the backward summary lists the upstream orders, lots and vendors', () => {
  expect(getNamesByType('backward')).toEqual({
    customers: [],
    productionOrders: ['P1'],
    lotsUsed: ['OAT1 (OATS)'],
    vendors: ['Oat Mill'],
  });
});

test('rows are sorted by depth, with one section per depth', () => {
  const trace = buildTrace({ forward: [2, 1, 2].map((depth) => buildStep({ depth })) });
  expect(listTraceRows(trace, ['forward']).map((row) => [row.step.depth, row.startsSection])).toEqual([
    [1, true],
    [2, true],
    [2, false],
  ]);
});
