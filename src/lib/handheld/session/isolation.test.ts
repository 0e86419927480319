import { describe, expect, test } from 'vitest';
import { SECOND_COMPANY_CONNECTION, STAND_IN_CONNECTION } from '../../../../dev/business-central/tenant';
import { OPERATOR, SUPERVISOR } from '../../../../dev/sample/accounts';
import { createCompany } from '../../../../server/company/companies';
import { dropResponse, respondWithHtml } from '../test/test-device';
import {
  captureAndPost,
  listNumbers,
  listRows,
  listRowStates,
  readWork,
  saveCapture,
  startWarehouse,
  updateCompany,
} from '../test/warehouse';

const OTHER_SUPERVISOR = { email: 'other@example.test', name: 'Other Supervisor', password: 'other-password' };

/** The device has a queued posting of PO-1 and an entry on PO-2, and nobody is signed in. */
async function startWithUnsentWork() {
  const warehouse = await startWarehouse();
  const { device, getId } = warehouse;
  await device.setAirplaneMode(true);
  await captureAndPost(device, getId('PO-1'));
  await saveCapture(device, getId('PO-2'));
  await device.handheld.session.signOut();
  await device.setAirplaneMode(false);
  return warehouse;
}

describe('users and companies', () => {
  test('the queue drains under another user of the company, and keeps its author', async () => {
    const { device, company } = await startWithUnsentWork();
    await device.signIn(SUPERVISOR);
    expect(company.getLedger()).toMatchObject([{ operator: OPERATOR.email }]);
  });

  async function signInToOtherCompany({ device, store }) {
    await createCompany(store, 'Other Company', OTHER_SUPERVISOR);
    await device.signIn(OTHER_SUPERVISOR);
    await updateCompany(device, { connection: STAND_IN_CONNECTION, settings: { defaultLocation: 'MAIN' } });
  }

  test("another company's user does not send the queue", async () => {
    const warehouse = await startWithUnsentWork();
    await signInToOtherCompany(warehouse);
    await warehouse.device.advanceTime(15_000);
    expect(warehouse.device.listRequests('post')).toEqual([]);
  });

  test("another company's user does not inherit the chosen location", async () => {
    const warehouse = await startWarehouse();
    await warehouse.device.handheld.setPreferences({ locationCode: 'DEPOT' });
    await signInToOtherCompany(warehouse);
    expect(warehouse.device.status.locationCode).toBe('MAIN');
  });

  test('the chosen location stays for the next user of the same company', async () => {
    const { device } = await startWarehouse();
    await device.handheld.setPreferences({ locationCode: 'DEPOT' });
    await device.signIn(SUPERVISOR);
    expect(device.status.locationCode).toBe('DEPOT');
  });

  test("another company's user sees neither postings nor entries", async () => {
    const warehouse = await startWithUnsentWork();
    const { device, getId } = warehouse;
    await signInToOtherCompany(warehouse);
    expect(await listRows(device)).toEqual([]);
    expect((await readWork(device, getId('PO-2'))).captures).toEqual([]);
  });
});

describe('ERP connections', () => {
  async function startWithChangedConnection() {
    const warehouse = await startWithUnsentWork();
    await updateCompany(await warehouse.addDevice(SUPERVISOR), { connection: SECOND_COMPANY_CONNECTION });
    await warehouse.device.signIn(SUPERVISOR);
    return warehouse;
  }

  test('work from the previous connection is listed as unposted and not sent', async () => {
    const { device } = await startWithChangedConnection();
    const expectedRow = { state: 'unposted', unpostedReason: 'otherConnection', actions: ['writeOff'] };
    expect(await listRows(device)).toMatchObject([expectedRow, expectedRow]);
    expect(device.listRequests('post')).toEqual([]);
  });

  test('documents from the previous connection are not listed', async () => {
    const { device } = await startWithChangedConnection();
    expect(await listNumbers(device)).toEqual([]);
  });

  test('restoring the connection sends its queue', async () => {
    const { device, listBookedQuantities } = await startWithChangedConnection();
    await updateCompany(device, { connection: STAND_IN_CONNECTION });
    expect(listBookedQuantities()).toEqual([4]);
  });

  test('a supervisor can write off work from the previous connection', async () => {
    const { device } = await startWithChangedConnection();
    for (const { id } of await listRows(device)) await device.handheld.queue.writeOffEntries(id);
    expect(await listRows(device)).toEqual([]);
  });

  test('writing off a posting that did reach the previous ERP shows it as posted', async () => {
    const { device, getId } = await startWarehouse({ user: SUPERVISOR });
    device.interceptNext('post', dropResponse);
    const postingId = await captureAndPost(device, getId('PO-1'));
    device.holdNextResponse('postingStatuses');
    await updateCompany(device, { connection: SECOND_COMPANY_CONNECTION });
    await device.handheld.queue.writeOffEntries(postingId);
    expect(await listRowStates(device)).toEqual(['posted']);
  });
});

describe('servers', () => {
  test('checkServer counts the documents that would stay behind', async () => {
    const { device } = await startWithUnsentWork();
    const { url } = await startWarehouse({ user: null });
    const check = await device.handheld.session.checkServer(` ${url}/ `);
    expect(check).toEqual({ url, host: new URL(url).host, unpostedDocumentCount: 2 });
  });

  test('checkServer refuses a host that is not a Dockbeam server', async () => {
    const { device, url } = await startWarehouse({ user: null });
    device.interceptNext('health', respondWithHtml(200));
    await expect(device.handheld.session.checkServer(url)).rejects.toMatchObject({ code: 'notOurServer' });
  });

  test("switching signs out and withholds the previous server's device token", async () => {
    const { device } = await startWarehouse();
    const { url } = await startWarehouse({ user: null });
    await device.handheld.session.switchServer(url);
    await device.restartApp();
    expect(device.status).toMatchObject({ serverUrl: url, account: null, badgeSignIn: false });
  });

  test('switching to the current address keeps the session', async () => {
    const { device, url } = await startWarehouse();
    await device.handheld.session.switchServer(url);
    expect(device.status.account).not.toBeNull();
  });

  test('a queued posting goes only to the server that it was made under', async () => {
    const first = await startWithUnsentWork();
    const second = await startWarehouse({ user: null });
    for (const { url } of [second, first]) {
      await first.device.handheld.session.switchServer(url);
      await first.device.signIn(OPERATOR);
    }
    expect(first.device.listRequests('post').map(({ url }) => url.origin)).toEqual([first.url]);
  });
});
