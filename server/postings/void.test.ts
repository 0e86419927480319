import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { SECOND_COMPANY_CONNECTION } from '../../dev/business-central/tenant';
import { OPERATOR, SUPERVISOR } from '../../dev/sample/accounts';
import { runWithConnection } from '../database/migrate';
import { expectError, startTestServer } from '../test/fixture';

const sendVoid = (client, { id, payload }, outcome = { outcome: 'discarded' }) =>
  client.callRoute('voidPosting', { params: { id }, body: { connectionId: payload.connectionId, ...outcome } });

const createReplacement = () => ({ outcome: 'replaced', replacementId: randomUUID(), deviceId: randomUUID() });

const reportFailure = (client, { id, payload }, code = 'timeout') =>
  client.callRoute('reportFailure', { params: { id }, body: { payload, error: { code, message: 'Gave up.' } } });

const NO_ENVIRONMENT_REPLY = { type: 'rawReply', status: 404, body: { error: { code: 'NoEnvironment', message: '' } } };
const deleteEnvironment = (erp) => erp.configure({ chooseFault: () => NO_ENVIRONMENT_REPLY });

describe('a void', () => {
  test('keeps a posting that has not arrived yet from posting', async () => {
    const { operator, supervisor, createPosting, erp } = await startTestServer();
    const posting = createPosting('receive', 'PO-1');
    expect(await sendVoid(supervisor, posting)).toMatchObject({ state: 'discarded', byName: SUPERVISOR.name });
    await expectError(operator.sendPosting(posting), 'postingVoided');
    expect(erp.company.getLedger()).toEqual([]);
  });

  test('overtakes a request that is waiting in the ERP', async () => {
    const { operator, supervisor, createPosting, pauseErp, erp } = await startTestServer();
    const posting = createPosting('receive', 'PO-1');
    const slowRequest = pauseErp('post', 'delayRequest');
    const reply = operator.sendPosting(posting);
    await slowRequest.paused;
    expect((await sendVoid(supervisor, posting)).state).toBe('discarded');
    slowRequest.resume();
    await expectError(reply, 'postingVoided');
    expect(erp.company.getLedger()).toEqual([]);
  });

  test('finds a posting posted whose reply was lost', async () => {
    const { operator, supervisor, createPosting, controls } = await startTestServer();
    const posting = createPosting('receive', 'PO-2', [{ qty: '10' }]);
    controls.failNextErpPosting('commitThenDrop');
    await expectError(operator.sendPosting(posting), 'erpUnavailable');
    expect(await sendVoid(supervisor, posting)).toMatchObject({
      state: 'posted',
      changes: { documents: [{ value: null }] },
    });
  });

  test('finds a posting posted whose record was lost in a restore, also for a caller without a location', async () => {
    const { operator, supervisor, createPosting, store } = await startTestServer({
      settings: { defaultLocation: null },
    });
    const posting = createPosting('receive', 'PO-1');
    const { erpNumbers } = await operator.sendPosting(posting);
    await runWithConnection(store.databaseUrl, (client) => client.query('delete from postings'));
    expect(await sendVoid(supervisor, posting)).toMatchObject({ state: 'posted', erpNumbers });
  });

  test('has one outcome for concurrent requests', async () => {
    const { operator, supervisor, createPosting } = await startTestServer();
    const posting = createPosting('receive', 'PO-1');
    const outcomes = [createReplacement(), { outcome: 'discarded' }, createReplacement()];
    const statuses = await Promise.all(outcomes.map((outcome) => sendVoid(supervisor, posting, outcome)));
    const finalStatus = await operator.getStatus(posting);
    expect(finalStatus.byName).toBe(SUPERVISOR.name);
    expect(statuses).toEqual([finalStatus, finalStatus, finalStatus]);
  });

  test('that was interrupted is completed by a status request', async () => {
    const { operator, supervisor, createPosting, erp } = await startTestServer();
    const posting = createPosting('receive', 'PO-1');
    const replacement = createReplacement();
    void erp.injectFault('void', { type: 'dropReply' });
    await expectError(sendVoid(supervisor, posting, replacement), 'erpUnavailable');
    expect(await operator.getStatus(posting)).toMatchObject({
      state: 'replaced',
      replacementId: replacement.replacementId,
    });
  });

  test('that was interrupted takes precedence over a later retry', async () => {
    const { operator, supervisor, createPosting, erp } = await startTestServer();
    const posting = createPosting('receive', 'PO-1');
    void erp.injectFault('void', { type: 'dropRequest' });
    await expectError(sendVoid(supervisor, posting), 'erpUnavailable');
    await expectError(operator.sendPosting(posting), 'postingVoided');
    expect(erp.company.getPostings()).toMatchObject([{ id: posting.id, state: 'voided' }]);
  });

  test('of an unsent posting from a former connection needs no ERP', async () => {
    const { supervisor, createPosting, saveSetup, erp } = await startTestServer();
    await saveSetup({ connection: SECOND_COMPANY_CONNECTION });
    expect((await sendVoid(supervisor, createPosting('receive', 'PO-1'))).state).toBe('discarded');
    expect(erp.getRequestCounts().postings).toBe(0);
  });

  test('of a posting that was sent only to a deleted environment succeeds once the connection has changed', async () => {
    const { operator, supervisor, createPosting, saveSetup, erp } = await startTestServer();
    const posting = createPosting('receive', 'PO-1');
    deleteEnvironment(erp);
    await expectError(operator.sendPosting(posting), 'erpUnavailable');
    await expectError(sendVoid(supervisor, posting), 'erpUnavailable');
    await saveSetup({ connection: SECOND_COMPANY_CONNECTION });
    expect((await sendVoid(supervisor, posting)).state).toBe('discarded');
  });

  test('of a posting that a deleted environment may have booked is refused', async () => {
    const { operator, supervisor, createPosting, saveSetup, controls, erp } = await startTestServer();
    const posting = createPosting('receive', 'PO-1');
    controls.failNextErpPosting('commitThenDrop');
    await expectError(operator.sendPosting(posting), 'erpUnavailable');
    deleteEnvironment(erp);
    await expectError(operator.sendPosting(posting), 'erpUnavailable');
    await saveSetup({ connection: SECOND_COMPANY_CONNECTION });
    await expectError(sendVoid(supervisor, posting), 'erpUnavailable');
  });

  test('is open to an operator if the ERP found the posting stale', async () => {
    const { operator, createPosting, erp } = await startTestServer();
    const posting = createPosting('receive', 'PO-1');
    erp.company.changeLine(posting.payload.documentId, '10000', { qty: 8 });
    await expectError(operator.sendPosting(posting), 'staleDocument');
    expect((await sendVoid(operator, posting, createReplacement())).state).toBe('replaced');
  });

  test('is closed to an operator who only reports the posting as stale', async () => {
    const { operator, createPosting } = await startTestServer();
    const posting = createPosting('receive', 'PO-1');
    await reportFailure(operator, posting, 'staleDocument');
    await expectError(sendVoid(operator, posting), 'forbidden');
  });
});

