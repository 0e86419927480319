import { OPERATOR, SUPERVISOR } from '../dev/sample/accounts';
import { expect, test } from './support/fixtures';
import { buildLabel } from './support/labels';
import { buildReceiptLabel } from './support/scenarios';
import { auditScreen } from './support/screen-audit';
import { EXPIRY_DATE, getSscc, GTINS, TEST_COMPANY } from './support/warehouse';

const ORDER_LINES = [
  { itemNo: 'A', qty: 10 },
  { itemNo: 'B', qty: 10 },
];

test.use({ erpData: { ...TEST_COMPANY, purchaseOrders: [{ number: 'PO-1', lines: ORDER_LINES }] } });

let secondApp;

test.beforeEach(async ({ app, launchDevice }) => {
  await app.signIn();
  await app.openDocument('Receive', 'PO-1');
  await app.scanBarcodes('DOCK', buildReceiptLabel(4, 'L1', getSscc(1)));
  await app.pressButton('Finish');
  secondApp = await launchDevice();
  await secondApp.signIn(SUPERVISOR);
  await secondApp.openDocument('Receive', 'PO-1');
});

async function postFirstEntry(app, stack) {
  await app.postDocument();
  await expect.poll(() => stack.erp.company.getLedger()).toHaveLength(1);
}

test('the document and the list name who else is working on it', async () => {
  const expectedText = `Also working on it: ${OPERATOR.name}`;
  await expect(secondApp.getText(expectedText)).toBeVisible();

  await secondApp.pressButton('Back');
  await expect(secondApp.getButton(/^PO-1/)).toContainText(expectedText);
});

test('postings of different lines both succeed', async ({ app, stack }) => {
  await secondApp.scanBarcodes('DOCK', GTINS.B);
  await secondApp.pressButton('Go to the line for B');
  await secondApp.scanBarcodes(buildLabel({ gtin: GTINS.B, lotNo: 'B-9', expiryDate: EXPIRY_DATE, count: 7 }));
  await postFirstEntry(app, stack);
  await secondApp.pressButton('Finish');
  await secondApp.postDocument();

  await expect.poll(() => stack.erp.company.getLedger()).toMatchObject([{ qty: 4 }, { qty: 7 }]);
});

test('the second user is shown the first posting and cannot post the same pallet', async ({ app, stack }) => {
  await secondApp.scanBarcodes('DOCK', buildReceiptLabel(4, 'L1', getSscc(1)));
  await postFirstEntry(app, stack);
  await secondApp.pressButton('Finish');
  await secondApp.pressButton('Post');
  await expect(secondApp.sheet).toContainText(`${OPERATOR.name} posted 4 PCS`);
  await auditScreen(secondApp.page, 'changes-sheet-colleague');

  await secondApp.pressButton('Review entries');
  await secondApp.pressButton('Post');
  await expect(secondApp.sheet).toContainText(`Pallet ${getSscc(1)} was already posted by ${OPERATOR.name}`);
  expect(stack.erp.company.getLedger()).toHaveLength(1);
});
