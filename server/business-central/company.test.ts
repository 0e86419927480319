import { workDocumentSchema } from '@dockbeam/core/model/document';
import { itemSchema, itemStockSchema, locationLayoutSchema } from '@dockbeam/core/model/inventory';
import { describe, expect, test } from 'vitest';
import { SECOND_COMPANY_CONNECTION } from '../../dev/business-central/tenant';
import {
  createDeferred,
  OPERATOR_EMAIL,
  readWholeLocation,
  startFixture,
  TODAY,
} from '../../dev/business-central/test/fixture';
import { EXPIRY_DATE, PALLET_ID, TEST_COMPANY } from '../../dev/business-central/test/test-company';
import { createSampleCompany } from '../../dev/sample/company';

describe('reading', () => {
  test("a location's records satisfy the model's schemas", async () => {
    const { erp } = await startFixture(createSampleCompany(TODAY));
    const contents = await readWholeLocation(erp, 'MAIN');
    expect(contents.documents).toHaveLength(20);
    expect(contents).toEqual({
      layout: locationLayoutSchema.parse(contents.layout),
      documents: workDocumentSchema.array().parse(contents.documents),
      items: itemSchema.array().parse(contents.items),
      stock: itemStockSchema.array().parse(contents.stock),
    });
  });

  test("a location does not include another location's documents", async () => {
    const { erp } = await startFixture();
    expect(await readWholeLocation(erp, ' depot ')).toMatchObject({
      layout: { code: 'DEPOT', hasBins: false },
      documents: [],
    });
  });

  test('an unknown location is null', async () => {
    const { erp } = await startFixture();
    expect(await erp.readLocation('EAST')).toBeNull();
  });

  test("a document's empty date, blank codes and missing limit become null", async () => {
    const { company, erp } = await startFixture();
    expect(await erp.readDocument(company.getDocumentId('output', 'MO-1'))).toMatchObject({
      dueDate: null,
      lines: [{ expectedQty: '10', toBinCode: null, maxQty: null, unsupported: null }],
    });
  });

  test("a lot's empty expiry date becomes null", async () => {
    const { erp } = await startFixture();
    expect((await erp.readStock('main', 'pallet')).lots).toMatchObject([{ lotNo: 'L1', expiryDate: null, qty: '10' }]);
  });

  test('a closed document is null', async () => {
    const { company, erp } = await startFixture();
    const documentId = company.getDocumentId('receive', 'PO-PLAIN');
    company.closeDocument(documentId);
    expect(await erp.readDocument(documentId)).toBeNull();
  });

  test.each([' plain ', '9520000000011', '09520000000011', 'box-12'])('"%s" finds the item', async (code) => {
    const { erp } = await startFixture();
    expect(await erp.findItems(code)).toMatchObject([{ itemNo: 'PLAIN' }]);
  });

  test.each(['UNKNOWN', 'X'.repeat(21)])('the stock of the unknown item %s is empty', async (itemNo) => {
    const { erp } = await startFixture();
    expect(await erp.readStock('MAIN', itemNo)).toEqual({ itemNo, bins: [], lots: [] });
  });
});

