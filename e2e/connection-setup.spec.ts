import type { SetupFault } from '../dev/business-central/settings';
import { SECOND_COMPANY_CONNECTION, STAND_IN_CONNECTION } from '../dev/business-central/tenant';
import { OPERATOR, SUPERVISOR } from '../dev/sample/accounts';
import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';
import { auditScreen } from './support/screen-audit';
import {
  connectSupervisor,
  getField,
  getRow,
  openSupervisorScreen,
  pickChoice,
  pressSheetButton,
} from './support/supervisor';
import { TEST_SETTINGS } from './support/warehouse';

const getSwitch = (app: AppDriver, title: string) => app.page.getByRole('switch', { name: title });
const fetchSavedCompany = async (serverUrl: string) => (await connectSupervisor(serverUrl)).fetchCompany();

async function enterSetting(app: AppDriver, rowTitle: string, text: string) {
  await getRow(app, rowTitle).click();
  await app.sheet.getByRole('textbox').fill(text);
  await pressSheetButton(app, 'Done');
}

async function saveSetup(app: AppDriver) {
  await app.pressButton('Save');
  await expect(app.getText('Saved for every handheld')).toBeVisible();
}

test.describe('without a connection', () => {
  test.use({ connected: false });

  test('a supervisor’s first sign-in leads through Connection Setup to the documents', async ({ app }) => {
    await app.submitSignIn(SUPERVISOR);
    await expect(app.getHeading('Connection Setup')).toBeVisible();
    await auditScreen(app.page, 'setup-first-run');

    await getField(app, 'Tenant').fill(` ${STAND_IN_CONNECTION.tenantId.toUpperCase()} `);
    await getField(app, 'Environment').fill(STAND_IN_CONNECTION.environment);
    await pickChoice(app, 'Company', 'Test Company');
    await pickChoice(app, 'Default location', 'MAIN');
    await app.pressButton('Test connection');
    await expect(app.getText('Connected')).toBeVisible();
    await auditScreen(app.page, 'setup-connected');
    await saveSetup(app);

    await expect(app.getButton('Receive, 1 open')).toBeVisible();
  });

  test('an incomplete connection names each missing part', async ({ app }) => {
    await app.submitSignIn(SUPERVISOR);
    await app.pressButton('Save');

    await expect(app.page.getByRole('alert')).toHaveText([/tenant ID/, /environment’s name/]);

    await getField(app, 'Tenant').fill(STAND_IN_CONNECTION.tenantId);
    await getField(app, 'Environment').fill(STAND_IN_CONNECTION.environment);
    await expect(app.page.getByRole('alert')).toHaveText([/Pick the company/]);
  });

  test('an operator is told to ask a supervisor', async ({ app }) => {
    await app.submitSignIn(OPERATOR);

    await expect(app.getText(/^Ask a supervisor/)).toBeVisible();
  });
});

