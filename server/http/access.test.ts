import { routes } from '@dockbeam/core/api/routes';
import { expect, test } from 'vitest';
import { createServerForStandIn } from '../../dev/backend/dev-server';
import { OPERATOR } from '../../dev/sample/accounts';
import { startTestServer } from '../test/fixture';
import { createSampleRequests, SAMPLE_LOT } from '../test/sample-requests';

// Written out rather than read from the contract, so that a change of access there fails here.
const PUBLIC_ROUTES = [
  'GET /health',
  'GET /ready',
  'GET /openapi.json',
  'POST /auth/login',
  'POST /auth/badge',
  'POST /auth/refresh',
  'POST /auth/logout',
];
const OPERATOR_ROUTES = [
  'POST /auth/password',
  'GET /account',
  'GET /locations',
  'GET /documents',
  'GET /documents/:id',
  'GET /items/resolve',
  'GET /stock/lot',
  'PUT /presence',
  'POST /pallets/reserve',
  'POST /approvals',
  'POST /postings',
  'POST /postings/statuses',
  'PUT /postings/:id/failure',
  'POST /postings/:id/void',
];
const SUPERVISOR_ROUTES = [
  'PUT /company',
  'POST /company/test',
  'POST /company/choices',
  'GET /users',
  'POST /users',
  'PATCH /users/:id',
  'POST /users/:id/badge',
  'DELETE /users/:id/badge',
  'GET /postings',
  'GET /postings/:id',
  'POST /postings/:id/retry',
  'POST /trace',
  'GET /activity',
];

async function callEveryRoute(client, requests) {
  const replies = [];
  for (const [name, { method, path }] of Object.entries(routes)) {
    const text = await (await client.sendRequest(name, requests[name])).text();
    replies.push({ route: `${method} ${path}`, text, code: JSON.parse(text).code });
  }
  expect(replies.filter(({ code }) => ['invalidRequest', 'internal'].includes(code))).toEqual([]);
  return replies;
}

test('the production server has exactly the routes that this file knows', async () => {
  const { store, erp } = await startTestServer();
  const app = createServerForStandIn({ store, erpUrl: erp.url });
  const servedRoutes = [];
  app.addHook('onRoute', ({ method, url }) => void servedRoutes.push(`${method} ${url}`));
  await app.ready();
  await app.close();
  expect(servedRoutes.sort()).toEqual([...PUBLIC_ROUTES, ...OPERATOR_ROUTES, ...SUPERVISOR_ROUTES].sort());
});

test.each([
  ['anonymous', [...OPERATOR_ROUTES, ...SUPERVISOR_ROUTES].map((route) => `${route} sessionExpired`)],
  ['operator', SUPERVISOR_ROUTES.map((route) => `${route} forbidden`)],
  ['supervisor', []],
])('the %s client is denied exactly the routes above its role', async (clientName, expectedDenials) => {
  const server = await startTestServer();
  const replies = await callEveryRoute(server[clientName], await createSampleRequests(server));
  const denials = replies.filter(({ code }) => ['sessionExpired', 'forbidden'].includes(code));
  expect(denials.map(({ route, code }) => `${route} ${code}`).sort()).toEqual(expectedDenials.sort());
});

test("another company's supervisor reads none of the company's records", async () => {
  const server = await startTestServer();
  const otherCompanyClient = await server.signInToOtherCompany();
  const requests = {
    ...(await createSampleRequests(server)),
    saveCompany: { body: otherCompanyClient.session.company },
  };
  const companyValues = [server.operator.session.company.id, OPERATOR.name, SAMPLE_LOT, 'Oat Farm'];
  const replies = (await callEveryRoute(otherCompanyClient, requests)).filter(
    ({ route }) => !PUBLIC_ROUTES.includes(route),
  );
  expect(replies.filter(({ text }) => companyValues.some((value) => text.includes(value)))).toEqual([]);
});

test("another company's supervisor changes none of the company's records", async () => {
  const server = await startTestServer();
  const otherCompanyClient = await server.signInToOtherCompany();
  const requests = await createSampleRequests(server);
  const readRecords = () =>
    Promise.all(['account', 'users', 'companyPostings'].map((name) => server.supervisor.callRoute(name)));
  const recordsBefore = await readRecords();
  await callEveryRoute(otherCompanyClient, requests);
  expect(await readRecords()).toEqual(recordsBefore);
  expect(server.erp.company.getPostings()).toHaveLength(1);
});
