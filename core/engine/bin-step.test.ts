import { describe, expect, test } from 'vitest';
import { GTIN, TRACKED } from '../test/fixtures';
import { startEngine } from './test/driver';

const STOCK = [{ binCode: 'B1' }, { binCode: 'B2' }, { binCode: 'PROD' }, { itemNo: 'B', binCode: 'B1' }];
const startReceipt = (scenario = {}) => startEngine({ hasBins: true, lines: [{ binCode: 'B1' }], ...scenario });
const startPick = (scenario = {}) =>
  startEngine({
    kind: 'prodPick',
    hasBins: true,
    stock: STOCK,
    lines: [{ binCode: 'B1', toBinCode: 'PROD' }],
    ...scenario,
  });

describe('whether a bin is asked for', () => {
  test('the bin is the first step', () => {
    expect(startReceipt().step).toBe('bin');
  });

  test('a location without bins skips the step', () => {
    expect(startEngine({ hasBins: false }).step).toBe('item');
  });

  test("with bin scanning off, the entry gets the line's bin", () => {
    const engine = startReceipt({ settings: { requireBin: false } })
      .scanCodes('A')
      .enterText('4');
    expect(engine.captures).toMatchObject([{ binCode: 'B1' }]);
  });

  test('with bin scanning off, a line without a bin still asks for one', () => {
    expect(startReceipt({ settings: { requireBin: false }, lines: [{}] }).step).toBe('bin');
  });

  test('a label scanned before the bin is recorded once the bin follows', () => {
    const engine = startReceipt().scanCodes(`(02)${GTIN.A}(37)4`, 'B2');
    expect(engine.captures).toMatchObject([{ binCode: 'B2', qty: '4' }]);
  });
});

describe('receiving', () => {
  test('any bin of the location is accepted', () => {
    expect(startReceipt().scanCodes('B3').entry.binCode).toBe('B3');
  });

  test('a typed bin ignores case and outer spaces', () => {
    expect(startReceipt().enterText('  b3 ').entry.binCode).toBe('B3');
  });

  test('a code that is no bin is refused', () => {
    expect(startReceipt().scanCodes('B99').feedback).toMatchObject({ code: 'unknownBin' });
  });

  test('a blocked bin is refused', () => {
    expect(startReceipt().scanCodes('BLOCKED').feedback).toMatchObject({ code: 'binBlocked', binCode: 'BLOCKED' });
  });

  test("a line's blocked bin is refused even if it is never scanned", () => {
    const engine = startReceipt({ settings: { requireBin: false }, lines: [{ binCode: 'BLOCKED' }] });
    expect(engine.scanCodes('A').feedback).toMatchObject({ code: 'binBlocked' });
  });

  test('the bin stays selected on the next line', () => {
    const engine = startReceipt({ lines: [{ binCode: 'B1' }, { itemNo: 'B', binCode: 'B2' }] });
    engine.scanCodes('B3', 'A').enterText('10');
    expect([engine.line.itemNo, engine.entry.binCode, engine.step]).toEqual(['B', 'B3', 'item']);
  });

  test.each([
    ['item', []],
    ['lot', ['A']],
    ['expiry', ['A', 'L1']],
    ['quantity', ['A', 'L1', '281231']],
  ])('another bin replaces it at the %s step', (step, codes) => {
    const engine = startReceipt({ lines: [TRACKED] }).scanCodes('B1', ...codes, 'B2');
    expect([engine.step, engine.feedback]).toEqual([step, { severity: 'success', code: 'binChanged', binCode: 'B2' }]);
  });

  test('the selected bin scanned again adds nothing', () => {
    expect(startReceipt().scanCodes('B1', 'B1').feedback).toMatchObject({ code: 'stepExpected', step: 'item' });
  });
});

