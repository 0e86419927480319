import { describe, expect, test } from 'vitest';
import { makeBadgeCode } from '../barcode/own-codes';
import { createPendingDocument, GTIN, PALLET_1, TRACKED } from '../test/fixtures';
import { startEngine } from './test/driver';

const STOCK = [
  { binCode: 'B1', lotNo: 'SMALL', qty: '2', expiryDate: '2027-03-01' },
  { binCode: 'B1', lotNo: 'LARGE', expiryDate: '2027-09-01' },
  { binCode: 'B1', lotNo: 'EXPIRED', expiryDate: '2027-01-06' },
  { binCode: 'B1', lotNo: 'HELD', expiryDate: '2027-02-01', blocked: true },
  { binCode: 'B2', lotNo: 'ELSEWHERE', expiryDate: '2027-02-15' },
];
const startAtLotStep = (scenario = {}) => startEngine({ lines: [TRACKED], ...scenario }).scanCodes('A');
const startPick = ({ line = {}, ...scenario } = {}) =>
  startEngine({
    kind: 'prodPick',
    hasBins: true,
    stock: STOCK,
    lines: [{ ...TRACKED, binCode: 'B1', ...line }],
    ...scenario,
  }).scanCodes('B1', 'A');

describe('whether a lot is asked for', () => {
  test.each([
    [false, false, 'quantity'],
    [true, false, 'lot'],
    [false, true, 'lot'],
  ])('lotTracked %s and requireLot %s lead to the %s step', (lotTracked, requireLot, expectedStep) => {
    expect(startAtLotStep({ lines: [{ lotTracked }], settings: { requireLot } }).step).toBe(expectedStep);
  });
});

describe('what counts as a lot', () => {
  test.each([
    ['plain text, in upper case', 'ab-12', 'AB-12'],
    ['text that begins like AI 10', '10D9T', '10D9T'],
    ['eight digits that pass a check digit by chance', '12345670', '12345670'],
  ])('%s is the lot', (_, code, expectedLotNo) => {
    expect(startAtLotStep().scanCodes(code).entry.lotNo).toBe(expectedLotNo);
  });

  test.each([
    ['item', 'A'],
    ['item', GTIN.A.slice(1)],
    ['document', 'doc-1'],
    ['document', 'DOC-2'],
    ['pallet', PALLET_1],
  ])('a scanned %s code (%s) is refused', (scanned, code) => {
    expect(startAtLotStep().scanCodes(code).outcome).toMatchObject({
      change: null,
      feedback: { code: 'notALot', scanned },
    });
  });

  test.each(['B1', 'B2'])('the scanned bin %s is refused', (binCode) => {
    expect(startPick().scanCodes(binCode).feedback).toMatchObject({ code: 'notALot', scanned: 'bin' });
  });

  test.each([
    ['51 characters', 'X'.repeat(51)],
    ['a web address', 'https://example.com/recipe'],
    ['a control character', 'L\u00071'],
    ['a staff badge', makeBadgeCode(new Uint8Array(12))],
  ])('%s is refused', (_, code) => {
    expect(startAtLotStep().scanCodes(code).feedback.code).toBe('invalidLot');
  });

  test('a typed lot may equal the order number', () => {
    expect(startAtLotStep().enterText(' doc-1 ').entry.lotNo).toBe('DOC-1');
  });

  test('empty text asks for the lot again', () => {
    expect(startAtLotStep().enterText('  ').feedback).toMatchObject({ code: 'stepExpected', step: 'lot' });
  });
});

test('a blocked lot is refused inbound too', () => {
  expect(startAtLotStep({ stock: [{ lotNo: 'HELD', blocked: true }] }).scanCodes('HELD').feedback.code).toBe(
    'lotBlocked',
  );
});

