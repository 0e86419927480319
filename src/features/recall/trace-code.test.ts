import { parseBarcode } from '@dockbeam/core/barcode/parse';
import { describe, expect, test } from 'vitest';
import { getScannedCode, getTypedCode } from './trace-code';

const SSCC = '106141411234567897';
const GTIN = '09506000134352';
const parseText = (text: string) => parseBarcode(text, '2027-01-07');

describe('getScannedCode', () => {
  test.each([
    ['an item label', `]C101${GTIN}10l1`, 'L1'],
    ['a pallet label', `]C100${SSCC}`, SSCC],
    ['a label with a lot and an SSCC', `]C100${SSCC}01${GTIN}10L1`, 'L1'],
    ['a plain lot barcode', 'batch-7', 'BATCH-7'],
    ['a numeric lot with a valid GTIN check digit', '96385074', '96385074'],
  ])('decodes %s', (_, text, expected) => {
    expect(getScannedCode(parseText(text))).toBe(expected);
  });

  test.each([
    ['a label with only a GTIN', `]C101${GTIN}`],
    ['a bad check digit', ']C100106141411234567890'],
    ['a staff badge', 'DBBADGE00112233445566778899AABB'],
  ])('rejects %s', (_, text) => {
    expect(getScannedCode(parseText(text))).toBeNull();
  });
});

describe('getTypedCode', () => {
  test.each([
    [' l1 ', 'L1'],
    ['000123', '000123'],
    ['10ABC', '10ABC'],
    ['1 0614141 123456789 7', SSCC],
    ['(00) 1 0614141 123456789 7', SSCC],
    [`00${SSCC}`, SSCC],
    [`(01)${GTIN}(10)L1`, 'L1'],
    ['(10) L1', 'L1'],
  ])('decodes %j as %s', (text, expected) => {
    expect(getTypedCode(parseText(text))).toBe(expected);
  });

  test.each(['  ', 'A'.repeat(101)])('rejects %j', (text) => {
    expect(getTypedCode(parseText(text))).toBeNull();
  });
});
