import { makeSetupCode } from '@dockbeam/core/barcode/own-codes';
import { startStack, type Stack } from '../dev/backend/stack';
import { WEB_EXPORT } from '../dev/cli/expo-environment';
import { decodeBarcodes } from './support/decode-barcodes';
import { test as baseTest, expect } from './support/fixtures';
import { captureReceipt } from './support/scenarios';
import { auditScreen } from './support/screen-audit';
import { getField, openSupervisorScreen, pressSheetButton } from './support/supervisor';
import { TEST_COMPANY, TEST_SETTINGS } from './support/warehouse';

const test = baseTest.extend<{ otherStack: Stack }>({
  // A second server, recognisable by having no purchase orders.
  otherStack: async ({ today }, use) => {
    const otherStack = await startStack({
      today,
      store: 'memory',
      erpData: { ...TEST_COMPANY, purchaseOrders: [] },
      settings: TEST_SETTINGS,
      webRoot: WEB_EXPORT,
      allowedOrigins: /^http:\/\/127\.0\.0\.1:\d+$/,
    });
    await use(otherStack);
    await otherStack.close();
  },
});

const getHost = ({ url }: Stack) => new URL(url).host;

test('a new handheld joins a server by scanning a supervisor’s screen', async ({ app, otherStack, launchDevice }) => {
  await app.page.goto(otherStack.url);
  await openSupervisorScreen(app, 'Add a handheld');
  const image = app.page.getByRole('img', { name: /^Set-up code/ });
  await expect(image.locator('path')).toBeVisible();
  const [setupCode] = await decodeBarcodes(await image.screenshot());
  await auditScreen(app.page, 'add-handheld');

  const newDevice = await launchDevice();
  await expect(newDevice.getButton('Sign in')).toBeVisible();
  await newDevice.scanBarcode(setupCode!);
  await expect(newDevice.getHeading(`Switch to ${getHost(otherStack)}?`)).toBeVisible();
  await pressSheetButton(newDevice, 'Use this server');
  await expect(newDevice.getButton(`Server: ${getHost(otherStack)}`)).toBeVisible();
  await newDevice.signIn();

  await expect(newDevice.getButton('Receive, 0 open')).toBeVisible();
});

test('a typed address is not used unless it is confirmed', async ({ app, stack, otherStack }) => {
  await app.pressButton(/^Server: /);
  await getField(app, 'Server address').fill(` ${otherStack.url}/ `);
  await app.pressButton('Continue');
  await expect(app.getHeading(`Switch to ${getHost(otherStack)}?`)).toBeVisible();
  await pressSheetButton(app, 'Cancel');
  await app.pressButton('Back');

  await expect(app.getButton(`Server: ${getHost(stack)}`)).toBeVisible();
});

test('a mistyped address is rejected with the cause', async ({ app, stack }) => {
  const expectedErrors: [string, RegExp][] = [
    ['https://', /^That is not a server address/],
    [`${stack.url}/typo`, /^No Dockbeam server answers at this address/],
  ];
  await app.pressButton(/^Server: /);
  for (const [address, expectedError] of expectedErrors) {
    await getField(app, 'Server address').fill(address);
    await app.pressButton('Continue');
    await expect(app.getText(expectedError)).toBeVisible();
  }
  await auditScreen(app.page, 'server');
});

test('switching while signed in warns of unposted work and signs out', async ({ app, stack, otherStack }) => {
  await app.signIn();
  await captureReceipt(app);
  await app.page.goto(stack.url);
  await expect(app.getButton(/^Receive, /)).toBeVisible();
  await app.scanBarcode(makeSetupCode(otherStack.url));

  await expect(app.sheet).toContainText('1 document has unposted work');
  await auditScreen(app.page, 'server-switch');
  await pressSheetButton(app, 'Use this server');
  await expect(app.getButton(`Server: ${getHost(otherStack)}`)).toBeVisible();
  await app.signIn();
});

test('the current server’s set-up code keeps the session', async ({ app, stack }) => {
  await app.signIn();
  await app.scanBarcode(makeSetupCode(stack.url));

  await expect(app.getText(`This handheld already uses ${getHost(stack)}`)).toBeVisible();
  await expect(app.getButton('Receive, 1 open')).toBeVisible();
});
