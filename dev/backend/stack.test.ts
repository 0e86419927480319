import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createCompany } from '../../server/company/companies';
import { OPERATOR } from '../sample/accounts';
import { ApiClient } from './api-client';
import { ERP_REJECTION_TEXT } from './controls';
import { openPostgresStore } from './dev-store';
import { createMemoryStore } from './memory/memory-store';
import { buildPayload } from './payload';
import { startStack } from './stack';
import { createThrowawayDatabase } from './throwaway-database';

const erpData = { items: [{ itemNo: 'A' }], purchaseOrders: [{ number: 'PO-1', lines: [{ itemNo: 'A', qty: 10 }] }] };

function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'dockbeam-stack-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return directory;
}

async function signIn({ url, erp }) {
  const session = await new ApiClient(url).callRoute('login', { body: OPERATOR });
  const client = new ApiClient(url, session.accessToken);
  function postReceipt() {
    const author = { connectionId: session.company.connection.id, userId: session.user.id, deviceId: randomUUID() };
    const payload = buildPayload(erp.company.listDocuments()[0], [{}], author, new Date());
    return client.callRoute('post', { headers: { 'idempotency-key': randomUUID() }, body: { payload } });
  }
  return { session, client, postReceipt };
}

async function startSignedIn(options = {}) {
  const stack = await startStack({ store: 'memory', erpData, ...options });
  onTestFinished(stack.close);
  async function callDevRoute(route, body?) {
    const init = body && {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    };
    return (await fetch(`${stack.url}/dev/${route}`, init)).json();
  }
  return { ...stack, ...(await signIn(stack)), callDevRoute };
}

describe('after a restart', () => {
  test.each(['memory', 'postgres'])('the %s store and the ERP still agree, and the session continues', async (kind) => {
    const stateDirectory = createTemporaryDirectory();
    const database = kind === 'postgres' ? await createThrowawayDatabase() : null;
    onTestFinished(() => database?.drop());
    const openStore = async () =>
      database ? openPostgresStore(database.url) : createMemoryStore(path.join(stateDirectory, 'store.bin'));
    const firstRun = await startStack({ erpData, stateDirectory, store: await openStore() });
    const { session, postReceipt } = await signIn(firstRun);
    const { id } = await postReceipt();
    await firstRun.close();

    const { url, erp, close } = await startStack({ erpData, stateDirectory, store: await openStore() });
    onTestFinished(close);
    const { statuses } = await new ApiClient(url, session.accessToken).callRoute('postingStatuses', {
      body: { ids: [id] },
    });
    expect(statuses).toMatchObject([{ state: 'posted' }]);
    expect(erp.company.getLedger()).toMatchObject([{ postingId: id }]);
  });

  test("the store is seeded again if the ERP's state is gone", async () => {
    const store = createMemoryStore();
    const firstRun = await startSignedIn({ store });
    const secondRun = await startSignedIn({ store });
    expect(secondRun.session.company.id).not.toBe(firstRun.session.company.id);
    expect(await store.companies.listAll()).toHaveLength(1);
  });
});

test('a store that holds a real company is not modified', async () => {
  const store = createMemoryStore();
  await createCompany(store, 'Acme', { email: 'ada@example.com', name: 'Ada', password: randomUUID() });
  await expect(startStack({ store })).rejects.toThrow('real company "Acme"');
  expect(await store.companies.listAll()).toMatchObject([{ name: 'Acme' }]);
});

test('a missing DATABASE_URL fails with the fix', async () => {
  vi.stubEnv('DATABASE_URL', '');
  onTestFinished(() => void vi.unstubAllEnvs());
  await expect(startStack()).rejects.toThrow('export DATABASE_URL=');
});

test('a page request gets the web app, also on the path of an API route', async () => {
  const webRoot = createTemporaryDirectory();
  writeFileSync(path.join(webRoot, 'index.html'), '<title>App</title>');
  const { url } = await startSignedIn({ webRoot });
  expect(await (await fetch(`${url}/activity`, { headers: { accept: 'text/html' } })).text()).toBe(
    '<title>App</title>',
  );
});

describe('the dev routes', () => {
  test.each([
    [{ type: 'drop' }, 0],
    [{ type: 'dropReply' }, 1],
    [{ type: 'reject', status: 422 }, 0],
  ])('fail the next call of a route with %o', async (fault, expectedEntryCount) => {
    const { callDevRoute, client, postReceipt } = await startSignedIn();
    await callDevRoute('next-call', { ...fault, route: 'post' });
    await client.callRoute('account', {});
    await expect(postReceipt()).rejects.toThrow();
    expect((await callDevRoute('erp/ledger')).rows).toHaveLength(expectedEntryCount);
  });

  test('delay the next call past its timeout', async () => {
    const { callDevRoute, url } = await startSignedIn();
    await callDevRoute('next-call', { type: 'delay' });
    await expect(fetch(`${url}/account`, { signal: AbortSignal.timeout(200) })).rejects.toThrow('timeout');
  });

  test('expire access tokens, which a refresh replaces', async () => {
    const { callDevRoute, client, session, url } = await startSignedIn();
    await callDevRoute('expire-tokens', { scope: 'access' });
    await expect(client.callRoute('account', {})).rejects.toMatchObject({ status: 401 });
    const { accessToken } = await client.callRoute('refresh', { body: session });
    expect((await new ApiClient(url, accessToken).callRoute('account', {})).user).toEqual(session.user);
  });

  test('expire sessions, which a refresh does not replace', async () => {
    const { callDevRoute, client, session } = await startSignedIn();
    await callDevRoute('expire-tokens', { scope: 'session' });
    await expect(client.callRoute('refresh', { body: session })).rejects.toMatchObject({ status: 401 });
  });

  test('make the ERP reject postings until the switch is cleared', async () => {
    const { callDevRoute, postReceipt } = await startSignedIn();
    await callDevRoute('erp/switches', { rejectPostings: true });
    await expect(postReceipt()).rejects.toThrow(ERP_REJECTION_TEXT);
    await expect(postReceipt()).rejects.toThrow(ERP_REJECTION_TEXT);
    await callDevRoute('erp/switches', { rejectPostings: false });
    expect((await postReceipt()).state).toBe('posted');
  });

  test.each([
    ['halveQuantities', ['5']],
    ['close', []],
  ])('apply the change %s to an ERP document', async (change, expectedQuantities) => {
    const { callDevRoute, erp } = await startSignedIn();
    await callDevRoute('erp/change-document', { documentId: erp.company.getDocumentId('receive', 'PO-1'), change });
    expect(erp.company.listDocuments().map(({ lines }) => lines[0].expectedQty)).toEqual(expectedQuantities);
  });

  test('reset to a company with no connection', async () => {
    const stack = await startSignedIn();
    await stack.postReceipt();
    await stack.callDevRoute('reset', { connected: false });
    expect((await signIn(stack)).session.company.connection).toBeNull();
    expect(stack.erp.company.getLedger()).toEqual([]);
  });

  test('reset the sample data relative to the chosen date', async () => {
    const { callDevRoute, erp } = await startSignedIn({ erpData: undefined });
    await callDevRoute('date', { today: '2020-06-15' });
    await callDevRoute('reset', { connected: true });
    expect(erp.company.listDocuments().map(({ dueDate }) => dueDate)).toContain('2020-06-15');
  });
});
