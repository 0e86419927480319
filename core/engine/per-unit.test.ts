import { describe, expect, test } from 'vitest';
import { FLOUR_LINE, GTIN, OTHER_USER_ID, PALLET_1, PALLET_2, TRACKED } from '../test/fixtures';
import { startEngine } from './test/driver';

const startPerUnit = (scenario = {}) => startEngine({ ...scenario, settings: { perUnitScan: true } });
const createUnitLabel = (lotNo) => `(01)${GTIN.A}(17)281231(10)${lotNo}`;

describe('counting', () => {
  test('each item scan adds 1 to one entry, the first included', () => {
    const engine = startPerUnit({ lines: [{ expectedQty: '300' }] }).scanCodes(...Array(200).fill(GTIN.A));
    expect(engine.captures).toMatchObject([{ qty: '200', perUnit: true }]);
  });

  test('the first unit is counted once its lot and date are known', () => {
    expect(startPerUnit({ lines: [TRACKED] }).scanCodes('A', 'L1', '281231').captures).toMatchObject([
      { lotNo: 'L1', qty: '1' },
    ]);
  });

  test('bin, lot, date and pallet stay for the next unit', () => {
    const engine = startPerUnit({ kind: 'output', hasBins: true, lines: [TRACKED] });
    engine.scanCodes('B1', createUnitLabel('L1'), PALLET_1, 'A');
    expect(engine.captures).toMatchObject([
      { binCode: 'B1', lotNo: 'L1', expiryDate: '2028-12-31', palletId: PALLET_1, qty: '2' },
    ]);
  });

  test('a case code adds one case', () => {
    expect(
      startPerUnit({ lines: [{ expectedQty: '30' }] }).scanCodes(GTIN.A_BOX, GTIN.A, GTIN.A_BOX).captures[0].qty,
    ).toBe('25');
  });

  test('twelve pieces make exactly one box', () => {
    const engine = startPerUnit({
      kind: 'prodPick',
      stock: [{ qty: '12' }],
      lines: [{ uom: 'BOX', qtyPerUom: '12', expectedQty: '1' }],
    });
    expect(engine.scanCodes(...Array(12).fill(GTIN.A)).captures).toMatchObject([{ qty: '1' }]);
  });

  test('a pallet label counts as one unit, and may be scanned again', () => {
    const label = `(00)${PALLET_1}(02)${GTIN.A}(37)8`;
    expect(startPerUnit().scanCodes(label, label).captures).toMatchObject([{ palletId: PALLET_1, qty: '2' }]);
  });

  test('stops at the line limit', () => {
    const engine = startPerUnit({ lines: [{ expectedQty: '2' }] }).scanCodes('A', 'A', 'A');
    expect([engine.captures[0].qty, engine.feedback.code]).toEqual(['2', 'overLimit']);
  });

  test('stops at the available stock', () => {
    const engine = startPerUnit({ kind: 'prodPick', lines: [TRACKED], stock: [{ lotNo: 'L1', qty: '2' }] });
    engine.scanCodes(...Array(3).fill(createUnitLabel('L1')));
    expect([engine.captures[0].qty, engine.feedback.code]).toEqual(['2', 'lotNotAvailable']);
  });

  test('a typed item number counts, and marks the entry as typed', () => {
    expect(startPerUnit().scanCodes('A').enterText('a').captures).toMatchObject([{ qty: '2', typed: true }]);
  });

  test('an unknown code is a wrong item', () => {
    expect(startPerUnit().scanCodes('A', 'X-99').feedback.code).toBe('wrongItem');
  });

  test('each Undo removes one unit', () => {
    const engine = startPerUnit().scanCodes('A', 'A', 'A').submitInput({ type: 'undo' }).submitInput({ type: 'undo' });
    expect(engine.captures).toMatchObject([{ qty: '1' }]);
  });
});

