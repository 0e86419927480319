import { describe, expect, test } from 'vitest';
import { OPERATOR, SUPERVISOR } from '../../../../dev/sample/accounts';
import { dropRequest, dropResponse } from '../test/test-device';
import {
  captureAndPost,
  failRemainingAttempts,
  FIRST_LINE,
  listRows,
  listRowStates,
  postDocument,
  readWork,
  saveCapture,
  SECOND_LINE,
  startWarehouse,
} from '../test/warehouse';

const listQuantities = async (device, documentId) =>
  (await readWork(device, documentId)).captures.map(({ qty }) => qty);

async function startWithFailedPosting(user = SUPERVISOR) {
  const warehouse = await startWarehouse({ user });
  const documentId = warehouse.getId('PO-1');
  const postingId = await warehouse.postRejected(warehouse.device, documentId);
  return { ...warehouse, documentId, postingId, queue: warehouse.device.handheld.queue };
}

describe('withdraw', () => {
  test('returns a posting that was never sent to its document', async () => {
    const { device, getId } = await startWarehouse();
    await device.setAirplaneMode(true);
    await device.handheld.queue.withdrawPosting(await captureAndPost(device, getId('PO-1')));
    expect(await listRows(device)).toEqual([]);
    expect(await readWork(device, getId('PO-1'))).toMatchObject({ readOnly: false, captures: [{ qty: '4' }] });
  });

  test("goes to the posting's location", async () => {
    const { device, getId } = await startWarehouse({ user: SUPERVISOR });
    await device.setAirplaneMode(true);
    const postingId = await captureAndPost(device, getId('PO-1'));
    await device.handheld.setPreferences({ locationCode: 'DEPOT' });
    await device.handheld.queue.withdrawPosting(postingId);
    expect(await listQuantities(device, getId('PO-1'))).toEqual(['4']);
  });

  test('is refused after the first send', async () => {
    const { device, getId } = await startWarehouse();
    device.interceptNext('post', dropRequest);
    const postingId = await captureAndPost(device, getId('PO-1'));
    await expect(device.handheld.queue.withdrawPosting(postingId)).rejects.toMatchObject({ code: 'notAllowed' });
  });
});

describe('a failed posting', () => {
  test.each([
    [SUPERVISOR, ['retry', 'edit', 'discard']],
    [OPERATOR, []],
  ])('offers $0.email the actions $1', async (user, actions) => {
    const { device } = await startWithFailedPosting(user);
    expect(await listRows(device)).toMatchObject([{ actions }]);
  });

  test('is retried under its own id', async () => {
    const { device, queue, postingId, company } = await startWithFailedPosting();
    await queue.retryPosting(postingId);
    await device.waitUntilIdle();
    expect(company.getLedger()).toMatchObject([{ postingId }]);
  });

  test('that is discarded returns its document to inProgress', async () => {
    const { device, queue, postingId, documentId } = await startWithFailedPosting();
    expect(await queue.discardPosting(postingId)).toEqual({ outcome: 'discarded' });
    expect((await device.handheld.documents.getSummary(documentId)).status).toBe('inProgress');
    expect(await listQuantities(device, documentId)).toEqual(['4']);
  });

  test('that is edited is voided in the ERP and posted under a new id', async () => {
    const { device, queue, postingId, documentId, company } = await startWithFailedPosting();
    expect(await queue.editPosting(postingId)).toMatchObject({ outcome: 'reopened', documentId, changes: [] });
    const { postingId: newId } = await postDocument(device, documentId);
    expect(company.getPostings()).toMatchObject([
      { id: postingId, state: 'voided' },
      { id: newId, state: 'posted' },
    ]);
  });

  test.each(['editPosting', 'discardPosting'])('stays failed when %s is tried offline', async (action) => {
    const { device, queue, postingId } = await startWithFailedPosting();
    await device.setAirplaneMode(true);
    await expect(queue[action](postingId)).rejects.toMatchObject({ kind: 'unreachable' });
    expect(await listRowStates(device)).toEqual(['failed']);
  });

  test.each(['editPosting', 'discardPosting'])('gets its entries back after a lost response to %s', async (action) => {
    const { device, queue, postingId, documentId } = await startWithFailedPosting();
    device.interceptNext('voidPosting', dropResponse);
    await expect(queue[action](postingId)).rejects.toThrow();
    await device.restartApp();
    expect(await readWork(device, documentId)).toMatchObject({ readOnly: false, captures: [{ qty: '4' }] });
  });

  test.each(['editPosting', 'discardPosting'])('that did reach the ERP is found posted by %s', async (action) => {
    const { device, getId } = await startWarehouse({ user: SUPERVISOR });
    device.interceptNext('post', dropResponse);
    const postingId = await captureAndPost(device, getId('PO-1'));
    device.holdNextResponse('postingStatuses');
    await failRemainingAttempts(device);
    expect(await device.handheld.queue[action](postingId)).toEqual({ outcome: 'posted' });
    expect(await listQuantities(device, getId('PO-1'))).toEqual([]);
  });
});

