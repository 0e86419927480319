import { randomUUID } from 'node:crypto';
import { routes } from '@dockbeam/core/api/routes';
import { afterAll, beforeAll, expect, onTestFinished } from 'vitest';
import { ApiClient } from '../../dev/backend/api-client';
import { createServerForStandIn, LOOPBACK } from '../../dev/backend/dev-server';
import { openPostgresStore, openThrowawayStore, type DevStore } from '../../dev/backend/dev-store';
import { buildPayload } from '../../dev/backend/payload';
import { startStack, type StackOptions } from '../../dev/backend/stack';
import { SECOND_COMPANY_CONNECTION } from '../../dev/business-central/tenant';
import { OPERATOR, SUPERVISOR } from '../../dev/sample/accounts';
import { SAMPLE_SETTINGS } from '../../dev/sample/company';
import { createCompany, saveCompanySetup } from '../company/companies';
import { TestClock } from './test-clock';
import { TODAY, WAREHOUSE } from './warehouse';

export const OTHER_COMPANY_SUPERVISOR = {
  email: 'outsider@other.test',
  name: 'Olga Outsider',
  password: 'another-company-1',
};

/** Fails on a response that the contract refuses, or that has a field which the contract lacks. */
export class TestClient extends ApiClient {
  override async callRoute(name, request = {}) {
    const response = await super.callRoute(name, request);
    expect(response).toEqual(routes[name].response.parse(response));
    return response;
  }

  sendPosting({ id, payload, approval }) {
    return this.callRoute('post', { headers: { 'idempotency-key': id }, body: { payload, approval } });
  }

  async getStatus({ id }) {
    return (await this.callRoute('postingStatuses', { body: { ids: [id] } })).statuses[0];
  }

  listDocuments(query = {}) {
    return this.callRoute('documents', { query });
  }
}

export async function signIn(serverUrl: string, { email, password }) {
  const session = await new TestClient(serverUrl).callRoute('login', { body: { email, password } });
  return Object.assign(new TestClient(serverUrl, session.accessToken), { session });
}

export const expectError = (call: Promise<unknown>, code: string) => expect(call).rejects.toMatchObject({ code });

// Each test file that imports this module gets one database, which is emptied after each test.
let store: DevStore;
beforeAll(async () => {
  store = await openThrowawayStore('postgres');
});
afterAll(() => store?.close());

/** The real server on PostgreSQL with the ERP stand-in, and a signed-in client for each sample account. */
export async function startTestServer(options: StackOptions = {}) {
  const clock = new TestClock(Date.parse(`${TODAY}T12:00`));
  const logLines: string[] = [];
  const log = { level: 'info', stream: { write: (line: string) => void logLines.push(line) } } as const;
  const stack = await startStack({
    clock,
    log,
    erpData: WAREHOUSE,
    store: { ...store, close: store.deleteAllData },
    ...options,
  });
  onTestFinished(stack.close);
  const { url, erp } = stack;
  const [operator, supervisor] = await Promise.all([signIn(url, OPERATOR), signIn(url, SUPERVISOR)]);
  const { company, user } = operator.session;

  return {
    ...stack,
    clock,
    logLines,
    operator,
    supervisor,
    anonymous: new TestClient(url),

    /** An entry belongs to the document's first line unless it has a `lineId`. */
    createPosting(kind, number, entries = [{}], overrides = {}) {
      const document = erp.company.findDocument(erp.company.getDocumentId(kind, number));
      const author = { connectionId: company.connection.id, userId: user.id, deviceId: randomUUID() };
      return { id: randomUUID(), payload: { ...buildPayload(document, entries, author, clock.now()), ...overrides } };
    },

    saveSetup: ({ connection = company.connection, settings = {}, revision }) =>
      supervisor.callRoute('saveCompany', {
        body: { connection, settings: { ...company.settings, ...settings }, revision },
      }),

    /** Pauses the ERP's next request of `operation`, before (`delayRequest`) or after (`delayReply`) it runs. */
    pauseErp(operation, type) {
      let resume = () => {};
      const until = new Promise<void>((resolve) => (resume = resolve));
      return { paused: erp.injectFault(operation, { type, until }), resume };
    },

    /** Another instance on the same database, and the operator's client for it. */
    async startSecondInstance() {
      const secondStore = await openPostgresStore(store.databaseUrl);
      const app = createServerForStandIn({ store: secondStore, clock, erpUrl: erp.url });
      onTestFinished(() => app.close().then(secondStore.close));
      return { app, client: new TestClient(await app.listen({ host: LOOPBACK, port: 0 }), operator.accessToken) };
    },

    /** Another company's supervisor, connected to the stand-in's second company. */
    async signInToOtherCompany() {
      const other = await createCompany(store, 'Other Company', OTHER_COMPANY_SUPERVISOR);
      await saveCompanySetup({ store, clock }, other.company.id, {
        connection: SECOND_COMPANY_CONNECTION,
        settings: SAMPLE_SETTINGS,
      });
      return signIn(url, OTHER_COMPANY_SUPERVISOR);
    },
  };
}