describe('a new entry starts', () => {
  const listCounts = ({ captures }, field) => captures.map((capture) => [capture[field], capture.qty]);

  test('with another lot', () => {
    const engine = startPerUnit({ lines: [TRACKED] }).scanCodes(createUnitLabel('L1'), 'A', createUnitLabel('L2'));
    expect(listCounts(engine, 'lotNo')).toEqual([
      ['L1', '2'],
      ['L2', '1'],
    ]);
  });

  test('with another SSCC, which keeps the lot', () => {
    const engine = startPerUnit({ kind: 'output', lines: [TRACKED] }).scanCodes(
      createUnitLabel('L1'),
      PALLET_1,
      PALLET_2,
      'A',
    );
    expect(listCounts(engine, 'palletId')).toEqual([
      [PALLET_1, '1'],
      [PALLET_2, '1'],
    ]);
  });

  test('after "Change lot", which counts nothing by itself', () => {
    const engine = startPerUnit({ lines: [TRACKED] })
      .scanCodes(createUnitLabel('L1'))
      .submitInput({ type: 'changeLot' });
    expect(listCounts(engine.scanCodes('L2', '290630', 'A'), 'lotNo')).toEqual([
      ['L1', '1'],
      ['L2', '1'],
    ]);
  });

  test('in another outbound bin, whose lot is scanned next', () => {
    const stock = [
      { binCode: 'B1', lotNo: 'L1' },
      { binCode: 'B2', lotNo: 'L2' },
    ];
    const engine = startPerUnit({ kind: 'prodPick', hasBins: true, lines: [TRACKED], stock });
    engine.scanCodes('B1', createUnitLabel('L1'), 'B2', createUnitLabel('L2'));
    expect(listCounts(engine, 'binCode')).toEqual([
      ['B1', '1'],
      ['B2', '1'],
    ]);
  });

  test('with another stock pallet, which brings its own lot', () => {
    const stock = [
      { palletId: PALLET_1, lotNo: 'L1' },
      { palletId: PALLET_2, lotNo: 'L2' },
    ];
    const engine = startPerUnit({ kind: 'ship', lines: [{ lotTracked: true, palletTracked: true }], stock });
    expect(listCounts(engine.scanCodes(PALLET_1, 'A', PALLET_2, 'A'), 'lotNo')).toEqual([
      ['L1', '1'],
      ['L2', '1'],
    ]);
  });

  test('for another user', () => {
    const engine = startPerUnit().scanCodes('A');
    engine.user = { id: OTHER_USER_ID, role: 'operator' };
    expect(engine.scanCodes('A').captures).toHaveLength(2);
  });

  test("and asks for the new lot's date if the label has none", () => {
    expect(startPerUnit({ lines: [TRACKED] }).scanCodes(createUnitLabel('L1'), `(01)${GTIN.A}(10)L2`).step).toBe(
      'expiry',
    );
  });

  test('but not while a scanned unit waits for its date', () => {
    const engine = startPerUnit({ lines: [TRACKED] }).scanCodes(`(01)${GTIN.A}(10)L1`, createUnitLabel('L2'));
    expect(engine.feedback).toMatchObject({ code: 'contradiction', step: 'lot' });
  });
});

describe('typing a quantity', () => {
  const startFlour = (expectedQty) => startPerUnit({ lines: [{ ...FLOUR_LINE, expectedQty }] }).scanCodes('FLOUR');

  test('is refused for a whole remainder', () => {
    const engine = startFlour('3').enterText('2');
    expect([engine.feedback.code, engine.suggestedQty]).toEqual(['unitScanExpected', null]);
  });

  test('is allowed for a fractional remainder', () => {
    expect(startFlour('2.5').enterText('1,5').captures).toMatchObject([{ qty: '2.5' }]);
  });

  test('is offered where the remainder is smaller than the first unit', () => {
    expect(startFlour('0.5').acceptSuggestion().captures).toMatchObject([{ qty: '0.5' }]);
  });
});
