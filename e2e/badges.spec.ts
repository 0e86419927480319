import { OPERATOR, SUPERVISOR } from '../dev/sample/accounts';
import { decodePrintedLabel } from './support/decode-barcodes';
import { expect, test } from './support/fixtures';
import { capturePartialShipment } from './support/scenarios';
import { auditScreen } from './support/screen-audit';
import {
  enterPin,
  getField,
  getRow,
  openSettingsScreen,
  openSupervisorScreen,
  pressSheetButton,
} from './support/supervisor';

const MAX_PIN_FAILURES = 5;

test('a badge is refused on a device where nobody has signed in', async ({ app }) => {
  await expect(app.getButton('Sign in')).toBeVisible();
  await app.scanBarcode(OPERATOR.badge);

  await expect(app.getText(/^Badges work once someone/)).toBeVisible();
});

test('a badge scanned into the email field opens the PIN sheet and leaves the field empty', async ({ app }) => {
  await app.signIn();
  await app.signOut();
  await getField(app, 'Email').click();
  await app.scanBarcode(OPERATOR.badge);

  await expect(app.getHeading('Enter your PIN')).toBeVisible();
  await expect(getField(app, 'Email')).toBeEmpty();
});

test('a shift change on Tasks takes one scan and four taps', async ({ app }) => {
  await app.signIn();
  await app.scanBarcode(SUPERVISOR.badge);
  await enterPin(app, SUPERVISOR.pin);

  await expect(app.getText(`Signed in as ${SUPERVISOR.name}`)).toBeVisible();
  await expect(app.getText('Supervisor')).toBeVisible();
  await expect(app.sheet).toBeHidden();
});

test('a PIN can be typed on hardware keys', async ({ app }) => {
  await app.signIn();
  await app.scanBarcode(SUPERVISOR.badge);
  await expect(app.getHeading('Enter your PIN')).toBeVisible();
  for (const [index, digit] of [...SUPERVISOR.pin].entries()) {
    await expect(app.sheet.getByRole('img', { name: `${index} of 4 digits entered` })).toBeVisible();
    await app.page.keyboard.press(digit, { delay: 150 });
  }
  await app.page.keyboard.press('Enter');

  await expect(app.getText(`Signed in as ${SUPERVISOR.name}`)).toBeVisible();
});

test('a wrong PIN leaves the current user signed in', async ({ app }) => {
  await app.signIn();
  await app.scanBarcode(SUPERVISOR.badge);
  await enterPin(app, '0000');

  await expect(app.getText('Badge or PIN incorrect')).toBeVisible();
  await auditScreen(app.page, 'pin');
  await pressSheetButton(app, 'Close');
  await expect(app.getText('Operator')).toBeVisible();
});

test('wrong PINs lock the badge, which Staff shows', async ({ app }) => {
  await app.signIn(SUPERVISOR);
  await app.scanBarcode(OPERATOR.badge);
  for (let attempt = 0; attempt < MAX_PIN_FAILURES; attempt++) {
    await enterPin(app, '0000');
    await expect(app.sheet.getByRole('alert')).toBeVisible();
  }
  await enterPin(app, OPERATOR.pin);
  await expect(app.getText(/^This badge is locked/)).toBeVisible();

  await pressSheetButton(app, 'Close');
  await openSettingsScreen(app, 'Staff');
  await expect(getRow(app, OPERATOR.name)).toContainText('Badge locked');
});

test('a newly printed badge signs its owner in with the new PIN', async ({ app }) => {
  await openSupervisorScreen(app, 'Staff');
  await getRow(app, OPERATOR.name).click();
  await getRow(app, 'Issue a new badge').click();
  await getField(app, 'PIN').fill('0917');
  await pressSheetButton(app, 'Issue badge');
  await pressSheetButton(app, 'Print badge');
  const [printedBadge] = await decodePrintedLabel(app.page);
  await auditScreen(app.page, 'badge-issued');
  await pressSheetButton(app, 'Done');
  await app.pressButton('Back');
  await app.pressButton('Back');
  await app.signOut();

  await app.scanBarcode(printedBadge!);
  await enterPin(app, '0917');
  await expect(app.getText(`Signed in as ${OPERATOR.name}`)).toBeVisible();
});

test('a revoked badge no longer signs in', async ({ app }) => {
  await openSupervisorScreen(app, 'Staff');
  await getRow(app, OPERATOR.name).click();
  await getRow(app, 'Revoke badge').click();
  await pressSheetButton(app, 'Revoke badge');
  await expect(getRow(app, 'Issue a badge')).toBeVisible();
  await app.pressButton('Back');
  await app.pressButton('Back');
  await app.openTab('Tasks');

  await app.scanBarcode(OPERATOR.badge);
  await enterPin(app, OPERATOR.pin);
  await expect(app.getText('Badge or PIN incorrect')).toBeVisible();
});

test.describe('a partial shipment on an operator’s device', () => {
  test.beforeEach(async ({ app }) => {
    await app.signIn();
    await capturePartialShipment(app);
    await app.pressButton('Post');
    await expect(app.getButton('Scan badge')).toBeVisible();
  });

  test('is approved by a supervisor’s badge and PIN', async ({ app, stack }) => {
    await auditScreen(app.page, 'approver');
    await app.scanBarcode(SUPERVISOR.badge);
    await enterPin(app, SUPERVISOR.pin);

    await expect.poll(() => stack.erp.company.getLedger()).toMatchObject([{ entryType: 'Sale', qty: 6 }]);
    await app.pressButton('Back');
    await expect(app.getText('Operator')).toBeVisible();
  });

  test('is not approved by an operator’s badge', async ({ app, stack }) => {
    await app.scanBarcode(OPERATOR.badge);
    await enterPin(app, OPERATOR.pin);

    await expect(app.getText('Those are not a supervisor’s credentials.')).toBeVisible();
    expect(stack.erp.company.getLedger()).toEqual([]);
  });
});
