import { addDays, toYymmdd } from '@dockbeam/core/dates';
import { ERP_REJECTION_TEXT } from '../dev/backend/controls';
import { SUPERVISOR } from '../dev/sample/accounts';
import { expect, test } from './support/fixtures';
import { buildLabel } from './support/labels';
import { postRejectedReceipt, captureReceipt, capturePartialShipment } from './support/scenarios';
import { EXPIRY_DATE, getSscc, GTINS, TODAY } from './support/warehouse';

const LABEL_A = buildLabel({ gtin: GTINS.A, lotNo: 'L1', expiryDate: '2026-12-31' });

test('acceptance 1: scanning a purchase order shows its line as 0/10', async ({ app }) => {
  await app.signIn();
  await app.openFlow('Receive');
  await app.scanBarcode('PO-1');

  await expect(app.lineCard).toContainText('Rolled oats');
  await expect(app.getText('0/10')).toBeVisible();
});

test('acceptance 2: another item is refused and records nothing', async ({ app }) => {
  await app.signIn();
  await app.openDocument('Receive', 'PO-1');
  await app.scanBarcodes('DOCK', GTINS.B);

  await expect(app.getText('Wrong item: expected A')).toBeVisible();
  await app.pressButton('Finish');
  await expect(app.getText(/^0 entries/)).toBeVisible();
  await expect(app.getButton('Post')).toBeDisabled();
});

test('acceptance 3: a 10% tolerance refuses 12 of 10 and accepts 11', async ({ app, stack }) => {
  await app.signIn();
  await app.openDocument('Receive', 'PO-1');
  await app.scanBarcodes('DOCK', LABEL_A);
  await app.enterOnKeypad('12');

  await expect(app.currentStep).toContainText('the limit is 11 PCS');
  await expect(app.getText('0/10')).toBeVisible();

  await app.enterOnKeypad('11');
  await app.postDocument();
  await expect.poll(() => stack.erp.company.getLedger()).toMatchObject([{ itemNo: 'A', qty: 11 }]);
});

test('acceptance 4: a GS1 label fills the lot and the expiry date', async ({ app, stack }) => {
  await app.signIn();
  await app.openDocument('Receive', 'PO-1');
  await app.scanBarcodes('DOCK', LABEL_A);

  await expect(app.getButton('Lot L1, change')).toBeVisible();
  await expect(app.getButton('Expiry 31 Dec 2026, change')).toBeVisible();

  await app.pressButton('OK');
  await app.postDocument();
  await expect.poll(() => stack.erp.company.getLedger()).toMatchObject([{ lotNo: 'L1', expiryDate: '2026-12-31' }]);
});

test.describe('after the date on the label', () => {
  test.use({ today: '2027-01-07' });

  test('acceptance 4: the fields still fill, and the past date is refused', async ({ app }) => {
    await app.signIn();
    await app.openDocument('Receive', 'PO-1');
    await app.scanBarcodes('DOCK', LABEL_A);

    await expect(app.getButton('Lot L1, change')).toBeVisible();
    await expect(app.getText('31 Dec 2026')).toBeVisible();
    await expect(app.currentStep).toContainText('is in the past');
  });
});

test('acceptance 5: Output refuses an expiry date of yesterday', async ({ app }) => {
  await app.signIn();
  await app.openDocument('Output', 'MO-1');
  await app.scanBarcodes('FG-01', GTINS.F, 'F-200');
  await app.enterOnKeypad(toYymmdd(addDays(TODAY, -1)));

  await expect(app.getText('Expiry date 30 Nov 2026 is in the past')).toBeVisible();
  await expect(app.getHeading('Enter expiry date')).toBeVisible();
});

test('acceptance 6: a receipt posted offline is sent once on reconnecting', async ({ app, stack }) => {
  await app.signIn();
  await app.setOffline(true);
  await captureReceipt(app);
  await app.postDocument();
  await app.openQueue();

  await expect(app.getQueueRow('PO-1')).toContainText('Queued');
  await expect(app.getText('Offline – 1 posting waiting')).toBeVisible();
  expect(stack.erp.company.getLedger()).toEqual([]);

  await app.setOffline(false);
  await expect(app.getQueueRow('PO-1')).toContainText('Posted', { timeout: 30_000 });
  expect(stack.erp.company.getLedger()).toMatchObject([
    { entryType: 'Purchase', itemNo: 'A', binCode: 'DOCK', lotNo: 'L1', expiryDate: EXPIRY_DATE, qty: 10 },
  ]);
  await app.openTab('Tasks');
  await app.openFlow('Receive');
  await expect(app.getText('No open documents at this location')).toBeVisible();
});

test('acceptance 7: a pick of 5 from a lot of 2 is refused', async ({ app }) => {
  await app.signIn();
  await app.openDocument('Production Pick', 'PICK-1');
  await app.scanBarcodes('A-01', GTINS.B, 'B-EARLY');
  await app.enterOnKeypad('5');

  await expect(app.getText('Lot not available in bin')).toBeVisible();
  await expect(app.getText('0/10')).toBeVisible();
});

test('acceptance 8: Output refuses an SSCC with a bad check digit', async ({ app }) => {
  const validSscc = getSscc(1);
  const invalidSscc = validSscc.slice(0, -1) + ((Number(validSscc.at(-1)) + 1) % 10);
  await app.signIn();
  await app.openDocument('Output', 'MO-1');
  await app.scanBarcodes('FG-01', buildLabel({ gtin: GTINS.F, lotNo: 'F-200', expiryDate: EXPIRY_DATE }), invalidSscc);

  await expect(app.getText('Pallet refused: wrong check digit')).toBeVisible();
  await expect(app.getHeading('Scan pallet')).toBeVisible();
});

test('acceptance 9: a partial shipment posts only after a supervisor confirms it', async ({ app, stack }) => {
  await app.signIn();
  await capturePartialShipment(app);
  await app.pressButton('Post');

  await expect(app.getText('A supervisor must confirm this partial shipment.')).toBeVisible();
  expect(stack.erp.company.getLedger()).toEqual([]);

  await app.pressButton('Use email and password');
  await app.fillCredentials(SUPERVISOR);
  await app.pressButton('Confirm partial shipment');
  await expect(app.getText('SO-1 was added to the queue')).toBeVisible();
  await expect.poll(() => stack.erp.company.getLedger()).toMatchObject([{ entryType: 'Sale', itemNo: 'F', qty: 6 }]);
});

test("acceptance 11: a rejected posting shows the ERP's text, and Discard reopens its document", async ({
  app,
  stack,
}) => {
  await app.signIn(SUPERVISOR);
  await postRejectedReceipt(app, stack);

  const queueRow = app.getQueueRow('PO-1');
  await expect(queueRow).toContainText(ERP_REJECTION_TEXT);
  await expect(queueRow.getByRole('button', { name: /Retry|Edit|Discard/ })).toHaveCount(3);

  await app.pressButton('Discard');
  await app.pressButton('Discard posting');
  await expect(queueRow).toBeHidden();
  await app.openTab('Tasks');
  await app.openFlow('Receive');
  await expect(app.getButton(/^PO-1/)).toContainText('In progress');
  await expect(app.getButton(/^PO-1/)).toContainText('100%');
  expect(stack.erp.company.getLedger()).toEqual([]);
});
