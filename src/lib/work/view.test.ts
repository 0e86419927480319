import { GTIN, OTHER_USER_ID, TRACKED } from '@dockbeam/core/test/fixtures';
import { describe, expect, test, vi } from 'vitest';
import { openTestSession } from './test/fake-handheld';

describe('steps', () => {
  test('are listed in their order, with the values that a label filled', async () => {
    const { scanCode, session } = await openTestSession({ kind: 'output', hasBins: true, lines: [TRACKED] });
    await scanCode(`(01)${GTIN.A}(17)281231(10)L1`);
    expect(session.getView().steps).toEqual([
      { step: 'bin', state: 'current', value: null },
      { step: 'item', state: 'done', value: 'A' },
      { step: 'lot', state: 'done', value: 'L1' },
      { step: 'expiry', state: 'done', value: '2028-12-31' },
      { step: 'pallet', state: 'pending', value: null },
      { step: 'quantity', state: 'pending', value: null },
    ]);
  });

  test('do not announce an outbound expiry date, which the lot fills', async () => {
    const { session } = await openTestSession({ kind: 'prodPick', lines: [TRACKED] });
    expect(session.getView().steps.map(({ step }) => step)).toEqual(['item', 'lot', 'quantity']);
  });

  test("show a label's past date as rejected, next to its lot", async () => {
    const { scanCode, session } = await openTestSession();
    expect(await scanCode(`(01)${GTIN.A}(17)261231(10)L1`)).toBe('bad');
    expect(session.getView().steps.slice(1, 3)).toEqual([
      { step: 'lot', state: 'done', value: 'L1' },
      { step: 'expiry', state: 'rejected', value: '2026-12-31' },
    ]);
  });

  test('in per-unit mode keep their values and show the count, without a keypad', async () => {
    const { scanCode, session } = await openTestSession({ settings: { perUnitScan: true } });
    await Promise.all([`(01)${GTIN.A}(10)L1`, 'A'].map(scanCode));
    expect(session.getView()).toMatchObject({
      steps: [{ value: 'A' }, { value: 'L1' }, { step: 'quantity', state: 'current', value: '2' }],
      canTypeQuantity: false,
      hasPartialEntry: false,
    });
  });
});

describe('completion', () => {
  test('the last line completes the document', async () => {
    const { scanCode, session } = await openTestSession();
    await scanCode(`(02)${GTIN.A}(37)10`);
    expect(session.getView()).toMatchObject({ isComplete: true, focus: { doneQty: '10', status: 'complete' } });
  });

  test('an entry within the tolerance that is still in progress does not', async () => {
    const { scanCode, session } = await openTestSession({
      captures: [{ qty: '10' }],
      settings: { overReceiptPct: 10 },
    });
    await scanCode('A');
    expect(session.getView()).toMatchObject({ isComplete: false, hasPartialEntry: true });
  });
});

describe('identity', () => {
  test('a scan replaces only the parts that it changed', async () => {
    const { scanCode, session } = await openTestSession({ lines: [TRACKED] });
    await scanCode('A');
    const before = session.getView();
    await scanCode('L1');
    const after = session.getView();
    expect(Object.keys(after).filter((key) => after[key] !== before[key])).toEqual(['steps', 'currentStep']);
    expect(after.steps[0]).toBe(before.steps[0]);
  });

  test('a catalog change that does not affect the view notifies nobody', async () => {
    const { session, events } = await openTestSession();
    const listener = vi.fn();
    session.subscribe(listener);
    events.emit('catalog');
    expect(listener).not.toHaveBeenCalled();
  });

  test('a repeated refusal is an update', async () => {
    const { scanCode, session } = await openTestSession();
    await scanCode('B');
    const { feedback } = session.getView();
    await scanCode('B');
    expect(session.getView().feedback).not.toBe(feedback);
  });

  test('the view is plain JSON', async () => {
    const { scanCode, session } = await openTestSession();
    await scanCode(`(02)${GTIN.A}(37)4`);
    expect(JSON.parse(JSON.stringify(session.getView()))).toStrictEqual(session.getView());
  });
});

describe('queries', () => {
  test('listLines gives every line its status', async () => {
    const { session } = await openTestSession({
      lines: [{}, {}, {}, {}, {}, { maxQty: '0' }, { unsupported: 'serialTracked' }],
      captures: [{ lineId: 'line-4' }, { lineId: 'line-5', qty: '10' }],
    });
    await session.submitInput({ type: 'skipLine' });
    await session.submitInput({ type: 'reportShort', reason: 'notFound' });
    expect(session.listLines().map(({ status }) => status)).toEqual([
      'skipped',
      'short',
      'open',
      'inProgress',
      'complete',
      'capped',
      'unsupported',
    ]);
  });

  test('listEntries says which entries the user may delete', async () => {
    const { session } = await openTestSession({ captures: [{}, { userId: OTHER_USER_ID }] });
    expect(session.listEntries().map(({ canDelete }) => canDelete)).toEqual([true, false]);
  });

  const PICK = {
    kind: 'prodPick',
    hasBins: true,
    lines: [{ ...TRACKED, binCode: 'B1' }],
    stock: [
      { binCode: 'B1', lotNo: 'LATE', expiryDate: '2028-06-30' },
      { binCode: 'B1', lotNo: 'EARLY', expiryDate: '2027-06-30' },
      { binCode: 'B1', lotNo: 'EXPIRED', expiryDate: '2026-06-30' },
      { binCode: 'B1', lotNo: 'HELD', expiryDate: '2027-02-28', blocked: true },
      { binCode: 'B2', lotNo: 'ELSEWHERE', expiryDate: '2027-03-31' },
    ],
  };

  test("listSelectableLots gives the bin's usable lots, earliest expiry first", async () => {
    const { session } = await openTestSession(PICK);
    expect(session.listSelectableLots().map(({ lotNo }) => lotNo)).toEqual(['EARLY', 'LATE']);
  });

  test('listStockOptions gives all stock of the item, with why it cannot be taken', async () => {
    const { session } = await openTestSession(PICK);
    expect(session.listStockOptions().map(({ restriction }) => restriction)).toEqual([
      'expired',
      'blocked',
      'otherBin',
      null,
      null,
    ]);
  });
});
