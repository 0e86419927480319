import { makeSscc } from '@dockbeam/core/barcode/keys';
import { describe, expect, test } from 'vitest';
import { OPERATOR, SUPERVISOR } from '../../../../dev/sample/accounts';
import { neverRespond, respondWithError, TODAY } from '../test/test-device';
import {
  captureAndPost,
  FIRST_LINE,
  listRows,
  listRowStates,
  PICK_ERP_DATA,
  postDocument,
  readWork,
  saveCapture,
  SECOND_LINE,
  startWarehouse,
} from '../test/warehouse';

const SUPERVISOR_BADGE = { badge: SUPERVISOR.badge, pin: SUPERVISOR.pin };

/** The device has an entry of 4 on the first line, which expects 10. */
async function startWithEntry({ number = 'PO-1', kind = 'receive', user = OPERATOR } = {}) {
  const warehouse = await startWarehouse({ user });
  const documentId = warehouse.getId(number, kind);
  return { ...warehouse, documentId, capture: await saveCapture(warehouse.device, documentId) };
}

describe('Post', () => {
  test('without entries has nothing to post', async () => {
    const { device, getId } = await startWarehouse();
    expect(await postDocument(device, getId('PO-1'))).toEqual({ outcome: 'nothingToPost' });
  });

  test('pressed twice at once makes one posting', async () => {
    const { device, documentId, listBookedQuantities } = await startWithEntry();
    const [first, second] = await Promise.all([postDocument(device, documentId), postDocument(device, documentId)]);
    expect(second).toEqual(first);
    expect(listBookedQuantities()).toEqual([4]);
  });

  test('pressed again while the posting is queued returns the same posting', async () => {
    const { device, documentId } = await startWithEntry();
    await device.setAirplaneMode(true);
    const first = await postDocument(device, documentId);
    expect(await postDocument(device, documentId)).toEqual(first);
  });

  test('makes the document captured and read-only', async () => {
    const { device, documentId, capture } = await startWithEntry();
    await device.setAirplaneMode(true);
    await postDocument(device, documentId);
    await device.restartApp();
    expect(await device.handheld.documents.getSummary(documentId)).toMatchObject({ status: 'captured', progress: 0.1 });
    expect(await readWork(device, documentId)).toMatchObject({ readOnly: true, captures: [capture] });
    await expect(saveCapture(device, documentId)).rejects.toMatchObject({ code: 'notAllowed' });
  });

  test('refuses a scan during its stale check', async () => {
    const { device, documentId } = await startWithEntry();
    const releaseRefetch = device.holdNextResponse('document');
    const post = postDocument(device, documentId);
    await expect(saveCapture(device, documentId)).rejects.toMatchObject({ code: 'notAllowed' });
    await releaseRefetch();
    await post;
  });

  test('that fails half-way keeps the entries and queues nothing', async () => {
    const { device, documentId, capture } = await startWithEntry();
    device.failingStatements = /INTO work_log/;
    await expect(postDocument(device, documentId)).rejects.toThrow('disk is full');
    device.failingStatements = null;
    await device.restartApp();
    expect(await listRows(device)).toEqual([]);
    expect((await readWork(device, documentId)).captures).toEqual([capture]);
  });

  test("of a part leaves an open document that expects the ERP's remainder", async () => {
    const { device, documentId } = await startWithEntry();
    await postDocument(device, documentId);
    const work = await readWork(device, documentId);
    expect(work).toMatchObject({ readOnly: false, captures: [] });
    expect(work.document.lines[0].expectedQty).toBe('6');
  });

  test('updates the local stock from the response', async () => {
    const { device, documentId } = await startWithEntry();
    await postDocument(device, documentId);
    const store = await device.handheld.getWorkStore();
    expect(store.catalog.getStock('A').lots).toMatchObject([{ qty: '104' }]);
    expect(store.getPendingEntries()).toEqual([]);
  });

  test('of a consumption counts the queued pick that it depends on', async () => {
    const { device, getId } = await startWarehouse({ erpData: PICK_ERP_DATA });
    await device.setAirplaneMode(true);
    await captureAndPost(device, getId('PK-MO-1', 'prodPick'), { binCode: 'RACK' });
    await captureAndPost(device, getId('MO-1', 'consumption'), { binCode: 'LINE' });
    await device.setAirplaneMode(false);
    expect(await listRowStates(device)).toEqual(['posted', 'posted']);
  });

  test('sends the shorts of lines that are still incomplete', async () => {
    const { device, documentId, capture } = await startWithEntry({ user: SUPERVISOR });
    const store = await device.handheld.getWorkStore();
    const shorts = [FIRST_LINE, SECOND_LINE].map((lineId) => ({ lineId, reason: 'damaged', userId: capture.userId }));
    await store.saveWork((await store.readWork(documentId)).document, { putShorts: shorts });
    const id = await captureAndPost(device, documentId, { qty: '6' });
    const { payload } = await device.handheld.callApi('posting', { params: { id } });
    expect(payload.shorts).toEqual([shorts[1]]);
  });
});

