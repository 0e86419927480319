import { describe, expect, test } from 'vitest';
import { createPalletRecord, createPendingDocument, GTIN, PALLET_1, PALLET_2, TRACKED } from '../test/fixtures';
import { startEngine } from './test/driver';

const BAD_SSCC = PALLET_1.slice(0, -1) + ((Number(PALLET_1.at(-1)) + 1) % 10);
const LOT_1 = { lotNo: 'L1', expiryDate: '2028-12-31' };
const LOT_2 = { lotNo: 'L2', expiryDate: '2029-06-30' };
const startOutput = (scenario = {}) => startEngine({ kind: 'output', stock: [{}], ...scenario }).scanCodes('A');

describe('whether a pallet is asked for', () => {
  test.each([
    ['receive', 'quantity'],
    ['prodPick', 'quantity'],
    ['consumption', 'quantity'],
    ['output', 'pallet'],
    ['ship', 'pallet'],
  ])('%s goes from the item to the %s step', (kind, expectedStep) => {
    expect(startOutput({ kind }).step).toBe(expectedStep);
  });

  test.each(['output', 'ship'])('palletOptional skips the step on %s', (kind) => {
    expect(startOutput({ kind, settings: { palletOptional: true } }).step).toBe('quantity');
  });

  test('an item that the ERP tracks by pallet needs one in every flow', () => {
    expect(
      startOutput({ kind: 'receive', lines: [{ palletTracked: true }], settings: { palletOptional: true } }).step,
    ).toBe('pallet');
  });
});

describe('reading an SSCC', () => {
  test.each([PALLET_1, `00${PALLET_1}`, `(00)${PALLET_1}`])('%s fills the step', (code) => {
    expect(startOutput().scanCodes(code).entry.palletId).toBe(PALLET_1);
  });

  test('an SSCC typed in its printed groups fills the step', () => {
    expect(startOutput().enterText(`(00) ${PALLET_1.replace(/^(.)(.{7})/, '$1 $2 ')}`).entry.palletId).toBe(PALLET_1);
  });

  test.each([BAD_SSCC, `00${BAD_SSCC}`, `(00)${BAD_SSCC}`])('%s is refused for its check digit', (code) => {
    expect(startOutput().scanCodes(code).outcome).toMatchObject({ change: null, feedback: { code: 'ssccCheckDigit' } });
  });

  test.each([PALLET_1.slice(1), 'PALLET-7'])('%s is refused for not having 18 digits', (code) => {
    expect(startOutput().scanCodes(code).feedback.code).toBe('ssccLength');
  });
});

describe('a pallet of another Output document', () => {
  const expectedRefusal = { code: 'palletInOtherOutput', palletId: PALLET_1, documentNumber: 'DOC-2' };

  test('is refused while that entry is on this device', () => {
    const pendingDocuments = [createPendingDocument({ kind: 'output' }, [{ palletId: PALLET_1 }], false)];
    expect(startOutput({ pendingDocuments }).scanCodes(PALLET_1).feedback).toMatchObject(expectedRefusal);
  });

  test.each([false, true])('is refused once any device has posted it (perUnitScan %s)', (perUnitScan) => {
    const engine = startOutput({ pallets: [createPalletRecord(PALLET_1, { itemNo: 'B' })], settings: { perUnitScan } });
    expect(engine.scanCodes(PALLET_1).feedback).toMatchObject(expectedRefusal);
  });
});

