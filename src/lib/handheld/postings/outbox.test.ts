import { DAY_MS } from '@dockbeam/core/dates';
import { describe, expect, test } from 'vitest';
import { OPERATOR, SUPERVISOR } from '../../../../dev/sample/accounts';
import { dropRequest, dropResponse, neverRespond, respondWithError, respondWithHtml } from '../test/test-device';
import {
  captureAndPost,
  failRemainingAttempts,
  listNumbers,
  listRows,
  listRowStates,
  startWarehouse,
} from '../test/warehouse';

const respondUnavailable = respondWithError(503, 'erpUnavailable');

describe('offline', () => {
  test('a posting waits without an attempt, over a restart and for a day', async () => {
    const { device, getId } = await startWarehouse();
    await device.setAirplaneMode(true);
    await captureAndPost(device, getId('PO-1'));
    await device.restartApp();
    device.clock.advanceTime(DAY_MS);
    await device.advanceTime(60_000);
    expect(device.status).toMatchObject({ online: false, queuedCount: 1 });
    expect(await listRows(device)).toMatchObject([{ state: 'queued', attempts: 0 }]);
  });

  test('reconnecting sends the queue at once and in order', async () => {
    const { device, getId, company } = await startWarehouse();
    await device.setAirplaneMode(true);
    await captureAndPost(device, getId('PO-2'));
    await captureAndPost(device, getId('PO-1'));
    await device.setAirplaneMode(false);
    expect(company.getLedger().map(({ documentNumber }) => documentNumber)).toEqual(['PO-2', 'PO-1']);
  });

  test('a server that returns without a link change is found within 2 s', async () => {
    const { device, getId } = await startWarehouse();
    device.isServerReachable = false;
    await captureAndPost(device, getId('PO-1'));
    await device.advanceTime(60_000);
    device.isServerReachable = true;
    await device.advanceTime(2_000);
    expect(await listRowStates(device)).toEqual(['posted']);
  });

  test("a captive portal's answer to a probe is not online", async () => {
    const { device } = await startWarehouse();
    await device.setAirplaneMode(true);
    device.interceptNext('health', respondWithHtml(200));
    await device.setAirplaneMode(false);
    expect(device.status.online).toBe(false);
  });
});

describe('attempts', () => {
  test('a complete posting shows its ERP number and its document leaves the list', async () => {
    const { device, getId, company } = await startWarehouse();
    await captureAndPost(device, getId('PO-2'), { qty: '10' });
    expect(await listRows(device)).toMatchObject([{ state: 'posted', erpNumbers: [company.getLedger()[0].erpNumber] }]);
    expect(await listNumbers(device)).toEqual(['PO-1']);
  });

  test.each([
    ['a 503', respondUnavailable, 'erpUnavailable'],
    ['a 408', respondWithError(408, 'requestTimeout'), 'requestTimeout'],
    ['a 429', respondWithError(429, 'tooManyRequests'), 'tooManyRequests'],
    ['a lost network', dropRequest, 'network'],
    ["a proxy's 502", respondWithHtml(502), 'network'],
    ["a captive portal's 200", respondWithHtml(200), 'notOurServer'],
    ["a captive portal's 403", respondWithHtml(403), 'notOurServer'],
  ])('%s counts as an attempt and leaves the posting queued', async (_, interceptor, code) => {
    const { device, getId } = await startWarehouse();
    device.interceptNext('post', interceptor);
    await captureAndPost(device, getId('PO-1'));
    expect(await listRows(device)).toMatchObject([{ state: 'queued', attempts: 1, error: { code } }]);
  });

  test.each([
    ['no response', neverRespond],
    ['a response body that never ends', () => new Response(new ReadableStream())],
  ])('%s counts as an attempt after 10 s', async (_, interceptor) => {
    const { device, getId } = await startWarehouse();
    device.interceptNext('post', interceptor);
    await captureAndPost(device, getId('PO-1'));
    await device.advanceTime(10_000);
    expect(await listRows(device)).toMatchObject([{ state: 'queued', attempts: 1, error: { code: 'timeout' } }]);
  });

  test('attempts follow after 5 s, 30 s, 2 min and 5 min, and the fifth failure is final', async () => {
    const { device, getId } = await startWarehouse();
    const startMs = device.clock.now().getTime();
    const attemptSeconds = [];
    for (let attempt = 1; attempt <= 6; attempt++) {
      device.interceptNext('post', (send) => {
        attemptSeconds.push((device.clock.now().getTime() - startMs) / 1_000);
        return dropRequest(send);
      });
    }
    await captureAndPost(device, getId('PO-1'));
    await device.advanceTime(800_000);
    expect(attemptSeconds).toEqual([0, 5, 35, 155, 455]);
    expect(await listRows(device)).toMatchObject([{ state: 'failed', attempts: 5 }]);
  });

  test.each([
    ['coming to the foreground', (device) => device.handheld.handleForeground()],
    ['signing in', (device) => device.signIn(OPERATOR)],
    ['reconnecting', (device) => device.setAirplaneMode(true).then(() => device.setAirplaneMode(false))],
  ])('%s ends the backoff', async (_, triggerSend) => {
    const { device, getId } = await startWarehouse();
    device.interceptNext('post', respondUnavailable);
    await captureAndPost(device, getId('PO-1'));
    await triggerSend(device);
    await device.waitUntilIdle();
    expect(await listRowStates(device)).toEqual(['posted']);
  });

  test("a rejection fails the posting at once, with the ERP's text", async () => {
    const { device, getId, postRejected } = await startWarehouse();
    await postRejected(device, getId('PO-1'));
    const error = { code: 'erpRejected', message: 'Lot L1 is blocked.' };
    expect(await listRows(device)).toMatchObject([{ state: 'failed', attempts: 1, error }]);
    expect(device.status).toMatchObject({ queuedCount: 0, actionRequiredCount: 1 });
  });

  test('a rejection marks the document as needing attention', async () => {
    const { device, getId, postRejected } = await startWarehouse();
    await postRejected(device, getId('PO-1'));
    const summary = await device.handheld.documents.getSummary(getId('PO-1'));
    expect(summary).toMatchObject({ status: 'captured', needsAttention: true });
  });

  test("the crash reporter gets a rejection's code without its text", async () => {
    const { device, getId, postRejected } = await startWarehouse();
    await postRejected(device, getId('PO-1'));
    expect(device.crashes.reportPostingError.mock.calls).toEqual([['erpRejected']]);
  });
});

