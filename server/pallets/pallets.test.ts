import { isSscc, ssccCapacity } from '@dockbeam/core/barcode/keys';
import { describe, expect, test } from 'vitest';
import { OPERATOR } from '../../dev/sample/accounts';
import { expectError, startTestServer } from '../test/fixture';
import { PALLET } from '../test/warehouse';

const createOutput = ({ createPosting }, number) =>
  createPosting('output', number, [{ lotNo: 'L1', palletId: PALLET }]);
const reserveSsccs = async (client, count) => (await client.callRoute('reserveSsccs', { body: { count } })).ssccs;

describe('a pallet', () => {
  test('label is booked once per document', async () => {
    const { operator, createPosting } = await startTestServer();
    await operator.sendPosting(createPosting('receive', 'PO-1', [{ palletId: PALLET }]));
    await expect(operator.sendPosting(createPosting('receive', 'PO-1', [{ palletId: PALLET }]))).rejects.toMatchObject({
      code: 'palletTaken',
      message: `Pallet ${PALLET} was already recorded on PO-1 by ${OPERATOR.name}.`,
    });
  });

  test('goes to one of two Output documents that race on two instances', async () => {
    const server = await startTestServer();
    const { client } = await server.startSecondInstance();
    const results = await Promise.allSettled([
      server.operator.sendPosting(createOutput(server, 'MO-1')),
      client.sendPosting(createOutput(server, 'MO-2')),
    ]);
    expect(results.flatMap((result) => result.reason?.code ?? [])).toEqual(['palletTaken']);
    expect(server.erp.company.getLedger()).toHaveLength(1);
  });

  test('is claimed by a posting with an unknown outcome until it is voided', async () => {
    const server = await startTestServer();
    const [first, second] = [createOutput(server, 'MO-1'), createOutput(server, 'MO-2')];
    void server.erp.injectFault('post', { type: 'dropRequest' });
    await expectError(server.operator.sendPosting(first), 'erpUnavailable');
    await expectError(server.operator.sendPosting(second), 'palletTaken');

    await server.supervisor.callRoute('voidPosting', {
      params: first,
      body: { ...first.payload, outcome: 'discarded' },
    });
    expect((await server.operator.sendPosting(second)).state).toBe('posted');
  });

  test('is released by a rejected posting', async () => {
    const server = await startTestServer();
    void server.erp.injectFault('post', { type: 'reject', message: 'No.' });
    await expectError(server.operator.sendPosting(createOutput(server, 'MO-1')), 'erpRejected');
    expect((await server.operator.sendPosting(createOutput(server, 'MO-2'))).state).toBe('posted');
  });

  test('record reaches other handhelds with their refresh', async () => {
    const server = await startTestServer();
    await server.operator.sendPosting(createOutput(server, 'MO-1'));
    expect((await server.supervisor.listDocuments({ fresh: 'true' })).pallets).toMatchObject([
      { key: PALLET, value: { uses: [{ documentNumber: 'MO-1', itemNo: 'MIX', lotNo: 'L1', qty: '1' }] } },
    ]);
  });
});

describe('SSCC reservation', () => {
  test('never repeats an SSCC across instances and companies', async () => {
    const server = await startTestServer();
    const clients = [server.operator, (await server.startSecondInstance()).client, await server.signInToOtherCompany()];
    const ssccs = (await Promise.all(clients.map((client) => reserveSsccs(client, 200)))).flat();
    expect(new Set(ssccs.filter(isSscc)).size).toBe(600);
  });

  test('needs a GS1 prefix', async () => {
    const { operator } = await startTestServer({ settings: { gs1Prefix: null } });
    await expectError(reserveSsccs(operator, 1), 'noGs1Prefix');
  });

  test("reserves the prefix's last SSCCs and then refuses", async () => {
    const gs1Prefix = '952123456789';
    const { operator, store } = await startTestServer({ settings: { gs1Prefix } });
    await store.ssccs.incrementCounter(gs1Prefix, ssccCapacity(gs1Prefix) - 3);
    expect(await reserveSsccs(operator, 10)).toHaveLength(3);
    await expectError(reserveSsccs(operator, 1), 'ssccExhausted');
  });
});
