import { expect, test } from './support/fixtures';
import { buildLabel } from './support/labels';
import { buildReceiptLabel } from './support/scenarios';
import { auditScreen } from './support/screen-audit';
import { EXPIRY_DATE, getSscc, GTINS, TEST_COMPANY } from './support/warehouse';

const LABEL_B = buildLabel({ gtin: GTINS.B, lotNo: 'B-9', expiryDate: EXPIRY_DATE, count: 5 });

test.use({
  erpData: {
    ...TEST_COMPANY,
    items: [...TEST_COMPANY.items, { itemNo: 'S', name: 'Label printer', tracking: ['serial'] }],
    purchaseOrders: [
      {
        number: 'PO-1',
        lines: [
          { itemNo: 'A', qty: 48, binCode: 'DOCK' },
          { itemNo: 'B', qty: 5 },
          { itemNo: 'S', qty: 1 },
        ],
      },
    ],
  },
});

test.beforeEach(async ({ app }) => {
  await app.signIn();
  await app.openDocument('Receive', 'PO-1');
  await app.scanBarcodes('DOCK');
});

test("a case barcode is converted to the line's unit", async ({ app }) => {
  await app.scanBarcodes(buildLabel({ gtin: GTINS.boxOfA, lotNo: 'L1', expiryDate: EXPIRY_DATE, count: 2 }));

  await expect(app.currentStep).toContainText('2 BOX = 24 PCS');
  await expect(app.getText('24/48')).toBeVisible();
});

test('an item of another line offers to go to that line', async ({ app, page }) => {
  await app.scanBarcodes(GTINS.B);
  await auditScreen(page, 'steps-other-line');
  await app.pressButton('Go to the line for B');

  await expect(app.lineCard).toContainText('Almond flakes');
});

test('Undo removes the last entry', async ({ app }) => {
  await app.scanBarcodes(buildReceiptLabel(4), buildReceiptLabel(6, 'L2'));
  await app.pressButton('Undo');

  await expect(app.getText('4/48')).toBeVisible();
});

test('digits typed for a cleared entry do not carry over to the next', async ({ app }) => {
  const label = buildLabel({ gtin: GTINS.A, lotNo: 'L1', expiryDate: EXPIRY_DATE });
  await app.scanBarcodes(label);
  await app.pressButton('7');
  await app.pressButton('Clear entry');
  await app.scanBarcodes(label);

  await expect(app.getText('48 PCS')).toBeVisible();
});

test('pressing a finished step reopens it', async ({ app }) => {
  await app.scanBarcodes(GTINS.A, 'L1');
  await app.pressButton('Lot L1, change');
  await app.scanBarcodes('L2');

  await expect(app.getButton('Lot L2, change')).toBeVisible();
});

test('leaving a partial entry needs confirmation', async ({ app }) => {
  await app.scanBarcodes(GTINS.A);
  await app.pressButton('Back');
  await app.pressButton('Keep scanning');
  await expect(app.getHeading('Scan lot')).toBeVisible();

  await app.pressButton('Back');
  await app.pressButton('Clear it and go on');
  await expect(app.getHeading('Receive')).toBeVisible();
});

test('a typed lot is normalised and marked as typed', async ({ app }) => {
  await app.scanBarcodes(GTINS.A);
  await app.pressButton('Type');
  await app.sheet.getByLabel('Lot').fill(' l-77 ');
  await app.pressButton('OK');
  await app.enterOnKeypad('270630');
  await expect(app.getHeading('Enter quantity')).toBeVisible();
  await app.enterOnKeypad('1.5');
  await expect(app.getText('1.5/48')).toBeVisible();
  await app.pressButton('Finish');

  await expect(app.getByTestId('review-entry')).toContainText(/L-77.*By hand/);
});

test('a label without its separator is split only after the user confirms', async ({ app, page }) => {
  await app.scanBarcodes(`01${GTINS.A}10L5817270630`);
  await auditScreen(page, 'steps-lost-separator');
  await app.pressButton('Lot L58 · Expiry 30 Jun 2027');

  await expect(app.getButton('Lot L58, change')).toBeVisible();
});

test('the Lines sheet says why a serial-tracked line is unsupported', async ({ app, page }) => {
  await app.pressButton('Lines');

  await expect(app.sheet).toContainText('This item needs serial numbers');
  await auditScreen(page, 'lines-sheet');
});

test('a scan closes the open sheet, so that its result is visible', async ({ app }) => {
  await app.pressButton('Problem?');
  await app.scanBarcodes(GTINS.A);

  await expect(app.sheet).toBeHidden();
});

test("a receiving bin other than the line's is marked", async ({ app }) => {
  await app.scanBarcodes('A-01');

  await expect(app.getButton('Bin A-01, change')).toContainText('Other bin');
});

test('Review takes a trailing SSCC for the last entry', async ({ app }) => {
  await app.scanBarcodes(buildReceiptLabel(48), LABEL_B);
  await expect(app.getHeading('Review PO-1')).toBeVisible();
  await app.scanBarcodes(buildLabel({ sscc: getSscc(5) }));

  await expect(app.getByTestId('review-entry').filter({ hasText: 'B-9' })).toContainText(getSscc(5));
});

test('a second tap where Finish was does not post an unfinished document', async ({ app, page }) => {
  await app.scanBarcodes(buildReceiptLabel(4));
  const { x, y, width, height } = await app.getButton('Finish').boundingBox();
  await app.pressButton('Finish');
  await app.getButton('Post').waitFor();
  await page.mouse.click(x + width / 2, y + height / 2);

  await expect(app.getHeading('Scan item')).toBeVisible();
});

test('a swipe in Review deletes an entry', async ({ app, page }) => {
  await app.scanBarcodes(buildReceiptLabel(4));
  await app.pressButton('Finish');
  await app.getByTestId('review-entry').hover();
  const { y, height } = await app.getByTestId('review-entry').boundingBox();
  await page.mouse.down();
  await page.mouse.move(20, y + height / 2, { steps: 10 });
  await page.mouse.up();
  await app.pressButton('Delete');

  await expect(app.getText('0/48 PCS')).toBeVisible();
});
