import { describe, expect, test } from 'vitest';
import { generateCompany } from '../../dev/business-central/generate-company';
import { OPERATOR } from '../../dev/sample/accounts';
import { expectError, startTestServer } from '../test/fixture';
import { PALLET, TODAY } from '../test/warehouse';

const listNumbers = ({ documents }) => documents.map(({ value }) => value.number).sort();

describe('the document list', () => {
  test('filters by kind and location', async () => {
    const { operator } = await startTestServer();
    expect(listNumbers(await operator.listDocuments({ kind: 'ship' }))).toEqual(['SO-1', 'SO-2']);
    expect(listNumbers(await operator.listDocuments({ location: 'depot' }))).toEqual(['PO-9']);
  });

  test('refuses a location that the ERP does not have', async () => {
    const { operator } = await startTestServer();
    await expectError(operator.listDocuments({ location: 'NOWHERE' }), 'noLocation');
  });

  test('returns only what changed or closed after the cursor', async () => {
    const { operator, erp } = await startTestServer();
    const { cursor } = await operator.listDocuments();
    const [changedId, closedId] = ['PO-1', 'PO-2'].map((number) => erp.company.getDocumentId('receive', number));
    erp.company.changeLine(changedId, '10000', { qty: 7 });
    erp.company.closeDocument(closedId);
    expect(await operator.listDocuments({ since: cursor, fresh: 'true' })).toMatchObject({
      documents: [
        { key: changedId, value: { lines: [{ expectedQty: '7' }, {}] } },
        { key: closedId, value: null },
      ],
      items: [],
      stock: [],
      layouts: [],
    });
  });

  test('comes in pages below 256 KB, with every item before the first document', async () => {
    const documentsPerKind = { receive: 100, ship: 0, production: 0 };
    const { operator } = await startTestServer({
      erpData: generateCompany({ seed: 1, today: TODAY, documentsPerKind, linesPerDocument: 20 }),
    });
    const pages = [await operator.listDocuments()];
    while (pages.at(-1).more) pages.push(await operator.listDocuments({ since: pages.at(-1).cursor }));

    const documents = pages.flatMap((page) => page.documents);
    expect(new Set(documents.map(({ key }) => key)).size).toBe(100);
    expect(pages[0].remaining).toBe(100 - pages[0].documents.length);
    expect(Math.max(...pages.map((page) => JSON.stringify(page).length))).toBeLessThan(256 * 1024);
    expect(pages.flatMap((page) => page.items).at(-1).version).toBeLessThan(documents[0].version);
  });

  test('restarts above a cursor that a restored database does not know', async () => {
    const { operator } = await startTestServer();
    const firstLoad = await operator.listDocuments();
    const since = firstLoad.cursor + 1_000;
    const reload = await operator.listDocuments({ since });
    expect(listNumbers(reload)).toEqual(listNumbers(firstLoad));
    expect(reload.floor).toBeGreaterThan(since);
  });

  test('refuses a cursor from the far future', async () => {
    const { operator } = await startTestServer();
    await expectError(operator.listDocuments({ since: Number.MAX_SAFE_INTEGER }), 'invalidRequest');
  });
});

describe('a single document', () => {
  test('is read from the ERP even while the snapshot is recent', async () => {
    const { operator, erp } = await startTestServer();
    const id = erp.company.getDocumentId('receive', 'PO-1');
    await operator.listDocuments();
    erp.company.closeDocument(id);
    expect((await operator.callRoute('document', { params: { id } })).documents).toMatchObject([
      { key: id, value: null },
    ]);
  });

  test('comes with its posted entries and their pallets', async () => {
    const { operator, supervisor, createPosting } = await startTestServer();
    const posting = createPosting('receive', 'PO-1', [{ qty: '3', palletId: PALLET }]);
    await operator.sendPosting(posting);
    expect(await supervisor.callRoute('document', { params: { id: posting.payload.documentId } })).toMatchObject({
      postedEntries: [{ ...posting.payload.entries[0], userName: OPERATOR.name }],
      pallets: [{ key: PALLET }],
    });
  });

  test("of another location stays out of the caller's list", async () => {
    const { operator, erp } = await startTestServer();
    await operator.listDocuments();
    const reply = await operator.callRoute('document', {
      params: { id: erp.company.getDocumentId('receive', 'PO-9') },
    });
    expect([reply.locationCode, ...listNumbers(reply)]).toEqual(['DEPOT', 'PO-9']);
    expect(listNumbers(await operator.listDocuments())).not.toContain('PO-9');
  });
});

test('a GTIN resolves to an item that is on no document', async () => {
  const { operator } = await startTestServer();
  expect((await operator.callRoute('resolveItem', { query: { code: '09520000000011' } })).items).toMatchObject([
    { key: 'HONEY' },
  ]);
});

test("lot stock is the lot's quantity in the bin", async () => {
  const { operator } = await startTestServer();
  const query = { location: 'DEPOT', item: 'oats', bin: 'd-01', lot: ' l1 ' };
  expect((await operator.callRoute('lotStock', { query })).availableQty).toBe('2');
});
