import { expect, test } from 'vitest';
import { describeFeedback } from './describe-feedback';

test.each([
  ['11', 'Too many: the limit is 11 KG'],
  ['2.5', 'Too many: the limit is 11 KG (2.5 left)'],
])('an exceeded limit of 11 with %s remaining', (remainingQty, expected) => {
  const feedback = { severity: 'error', code: 'overLimit', limitQty: '11', remainingQty, uom: 'KG' };
  expect(describeFeedback(feedback)).toBe(expected);
});
