import { OPERATOR, SUPERVISOR } from '../dev/sample/accounts';
import { expect, test } from './support/fixtures';
import { buildReceiptLabel, captureReceipt, postRejectedReceipt } from './support/scenarios';
import { auditScreen } from './support/screen-audit';

function changeOrderedQty({ erp: { company } }, qty) {
  company.changeLine(company.getDocumentId('receive', 'PO-1'), '10000', { qty });
}

test('a failed posting badges the Queue tab and offers an operator no action', async ({ app, page, stack }) => {
  await app.signIn();
  await postRejectedReceipt(app, stack);

  await expect(page.getByRole('tab', { name: 'Queue, 1 needs attention' })).toBeVisible();
  await expect(app.getButton(/Retry|Edit|Discard/)).toHaveCount(0);
});

test('Edit returns a failed posting to Review, and only the edited entries post', async ({ app, stack }) => {
  await app.signIn(SUPERVISOR);
  await postRejectedReceipt(app, stack);
  await app.pressButton('Edit');
  await app.pressButton('Delete entry');
  await app.pressButton('Delete');
  await app.pressButton('Back');
  await app.scanBarcodes('DOCK', buildReceiptLabel(10, 'L2'));
  await app.postDocument();

  await expect.poll(() => stack.erp.company.getLedger()).toMatchObject([{ lotNo: 'L2', qty: 10 }]);
});

test('a queued document is read-only until its posting is taken back', async ({ app, page }) => {
  await app.signIn();
  await app.setOffline(true);
  await captureReceipt(app);
  await app.postDocument();
  await app.pressButton(/^PO-1/);
  await expect(app.getText('This document is in the queue')).toBeVisible();
  await auditScreen(page, 'steps-read-only');

  await app.pressButton('Open Queue');
  await app.pressButton('Take back');
  await expect(app.getButton('Post')).toBeEnabled();
});

test('Post shows a changed quantity old against new, and posts after the review', async ({ app, page, stack }) => {
  await app.signIn();
  await captureReceipt(app);
  changeOrderedQty(stack, 15);
  await app.pressButton('Post');

  await expect(app.sheet).toContainText(/Was expected10 PCS.*Now expected15 PCS/);
  await auditScreen(page, 'changes-sheet');
  expect(stack.erp.company.getLedger()).toEqual([]);

  await app.pressButton('Review entries');
  await expect(app.getText('10/15 PCS')).toBeVisible();
  await app.postDocument();
  await expect.poll(() => stack.erp.company.getLedger()).toMatchObject([{ qty: 10 }]);
});

test('a quantity reduced while a posting was queued blocks it with the new limit', async ({ app, page, stack }) => {
  await app.signIn();
  await app.setOffline(true);
  await captureReceipt(app);
  await app.postDocument();
  await app.openQueue();
  changeOrderedQty(stack, 5);
  await app.setOffline(false);
  await app.pressButton('Review');
  await app.pressButton('Review entries');
  await app.pressButton('Post');

  await expect(app.sheet).toContainText('10 PCS scanned, the limit is 5.5 PCS');
  await auditScreen(page, 'over-limit-sheet');
  expect(stack.erp.company.getLedger()).toEqual([]);
});

test('entries of a document that the ERP closed stay until written off', async ({ app, page, stack }) => {
  await app.signIn(SUPERVISOR);
  await captureReceipt(app);
  stack.erp.company.closeDocument(stack.erp.company.getDocumentId('receive', 'PO-1'));
  await app.pressButton('Post');
  await app.pressButton('Open Queue');
  await expect(app.getQueueRow('PO-1')).toContainText('Unposted work');
  await auditScreen(page, 'queue-unposted');

  await app.pressButton('Write off');
  await app.sheet.getByRole('button', { name: 'Write off' }).click();
  await expect(app.getText('Nothing in the queue')).toBeVisible();
});

test.describe("a failed posting on a supervisor's handheld", () => {
  let supervisorApp;

  test.beforeEach(async ({ app, stack, launchDevice }) => {
    await app.signIn();
    await postRejectedReceipt(app, stack);
    supervisorApp = await launchDevice();
    await supervisorApp.signIn(SUPERVISOR);
    await supervisorApp.openTab('Queue');
    await expect(supervisorApp.getQueueRow('PO-1')).toContainText(OPERATOR.name);
  });

  test("Retry reports each outcome, and both handhelds show the ERP's number", async ({ app, stack }) => {
    void stack.erp.injectFault('post', { type: 'reject', message: 'The period is still closed.' });
    await supervisorApp.pressButton('Retry');
    await expect(supervisorApp.getText('PO-1 failed again.')).toBeVisible();

    await supervisorApp.pressButton('Retry');
    await expect(supervisorApp.getText('PO-1 is posted.')).toBeVisible();
    await expect(supervisorApp.getQueueRow('PO-1')).toContainText('ERP no.');
    await app.pressButton('Refresh');

    const ledger = stack.erp.company.getLedger();
    expect(ledger).toHaveLength(1);
    await expect(app.getQueueRow('PO-1')).toContainText(`ERP no. ${ledger[0].erpNumber}`);
  });

  test("Discard returns the entries to the operator's handheld", async ({ app }) => {
    await supervisorApp.pressButton('Discard');
    await supervisorApp.pressButton('Discard posting');
    await expect(supervisorApp.getQueueRow('PO-1')).toBeHidden();
    await app.pressButton('Refresh');
    await app.openTab('Tasks');

    await expect(app.getButton(/^Resume PO-1/)).toContainText('100%');
  });

  test("Edit moves the entries off the operator's handheld", async ({ app, stack }) => {
    await supervisorApp.pressButton('Edit');
    await supervisorApp.postDocument();
    await expect.poll(() => stack.erp.company.getLedger()).toMatchObject([{ qty: 10 }]);
    await app.pressButton('Refresh');

    await expect(app.getText('Nothing in the queue')).toBeVisible();
  });
});
