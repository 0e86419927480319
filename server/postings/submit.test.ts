import { randomUUID } from 'node:crypto';
import { addDays, DAY_MS } from '@dockbeam/core/dates';
import { describe, expect, test, vi } from 'vitest';
import { SECOND_COMPANY_CONNECTION } from '../../dev/business-central/tenant';
import { OPERATOR } from '../../dev/sample/accounts';
import { FORMER_SETTINGS_LIFETIME_MS } from '../company/scan-settings';
import { expectError, signIn, startTestServer } from '../test/fixture';
import { TODAY } from '../test/warehouse';
import { MINUTE_MS, SECOND_MS } from '../time';
import { ATTEMPT_LIFETIME_MS } from './settle';

/** Sends a receipt whose first attempt meets `fault` in the ERP. */
async function sendWithErpFault(server, fault, expectedCode = 'erpUnavailable') {
  const posting = server.createPosting('receive', 'PO-1');
  void server.erp.injectFault('post', fault);
  await expectError(server.operator.sendPosting(posting), expectedCode);
  return posting;
}

describe('a posting', () => {
  test('returns the document and the stock as they now stand', async () => {
    const { operator, createPosting, erp } = await startTestServer();
    const { erpNumbers, changes } = await operator.sendPosting(createPosting('receive', 'PO-2', [{ qty: '4' }]));
    expect(erp.company.getLedger()).toMatchObject([{ itemNo: 'SALT', qty: 4, erpNumber: erpNumbers[0] }]);
    expect(changes.documents[0].value.lines[0].expectedQty).toBe('6');
    expect(changes.stock[0].value.lots[0].qty).toBe('104');
  });

  test('returns a tombstone for the document that it completes', async () => {
    const { operator, createPosting } = await startTestServer();
    const posting = createPosting('receive', 'PO-2', [{ qty: '10' }]);
    expect((await operator.sendPosting(posting)).changes.documents).toMatchObject([
      { key: posting.payload.documentId, value: null },
    ]);
  });

  test('keeps its author when someone else sends it', async () => {
    const { supervisor, createPosting, erp } = await startTestServer();
    await supervisor.sendPosting(createPosting('receive', 'PO-1'));
    expect(erp.company.getLedger()).toMatchObject([{ operator: OPERATOR.email }]);
  });

  test('that breaks a rule does not reach the ERP', async () => {
    const { operator, createPosting, erp } = await startTestServer();
    const expected = { status: 422, code: 'ruleBroken', message: expect.stringContaining('limit of 11') };
    await expect(operator.sendPosting(createPosting('receive', 'PO-1', [{ qty: '12' }]))).rejects.toMatchObject(
      expected,
    );
    expect(erp.getRequestCounts().postings).toBe(0);
  });

  test('is validated against its scan date', async () => {
    const { operator, createPosting } = await startTestServer();
    const posting = createPosting('receive', 'PO-1', [{ expiryDate: '2027-02-27', scanDate: '2027-02-27' }]);
    expect((await operator.sendPosting(posting)).state).toBe('posted');
  });

  test('of a changed line is stale', async () => {
    const { operator, createPosting, erp } = await startTestServer();
    const posting = createPosting('receive', 'PO-1');
    erp.company.changeLine(posting.payload.documentId, '10000', { qty: 8 });
    await expectError(operator.sendPosting(posting), 'staleDocument');
  });

  test('of another line of the same document succeeds too', async () => {
    const { operator, createPosting, erp } = await startTestServer();
    const postings = ['10000', '20000'].map((lineId) => createPosting('receive', 'PO-1', [{ lineId }]));
    await Promise.all(postings.map((posting) => operator.sendPosting(posting)));
    expect(erp.company.getLedger()).toHaveLength(2);
  });

  test('never goes to another connection', async () => {
    const { operator, createPosting, saveSetup, erp } = await startTestServer();
    await saveSetup({ connection: SECOND_COMPANY_CONNECTION });
    await expectError(operator.sendPosting(createPosting('receive', 'PO-1')), 'otherConnection');
    expect(erp.getRequestCounts().postings).toBe(0);
  });
});

