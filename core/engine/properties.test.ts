import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseBarcode } from '../barcode/parse';
import { DOCUMENT_KINDS } from '../model/document';
import { captureSchema, shortReasonSchema } from '../model/posting';
import { sum, times } from '../quantity';
import { findPayloadViolation } from '../rules/admission';
import { calculateLineTotals } from '../rules/line-totals';
import { findPalletConflicts } from '../rules/pallet-reuse';
import { createPalletRecord, createSscc, encodeGs1, FLOUR_LINE, GTIN, TODAY } from '../test/fixtures';
import { parseDraft } from './draft';
import { STEPS } from './input';
import { startEngine } from './test/driver';

const PALLETS = [1, 2, 3, 4, 5].map(createSscc);
const LOTS = { L1: '2028-12-31', L2: '2027-06-30', OLD: '2026-12-31' };
const createBiasedArbitrary = (rareValue, commonValue) =>
  fc.oneof({ arbitrary: fc.constant(commonValue), weight: 3 }, fc.constant(rareValue));

const lineArbitrary = fc
  .record({
    goods: fc.constantFrom({}, {}, {}, { uom: 'BOX', qtyPerUom: '12' }, { itemNo: 'B' }, FLOUR_LINE),
    binCode: fc.constantFrom('B1', 'B1', 'B2', null),
    expectedQty: fc.constantFrom('2', '2.5', '10', '40'),
    maxQty: createBiasedArbitrary('3', null),
    qtyPrecision: createBiasedArbitrary('1', '0.00001'),
    assignedLots: createBiasedArbitrary([{ lotNo: 'L1', qty: '2' }], []),
    unsupported: fc.constantFrom(...Array(9).fill(null), 'serialTracked'),
  })
  .map(({ goods, ...line }) => ({ ...goods, ...line }));

const stockRowArbitrary = fc.record({
  itemNo: fc.constantFrom('A', 'A', 'A', 'B', 'FLOUR'),
  binCode: fc.constantFrom('B1', 'B1', 'B2'),
  lotNo: fc.constantFrom('L1', ...Object.keys(LOTS)),
  palletId: fc.constantFrom(...PALLETS),
  qty: fc.constantFrom('1', '4', '30'),
});

const settingsArbitrary = fc.record({
  requireBin: fc.boolean(),
  requireLot: createBiasedArbitrary(true, false),
  requireExpiry: createBiasedArbitrary(true, false),
  overReceiptPct: fc.constantFrom(0, 15),
  productionTolerancePct: fc.constantFrom(0, 20),
  perUnitScan: createBiasedArbitrary(true, false),
  anyLineOrder: fc.boolean(),
  allowOtherBin: fc.boolean(),
  palletOptional: fc.boolean(),
  binScanAcceptsQty: fc.boolean(),
  earliestExpiryFirst: fc.constantFrom('off', 'warn', 'enforce'),
});

/** Lines and stock agree on what is tracked, as they do in the ERP. */
const scenarioArbitrary = fc
  .record({
    kind: fc.constantFrom(...DOCUMENT_KINDS),
    hasBins: fc.boolean(),
    lotTracked: fc.boolean(),
    palletTracked: createBiasedArbitrary(true, false),
    lines: fc.array(lineArbitrary, { minLength: 1, maxLength: 4 }),
    stock: fc.array(stockRowArbitrary, { minLength: 4, maxLength: 10 }),
    settings: settingsArbitrary,
  })
  .map(({ lotTracked, palletTracked, lines, stock, ...scenario }) => ({
    ...scenario,
    pallets: [createPalletRecord(PALLETS[4], { lotNo: 'L1' })],
    lines: lines.map((line) => ({
      ...line,
      lotTracked,
      expiryTracked: lotTracked,
      palletTracked,
      binCode: scenario.hasBins ? line.binCode : null,
      assignedLots: lotTracked ? line.assignedLots : [],
    })),
    stock: stock.map((row) => ({
      ...row,
      binCode: scenario.hasBins ? row.binCode : null,
      lotNo: lotTracked ? row.lotNo : null,
      expiryDate: lotTracked ? LOTS[row.lotNo] : null,
      palletId: palletTracked ? row.palletId : null,
    })),
  }));

const createElementArbitrary = (ai, values) =>
  fc.oneof(fc.constant(''), fc.constantFrom(...values.map((value) => `(${ai})${value}`)));
const labelArbitrary = fc
  .tuple(
    createElementArbitrary('00', PALLETS),
    createElementArbitrary('02', [GTIN.A, GTIN.A, GTIN.A, ...Object.values(GTIN)]),
    createElementArbitrary('17', ['281231', '281231', '270630', '261231']),
    createElementArbitrary('3101', ['000015', '000300']),
    createElementArbitrary('37', ['0', '1', '2', '12']),
    createElementArbitrary('10', ['L1', 'L1', 'l2', 'OLD', 'L117281231']),
  )
  .map((elements) => encodeGs1(elements.join('')));