describe('exactly once', () => {
  test('a lost response is retried under the same idempotency key', async () => {
    const { device, getId, listBookedQuantities } = await startWarehouse();
    device.interceptNext('post', dropResponse);
    const postingId = await captureAndPost(device, getId('PO-1'));
    await device.advanceTime(5_000);
    const keys = device.listRequests('post').map(({ headers }) => headers['idempotency-key']);
    expect(keys).toEqual([postingId, postingId]);
    expect(listBookedQuantities()).toEqual([4]);
  });

  test('a restart during the request books once', async () => {
    const { device, getId, listBookedQuantities } = await startWarehouse();
    device.holdNextResponse('post');
    await captureAndPost(device, getId('PO-1'));
    await device.restartApp();
    expect(await listRowStates(device)).toEqual(['posted']);
    expect(listBookedQuantities()).toEqual([4]);
  });

  test('no request leaves unless "sent" has been stored', async () => {
    const { device, getId } = await startWarehouse();
    device.failingStatements = /UPDATE outbox/;
    await captureAndPost(device, getId('PO-1'));
    expect(device.listRequests('post')).toEqual([]);
  });

  test('a success that could not be stored is fetched again', async () => {
    const { device, getId, listBookedQuantities } = await startWarehouse();
    device.failingStatements = /INTO posted_history/;
    await captureAndPost(device, getId('PO-1'));
    device.failingStatements = null;
    await device.advanceTime(15_000);
    expect(await listRowStates(device)).toEqual(['posted']);
    expect(listBookedQuantities()).toEqual([4]);
  });

  test('a failed posting that reaches the ERP late becomes posted without user action', async () => {
    const { device, getId } = await startWarehouse();
    let deliverLateRequest;
    device.interceptNext('post', (send) => {
      deliverLateRequest = send;
      return dropRequest(send);
    });
    await captureAndPost(device, getId('PO-1'));
    await failRemainingAttempts(device);
    expect(await listRowStates(device)).toEqual(['failed']);

    await deliverLateRequest();
    await device.advanceTime(15_000);
    expect(await listRowStates(device)).toEqual(['posted']);
  });
});

describe('order', () => {
  test('a posting in backoff blocks the later ones', async () => {
    const { device, getId } = await startWarehouse();
    device.interceptNext('post', respondUnavailable);
    await captureAndPost(device, getId('PO-1'));
    await captureAndPost(device, getId('PO-2'));
    expect(await listRowStates(device)).toEqual(['queued', 'queued']);
  });

  test('a failed posting blocks only those of its production order', async () => {
    const { device, getId, postRejected } = await startWarehouse();
    await postRejected(device, getId('MO-1', 'consumption'));
    await captureAndPost(device, getId('MO-1', 'output'));
    await captureAndPost(device, getId('PO-1'));
    expect(await listRows(device)).toMatchObject([
      { kind: 'consumption', state: 'failed' },
      { kind: 'output', state: 'queued', blocked: true },
      { kind: 'receive', state: 'posted' },
    ]);
  });

  test('a blocked posting follows once the failed one has been retried', async () => {
    const { device, getId, postRejected, company } = await startWarehouse({ user: SUPERVISOR });
    const postingId = await postRejected(device, getId('MO-1', 'consumption'));
    await captureAndPost(device, getId('MO-1', 'output'));
    await device.handheld.queue.retryPosting(postingId);
    await device.waitUntilIdle();
    expect(company.getLedger().map(({ kind }) => kind)).toEqual(['consumption', 'output']);
  });
});

describe('history', () => {
  test('pruning deletes old posted rows and keeps older unposted ones', async () => {
    const { device, getId, postRejected } = await startWarehouse();
    await postRejected(device, getId('PO-1'));
    await captureAndPost(device, getId('PO-2'));
    device.clock.advanceTime(15 * DAY_MS);
    await device.waitUntilIdle();
    expect(await listRowStates(device)).toEqual(['failed']);
  });

  test('a posted row keeps its entries for 14 days', async () => {
    const { device, getId } = await startWarehouse();
    const postingId = await captureAndPost(device, getId('PO-2'));
    device.clock.advanceTime(14 * DAY_MS);
    await device.restartApp();
    const entries = await device.handheld.queue.listEntries(postingId);
    expect(entries).toMatchObject([{ capture: { qty: '4' }, line: { itemNo: 'A' } }]);
  });
});