describe('a pallet label is recorded once per document', () => {
  const createLabel = (lotNo) => `(00)${PALLET_1}(02)${GTIN.A}(17)281231(37)4(10)${lotNo}`;
  const startReceipt = (scenario = {}) => startEngine({ lines: [TRACKED], ...scenario });

  test('a second scan is refused', () => {
    const engine = startReceipt().scanCodes(createLabel('L1'), createLabel('L1'));
    expect([engine.feedback.code, engine.captures.length]).toEqual(['palletRecorded', 1]);
  });

  test('a label that another device posted is refused, with who posted it', () => {
    const pallets = [createPalletRecord(PALLET_1, { documentId: 'document-1', kind: 'receive', lotNo: 'L1' })];
    expect(startReceipt({ pallets }).scanCodes(createLabel('L1')).feedback).toMatchObject({
      code: 'palletPosted',
      userName: 'Noor',
    });
  });

  test('another lot on the same pallet is another label', () => {
    expect(startReceipt().scanCodes(createLabel('L1'), createLabel('L2')).captures).toHaveLength(2);
  });

  test('the SSCC scanned again does not start the next entry', () => {
    const engine = startReceipt({ lines: [{ ...TRACKED, expectedQty: '4' }, { itemNo: 'B' }] });
    expect(engine.scanCodes(createLabel('L1'), `(00)${PALLET_1}`).feedback.code).toBe('palletRecorded');
  });

  test('a deleted label can be scanned again', () => {
    const engine = startReceipt().scanCodes(createLabel('L1')).submitInput({ type: 'undo' });
    expect(engine.scanCodes(createLabel('L1')).captures).toHaveLength(1);
  });

  test('production may take twice from a pallet whose stock the ERP tracks', () => {
    const engine = startEngine({
      kind: 'consumption',
      lines: [{ palletTracked: true }],
      stock: [{ palletId: PALLET_1, qty: '7' }],
    });
    expect(engine.scanCodes(PALLET_1).enterText('4').scanCodes(PALLET_1).suggestedQty).toBe('3');
  });
});

describe('shipping a pallet known only from our own record', () => {
  const startShipment = (...uses) =>
    startEngine({
      kind: 'ship',
      lines: [TRACKED],
      stock: [LOT_1, LOT_2],
      pallets: [createPalletRecord(PALLET_1, ...uses)],
    });

  test('its SSCC fills the steps and asks for the quantity', () => {
    const engine = startShipment(LOT_1).scanCodes(PALLET_1);
    expect(engine.entry).toMatchObject({ ...LOT_1, palletId: PALLET_1 });
    expect([engine.step, engine.suggestedQty, engine.captures]).toEqual(['quantity', '5', []]);
  });

  test('a queued output is such a record', () => {
    const output = createPendingDocument({ kind: 'output', lines: [TRACKED] }, [
      { ...LOT_1, palletId: PALLET_1, qty: '6' },
    ]);
    expect(
      startEngine({ kind: 'ship', lines: [TRACKED], pendingDocuments: [output] }).scanCodes(PALLET_1).suggestedQty,
    ).toBe('6');
  });

  test('with several lots it asks for the lot', () => {
    expect(startShipment(LOT_1, LOT_2).scanCodes(PALLET_1).step).toBe('lot');
  });

  test('is refused if it holds another item', () => {
    const engine = startShipment({ itemNo: 'B' }).scanCodes('A', 'L1', PALLET_1);
    expect(engine.feedback).toMatchObject({ code: 'palletHoldsOtherItem', itemNo: 'B' });
  });

  test('is refused if it holds another lot', () => {
    expect(startShipment(LOT_2).scanCodes('A', 'L1', PALLET_1).feedback).toMatchObject({
      code: 'palletHoldsOtherLot',
      lotNo: 'L2',
    });
  });

  test('is refused once all of it has been shipped', () => {
    expect(startShipment(LOT_1, { ...LOT_1, kind: 'ship' }).scanCodes(PALLET_1).feedback.code).toBe(
      'palletNotAvailable',
    );
  });

  test('an unknown pallet is one that is being packed, and takes several lots', () => {
    const engine = startShipment(LOT_1)
      .scanCodes('A', 'L1', PALLET_2)
      .enterText('4')
      .scanCodes('A', 'L2', PALLET_2)
      .enterText('6');
    expect(engine.captures.map(({ palletId }) => palletId)).toEqual([PALLET_2, PALLET_2]);
  });
});
