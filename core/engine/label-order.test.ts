import { describe, expect, test } from 'vitest';
import { createPalletRecord, FLOUR_LINE, GTIN, OTHER_USER_ID, PALLET_1, PALLET_2, TRACKED } from '../test/fixtures';
import { startEngine } from './test/driver';

const listPermutations = (values) =>
  values.length < 2
    ? [values]
    : values.flatMap((value) =>
        listPermutations(values.filter((other) => other !== value)).map((rest) => [value, ...rest]),
      );

/** Every order of the first label's barcodes, followed by every order of the second's. */
const listScanOrders = ([first, second]) =>
  listPermutations(first).flatMap((firstOrder) =>
    listPermutations(second).map((secondOrder) => [firstOrder, secondOrder]),
  );

const LAYOUTS = {
  'three barcodes': ({ palletId, lotNo, qty }) => [
    `(02)${GTIN.A}(37)${qty}`,
    `(17)281231(10)${lotNo}`,
    `(00)${palletId}`,
  ],
  'content and SSCC': ({ palletId, lotNo, qty }) => [
    `(02)${GTIN.A}(17)281231(37)${qty}(10)${lotNo}`,
    `(00)${palletId}`,
  ],
  'lot with the SSCC': ({ palletId, lotNo, qty }) => [
    `(02)${GTIN.A}(15)281231(37)${qty}`,
    `(00)${palletId}(10)${lotNo}`,
  ],
  'item with the SSCC': ({ palletId, lotNo, qty }) => [
    `(00)${palletId}(02)${GTIN.A}(37)${qty}`,
    `(17)281231(10)${lotNo}`,
  ],
};
const FIRST_PALLET = { palletId: PALLET_1, lotNo: 'L1', expiryDate: '2028-12-31', qty: '5' };
const PALLET_PAIRS = {
  'the same lot': [FIRST_PALLET, { ...FIRST_PALLET, palletId: PALLET_2 }],
  'two lots': [FIRST_PALLET, { ...FIRST_PALLET, palletId: PALLET_2, lotNo: 'L2', qty: '4' }],
};

describe.each(Object.entries(LAYOUTS))('two pallets in a row, in every order of %s', (_, createLabel) => {
  describe.each(Object.entries(PALLET_PAIRS))('of %s', (_, pallets) => {
    const stock = pallets.map((pallet) => ({ ...pallet, palletId: null }));

    test.each([
      ['receive with lots required', { lines: [TRACKED] }],
      ['receive with lots optional', {}],
      ['output with lots required', { kind: 'output', lines: [TRACKED] }],
      ['output with lots optional', { kind: 'output' }],
      ['ship of untracked pallets', { kind: 'ship', lines: [TRACKED], stock }],
      [
        'ship of recorded pallets',
        { kind: 'ship', lines: [TRACKED], stock, pallets: pallets.map((use) => createPalletRecord(use.palletId, use)) },
      ],
      ['ship of tracked pallets', { kind: 'ship', lines: [{ ...TRACKED, palletTracked: true }], stock: pallets }],
    ])('%s records each once', (_, scenario) => {
      for (const labels of listScanOrders(pallets.map(createLabel))) {
        const engine = startEngine(scenario);
        for (const codes of labels) {
          engine.scanCodes(...codes);
          if (engine.context.isOutbound && engine.step === 'quantity') engine.acceptSuggestion();
        }
        expect(engine.captures, labels.flat().join(' ')).toMatchObject(pallets);
      }
    });
  });
});

test('the net weight overrides the count in every order', () => {
  const createLabel = (palletId, weight) => [`(02)${GTIN.FLOUR_BAG}(37)10`, `(3101)${weight}(10)L1`, `(00)${palletId}`];
  for (const labels of listScanOrders([createLabel(PALLET_1, '002485'), createLabel(PALLET_2, '002490')])) {
    const engine = startEngine({ lines: [{ ...FLOUR_LINE, expectedQty: '500' }] }).scanCodes(...labels.flat());
    expect(engine.captures, labels.flat().join(' ')).toMatchObject([
      { palletId: PALLET_1, lotNo: 'L1', qty: '248.5' },
      { palletId: PALLET_2, lotNo: 'L1', qty: '249' },
    ]);
  }
});

describe('a contradiction', () => {
  test.each([
    ['lot', '(10)L1', '(10)L2'],
    ['expiry', '(17)281231', '(17)281230'],
    ['pallet', `(00)${PALLET_1}`, `(00)${PALLET_2}`],
    ['quantity', `(02)${GTIN.A}(37)4`, `(02)${GTIN.A}(37)5`],
  ])('of the %s is refused and changes nothing', (step, first, second) => {
    const { outcome } = startEngine({ lines: [TRACKED] }).scanCodes(first, second);
    expect(outcome).toMatchObject({ change: null, feedback: { code: 'contradiction', step } });
  });
});

