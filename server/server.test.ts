import { routes } from '@dockbeam/core/api/routes';
import { expect, onTestFinished, test, vi } from 'vitest';
import { runWithConnection } from './database/migrate';
import { expectError, startTestServer } from './test/fixture';

/** Cuts the test database's connections and refuses new ones until the returned function is called. */
async function startDatabaseOutage({ store }) {
  const databaseName = new URL(store.databaseUrl).pathname.slice(1);
  const runStatement = (statement) => runWithConnection(process.env.DATABASE_URL, (client) => client.query(statement));
  const endOutage = () => runStatement(`alter database ${databaseName} allow_connections true`);
  onTestFinished(endOutage);
  await runStatement(`alter database ${databaseName} allow_connections false`);
  await runStatement(
    `select pg_terminate_backend(pid, 10000) from pg_stat_activity where datname = '${databaseName}' and usename = user`,
  );
  return endOutage;
}

test('during a database outage the server is healthy, not ready, and answers 503', async () => {
  const server = await startTestServer();
  await startDatabaseOutage(server);
  expect(await server.anonymous.callRoute('health')).toEqual({ service: 'dockbeam' });
  await expectError(server.anonymous.callRoute('ready'), 'unavailable');
  await expectError(server.operator.listDocuments(), 'unavailable');
  await expectError(server.anonymous.callRoute('refresh', { body: server.operator.session }), 'unavailable');
});

test('a posting that loses the database after the ERP call is posted once by its retry', async () => {
  const server = await startTestServer();
  const posting = server.createPosting('receive', 'PO-1');
  const slowReply = server.pauseErp('post', 'delayReply');
  const firstAttempt = server.operator.sendPosting(posting);
  await slowReply.paused;
  const endOutage = await startDatabaseOutage(server);
  slowReply.resume();
  await expectError(firstAttempt, 'unavailable');

  await endOutage();
  await server.operator.sendPosting(posting);
  expect(server.erp.company.getLedger()).toHaveLength(1);
});

test('a shutdown finishes the posting in flight', async () => {
  const server = await startTestServer();
  const { app, client } = await server.startSecondInstance();
  const slowRequest = server.pauseErp('post', 'delayRequest');
  const reply = client.sendPosting(server.createPosting('receive', 'PO-1'));
  await slowRequest.paused;

  const shutdown = app.close();
  await vi.waitUntil(() => !app.server.listening, 20_000);
  slowRequest.resume();
  expect((await reply).state).toBe('posted');
  await shutdown;
});

test('a shutdown waits for a posting whose handheld has disconnected', async () => {
  const server = await startTestServer();
  const { app, client } = await server.startSecondInstance();
  const slowRequest = server.pauseErp('post', 'delayRequest');
  void slowRequest.paused.then(() => app.server.closeAllConnections());
  await expect(client.sendPosting(server.createPosting('receive', 'PO-1'))).rejects.toThrow(TypeError);

  app.server.on('close', slowRequest.resume);
  await app.close();
  expect(await server.store.postings.listByState(server.operator.session.company.id, 'posted', 10)).toHaveLength(1);
});

test('OpenAPI describes every route of the contract', async () => {
  const { url } = await startTestServer();
  const { paths } = await (await fetch(`${url}/openapi.json`)).json();
  const operationIds = Object.values(paths).flatMap((methods) =>
    Object.values(methods).map(({ operationId }) => operationId),
  );
  expect(operationIds.sort()).toEqual(Object.keys(routes).sort());
  expect(paths['/postings'].post).toMatchObject({
    parameters: [{ in: 'header', name: 'idempotency-key', required: true }],
    requestBody: { content: { 'application/json': { schema: { required: ['payload'] } } } },
  });
});
