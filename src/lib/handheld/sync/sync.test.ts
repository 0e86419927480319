import { isSscc } from '@dockbeam/core/barcode/keys';
import { describe, expect, test, vi } from 'vitest';
import { generateCompany } from '../../../../dev/business-central/generate-company';
import { OPERATOR, SUPERVISOR } from '../../../../dev/sample/accounts';
import { getSnapshotLockKey, rebaseSnapshot } from '../../../../server/snapshots/records';
import { dropRequest, TODAY } from '../test/test-device';
import {
  captureAndPost,
  createCapture,
  FIRST_LINE,
  listNumbers,
  readWork,
  saveCapture,
  startWarehouse,
  updateCompany,
} from '../test/warehouse';

const listRecordWrites = (device) => device.statements.filter(({ statement }) => statement.includes('INTO records'));

describe('delta sync', () => {
  test('sign-in loads all that is needed to work offline after a restart', async () => {
    const { device } = await startWarehouse();
    await device.setAirplaneMode(true);
    await device.restartApp();
    const { catalog } = await device.handheld.getWorkStore();
    const counts = await device.handheld.documents.countByKind();
    expect(counts).toEqual({ receive: 2, prodPick: 0, consumption: 1, output: 1, ship: 2 });
    expect(catalog.getLayout().code).toBe('MAIN');
    expect(catalog.getItem('A').itemNo).toBe('A');
    expect(catalog.getStock('A').lots).toMatchObject([{ qty: '100' }]);
    expect(catalog.hasDocumentNumber('PO-1')).toBe(true);
  });

  test("a stored document equals the server's", async () => {
    const { device, getId } = await startWarehouse();
    const { documents } = await device.handheld.callApi('document', { params: { id: getId('PO-1') }, query: {} });
    expect((await readWork(device, getId('PO-1'))).document).toEqual(documents[0].value);
  });

  test('the document lists are read from an index alone', async () => {
    const { device } = await startWarehouse();
    const { statement, params } = device.statements.find(({ statement }) => statement.includes('summary AS json'));
    const plan = await device.sql.all(`EXPLAIN QUERY PLAN ${statement}`, params);
    expect(plan).toMatchObject([{ detail: expect.stringContaining('COVERING INDEX document_listings') }]);
  });

  test('the catalog is loaded at start, before a screen asks for it', async () => {
    const { device } = await startWarehouse();
    await device.restartApp();
    device.statements.length = 0;
    await device.handheld.getWorkStore();
    expect(device.statements).toEqual([]);
  });

  test('a refresh writes only the changed record', async () => {
    const { device, company, getId } = await startWarehouse();
    company.changeLine(getId('PO-2'), FIRST_LINE, { qty: 8 });
    device.statements.length = 0;
    await device.handheld.documents.refreshDocuments();
    const writtenKeys = listRecordWrites(device).flatMap(({ params }) => JSON.parse(params[1]).map(([, key]) => key));
    expect(writtenKeys).toEqual([getId('PO-2')]);
  });

  test('polling refreshes at once and every 15 s until it is stopped', async () => {
    const { device } = await startWarehouse();
    device.requests.length = 0;
    const stopPolling = device.handheld.documents.startPolling();
    await device.advanceTime(30_000);
    stopPolling();
    await device.advanceTime(30_000);
    expect(device.listRequests('documents')).toHaveLength(3);
  });

  test('a failed refresh keeps the local copy and shows offline', async () => {
    const { device } = await startWarehouse();
    device.interceptNext('documents', dropRequest);
    await device.handheld.documents.refreshDocuments();
    expect(device.status).toMatchObject({ online: false, sync: { running: false, fault: null } });
    expect(await listNumbers(device)).toEqual(['PO-2', 'PO-1']);
  });

  test('an unavailable ERP is a sync fault while the device is online', async () => {
    const { device, controls } = await startWarehouse();
    controls.setErpSwitches({ unavailable: true });
    await device.handheld.documents.refreshDocuments();
    expect(device.status).toMatchObject({ online: true, sync: { fault: { code: 'erpUnavailable' } } });
  });

  test('a change that could not be stored is fetched again', async () => {
    const { device, company, getId } = await startWarehouse();
    company.closeDocument(getId('PO-2'));
    device.failingStatements = /INTO records/;
    await device.handheld.documents.refreshDocuments();
    expect(device.status.sync.fault.code).toBe('device');
    device.failingStatements = null;
    await device.handheld.documents.refreshDocuments();
    expect(await listNumbers(device)).toEqual(['PO-1']);
  });

  test('a late refresh response does not reopen a document that a posting closed', async () => {
    const { device, company, getId } = await startWarehouse();
    const documentId = getId('PO-2');
    company.changeLine(documentId, FIRST_LINE, { qty: 12 });
    const releaseRefresh = device.holdNextResponse('documents');
    void device.handheld.documents.refreshDocuments();
    await device.waitUntilIdle();
    company.changeLine(documentId, FIRST_LINE, { qty: 10 });
    await captureAndPost(device, documentId, { qty: '10' });
    await releaseRefresh();
    expect(await readWork(device, documentId)).toBeNull();
  });

  test('a refresh response that is only partly outdated applies its newer records', async () => {
    const { device, company, getId } = await startWarehouse();
    company.changeLine(getId('PO-2'), FIRST_LINE, { qty: 12 });
    company.closeDocument(getId('PO-1'));
    const releaseRefresh = device.holdNextResponse('documents');
    void device.handheld.documents.refreshDocuments();
    await device.waitUntilIdle();
    company.changeLine(getId('PO-2'), FIRST_LINE, { qty: 10 });
    await captureAndPost(device, getId('PO-2'), { qty: '10' });
    await releaseRefresh();
    expect(await listNumbers(device)).toEqual([]);
  });

  test('a document whose tombstone the server has deleted is dropped below the floor', async () => {
    const { device, company, getId, addDevice, store } = await startWarehouse();
    company.closeDocument(getId('PO-2'));
    await (await addDevice(SUPERVISOR)).handheld.documents.refreshDocuments();
    const scope = { connectionId: device.status.account.company.connection.id, locationCode: 'MAIN' };
    await store.runTransaction(getSnapshotLockKey(scope), (transaction) =>
      rebaseSnapshot(transaction, device.clock, scope),
    );
    await device.handheld.documents.refreshDocuments();
    expect(await listNumbers(device)).toEqual(['PO-1']);
  });

  test('the status keeps its unchanged parts over a refresh', async () => {
    const { device } = await startWarehouse();
    const { account, preferences } = device.status;
    await device.handheld.documents.refreshDocuments();
    expect(device.status.account).toBe(account);
    expect(device.status.preferences).toBe(preferences);
  });
});

