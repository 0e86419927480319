import { expect, test } from 'vitest';
import { expandUpcE, isSscc, makeSscc, ssccCapacity, toGtin14 } from './keys';

test.each(['9521234543214', '952123454', 'ABCDEFGH', ''])('toGtin14 returns null for %j', (text) => {
  expect(toGtin14(text)).toBeNull();
});

test.each([
  ['04252614', '00042100005264'],
  ['01234531', '00012300000451'],
  ['01234543', '00012340000053'],
  ['01234565', '00012345000065'],
])('expandUpcE expands %s to %s', (upcE, gtin) => expect(expandUpcE(upcE)).toBe(gtin));

test.each([
  ['095212340000000013', true],
  ['095212340000000014', false],
  ['95212340000000013', false],
])('isSscc(%s) is %s', (text, expected) => expect(isSscc(text)).toBe(expected));

test('makeSscc puts the company prefix after the extension digit', () => {
  expect(makeSscc('9521234', 1)).toBe('095212340000000013');
});

test('makeSscc uses the extension digit for the highest serial numbers', () => {
  expect(makeSscc('952123456789', ssccCapacity('952123456789') - 1)).toMatch(/^99521234567899999\d$/);
});

test.each([-1, 0.5, 100_000])('makeSscc rejects serial %d for a 12-digit prefix', (serial) => {
  expect(() => makeSscc('952123456789', serial)).toThrow(RangeError);
});
