import { describe, expect, test } from 'vitest';
import { GTIN, PALLET_1, PALLET_2, TRACKED } from '../test/fixtures';
import { startEngine } from './test/driver';

const LINE = { ...TRACKED, palletTracked: true };
const ROW = { palletId: PALLET_1, lotNo: 'L1', expiryDate: '2028-12-31', qty: '6' };
const startShipment = (scenario = {}) => startEngine({ kind: 'ship', lines: [LINE], stock: [ROW], ...scenario });

describe('one scan records all that a tracked pallet holds', () => {
  test.each([
    ['its SSCC', `(00)${PALLET_1}`],
    ['its full label', `(00)${PALLET_1}(02)${GTIN.A}(17)281231(37)6(10)L1`],
  ])('from %s', (_, code) => {
    const engine = startShipment().scanCodes(code);
    expect(engine.captures).toMatchObject([ROW]);
    expect(engine.feedback).toMatchObject({ code: 'recordedPallet', palletId: PALLET_1 });
  });

  test('from a package number that is no SSCC', () => {
    expect(startShipment({ stock: [{ ...ROW, palletId: 'PKG-7' }] }).scanCodes('pkg-7').captures).toMatchObject([
      { palletId: 'PKG-7' },
    ]);
  });

  test('with several lots and items', () => {
    const stock = [ROW, { ...ROW, lotNo: 'L2', qty: '4' }, { ...ROW, itemNo: 'B', qty: '3' }];
    expect(
      startShipment({ stock, lines: [LINE, { ...LINE, itemNo: 'B' }] }).scanCodes(PALLET_1).captures,
    ).toMatchObject([
      { lineId: 'line-1', lotNo: 'L1', qty: '6', splitFrom: null },
      { lineId: 'line-1', lotNo: 'L2', qty: '4', splitFrom: null },
      { lineId: 'line-2', lotNo: 'L1', qty: '3', splitFrom: null },
    ]);
  });

  test('split over two lines of the item', () => {
    const { captures } = startShipment({ lines: [{ ...LINE, expectedQty: '4' }, LINE] }).scanCodes(PALLET_1);
    expect(captures).toMatchObject([{ qty: '4' }, { lineId: 'line-2', qty: '2', splitFrom: captures[0].id }]);
  });

  test('after the required bin scan', () => {
    const engine = startShipment({ hasBins: true, stock: [{ ...ROW, binCode: 'B1' }] }).scanCodes('B1', PALLET_1);
    expect(engine.captures).toMatchObject([{ binCode: 'B1', qty: '6' }]);
  });

  test("with anyLineOrder, on the line of the pallet's item", () => {
    const engine = startShipment({ lines: [{ itemNo: 'B' }, LINE], settings: { anyLineOrder: true } });
    expect(engine.scanCodes(PALLET_1).captures).toMatchObject([{ lineId: 'line-2', qty: '6' }]);
  });

  test('with earliest-expiry-first enforced, if its earlier lot leaves with it', () => {
    const stock = [ROW, { ...ROW, lotNo: 'L2', expiryDate: '2029-01-31', qty: '4' }];
    expect(
      startShipment({ stock, settings: { earliestExpiryFirst: 'enforce' } }).scanCodes(PALLET_1).captures,
    ).toHaveLength(2);
  });

  test('and Undo removes all of it', () => {
    const engine = startShipment({ stock: [ROW, { ...ROW, lotNo: 'L2', qty: '4' }] }).scanCodes(PALLET_1);
    expect(engine.submitInput({ type: 'undo' }).captures).toEqual([]);
  });
});

describe('or it says why the pallet does not fit, and records nothing', () => {
  const earlierPallet = { ...ROW, palletId: PALLET_2, lotNo: 'L0', expiryDate: '2028-01-31' };

  test.each([
    [
      'more than the order takes',
      { stock: [ROW, { ...ROW, lotNo: 'L2' }] },
      { code: 'palletTooLarge', qty: '12', remainingQty: '10' },
    ],
    [
      'an item that is not on the order',
      { stock: [ROW, { ...ROW, itemNo: 'B' }] },
      { code: 'palletHoldsOtherItem', itemNo: 'B' },
    ],
    [
      "only another line's item",
      { lines: [{ itemNo: 'B' }, LINE] },
      { code: 'wrongItem', otherLine: { lineId: 'line-2' } },
    ],
    [
      'a blocked lot',
      { stock: [ROW, { ...ROW, lotNo: 'L2', qty: '1', blocked: true }] },
      { code: 'lotBlocked', lotNo: 'L2' },
    ],
    ['an expired lot', { stock: [{ ...ROW, expiryDate: '2027-01-06' }] }, { code: 'lotExpired' }],
    ['nothing in stock', { stock: [earlierPallet] }, { code: 'palletNotAvailable' }],
    [
      'a later lot than another pallet',
      { stock: [ROW, earlierPallet], settings: { earliestExpiryFirst: 'enforce' } },
      { code: 'earlierLotRequired', lotNo: 'L0' },
    ],
  ])('it holds %s', (_, scenario, feedback) => {
    expect(startShipment(scenario).scanCodes(PALLET_1).outcome).toMatchObject({ change: null, feedback });
  });

  test('it is in another bin', () => {
    const engine = startShipment({
      hasBins: true,
      lines: [{ ...LINE, binCode: 'B1' }],
      stock: [{ ...ROW, binCode: 'B2' }],
    });
    expect(engine.scanCodes('B1', PALLET_1).feedback).toMatchObject({ code: 'palletInOtherBin', binCode: 'B2' });
  });

  test('its label names another lot than the ERP', () => {
    expect(startShipment().scanCodes(`(00)${PALLET_1}(10)L9`).feedback).toMatchObject({
      code: 'palletHoldsOtherLot',
      lotNo: 'L1',
    });
  });

  test('it is already recorded', () => {
    expect(startShipment().scanCodes(PALLET_1, PALLET_1).feedback.code).toBe('palletRecorded');
  });
});

describe('a pallet is not recorded whole', () => {
  test('after its item was scanned, which takes a part of it', () => {
    expect(startShipment().scanCodes('A', `(00)${PALLET_1}`).enterText('2').captures).toMatchObject([
      { ...ROW, qty: '2' },
    ]);
  });

  test("after its content barcode was scanned, also where that equals the previous pallet's", () => {
    const engine = startShipment({ stock: [ROW, { ...ROW, palletId: PALLET_2 }] });
    expect(engine.scanCodes(PALLET_1, `(02)${GTIN.A}(37)6`, `(00)${PALLET_2}`).suggestedQty).toBe('4');
  });

  test('before the required bin scan', () => {
    const engine = startShipment({ hasBins: true, stock: [{ ...ROW, binCode: 'B1' }] }).scanCodes(PALLET_1);
    expect([engine.step, engine.captures]).toEqual(['bin', []]);
  });

  test('where every unit must be scanned', () => {
    expect(startShipment({ settings: { perUnitScan: true } }).scanCodes(PALLET_1, 'A').captures).toMatchObject([
      { ...ROW, qty: '1' },
    ]);
  });
});