describe('a document with only shorts', () => {
  async function startWithShort({ number = 'PO-1', kind = 'receive' } = {}) {
    const warehouse = await startWarehouse();
    const { device } = warehouse;
    const documentId = warehouse.getId(number, kind);
    const store = await device.handheld.getWorkStore();
    const short = { lineId: FIRST_LINE, reason: 'notFound', userId: device.status.account.user.id };
    await store.saveWork((await store.readWork(documentId)).document, { putShorts: [short] });
    return { ...warehouse, documentId };
  }

  test('is queued offline, and on Ship needs no approval', async () => {
    const { device, documentId } = await startWithShort({ number: 'SO-COMPLETE', kind: 'ship' });
    await device.setAirplaneMode(true);
    await postDocument(device, documentId);
    expect(await listRows(device)).toMatchObject([{ state: 'queued', entryCount: 0 }]);
  });

  test("reaches the supervisor's activity report, even while the ERP is unavailable", async () => {
    const { device, documentId, addDevice, controls } = await startWithShort();
    const { handheld } = await addDevice(SUPERVISOR);
    controls.setErpSwitches({ unavailable: true });
    await postDocument(device, documentId);
    const { shorts } = await handheld.callApi('activity', { query: { from: TODAY, to: TODAY } });
    expect(shorts).toMatchObject([{ documentNumber: 'PO-1', itemNo: 'A', missingQty: '10', reason: 'notFound' }]);
  });

  test('is open again after the report', async () => {
    const { device, documentId } = await startWithShort();
    await postDocument(device, documentId);
    expect(await readWork(device, documentId)).toMatchObject({ readOnly: false, shorts: [] });
  });

  test('has nothing to post once the ERP has closed it', async () => {
    const { device, documentId, company } = await startWithShort();
    company.closeDocument(documentId);
    expect(await postDocument(device, documentId)).toEqual({ outcome: 'nothingToPost' });
  });
});

