import { describe, expect, test } from 'vitest';
import { STAND_IN_CONNECTION } from '../../../../dev/business-central/tenant';
import { OPERATOR, SUPERVISOR } from '../../../../dev/sample/accounts';
import { dropResponse, neverRespond, respondWithError, respondWithHtml } from '../test/test-device';
import { captureAndPost, listNumbers, listRowStates, startWarehouse, updateCompany } from '../test/warehouse';

describe('sign-in', () => {
  test('stores the account and identifies the user to the crash reporter', async () => {
    const { device } = await startWarehouse();
    expect(device.status.account.user.email).toBe(OPERATOR.email);
    expect(device.crashes.identify).toHaveBeenLastCalledWith(device.status.account.user.id);
  });

  test('keeps the tokens out of SQLite', async () => {
    const { device } = await startWarehouse();
    expect(JSON.stringify(device.statements)).not.toMatch(/accessToken|refreshToken|deviceToken/);
  });

  test('with a wrong password keeps the current user signed in', async () => {
    const { device } = await startWarehouse();
    const signIn = device.signIn({ ...SUPERVISOR, password: 'wrong' });
    await expect(signIn).rejects.toMatchObject({ kind: 'refused', code: 'wrongCredentials' });
    expect(device.status.account.user.email).toBe(OPERATOR.email);
  });

  test('times out after 10 s', async () => {
    const { device } = await startWarehouse({ user: null });
    device.interceptNext('login', neverRespond);
    const signIn = device.signIn(OPERATOR).catch((error) => error);
    await device.advanceTime(10_000);
    expect(await signIn).toMatchObject({ kind: 'unreachable', code: 'timeout' });
  });

  test('by badge works after the company has signed in and out on the device', async () => {
    const { device } = await startWarehouse();
    await device.handheld.session.signOut();
    await device.restartApp();
    expect(device.status.badgeSignIn).toBe(true);
    await device.handheld.session.signIn({ badge: SUPERVISOR.badge, pin: SUPERVISOR.pin });
    expect(device.status.account.user.email).toBe(SUPERVISOR.email);
  });

  test('by badge is refused on a new device', async () => {
    const { device } = await startWarehouse({ user: null });
    const signIn = device.handheld.session.signIn({ badge: OPERATOR.badge, pin: OPERATOR.pin });
    await expect(signIn).rejects.toMatchObject({ code: 'unknownDevice' });
  });

  test('survives a restart without a network', async () => {
    const { device } = await startWarehouse();
    await device.setAirplaneMode(true);
    await device.restartApp();
    expect(device.status).toMatchObject({ online: false, account: { user: { email: OPERATOR.email } } });
  });
});

describe('sign-out', () => {
  test('ends the session on the server', async () => {
    const { device, url } = await startWarehouse();
    const { headers } = device.listRequests('documents')[0];
    await device.handheld.session.signOut();
    await device.waitUntilIdle();
    expect((await fetch(`${url}/account`, { headers })).status).toBe(401);
  });

  test('works offline and lasts over a restart', async () => {
    const { device } = await startWarehouse();
    await device.setAirplaneMode(true);
    await device.handheld.session.signOut();
    await device.restartApp();
    expect(device.status).toMatchObject({ account: null, sessionExpired: false });
  });
});

