import { expect, test } from 'vitest';
import { buildDailyCounts } from './daily-counts';

test('fills days and flows without postings with 0, across a year boundary', () => {
  const rows = [
    { date: '2026-12-31', kind: 'receive' as const, postings: 2 },
    { date: '2027-01-02', kind: 'ship' as const, postings: 5 },
  ];
  expect(buildDailyCounts(rows, '2026-12-31', 3)).toEqual([
    { date: '2026-12-31', counts: [2, 0, 0, 0, 0] },
    { date: '2027-01-01', counts: [0, 0, 0, 0, 0] },
    { date: '2027-01-02', counts: [0, 0, 0, 0, 5] },
  ]);
});
