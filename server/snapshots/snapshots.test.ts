import { describe, expect, test, vi } from 'vitest';
import { expectError, startTestServer } from '../test/fixture';
import { MAX_PALLET_RECORDS, MIN_TOMBSTONES_TO_COMPACT } from './merge-location';
import { appendRecords, getSnapshotLockKey, serializeUpdate } from './records';
import { LEASE_TIMEOUT_MS, REFRESH_WAIT_MS, SNAPSHOT_MAX_AGE_MS } from './refresh';

const countLocationReads = ({ erp }) => erp.getRequestCounts().locationRecords;
const getSaltQty = ({ stock }) => stock.find(({ key }) => key === 'SALT').value.lots[0].qty;

async function addRecords({ store, clock }, count, createUpdate) {
  const [snapshot] = await store.snapshots.listAll();
  const updates = Array.from({ length: count }, (_, index) => serializeUpdate(createUpdate(`key-${index}`)));
  await store.runTransaction(getSnapshotLockKey(snapshot), (transaction) =>
    appendRecords(transaction, clock, snapshot, updates),
  );
  return snapshot;
}

describe('a refresh', () => {
  test('is shared by concurrent requests on two instances', async () => {
    const server = await startTestServer();
    const clients = [server.operator, (await server.startSecondInstance()).client];
    const replies = await Promise.all(Array.from({ length: 20 }, (_, index) => clients[index % 2].listDocuments()));
    expect(new Set(replies.map(getSaltQty))).toEqual(new Set(['100']));
    expect(countLocationReads(server)).toBe(1);
  });

  test.each([
    [SNAPSHOT_MAX_AGE_MS - 1, 1],
    [SNAPSHOT_MAX_AGE_MS, 2],
    [-SNAPSHOT_MAX_AGE_MS, 2],
  ])('after the clock moves by %i ms makes %i ERP reads in total', async (durationMs, expectedCount) => {
    const server = await startTestServer();
    await server.operator.listDocuments();
    server.clock.advanceTime(durationMs);
    await server.operator.listDocuments();
    expect(countLocationReads(server)).toBe(expectedCount);
  });

  test('is not started by the request for a further page', async () => {
    const server = await startTestServer();
    await server.operator.listDocuments();
    server.clock.advanceTime(SNAPSHOT_MAX_AGE_MS);
    await server.operator.listDocuments({ continuation: 'true' });
    expect(countLocationReads(server)).toBe(1);
  });

  test('does not hold up other requests while the snapshot has only just expired', async () => {
    const { operator, supervisor, pauseErp, clock } = await startTestServer();
    await operator.listDocuments();
    clock.advanceTime(SNAPSHOT_MAX_AGE_MS);
    const slowRead = pauseErp('read', 'delayRequest');
    const refresh = operator.listDocuments();
    await slowRead.paused;
    expect((await supervisor.listDocuments()).ageMs).toBe(SNAPSHOT_MAX_AGE_MS);
    slowRead.resume();
    await refresh;
  });

  test('restores a record that the ERP changed back after a look-up had stored the change', async () => {
    const { operator, erp } = await startTestServer();
    const id = erp.company.getDocumentId('receive', 'PO-2');
    const { cursor } = await operator.listDocuments();
    erp.company.changeLine(id, '10000', { qty: 8 });
    await operator.callRoute('document', { params: { id } });
    erp.company.changeLine(id, '10000', { qty: 10 });
    const { documents } = await operator.listDocuments({ since: cursor, fresh: 'true' });
    expect(documents).toMatchObject([{ key: id, value: { lines: [{ expectedQty: '10' }] } }]);
  });

  test('takes over the lease of an instance that crashed', async () => {
    const server = await startTestServer();
    await server.operator.listDocuments();
    const [snapshot] = await server.store.snapshots.listAll();
    await server.store.snapshots.put({ ...snapshot, leasedAt: server.clock.now(), lastStartedRefresh: 2 });
    server.clock.advanceTime(LEASE_TIMEOUT_MS);
    expect((await server.operator.listDocuments({ fresh: 'true' })).ageMs).toBe(0);
  });

  test('that is slow keeps its lease while the request gets the older snapshot', async () => {
    const { operator, pauseErp, clock, store } = await startTestServer();
    await operator.listDocuments();
    void pauseErp('read', 'delayRequest').paused.then(() => clock.advanceTime(REFRESH_WAIT_MS));
    expect((await operator.listDocuments({ fresh: 'true' })).ageMs).toBe(REFRESH_WAIT_MS);
    await vi.waitFor(
      async () => expect(await store.snapshots.listAll()).toMatchObject([{ leasedAt: clock.now() }]),
      20_000,
    );
  });

  test('that fails leaves the last good snapshot, with the reason', async () => {
    const { operator, controls } = await startTestServer();
    const { documents } = await operator.listDocuments();
    controls.setErpSwitches({ unavailable: true });
    expect(await operator.listDocuments({ fresh: 'true' })).toMatchObject({ documents, erpFault: expect.any(String) });
  });

  test('that fails before there is a snapshot gives 503, not an empty list', async () => {
    const { operator, controls } = await startTestServer();
    controls.setErpSwitches({ unavailable: true });
    await expectError(operator.listDocuments(), 'erpUnavailable');
  });
});