describe('a stricter setting', () => {
  async function saveSettingsLater({ clock, saveSetup }, settings) {
    clock.advanceTime(SECOND_MS);
    await saveSetup({ settings });
  }

  test('does not apply to a posting that was scanned before it', async () => {
    const server = await startTestServer();
    const posting = server.createPosting('receive', 'PO-1');
    await saveSettingsLater(server, { requireLot: true });
    expect((await server.operator.sendPosting(posting)).state).toBe('posted');
  });

  test('does not lower the tolerance that the ERP applies to an earlier scan', async () => {
    const server = await startTestServer({ settings: { productionTolerancePct: 10, palletOptional: true } });
    const posting = server.createPosting('output', 'MO-1', [{ lotNo: 'L1', qty: '11' }]);
    await saveSettingsLater(server, { productionTolerancePct: 0 });
    expect((await server.operator.sendPosting(posting)).state).toBe('posted');
  });

  test('applies to a posting that was scanned after it', async () => {
    const server = await startTestServer();
    await saveSettingsLater(server, { requireLot: true });
    await expectError(server.operator.sendPosting(server.createPosting('receive', 'PO-1')), 'ruleBroken');
  });

  test('applies to a scan time from before the company was set up', async () => {
    const { operator, createPosting } = await startTestServer({ settings: { requireLot: true } });
    const posting = createPosting('receive', 'PO-1', [{ scannedAt: '2000-01-01T00:00:00Z' }]);
    await expectError(operator.sendPosting(posting), 'ruleBroken');
  });

  test('applies to any scan time once the former settings have expired', async () => {
    const server = await startTestServer();
    const posting = server.createPosting('receive', 'PO-1');
    await saveSettingsLater(server, { requireLot: true });
    server.controls.setDate(addDays(TODAY, FORMER_SETTINGS_LIFETIME_MS / DAY_MS + 1));
    await expectError((await signIn(server.url, OPERATOR)).sendPosting(posting), 'ruleBroken');
  });
});

describe('a shortage report', () => {
  function sendShortageReport({ operator, createPosting }) {
    const shorts = [{ lineId: '10000', reason: 'notFound', userId: operator.session.user.id }];
    return operator.sendPosting(createPosting('ship', 'SO-1', [{}], { entries: [], shorts }));
  }

  test('is posted without the ERP', async () => {
    const server = await startTestServer();
    expect(await sendShortageReport(server)).toMatchObject({ state: 'posted', erpNumbers: [] });
    expect(server.erp.getRequestCounts().postings).toBe(0);
  });

  test('appears in the activity report as a short pick and not as a posting', async () => {
    const server = await startTestServer();
    await sendShortageReport(server);
    expect(await server.supervisor.callRoute('activity', { query: { from: TODAY, to: TODAY } })).toMatchObject({
      counts: [],
      shorts: [{ itemNo: 'SALT', missingQty: '10' }],
    });
  });
});

describe('the idempotency key', () => {
  test('returns the first success for the same payload', async () => {
    const { operator, createPosting, erp } = await startTestServer();
    const posting = createPosting('receive', 'PO-1');
    const firstReply = await operator.sendPosting(posting);
    expect(await operator.sendPosting(posting)).toEqual(firstReply);
    expect(erp.getRequestCounts().postings).toBe(1);
  });

  test('refuses another payload', async () => {
    const { operator, createPosting } = await startTestServer();
    const posting = createPosting('receive', 'PO-1');
    await operator.sendPosting(posting);
    await expectError(operator.sendPosting({ ...createPosting('receive', 'PO-1'), id: posting.id }), 'keyReused');
  });

  test('posts once when two instances receive it concurrently', async () => {
    const server = await startTestServer();
    const { client } = await server.startSecondInstance();
    const posting = server.createPosting('receive', 'PO-1');
    await Promise.all([client, server.operator, client, server.operator].map((sender) => sender.sendPosting(posting)));
    expect(server.erp.company.getLedger()).toHaveLength(1);
    const { postedEntries } = await client.callRoute('document', { params: { id: posting.payload.documentId } });
    expect(postedEntries).toHaveLength(1);
  });

  test('can be used again after a rejection', async () => {
    const server = await startTestServer();
    const posting = await sendWithErpFault(server, { type: 'reject', message: 'Vendor is blocked.' }, 'erpRejected');
    expect(await server.operator.getStatus(posting)).toMatchObject({
      state: 'failed',
      error: { message: 'Vendor is blocked.' },
    });
    expect((await server.operator.sendPosting(posting)).state).toBe('posted');
  });
});