describe('posting', () => {
  test('returns the posted numbers, the remainder and the new stock', async () => {
    const { erp, createReceipt } = await startFixture();
    expect(await erp.postDocument(createReceipt('4'))).toMatchObject({
      state: 'posted',
      erpNumbers: ['RCPT-100001'],
      document: { lines: [{ expectedQty: '6' }] },
      stock: [{ itemNo: 'PLAIN', lots: [{ qty: '204' }] }],
    });
  });

  test("reaches only the connection's company, although a copy of it has the same document ids", async () => {
    const { standIn, gateway, createReceipt } = await startFixture(TEST_COMPANY, { secondData: TEST_COMPANY });
    await gateway.connect(SECOND_COMPANY_CONNECTION).postDocument(createReceipt());
    expect(standIn.secondCompany.getLedger()).toHaveLength(1);
    expect(standIn.company.getLedger()).toEqual([]);
  });

  test('returns no document when nothing is left open', async () => {
    const { erp, createReceipt } = await startFixture();
    expect(await erp.postDocument(createReceipt('10'))).toMatchObject({ state: 'posted', document: null });
  });

  test('records the lot, the expiry date, the posting date and the operator', async () => {
    const { company, postEntries } = await startFixture();
    await postEntries('receive', 'PO-LOT', [{ lotNo: 'L9', expiryDate: EXPIRY_DATE, qty: '2.5' }]);
    expect(company.getLedger()).toMatchObject([
      { lotNo: 'L9', expiryDate: EXPIRY_DATE, qty: 2.5, postingDate: TODAY, operator: OPERATOR_EMAIL },
    ]);
  });

  test('omits a lot, expiry date and pallet that the ERP does not track', async () => {
    const { company, postEntries } = await startFixture();
    await postEntries('receive', 'PO-PLAIN', [{ lotNo: 'L9', expiryDate: EXPIRY_DATE, palletId: PALLET_ID, qty: '1' }]);
    expect(company.getLedger()).toMatchObject([{ lotNo: null, expiryDate: null, palletId: null }]);
  });

  test('merges entries that differ only in quantity, with an exact sum', async () => {
    const { company, postEntries } = await startFixture();
    const lot = { lotNo: 'L1', expiryDate: EXPIRY_DATE };
    const entries = [
      { ...lot, qty: '0.1' },
      { ...lot, lotNo: 'L2', qty: '1' },
      { ...lot, qty: '0.2' },
    ];
    await postEntries('receive', 'PO-LOT', entries);
    expect(company.getLedger().map((entry) => entry.qty)).toEqual([0.3, 1]);
  });

  test('rejects an entry without a line before any request', async () => {
    const { standIn, postEntries } = await startFixture();
    const posting = postEntries('receive', 'PO-PLAIN', [{ lineId: 'missing', qty: '1' }]);
    await expect(posting).rejects.toMatchObject({ kind: 'rejected' });
    expect(standIn.getRequestCounts().postings).toBe(0);
  });

  test("truncates an e-mail address to the operator field's length", async () => {
    const { company, erp, createReceipt } = await startFixture();
    await erp.postDocument({ ...createReceipt(), operator: 'a'.repeat(254) });
    expect(company.getPostings()[0].operator).toHaveLength(250);
  });
});

describe('a posting id', () => {
  test('that is replayed returns the first outcome and posts nothing', async () => {
    const { company, erp, createReceipt } = await startFixture();
    const posting = createReceipt();
    const [first, second] = await Promise.all([erp.postDocument(posting), erp.postDocument(posting)]);
    expect(second).toEqual(first);
    expect(company.getLedger()).toHaveLength(1);
  });

  test('that is reused with another payload is refused', async () => {
    const { erp, createReceipt } = await startFixture();
    const posting = createReceipt('4');
    await erp.postDocument(posting);
    await expect(erp.postDocument({ ...createReceipt('1'), id: posting.id })).rejects.toMatchObject({
      kind: 'idReused',
    });
  });

  test('that is voided can never post', async () => {
    const { company, erp, createReceipt } = await startFixture();
    const posting = createReceipt();
    expect(await erp.voidPosting(posting.id, OPERATOR_EMAIL)).toEqual({ state: 'voided' });
    expect(await erp.postDocument(posting)).toEqual({ state: 'voided' });
    expect(company.getLedger()).toEqual([]);
  });

  test('that is posted is reported as posted by a void', async () => {
    const { erp, createReceipt } = await startFixture();
    const posting = createReceipt();
    const outcome = await erp.postDocument(posting);
    expect(await erp.voidPosting(posting.id, OPERATOR_EMAIL)).toEqual(outcome);
  });

  test.each(['dropReply', 'gatewayTimeout'])('is found posted after %s', async (type) => {
    const { standIn, erp, createReceipt } = await startFixture();
    const posting = createReceipt();
    standIn.injectFault('post', { type });
    await expect(erp.postDocument(posting)).rejects.toMatchObject({ kind: 'unavailable' });
    expect(await erp.findPosting(posting.id)).toMatchObject({ state: 'posted', erpNumbers: ['RCPT-100001'] });
  });

  test.each(['lock', 'rollback', 'dropRequest', 'outage'])('is unclaimed after %s', async (type) => {
    const { standIn, erp, createReceipt } = await startFixture();
    const posting = createReceipt();
    standIn.injectFault('post', { type });
    await expect(erp.postDocument(posting)).rejects.toMatchObject({ kind: 'unavailable' });
    expect(await erp.findPosting(posting.id)).toBeNull();
  });

  test('can still commit after its request has timed out', async () => {
    const { standIn, erp, createReceipt, advanceTime } = await startFixture();
    const posting = createReceipt();
    const release = createDeferred();
    const triggered = standIn.injectFault('post', { type: 'delayRequest', until: release.promise });
    const request = erp.postDocument(posting);
    await triggered;
    advanceTime(30_000);
    await expect(request).rejects.toMatchObject({ kind: 'unavailable' });
    release.resolve();
    expect(await erp.findPosting(posting.id)).toMatchObject({ state: 'posted' });
  });
});