describe('a first load of several pages', () => {
  const DOCUMENT_COUNT = 100;

  function startLargeWarehouse({ documentCount = DOCUMENT_COUNT, linesPerDocument = 20 } = {}) {
    const documentsPerKind = { receive: documentCount, ship: 0, production: 0 };
    const erpData = generateCompany({ seed: 1, today: TODAY, documentsPerKind, linesPerDocument });
    return startWarehouse({ erpData, user: null });
  }

  test('reports progress, and no data age before it is complete', async () => {
    const { device } = await startLargeWarehouse();
    const syncStatuses = new Set();
    device.handheld.subscribe('status', () => syncStatuses.add(device.status.sync));
    await device.signIn(OPERATOR);
    const partialStatuses = [...syncStatuses].filter(({ progress }) => progress);
    expect(partialStatuses[0].dataAsOf).toBeNull();
    expect(partialStatuses[1].progress.done).toBeGreaterThan(partialStatuses[0].progress.done);
    expect(device.status.sync).toMatchObject({ running: false, progress: null, dataAsOf: expect.any(String) });
  });

  test('is listed whole after a restart, although that takes several reads', async () => {
    const { device } = await startLargeWarehouse({ documentCount: 450, linesPerDocument: 1 });
    await device.signIn(OPERATOR);
    await device.restartApp();
    expect(await listNumbers(device)).toHaveLength(450);
  });

  test('writes in slices of bounded size', async () => {
    const { device } = await startLargeWarehouse();
    await device.signIn(OPERATOR);
    expect(Math.max(...listRecordWrites(device).map(({ params }) => params[1].length))).toBeLessThan(22_000);
  });

  test('resumes from its cursor after a failed request', async () => {
    const { device } = await startLargeWarehouse();
    device.interceptNext('documents', (send) => send());
    device.interceptNext('documents', dropRequest);
    await device.signIn(OPERATOR);
    await device.advanceTime(2_000);
    const [, failedUrl, resumedUrl] = device.listRequests('documents').map(({ url }) => url.href);
    expect(resumedUrl).toContain(failedUrl.match(/since=\d+/)[0]);
    expect(await listNumbers(device)).toHaveLength(DOCUMENT_COUNT);
  });
});

test('a refresh pauses for a scan that arrives during a slice', async () => {
  const { device, company, getId } = await startWarehouse();
  const store = await device.handheld.getWorkStore();
  const { document } = await store.readWork(getId('PO-1'));
  company.changeLine(getId('PO-2'), FIRST_LINE, { qty: 8 });
  const runStatement = device.sql.run;
  vi.spyOn(device.sql, 'run').mockImplementation((statement, params) => {
    if (statement.includes('INTO records')) void store.saveWork(document, { putCaptures: [createCapture(device)] });
    return runStatement(statement, params);
  });

  void device.handheld.documents.refreshDocuments();
  await device.waitUntilIdle();
  expect(device.status.sync.running).toBe(true);
  await device.advanceTime(100);
  expect(device.status.sync.running).toBe(false);
});