describe('a scan that adds nothing', () => {
  test.each([`(01)${GTIN.A}(3102)001000`, '(400)PO-77', '(21)SERIAL'])('%s says which step is open', (code) => {
    const { outcome } = startEngine({ lines: [TRACKED] }).scanCodes(`(01)${GTIN.A}(3102)001000`, code);
    expect(outcome).toMatchObject({ change: null, feedback: { code: 'stepExpected', step: 'lot' } });
  });
});

describe('a trailing barcode', () => {
  const CONTENT = `(02)${GTIN.A}(37)4`;
  const SSCC = `(00)${PALLET_1}`;

  test('says that it amended the entry', () => {
    expect(startEngine().scanCodes(CONTENT, SSCC).feedback).toEqual({
      severity: 'success',
      code: 'amended',
      step: 'pallet',
    });
  });

  test('amends an entry whose line has lost the focus', () => {
    const engine = startEngine({ lines: [{ expectedQty: '4' }, { itemNo: 'B' }] }).scanCodes(CONTENT, SSCC);
    expect([engine.captures[0].palletId, engine.line.id]).toEqual([PALLET_1, 'line-2']);
  });

  test('amends every part of a split entry', () => {
    const engine = startEngine({ lines: [{ expectedQty: '3' }, {}] }).scanCodes(CONTENT, SSCC);
    expect(engine.captures.map(({ palletId }) => palletId)).toEqual([PALLET_1, PALLET_1]);
  });

  test('reveals that the last entry repeats a recorded pallet', () => {
    expect(startEngine().scanCodes(CONTENT, SSCC, CONTENT, SSCC).feedback).toMatchObject({
      code: 'lastEntryRepeatsPallet',
    });
  });

  test('that repeats a recorded pallet leaves that pallet counted once', () => {
    const engine = startEngine().scanCodes(CONTENT, SSCC, CONTENT, SSCC);
    expect(engine.captures).toMatchObject([{ palletId: PALLET_1, qty: '4' }]);
  });

  test('with another pallet records the entry that a repeated pallet reopened', () => {
    const engine = startEngine().scanCodes(CONTENT, SSCC, CONTENT, SSCC, `(00)${PALLET_2}`);
    expect(engine.captures).toMatchObject([{ palletId: PALLET_1 }, { palletId: PALLET_2, qty: '4' }]);
  });

  test('with a past date is refused and reopens the entry', () => {
    const engine = startEngine().scanCodes(CONTENT, '(17)261231(10)L1');
    expect([engine.feedback.code, engine.captures]).toEqual(['expiryPast', []]);
  });

  test.each([
    ['lotBlocked', { blocked: true }],
    ['lotExpired', { expiryDate: '2027-01-06' }],
  ])('of a picked lot is refused with %s even where the pick does not track lots', (code, lot) => {
    const engine = startEngine({ kind: 'prodPick', stock: [{ lotNo: 'L0' }, { lotNo: 'L1', ...lot }] });
    expect(engine.scanCodes('A').acceptSuggestion().scanCodes('(10)L1').feedback.code).toBe(code);
  });

  test('with a weight above the limit is refused', () => {
    const engine = startEngine({ lines: [{ ...FLOUR_LINE, expectedQty: '250' }] });
    expect(engine.scanCodes(`(02)${GTIN.FLOUR_BAG}(37)10`, '(3100)000251').feedback.code).toBe('overLimit');
  });

  test('starts a new entry after a bin scan', () => {
    const engine = startEngine({ hasBins: true }).scanCodes('B1', CONTENT, 'B2', SSCC);
    expect([engine.captures[0].palletId, engine.entry.palletId]).toEqual([null, PALLET_1]);
  });

  test('starts a new entry on the next day', () => {
    const engine = startEngine().scanCodes(CONTENT);
    engine.now = new Date(2027, 0, 8, 6);
    expect(engine.scanCodes(SSCC).captures[0].palletId).toBeNull();
  });

  test('starts a new entry after a change of user', () => {
    const engine = startEngine().scanCodes(CONTENT);
    engine.user = { id: OTHER_USER_ID, role: 'supervisor' };
    expect(engine.scanCodes(SSCC).captures[0].palletId).toBeNull();
  });

  test("starts a new entry if it is a lot of the next line's item", () => {
    const stock = [{}, { itemNo: 'B', lotNo: 'L1' }];
    const engine = startEngine({ kind: 'prodPick', stock, lines: [{}, { itemNo: 'B', lotTracked: true }] });
    engine.scanCodes('A').acceptSuggestion().scanCodes('(10)L1');
    expect([engine.captures[0].lotNo, engine.entry.lotNo]).toEqual([null, 'L1']);
  });
});
