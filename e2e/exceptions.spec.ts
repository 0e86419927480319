import { expect, test } from './support/fixtures';
import { buildReceiptLabel } from './support/scenarios';
import { auditScreen } from './support/screen-audit';
import { GTINS } from './support/warehouse';

test.beforeEach(({ app }) => app.signIn());

test('skipping a line moves to the next and marks it as skipped', async ({ app }) => {
  await app.openDocument('Ship', 'SO-1');
  await app.pressButton('Problem?');
  await app.pressButton(/^Skip this line/);

  await expect(app.lineCard).toContainText('Oat bars');
  await app.pressButton('Lines');
  await expect(app.getButton(/^Honey granola/)).toContainText('Skipped');
});

test('a short pick closes the line with its reason and posts what was picked', async ({ app, stack }) => {
  await app.openDocument('Production Pick', 'PICK-1');
  await app.scanBarcodes('A-01', GTINS.B, 'B-EARLY');
  await app.pressButton('OK');
  await expect(app.getText('2/10')).toBeVisible();
  await app.pressButton('Problem?');
  await app.pressButton(/^Report a shortage/);
  await app.sheet.getByRole('radio', { name: 'Damaged' }).click();

  await expect(app.getByTestId('review-line')).toContainText('Short · Damaged');
  await app.postDocument();
  await expect.poll(() => stack.erp.company.getLedger()).toMatchObject([{ qty: 2 }, { qty: 2 }]);
});

test('after checking the other bins and lots, a shortage is reported without booking', async ({ app, stack }) => {
  await app.openDocument('Production Pick', 'PICK-1');
  await app.pressButton('Problem?');
  await app.pressButton(/^Other bins and lots/);
  await expect(app.getByTestId('stock-option')).toHaveText([/A-01.*B-EARLY/, /A-01.*B-LATE/, /A-02.*B-OTHER/]);

  await app.pressButton('Close');
  await app.pressButton('Problem?');
  await app.pressButton(/^Report a shortage/);
  await app.sheet.getByRole('radio', { name: 'Not found' }).click();
  await app.pressButton('Report shortage');

  await expect(app.getText('The shortage on PICK-1 was added to the queue')).toBeVisible();
  expect(stack.erp.company.getLedger()).toEqual([]);
});

test('an outbound lot can be chosen from those in the bin', async ({ app }) => {
  await app.openDocument('Production Pick', 'PICK-1');
  await app.scanBarcodes('A-01', GTINS.B);
  await app.pressButton('Type');
  await expect(app.getByTestId('stock-option')).toHaveText([/B-EARLY/, /B-LATE/]);
  await app.pressButton(/B-LATE/);

  await expect(app.getButton('Lot B-LATE, change')).toBeVisible();
});

test("a label's count can be changed without typing its lot and date", async ({ app, page, stack }) => {
  await app.openDocument('Receive', 'PO-1');
  await app.scanBarcodes('DOCK', buildReceiptLabel(8));
  await app.pressButton('Problem?');
  await auditScreen(page, 'problem-after-entry');
  await app.pressButton(/^Change the last quantity/);
  await app.enterOnKeypad('7');

  await expect(app.getText('7/10')).toBeVisible();
  await app.pressButton('Finish');
  await app.postDocument();
  await expect.poll(() => stack.erp.company.getLedger()).toMatchObject([{ binCode: 'DOCK', lotNo: 'L1', qty: 7 }]);
});
