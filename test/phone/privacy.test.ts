import { screen, waitFor } from '@testing-library/react-native/pure';
import { OPERATOR } from '../../dev/sample/accounts';
import { findButton, launchApp, postReceipt, RECEIPT_LABEL, setConnected, signIn } from './support/app-driver';
import { device, readAllRows, testHost } from './support/device';

const getCrashlyticsArguments = (methodName) =>
  device.crashlyticsCalls.filter(({ method }) => method === methodName).flatMap(({ args }) => args);

test('tokens are in the secure store and not in SQLite', async () => {
  await launchApp();
  await signIn();

  const { accessToken, refreshToken } = JSON.parse(device.secureStore.get('dockbeam.session')).tokens;
  const { deviceToken } = JSON.parse(device.secureStore.get('dockbeam.device'));
  const databaseText = JSON.stringify(await readAllRows());
  expect(databaseText).toContain(OPERATOR.email);
  for (const token of [accessToken, refreshToken, deviceToken]) expect(databaseText).not.toContain(token);
});

test('NetInfo contacts no third party when the network changes', async () => {
  await launchApp();
  await findButton('Sign in');
  setConnected(false);
  setConnected(true);
  await signIn();

  const requestedOrigins = new Set(device.requestedUrls.map((url) => new URL(url).origin));
  expect([...requestedOrigins]).toEqual([testHost.stack.url]);
});

test("a rejected posting is reported with the user id and an error code, without the ERP's text", async () => {
  void testHost.stack.erp.injectFault('post', { type: 'reject', message: 'Lot L4711 is blocked.' });
  await launchApp();
  await signIn();
  await postReceipt();
  await screen.findByText('Lot L4711 is blocked.');

  await waitFor(() =>
    expect(getCrashlyticsArguments('recordErrorPromise')).toMatchObject([{ message: 'erpRejected' }]),
  );
  expect(getCrashlyticsArguments('setUserId').at(-1)).toMatch(/^[\da-f-]{36}$/);
  expect(JSON.stringify(device.crashlyticsCalls)).not.toContain('L4711');
});

test('an uncaught error is reported without the barcode in its message', async () => {
  await launchApp();
  await findButton('Sign in');

  const handling = ErrorUtils.getGlobalHandler()(new TypeError(`Cannot parse ${RECEIPT_LABEL}`), true);

  // Crashlytics passes the error on to React Native's handler, which throws it.
  await expect(handling).rejects.toThrow(/^TypeError$/);
  expect(getCrashlyticsArguments('recordErrorPromise')).toMatchObject([{ message: 'TypeError' }]);
  expect(JSON.stringify(device.crashlyticsCalls)).not.toContain('L4711');
});