describe('token expiry', () => {
  const requestAccount = (device) => device.handheld.callApi('account', {});

  test('concurrent calls share one refresh', async () => {
    const { device, controls } = await startWarehouse();
    await controls.expireTokens('access');
    await Promise.all([requestAccount(device), requestAccount(device), requestAccount(device)]);
    expect(device.listRequests('refresh')).toHaveLength(1);
  });

  test.each([
    ['a lost refresh response', dropResponse],
    ['a 503 on refresh', respondWithError(503, 'unavailable')],
    ["a captive portal's 401 on refresh", respondWithHtml(401)],
  ])('%s signs nobody out', async (_, interceptor) => {
    const { device, controls } = await startWarehouse();
    await controls.expireTokens('access');
    device.interceptNext('refresh', interceptor);
    await expect(requestAccount(device)).rejects.toThrow();
    await expect(requestAccount(device)).resolves.toMatchObject({ user: { email: OPERATOR.email } });
  });

  test('a refused refresh ends the session', async () => {
    const { device, controls } = await startWarehouse();
    await controls.expireTokens('session');
    await expect(requestAccount(device)).rejects.toMatchObject({ code: 'sessionExpired' });
    expect(device.status).toMatchObject({ account: null, sessionExpired: true });
  });

  test('an expired session keeps the queue for the next user', async () => {
    const { device, controls, getId } = await startWarehouse();
    await device.setAirplaneMode(true);
    await captureAndPost(device, getId('PO-1'));
    await controls.expireTokens('session');
    await device.setAirplaneMode(false);
    expect(device.status.account).toBeNull();

    await device.signIn(SUPERVISOR);
    expect(await listRowStates(device)).toEqual(['posted']);
  });

  test("a late refresh response does not replace the next user's tokens", async () => {
    const { device, controls } = await startWarehouse();
    await controls.expireTokens('access');
    const releaseRefresh = device.holdNextResponse('refresh');
    const lateCall = requestAccount(device).catch((error) => error);
    await device.waitUntilIdle();
    await device.signIn(SUPERVISOR);
    await releaseRefresh();

    expect(await lateCall).toMatchObject({ code: 'sessionExpired' });
    await device.restartApp();
    expect((await requestAccount(device)).user.email).toBe(SUPERVISOR.email);
  });

  test('a call during a password change waits for the new tokens', async () => {
    const { device } = await startWarehouse();
    const releaseChange = device.holdNextResponse('changePassword');
    const change = device.handheld.session.changePassword(OPERATOR.password, 'a-new-password');
    await device.waitUntilIdle();
    const call = requestAccount(device);
    await device.waitUntilIdle();
    await releaseChange();

    await change;
    expect((await call).user.email).toBe(OPERATOR.email);
  });
});

describe('account changes', () => {
  test('changed settings reach another device at its next refresh', async () => {
    const { device, addDevice } = await startWarehouse();
    await updateCompany(await addDevice(SUPERVISOR), { settings: { perUnitScan: true } });
    await device.handheld.documents.refreshDocuments();
    expect(device.status.account.company.settings.perUnitScan).toBe(true);
  });

  test('a late refresh response does not undo newer settings', async () => {
    const { device } = await startWarehouse({ user: SUPERVISOR });
    const releaseRefresh = device.holdNextResponse('documents');
    void device.handheld.documents.refreshDocuments();
    await device.waitUntilIdle();
    await updateCompany(device, { settings: { perUnitScan: true } });
    await releaseRefresh();
    expect(device.status.account.company.settings.perUnitScan).toBe(true);
  });

  test('an operator gets documents once a supervisor has connected the company', async () => {
    const { device, addDevice } = await startWarehouse({ connected: false });
    expect(await device.handheld.getWorkStore()).toBeNull();

    const setup = { connection: STAND_IN_CONNECTION, settings: { defaultLocation: 'MAIN' } };
    await updateCompany(await addDevice(SUPERVISOR), setup);
    device.handheld.documents.startPolling();
    await device.waitUntilIdle();
    expect(await listNumbers(device)).toEqual(['PO-2', 'PO-1']);
  });

  test("the device's location overrides the company's default", async () => {
    const { device } = await startWarehouse();
    await device.handheld.setPreferences({ locationCode: 'DEPOT' });
    await device.waitUntilIdle();
    expect(await listNumbers(device)).toEqual(['PO-DEPOT']);
  });

  test("a user's own location overrides the device's", async () => {
    const { device } = await startWarehouse({ user: SUPERVISOR });
    await device.handheld.setPreferences({ locationCode: 'MAIN' });
    const params = { id: device.status.account.user.id };
    await device.handheld.callApi('updateUser', { params, body: { locationCode: 'DEPOT' } });
    expect(device.status.locationCode).toBe('DEPOT');
  });
});