describe('stale data', () => {
  test('a changed quantity is shown old against new', async () => {
    const { device, documentId, company } = await startWithEntry();
    company.changeLine(documentId, FIRST_LINE, { qty: 8 });
    expect(await postDocument(device, documentId)).toMatchObject({
      outcome: 'stale',
      documentClosed: false,
      changes: [{ before: { expectedQty: '10' }, after: { expectedQty: '8' }, capturedQty: '4' }],
    });
  });

  test('an accepted change does not block the next Post', async () => {
    const { device, documentId, company, listBookedQuantities } = await startWithEntry();
    company.changeLine(documentId, FIRST_LINE, { qty: 8 });
    await device.handheld.documents.acceptChanges(documentId, (await postDocument(device, documentId)).changes);
    await postDocument(device, documentId);
    expect(listBookedQuantities()).toEqual([4]);
  });

  test('a change that a refresh brought is shown even after the entry was amended', async () => {
    const { device, documentId, company, capture } = await startWithEntry();
    company.changeLine(documentId, FIRST_LINE, { qty: 8 });
    await device.handheld.documents.refreshDocuments();
    await saveCapture(device, documentId, { id: capture.id, qty: '5' });
    expect((await postDocument(device, documentId)).outcome).toBe('stale');
  });

  test('a quantity that fell below the entries must be corrected first', async () => {
    const { device, documentId, company } = await startWithEntry();
    company.changeLine(documentId, FIRST_LINE, { qty: 3 });
    await device.handheld.documents.acceptChanges(documentId, (await postDocument(device, documentId)).changes);
    expect(await postDocument(device, documentId)).toMatchObject({ outcome: 'overLimit', lines: [{ limit: '3' }] });
  });

  test('entries of a line that now has another item are never posted to it', async () => {
    const { device, documentId, company } = await startWithEntry({ number: 'PO-2' });
    company.changeLine(documentId, FIRST_LINE, { itemNo: 'B' });
    await device.handheld.documents.acceptChanges(documentId, (await postDocument(device, documentId)).changes);
    await captureAndPost(device, documentId, { qty: '1' });
    expect(company.getLedger()).toMatchObject([{ itemNo: 'B', qty: 1 }]);
    expect(await listRowStates(device)).toEqual(['unposted', 'posted']);
  });

  test('a closed document is reported', async () => {
    const { device, documentId, company } = await startWithEntry();
    company.closeDocument(documentId);
    expect(await postDocument(device, documentId)).toMatchObject({ outcome: 'stale', documentClosed: true });
  });

  test('Post waits 2 s for the refetch, which is then repeated before the first send', async () => {
    const { device, documentId } = await startWithEntry();
    device.interceptNext('document', neverRespond);
    const post = postDocument(device, documentId);
    await device.waitUntilIdle();
    await device.advanceTime(2_000);
    expect((await post).outcome).toBe('queued');
    expect(device.listRequests('document')).toHaveLength(2);
  });
});

describe('two handhelds on one document', () => {
  test('postings of different lines both succeed', async () => {
    const { device, documentId, addDevice, listBookedQuantities } = await startWithEntry();
    await captureAndPost(await addDevice(SUPERVISOR), documentId, { lineId: SECOND_LINE, qty: '30' });
    await postDocument(device, documentId);
    expect(listBookedQuantities()).toEqual([30, 4]);
  });

  test('on the same line the second user is shown what the first posted', async () => {
    const { device, documentId, addDevice } = await startWithEntry();
    await captureAndPost(await addDevice(SUPERVISOR), documentId, { qty: '3' });
    const { changes } = await postDocument(device, documentId);
    expect(changes[0].postedByOthers).toMatchObject([{ qty: '3', userName: SUPERVISOR.name }]);
  });

  test('a pallet label cannot be posted twice', async () => {
    const { device, getId, addDevice } = await startWarehouse();
    const documentId = getId('PO-1');
    const palletId = makeSscc('9521234', 1);
    await saveCapture(device, documentId, { palletId });
    await captureAndPost(await addDevice(SUPERVISOR), documentId, { palletId });
    await device.handheld.documents.acceptChanges(documentId, (await postDocument(device, documentId)).changes);
    expect(await postDocument(device, documentId)).toMatchObject({
      outcome: 'palletTaken',
      pallets: [{ palletId, userName: SUPERVISOR.name }],
    });
  });
});

