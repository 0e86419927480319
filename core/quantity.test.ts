import { describe, expect, test } from 'vitest';
import { addPercentage, floorToMultiple, parseTypedQuantity, roundToMultiple, sum } from './quantity';

test('sums are exact and have no trailing zeros', () => {
  expect(sum(['0.1', '0.2', '0.7'])).toBe('1');
});

describe('addPercentage', () => {
  test('is exact where floats are not', () => {
    expect(addPercentage('100', 15)).toBe('115');
  });

  test('rounds down at the fifth decimal place', () => {
    expect(addPercentage('0.00005', 19)).toBe('0.00005');
  });
});

test('floorToMultiple rounds down', () => {
  expect(floorToMultiple('2.74', '0.25')).toBe('2.5');
});

test('roundToMultiple rounds to the nearest multiple', () => {
  expect(roundToMultiple('2.74', '0.25')).toBe('2.75');
});

describe('parseTypedQuantity', () => {
  test.each([
    ['1.5', '1.5'],
    ['1,5', '1.5'],
    [' 007 ', '7'],
    [',5', '0.5'],
    ['5.', '5'],
    ['2.500000', '2.5'],
    ['-3', '-3'],
  ])('reads "%s" as %s', (text, expected) => {
    expect(parseTypedQuantity(text)).toBe(expected);
  });

  test.each(['', '.', '1,000.5', '1 000', '1e3', '0.000001', '12 kg', '9'.repeat(13)])('refuses "%s"', (text) => {
    expect(parseTypedQuantity(text)).toBeNull();
  });
});
