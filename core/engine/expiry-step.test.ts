import { describe, expect, test } from 'vitest';
import { createPendingDocument, GTIN, TRACKED } from '../test/fixtures';
import { startEngine } from './test/driver';

const startAtExpiryStep = (scenario = {}) => startEngine({ lines: [TRACKED], ...scenario }).scanCodes('A', 'L1');

describe('whether a date is asked for', () => {
  test.each([
    [false, false, 'quantity'],
    [true, false, 'expiry'],
    [false, true, 'expiry'],
  ])('expiryTracked %s and requireExpiry %s lead to the %s step', (expiryTracked, requireExpiry, expectedStep) => {
    expect(startEngine({ lines: [{ expiryTracked }], settings: { requireExpiry } }).scanCodes('A').step).toBe(
      expectedStep,
    );
  });
});

describe('reading a date', () => {
  test.each([
    ['281231', '2028-12-31'],
    [' 2028-12-31 ', '2028-12-31'],
    ['280200', '2028-02-29'],
    ['270107', '2027-01-07'],
  ])('typed "%s" is %s', (text, expectedDate) => {
    expect(startAtExpiryStep().enterText(text).entry.expiryDate).toBe(expectedDate);
  });

  test.each([
    ['281231', '2028-12-31'],
    ['(15)280601', '2028-06-01'],
    ['(15)280601(17)281231', '2028-12-31'],
  ])('scanned %s is %s', (code, expectedDate) => {
    expect(startAtExpiryStep().scanCodes(code).entry.expiryDate).toBe(expectedDate);
  });

  test.each(['280230', '281301', '31/12/28', 'soon'])('"%s" is no date', (text) => {
    expect(startAtExpiryStep().enterText(text).feedback.code).toBe('invalidDate');
  });
});

describe('a past date', () => {
  const EXPIRED_LABEL = `(01)${GTIN.A}(17)261231(10)L1`;
  const scanExpiredLabel = (scenario = {}) => startEngine({ lines: [TRACKED], ...scenario }).scanCodes(EXPIRED_LABEL);

  test.each(['receive', 'output'])('typed on %s is refused and changes nothing', (kind) => {
    expect(startAtExpiryStep({ kind }).enterText('270106').outcome).toMatchObject({
      change: null,
      feedback: { code: 'expiryPast', expiryDate: '2027-01-06' },
    });
  });

  test("on a label still fills the label's fields, and stops at the expiry step", () => {
    const engine = scanExpiredLabel();
    expect(engine.entry).toMatchObject({ lotNo: 'L1', expiryDate: '2026-12-31' });
    expect([engine.step, engine.feedback.code, engine.feedback.severity]).toEqual(['expiry', 'expiryPast', 'error']);
  });

  test('is accepted until the end of its own day', () => {
    const engine = scanExpiredLabel({ now: new Date(2026, 11, 31, 23, 59) });
    expect([engine.step, engine.feedback]).toEqual(['quantity', null]);
  });

  test('keeps a label with a count from being recorded, even where no date is required', () => {
    const engine = startEngine().scanCodes(`(02)${GTIN.A}(17)261231(37)5`);
    expect([engine.step, engine.captures]).toEqual(['expiry', []]);
  });

  test('is refused again when the label is scanned again', () => {
    expect(scanExpiredLabel().scanCodes(EXPIRED_LABEL).feedback.code).toBe('expiryPast');
  });

  test('is corrected by typing another', () => {
    const engine = scanExpiredLabel().enterText('281231', '4');
    expect(engine.captures).toMatchObject([{ lotNo: 'L1', expiryDate: '2028-12-31', typed: true }]);
  });

  test('is replaced by the label of another lot', () => {
    const engine = scanExpiredLabel().scanCodes(`(02)${GTIN.A}(17)281231(37)5(10)L2`);
    expect(engine.captures).toMatchObject([{ lotNo: 'L2', expiryDate: '2028-12-31', qty: '5' }]);
  });
});

describe('a lot has one expiry date', () => {
  const knownLot = { lotNo: 'L1', expiryDate: '2028-06-30' };

  test.each([
    ['in stock', { stock: [knownLot] }],
    ['from another location', { stock: [{ ...knownLot, qty: '0' }] }],
    ['from this document', { captures: [knownLot] }],
    ['from another document on this device', { pendingDocuments: [createPendingDocument({}, [knownLot], false)] }],
  ])('another date is refused for a lot known %s', (_, scenario) => {
    expect(startAtExpiryStep(scenario).enterText('281231').feedback).toMatchObject({
      code: 'expiryMismatch',
      ...knownLot,
    });
  });

  test('a lot that the ERP has without a date is refused, because it takes none', () => {
    expect(startAtExpiryStep({ stock: [{ lotNo: 'L1' }] }).feedback).toMatchObject({
      code: 'lotHasNoExpiry',
      lotNo: 'L1',
    });
  });

  test('the same date is accepted', () => {
    expect(startAtExpiryStep({ stock: [knownLot] }).enterText('280630').step).toBe('quantity');
  });

  test.each([{ itemNo: 'B' }, { variantCode: 'RED' }])('the same lot number of %o is another lot', (goods) => {
    expect(startAtExpiryStep({ stock: [{ ...knownLot, ...goods }] }).enterText('281231').step).toBe('quantity');
  });
});
