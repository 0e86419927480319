import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';
import { buildLabel } from './support/labels';
import { captureReceipt } from './support/scenarios';
import { EXPIRY_DATE, GTINS, TEST_COMPANY } from './support/warehouse';

const LABEL_A = buildLabel({ gtin: GTINS.A, lotNo: 'L1', expiryDate: EXPIRY_DATE });
/** The bracketed form needs no GS, which has no key event. */
const LABEL_OF_FOUR = `(02)${GTINS.A}(37)4(10)L1(17)270630`;

const ENTER = { key: 'Enter', text: '\r', windowsVirtualKeyCode: 13 };
const TAB = { key: 'Tab', windowsVirtualKeyCode: 9 };
const CTRL_BRACKET = { key: ']', modifiers: 2 };

/** Sends all key events at once. A string stands for one key per character. */
async function sendKeys(app: AppDriver, ...inputs: (string | { key: string })[]) {
  const keys = inputs.flatMap((input) =>
    typeof input === 'string' ? Array.from(input, (key) => ({ key, text: key })) : [input],
  );
  await Promise.all(keys.map((key) => app.devTools.send('Input.dispatchKeyEvent', { type: 'keyDown', ...key })));
}

test.describe('on Line Steps', () => {
  test.beforeEach(async ({ app }) => {
    await app.signIn();
    await app.openDocument('Receive', 'PO-1');
  });

  test('a Tab suffix ends each scan', async ({ app }) => {
    await sendKeys(app, 'DOCK', TAB, LABEL_OF_FOUR, TAB);
    await expect(app.getText('4/10')).toBeVisible();
  });

  test('a scan with no suffix is submitted after a pause', async ({ app }) => {
    await sendKeys(app, 'DOCK');
    await expect(app.currentStep).toContainText('Scan item');
    await sendKeys(app, LABEL_OF_FOUR);
    await expect(app.getText('4/10')).toBeVisible();
  });

  test('scans that arrive as one string are split at the line breaks', async ({ app, page }) => {
    await page.keyboard.insertText(`DOCK\n${LABEL_OF_FOUR}\n`);
    await expect(app.getText('4/10')).toBeVisible();
  });

  test('Ctrl+] separates the lot from the date', async ({ app }) => {
    await sendKeys(app, 'DOCK', ENTER, `01${GTINS.A}10L7`, CTRL_BRACKET, '17270630', ENTER);
    await expect(app.getButton('Lot L7, change')).toBeVisible();
  });

  test('scanning works after a sheet with a focused text field has closed', async ({ app }) => {
    await app.pressButton('Type');
    await expect(app.sheet.getByRole('textbox')).toBeFocused();
    await app.pressButton('Close');
    await app.scanBarcode('DOCK');
    await expect(app.currentStep).toContainText('Scan item');
  });

  test('a label scanned into a text field is handled as a scan', async ({ app }) => {
    await app.scanBarcode('DOCK');
    await expect(app.currentStep).toContainText('Scan item');
    await app.pressButton('Type');
    await expect(app.sheet.getByRole('textbox')).toBeFocused();
    await app.scanBarcode(LABEL_A);
    await expect(app.getButton('Lot L1, change')).toBeVisible();
  });

  test('a barcode after a keypad tap is a scan, not a quantity', async ({ app }) => {
    await app.scanBarcodes('DOCK', LABEL_A);
    await app.pressButton('3');
    await app.scanBarcode(GTINS.B);
    await expect(app.getText('Wrong item: expected A')).toBeVisible();
    await expect(app.getText('0/10')).toBeVisible();
  });

  test('a digit typed on hardware keys is a quantity', async ({ app, page }) => {
    await app.scanBarcodes('DOCK', LABEL_A);
    await page.keyboard.press('4');
    await expect(app.currentStep).toContainText('4 PCS');
    await page.keyboard.press('Enter');
    await expect(app.getText('4/10')).toBeVisible();
  });
});

test.describe('on Review', () => {
  test.beforeEach(async ({ app }) => {
    await app.signIn();
    await captureReceipt(app);
  });

  test('Enter and Space never press a focused Post button', async ({ app, page }) => {
    for (const key of ['Enter', 'Space']) {
      await app.getButton('Post').focus();
      await page.keyboard.press(key);
    }
    await expect(page.getByTestId('scan-input')).toBeFocused();
    await app.pressButton('Delete entry');
    await expect(app.getHeading('Delete this entry?')).toBeVisible();
  });

  test('Enter never confirms a sheet', async ({ app, page }) => {
    await app.pressButton('Delete entry');
    await app.getButton('Delete').focus();
    await page.keyboard.press('Enter');
    await app.pressButton('Cancel');
    await expect(app.getByTestId('review-entry')).toHaveCount(1);
  });
});

test('a label scanned into the password field is removed from it', async ({ app, page }) => {
  const passwordField = page.getByLabel('Password', { exact: true });
  await passwordField.click();
  await app.scanBarcode(LABEL_A);
  await expect(page.getByTestId('scan-input')).toBeFocused();
  await expect(passwordField).toHaveValue('');
});

test('a document number scanned into the search field opens the document', async ({ app, page }) => {
  await app.signIn();
  await app.openFlow('Receive');
  await page.getByRole('searchbox').click();
  await app.scanBarcode('PO-1');
  await expect(app.lineCard).toBeVisible();
  await expect(page.getByTestId('scan-input')).toBeFocused();
});

test('scans made while a document is still opening are applied to it in order', async ({ app }) => {
  await app.signIn();
  await app.page.keyboard.insertText(`PO-1\nDOCK\n${LABEL_OF_FOUR}\n`);
  await expect(app.getText('4/10')).toBeVisible();
});

test('a keyboard user can reach a button with Tab and press it', async ({ app, page }) => {
  await app.signIn();
  await app.openFlow('Receive');
  await expect(page.getByTestId('scan-input')).toBeFocused();
  await page.keyboard.press('Tab');
  await expect(app.getButton('Back')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(page.getByRole('tab', { name: 'Tasks' })).toBeVisible();
});

test.describe('with per-unit scanning', () => {
  const purchaseOrders = [{ number: 'PO-1', partnerName: 'Northfield Mills', lines: [{ itemNo: 'U', qty: 300 }] }];
  test.use({ settings: { perUnitScan: true }, erpData: { ...TEST_COMPANY, purchaseOrders } });

  test('200 scans typed back to back count exactly 200', async ({ app, stack }) => {
    await app.signIn();
    await app.openDocument('Receive', 'PO-1');
    const unitScans = Array.from({ length: 200 }, () => [GTINS.U, ENTER]).flat();
    // Scans are handled in order, so the refusal of the last one shows that the queue is empty.
    await sendKeys(app, 'DOCK', ENTER, ...unitScans, GTINS.B, ENTER);
    await expect(app.getText('Wrong item: expected U')).toBeVisible({ timeout: 60_000 });
    await expect(app.getText('200/300')).toBeVisible();

    await app.pressButton('Finish');
    await app.postDocument();
    await expect.poll(() => stack.erp.company.getLedger()).toMatchObject([{ itemNo: 'U', qty: 200 }]);
  });
});
