import { describe, expect, test } from 'vitest';
import { LIMITS } from '../limits';
import {
  createPalletRecord,
  DEVICE_ID,
  FLOUR_LINE,
  GTIN,
  NOON,
  PALLET_1,
  PALLET_2,
  TODAY,
  USER_ID,
} from '../test/fixtures';
import { startEngine } from './test/driver';

const startAtQuantityStep = (scenario = {}) =>
  startEngine({
    stock: [{ qty: '1000' }],
    ...scenario,
    settings: { palletOptional: true, ...scenario.settings },
  }).scanCodes('A');

describe('a typed quantity', () => {
  test('records the entry with its author, device and time', () => {
    expect(startAtQuantityStep().enterText('4').captures).toMatchObject([
      {
        lineId: 'line-1',
        qty: '4',
        userId: USER_ID,
        deviceId: DEVICE_ID,
        scannedAt: NOON.toISOString(),
        scanDate: TODAY,
      },
    ]);
  });

  test('does not mark the entry as typed', () => {
    expect(startAtQuantityStep().enterText('1,5').captures).toMatchObject([{ qty: '1.5', typed: false }]);
  });

  test.each([
    ['0', 'quantityNotPositive'],
    ['-1', 'quantityNotPositive'],
    ['1.000001', 'invalidQuantity'],
    ['four', 'invalidQuantity'],
    ['', 'stepExpected'],
  ])('"%s" is refused with %s', (text, code) => {
    expect(startAtQuantityStep().enterText(text).outcome).toMatchObject({ change: null, feedback: { code } });
  });

  test("must be a multiple of the unit's precision", () => {
    const engine = startAtQuantityStep({ lines: [{ qtyPrecision: '1' }] }).enterText('1.5');
    expect(engine.feedback).toMatchObject({ code: 'notMultiple', precisionQty: '1' });
  });
});

describe('a barcode is never a quantity', () => {
  const LARGE_QTY_SCENARIO = { lines: [{ expectedQty: '99999999999999' }] };

  test.each(['4', 'A', GTIN.A])('the scan %s asks for the quantity', (code) => {
    expect(startAtQuantityStep().scanCodes(code).outcome).toMatchObject({
      change: null,
      feedback: { code: 'stepExpected', step: 'quantity' },
    });
  });

  test.each([GTIN.A.slice(1), '12345678'])('%s in the quantity field records nothing', (text) => {
    expect(startAtQuantityStep(LARGE_QTY_SCENARIO).enterText(text).captures).toEqual([]);
  });

  test("another item's barcode in the quantity field is a wrong item", () => {
    expect(startAtQuantityStep(LARGE_QTY_SCENARIO).enterText(GTIN.B).feedback.code).toBe('wrongItem');
  });
});

describe('the line limit', () => {
  const settings = { overReceiptPct: 10, productionTolerancePct: 20 };

  describe.each([
    ['receive', '11'],
    ['prodPick', '10'],
    ['consumption', '12'],
    ['output', '12'],
    ['ship', '10'],
  ])('of 10 on %s', (kind, limitQty) => {
    test(`accepts ${limitQty}`, () => {
      expect(startAtQuantityStep({ kind, settings }).enterText(limitQty).captures).toMatchObject([{ qty: limitQty }]);
    });

    test('refuses more, naming the limit', () => {
      expect(startAtQuantityStep({ kind, settings }).enterText(`${limitQty}.00001`).feedback).toMatchObject({
        code: 'overLimit',
        limitQty,
      });
    });
  });

  test('counts what is already recorded', () => {
    const engine = startAtQuantityStep({ captures: [{ qty: '7' }] }).enterText('4');
    expect(engine.feedback).toMatchObject({ code: 'overLimit', limitQty: '10', remainingQty: '3' });
  });

  test('refuses the item scan once the line is full', () => {
    expect(startAtQuantityStep({ captures: [{ qty: '10' }] }).feedback).toMatchObject({
      code: 'overLimit',
      remainingQty: '0',
    });
  });

  test('a document takes no more entries than one posting holds', () => {
    const captures = Array(LIMITS.entriesPerPosting).fill({ qty: '0.0001' });
    expect(startAtQuantityStep({ captures }).enterText('1').feedback.code).toBe('tooManyEntries');
  });
});

describe("a label's quantity", () => {
  const flourLines = [{ ...FLOUR_LINE, expectedQty: '500' }];

  test.each([
    ['AI 37', [{}], `(02)${GTIN.A}(37)4`, '4'],
    ['AI 30', [{}], `(01)${GTIN.A}(30)4`, '4'],
    ['AI 310n on a line kept by weight', flourLines, `(01)${GTIN.FLOUR}(3102)012345`, '123.45'],
    ['AI 320n, converted', flourLines, `(01)${GTIN.FLOUR}(3200)000100`, '45.35924'],
    ['the weight rather than the count', flourLines, `(02)${GTIN.FLOUR_BAG}(3101)002485(37)10`, '248.5'],
    ['the count on a line not kept by weight', [{}], `(02)${GTIN.A}(3101)002485(37)4`, '4'],
    ["pieces, converted to the line's boxes", [{ uom: 'BOX', qtyPerUom: '12' }], `(02)${GTIN.A}(37)36`, '3'],
  ])('records the entry in one scan: %s', (_, lines, label, qty) => {
    expect(startEngine({ lines }).scanCodes(label).captures).toMatchObject([{ qty }]);
  });

  test("in cases is converted to the line's unit, and says so", () => {
    expect(startEngine({ lines: [{ expectedQty: '48' }] }).scanCodes(`(02)${GTIN.A_BOX}(37)2`).feedback).toEqual({
      severity: 'success',
      code: 'recordedConverted',
      scannedQty: '2',
      scannedUom: 'BOX',
      qty: '24',
      uom: 'PCS',
    });
  });

  test.each([`(01)${GTIN.A}(3102)012345`, `(02)${GTIN.A}(37)0000`])('%s has none for this line', (label) => {
    expect(startEngine().scanCodes(label).suggestedQty).toBe('10');
  });

  test('above the limit is refused before the other steps are scanned', () => {
    const { outcome } = startEngine({ lines: [{ lotTracked: true }] }).scanCodes(`(02)${GTIN.A}(37)11`);
    expect(outcome).toMatchObject({ change: null, feedback: { code: 'overLimit' } });
  });
});

