import { expect, test } from 'vitest';
import { createDocument, createPendingDocument } from '../test/fixtures';
import { includeQueuedPicks } from './queued-picks';

const CONSUMPTION = createDocument({ kind: 'consumption', lines: [{ maxQty: '2' }, { maxQty: '0' }] });
const createPick = (line = {}, inPosting = true) =>
  createPendingDocument({ kind: 'prodPick', lines: [line] }, [{ qty: '1' }], inPosting);

test("a queued pick of a box of 12 raises the component's caps, line by line", () => {
  const { lines } = includeQueuedPicks(CONSUMPTION, [createPick({ uom: 'BOX', qtyPerUom: '12' })]);
  expect(lines.map(({ maxQty }) => maxQty)).toEqual(['10', '4']);
});

test.each([
  ['that is not queued yet', createPick({}, false)],
  ['for another production order', createPick({ sourceNo: 'DOC-9' })],
  ['of another item', createPick({ itemNo: 'B' })],
])('a pick %s changes nothing', (_, pick) => {
  expect(includeQueuedPicks(CONSUMPTION, [pick])).toBe(CONSUMPTION);
});
