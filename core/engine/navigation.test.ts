import { describe, expect, test } from 'vitest';
import { GTIN, TRACKED, USER_ID } from '../test/fixtures';
import { parseDraft } from './draft';
import { reconcileDraft } from './focus';
import { startEngine } from './test/driver';

const THREE_LINES = [{}, { itemNo: 'B' }, { itemNo: 'FLOUR' }];

describe('the focus', () => {
  test('starts on the first open line', () => {
    expect(startEngine({ lines: THREE_LINES, captures: [{ qty: '10' }] }).line.id).toBe('line-2');
  });

  test('stays on a line with a remainder', () => {
    expect(startEngine({ lines: THREE_LINES }).scanCodes('A').enterText('9').line.id).toBe('line-1');
  });

  test('moves from a complete line to the next open one', () => {
    const engine = startEngine({ lines: THREE_LINES, captures: [{ lineId: 'line-2', qty: '10' }] });
    expect(engine.scanCodes('A').enterText('10').line.id).toBe('line-3');
  });

  test('moves on once the ERP takes no more', () => {
    const engine = startEngine({ kind: 'consumption', stock: [{}], lines: [{ maxQty: '4' }, { itemNo: 'B' }] });
    expect(engine.scanCodes('A').enterText('4').line.id).toBe('line-2');
  });

  test('follows the bins outbound, with their numbers in numeric order', () => {
    const lines = [{ binCode: null }, { binCode: 'B10' }, { binCode: 'B2' }, { binCode: 'B1' }];
    const { worksheet } = startEngine({ kind: 'ship', hasBins: true, lines });
    expect(worksheet.lines.map(({ binCode }) => binCode)).toEqual(['B1', 'B2', 'B10', null]);
  });
});

test('a complete document still takes scans, on whichever line has tolerance left', () => {
  const engine = startEngine({ lines: [{}, { itemNo: 'B' }], settings: { overReceiptPct: 10 } });
  engine.scanCodes(`(02)${GTIN.A}(37)10`, `(02)${GTIN.B}(37)10`, `(02)${GTIN.A}(37)1`);
  expect(engine.captures[2]).toMatchObject({ lineId: 'line-1', qty: '1' });
});

describe('going to a line', () => {
  test('discards the entry in progress', () => {
    const engine = startEngine({ lines: THREE_LINES })
      .scanCodes('A')
      .submitInput({ type: 'goToLine', lineId: 'line-3' });
    expect([engine.line.id, engine.step]).toEqual(['line-3', 'item']);
  });

  test('keeps the entry if that line is in focus', () => {
    expect(startEngine().scanCodes('A').submitInput({ type: 'goToLine', lineId: 'line-1' }).step).toBe('quantity');
  });
});

describe('skipping a line', () => {
  test('returns to it after the others', () => {
    const engine = startEngine({ lines: [{}, { itemNo: 'B' }] }).submitInput({ type: 'skipLine' });
    expect(engine.scanCodes('B').enterText('10').line.id).toBe('line-1');
  });

  test('is refused for the last open line', () => {
    expect(startEngine().submitInput({ type: 'skipLine' }).feedback.code).toBe('noOtherOpenLine');
  });
});

describe('a short', () => {
  const reportShort = (lines) =>
    startEngine({ lines }).scanCodes('A').enterText('4').submitInput({ type: 'reportShort', reason: 'damaged' });

  test('is stored with its reason and author', () => {
    expect(reportShort(THREE_LINES).outcome.change.putShorts).toEqual([
      { lineId: 'line-1', reason: 'damaged', userId: USER_ID },
    ]);
  });

  test("closes the line and keeps the line's entries", () => {
    const engine = reportShort(THREE_LINES);
    expect([engine.line.id, engine.worksheet.openLineCount, engine.captures.length]).toEqual(['line-2', 2, 1]);
  });

  test('can be cancelled', () => {
    expect(reportShort([{}]).submitInput({ type: 'cancelShort', lineId: 'line-1' }).worksheet.openLineCount).toBe(1);
  });

  test('ends when more is recorded on the line', () => {
    const engine = reportShort([{}]).scanCodes('A').enterText('1');
    expect(engine.worksheet.getShort(engine.line)).toBeNull();
  });

  test('is refused for a complete line', () => {
    const engine = startEngine({ captures: [{ qty: '10' }] }).submitInput({ type: 'reportShort', reason: 'other' });
    expect(engine.outcome.change).toBeNull();
  });
});

describe('a stored draft', () => {
  const PICK = { kind: 'prodPick', hasBins: true, stock: [{ binCode: 'B1' }] };
  const restoreDraft = (before, scenario) =>
    reconcileDraft(startEngine(scenario).context, parseDraft(JSON.parse(JSON.stringify(before.draft))));

  test('is restored as it was', () => {
    const before = startEngine({ hasBins: true, lines: [TRACKED] })
      .scanCodes('B1', `(02)${GTIN.A_BOX}(3101)000100`)
      .enterText('L1');
    expect(restoreDraft(before, { hasBins: true, lines: [TRACKED] })).toEqual({ draft: before.draft, feedback: null });
  });

  test("survives a change of the line's quantity", () => {
    const before = startEngine().scanCodes('A');
    expect(restoreDraft(before, { lines: [{ expectedQty: '7' }] }).draft).toEqual(before.draft);
  });

  test.each([{ id: 'line-9' }, { itemNo: 'B' }, { uom: 'BOX', qtyPerUom: '12' }, { unsupported: 'itemBlocked' }])(
    'loses its entry, with a warning, when the line becomes %o',
    (line) => {
      const { draft, feedback } = restoreDraft(startEngine().scanCodes('A'), { lines: [line] });
      expect([draft.entry.unit, feedback]).toEqual([null, { severity: 'warning', code: 'lineChanged', itemNo: 'A' }]);
    },
  );

  test('loses a bin that the line no longer accepts', () => {
    const before = startEngine({ ...PICK, lines: [{ binCode: 'B1' }] }).scanCodes('B1');
    expect(restoreDraft(before, { ...PICK, lines: [{ binCode: 'B2' }] }).draft.entry.binCode).toBeNull();
  });

  test('loses its Undo once the captures are posted', () => {
    expect(restoreDraft(startEngine().scanCodes('A').enterText('4'), {}).draft.lastEntry).toBeNull();
  });

  test('loses the values carried between units when per-unit mode is switched off', () => {
    const before = startEngine({ settings: { perUnitScan: true } }).scanCodes('A');
    expect(restoreDraft(before, { captures: before.captures }).draft.entry.unit).toBeNull();
  });
});