test.describe('with a connection', () => {
  test.beforeEach(({ app }) => openSupervisorScreen(app, 'Connection Setup'));

  test('every setting is saved', async ({ app, stack }) => {
    await pickChoice(app, 'Default location', 'DEPOT');
    for (const row of await app.page.getByRole('switch').all()) await row.click();
    await enterSetting(app, 'Over-receipt tolerance', '1,5');
    await enterSetting(app, 'Production tolerance', '1.5');
    await enterSetting(app, 'GS1 company prefix', '061 4141');
    await pickChoice(app, 'Earliest expiry first', 'Enforce');
    await auditScreen(app.page, 'setup-settings');
    await saveSetup(app);

    expect((await fetchSavedCompany(stack.url)).settings).toEqual({
      defaultLocation: 'DEPOT',
      requireBin: false,
      requireLot: true,
      requireExpiry: true,
      overReceiptPct: 1.5,
      perUnitScan: true,
      anyLineOrder: true,
      allowOtherBin: true,
      palletOptional: true,
      earliestExpiryFirst: 'enforce',
      binScanAcceptsQty: true,
      productionTolerancePct: 1.5,
      gs1Prefix: '0614141',
    });
  });

  test('a save after another supervisor’s save asks again and keeps both changes', async ({ app, stack }) => {
    await getSwitch(app, 'Require lot').click();
    await (await connectSupervisor(stack.url)).saveSettings({ perUnitScan: true });
    await app.pressButton('Save');
    await expect(app.getText(/^Someone else changed the setup/)).toBeVisible();
    await expect(getSwitch(app, 'Scan every unit')).toBeChecked();

    await saveSetup(app);
    expect((await fetchSavedCompany(stack.url)).settings).toMatchObject({ requireLot: true, perUnitScan: true });
  });

  test('a tolerance above 20 is rejected with the range', async ({ app }) => {
    await enterSetting(app, 'Over-receipt tolerance', '20,5');

    await expect(app.sheet.getByRole('alert')).toHaveText('Enter a number from 0 to 20.');
    await auditScreen(app.page, 'setup-tolerance');
  });

  test('a changed setting reaches another device without a new sign-in', async ({ app, launchDevice }) => {
    const operatorDevice = await launchDevice();
    await operatorDevice.signIn();
    await getSwitch(app, 'Require bin scan').click();
    await saveSetup(app);

    await operatorDevice.openDocument('Production Pick', 'PICK-1');
    await expect(operatorDevice.currentStep).toContainText('Scan item');
  });

  test('the connection test names the cause and resolution of each fault', async ({ app, stack }) => {
    const expectedTexts: [SetupFault, RegExp][] = [
      ['extensionMissing', /extension is not installed.*Upload it/],
      ['extensionTooOld', /is too old.*Upload the one/],
      ['missingPermission', /lacks a permission.*Assign its permission sets/],
      ['postingPolicy', /would hide warehouse posting errors.*In Warehouse Setup/],
      ['wrongSecret', /refused the server’s client secret.*not its ID/],
      ['expiredSecret', /secret has expired.*Create a new one/],
      ['noConsent', /has not given Dockbeam access.*Grant admin consent/],
    ];
    for (const [setupFault, expectedText] of expectedTexts) {
      stack.erp.configure({ setupFault });
      stack.erp.expireTokens();
      await app.pressButton('Test connection');
      await expect(app.page.getByRole('alert')).toHaveText(expectedText);
    }
    await auditScreen(app.page, 'setup-finding');
  });

  test('the company picker explains an unknown environment', async ({ app }) => {
    await getField(app, 'Environment').fill('Staging');
    await getRow(app, 'Company').click();

    await expect(app.sheet).toContainText('This tenant has no environment “Staging”. Copy its name');
    await auditScreen(app.page, 'setup-picker-error');
  });

  test('editing the connection hides the previous test result', async ({ app }) => {
    await app.pressButton('Test connection');
    await expect(app.getText('Connected')).toBeVisible();
    await getField(app, 'Environment').fill('Staging');

    await expect(app.getText('Connected')).toBeHidden();
  });

  test('another company is saved only after confirmation', async ({ app, stack }) => {
    await pickChoice(app, 'Company', 'Empty Company');
    await app.pressButton('Save');

    await expect(app.getHeading('Change the connection?')).toBeVisible();
    expect((await fetchSavedCompany(stack.url)).connection).toMatchObject(STAND_IN_CONNECTION);
    await auditScreen(app.page, 'setup-confirm');

    await pressSheetButton(app, 'Save anyway');
    await expect(app.getHeading('Settings')).toBeVisible();
    expect((await fetchSavedCompany(stack.url)).connection).toMatchObject(SECOND_COMPANY_CONNECTION);
  });

  test('leaving with unsaved changes asks first', async ({ app, stack }) => {
    await app.getText('Require lot').click();
    await app.pressButton('Back');
    await pressSheetButton(app, 'Keep editing');
    await expect(getSwitch(app, 'Require lot')).toBeChecked();

    await app.pressButton('Back');
    await pressSheetButton(app, 'Discard changes');
    await expect(app.getHeading('Settings')).toBeVisible();
    expect((await fetchSavedCompany(stack.url)).settings).toEqual(TEST_SETTINGS);
  });

  test('a save that fails offline keeps the changes for a retry', async ({ app, stack }) => {
    await getSwitch(app, 'Require lot').click();
    await app.setOffline(true);
    await app.pressButton('Save');
    await expect(app.getText(/^Network error/)).toBeVisible();

    await app.setOffline(false);
    await saveSetup(app);
    expect((await fetchSavedCompany(stack.url)).settings.requireLot).toBe(true);
  });
});