describe('catalog look-ups', () => {
  test('an unknown item code is resolved once in the background', async () => {
    const { device } = await startWarehouse();
    const store = await device.handheld.getWorkStore();
    store.requestItemLookup('UNSTOCKED');
    store.requestItemLookup('UNSTOCKED');
    await device.waitUntilIdle();
    expect(store.catalog.getItem('UNSTOCKED')).not.toBeNull();
    expect(device.listRequests('resolveItem')).toHaveLength(1);
  });

  test('scanned text stays one query parameter', async () => {
    const { device } = await startWarehouse();
    (await device.handheld.getWorkStore()).requestItemLookup('A&location=DEPOT#+');
    await device.waitUntilIdle();
    const { searchParams } = device.listRequests('resolveItem')[0].url;
    expect(Object.fromEntries(searchParams)).toEqual({ code: 'A&location=DEPOT#+', location: 'MAIN' });
  });

  test("a stock refresh brings the ERP's current quantity", async () => {
    const { device, company } = await startWarehouse();
    const store = await device.handheld.getWorkStore();
    company.addRecords({ stock: [{ itemNo: 'A', qty: 5 }] });
    store.requestStockRefresh('A');
    await device.waitUntilIdle();
    expect(store.catalog.getStock('A').lots).toMatchObject([{ qty: '105' }]);
  });
});

describe('presence', () => {
  test('a colleague is shown from opening a document until leaving it', async () => {
    const { device, addDevice, getId } = await startWarehouse();
    const colleagueDevice = await addDevice(SUPERVISOR);
    const stopWatching = (await colleagueDevice.handheld.getWorkStore()).watchDocument(getId('PO-1'), () => {});
    await colleagueDevice.waitUntilIdle();
    await device.advanceTime(15_000);
    expect(device.status.colleagues).toEqual({ [getId('PO-1')]: [SUPERVISOR.name] });

    stopWatching();
    await colleagueDevice.waitUntilIdle();
    await device.advanceTime(15_000);
    expect(device.status.colleagues).toEqual({});
  });

  test('a colleague whose posting has failed is still shown', async () => {
    const { device, addDevice, getId, postRejected } = await startWarehouse();
    await postRejected(device, getId('PO-1'));
    await device.advanceTime(15_000);
    expect((await addDevice(SUPERVISOR)).status.colleagues).toEqual({ [getId('PO-1')]: [OPERATOR.name] });
  });

  test('a colleague is no longer shown once their device has learned of an Edit elsewhere', async () => {
    const { device, addDevice, getId, postRejected } = await startWarehouse();
    const postingId = await postRejected(device, getId('PO-1'));
    const supervisorDevice = await addDevice(SUPERVISOR);
    await supervisorDevice.handheld.queue.editPosting(postingId);
    await device.advanceTime(15_000);
    await supervisorDevice.advanceTime(15_000);
    expect(supervisorDevice.status.colleagues).toEqual({});
  });

  test('a colleague with unposted entries is shown while the document is not open', async () => {
    const { device, addDevice, getId } = await startWarehouse();
    await saveCapture(device, getId('PO-1'));
    await device.advanceTime(15_000);
    expect((await addDevice(SUPERVISOR)).status.colleagues).toEqual({ [getId('PO-1')]: [OPERATOR.name] });
  });
});

test('a badge is not sent to the server as an item code', async () => {
  const { device } = await startWarehouse();
  (await device.handheld.getWorkStore()).requestItemLookup(SUPERVISOR.badge);
  await device.waitUntilIdle();
  expect(device.listRequests('resolveItem')).toEqual([]);
});

describe('SSCC pool', () => {
  const GS1_PREFIX = '9521234';
  const startWithPrefix = (user) => startWarehouse({ user, settings: { gs1Prefix: GS1_PREFIX } });
  const allocateSscc = async (device) => (await device.handheld.getWorkStore()).allocateSscc();

  async function allocateOffline(device, count) {
    await device.setAirplaneMode(true);
    return Promise.all(Array.from({ length: count }, () => allocateSscc(device)));
  }

  test('two offline devices never issue the same SSCC, over a restart too', async () => {
    const { device, addDevice } = await startWithPrefix(OPERATOR);
    const ssccs = [...(await allocateOffline(device, 25)), ...(await allocateOffline(await addDevice(OPERATOR), 50))];
    await device.restartApp();
    ssccs.push(...(await allocateOffline(device, 25)));
    expect(new Set(ssccs.filter(isSscc)).size).toBe(100);
  });

  test('an empty pool gives null until the device is online again', async () => {
    const { device } = await startWithPrefix(OPERATOR);
    await allocateOffline(device, 50);
    expect(await allocateSscc(device)).toBeNull();
    await device.setAirplaneMode(false);
    expect(await allocateSscc(device)).toContain(GS1_PREFIX);
  });

  test('a changed GS1 prefix takes effect at once', async () => {
    const { device } = await startWithPrefix(SUPERVISOR);
    await updateCompany(device, { settings: { gs1Prefix: '9529876' } });
    expect(await allocateSscc(device)).toMatch(/^\d9529876/);
  });
});