describe('a partial shipment', () => {
  const startPartialShipment = (user) => startWithEntry({ number: 'SO-1', kind: 'ship', user });

  test('needs approval, even when a supervisor posts it', async () => {
    const { device, documentId } = await startPartialShipment(SUPERVISOR);
    expect(await postDocument(device, documentId)).toMatchObject({ outcome: 'needsApproval', openLines: [{}, {}] });
  });

  test('cannot be confirmed by an operator', async () => {
    const { device, documentId } = await startPartialShipment(OPERATOR);
    await expect(postDocument(device, documentId, 'self')).rejects.toMatchObject({ code: 'forbidden' });
  });

  test("is approved by a supervisor's badge on the operator's device", async () => {
    const { device, documentId, listBookedQuantities } = await startPartialShipment(OPERATOR);
    await postDocument(device, documentId, SUPERVISOR_BADGE);
    expect(listBookedQuantities()).toEqual([4]);
  });

  test('is refused where the order must ship complete', async () => {
    const { device, documentId } = await startWithEntry({ number: 'SO-COMPLETE', kind: 'ship', user: SUPERVISOR });
    expect((await postDocument(device, documentId, 'self')).outcome).toBe('mustShipComplete');
  });

  test('confirmed offline is signed on reconnecting', async () => {
    const { device, documentId, listBookedQuantities } = await startPartialShipment(SUPERVISOR);
    await device.setAirplaneMode(true);
    await postDocument(device, documentId, 'self');
    await device.setAirplaneMode(false);
    expect(listBookedQuantities()).toEqual([4]);
  });

  test('behind a posting in backoff is signed before its supervisor leaves', async () => {
    const { device, documentId, getId } = await startPartialShipment(SUPERVISOR);
    device.interceptNext('post', respondWithError(503, 'erpUnavailable'));
    await captureAndPost(device, getId('PO-1'));
    await postDocument(device, documentId, 'self');
    await device.signIn(OPERATOR);
    expect(await listRowStates(device)).toEqual(['posted', 'posted']);
  });

  test('that failed unsigned asks for approval when another supervisor retries it', async () => {
    const { device, documentId } = await startPartialShipment(SUPERVISOR);
    const otherSupervisor = { email: 'other@example.test', name: 'Other', password: 'other-password' };
    await device.handheld.callApi('addUser', { body: { ...otherSupervisor, role: 'supervisor', locationCode: null } });
    device.interceptNext('approve', respondWithError(403, 'forbidden'));
    const { postingId } = await postDocument(device, documentId, 'self');
    await device.signIn(otherSupervisor);
    await device.handheld.queue.retryPosting(postingId);
    await device.waitUntilIdle();
    expect(await listRowStates(device)).toEqual(['awaitingApproval']);
  });

  async function startAfterSupervisorLeft() {
    const warehouse = await startPartialShipment(SUPERVISOR);
    const { device, documentId } = warehouse;
    await device.setAirplaneMode(true);
    const { postingId } = await postDocument(device, documentId, 'self');
    await device.handheld.session.signOut();
    await device.setAirplaneMode(false);
    await device.signIn(OPERATOR);
    return { ...warehouse, postingId };
  }

  test('waits in the queue if its supervisor left before it was signed', async () => {
    const { device } = await startAfterSupervisorLeft();
    expect(await listRows(device)).toMatchObject([{ state: 'awaitingApproval', actions: ['approve'] }]);
  });

  test('that waits is approved by badge', async () => {
    const { device, postingId } = await startAfterSupervisorLeft();
    await device.handheld.queue.approvePosting(postingId, SUPERVISOR_BADGE);
    await device.waitUntilIdle();
    expect(await listRowStates(device)).toEqual(['posted']);
  });

  test('that waits is approved by a supervisor who signs in', async () => {
    const { device, postingId } = await startAfterSupervisorLeft();
    await device.signIn(SUPERVISOR);
    await device.handheld.queue.approvePosting(postingId, 'self');
    await device.waitUntilIdle();
    expect(await listRowStates(device)).toEqual(['posted']);
  });

  test("that waits is approved from a supervisor's own device", async () => {
    const { postingId, addDevice, listBookedQuantities } = await startAfterSupervisorLeft();
    await (await addDevice(SUPERVISOR)).handheld.queue.approvePosting(postingId, 'self');
    expect(listBookedQuantities()).toEqual([4]);
  });
});
