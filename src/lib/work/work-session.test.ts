import { parseBarcode } from '@dockbeam/core/barcode/parse';
import {
  createDocument,
  createPendingDocument,
  createStock,
  GTIN,
  OTHER_USER_ID,
  PALLET_1,
  TODAY,
  TRACKED,
} from '@dockbeam/core/test/fixtures';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { describe, expect, test, vi } from 'vitest';
import { ApiError } from '../handheld/api/api-error';
import { createFakeHandheld, openTestSession } from './test/fake-handheld';

const LABEL = `(02)${GTIN.A}(17)281231(37)4(10)L1`;

describe('storing', () => {
  test('an accepted scan is one write', async () => {
    const { scanCode, store } = await openTestSession();
    expect(await scanCode(LABEL)).toBe('good');
    expect(store.saveWork).toHaveBeenCalledOnce();
  });

  test('a refused scan is no write', async () => {
    const { scanCode, store } = await openTestSession();
    expect(await scanCode('B')).toBe('bad');
    expect(store.saveWork).not.toHaveBeenCalled();
  });

  test('neither the tone nor the view comes before the write has finished', async () => {
    const { scanCode, session, store } = await openTestSession();
    store.saveWork.mockReturnValueOnce(new Promise(() => {}));
    const onResult = vi.fn();
    session.subscribe(onResult);
    void scanCode(LABEL).then(onResult);
    await flushPromises();
    expect([store.saveWork.mock.calls.length, onResult.mock.calls.length]).toEqual([1, 0]);
  });

  test('a failed write gives the bad tone and a message, and changes nothing', async () => {
    const { scanCode, session, store } = await openTestSession();
    const before = session.getView();
    store.saveWork.mockRejectedValueOnce(new Error('database or disk is full'));
    expect(await scanCode(LABEL)).toBe('bad');
    expect(session.getView()).toEqual({ ...before, feedback: { severity: 'error', code: 'saveFailed' } });
  });

  test('a scan that the store refuses during Post says that the document is read-only', async () => {
    const { scanCode, session, store } = await openTestSession();
    store.saveWork.mockRejectedValueOnce(ApiError.refused('notAllowed', 'The document is being posted.'));
    await scanCode(LABEL);
    expect(session.getView().feedback).toEqual({ severity: 'error', code: 'documentReadOnly' });
  });

  test('the scan after a failed write is recorded once', async () => {
    const { scanCode, session, store } = await openTestSession();
    store.saveWork.mockRejectedValueOnce(new Error('database or disk is full'));
    await Promise.all([scanCode(LABEL), scanCode(LABEL)]);
    expect(session.getView().focus.doneQty).toBe('4');
  });

  test('200 unit scans submitted at once count exactly 200', async () => {
    const { scanCode, stored } = await openTestSession({
      lines: [{ expectedQty: '300' }],
      settings: { perUnitScan: true },
    });
    await Promise.all(Array.from({ length: 200 }, () => scanCode(GTIN.A)));
    expect([...stored.captures.values()]).toMatchObject([{ qty: '200' }]);
  });

  test('a restart in the middle of an entry loses nothing', async () => {
    const { scanCode, session, openSession } = await openTestSession({ hasBins: true, lines: [TRACKED] });
    await Promise.all(['B2', LABEL, 'A', 'L2'].map(scanCode));
    expect((await openSession()).getView()).toEqual(session.getView());
  });

  test('an accepted input that fills no step has no tone', async () => {
    const { session } = await openTestSession();
    expect(await session.submitInput({ type: 'clearEntry' })).toBeUndefined();
  });

  test('acceptsBarcode answers without storing', async () => {
    const { session, store } = await openTestSession();
    expect([LABEL, GTIN.B].map((code) => session.acceptsBarcode(parseBarcode(code, TODAY)))).toEqual([true, false]);
    expect(store.saveWork).not.toHaveBeenCalled();
  });
});

