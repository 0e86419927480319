import { describe, expect, test, vi } from 'vitest';
import { generateCompany } from '../../../../dev/business-central/generate-company';
import { TODAY } from '../test/test-device';
import {
  captureAndPost,
  createCapture,
  FIRST_LINE,
  postDocument,
  readWork,
  saveCapture,
  SECOND_LINE,
  startWarehouse,
} from '../test/warehouse';

async function openDocument() {
  const warehouse = await startWarehouse();
  const store = await warehouse.device.handheld.getWorkStore();
  const { document } = await store.readWork(warehouse.getId('PO-1'));
  return { ...warehouse, store, document };
}

describe('saveWork', () => {
  test('stores captures in order, with shorts and the draft, over a restart', async () => {
    const { device, store, document } = await openDocument();
    const captures = ['3', '1', '2'].map((qty) => createCapture(device, { qty }));
    const shorts = [{ lineId: SECOND_LINE, reason: 'damaged', userId: captures[0].userId }];
    await store.saveWork(document, { putCaptures: captures, putShorts: shorts, draft: { lotNo: "L'1\u0000" } });
    await device.restartApp();
    expect(await readWork(device, document.id)).toMatchObject({ captures, shorts, draft: { lotNo: "L'1\u0000" } });
  });

  test('updates and deletes captures by id, and leaves the rest', async () => {
    const { device, store, document } = await openDocument();
    const [first, second, third] = ['1', '2', '3'].map((qty) => createCapture(device, { qty }));
    await store.saveWork(document, { putCaptures: [first, second, third], draft: 'kept' });
    await store.saveWork(document, { putCaptures: [{ ...first, qty: '5' }], deleteCaptureIds: [second.id] });
    await device.restartApp();
    expect(await readWork(device, document.id)).toMatchObject({ captures: [{ qty: '5' }, third], draft: 'kept' });
  });

  test('rejects and changes nothing when the write fails', async () => {
    const { device, store, document } = await openDocument();
    device.failingStatements = /INTO work_log/;
    await expect(store.saveWork(document, { putCaptures: [createCapture(device)] })).rejects.toThrow('disk is full');
    expect(store.getPendingEntries()).toEqual([]);
  });

  async function recordScanCalls(lineCount) {
    const documentsPerKind = { receive: 1, ship: 0, production: 0 };
    const erpData = generateCompany({ seed: 1, today: TODAY, documentsPerKind, linesPerDocument: lineCount });
    const { device, getId } = await startWarehouse({ erpData });
    const store = await device.handheld.getWorkStore();
    const { document } = await store.readWork(getId('PO-00001'));
    const earlierCaptures = document.lines.map(({ id }) => createCapture(device, { lineId: id }));
    await store.saveWork(document, { putCaptures: earlierCaptures });
    device.statements.length = 0;
    device.requests.length = 0;
    await store.saveWork(document, { putCaptures: [createCapture(device)], draft: { step: 'item' } });
    await device.waitUntilIdle();
    return device;
  }

  test('is one SQL statement and no request', async () => {
    const { statements, requests } = await recordScanCalls(10);
    expect(statements).toHaveLength(1);
    expect(requests).toEqual([]);
  });

  test('writes no more for 1,000 lines than for 10', async () => {
    const getLength = async (lineCount) => JSON.stringify((await recordScanCalls(lineCount)).statements).length;
    expect((await getLength(1_000)) / (await getLength(10))).toBeCloseTo(1, 1);
  });
});

describe('getPendingEntries', () => {
  test('lists queued and unposted entries', async () => {
    const { device, store, getId } = await openDocument();
    await device.setAirplaneMode(true);
    await captureAndPost(device, getId('PO-2'), { qty: '2' });
    await saveCapture(device, getId('PO-1'), { qty: '1' });
    const pending = store
      .getPendingEntries()
      .map(({ header, inPosting, captures }) => [header.number, inPosting, [...captures.values()][0].qty]);
    expect(pending).toEqual([
      ['PO-2', true, '2'],
      ['PO-1', false, '1'],
    ]);
  });
});

describe('watchDocument', () => {
  async function startWatching() {
    const opened = await openDocument();
    const listener = vi.fn();
    opened.store.watchDocument(opened.document.id, listener);
    return { ...opened, listener };
  }

  test('reports a change in the ERP', async () => {
    const { device, company, document, listener } = await startWatching();
    company.changeLine(document.id, FIRST_LINE, { qty: 8 });
    await device.handheld.documents.refreshDocuments();
    expect(listener).toHaveBeenCalledOnce();
  });

  test('reports Post', async () => {
    const { device, document, listener } = await startWatching();
    await device.setAirplaneMode(true);
    await captureAndPost(device, document.id);
    expect(listener).toHaveBeenCalledOnce();
  });

  test("reports neither saveWork nor another document's change", async () => {
    const { device, company, document, getId, listener } = await startWatching();
    await saveCapture(device, document.id);
    company.changeLine(getId('PO-2'), FIRST_LINE, { qty: 8 });
    await device.handheld.documents.refreshDocuments();
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('document queries', () => {
  test('progress counts a line up to its expected quantity', async () => {
    const { device, getId } = await startWarehouse();
    await saveCapture(device, getId('PO-1'), { qty: '11' });
    expect(await device.handheld.documents.listByKind('receive')).toMatchObject([
      { number: 'PO-2', status: 'open', progress: 0 },
      { number: 'PO-1', status: 'inProgress', progress: 0.25 },
    ]);
  });

  test('findByNumber ignores case and outer spaces', async () => {
    const { device } = await startWarehouse();
    const summaries = await device.handheld.documents.findByNumber(' mo-1 ');
    expect(summaries.map(({ kind }) => kind).sort()).toEqual(['consumption', 'output']);
  });

  test('findByItem lists the documents that hold the item', async () => {
    const { device } = await startWarehouse();
    const summaries = await device.handheld.documents.findByItem('B');
    expect(summaries.map(({ number }) => number)).toEqual(['PO-1', 'MO-1', 'SO-1', 'SO-COMPLETE']);
  });

  test('findResumable returns the document scanned last, after a restart too', async () => {
    const { device, getId } = await startWarehouse();
    for (const number of ['PO-1', 'PO-2', 'PO-1']) await saveCapture(device, getId(number), { qty: '1' });
    await device.restartApp();
    expect((await device.handheld.documents.findResumable()).number).toBe('PO-1');
  });

  test('findResumable skips a document once Post is pressed', async () => {
    const { device, store, document } = await openDocument();
    await store.saveWork(document, { putCaptures: [createCapture(device)], draft: { step: 'item' } });
    await postDocument(device, document.id);
    expect(await device.handheld.documents.findResumable()).toBeNull();
  });
});
