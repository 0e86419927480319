import { describe, expect, test } from 'vitest';
import { GTIN, OTHER_USER_ID, PALLET_1, TRACKED, USER_ID } from '../test/fixtures';
import { startEngine } from './test/driver';

const UNDO = { type: 'undo' };
const startPartialEntry = () =>
  startEngine({ hasBins: true, lines: [TRACKED] }).scanCodes('B1', `(01)${GTIN.A}(17)281231(10)L1`);

describe('reopening a step', () => {
  test.each(['bin', 'item', 'lot', 'expiry'])('makes the %s step current', (step) => {
    expect(startPartialEntry().submitInput({ type: 'reopenStep', step }).step).toBe(step);
  });

  test("keeps the other steps' values", () => {
    const engine = startPartialEntry().submitInput({ type: 'reopenStep', step: 'lot' }).enterText('L7', '4');
    expect(engine.captures).toMatchObject([{ binCode: 'B1', lotNo: 'L7', expiryDate: '2028-12-31', typed: true }]);
  });

  test('lets a barcode replace the values that come with it', () => {
    const engine = startPartialEntry().submitInput({ type: 'reopenStep', step: 'lot' }).scanCodes('(17)290630(10)L2');
    expect(engine.entry).toMatchObject({ lotNo: 'L2', expiryDate: '2029-06-30' });
  });

  test('a typed value that a scan replaces no longer marks the entry', () => {
    const engine = startEngine().enterText('A').submitInput({ type: 'reopenStep', step: 'item' });
    expect(engine.scanCodes('A').enterText('4').captures).toMatchObject([{ typed: false }]);
  });

  test("the quantity step drops the label's quantity, so that another can be typed", () => {
    const engine = startEngine({ lines: [{ lotTracked: true }] }).scanCodes(`(02)${GTIN.A}(37)8`);
    engine.submitInput({ type: 'reopenStep', step: 'quantity' }).scanCodes('L1').enterText('7');
    expect(engine.captures).toMatchObject([{ qty: '7' }]);
  });
});

test('clearing the entry starts again in the same bin', () => {
  const engine = startPartialEntry().submitInput({ type: 'clearEntry' });
  expect([engine.step, engine.entry.binCode, engine.entry.lotNo]).toEqual(['item', 'B1', null]);
});

describe('Undo', () => {
  const lines = [{}, { itemNo: 'B' }];

  test('removes only the last entry', () => {
    const engine = startEngine().scanCodes('A').enterText('3').scanCodes('A').enterText('4').submitInput(UNDO);
    expect(engine.captures).toMatchObject([{ qty: '3' }]);
  });

  test('cannot be repeated', () => {
    const engine = startEngine({ captures: [{}] })
      .scanCodes('A')
      .enterText('4')
      .submitInput(UNDO)
      .submitInput(UNDO);
    expect([engine.feedback.code, engine.captures.length]).toEqual(['notApplicable', 1]);
  });

  test('removes every part of a split label', () => {
    expect(
      startEngine({ lines: [{}, {}] })
        .scanCodes(`(02)${GTIN.A}(37)16`)
        .submitInput(UNDO).captures,
    ).toEqual([]);
  });

  test("returns to the entry's line", () => {
    expect(startEngine({ lines }).scanCodes('A').enterText('10').submitInput(UNDO).line.id).toBe('line-1');
  });

  test('keeps an entry in progress on the next line', () => {
    const engine = startEngine({ lines }).scanCodes('A').enterText('10').scanCodes('B').submitInput(UNDO);
    expect([engine.line.id, engine.step]).toEqual(['line-2', 'quantity']);
  });

  test('makes the stock available again', () => {
    const engine = startEngine({ kind: 'prodPick', stock: [{ qty: '6' }] })
      .scanCodes('A')
      .enterText('6')
      .submitInput(UNDO);
    expect(engine.scanCodes('A').suggestedQty).toBe('6');
  });

  test("is refused for another operator's entry", () => {
    const engine = startEngine().scanCodes('A').enterText('4');
    engine.user = { id: OTHER_USER_ID, role: 'operator' };
    expect(engine.submitInput(UNDO).feedback.code).toBe('notOwnEntry');
  });
});

describe('changing the last quantity', () => {
  const CHANGE = { type: 'changeLastQuantity' };

  test("keeps the label's other values, on the entry's own line", () => {
    const engine = startEngine({ hasBins: true, lines: [TRACKED, { itemNo: 'B' }] });
    engine.scanCodes('B2', `(00)${PALLET_1}(02)${GTIN.A}(17)281231(37)10(10)L1`).submitInput(CHANGE).enterText('9');
    expect(engine.captures).toMatchObject([
      { lineId: 'line-1', binCode: 'B2', lotNo: 'L1', expiryDate: '2028-12-31', palletId: PALLET_1, qty: '9' },
    ]);
  });

  test('names the previous quantity', () => {
    const engine = startEngine().scanCodes(`(02)${GTIN.A}(37)4`).submitInput(CHANGE);
    expect(engine.feedback).toMatchObject({ code: 'quantityReopened', qty: '4' });
  });

  test("does not suggest the line's remainder", () => {
    expect(startEngine().scanCodes(`(02)${GTIN.A}(37)4`).submitInput(CHANGE).suggestedQty).toBeNull();
  });

  test('leaves the suggestion of the next entry', () => {
    const engine = startEngine().scanCodes(`(02)${GTIN.A}(37)4`).submitInput(CHANGE).enterText('3').scanCodes('A');
    expect(engine.suggestedQty).toBe('7');
  });

  test('never discards an entry in progress', () => {
    expect(startEngine().scanCodes(`(02)${GTIN.A}(37)4`, 'A').submitInput(CHANGE).outcome.change).toBeNull();
  });
});

describe('deleting a capture', () => {
  const deleteFirstCapture = (engine) =>
    engine.submitInput({ type: 'deleteCapture', captureId: engine.captures[0].id });

  test.each([
    ['an operator deletes their own', 'operator', USER_ID, 0],
    ["an operator cannot delete another's", 'operator', OTHER_USER_ID, 1],
    ["a supervisor deletes anyone's", 'supervisor', OTHER_USER_ID, 0],
  ])('%s', (_, role, userId, expectedCount) => {
    const engine = startEngine({ captures: [{ userId }] });
    engine.user = { id: USER_ID, role };
    expect(deleteFirstCapture(engine).captures).toHaveLength(expectedCount);
  });

  test('from a complete document gives its line the focus', () => {
    const engine = startEngine({ lines: [{}, { itemNo: 'B' }] }).scanCodes(
      `(02)${GTIN.A}(37)10`,
      `(02)${GTIN.B}(37)10`,
    );
    expect(deleteFirstCapture(engine).line.id).toBe('line-1');
  });
});
