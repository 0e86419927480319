import { isSscc, toGtin14 } from '@dockbeam/core/barcode/keys';
import { DOCUMENT_KINDS } from '@dockbeam/core/model/document';
import { expect, test } from 'vitest';
import { createCompletePosting } from '../business-central/test/complete-document';
import { startFixture, TODAY } from '../business-central/test/fixture';
import { createSampleCompany, SAMPLE_SETTINGS } from './company';
import { SAMPLE_ITEMS } from './items';

const startSample = () => startFixture(createSampleCompany(TODAY));

test('the connection test finds no fault with the sample settings', async () => {
  const { erp } = await startSample();
  expect(await erp.testConnection(SAMPLE_SETTINGS)).toEqual([]);
});

test.each(DOCUMENT_KINDS)('the default location has at least three %s documents', async (kind) => {
  const { erp } = await startSample();
  const { documents } = await erp.readLocation(SAMPLE_SETTINGS.defaultLocation);
  expect(documents.filter((document) => document.parseValue().kind === kind).length).toBeGreaterThanOrEqual(3);
});

test('every document except the one with a serial-tracked line can be posted in full', async () => {
  const { company, erp } = await startSample();
  const documents = company.listDocuments().filter(({ lines }) => lines.every((line) => !line.unsupported));
  for (const document of documents) await erp.postDocument(createCompletePosting(company, document));
  expect(company.listDocuments()).toMatchObject([{ number: 'PO-1005', lines: [{}, { unsupported: 'serialTracked' }] }]);
});

test('PO-1001 has a line of 10 on which the ERP allows more than 10% over', async () => {
  const { getDocument } = await startSample();
  expect(getDocument('receive', 'PO-1001').lines).toMatchObject([{ expectedQty: '10', maxQty: '12' }]);
});

test('the first line of PICK-2002 takes 5 from a bin that holds a lot of 2', async () => {
  const { company, getDocument } = await startSample();
  const [{ itemNo, binCode, expectedQty }] = getDocument('prodPick', 'PICK-2002').lines;
  expect(expectedQty).toBe('5');
  expect(company.getStock(itemNo).bins).toContainEqual(expect.objectContaining({ binCode, lotNo: 'AL0931', qty: '2' }));
});

test('every GTIN is valid, unique and under the demonstration prefix 952', () => {
  const gtins = SAMPLE_ITEMS.flatMap(({ gtin, units = [] }) => [gtin, ...units.map((unit) => unit.barcode)]);
  for (const gtin of gtins) expect(toGtin14(gtin)).toMatch(/^[01]952/);
  expect(new Set(gtins).size).toBe(gtins.length);
});

test('every pallet in stock has a valid SSCC', () => {
  const palletIds = createSampleCompany(TODAY).stock.flatMap((row) => row.palletId ?? []);
  expect(palletIds.filter(isSscc)).toHaveLength(6);
});

test('dates follow the given day', () => {
  const { purchaseOrders, stock } = createSampleCompany('2031-06-01');
  expect(purchaseOrders[0].dueDate).toBe('2031-06-01');
  expect(stock.filter((row) => row.expiryDate < '2031-06-01').map((row) => row.lotNo)).toEqual(['CR5874']);
});
