import { parseBarcode } from '@dockbeam/core/barcode/parse';
import { decodePrintedLabel } from './support/decode-barcodes';
import { expect, test } from './support/fixtures';
import { buildLabel } from './support/labels';
import { EXPIRY_DATE, getSscc, GTINS, TEST_COMPANY, TODAY } from './support/warehouse';

const PRODUCT = { gtin: GTINS.F, lotNo: 'F-200', expiryDate: EXPIRY_DATE };
const PALLET_LABEL = buildLabel({ ...PRODUCT, sscc: getSscc(1), count: 20 });

test.use({
  settings: { gs1Prefix: '9521234' },
  erpData: {
    ...TEST_COMPANY,
    productionOrders: ['MO-1', 'MO-2'].map((number) => ({
      number,
      output: { itemNo: 'F', qty: 20, binCode: 'FG-01' },
    })),
    salesOrders: [
      { number: 'SO-1', lines: [{ itemNo: 'P', qty: 40, binCode: 'FG-01' }] },
      { number: 'SO-2', lines: [{ itemNo: 'P', qty: 30, binCode: 'FG-01' }] },
      { number: 'SO-3', lines: [{ itemNo: 'F', qty: 12, binCode: 'FG-01' }] },
    ],
  },
});

/** From Sign-in to Review, with one pallet whose SSCC was issued offline. Returns that SSCC. */
async function issuePalletOffline(app, documentNumber) {
  const reservation = app.page.waitForResponse('**/pallets/reserve');
  await app.signIn();
  await app.openDocument('Output', documentNumber);
  await (await reservation).finished();
  await app.setOffline(true);
  await app.scanBarcodes('FG-01', buildLabel(PRODUCT));
  await app.pressButton('New pallet number');
  await app.enterOnKeypad('20');
  const entryText = await app.getByTestId('review-entry').textContent();
  return entryText.match(/Pallet (\d{18})/)[1];
}

async function postOutputPallet(app) {
  await app.openDocument('Output', 'MO-1');
  await app.scanBarcodes('FG-01', PALLET_LABEL);
  await app.postDocument();
  await expect(app.getButton(/^MO-1/)).toBeHidden();
  await app.pressButton('Back');
}

test("two offline handhelds issue different SSCCs from the company's prefix", async ({ app, launchDevice }) => {
  const firstSscc = await issuePalletOffline(app, 'MO-1');
  const secondSscc = await issuePalletOffline(await launchDevice(), 'MO-2');

  expect(firstSscc).toMatch(/^\d9521234/);
  expect(secondSscc).not.toBe(firstSscc);
});

test('the printed pallet label decodes to the entry', async ({ app, page }) => {
  const sscc = await issuePalletOffline(app, 'MO-1');
  // Only the web export loads the barcode renderer over the network.
  await app.setOffline(false);
  await app.pressButton('Print');

  const scans = await decodePrintedLabel(page);
  const fields = Object.assign({}, ...scans.map((scan) => parseBarcode(scan, TODAY).fields));
  expect(fields).toEqual({ sscc, contentGtin: GTINS.F, lot: 'F-200', expiry: EXPIRY_DATE, count: '20' });
});

test('one scan ships a pallet that the ERP tracks', async ({ app, stack }) => {
  await app.signIn();
  await app.openDocument('Ship', 'SO-1');
  await app.scanBarcodes('FG-01', getSscc(900));
  await app.postDocument();

  await expect
    .poll(() => stack.erp.company.getLedger())
    .toMatchObject([{ lotNo: 'P-100', palletId: getSscc(900), qty: 40 }]);
});

test('a pallet that holds more than the order says why it does not fit', async ({ app }) => {
  await app.signIn();
  await app.openDocument('Ship', 'SO-2');
  await app.scanBarcodes('FG-01', getSscc(900));

  await expect(app.currentStep).toContainText('The pallet holds 40 PCS of P, but only 30 can ship');
});

test('a pallet known only from our record fills the steps and asks for the quantity', async ({ app }) => {
  await app.signIn();
  await postOutputPallet(app);
  await app.openDocument('Ship', 'SO-3');
  await app.scanBarcodes('FG-01', getSscc(1));

  await expect(app.getButton('Lot F-200, change')).toBeVisible();
  await expect(app.getHeading('Enter quantity')).toBeVisible();
});

test('a pallet cannot be reused on a second Output document', async ({ app }) => {
  await app.signIn();
  await postOutputPallet(app);
  await app.openDocument('Output', 'MO-2');
  await app.scanBarcodes('FG-01', PALLET_LABEL);

  await expect(app.currentStep).toContainText('is already used on MO-1');
});