describe('opening and closing', () => {
  test('a closed document has no session', async () => {
    const { changeStoredWork, openSession } = createFakeHandheld();
    changeStoredWork({ document: null });
    expect(await openSession()).toBeNull();
  });

  test('a change during the first read is not missed', async () => {
    const { changeStoredWork, openSession, store } = createFakeHandheld();
    const outdatedWork = await store.readWork();
    store.readWork.mockImplementationOnce(async () => {
      changeStoredWork({ readOnly: true });
      return outdatedWork;
    });
    const session = await openSession();
    await session.close();
    expect(session.getView().access).toBe('readOnly');
  });

  test('close waits for the inputs already submitted', async () => {
    const { scanCode, session, stored } = await openTestSession();
    void scanCode(LABEL);
    await session.close();
    expect(stored.captures.size).toBe(1);
  });

  test('close removes every subscription', async () => {
    const { session, events } = await openTestSession();
    await session.close();
    expect(events.eventNames()).toEqual([]);
  });
});

describe('following changes', () => {
  const SMALLER_ORDER = { document: createDocument({ lines: [{ expectedQty: '3' }] }) };

  test('a change to a line that is not in focus gives a new view', async () => {
    const { session, changeStoredWork } = await openTestSession({ lines: [{}, { itemNo: 'B' }] });
    const previousView = session.getView();
    changeStoredWork({ document: createDocument({ lines: [{}, { itemNo: 'B', expectedQty: '3' }] }) });
    await session.close();
    expect(session.getView()).not.toBe(previousView);
  });

  test('a new expected quantity reaches the view, and the entry in progress stays', async () => {
    const { scanCode, changeStoredWork, waitForView } = await openTestSession();
    await scanCode('A');
    changeStoredWork(SMALLER_ORDER);
    expect(await waitForView()).toMatchObject({ currentStep: 'quantity', suggestedQty: '3' });
  });

  test('a refusal stays in view through a refresh', async () => {
    const { scanCode, changeStoredWork, waitForView } = await openTestSession();
    await scanCode('B');
    changeStoredWork(SMALLER_ORDER);
    expect((await waitForView()).feedback.code).toBe('wrongItem');
  });

  test('a failed read is repeated before the next input', async () => {
    const { scanCode, changeStoredWork, session, store } = await openTestSession();
    store.readWork.mockRejectedValueOnce(new Error('database is locked'));
    changeStoredWork(SMALLER_ORDER);
    await scanCode(LABEL);
    expect(session.getView().feedback).toMatchObject({ code: 'overLimit', limitQty: '3' });
  });

  test('new stock updates the suggestion', async () => {
    const { scanCode, session, store, events } = await openTestSession({ kind: 'prodPick', stock: [{ qty: '2' }] });
    await scanCode('A');
    store.catalog.applyChanges({ stock: [{ key: 'A', version: 2, value: createStock('A', [{ qty: '6' }]) }] });
    events.emit('catalog');
    expect(session.getView().suggestedQty).toBe('6');
  });

  test('a new setting applies to the entry in progress', async () => {
    const { scanCode, changeAccount, waitForView } = await openTestSession();
    await scanCode('A');
    changeAccount({ requireLot: true });
    expect((await waitForView()).currentStep).toBe('lot');
  });

  test('entries after a shift change belong to the new user', async () => {
    const { scanCode, changeAccount, session } = await openTestSession();
    changeAccount({}, { id: OTHER_USER_ID, role: 'operator' });
    await scanCode(LABEL);
    expect(session.listEntries()).toMatchObject([{ capture: { userId: OTHER_USER_ID } }]);
  });

  test.each([
    [{ readOnly: true }, 'readOnly', 'documentReadOnly'],
    [{ document: null }, 'closed', 'documentClosed'],
  ])('after %o the document is %s and refuses scans', async (change, access, code) => {
    const { scanCode, changeStoredWork, session } = await openTestSession();
    changeStoredWork(change);
    expect(await scanCode(LABEL)).toBe('bad');
    expect(session.getView()).toMatchObject({ access, currentStep: null, feedback: { code } });
  });

  test('a switch to another location or connection closes the document', async () => {
    const { handheld, changeAccount, waitForView } = await openTestSession();
    handheld.getWorkStore.mockResolvedValue(createFakeHandheld().store);
    changeAccount({});
    expect((await waitForView()).access).toBe('closed');
  });
});

