import { expect, test } from 'vitest';
import { STAND_IN_CONNECTION } from '../../dev/business-central/tenant';
import { createDeferred, startFixture } from '../../dev/business-central/test/fixture';
import { RetryAfterTracker } from './retry-after';

/** Starts a fixture whose first request has failed with `fault`. */
async function startAfterFault(fault) {
  const fixture = await startFixture();
  fixture.standIn.injectFault('read', fault);
  return { ...fixture, error: await fixture.erp.listLocations().catch((error) => error) };
}

const createOutage = (header) => ({ type: 'rawReply', status: 503, headers: { 'retry-after': header } });

test.each([
  ['seconds on a 429', { type: 'throttle', retryAfterSeconds: 7 }, 7_000],
  ['seconds on a 503', createOutage('30'), 30_000],
  ['an HTTP date', createOutage('Thu, 07 Jan 2027 08:01:00 GMT'), 60_000],
  ['more than five minutes', createOutage('86400'), 300_000],
  ['missing on a 429', { type: 'throttle' }, 2_000],
  ['missing on a 503', { type: 'outage' }, undefined],
  ['a past date', createOutage('Thu, 07 Jan 2027 07:00:00 GMT'), undefined],
  ['invalid', createOutage('soon'), undefined],
])('the pause where Retry-After is %s', async (_, fault, expectedMs) => {
  const { error } = await startAfterFault(fault);
  expect(error.kind).toBe('unavailable');
  expect(error.advice.retryAfterMs).toBe(expectedMs);
});

test('during the pause a request fails with the remaining time and is not sent', async () => {
  const { standIn, erp, advanceTime, createReceipt } = await startAfterFault(createOutage('30'));
  advanceTime(29_000);
  await expect(erp.postDocument(createReceipt())).rejects.toMatchObject({
    kind: 'unavailable',
    advice: { retryAfterMs: 1_000 },
  });
  expect(standIn.getRequestCounts().postings).toBe(0);
});

test('requests are sent again when the pause ends', async () => {
  const { erp, advanceTime } = await startAfterFault(createOutage('30'));
  advanceTime(30_000);
  expect(await erp.listLocations()).toHaveLength(3);
});

test('setting the clock back by an hour does not extend the pause by an hour', async () => {
  const { erp, advanceTime } = await startAfterFault(createOutage('30'));
  advanceTime(-3_600_000);
  expect(await erp.listLocations()).toHaveLength(3);
});

test('a pause does not apply to another environment', async () => {
  const { gateway } = await startAfterFault(createOutage('30'));
  const request = gateway.listCompanies({ ...STAND_IN_CONNECTION, environment: 'Other' });
  await expect(request).rejects.toMatchObject({ advice: { finding: { code: 'unknownEnvironment' } } });
});

test('a posting that was already running succeeds during the pause', async () => {
  const { standIn, erp, createReceipt } = await startFixture();
  const release = createDeferred();
  const triggered = standIn.injectFault('post', { type: 'delayReply', until: release.promise });
  const posting = erp.postDocument(createReceipt());
  await triggered;
  standIn.injectFault('read', createOutage('30'));
  await expect(erp.listLocations()).rejects.toThrow();
  release.resolve();
  expect(await posting).toMatchObject({ state: 'posted' });
});

test('a later reply with a shorter Retry-After does not shorten the pause', () => {
  const tracker = new RetryAfterTracker({ now: () => new Date(0) });
  for (const seconds of ['30', '1']) {
    tracker.recordResponse('url', new Response(null, { status: 503, headers: { 'retry-after': seconds } }), seconds);
  }
  expect(() => tracker.throwIfPaused('url')).toThrow(expect.objectContaining({ advice: { retryAfterMs: 30_000 } }));
});
