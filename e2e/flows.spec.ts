import { SUPERVISOR } from '../dev/sample/accounts';
import { expect, test } from './support/fixtures';
import { buildLabel } from './support/labels';
import { buildReceiptLabel, capturePartialShipment } from './support/scenarios';
import { EXPIRY_DATE, getSscc, GTINS, TEST_COMPANY } from './support/warehouse';

test.describe('with no opening stock', () => {
  test.use({
    erpData: {
      ...TEST_COMPANY,
      stock: [],
      purchaseOrders: [{ number: 'PO-1', lines: [{ itemNo: 'B', qty: 25 }] }],
      salesOrders: [{ number: 'SO-1', lines: [{ itemNo: 'F', qty: 12, binCode: 'FG-01' }] }],
    },
  });

  test('a lot goes from receipt through production to shipment, and the stock adds up', async ({ app, stack }) => {
    const componentLabel = { gtin: GTINS.B, lotNo: 'B-7', expiryDate: EXPIRY_DATE };
    const productLabel = { sscc: getSscc(1), gtin: GTINS.F, lotNo: 'F-7', expiryDate: EXPIRY_DATE, count: 20 };
    await app.signIn();

    await app.openDocument('Receive', 'PO-1');
    await app.scanBarcodes('A-01', buildLabel({ ...componentLabel, count: 25 }));
    await app.postAndReturnToTasks();

    await app.openDocument('Production Pick', 'PICK-1');
    await app.scanBarcodes('A-01', buildLabel(componentLabel));
    await app.pressButton('OK');
    await app.postAndReturnToTasks();

    await app.openDocument('Consumption', 'MO-1');
    await app.scanBarcodes('LINE', buildLabel(componentLabel));
    await app.pressButton('OK');
    await app.postAndReturnToTasks();

    await app.openDocument('Output', 'MO-1');
    await app.scanBarcodes('FG-01', buildLabel(productLabel));
    await app.postAndReturnToTasks();

    await app.openDocument('Ship', 'SO-1');
    await app.scanBarcodes('FG-01', buildLabel(productLabel));
    await app.pressButton('OK');
    await app.postAndReturnToTasks();

    const { company } = stack.erp;
    await expect
      .poll(() => company.getLedger().map((entry) => `${entry.entryType} ${entry.qty} ${entry.lotNo} ${entry.binCode}`))
      .toEqual([
        'Purchase 25 B-7 A-01',
        'Take 10 B-7 A-01',
        'Place 10 B-7 LINE',
        'Consumption 10 B-7 LINE',
        'Output 20 F-7 FG-01',
        'Sale 12 F-7 FG-01',
      ]);
    expect(company.getStock('B').lots).toMatchObject([{ lotNo: 'B-7', qty: '15' }]);
    expect(company.getStock('F').lots).toMatchObject([{ lotNo: 'F-7', qty: '8' }]);
  });
});

test('a pick that is still queued can be consumed offline', async ({ app, stack }) => {
  await app.signIn();
  await app.setOffline(true);
  await app.openDocument('Production Pick', 'PICK-1');
  await app.scanBarcodes('A-01', GTINS.B, 'B-LATE');
  await app.pressButton('OK');
  await app.postAndReturnToTasks();
  await app.openDocument('Consumption', 'MO-1');
  await app.scanBarcodes('LINE', GTINS.B, 'B-LATE');
  await app.pressButton('OK');
  await app.postDocument();
  await expect(app.getText('Offline – 2 postings waiting')).toBeVisible();

  await app.setOffline(false);
  await expect
    .poll(() => stack.erp.company.getLedger().map((entry) => entry.entryType))
    .toEqual(['Take', 'Place', 'Consumption']);
});

test('the remainder of a partial shipment is shipped the next day', async ({ app, stack }) => {
  await app.signIn(SUPERVISOR);
  await capturePartialShipment(app);
  await app.pressButton('Post');
  await app.pressButton('Confirm partial shipment');
  await expect(app.getButton(/^SO-1/)).toContainText('Open');

  stack.controls.setDate('2026-12-02');
  await app.restartDaysLater(1);
  await app.pressButton(/^SO-1/);
  await expect(app.lineCard).toContainText('Line 1 of 1');
  await app.scanBarcodes('FG-01', getSscc(900));
  await app.postDocument();

  await expect
    .poll(() => stack.erp.company.getLedger())
    .toMatchObject([
      { itemNo: 'F', qty: 6, postingDate: '2026-12-01' },
      { itemNo: 'P', qty: 40, postingDate: '2026-12-02' },
    ]);
});

test('a reload keeps the recorded entries and the entry in progress', async ({ app, page, stack }) => {
  await app.signIn();
  await app.openDocument('Receive', 'PO-1');
  await app.scanBarcodes('DOCK', buildReceiptLabel(4), GTINS.A, 'L2');
  await page.reload();

  await expect(app.getText('4/10')).toBeVisible();
  await expect(app.getButton('Lot L2, change')).toBeVisible();

  await app.enterOnKeypad('270700');
  await expect(app.getButton('Expiry 31 Jul 2027, change')).toBeVisible();
  await app.pressButton('OK');
  await app.postDocument();
  await expect
    .poll(() => stack.erp.company.getLedger())
    .toMatchObject([
      { lotNo: 'L1', qty: 4 },
      { lotNo: 'L2', qty: 6, expiryDate: '2027-07-31' },
    ]);
});
