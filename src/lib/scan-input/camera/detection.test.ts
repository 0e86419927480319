import { GS } from '@dockbeam/core/barcode/barcode';
import { parseBarcode } from '@dockbeam/core/barcode/parse';
import { expect, test } from 'vitest';
import { toDetection } from './detection';

const VIEW_SIZE = { width: 400, height: 800 };
const ELEMENT_STRING = `010952123454321310L1${GS}17281231`;

const parseFields = (result) => parseBarcode(toDetection(result, VIEW_SIZE).text, '2027-01-07').fields;

test.each([
  ['GS1-128 on Android', { type: 'code128', raw: `]C1${ELEMENT_STRING}`, data: ELEMENT_STRING.replace(GS, '') }],
  ['DataMatrix on Android', { type: 'datamatrix', raw: GS + ELEMENT_STRING, data: ELEMENT_STRING.replace(GS, '') }],
  ['QR on Android', { type: 'qr', raw: ELEMENT_STRING, data: 'null' }],
  ['a missing raw value on Android', { type: 'code128', raw: 'null', data: ELEMENT_STRING }],
  ['unmarked text on iOS', { type: 'code128', data: ELEMENT_STRING }],
])('reads the same fields from %s', (_, result) => {
  expect(parseFields(result)).toEqual({ gtin: '09521234543213', lot: 'L1', expiry: '2028-12-31' });
});

test('reads the unmarked date and lot barcode of a pallet label on iOS', () => {
  expect(parseFields({ type: 'code128', data: '1728123110L1' })).toEqual({ expiry: '2028-12-31', lot: 'L1' });
});

test.each([
  ['a lot that starts with 10', { data: '10D9T' }],
  ['a lot that starts with 17 and a date', { data: '17311205X' }],
  ['a Code 128 that Android did not mark as GS1', { raw: '1728123110L1' }],
])('leaves %s as plain text', (_, values) => expect(parseFields({ type: 'code128', ...values })).toEqual({}));

test('ignores a result with no value', () => {
  expect(toDetection({ type: 'qr', raw: 'null', data: 'null' }, VIEW_SIZE)).toBeNull();
});

test.each([
  ['upc_a', '614141332953'],
  ['ean13', '614141332953'],
  ['ean13', '0614141332953'],
])('pads a UPC-A reported as %s %s to 14 digits', (type, data) => {
  expect(parseFields({ type, data })).toEqual({ gtin: '00614141332953' });
});

test('expands a UPC-E whose digits are also a valid EAN-8', () => {
  expect(parseFields({ type: 'upc_e', data: '01234565' })).toEqual({ gtin: '00012345000065' });
  expect(parseFields({ type: 'ean8', data: '01234565' })).toEqual({ gtin: '00000001234565' });
});

test('measures the distance from the centre of the barcode to the centre of the view', () => {
  const bounds = { origin: { x: 180, y: 420 }, size: { width: 100, height: 40 } };
  expect(toDetection({ type: 'qr', data: 'A', bounds }, VIEW_SIZE).distance).toBe(50);
});

test('ranks a barcode with empty bounds last', () => {
  const bounds = { origin: { x: 0, y: 0 }, size: { width: 0, height: 0 } };
  expect(toDetection({ type: 'qr', data: 'A', bounds }, VIEW_SIZE).distance).toBe(Number.MAX_VALUE);
});
