import { expect, test } from 'vitest';
import { calculateProgress } from './line-totals';

test("progress counts no more than each line's expected quantity", () => {
  const lines = [
    { expectedQty: '10', doneQty: '11' },
    { expectedQty: '30', doneQty: '10' },
  ];
  expect(calculateProgress(lines)).toBe(0.5);
});

test('progress adds decimals exactly', () => {
  const lines = [
    { expectedQty: '0.3', doneQty: '0.1' },
    { expectedQty: '0.3', doneQty: '0.2' },
  ];
  expect(calculateProgress(lines)).toBe(0.5);
});

test('progress is 0 where nothing is expected', () => {
  expect(calculateProgress([])).toBe(0);
});
