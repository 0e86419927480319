import { readFile } from 'node:fs/promises';
import { parse } from 'papaparse';
import { OPERATOR, SUPERVISOR } from '../dev/sample/accounts';
import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';
import { buildLabel } from './support/labels';
import { captureReceipt } from './support/scenarios';
import { auditScreen } from './support/screen-audit';
import { connectSupervisor, LONG_NAME, openSupervisorScreen } from './support/supervisor';
import { EXPIRY_DATE, getSscc, GTINS, TEST_COMPANY } from './support/warehouse';

const RAW_LOT = { lotNo: '000123', expiryDate: EXPIRY_DATE, binCode: 'LINE' };
const FINISHED_LOT = { lotNo: 'F-200', expiryDate: EXPIRY_DATE, binCode: 'FG-01', palletId: getSscc(1) };

const getSummary = (app: AppDriver, name: string) => app.page.getByRole('group', { name });

async function traceTypedCode(app: AppDriver, code: string) {
  await app.page.getByRole('searchbox').fill(code);
  await app.pressButton('Trace');
}

test('a scanned receipt is traced to its vendor and its operator', async ({ app }) => {
  await app.signIn();
  await captureReceipt(app);
  await app.postDocument();
  await app.openQueue();
  await expect(app.getQueueRow('PO-1')).toContainText('Posted');
  await app.signOut();
  await openSupervisorScreen(app, 'Recall trace');
  await traceTypedCode(app, ' l1 ');

  await expect(app.getByTestId('report-card')).toContainText('Received from Northfield Mills');
  await expect(app.getByTestId('report-card')).toContainText(OPERATOR.name);
});

test('an unknown lot says what the trace covers', async ({ app }) => {
  await openSupervisorScreen(app, 'Recall trace');
  await auditScreen(app.page, 'recall-start');
  await traceTypedCode(app, 'F-100');

  await expect(app.getHeading('No postings with F-100')).toBeVisible();
  await expect(app.getText(/posted through Dockbeam/)).toBeVisible();
});

test('a label without a lot or pallet is rejected', async ({ app }) => {
  await openSupervisorScreen(app, 'Recall trace');
  await app.scanBarcode(buildLabel({ gtin: GTINS.A }));

  await expect(app.getText('That barcode holds no lot or pallet number.')).toBeVisible();
});

test.describe('a lot that was received, consumed and shipped as a finished lot', () => {
  test.use({
    erpData: {
      ...TEST_COMPANY,
      items: TEST_COMPANY.items?.map((item) => (item.itemNo === 'B' ? { ...item, name: LONG_NAME } : item)),
      purchaseOrders: [
        {
          number: 'PO-1',
          partnerName: 'Northfield Mills',
          lines: [
            { itemNo: 'B', qty: 1_000 },
            { itemNo: 'A', qty: 10 },
          ],
        },
      ],
    },
  });

  test.beforeEach(async ({ app, stack }) => {
    const { postEntries } = await connectSupervisor(stack.url);
    await postEntries('receive', [{ ...RAW_LOT, qty: '10' }]);
    await postEntries('consumption', [{ ...RAW_LOT, qty: '10' }]);
    await postEntries('output', [{ ...FINISHED_LOT, qty: '20' }]);
    await postEntries('ship', [{ ...FINISHED_LOT, qty: '6' }]);
    await openSupervisorScreen(app, 'Recall trace');
  });

  test('is traced forwards from its label to the customer', async ({ app }) => {
    await app.scanBarcode(buildLabel({ gtin: GTINS.B, lotNo: RAW_LOT.lotNo }));

    await expect(getSummary(app, 'Vendors')).toContainText('Northfield Mills');
    await expect(getSummary(app, 'Production orders')).toContainText('MO-1');
    await expect(getSummary(app, 'Lots made')).toContainText('F-200');
    await expect(getSummary(app, 'Customers')).toContainText('Harbour Grocers');
    await auditScreen(app.page, 'recall');
  });

  test('is traced backwards from the shipped pallet to the vendor', async ({ app }) => {
    await app.scanBarcode(buildLabel({ sscc: FINISHED_LOT.palletId }));
    await app.page.getByRole('radio', { name: 'Backwards' }).click();

    await expect(getSummary(app, 'Lots used')).toContainText('000123');
    await expect(getSummary(app, 'Vendors')).toContainText('Northfield Mills');
  });

  test('is shared as CSV with its codes marked as text', async ({ app }) => {
    await traceTypedCode(app, RAW_LOT.lotNo);
    const [download] = await Promise.all([app.page.waitForEvent('download'), app.pressButton('Share as CSV')]);
    const records = parse(await readFile(await download.path(), 'utf8'), { header: true }).data;

    expect(records).toMatchObject([
      { Flow: 'Receive', Lot: "'000123", Quantity: '10', 'Scanned by': SUPERVISOR.name },
      { Flow: 'Consumption', Lot: "'000123", Order: 'MO-1' },
      { Flow: 'Output', Lot: 'F-200', Pallet: `'${FINISHED_LOT.palletId}` },
      { Flow: 'Ship', Lot: 'F-200', 'Partner or product': 'Harbour Grocers' },
      { Relation: expect.stringContaining('posted through Dockbeam') },
    ]);
  });

  test('can be distinguished from another item with the same lot number', async ({ app, stack }) => {
    const { postEntries } = await connectSupervisor(stack.url);
    await postEntries('receive', [{ ...RAW_LOT, lineId: '20000' }]);
    await traceTypedCode(app, RAW_LOT.lotNo);
    await app.page.getByRole('radio', { name: 'A', exact: true }).click();

    await expect(getSummary(app, 'Customers')).toContainText('None recorded');
  });

  test('renders only the visible part of a long trace', async ({ app, stack }) => {
    const { postEntries } = await connectSupervisor(stack.url);
    await postEntries('receive', Array(900).fill(RAW_LOT));
    await traceTypedCode(app, RAW_LOT.lotNo);

    await expect(app.getByTestId('report-card').first()).toBeVisible();
    expect(await app.getByTestId('report-card').count()).toBeLessThan(30);
  });
});