describe("the company's queue", () => {
  test('lists a reported failure, which is not sent to the ERP', async () => {
    const { operator, supervisor, createPosting, erp } = await startTestServer();
    const posting = createPosting('receive', 'PO-1');
    await reportFailure(operator, posting);
    expect((await supervisor.callRoute('companyPostings')).postings).toMatchObject([
      { id: posting.id, state: 'failed', authorName: OPERATOR.name, entryCount: 1, error: { message: 'Gave up.' } },
    ]);
    expect(await supervisor.callRoute('posting', { params: posting })).toEqual({ payload: posting.payload });
    expect(erp.getRequestCounts().postings).toBe(0);
  });

  test("retries from a supervisor's device, and the operator's device learns the result", async () => {
    const { operator, supervisor, createPosting } = await startTestServer();
    const posting = createPosting('receive', 'PO-1');
    await reportFailure(operator, posting);
    const { erpNumbers } = await supervisor.callRoute('retryPosting', { params: posting, body: {} });
    expect(await operator.getStatus(posting)).toMatchObject({ state: 'posted', erpNumbers });
    expect((await supervisor.callRoute('companyPostings')).postings).toMatchObject([
      { state: 'posted', erpNumbers, error: null },
    ]);
  });

  test('keeps a failed posting whose retry meets an ERP outage', async () => {
    const { operator, supervisor, createPosting, controls } = await startTestServer();
    const posting = createPosting('receive', 'PO-1');
    await reportFailure(operator, posting);
    controls.setErpSwitches({ unavailable: true });
    await expectError(supervisor.callRoute('retryPosting', { params: posting, body: {} }), 'erpUnavailable');
    expect((await supervisor.callRoute('companyPostings')).postings).toMatchObject([{ state: 'failed' }]);
  });

  test('answers a failure report for a posted posting with its success', async () => {
    const { operator, createPosting } = await startTestServer();
    const posting = createPosting('receive', 'PO-1');
    await operator.sendPosting(posting);
    expect((await reportFailure(operator, posting)).state).toBe('posted');
  });
});