test('where picking is mandatory, a queued pick can be consumed before it has posted', async () => {
  const pick = createPendingDocument({ kind: 'prodPick', lines: [{ toBinCode: 'PROD' }] }, [
    { binCode: 'B1', qty: '6' },
  ]);
  const { scanCode, session } = await openTestSession({
    kind: 'consumption',
    hasBins: true,
    lines: [{ binCode: 'PROD', maxQty: '0' }],
    stock: [{ binCode: 'B1' }],
    pendingDocuments: [pick],
  });
  await Promise.all(['PROD', 'A'].map(scanCode));
  expect(session.getView().suggestedQty).toBe('6');
});

describe('background lookups', () => {
  test('an unknown code is resolved', async () => {
    const { scanCode, store } = await openTestSession();
    await scanCode(GTIN.UNKNOWN);
    expect(store.requestItemLookup).toHaveBeenCalledExactlyOnceWith(GTIN.UNKNOWN);
  });

  test("an unavailable lot refreshes the item's stock", async () => {
    const { scanCode, store } = await openTestSession({ kind: 'prodPick', lines: [TRACKED] });
    await scanCode(LABEL);
    expect(store.requestStockRefresh).toHaveBeenCalledExactlyOnceWith('A');
  });

  test('an accepted scan makes no request', async () => {
    const { scanCode, store } = await openTestSession({ kind: 'prodPick', stock: [{}] });
    await scanCode(LABEL);
    expect([...store.requestItemLookup.mock.calls, ...store.requestStockRefresh.mock.calls]).toEqual([]);
  });
});

describe('issuing an SSCC', () => {
  const ISSUE_SSCC = { type: 'issueSscc' };
  const openOutput = (ssccs) => openTestSession({ kind: 'output', settings: { gs1Prefix: '9521234' }, ssccs });

  test('fills the pallet step, and does not count as typed', async () => {
    const { scanCode, enterText, session } = await openOutput([PALLET_1]);
    await Promise.all([scanCode('A'), session.submitInput(ISSUE_SSCC), enterText('4')]);
    expect(session.getView().lastEntry).toMatchObject([{ capture: { palletId: PALLET_1, typed: false } }]);
  });

  test('says so when the device has none left', async () => {
    const { scanCode, session } = await openOutput([]);
    await Promise.all([scanCode('A'), session.submitInput(ISSUE_SSCC)]);
    expect(session.getView().feedback.code).toBe('noSsccReserved');
  });

  test('a double tap uses one number', async () => {
    const { scanCode, session, store } = await openOutput([PALLET_1]);
    await Promise.all([scanCode('A'), session.submitInput(ISSUE_SSCC), session.submitInput(ISSUE_SSCC)]);
    expect(store.allocateSscc).toHaveBeenCalledOnce();
  });
});

describe('the lost-separator question', () => {
  const RUN_TOGETHER = `01${GTIN.A}10L5810117271126`;
  const getStepValues = (session) =>
    Object.fromEntries(session.getView().steps.map(({ step, value }) => [step, value]));

  test.each([
    [true, { lot: 'L58101', expiry: '2027-11-26' }],
    [false, { lot: 'L5810117271126', expiry: null }],
  ])('answered with split %s fills %o', async (split, expectedValues) => {
    const { scanCode, session } = await openTestSession({ lines: [TRACKED] });
    expect(await scanCode(RUN_TOGETHER)).toBe('bad');
    expect(await session.submitInput({ type: 'answerSeparator', split })).toBe('good');
    expect(getStepValues(session)).toMatchObject(expectedValues);
  });

  test('is dismissed by another input', async () => {
    const { scanCode, session } = await openTestSession({ lines: [TRACKED] });
    await Promise.all([
      scanCode(RUN_TOGETHER),
      scanCode('A'),
      session.submitInput({ type: 'answerSeparator', split: true }),
    ]);
    expect(getStepValues(session).lot).toBeNull();
  });
});
