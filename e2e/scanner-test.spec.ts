import { GS } from '@dockbeam/core/barcode/barcode';
import { TEST_TEXT } from '../src/features/scanner/scanner-diagnosis';
import { decodeBarcodes, decodePrintedLabel } from './support/decode-barcodes';
import { expect, test } from './support/fixtures';
import { auditScreen } from './support/screen-audit';
import { GTINS } from './support/warehouse';

test.beforeEach(async ({ app }) => {
  await app.signIn();
  await app.openTab('Settings');
  await app.pressButton(/^Scanner test/);
  await expect(app.getHeading('Scanner test')).toBeVisible();
});

test('the barcode on screen passes the test, and its GS is shown', async ({ app, page }) => {
  const barcodeImage = page.getByLabel('Test barcode').filter({ has: page.locator('path') });
  const [decodedText = ''] = await decodeBarcodes(await barcodeImage.screenshot());
  await auditScreen(page, 'scanner-test');
  await app.scanBarcode(decodedText);

  await expect(app.getText('The scanner is set up correctly.')).toBeVisible();
  await expect(app.getByTestId('received-text')).toHaveText(']d2010952123454321310Zy-a/Q_1‹GS›17281231');
  await auditScreen(page, 'scanner-test-passed');
});

test('a lost separator, a wrong layout and Caps Lock are each named', async ({ app, page }) => {
  await app.scanBarcode("+D2010952123454321310zY'A-q?117281231");

  await expect(page.getByRole('alert')).toContainText(['separator is lost', 'keyboard layout', 'Caps Lock']);
  await auditScreen(page, 'scanner-test-faults');
});

test('a stand-in separator is offered, and passes the test once it is set', async ({ app, page }) => {
  const scannerOutput = `]d2${TEST_TEXT.replace(GS, '~')}`;
  await app.scanBarcode(scannerOutput);
  await auditScreen(page, 'scanner-test-stand-in');
  await app.pressButton('Use ~ as the separator');
  await expect(app.getText('Tilde ( ~ )')).toBeVisible();

  await app.scanBarcode(scannerOutput);
  await expect(app.getText('The scanner is set up correctly.')).toBeVisible();
});

test('the stand-in separator applies to documents after a restart', async ({ app, page, stack }) => {
  await app.pressButton(/^Stand-in separator/);
  await auditScreen(page, 'scanner-separator');
  await page.getByRole('radio', { name: 'Vertical bar' }).click();
  await expect(app.getButton(/^Stand-in separator Vertical bar/)).toBeVisible();

  await page.goto(stack.url);
  await app.openDocument('Receive', 'PO-1');
  await app.scanBarcodes('DOCK', `01${GTINS.A}10L7|17270630`);
  await expect(app.getButton('Lot L7, change')).toBeVisible();
});

test('the printed test label has the test barcode in both symbologies', async ({ app, page }) => {
  await app.pressButton('Print');
  expect(await decodePrintedLabel(page)).toEqual([`]d2${TEST_TEXT}`, `]C1${TEST_TEXT}`]);
});
