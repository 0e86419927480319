import { expect, test } from 'vitest';
import { createDocument } from '../test/fixtures';
import { findStaleLines } from './stale-lines';

const SEEN = { lines: createDocument({ lines: [{}, {}] }).lines, entries: [{ lineId: 'line-1' }] };

test.each([{ expectedQty: '9' }, { itemNo: 'B' }, { variantCode: 'RED' }, { uom: 'BOX' }, { qtyPerUom: '12' }])(
  'a line with entries is stale after the change %o',
  (change) => {
    const current = createDocument({ lines: [change, {}] });
    expect(findStaleLines(SEEN, current)).toEqual([{ before: SEEN.lines[0], after: current.lines[0] }]);
  },
);

test('a line without entries is never stale', () => {
  expect(findStaleLines(SEEN, createDocument({ lines: [{}, { expectedQty: '1' }] }))).toEqual([]);
});

test('a new description does not make a line stale', () => {
  expect(findStaleLines(SEEN, createDocument({ lines: [{ itemName: 'Renamed' }] }))).toEqual([]);
});

test('a closed document has no line to compare with', () => {
  expect(findStaleLines(SEEN, null)).toEqual([{ before: SEEN.lines[0], after: null }]);
});
