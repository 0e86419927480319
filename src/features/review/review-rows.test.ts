import { expect, test } from 'vitest';
import { buildReviewRows } from './review-rows';

test('entries follow their line, and lines without entries come last', () => {
  const lineViews = ['line-1', 'line-2', 'line-3'].map((id) => ({ line: { id } }));
  const createEntry = (id, lineId) => ({ capture: { id }, line: { id: lineId } });
  const entries = [createEntry('a', 'line-3'), createEntry('b', 'line-2'), createEntry('c', 'line-3')];

  const rowKeys = buildReviewRows(lineViews, entries).map(({ key }) => key);

  expect(rowKeys).toEqual(['line-2', 'b', 'line-3', 'a', 'c', 'line-1']);
});
