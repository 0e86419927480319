import { LIMITS } from '@dockbeam/core/limits';
import { expect, test } from 'vitest';
import { expectError, startTestServer } from '../test/fixture';

async function listStatuses(client, name, request, count) {
  const statuses = [];
  while (statuses.length < count) statuses.push((await client.sendRequest(name, request)).status);
  return statuses;
}

test('an oversized body is refused', async () => {
  const { anonymous } = await startTestServer();
  await expectError(anonymous.callRoute('login', { body: { email: 'x'.repeat(LIMITS.bodyBytes) } }), 'tooLarge');
});

test('an oversized scan is refused', async () => {
  const { operator } = await startTestServer();
  await expectError(
    operator.callRoute('resolveItem', { query: { code: '1'.repeat(LIMITS.scanLength + 1) } }),
    'invalidRequest',
  );
});

test('a posting with too many entries is refused before they are validated', async () => {
  const { operator, createPosting } = await startTestServer();
  const entries = Array(LIMITS.entriesPerPosting + 1).fill({});
  await expectError(operator.sendPosting(createPosting('receive', 'PO-1', [{}], { entries })), 'tooLarge');
});

test('a posting with the maximum number of entries is posted', async () => {
  const { operator, createPosting, erp } = await startTestServer();
  await operator.sendPosting(createPosting('receive', 'PO-1', Array(LIMITS.entriesPerPosting).fill({ qty: '0.001' })));
  expect(erp.company.getLedger()).toMatchObject([{ qty: 10 }]);
});

test('the rate limit applies to each session by itself', async () => {
  const { operator, supervisor } = await startTestServer({ requestsPerMinute: 2 });
  expect(await listStatuses(operator, 'account', {}, 3)).toEqual([200, 200, 429]);
  expect(await listStatuses(supervisor, 'account', {}, 1)).toEqual([200]);
});

test('requests without a session are limited per address, except health checks', async () => {
  const { anonymous } = await startTestServer({ requestsPerMinute: 1 });
  expect(await listStatuses(anonymous, 'logout', { body: { refreshToken: 'none' } }, 2)).toEqual([200, 429]);
  expect(await listStatuses(anonymous, 'health', {}, 1)).toEqual([200]);
});