describe('an ERP fault', () => {
  test.each(['lock', 'dropRequest', 'dropReply', 'gatewayTimeout'])(
    '%s gives 503, and the retry posts once',
    async (type) => {
      const server = await startTestServer();
      await server.operator.sendPosting(await sendWithErpFault(server, { type }));
      expect(server.erp.company.getLedger()).toHaveLength(1);
    },
  );

  test('in the credentials gives 503', async () => {
    const { operator, createPosting, erp } = await startTestServer();
    erp.configure({ setupFault: 'expiredSecret' });
    await expect(operator.sendPosting(createPosting('receive', 'PO-1'))).rejects.toMatchObject({ status: 503 });
  });

  test("passes on the ERP's Retry-After", async () => {
    const { operator, createPosting, erp } = await startTestServer();
    const { id, payload } = createPosting('receive', 'PO-1');
    void erp.injectFault('post', { type: 'throttle', retryAfterSeconds: 7 });
    const response = await operator.sendRequest('post', { headers: { 'idempotency-key': id }, body: { payload } });
    expect([response.status, response.headers.get('retry-after')]).toEqual([503, '7']);
  });
});

describe('an unknown outcome', () => {
  test('is the status of an id that was never received', async () => {
    const { operator } = await startTestServer();
    expect((await operator.getStatus({ id: randomUUID() })).state).toBe('unknown');
  });

  test('is settled by a status request', async () => {
    const server = await startTestServer();
    const posting = await sendWithErpFault(server, { type: 'dropReply' });
    expect((await server.operator.getStatus(posting)).state).toBe('posted');
  });

  test.each([
    ['a stricter setting', { settings: { requireLot: true } }],
    ['another connection', { connection: SECOND_COMPANY_CONNECTION }],
  ])('is settled before %s can reject the retry', async (_title, setup) => {
    const server = await startTestServer();
    const posting = await sendWithErpFault(server, { type: 'dropReply' });
    await server.saveSetup(setup);
    expect((await server.operator.sendPosting(posting)).state).toBe('posted');
  });

  test.each(['outage', 'reject'])('stays unknown while asking the ERP meets the fault %s', async (type) => {
    const server = await startTestServer();
    const posting = await sendWithErpFault(server, { type: 'dropReply' });
    await server.saveSetup({ settings: { requireLot: true } });
    void server.erp.injectFault('read', { type, message: 'No.' });
    await expectError(server.operator.sendPosting(posting), 'erpUnavailable');
  });

  test('survives the rejection of a later attempt', async () => {
    const { operator, createPosting, pauseErp, erp, clock } = await startTestServer({ erpTimeoutMs: 1_000 });
    const posting = createPosting('receive', 'PO-1');
    const slowRequest = pauseErp('post', 'delayRequest');
    void slowRequest.paused.then(() => clock.advanceTime(1_000));
    await expectError(operator.sendPosting(posting), 'erpUnavailable');
    void erp.injectFault('post', { type: 'reject', message: 'No.' });
    await expectError(operator.sendPosting(posting), 'erpRejected');

    slowRequest.resume();
    expect((await operator.getStatus(posting)).state).toBe('posted');
  });

  test('is settled by the server when no handheld asks', async () => {
    const server = await startTestServer();
    const posting = await sendWithErpFault(server, { type: 'dropReply' });
    server.clock.advanceTime(MINUTE_MS);
    const listPostings = async () => (await server.supervisor.callRoute('companyPostings')).postings;
    await vi.waitFor(
      async () => expect(await listPostings()).toMatchObject([{ id: posting.id, state: 'posted' }]),
      20_000,
    );
  });

  test('becomes a failure once no request can commit any more', async () => {
    const server = await startTestServer();
    const posting = await sendWithErpFault(server, { type: 'dropRequest' });
    expect((await server.operator.getStatus(posting)).state).toBe('unknown');
    server.clock.advanceTime(ATTEMPT_LIFETIME_MS + 1);
    expect((await (await signIn(server.url, OPERATOR)).getStatus(posting)).state).toBe('failed');
  });

  test('is not checked with the ERP on every poll once it is old', async () => {
    const server = await startTestServer();
    const posting = await sendWithErpFault(server, { type: 'dropRequest' });
    server.clock.advanceTime(MINUTE_MS / 2);
    await server.operator.getStatus(posting);
    const requestCount = server.erp.getRequestCounts().postings;
    await server.operator.getStatus(posting);
    expect(server.erp.getRequestCounts().postings).toBe(requestCount);
  });
});