describe('outbound', () => {
  test('a known lot fills its own expiry date', () => {
    const engine = startPick().scanCodes('LARGE');
    expect([engine.entry.expiryDate, engine.step]).toEqual(['2027-09-01', 'quantity']);
  });

  test("the ERP's date replaces the label's", () => {
    expect(startPick().scanCodes('(17)270801(10)LARGE').entry.expiryDate).toBe('2027-09-01');
  });

  test.each([
    ['an unknown lot', 'NOWHERE', 'lotNotAvailable'],
    ['a lot of another bin', 'ELSEWHERE', 'lotNotAvailable'],
    ['an expired lot', 'EXPIRED', 'lotExpired'],
    ['a lot whose label has expired', '(17)261231(10)LARGE', 'lotExpired'],
    ['a blocked lot', 'HELD', 'lotBlocked'],
  ])('%s is refused, and the stock is refreshed', (_, scanned, code) => {
    expect(startPick().scanCodes(scanned).outcome).toMatchObject({
      change: null,
      feedback: { code },
      staleStockItemNo: 'A',
    });
  });

  test("another variant's lot is not available", () => {
    const stock = [...STOCK, { binCode: 'B1', variantCode: 'RED', lotNo: 'RED-1' }];
    expect(startPick({ stock, line: { variantCode: 'RED' } }).scanCodes('LARGE').feedback.code).toBe('lotNotAvailable');
  });

  test.each(['5', '11'])('a quantity of %s from a lot of 2 is not available, whatever the line limit', (qty) => {
    expect(startPick().scanCodes('SMALL').enterText(qty).feedback).toMatchObject({
      code: 'lotNotAvailable',
      availableQty: '2',
    });
  });

  test('what this document has taken is no longer available', () => {
    expect(startPick().scanCodes('SMALL').enterText('2').scanCodes('A', 'SMALL').feedback.code).toBe('lotNotAvailable');
  });

  test('what another document on this device has taken is no longer available', () => {
    const shipment = createPendingDocument(
      { kind: 'ship', lines: [TRACKED] },
      [{ binCode: 'B1', lotNo: 'SMALL' }],
      false,
    );
    expect(startPick({ pendingDocuments: [shipment] }).scanCodes('SMALL').suggestedQty).toBe('1');
  });

  test('what a queued pick has brought can be consumed', () => {
    const pick = createPendingDocument({ kind: 'prodPick', lines: [{ ...TRACKED, toBinCode: 'B1' }] }, [
      { binCode: 'B2', lotNo: 'ELSEWHERE', qty: '7' },
    ]);
    expect(startPick({ kind: 'consumption', pendingDocuments: [pick] }).scanCodes('ELSEWHERE').suggestedQty).toBe('7');
  });

  test("a lot that only the company requires is kept, and availability is the item's", () => {
    const engine = startAtLotStep({
      kind: 'consumption',
      lines: [{}],
      stock: [{ qty: '6' }],
      settings: { requireLot: true },
    });
    expect(engine.scanCodes('OWN-LOT').acceptSuggestion().captures).toMatchObject([{ lotNo: 'OWN-LOT', qty: '6' }]);
  });

  test('a lot chosen from the list replaces the scanned one and marks the entry as typed', () => {
    const engine = startPick().scanCodes('SMALL').submitInput({ type: 'selectLot', lotNo: 'LARGE' }).acceptSuggestion();
    expect(engine.captures).toMatchObject([{ lotNo: 'LARGE', expiryDate: '2027-09-01', typed: true }]);
  });
});

describe('lots that the ERP has assigned to the line', () => {
  const startAssigned = (qty) => startPick({ line: { assignedLots: [{ lotNo: 'SMALL', qty }] } }).scanCodes('LARGE');

  test('another lot is refused where they cover the line', () => {
    expect(startAssigned('10').feedback).toMatchObject({ code: 'lotNotAssigned', lotNos: 'SMALL' });
  });

  test('another lot is suggested only the quantity that they leave', () => {
    expect(startAssigned('2').suggestedQty).toBe('8');
  });

  test('another lot cannot take their quantity', () => {
    expect(startAssigned('2').enterText('9').feedback.code).toBe('lotNotAssigned');
  });
});

describe('earliestExpiryFirst', () => {
  const startWithPolicy = (earliestExpiryFirst, line = {}) => startPick({ settings: { earliestExpiryFirst }, line });

  test('off accepts a later lot without a message', () => {
    expect(startWithPolicy('off').scanCodes('LARGE').feedback).toBeNull();
  });

  test('warn accepts a later lot and names the earliest usable one', () => {
    const engine = startWithPolicy('warn').scanCodes('LARGE');
    expect(engine.step).toBe('quantity');
    expect(engine.feedback).toMatchObject({ severity: 'warning', code: 'earlierLotExists', lotNo: 'SMALL' });
  });

  test('enforce refuses a later lot', () => {
    const { outcome } = startWithPolicy('enforce').scanCodes('LARGE');
    expect(outcome).toMatchObject({
      change: null,
      feedback: { code: 'earlierLotRequired', lotNo: 'SMALL', binCode: 'B1' },
    });
  });

  test('enforce accepts the later lot once the earlier one is taken', () => {
    expect(startWithPolicy('enforce').scanCodes('SMALL').acceptSuggestion().scanCodes('A', 'LARGE').step).toBe(
      'quantity',
    );
  });

  test('a line without a bin compares the lots of every bin', () => {
    expect(startWithPolicy('enforce', { binCode: null }).scanCodes('SMALL').feedback).toMatchObject({
      lotNo: 'ELSEWHERE',
      binCode: 'B2',
    });
  });

  test('a lot that the ERP assigned is exempt', () => {
    expect(startWithPolicy('enforce', { assignedLots: [{ lotNo: 'LARGE', qty: '10' }] }).scanCodes('LARGE').step).toBe(
      'quantity',
    );
  });
});

describe('a lost separator', () => {
  const RUN_TOGETHER = `]C101${GTIN.A}10LARGE17270901`;

  test('is never split by guess', () => {
    expect(startAtLotStep().scanCodes(RUN_TOGETHER).outcome).toMatchObject({
      change: null,
      feedback: { code: 'lostSeparator', scannedLotNo: 'LARGE17270901', lotNo: 'LARGE', expiryDate: '2027-09-01' },
    });
  });

  test('needs no question where the lot is known with exactly that date', () => {
    expect(startPick().scanCodes(RUN_TOGETHER).entry).toMatchObject({ lotNo: 'LARGE', expiryDate: '2027-09-01' });
  });

  test('needs no question where the whole text is a known lot', () => {
    const stock = [{ binCode: 'B1', lotNo: 'LARGE17270901', expiryDate: '2028-01-01' }];
    expect(startPick({ stock }).scanCodes(RUN_TOGETHER).entry.lotNo).toBe('LARGE17270901');
  });

  test('is not asked about for a wrong item', () => {
    expect(startAtLotStep().scanCodes(`]C101${GTIN.B}10LARGE17270901`).feedback.code).toBe('wrongItem');
  });
});
