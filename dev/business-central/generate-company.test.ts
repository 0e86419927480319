import { expect, test } from 'vitest';
import { generateCompany, GENERATED_LOCATION_CODE } from './generate-company';
import { createCompletePosting } from './test/complete-document';
import { startFixture, TODAY } from './test/fixture';

const OPTIONS = {
  seed: 1,
  today: TODAY,
  documentsPerKind: { receive: 4, ship: 3, production: 2 },
  linesPerDocument: 6,
};

test('the same seed gives the same company', () => {
  expect(generateCompany(OPTIONS)).toEqual(generateCompany(OPTIONS));
});

test('another seed gives other orders', () => {
  expect(generateCompany({ ...OPTIONS, seed: 2 }).purchaseOrders).not.toEqual(generateCompany(OPTIONS).purchaseOrders);
});

test('each production order gives three documents', async () => {
  const { erp } = await startFixture(generateCompany(OPTIONS));
  const { documents } = await erp.readLocation(GENERATED_LOCATION_CODE);
  expect(documents).toHaveLength(4 + 3 + 2 * 3);
});

test('a document of 5,000 lines lists no item twice', () => {
  const [order] = generateCompany({ ...OPTIONS, linesPerDocument: 5_000 }).purchaseOrders;
  expect(new Set(order.lines.map((line) => line.itemNo)).size).toBe(5_000);
});

test('every document can be posted in full, also with consumption before its pick', async () => {
  const { company, erp } = await startFixture(generateCompany({ ...OPTIONS, itemCount: 7 }));
  for (const document of company.listDocuments().reverse())
    await erp.postDocument(createCompletePosting(company, document));
  expect(company.listDocuments()).toEqual([]);
});
