import type { Page } from '@playwright/test';
import { createSampleCompany, SAMPLE_SETTINGS } from '../dev/sample/company';
import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';

const TODAY = '2027-01-07';

const selectPanelTab = (page: Page, name: string) => page.getByRole('radio', { name }).click();

const clickLabel = (app: AppDriver, title: string) => app.getButton(`Scan ${title}`).first().click();

async function openSampleDocument(app: AppDriver, documentNumber: string) {
  await app.pressButton('Sign in as operator');
  await clickLabel(app, documentNumber);
  await expect(app.lineCard).toBeVisible();
}

async function postSampleReceipt(app: AppDriver) {
  await clickLabel(app, 'Bin DOCK-IN');
  await clickLabel(app, 'Pallet of 10 SACK');
  await app.postDocument();
}

test('a narrow window loads nothing of the panel', async ({ app, page }) => {
  await app.signIn();
  const urls = await page.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name));
  expect(urls.filter((url) => /dev-panel|bwip|zxing|\/dev\//.test(url))).toEqual([]);
});

test.describe('on a wide window', () => {
  test.use({
    viewport: { width: 1280, height: 800 },
    today: TODAY,
    erpData: createSampleCompany(TODAY),
    settings: SAMPLE_SETTINGS,
  });

  test('clicked labels receive an order into the ledger', async ({ app, page }) => {
    await openSampleDocument(app, 'PO-1001');
    await postSampleReceipt(app);

    await selectPanelTab(page, 'ERP ledger');
    await expect(page.getByRole('row').last().getByRole('cell')).toContainText([
      'Purchase',
      'RM-1001',
      'L270107',
      '10',
    ]);
  });

  test('the label with expiry 261231 is accepted after the date is set back', async ({ app, page }) => {
    await openSampleDocument(app, 'PO-1001');
    await selectPanelTab(page, 'Date and reset');
    await page.getByLabel('New date').click();
    await page.keyboard.type('2026-12-01');
    await app.pressButton('Set date');
    await expect(app.getText('The date is set.')).toBeVisible();

    await selectPanelTab(page, 'Labels');
    await clickLabel(app, 'Bin DOCK-IN');
    await clickLabel(app, 'Lot L1, expiry 261231');
    await expect(app.currentStep).toContainText('Enter quantity');
  });

  test('the pallet label of a line kept by weight carries its net weight', async ({ app }) => {
    await openSampleDocument(app, 'PO-1002');
    await clickLabel(app, 'Bin DOCK-IN');
    await clickLabel(app, 'Pallet of 120 KG');
    await expect(app.getByTestId('last-entry')).toContainText('120 KG');
  });

  test('a pick has a label for the lot of 2', async ({ app }) => {
    await openSampleDocument(app, 'PICK-2002');
    await clickLabel(app, 'Bin A-01-02');
    await clickLabel(app, 'Lot AL0931');
    await app.enterOnKeypad('5');
    await expect(app.currentStep).toContainText('Lot not available in bin');
  });

  test('airplane mode holds a posting until it is switched off', async ({ app, page, stack }) => {
    await openSampleDocument(app, 'PO-1001');
    await page.getByRole('switch', { name: 'Airplane mode' }).click();
    await postSampleReceipt(app);
    await expect(app.getText('Offline – 1 posting waiting')).toBeVisible();

    await page.getByRole('switch', { name: 'Airplane mode' }).click();
    await expect.poll(() => stack.erp.company.getLedger()).toHaveLength(1);
  });

  test('"ERP rejects postings" fails a posting and stays on', async ({ app, page }) => {
    const rejectSwitch = page.getByRole('switch', { name: 'ERP rejects postings' });
    await openSampleDocument(app, 'PO-1001');
    await selectPanelTab(page, 'Faults');
    await rejectSwitch.click();
    await expect(rejectSwitch).toBeChecked();
    await selectPanelTab(page, 'Labels');
    await postSampleReceipt(app);
    await app.openQueue();
    await expect(app.getQueueRow('PO-1001')).toContainText('Failed');

    await selectPanelTab(page, 'Faults');
    await expect(rejectSwitch).toBeChecked();
  });

  test('a reset deletes the work on the handheld', async ({ app, page }) => {
    await openSampleDocument(app, 'PO-1001');
    await postSampleReceipt(app);
    await selectPanelTab(page, 'Date and reset');
    await Promise.all([page.waitForEvent('load'), app.pressButton('Reset sample data')]);

    await openSampleDocument(app, 'PO-1001');
    await expect(app.getText('0/10')).toBeVisible();
  });

  test('a reset with no connection leads the supervisor to Connection Setup', async ({ app, page }) => {
    await selectPanelTab(page, 'Date and reset');
    await Promise.all([page.waitForEvent('load'), app.pressButton('Reset with no connection')]);

    await app.pressButton('Sign in as supervisor');
    await expect(app.getHeading('Connection Setup')).toBeVisible();
  });
});
