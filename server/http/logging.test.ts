import { expect, onTestFinished, test } from 'vitest';
import { STAND_IN_CREDENTIALS } from '../../dev/business-central/tenant';
import { OPERATOR, SUPERVISOR } from '../../dev/sample/accounts';
import { runWithConnection } from '../database/migrate';
import { expectError, startTestServer } from '../test/fixture';
import { createSampleRequests, SAMPLE_LOT } from '../test/sample-requests';
import { PALLET } from '../test/warehouse';

test("a posting's log line is JSON with the request id and the posting id", async () => {
  const { operator, createPosting, logLines } = await startTestServer();
  const { id, payload } = createPosting('receive', 'PO-1');
  const response = await operator.sendRequest('post', { headers: { 'idempotency-key': id }, body: { payload } });
  expect(logLines.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ msg: 'posting posted', postingId: id, reqId: response.headers.get('x-request-id') }),
  );
});

test('no route logs a password, token, secret or barcode', async () => {
  const server = await startTestServer();
  const { supervisor, operator, erp, logLines } = server;
  const requests = await createSampleRequests(server);
  erp.configure({ postingRejection: `Lot ${SAMPLE_LOT} is blocked.` });
  for (const [name, request] of Object.entries(requests)) await supervisor.sendRequest(name, request);
  await fetch(`${server.url}/unknown/${PALLET}`);
  await fetch(`${server.url}/documents/${PALLET}%`);

  const tokens = [supervisor.accessToken, operator.session.refreshToken, operator.session.deviceToken];
  const secrets = [
    OPERATOR.password,
    SUPERVISOR.badge,
    STAND_IN_CREDENTIALS.clientSecret,
    SAMPLE_LOT,
    PALLET,
    ...tokens,
  ];
  expect(logLines.length).toBeGreaterThan(Object.keys(requests).length);
  expect(logLines.filter((line) => secrets.some((secret) => line.includes(secret)))).toEqual([]);
});

test('a failed query is logged with its SQLSTATE and without its parameters', async () => {
  const { operator, createPosting, store, logLines } = await startTestServer();
  const alterPostings = (action) =>
    runWithConnection(store.databaseUrl, (client) => client.query(`alter table postings ${action}`));
  await alterPostings('add constraint always_fails check (false)');
  onTestFinished(() => alterPostings('drop constraint always_fails'));

  await expectError(operator.sendPosting(createPosting('receive', 'PO-3', [{ lotNo: SAMPLE_LOT }])), 'internal');
  expect(logLines.join()).toContain('"code":"23514"');
  expect(logLines.join()).not.toContain(SAMPLE_LOT);
});