describe('an older copy does not overwrite a newer one', () => {
  test('when a refresh was read before a posting', async () => {
    const { operator, createPosting, pauseErp } = await startTestServer();
    const slowReply = pauseErp('read', 'delayReply');
    const refresh = operator.listDocuments();
    await slowReply.paused;
    const posting = createPosting('receive', 'PO-2', [{ qty: '10' }]);
    await operator.sendPosting(posting);
    slowReply.resume();

    const changes = await refresh;
    expect(getSaltQty(changes)).toBe('110');
    expect(changes.documents.find(({ key }) => key === posting.payload.documentId).value).toBeNull();
  });

  test.each(['delayReply', 'delayRequest'])('when two postings of one item overlap (%s)', async (type) => {
    const { operator, createPosting, pauseErp } = await startTestServer();
    await operator.listDocuments();
    const slowPosting = pauseErp('post', type);
    const slowReply = operator.sendPosting(createPosting('receive', 'PO-1', [{ qty: '1' }]));
    await slowPosting.paused;
    await operator.sendPosting(createPosting('receive', 'PO-2', [{ qty: '2' }]));
    slowPosting.resume();

    expect(getSaltQty((await slowReply).changes)).toBe('103');
    expect(getSaltQty(await operator.listDocuments())).toBe('103');
  });
});

describe('growth is bounded', () => {
  test('by dropping tombstones and raising the floor', async () => {
    const server = await startTestServer();
    const firstLoad = await server.operator.listDocuments();
    await addRecords(server, MIN_TOMBSTONES_TO_COMPACT + 1, (key) => ({ type: 'documents', key, value: null }));

    const { documents, floor } = await server.operator.listDocuments({ since: firstLoad.cursor, fresh: 'true' });
    expect(documents.map(({ value }) => value)).toEqual(firstLoad.documents.map(({ value }) => value));
    expect(floor).toBeGreaterThan(firstLoad.cursor);
    expect(documents[0].version).toBeGreaterThanOrEqual(floor);
  });

  test('by dropping the least recently used pallets', async () => {
    const server = await startTestServer({ store: 'memory' });
    await server.operator.listDocuments();
    const snapshot = await addRecords(server, MAX_PALLET_RECORDS + 1, (key) => ({
      type: 'pallets',
      key,
      value: { palletId: key, uses: [] },
    }));
    await server.operator.listDocuments({ fresh: 'true' });
    const digests = await server.store.snapshots.listDigests(snapshot, 0);
    expect(digests.filter(({ hash }) => hash === null)).toMatchObject([{ key: 'key-0' }]);
  });
});
