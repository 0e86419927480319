import { expect, test } from 'vitest';
import { parseFilter } from './odata-query';

const FIELD_NAMES = ['locationCode', 'itemNo'];

test('parses equality terms with doubled quotes', () => {
  expect(parseFilter("locationCode eq 'A''B' and itemNo eq 'C and D'", FIELD_NAMES)).toEqual({
    locationCode: "A'B",
    itemNo: 'C and D',
  });
});

test.each([
  ["itemNo eq 'A'B'", 'Syntax error'],
  ["itemNo eq 'A' or locationCode eq 'B'", 'Syntax error'],
  ["lotNo eq 'A'", "property named 'lotNo'"],
  ['itemNo eq 5d1c8f0e-6b7a-4c39-9e42-0a8f3b7d2c11', 'incompatible types'],
  ["locationCode eq 'ABCDEFGHIJK'", 'The length of the string is 11'],
])('refuses %s', (expression, expectedText) => {
  expect(() => parseFilter(expression, FIELD_NAMES)).toThrow(expectedText);
});
