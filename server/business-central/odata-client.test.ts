import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { STAND_IN_CONNECTION } from '../../dev/business-central/tenant';
import { readWholeLocation, startFixture } from '../../dev/business-central/test/fixture';

const UNREADABLE = { kind: 'unavailable', message: expect.stringContaining('cannot read') };

const createPageFault = (nextLink) => ({
  type: 'rawReply',
  status: 200,
  body: { value: [], '@odata.nextLink': nextLink },
});

describe('paging', () => {
  test('a location read in pages equals the location read at once', async () => {
    const { standIn, erp } = await startFixture();
    const expected = await readWholeLocation(erp, 'MAIN');
    standIn.configure({ pageSize: 4 });
    expect(await readWholeLocation(erp, 'MAIN')).toEqual(expected);
    // 1 location, 5 bins, 9 documents, 3 items and 3 stock records make 6 pages.
    expect(standIn.getRequestCounts().locationRecords).toBe(1 + 6);
  });

  test('a failure on a later page fails the whole read', async () => {
    const { standIn, erp } = await startFixture();
    standIn.configure({ pageSize: 4 });
    standIn.injectFault('read', { type: 'delayReply' });
    standIn.injectFault('read', { type: 'dropRequest' });
    await expect(erp.readLocation('MAIN')).rejects.toMatchObject({ kind: 'unavailable' });
  });

  test('a nextLink to another origin is not followed', async () => {
    const { standIn, erp } = await startFixture();
    const other = await startFixture();
    standIn.injectFault('read', createPageFault(`${other.standIn.url}/locations`));
    await expect(erp.listLocations()).rejects.toMatchObject(UNREADABLE);
    expect(other.standIn.getRequestCounts().locations).toBe(0);
  });

  test('a nextLink that repeats ends the read', async () => {
    const { standIn, erp } = await startFixture();
    standIn.configure({ chooseFault: () => createPageFault(`${standIn.url}/locations`) });
    await expect(erp.listLocations()).rejects.toMatchObject(UNREADABLE);
    expect(standIn.getRequestCounts().locations).toBe(2);
  });
});

describe('requests', () => {
  test('ask for English messages and the primary database', async () => {
    const { erp } = await startFixture();
    const fetchSpy = vi.spyOn(globalThis, 'fetch');
    onTestFinished(() => fetchSpy.mockRestore());
    await erp.listLocations();
    expect(fetchSpy.mock.lastCall[1].headers).toMatchObject({
      'accept-language': 'en-US',
      'data-access-intent': 'ReadWrite',
    });
  });

  test('do not follow a redirect', async () => {
    const { standIn, erp } = await startFixture();
    const other = await startFixture();
    const headers = { location: `${other.standIn.url}/locations` };
    standIn.injectFault('read', { type: 'rawReply', status: 307, headers });
    await expect(erp.listLocations()).rejects.toMatchObject({ kind: 'unavailable' });
    expect(other.standIn.getRequestCounts().locations).toBe(0);
  });

  test('list the companies of an environment', async () => {
    const { gateway } = await startFixture();
    expect(await gateway.listCompanies(STAND_IN_CONNECTION)).toMatchObject([
      { id: STAND_IN_CONNECTION.erpCompanyId, name: 'Test Company' },
      { name: 'Empty Company' },
    ]);
  });
});

describe('a 200 reply to a posting', () => {
  const row = { id: STAND_IN_CONNECTION.erpCompanyId, state: 'posted', payloadHash: '', operator: '', payload: '' };

  test.each([
    ['HTML', '<html>Sign in to the proxy</html>'],
    ['empty', ''],
    ['another JSON object', { ok: true }],
    ['a row whose result is not JSON', { ...row, result: '{' }],
    ['a row whose result lacks a field', { ...row, result: '{"stock":[]}' }],
  ])('leaves the outcome unknown if its body is %s', async (_, body) => {
    const { standIn, erp, createReceipt } = await startFixture();
    standIn.injectFault('post', { type: 'rawReply', status: 200, body });
    await expect(erp.postDocument(createReceipt())).rejects.toMatchObject(UNREADABLE);
  });
});
