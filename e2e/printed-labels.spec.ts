import { parseBarcode } from '@dockbeam/core/barcode/parse';
import { expect, test } from '@playwright/test';
import { OPERATOR } from '../dev/sample/accounts';
import { buildBadgeLabel } from '../src/features/labels/badge-label';
import { buildPalletLabel, type Pallet } from '../src/features/labels/pallet-label';
import { decodeLabelHtml } from './support/decode-barcodes';
import { getSscc, GTINS, TODAY } from './support/warehouse';

const SSCC = getSscc(1);
const PALLET: Pallet = {
  companyName: 'Larkfield Foods',
  sscc: SSCC,
  line: { itemNo: 'A', itemName: 'Rolled oats', variantCode: '', uom: 'BOX' },
  itemCodes: [
    { code: GTINS.A, variantCode: '', uom: 'PCS' },
    { code: 'VENDOR-7', variantCode: '', uom: 'BOX' },
    { code: GTINS.boxOfA, variantCode: '', uom: 'BOX' },
  ],
  lotNo: 'L(17)-a',
  expiryDate: '2027-06-30',
  qty: '48',
};
const MARKUP = '</p><img src=x> & "quotes"';
const PIXELS_PER_MM = 96 / 25.4;

test('a rendered pallet label decodes back to its fields, with the SSCC at the bottom', async ({ page }) => {
  const { html } = await buildPalletLabel(PALLET);
  const scans = await decodeLabelHtml(page, html);

  expect(scans.map((scan) => parseBarcode(scan, TODAY))).toMatchObject([
    { symbology: 'gs1-128', fields: { contentGtin: GTINS.boxOfA, count: '48' } },
    { symbology: 'gs1-128', fields: { expiry: '2027-06-30', lot: 'L(17)-a' } },
    { symbology: 'gs1-128', fields: { sscc: SSCC } },
  ]);
});

test('the SSCC barcode has the module width and bar height that GS1 requires', async ({ page }) => {
  const moduleCountWithQuietZones = 176;
  await page.setContent((await buildPalletLabel(PALLET)).html);
  const box = (await page.locator('svg').last().boundingBox())!;

  expect(box.width / PIXELS_PER_MM / moduleCountWithQuietZones).toBeCloseTo(0.495, 2);
  expect(box.height / PIXELS_PER_MM).toBeGreaterThanOrEqual(31.75);
});

test('a label with the longest values is still complete', async ({ page }) => {
  const lotNo = 'W'.repeat(20);
  const line = { ...PALLET.line, itemName: 'W'.repeat(100) };
  const { html } = await buildPalletLabel({ ...PALLET, companyName: 'W'.repeat(100), line, lotNo, qty: '99999999' });

  expect(await decodeLabelHtml(page, html)).toEqual([
    `]C102${GTINS.boxOfA}3799999999`,
    `]C11727063010${lotNo}`,
    `]C100${SSCC}`,
  ]);
});

test('a lot that GS1 cannot encode is printed only as text', async ({ page }) => {
  const { html } = await buildPalletLabel({ ...PALLET, lotNo: 'LOT Ä 7' });

  expect(html).toContain('LOT Ä 7');
  expect((await decodeLabelHtml(page, html))[1]).toBe(']C117270630');
});

for (const [reason, change] of Object.entries({ 'no GTIN': { itemCodes: [] }, 'a fractional count': { qty: '2.5' } })) {
  test(`a pallet with ${reason} gets only the SSCC barcode`, async ({ page }) => {
    const { html } = await buildPalletLabel({ ...PALLET, ...change });
    expect(await decodeLabelHtml(page, html)).toEqual([`]C100${SSCC}`]);
  });
}

test('markup in the values of a pallet label stays text', async ({ page }) => {
  const line = { itemNo: MARKUP, itemName: MARKUP, variantCode: '', uom: MARKUP };
  await page.setContent((await buildPalletLabel({ ...PALLET, companyName: MARKUP, line, lotNo: MARKUP })).html);
  await expect(page.getByText(MARKUP)).toHaveCount(5);
});

test('a rendered badge decodes back from both of its barcodes', async ({ page }) => {
  const { html } = await buildBadgeLabel({ companyName: 'Larkfield', userName: OPERATOR.name, code: OPERATOR.badge });
  expect(await decodeLabelHtml(page, html)).toEqual([`]Q1${OPERATOR.badge}`, `]C0${OPERATOR.badge}`]);
});

test('markup in the names on a badge stays text', async ({ page }) => {
  await page.setContent((await buildBadgeLabel({ companyName: MARKUP, userName: MARKUP, code: OPERATOR.badge })).html);
  await expect(page.getByText(MARKUP)).toHaveCount(2);
});