describe('other flows', () => {
  test.each(['prodPick', 'consumption', 'output', 'ship'])("%s refuses a bin other than the line's", (kind) => {
    expect(startPick({ kind }).scanCodes('B2').feedback).toMatchObject({ code: 'wrongBin', binCode: 'B1' });
  });

  test('a line without a bin accepts one that holds the item', () => {
    expect(startPick({ lines: [{}] }).scanCodes('B2').step).toBe('item');
  });

  test('a line without a bin refuses one that does not hold the item, and refreshes the stock', () => {
    const { outcome } = startPick({ lines: [{}] }).scanCodes('B3');
    expect(outcome).toMatchObject({ feedback: { code: 'binLacksItem', binCode: 'B3' }, staleStockItemNo: 'A' });
  });

  test('allowOtherBin takes from another bin that holds the item', () => {
    const engine = startPick({ settings: { allowOtherBin: true } })
      .scanCodes('B2', 'A')
      .acceptSuggestion();
    expect(engine.captures).toMatchObject([{ binCode: 'B2', qty: '10' }]);
  });

  test.each([
    ['allowOtherBin', { settings: { allowOtherBin: true } }],
    ['a line without a bin', { lines: [{ toBinCode: 'PROD' }] }],
    ['a line whose own bin it is', { lines: [{ binCode: 'PROD', toBinCode: 'PROD' }] }],
  ])("%s never takes from the pick's destination", (_, scenario) => {
    expect(startPick(scenario).scanCodes('PROD').feedback.code).toBe('binIsDestination');
  });

  test('a pick to a blocked destination is refused', () => {
    const engine = startPick({ lines: [{ binCode: 'B1', toBinCode: 'BLOCKED' }] }).scanCodes('B1');
    expect(engine.feedback).toMatchObject({ code: 'binBlocked', binCode: 'BLOCKED' });
  });

  test('allowOtherBin does not apply to output', () => {
    expect(startPick({ kind: 'output', settings: { allowOtherBin: true } }).scanCodes('B2').feedback.code).toBe(
      'wrongBin',
    );
  });

  test.each([
    ['stays selected while the next line has the same one', 'B1', 'item'],
    ['is asked for again where the next line has another', 'B2', 'bin'],
  ])('an outbound bin %s', (_, nextBinCode, expectedStep) => {
    const engine = startPick({ lines: [{ binCode: 'B1' }, { itemNo: 'B', binCode: nextBinCode }] });
    expect(engine.scanCodes('B1', 'A').acceptSuggestion().step).toBe(expectedStep);
  });

  test("with anyLineOrder, another line's bin goes to that line", () => {
    const engine = startPick({ settings: { anyLineOrder: true }, lines: [{ binCode: 'B1' }, { binCode: 'B2' }] });
    engine.scanCodes('B2');
    expect([engine.line.id, engine.step]).toEqual(['line-2', 'item']);
  });
});

describe('binScanAcceptsQty', () => {
  const lines = [
    { binCode: 'B1', toBinCode: 'PROD' },
    { binCode: 'B2', toBinCode: 'PROD' },
  ];
  const startAtQuantity = (settings = {}, scenario = {}) =>
    startPick({ lines, settings: { binScanAcceptsQty: true, ...settings }, ...scenario }).scanCodes('B1', 'A');

  test('the next bin records the suggestion and is selected for the next line', () => {
    const engine = startAtQuantity().scanCodes('B2');
    expect(engine.captures).toMatchObject([{ lineId: 'line-1', binCode: 'B1', qty: '10' }]);
    expect([engine.line.id, engine.step]).toEqual(['line-2', 'item']);
  });

  test('a wrong next bin records nothing', () => {
    const engine = startAtQuantity().scanCodes('B3');
    expect(engine.outcome).toMatchObject({ change: null, feedback: { code: 'wrongBin', binCode: 'B2' } });
  });

  test('the destination bin accepts the last line', () => {
    expect(startAtQuantity().scanCodes('B2', 'A', 'PROD').worksheet.openLineCount).toBe(0);
  });

  test('with anyLineOrder, the next bin may belong to any open line', () => {
    const engine = startAtQuantity({ anyLineOrder: true }, { lines: [...lines, { binCode: 'B3' }] }).scanCodes('B3');
    expect([engine.captures.length, engine.line.id]).toEqual([1, 'line-3']);
  });

  test('is off by default', () => {
    expect(startAtQuantity({ binScanAcceptsQty: false }).scanCodes('B2').captures).toEqual([]);
  });

  test('does not apply to consumption', () => {
    expect(startAtQuantity({}, { kind: 'consumption' }).scanCodes('B2').captures).toEqual([]);
  });
});
