import { randomUUID } from 'node:crypto';
import { DEFAULT_SETTINGS } from '@dockbeam/core/model/account';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { openThrowawayStore } from '../dev/backend/dev-store';
import { readSnapshot } from './snapshots/records';
import {
  buildMovement,
  buildPosting,
  buildRecord,
  buildUser,
  COMPANY_ID,
  CONNECTION_ID,
  EARLIER,
  LATER,
} from './test/store-records';

const COMPANY = { id: COMPANY_ID, name: 'Acme', revision: 1, connection: null, settings: DEFAULT_SETTINGS };
const SCOPE = { connectionId: CONNECTION_ID, locationCode: 'MAIN' };
const OTHER_SCOPE = { ...SCOPE, locationCode: 'DEPOT' };
const MARCH = { from: '2027-03-01', to: '2027-03-31' };

const listValues = async (query, field) => (await query).map((row) => row[field]);

describe.each(['memory', 'postgres'])('the %s store', (kind) => {
  let store;
  beforeAll(async () => {
    store = await openThrowawayStore(kind);
  });
  afterAll(() => store?.close());
  beforeEach(async () => {
    await store.deleteAllData();
    await store.companies.put(COMPANY);
  });

  describe('transactions', () => {
    const incrementRevision = async ({ companies }) =>
      companies.put({ ...COMPANY, revision: (await companies.get(COMPANY_ID)).revision + 1 });

    test('with the same lock run one at a time', async () => {
      await Promise.all([1, 2, 3].map(() => store.runTransaction('lock', incrementRevision)));
      expect((await store.companies.get(COMPANY_ID)).revision).toBe(4);
    });

    test('roll back on an error', async () => {
      const error = new Error('Expected');
      const failAfterWrite = (transaction) => incrementRevision(transaction).then(() => Promise.reject(error));
      await expect(store.runTransaction('lock', failAfterWrite)).rejects.toBe(error);
      expect(await store.companies.listAll()).toEqual([COMPANY]);
    });
  });

  test("former settings list a connection's recent revisions in order", async () => {
    const record = { connectionId: CONNECTION_ID, settings: DEFAULT_SETTINGS, replacedAt: LATER };
    const changes = [
      { revision: 3 },
      { revision: 2 },
      { revision: 1, replacedAt: EARLIER },
      { revision: 4, connectionId: randomUUID() },
    ];
    for (const change of changes) await store.companies.insertFormerSettings({ ...record, ...change });
    expect(await listValues(store.companies.listFormerSettings(CONNECTION_ID, EARLIER), 'revision')).toEqual([2, 3]);
  });

  describe('accounts', () => {
    const user = buildUser();
    const session = {
      id: randomUUID(),
      userId: user.id,
      refreshTokenHash: 'a',
      previousTokenHash: null,
      expiresAt: LATER,
    };
    beforeEach(async () => {
      await store.users.insert(user);
      await store.sessions.insert(session);
    });

    test('refuse a second user with the same address', async () => {
      expect(await store.users.insert(buildUser({ badgeHash: null }))).toBe(false);
      expect(await store.users.listByCompany(COMPANY_ID)).toEqual([user]);
    });

    test('find a user only within their company', async () => {
      const findUser = ({ users }, companyId) =>
        Promise.all([
          users.get(companyId, user.id),
          users.findByBadge(companyId, user.badgeHash),
          users.getMany(companyId, [user.id]),
        ]);
      expect(await findUser(store, COMPANY_ID)).toEqual([user, user, [user]]);
      expect(await findUser(store, randomUUID())).toEqual([null, null, []]);
    });

    test.each([{}, { name: 'Grace', badgeHash: null }])('update only the fields of %o', async (change) => {
      await store.users.update(user.id, change);
      expect(await store.sessions.getCaller(session.id)).toEqual({ user: { ...user, ...change }, company: COMPANY });
    });

    test('do not restore a deleted session by updating it', async () => {
      await store.sessions.deleteByUser(user.id);
      await store.sessions.update(session);
      expect(await store.sessions.getCaller(session.id)).toBeNull();
    });

    test('keep a session until it expires', async () => {
      await store.sessions.deleteExpired(EARLIER);
      expect(await store.sessions.get(session.id)).toEqual(session);
      await store.sessions.deleteExpired(LATER);
      expect(await store.sessions.get(session.id)).toBeNull();
    });

    test("count an address's unexpired sign-in failures", async () => {
      for (const expiresAt of [EARLIER, LATER, LATER]) await store.signInFailures.insert('a', expiresAt);
      await store.signInFailures.insert('b', LATER);
      expect(await store.signInFailures.countUnexpired('a', EARLIER)).toBe(2);
    });
  });

  describe('snapshots', () => {
    beforeEach(async () => {
      await store.snapshots.putRecords(SCOPE, [buildRecord('C', 30), buildRecord('A', 10), buildRecord('B', 20, null)]);
      await store.snapshots.putRecords(OTHER_SCOPE, [buildRecord('A', 15)]);
    });

    test('keep the largest safe version exactly', async () => {
      const snapshot = { ...(await readSnapshot(store, SCOPE)), version: Number.MAX_SAFE_INTEGER, readAt: LATER };
      await store.snapshots.put(snapshot);
      expect(await store.snapshots.get(SCOPE)).toEqual(snapshot);
    });

    test('replace a record by type and key', async () => {
      await store.snapshots.putRecords(SCOPE, [buildRecord('A', 40, { name: '"B\\' })]);
      const ids = [
        { type: 'items', key: 'A' },
        { type: 'items', key: 'A' },
        { type: 'stock', key: 'C' },
      ];
      expect(await store.snapshots.getRecords(SCOPE, ids)).toMatchObject([{ version: 40, value: { name: '"B\\' } }]);
      expect(await store.snapshots.countRecords(SCOPE, 20)).toBe(2);
    });

    test.each([
      [10, { maxRecords: 9, maxSize: 999 }, ['B', 'C']],
      [0, { maxRecords: 2, maxSize: 999 }, ['A', 'B']],
      [0, { maxRecords: 9, maxSize: 101 }, ['A', 'B']],
      [0, { maxRecords: 9, maxSize: 1 }, ['A']],
    ])('page after version %i within %o', async (afterVersion, limits, expectedKeys) => {
      const [{ json, lastVersion }] = await store.snapshots.readPage(SCOPE, afterVersion, limits);
      expect(JSON.parse(json).map(({ key }) => key)).toEqual(expectedKeys);
      expect(lastVersion).toBe(JSON.parse(json).at(-1).version);
    });

    test("renumber one location's live records in order", async () => {
      await store.snapshots.deleteTombstones(SCOPE);
      expect(await store.snapshots.renumberRecords(SCOPE, 100)).toBe(2);
      expect(await store.snapshots.listDigests(SCOPE, 0)).toMatchObject([
        { key: 'A', version: 100 },
        { key: 'C', version: 101 },
      ]);
      expect(await listValues(store.snapshots.listDigests(OTHER_SCOPE, 0), 'version')).toEqual([15]);
    });
  });

  test("presence lists each device's latest record within its connection", async () => {
    const record = { ...SCOPE, deviceId: randomUUID(), userName: 'Ada', documentIds: ['1'], expiresAt: LATER };
    for (const change of [{}, OTHER_SCOPE, { connectionId: randomUUID() }]) {
      await store.presence.put({ ...record, ...change });
    }
    expect(await store.presence.listByConnection(CONNECTION_ID)).toEqual([{ ...record, ...OTHER_SCOPE }]);
  });

  test('SSCC counters are atomic and separate for each prefix', async () => {
    const values = await Promise.all(['1111', '1111', '2222'].map((prefix) => store.ssccs.incrementCounter(prefix, 2)));
    expect(values.sort()).toEqual([2, 2, 4]);
  });

  describe('postings', () => {
    const openPosting = buildPosting({ state: 'pending', openAttemptCount: 1, palletIds: ['P1', 'P"2,}'] });
    const olderPosting = buildPosting({ approverName: 'Ada' });
    const newerPosting = buildPosting({ updatedAt: LATER });
    const payload = { version: 1 };
    beforeEach(async () => {
      for (const posting of [openPosting, olderPosting, newerPosting]) await store.postings.insert(posting, payload);
    });

    test('update a record and keep its payload', async () => {
      await store.postings.update(openPosting, { state: 'failed' });
      expect(await store.postings.get(openPosting)).toEqual({ ...openPosting, state: 'failed' });
      expect(await store.postings.getPayload(openPosting)).toEqual(payload);
    });

    test('list the latest of a state', async () => {
      expect(await store.postings.listByState(COMPANY_ID, 'posted', 1)).toEqual([newerPosting]);
    });

    test('find the open ones by pallet', async () => {
      expect(await listValues(store.postings.listOpen(), 'id')).toEqual([openPosting.id]);
      expect(await store.postings.listOpenWithPallets(CONNECTION_ID, ['P"2,}'])).toEqual([{ ...openPosting, payload }]);
      expect(await store.postings.listOpenWithPallets(CONNECTION_ID, ['P3'])).toEqual([]);
    });

    test('report on the posted ones', async () => {
      expect(await store.postings.countPostedByDay(CONNECTION_ID, MARCH)).toEqual([
        { date: MARCH.from, kind: 'receive', postings: 2 },
      ]);
      expect(await store.postings.listPostedWith('approverName', CONNECTION_ID, MARCH, 9)).toEqual([olderPosting]);
    });

    test('replace a void', async () => {
      const key = { companyId: COMPANY_ID, id: randomUUID() };
      const voidRecord = { ...key, request: {}, userName: 'Ada', userEmail: 'a', connection: null, erpNumbers: [] };
      for (const state of ['pending', 'confirmed']) await store.postings.putVoid({ ...voidRecord, state });
      expect(await store.postings.getVoid(key)).toEqual({ ...voidRecord, state: 'confirmed' });
    });
  });

  describe('movements', () => {
    test.each([
      [{ documentId: 'X' }, { documentId: 'X' }],
      [{ kind: 'ship' }, { kind: 'ship' }],
      [{ sourceNos: ['X'] }, { sourceNo: 'X' }],
      [{ itemNos: ['X', 'Y'] }, { itemNo: 'X' }],
      [{ lotNos: ['{"X\\'] }, { lotNo: '{"X\\' }],
      [{ palletIds: ['X'] }, { palletId: 'X' }],
      [{ typedBetween: MARCH }, { typed: true }],
    ])('filter by %o', async (filter, fields) => {
      const movement = buildMovement(fields);
      await store.movements.insertMany([movement, buildMovement(), { ...movement, connectionId: randomUUID() }]);
      expect(await store.movements.find(CONNECTION_ID, filter)).toEqual([movement]);
    });

    test('of pallets come oldest first', async () => {
      const movements = [MARCH.to, MARCH.from].map((postingDate) => buildMovement({ postingDate, palletId: 'P1' }));
      await store.movements.insertMany([...movements, buildMovement({ palletId: 'P2' })]);
      expect(await store.movements.listByPallets(CONNECTION_ID, ['P1'])).toEqual(movements.toReversed());
    });

    test('come newest first, by date and then by insertion', async () => {
      const dates = [MARCH.to, MARCH.from, MARCH.from];
      await store.movements.insertMany(
        dates.map((postingDate, index) => buildMovement({ postingDate, lotNo: `L${index}` })),
      );
      expect(await listValues(store.movements.find(CONNECTION_ID, {}, 2), 'lotNo')).toEqual(['L0', 'L2']);
    });
  });
});
