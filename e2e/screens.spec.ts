import { SUPERVISOR } from '../dev/sample/accounts';
import { VIEWPORTS } from './support/chromium';
import { expect, test } from './support/fixtures';
import { buildLabel } from './support/labels';
import { buildReceiptLabel, capturePartialShipment, postRejectedReceipt } from './support/scenarios';
import { auditScreen } from './support/screen-audit';
import { EXPIRY_DATE, getSscc, GTINS, TEST_COMPANY } from './support/warehouse';

const LONG_NAME =
  'Organic whole-grain honey granola with roasted almonds and dried cranberries, 500 g resealable pouch';

test.use({
  erpData: {
    ...TEST_COMPANY,
    items: TEST_COMPANY.items.map((item) => (item.itemNo === 'F' ? { ...item, name: LONG_NAME } : item)),
  },
});

test('the export has the theme font and colours', async ({ app }) => {
  await expect(app.getButton('Sign in')).toHaveCSS('background-color', 'rgb(3, 104, 254)');
  await expect(app.getButton('Sign in').getByText('Sign in')).toHaveCSS('font-family', /Poppins/);
});

test('the tabs are accessible', async ({ app, page }) => {
  await app.signIn(SUPERVISOR);
  await auditScreen(page, 'tasks');
  await app.openTab('Queue');
  await auditScreen(page, 'queue-empty');
  await app.openTab('Settings');
  await auditScreen(page, 'settings');
  await app.pressButton(/^Language/);
  await auditScreen(page, 'language-sheet');
});

test('the document list is accessible', async ({ app, page }) => {
  await app.signIn();
  await app.openFlow('Output');
  await auditScreen(page, 'list');
  await app.setOffline(true);
  await app.scanBarcode('UNKNOWN-1');
  await page.getByRole('searchbox').fill('no such order');
  await auditScreen(page, 'list-no-match');
});

test('Line Steps is accessible', async ({ app, page }) => {
  await app.signIn();
  await app.openDocument('Receive', 'PO-1');
  await auditScreen(page, 'steps-bin');
  await app.scanBarcodes('DOCK', buildReceiptLabel(4));
  await auditScreen(page, 'steps-recorded');
  await app.scanBarcode(GTINS.B);
  await auditScreen(page, 'steps-wrong-item');
  await app.scanBarcode(buildLabel({ gtin: GTINS.A, lotNo: 'L2', expiryDate: '2026-01-31' }));
  await auditScreen(page, 'steps-past-expiry');
  await app.pressButton('Back');
  await auditScreen(page, 'leave-sheet');
});

test('the sheets of Line Steps are accessible', async ({ app, page }) => {
  await app.signIn();
  await app.openDocument('Production Pick', 'PICK-1');
  await app.scanBarcodes('A-01', GTINS.B);
  await app.pressButton('Type');
  await auditScreen(page, 'manual-entry-sheet');
  await app.pressButton('Close');
  await app.pressButton('Problem?');
  await auditScreen(page, 'problem-sheet');
  await app.pressButton(/^Other bins and lots/);
  await auditScreen(page, 'other-stock-sheet');
});

test('Review is accessible', async ({ app, page }) => {
  await app.signIn();
  await capturePartialShipment(app);
  await auditScreen(page, 'review');
  await app.pressButton('Post');
  await expect(app.sheet).toBeVisible();
  await auditScreen(page, 'partial-shipment-sheet');
});

test('the Queue is accessible', async ({ app, page, stack }) => {
  await app.signIn(SUPERVISOR);
  await postRejectedReceipt(app, stack);
  await auditScreen(page, 'queue-failed');
  await app.pressButton('Show entries');
  await auditScreen(page, 'queue-entries-sheet');
  await app.pressButton('Close');
  await app.pressButton('Discard');
  await auditScreen(page, 'discard-sheet');
});

test('the look-up is accessible', async ({ app, page }) => {
  await app.signIn();
  await app.pressButton('Look-up');
  await auditScreen(page, 'lookup-empty');
  await app.scanBarcode(GTINS.F);
  await expect(app.getByTestId('stock-row')).toBeVisible();
  await auditScreen(page, 'lookup-item');
});

test('Line Steps fits a 4-inch screen with five finished steps and the keypad', async ({ app, page }) => {
  await page.setViewportSize(VIEWPORTS.handheld);
  await app.signIn();
  await app.openDocument('Output', 'MO-1');
  await app.scanBarcodes('FG-01', buildLabel({ gtin: GTINS.F, lotNo: 'F-200', expiryDate: EXPIRY_DATE }));
  await auditScreen(page, 'steps-pallet');
  await app.scanBarcode(getSscc(1));

  const requiredElements = [
    app.lineCard,
    app.currentStep,
    app.getButton(/^Pallet /),
    app.getButton('0'),
    app.getButton('Finish'),
  ];
  for (const element of requiredElements) await expect(element).toBeInViewport({ ratio: 0.99 });
  await auditScreen(page, 'steps-quantity');
});