describe('the suggestion', () => {
  test('on Receive is the remainder, which one tap records', () => {
    expect(startAtQuantityStep({ captures: [{ qty: '3' }] }).acceptSuggestion().captures[1].qty).toBe('7');
  });

  test.each([
    ['remainder', '50', '20', '10'],
    ['label', '50', '8', '8'],
    ['stock', '6', '8', '6'],
  ])('outbound is the least of remainder, label and stock: the %s', (_, stockQty, count, expectedQty) => {
    const engine = startEngine({ kind: 'prodPick', stock: [{ qty: stockQty }] }).scanCodes(`(02)${GTIN.A}(37)${count}`);
    expect([engine.suggestedQty, engine.captures]).toEqual([expectedQty, []]);
  });

  test('outbound counts only whole units of stock', () => {
    const lines = [{ uom: 'BOX', qtyPerUom: '12', qtyPrecision: '1' }];
    expect(startAtQuantityStep({ kind: 'prodPick', lines, stock: [{ qty: '30' }] }).suggestedQty).toBe('2');
  });

  test('never exceeds what the ERP takes now', () => {
    expect(startAtQuantityStep({ kind: 'consumption', lines: [{ maxQty: '4' }] }).suggestedQty).toBe('4');
  });

  test('on Output is none at first', () => {
    expect(startEngine({ kind: 'output' }).scanCodes('A', PALLET_1).suggestedQty).toBeNull();
  });

  test("on Output is then the previous pallet's", () => {
    expect(
      startEngine({ kind: 'output' }).scanCodes('A', PALLET_1).enterText('3').scanCodes('A', PALLET_2).suggestedQty,
    ).toBe('3');
  });

  test('on Output survives posting the previous pallet', () => {
    const pallets = [createPalletRecord(PALLET_1, { documentId: 'document-1', qty: '3' })];
    expect(startEngine({ kind: 'output', pallets }).scanCodes('A', PALLET_2).suggestedQty).toBe('3');
  });

  test('cannot be accepted before the quantity step', () => {
    expect(startEngine().acceptSuggestion().outcome).toMatchObject({ change: null, feedback: { step: 'item' } });
  });
});

describe('an item on two lines', () => {
  const lines = [{}, { itemNo: 'B' }, {}];

  test('fills the line in focus', () => {
    const engine = startEngine({ lines }).submitInput({ type: 'goToLine', lineId: 'line-3' });
    expect(engine.scanCodes(`(02)${GTIN.A}(37)4`).captures).toMatchObject([{ lineId: 'line-3' }]);
  });

  test('a label that covers both is split, visibly', () => {
    const { captures, feedback } = startEngine({ lines }).scanCodes(`(02)${GTIN.A}(37)16`);
    expect(captures).toMatchObject([
      { lineId: 'line-1', qty: '10', splitFrom: null },
      { lineId: 'line-3', qty: '6', splitFrom: captures[0].id },
    ]);
    expect(feedback).toMatchObject({ code: 'recordedSplit', qty: '16', lineCount: 2 });
  });

  test('tolerance is used only once both are full', () => {
    const { captures } = startEngine({ lines, settings: { overReceiptPct: 20 } }).scanCodes(`(02)${GTIN.A}(37)21`);
    expect(captures.map(({ qty }) => qty)).toEqual(['11', '10']);
  });

  test("each part is in its own line's unit", () => {
    const { captures } = startEngine({ lines: [{}, { uom: 'BOX', qtyPerUom: '12' }] }).scanCodes(`(02)${GTIN.A}(37)34`);
    expect(captures.map(({ qty }) => qty)).toEqual(['10', '2']);
  });

  test('a label that exceeds both names their combined limit', () => {
    expect(startEngine({ lines }).scanCodes(`(02)${GTIN.A}(37)21`).feedback).toMatchObject({
      code: 'overLimit',
      limitQty: '20',
    });
  });

  test('a typed quantity without a label is not split', () => {
    expect(startAtQuantityStep({ lines }).enterText('16').feedback).toMatchObject({
      code: 'overLimit',
      limitQty: '10',
    });
  });

  test("an outbound label that exceeds both is suggested the focused line's remainder", () => {
    expect(startEngine({ kind: 'prodPick', lines, stock: [{}] }).scanCodes(`(02)${GTIN.A}(37)40`).suggestedQty).toBe(
      '10',
    );
  });

  test('an outbound label that covers both is suggested whole', () => {
    const engine = startEngine({ kind: 'prodPick', lines, stock: [{}] }).scanCodes(`(02)${GTIN.A}(37)16`);
    expect(engine.acceptSuggestion().captures.map(({ qty }) => qty)).toEqual(['10', '6']);
  });
});