describe('a stale posting', () => {
  async function startWithUnsentStalePosting() {
    const warehouse = await startWarehouse();
    const { device, company, getId } = warehouse;
    await device.setAirplaneMode(true);
    const postingId = await captureAndPost(device, getId('PO-1'));
    company.changeLine(getId('PO-1'), FIRST_LINE, { qty: 8 });
    await device.setAirplaneMode(false);
    return { ...warehouse, postingId };
  }

  test('that was made offline is stopped before its first send', async () => {
    const { device } = await startWithUnsentStalePosting();
    expect(await listRows(device)).toMatchObject([{ state: 'stale', actions: ['review'] }]);
    expect(device.listRequests('post')).toEqual([]);
  });

  test('that was never sent can be reviewed offline', async () => {
    const { device, postingId } = await startWithUnsentStalePosting();
    await device.setAirplaneMode(true);
    const { changes } = await device.handheld.queue.reviewPosting(postingId);
    expect(changes).toMatchObject([{ before: { expectedQty: '10' }, after: { expectedQty: '8' } }]);
  });

  test('that the ERP refused is reviewed and posted again by the operator', async () => {
    const { device, company, getId, listBookedQuantities } = await startWarehouse();
    const documentId = getId('PO-1');
    device.interceptNext('post', (send) => {
      company.changeLine(documentId, FIRST_LINE, { qty: 8 });
      return send();
    });
    const { changes } = await device.handheld.queue.reviewPosting(await captureAndPost(device, documentId));
    await device.handheld.documents.acceptChanges(documentId, changes);
    await postDocument(device, documentId);
    expect(listBookedQuantities()).toEqual([4]);
  });
});

describe('unposted work', () => {
  async function startWithClosedLine(user) {
    const { device, company, getId } = await startWarehouse({ user });
    const documentId = getId('PO-1');
    await saveCapture(device, documentId);
    await saveCapture(device, documentId, { lineId: SECOND_LINE, qty: '7' });
    company.closeLine(documentId, FIRST_LINE);
    await device.handheld.documents.refreshDocuments();
    return { device, documentId, row: (await listRows(device))[0] };
  }

  test('lists the entries of a line that the ERP closed', async () => {
    const { device, row } = await startWithClosedLine(OPERATOR);
    expect(row).toMatchObject({ state: 'unposted', unpostedReason: 'lineClosed', authorName: OPERATOR.name });
    expect(await device.handheld.queue.listEntries(row.id)).toMatchObject([{ capture: { qty: '4' } }]);
  });

  test('of a closed document survives a restart and badges the queue', async () => {
    const { device, company, getId } = await startWarehouse();
    await saveCapture(device, getId('PO-1'));
    company.closeDocument(getId('PO-1'));
    await device.handheld.documents.refreshDocuments();
    await device.restartApp();
    expect(await listRows(device)).toMatchObject([{ documentNumber: 'PO-1', unpostedReason: 'documentClosed' }]);
    expect(device.status.actionRequiredCount).toBe(1);
  });

  test('cannot be written off by an operator', async () => {
    const { device, row } = await startWithClosedLine(OPERATOR);
    await expect(device.handheld.queue.writeOffEntries(row.id)).rejects.toMatchObject({ code: 'notAllowed' });
  });

  test('is written off without the entries of open lines', async () => {
    const { device, documentId, row } = await startWithClosedLine(SUPERVISOR);
    await device.handheld.queue.writeOffEntries(row.id);
    expect(await listRows(device)).toEqual([]);
    expect(await listQuantities(device, documentId)).toEqual(['7']);
  });
});

describe('entries at another location', () => {
  async function startAfterLocationChange(user) {
    const { device, getId } = await startWarehouse({ user });
    await saveCapture(device, getId('PO-1'));
    await device.handheld.setPreferences({ locationCode: 'DEPOT' });
    await device.waitUntilIdle();
    return { device, documentId: getId('PO-1') };
  }

  test.each([OPERATOR, SUPERVISOR])('that an operator made are listed for $email', async (user) => {
    const { device } = await startAfterLocationChange(OPERATOR);
    await device.signIn(user);
    expect(await listRows(device)).toMatchObject([{ unpostedReason: 'otherLocation', actions: ['review'] }]);
  });

  test('are not listed for an operator who did not make them', async () => {
    const { device } = await startAfterLocationChange(SUPERVISOR);
    await device.signIn(OPERATOR);
    expect(await listRows(device)).toEqual([]);
  });

  test('are opened from the queue, offline too', async () => {
    const { device, documentId } = await startAfterLocationChange(OPERATOR);
    await device.setAirplaneMode(true);
    await device.handheld.queue.reviewPosting((await listRows(device))[0].id);
    expect(await listQuantities(device, documentId)).toEqual(['4']);
  });
});

