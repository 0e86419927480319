import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { OPERATOR_EMAIL, startFixture } from './test/fixture';
import { TEST_COMPANY } from './test/test-company';

describe('faults', () => {
  test('an injected fault affects only the next request of its operation', async () => {
    const { standIn, erp, createReceipt } = await startFixture();
    standIn.injectFault('post', { type: 'reject', message: 'Vendor is blocked.' });
    await erp.listLocations();
    await expect(erp.postDocument(createReceipt())).rejects.toMatchObject({
      kind: 'rejected',
      message: 'Vendor is blocked.',
    });
    expect(await erp.postDocument(createReceipt())).toMatchObject({ state: 'posted' });
  });

  test('chooseFault is told the operation of each request', async () => {
    const { standIn, erp, createReceipt } = await startFixture();
    const chooseFault = vi.fn(() => null);
    standIn.configure({ chooseFault });
    await erp.listLocations();
    await erp.postDocument(createReceipt());
    await erp.voidPosting(createReceipt().id, OPERATOR_EMAIL);
    expect(chooseFault.mock.calls.map(([operation]) => operation)).toEqual(['read', 'post', 'void']);
  });

  test('postingRejection applies until it is cleared, and leaves the id unclaimed', async () => {
    const { standIn, erp, createReceipt } = await startFixture();
    const posting = createReceipt();
    standIn.configure({ postingRejection: 'The period is closed.' });
    await expect(erp.postDocument(posting)).rejects.toThrow('The period is closed.');
    await expect(erp.postDocument(posting)).rejects.toThrow('The period is closed.');
    standIn.configure({ postingRejection: null });
    expect(await erp.postDocument(posting)).toMatchObject({ state: 'posted' });
  });

  test('postingRejection does not apply to a replay', async () => {
    const { standIn, erp, createReceipt } = await startFixture();
    const posting = createReceipt();
    await erp.postDocument(posting);
    standIn.configure({ postingRejection: 'The period is closed.' });
    expect(await erp.postDocument(posting)).toMatchObject({ state: 'posted' });
  });

  test('requests beyond the rate limit are throttled until the window has moved on', async () => {
    const { standIn, erp, advanceTime } = await startFixture(TEST_COMPANY, { settings: { requestsPerWindow: 1 } });
    await erp.listLocations();
    advanceTime(298_000);
    await expect(erp.listLocations()).rejects.toThrow('Too many requests');
    advanceTime(2_000);
    await erp.listLocations();
    expect(standIn.getRequestCounts()).toMatchObject({ locations: 3, throttled: 1 });
  });
});

describe('switches for the soak', () => {
  test('without checkPostingId a replay is posted twice', async () => {
    const { company, erp, createReceipt } = await startFixture(TEST_COMPANY, { settings: { checkPostingId: false } });
    const posting = createReceipt();
    await erp.postDocument(posting);
    await erp.postDocument(posting);
    expect(company.getLedger()).toHaveLength(2);
  });

  test('without voidClaimsId a voided posting and its replacement are both posted', async () => {
    const { company, erp, createReceipt } = await startFixture(TEST_COMPANY, { settings: { voidClaimsId: false } });
    const [original, replacement] = [createReceipt(), createReceipt()];
    await erp.voidPosting(original.id, OPERATOR_EMAIL);
    await erp.postDocument(replacement);
    await erp.postDocument(original);
    expect(company.getLedger()).toHaveLength(2);
  });
});

describe('the state file', () => {
  function createStateFilePath() {
    const directory = mkdtempSync(join(tmpdir(), 'dockbeam-stand-in-'));
    onTestFinished(() => rmSync(directory, { recursive: true }));
    return join(directory, 'state', 'business-central.bin');
  }

  test('keeps stock, documents and posting ids across a restart', async () => {
    const stateFile = createStateFilePath();
    const first = await startFixture(TEST_COMPANY, { stateFile });
    const posting = first.createReceipt();
    const outcome = await first.erp.postDocument(posting);

    const second = await startFixture({}, { stateFile });
    expect(await second.erp.postDocument(posting)).toEqual(outcome);
    expect(second.company.getLedger()).toEqual(first.company.getLedger());
  });

  test('is overwritten by a reset', async () => {
    const stateFile = createStateFilePath();
    const first = await startFixture(TEST_COMPANY, { stateFile });
    await first.erp.postDocument(first.createReceipt());
    first.company.reset(TEST_COMPANY);

    const second = await startFixture(TEST_COMPANY, { stateFile });
    expect(second.company.getLedger()).toEqual([]);
  });
});

describe('reads', () => {
  test('show a line that changed after an earlier read', async () => {
    const { company, erp } = await startFixture();
    const documentId = company.getDocumentId('receive', 'PO-PLAIN');
    await erp.readDocument(documentId);
    company.changeLine(documentId, '10000', { qty: 12 });
    expect(await erp.readDocument(documentId)).toMatchObject({ lines: [{ expectedQty: '12' }] });
  });

  test('list a lot of another location with quantity 0', async () => {
    const { erp } = await startFixture();
    expect(await erp.readStock('DEPOT', 'PALLET')).toMatchObject({ bins: [], lots: [{ lotNo: 'L1', qty: '0' }] });
  });

  test('list no lot in the bin of an item without warehouse tracking', async () => {
    const { company, erp } = await startFixture();
    company.addRecords({
      items: [{ itemNo: 'X', tracking: ['lot'], warehouseTracking: false }],
      stock: [{ itemNo: 'X', binCode: 'A-01', lotNo: 'L1', qty: 1 }],
    });
    expect(await erp.readStock('MAIN', 'X')).toMatchObject({ bins: [{ lotNo: null }], lots: [{ lotNo: 'L1' }] });
  });

  test('do not offer an automatically flushed component for consumption', async () => {
    const { company, getDocument } = await startFixture();
    const line = { itemNo: 'PLAIN', qty: 1 };
    const components = [{ ...line, autoFlushed: true }, line];
    company.addRecords({ productionOrders: [{ number: 'MO-2', output: line, components }] });
    expect(getDocument('consumption', 'MO-2').lines).toMatchObject([{ lineNo: 20_000 }]);
  });
});
