import { expect, test } from './support/fixtures';
import { buildLabel } from './support/labels';
import { auditScreen } from './support/screen-audit';
import { EXPIRY_DATE, getSscc, GTINS } from './support/warehouse';

test.beforeEach(({ app }) => app.signIn());

test.describe('anyLineOrder', () => {
  test.use({ settings: { anyLineOrder: true } });

  test("another line's item moves the focus to that line", async ({ app }) => {
    await app.openDocument('Ship', 'SO-1');
    await app.scanBarcodes('FG-01', GTINS.P);

    await expect(app.lineCard).toContainText('Oat bars');
  });
});

test.describe('allowOtherBin', () => {
  test.use({ settings: { allowOtherBin: true } });

  test('a pick is posted from the scanned bin', async ({ app, stack }) => {
    await app.openDocument('Production Pick', 'PICK-1');
    await app.scanBarcodes('A-02', GTINS.B, 'B-OTHER');
    await app.pressButton('OK');
    await app.postDocument();

    await expect.poll(() => stack.erp.company.getLedger()).toMatchObject([{ binCode: 'A-02' }, { binCode: 'LINE' }]);
  });
});

test.describe('palletOptional', () => {
  test.use({ settings: { palletOptional: true } });

  test('output is posted without a pallet', async ({ app, stack }) => {
    await app.openDocument('Output', 'MO-1');
    await app.scanBarcodes('FG-01', buildLabel({ gtin: GTINS.F, lotNo: 'F-200', expiryDate: EXPIRY_DATE, count: 20 }));
    await app.postDocument();

    await expect.poll(() => stack.erp.company.getLedger()).toMatchObject([{ entryType: 'Output', qty: 20 }]);
  });
});

test.describe('earliestExpiryFirst: warn', () => {
  test.use({ settings: { earliestExpiryFirst: 'warn' } });

  test('a later lot is accepted with a warning', async ({ app }) => {
    await app.openDocument('Production Pick', 'PICK-1');
    await app.scanBarcodes('A-01', GTINS.B, 'B-LATE');

    await expect(app.currentStep).toContainText(/Enter quantity.*Another lot expires earlier.*B-EARLY/);
  });
});

test.describe('earliestExpiryFirst: enforce', () => {
  test.use({ settings: { earliestExpiryFirst: 'enforce' } });

  test('a later lot is refused', async ({ app }) => {
    await app.openDocument('Production Pick', 'PICK-1');
    await app.scanBarcodes('A-01', GTINS.B, 'B-LATE');

    await expect(app.currentStep).toContainText(/Scan lot.*Take the earliest expiry first.*B-EARLY/);
  });
});

test.describe('binScanAcceptsQty', () => {
  test.use({ settings: { binScanAcceptsQty: true } });

  test('a bin scan records the suggested quantity', async ({ app }) => {
    await app.openDocument('Production Pick', 'PICK-1');
    await app.scanBarcodes('A-01', GTINS.B, 'B-EARLY', 'A-01');

    await expect(app.getText('2/10')).toBeVisible();
  });
});

test.describe('productionTolerancePct', () => {
  test.use({ settings: { productionTolerancePct: 10 } });

  test('output beyond the expected quantity is posted', async ({ app, stack }) => {
    const label = buildLabel({ sscc: getSscc(1), gtin: GTINS.F, lotNo: 'F-200', expiryDate: EXPIRY_DATE, count: 22 });
    await app.openDocument('Output', 'MO-1');
    await app.scanBarcodes('FG-01', label);
    await app.postDocument();

    await expect.poll(() => stack.erp.company.getLedger()).toMatchObject([{ qty: 22 }]);
  });
});

test.describe('perUnitScan', () => {
  test.use({ settings: { perUnitScan: true } });

  test('each item scan adds one, and the keypad is hidden', async ({ app, page }) => {
    await app.openDocument('Receive', 'PO-1');
    await app.scanBarcodes(
      'DOCK',
      buildLabel({ gtin: GTINS.A, lotNo: 'L1', expiryDate: EXPIRY_DATE }),
      GTINS.A,
      GTINS.A,
    );

    await expect(app.getText('3/10')).toBeVisible();
    await expect(app.getButton('Change lot')).toBeVisible();
    await expect(app.getButton('OK')).toBeHidden();
    await auditScreen(page, 'steps-per-unit');
  });
});