const textArbitrary = fc.oneof(
  {
    arbitrary: fc.constantFrom('A', 'B', 'FLOUR', 'B1', 'B1', 'B2', 'L1', 'L2', '281231', GTIN.A_BOX, ...PALLETS),
    weight: 5,
  },
  fc.string({ unit: 'binary', maxLength: 60 }),
);
const toScan = (raw) => ({ type: 'scan', barcode: parseBarcode(raw, TODAY) });
const toTextInput = (text) => ({ type: 'enterText', text });

const commandArbitrary = fc.record({
  type: fc.constantFrom(
    ...[
      'selectLot',
      'reopenStep',
      'clearEntry',
      'undo',
      'changeLastQuantity',
      'changeLot',
      'goToLine',
      'skipLine',
      'reportShort',
      'cancelShort',
      'deleteCapture',
    ],
  ),
  lotNo: fc.constantFrom('L1', 'L2', ''),
  step: fc.constantFrom(...STEPS),
  lineId: fc.constantFrom('line-1', 'line-2', 'line-9'),
  reason: fc.constantFrom(...shortReasonSchema.options),
});
const inputArbitrary = fc.oneof(
  { arbitrary: labelArbitrary.map(toScan), weight: 5 },
  { arbitrary: textArbitrary.map(toScan), weight: 4 },
  { arbitrary: textArbitrary.map(toTextInput), weight: 1 },
  { arbitrary: fc.constantFrom('1', '1', '0,5', '3', '11', '-1').map(toTextInput), weight: 2 },
  { arbitrary: fc.constant({ type: 'acceptSuggestion' }), weight: 2 },
  { arbitrary: commandArbitrary, weight: 2 },
);

/** Runs random inputs on random documents, and calls `checkState` after each input that changed something. */
function assertInvariant(seed, checkState) {
  let captureCount = 0;
  const property = fc.property(
    scenarioArbitrary,
    fc.array(inputArbitrary, { minLength: 1, maxLength: 120, size: 'max' }),
    (scenario, inputs) => {
      const engine = startEngine(scenario);
      for (const input of inputs) {
        const previousCaptures = engine.captures;
        engine.submitInput({ ...input, captureId: previousCaptures[0]?.id });
        if (engine.outcome.change) checkState(engine, input, previousCaptures);
      }
      captureCount += engine.captures.length;
    },
  );
  fc.assert(property, { seed, numRuns: 120 });
  // Guards against generators that never get as far as recording an entry.
  expect(captureCount).toBeGreaterThan(40);
}

test('the server admits whatever the engine records', () => {
  assertInvariant(1, ({ worksheet, captures, context, catalog }) => {
    if (captures.length === 0) return;
    const { id, kind, lines } = worksheet.document;
    const payload = {
      documentId: id,
      kind,
      lines,
      entries: captures.map((capture) => captureSchema.parse(capture)),
      shorts: [],
    };
    expect(findPayloadViolation(payload, context.settings, () => context.settings)).toBeNull();
    expect(findPalletConflicts(payload, (palletId) => catalog.getPallet(palletId))).toEqual([]);
  });
});

test('outbound entries never take more than a stock row holds', () => {
  assertInvariant(2, ({ worksheet, catalog, context }) => {
    if (!context.isOutbound) return;
    const entries = worksheet.listEntries();
    for (const { line, capture } of entries) {
      const isSameRow = (row) =>
        (row.binCode ?? null) === capture.binCode &&
        (!line.lotTracked || row.lotNo === capture.lotNo) &&
        (!line.palletTracked || row.palletId === capture.palletId);
      const { bins, lots } = catalog.getStock(line.itemNo);
      const stockQty = sum((catalog.getLayout().hasBins ? bins : lots).filter(isSameRow).map(({ qty }) => qty));
      const taken = entries.filter((other) => other.line.itemNo === line.itemNo && isSameRow(other.capture));
      const takenQty = sum(taken.map((other) => times(other.capture.qty, other.line.qtyPerUom)));
      // A piece is not an exact decimal of a box of twelve.
      expect(Number(takenQty)).toBeLessThan(Number(stockQty) + 0.001);
    }
  });
});

test('a refused input never records or alters a capture', () => {
  assertInvariant(3, ({ feedback, captures }, _, previousCaptures) => {
    if (feedback?.severity === 'error') expect(previousCaptures.slice(0, captures.length)).toEqual(captures);
  });
});

test('a scan removes a capture only by moving its quantity to the entry in progress', () => {
  assertInvariant(4, ({ captures, draft }, { type }, previousCaptures) => {
    if (['undo', 'changeLastQuantity', 'deleteCapture'].includes(type)) return;
    const removedCaptures = previousCaptures.filter(({ id }) => !captures.some((capture) => capture.id === id));
    if (removedCaptures.length > 0) expect(draft.entry.count).toBe(sum(removedCaptures.map(({ qty }) => qty)));
  });
});

test('every draft survives storage as JSON', () => {
  assertInvariant(5, ({ draft }) => expect(parseDraft(JSON.parse(JSON.stringify(draft)))).toEqual(draft));
});

test("a line's done quantity is the sum of its captures", () => {
  assertInvariant(6, ({ worksheet, captures }) => {
    for (const { line, capturedQty } of calculateLineTotals(worksheet.lines, captures)) {
      expect(worksheet.getDoneQty(line)).toBe(capturedQty);
    }
  });
});
