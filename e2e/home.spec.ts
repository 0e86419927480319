import { OPERATOR } from '../dev/sample/accounts';
import { VIEWPORTS } from './support/chromium';
import { expect, test } from './support/fixtures';
import { buildLabel } from './support/labels';
import { buildReceiptLabel } from './support/scenarios';
import { auditScreen } from './support/screen-audit';
import { connectSupervisor } from './support/supervisor';
import { getSscc, GTINS } from './support/warehouse';

test.beforeEach(({ app }) => app.signIn());

test('a document number scanned on Tasks opens that document, also from the due list', async ({ app }) => {
  await app.pressButton(/4 documents due/);
  await expect(app.sheet.getByRole('button', { name: /Due today/ })).toHaveCount(4);
  await app.scanBarcodes('so-1');

  await expect(app.lineCard).toContainText('Honey granola');
});

test('a production order scanned on Tasks asks for the flow', async ({ app }) => {
  await app.scanBarcodes('MO-1');
  await app.sheet.getByRole('radio', { name: 'Consumption' }).click();

  await expect(app.lineCard).toContainText('Almond flakes');
});

test('an item scanned on Tasks lists its stock by expiry date, and its documents', async ({ app }) => {
  await app.scanBarcodes(GTINS.B);

  await expect(app.getByTestId('stock-row')).toContainText(['B-EARLY', 'B-LATE', 'B-OTHER']);
  await expect(app.getButton(/^PICK-1/)).toBeVisible();
  await expect(app.getText(/^Stock as of 1 Dec/)).toBeVisible();
});

test('the look-up finds a bin, a lot, a pallet and an item name offline', async ({ app, page }) => {
  await app.setOffline(true);

  await app.scanBarcodes('A-02');
  await expect(app.getByTestId('stock-row')).toHaveText([/50 PCS.*B-OTHER/]);
  await app.scanBarcodes('b-early');
  await expect(app.getByTestId('stock-row')).toHaveText([/2 PCS.*A-01/]);
  await app.scanBarcodes(buildLabel({ sscc: getSscc(900) }));
  await expect(app.getByTestId('stock-row')).toHaveText([/Oat bars.*40 PCS/]);
  await page.getByRole('searchbox').fill('granola');
  await app.pressButton(/^Honey granola/);
  await expect(app.getByTestId('stock-row')).toHaveText([/FG-01.*50 PCS/]);
});

test('a lot with URL syntax reaches the look-up unchanged', async ({ app, stack }) => {
  const lotNo = 'L%41/2&X=1+';
  stack.erp.company.addRecords({
    stock: [{ itemNo: 'B', binCode: 'A-02', lotNo, expiryDate: '2027-01-31', qty: 3 }],
    purchaseOrders: [{ number: 'PO-2', lines: [{ itemNo: 'B', qty: 1 }] }],
  });
  await app.openFlow('Receive');
  await app.pressButton('Refresh');
  await expect(app.getButton(/^PO-2/)).toBeVisible();
  await app.pressButton('Back');
  await app.scanBarcodes(lotNo);

  await expect(app.getHeading(`Lot ${lotNo}`)).toBeVisible();
});

test('the search field filters by typed text, and opens a scanned document', async ({ app, page, stack }) => {
  stack.erp.company.addRecords({
    purchaseOrders: [{ number: 'PO-2', partnerName: 'Müller Mühle', lines: [{ itemNo: 'B', qty: 1 }] }],
  });
  await app.openFlow('Receive');
  await app.pressButton('Refresh');
  await page.getByRole('searchbox').fill(' muller');
  await expect(app.getButton(/^PO-/)).toHaveText([/PO-2/]);

  await page.getByRole('searchbox').clear();
  await app.scanBarcode('PO-1');
  await expect(app.getText('0/10')).toBeVisible();
});

test('Tasks offers to resume the document in progress, above all five tiles', async ({ app, page }) => {
  await page.setViewportSize(VIEWPORTS.handheld);
  await app.scanBarcodes('PO-1', 'DOCK', buildReceiptLabel(4));
  await app.pressButton('Back');

  await expect(app.getButton(/^Resume PO-1/)).toContainText('40%');
  await expect(app.getButton(/^Ship, /)).toBeInViewport({ ratio: 0.99 });
  await auditScreen(page, 'tasks-resume');
});

test("choosing another location shows that location's documents", async ({ app }) => {
  await app.pressButton('Location MAIN');
  await app.sheet.getByRole('radio', { name: 'DEPOT' }).click();

  await expect(app.getButton('Location DEPOT')).toBeVisible();
  await expect(app.getButton('Receive, 0 open')).toBeVisible();
});

test('an assigned user returns to their location after reviewing entries at another', async ({ app, page, stack }) => {
  await app.scanBarcodes('PO-1', 'DOCK', buildReceiptLabel(4));
  await app.pressButton('Back');
  await (await connectSupervisor(stack.url)).updateUser(OPERATOR.email, { locationCode: 'DEPOT' });
  await page.reload();
  await expect(app.getButton('Location DEPOT')).toBeVisible();
  await app.openTab('Queue');
  await app.pressButton('Review');
  await app.getHeading('Review PO-1').waitFor();
  await app.pressButton('Back');
  await app.pressButton('Back');
  await app.openTab('Tasks');

  await app.pressButton('Location MAIN');
  await expect(app.sheet.getByRole('radio')).toHaveCount(1);
  await app.sheet.getByRole('radio', { name: 'DEPOT' }).click();

  await expect(app.getButton('Location DEPOT')).toBeVisible();
});