describe("another handheld's posting", () => {
  async function startWithTwoDevices() {
    const warehouse = await startWithFailedPosting(OPERATOR);
    const supervisorDevice = await warehouse.addDevice(SUPERVISOR);
    return { ...warehouse, supervisorDevice, queue: supervisorDevice.handheld.queue };
  }

  test('is listed for a supervisor with its entries', async () => {
    const { supervisorDevice, queue, postingId } = await startWithTwoDevices();
    expect(await queue.listRows()).toMatchObject([{ state: 'failed', otherDevice: true, authorName: OPERATOR.name }]);
    expect(await queue.listEntries(postingId)).toMatchObject([{ capture: { qty: '4' } }]);
    expect(supervisorDevice.status.actionRequiredCount).toBe(1);
  });

  test('is not listed for an operator who signs in after the supervisor', async () => {
    const { supervisorDevice } = await startWithTwoDevices();
    await supervisorDevice.signIn(OPERATOR);
    expect(await listRows(supervisorDevice)).toEqual([]);
  });

  test('is listed even if none of its attempts reached the server', async () => {
    const { device, getId, addDevice } = await startWarehouse();
    device.interceptNext('post', dropRequest);
    await captureAndPost(device, getId('PO-1'));
    await failRemainingAttempts(device);
    await device.advanceTime(15_000);
    expect(await listRowStates(await addDevice(SUPERVISOR))).toEqual(['failed']);
  });

  test('that is retried shows its ERP number on both handhelds', async () => {
    const { device, supervisorDevice, queue, postingId, company } = await startWithTwoDevices();
    await queue.retryPosting(postingId);
    await device.advanceTime(15_000);
    const expectedRows = [{ state: 'posted', erpNumbers: [company.getLedger()[0].erpNumber] }];
    expect(await listRows(supervisorDevice)).toMatchObject(expectedRows);
    expect(await listRows(device)).toMatchObject(expectedRows);
  });

  test('that is discarded returns its entries to the handheld that made it', async () => {
    const { device, supervisorDevice, queue, postingId, documentId } = await startWithTwoDevices();
    await queue.discardPosting(postingId);
    await device.advanceTime(15_000);
    expect(await readWork(device, documentId)).toMatchObject({ readOnly: false, captures: [{ qty: '4' }] });
    expect(await listQuantities(supervisorDevice, documentId)).toEqual([]);
  });

  test("that is edited moves its entries to the supervisor's handheld", async () => {
    const { device, supervisorDevice, queue, postingId, documentId } = await startWithTwoDevices();
    await queue.editPosting(postingId);
    await device.advanceTime(15_000);
    expect(await listQuantities(device, documentId)).toEqual([]);
    expect(await listQuantities(supervisorDevice, documentId)).toEqual(['4']);
  });

  test('that is edited keeps its entries over a lost response and a restart', async () => {
    const { supervisorDevice, queue, postingId, documentId } = await startWithTwoDevices();
    supervisorDevice.interceptNext('voidPosting', dropResponse);
    await expect(queue.editPosting(postingId)).rejects.toThrow();
    await supervisorDevice.restartApp();
    expect(await listQuantities(supervisorDevice, documentId)).toEqual(['4']);
  });

  test('that is edited again from an outdated row does not restore posted entries', async () => {
    const { supervisorDevice, queue, postingId, documentId } = await startWithTwoDevices();
    supervisorDevice.interceptNext('companyPostings', dropRequest);
    await queue.editPosting(postingId);
    await supervisorDevice.advanceTime(2_000);
    await postDocument(supervisorDevice, documentId);
    await queue.editPosting(postingId);
    expect(await listQuantities(supervisorDevice, documentId)).toEqual([]);
  });

  test('cannot be edited while this handheld has a posting of the same document', async () => {
    const { supervisorDevice, queue, postingId, documentId, postRejected } = await startWithTwoDevices();
    await postRejected(supervisorDevice, documentId);
    await expect(queue.editPosting(postingId)).rejects.toMatchObject({ code: 'documentBusy' });
  });

  test('that two supervisors edit goes to the first only', async () => {
    const { addDevice, queue, postingId, documentId } = await startWithTwoDevices();
    const secondDevice = await addDevice(SUPERVISOR);
    await queue.editPosting(postingId);
    const result = await secondDevice.handheld.queue.editPosting(postingId);
    expect(result).toEqual({ outcome: 'settledElsewhere', byName: SUPERVISOR.name });
    expect(await listQuantities(secondDevice, documentId)).toEqual([]);
  });

  test('at another location takes the editing supervisor there until Post', async () => {
    const { supervisorDevice, queue, postingId, documentId } = await startWithTwoDevices();
    await supervisorDevice.handheld.setPreferences({ locationCode: 'DEPOT' });
    await queue.editPosting(postingId);
    expect(supervisorDevice.status.locationCode).toBe('MAIN');
    await postDocument(supervisorDevice, documentId);
    expect(supervisorDevice.status.locationCode).toBe('DEPOT');
  });
});
