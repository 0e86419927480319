import { describe, expect, test } from 'vitest';
import { OPERATOR, SUPERVISOR } from '../../../../dev/sample/accounts';
import { captureAndPost, listRows, PICK_ERP_DATA, postDocument, startWarehouse } from '../test/warehouse';

const getConsumptionRow = async (device) => (await listRows(device)).find(({ kind }) => kind === 'consumption');

/** The device has a rejected pick and, queued behind it, the consumption of the picked goods. */
async function startWithFailedPick(user) {
  const warehouse = await startWarehouse({ erpData: PICK_ERP_DATA, user });
  const { device, getId, erp } = warehouse;
  const pickId = getId('PK-MO-1', 'prodPick');
  void erp.injectFault('post', { type: 'reject', message: 'Bin RACK is blocked.' });
  const postingId = await captureAndPost(device, pickId, { binCode: 'RACK' });
  await captureAndPost(device, getId('MO-1', 'consumption'), { binCode: 'LINE' });
  return { ...warehouse, pickId, postingId };
}

describe('a consumption whose failed pick returns to this device', () => {
  test.each(['editPosting', 'discardPosting'])('by %s is sent after that pick, over a restart too', async (action) => {
    const { device, pickId, postingId } = await startWithFailedPick(SUPERVISOR);
    await device.handheld.queue[action](postingId);
    await device.restartApp();
    expect(await getConsumptionRow(device)).toMatchObject({ state: 'queued', blocked: true });
    await postDocument(device, pickId);
    expect(await getConsumptionRow(device)).toMatchObject({ state: 'posted', attempts: 0 });
  });

  test("is sent once the pick's entries are deleted", async () => {
    const { device, pickId, postingId } = await startWithFailedPick(SUPERVISOR);
    await device.handheld.queue.editPosting(postingId);
    const store = await device.handheld.getWorkStore();
    const { document, captures } = await store.readWork(pickId);
    await store.saveWork(document, { deleteCaptureIds: captures.map(({ id }) => id) });
    await device.advanceTime(15_000);
    expect((await getConsumptionRow(device)).attempts).toBe(1);
  });
});

describe('a consumption whose failed pick is edited on another device', () => {
  async function startAfterRemoteEdit() {
    const warehouse = await startWithFailedPick(OPERATOR);
    const supervisorDevice = await warehouse.addDevice(SUPERVISOR);
    await supervisorDevice.handheld.queue.editPosting(warehouse.postingId);
    await warehouse.device.advanceTime(15_000);
    return { ...warehouse, supervisorDevice };
  }

  test('is sent after the replacement has posted', async () => {
    const { device, supervisorDevice, pickId } = await startAfterRemoteEdit();
    await postDocument(supervisorDevice, pickId);
    await device.advanceTime(15_000);
    expect(await getConsumptionRow(device)).toMatchObject({ state: 'posted', attempts: 0 });
  });

  test('keeps waiting if the replacement fails and is edited too', async () => {
    const { device, supervisorDevice, pickId, erp } = await startAfterRemoteEdit();
    void erp.injectFault('post', { type: 'reject', message: 'Bin RACK is blocked.' });
    await supervisorDevice.handheld.queue.editPosting((await postDocument(supervisorDevice, pickId)).postingId);
    await device.advanceTime(15_000);
    await postDocument(supervisorDevice, pickId);
    await device.advanceTime(15_000);
    expect(await getConsumptionRow(device)).toMatchObject({ state: 'posted', attempts: 0 });
  });

  test('is sent after 30 minutes without a replacement', async () => {
    const { device } = await startAfterRemoteEdit();
    await device.advanceTime(29 * 60_000);
    expect((await getConsumptionRow(device)).attempts).toBe(0);
    await device.advanceTime(60_000);
    expect((await getConsumptionRow(device)).attempts).toBe(1);
  });
});
