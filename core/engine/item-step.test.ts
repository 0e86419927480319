import { describe, expect, test } from 'vitest';
import { GTIN, PALLET_1, TRACKED } from '../test/fixtures';
import { startEngine } from './test/driver';

const TWO_ITEMS = [{}, { itemNo: 'B' }];

describe('matching', () => {
  test.each([
    ['the item number', 'A'],
    ['the item number in lower case', 'a'],
    ['an EAN-13', GTIN.A.slice(1)],
    ['a GTIN-14 of an item stored with 13 digits', GTIN.A],
    ['a cross-reference', 'vendor-a'],
    ['AI 01', `(01)${GTIN.A}`],
    ['AI 02', `(02)${GTIN.A}`],
  ])('%s fills the item step', (_, code) => {
    expect(startEngine().scanCodes(code).step).toBe('quantity');
  });

  test('the item number matches before the catalog has the item', () => {
    expect(startEngine({ lines: [{ itemNo: 'NEW' }] }).scanCodes('NEW').step).toBe('quantity');
  });

  test('a GTIN typed in its printed groups matches', () => {
    expect(startEngine().enterText(GTIN.A.slice(1).replace(/^(.)(.{6})/, '$1 $2 ')).step).toBe('quantity');
  });

  test("the item's own GTIN fits a line with a variant", () => {
    expect(startEngine({ lines: [{ variantCode: 'BLUE' }] }).scanCodes(GTIN.A).step).toBe('quantity');
  });

  test("another variant's code is refused", () => {
    const engine = startEngine({ lines: [{ variantCode: 'BLUE' }] }).scanCodes(GTIN.A_RED);
    expect(engine.feedback).toMatchObject({ code: 'wrongVariant', itemNo: 'A', variantCode: 'BLUE' });
  });

  test('a barcode that the parser refuses gives its reason', () => {
    expect(startEngine().scanCodes(`(01)${GTIN.A}(17)271301`).feedback).toMatchObject({
      code: 'unreadable',
      reason: 'bad-date',
    });
  });
});

describe('a wrong item', () => {
  test.each([
    ['bin', []],
    ['item', ['B1']],
    ['lot', ['B1', 'A']],
    ['expiry', ['B1', 'A', 'L1']],
    ['pallet', ['B1', 'A', 'L1', '281231']],
    ['quantity', ['B1', 'A', 'L1', '281231', PALLET_1]],
  ])('is refused at the %s step and changes nothing', (step, codes) => {
    const engine = startEngine({ kind: 'output', hasBins: true, lines: [TRACKED] }).scanCodes(...codes);
    expect(engine.step).toBe(step);
    for (const code of ['B', GTIN.B, `(01)${GTIN.B}(10)L9`, GTIN.UNKNOWN]) {
      expect(engine.scanCodes(code).outcome).toMatchObject({
        change: null,
        feedback: { code: 'wrongItem', itemNo: 'A' },
      });
    }
  });

  test('offers the line that still takes it', () => {
    expect(startEngine({ lines: TWO_ITEMS }).scanCodes('B').feedback.otherLine).toEqual({
      lineId: 'line-2',
      itemNo: 'B',
    });
  });

  test('offers no line that is full', () => {
    const engine = startEngine({ lines: TWO_ITEMS, captures: [{ lineId: 'line-2', qty: '10' }] });
    expect(engine.scanCodes('B').feedback.otherLine).toBeNull();
  });

  test('is looked up in the background if the device does not know the code', () => {
    expect(startEngine().scanCodes(`(01)${GTIN.UNKNOWN}`).outcome.unknownItemCode).toBe(GTIN.UNKNOWN);
  });

  test('is not looked up if the device knows the code', () => {
    expect(startEngine().scanCodes(GTIN.B).outcome.unknownItemCode).toBeUndefined();
  });
});

describe('anyLineOrder', () => {
  const startInAnyOrder = (lines) => startEngine({ lines, settings: { anyLineOrder: true } });

  test("another line's label is recorded on that line", () => {
    expect(startInAnyOrder(TWO_ITEMS).scanCodes(`(02)${GTIN.B}(37)4`).captures).toMatchObject([
      { lineId: 'line-2', qty: '4' },
    ]);
  });

  test('barcodes scanned before the item follow it to its line', () => {
    const engine = startInAnyOrder([TRACKED, { ...TRACKED, itemNo: 'B' }]);
    engine.scanCodes('(17)281231(10)L1', `(02)${GTIN.B}(37)4`);
    expect(engine.captures).toMatchObject([{ lineId: 'line-2', lotNo: 'L1' }]);
  });

  test("a full line's item is refused with that line's limit", () => {
    const engine = startInAnyOrder(TWO_ITEMS).scanCodes(`(02)${GTIN.B}(37)10`, 'B');
    expect([engine.feedback.code, engine.line.id]).toEqual(['overLimit', 'line-1']);
  });

  test('an entry that has its item is not abandoned', () => {
    expect(startInAnyOrder(TWO_ITEMS).scanCodes('A', 'B').feedback.code).toBe('wrongItem');
  });
});

describe('an unsupported line', () => {
  const lines = [{ unsupported: 'serialTracked' }, { itemNo: 'B' }];

  test('does not get the focus by itself', () => {
    expect(startEngine({ lines }).line.id).toBe('line-2');
  });

  test.each(['A', 'B1', 'unknown'])('refuses the scan %s with its reason', (code) => {
    const engine = startEngine({ lines, hasBins: true }).submitInput({ type: 'goToLine', lineId: 'line-1' });
    expect(engine.scanCodes(code).feedback).toMatchObject({ code: 'lineUnsupported', reason: 'serialTracked' });
  });
});
