import { describe, expect, test } from 'vitest';
import { OPERATOR, SUPERVISOR } from '../../dev/sample/accounts';
import { expectError, startTestServer } from '../test/fixture';
import { OTHER_PALLET, PALLET, TODAY } from '../test/warehouse';
import { MAX_ACTIVITY_ROWS } from './activity';
import { MAX_TRACE_STEPS } from './trace';

function postEntries({ operator, createPosting, clock }, kind, number, ...entries) {
  clock.advanceTime(1_000);
  return operator.sendPosting(createPosting(kind, number, entries));
}

/** Oat lot O1 becomes mix lot M1 and bar lot B1, which is shipped. Oat lot O2 stays in stock. */
async function startWithHistory() {
  const server = await startTestServer();
  await postEntries(server, 'receive', 'PO-3', { lotNo: 'O1', qty: '5' }, { lotNo: 'O2', qty: '5' });
  await postEntries(server, 'consumption', 'MO-1', { lotNo: 'O1' });
  await postEntries(server, 'output', 'MO-1', { lotNo: 'M1', palletId: OTHER_PALLET, qty: '5' });
  await postEntries(server, 'consumption', 'MO-2', { lotNo: 'M1' });
  await postEntries(server, 'output', 'MO-2', { lotNo: 'B1', palletId: PALLET, qty: '10' });
  await postEntries(server, 'ship', 'SO-2', { lotNo: 'B1', palletId: PALLET, qty: '10' });
  return server;
}

async function traceCode({ supervisor }, body) {
  const { own, forward, backward } = await supervisor.callRoute('trace', { body });
  const formatSteps = (steps) =>
    steps.map(({ depth, kind, documentNumber, lotNo }) => `${depth} ${kind} ${documentNumber} ${lotNo}`);
  return { own: formatSteps(own), forward: formatSteps(forward), backward: formatSteps(backward) };
}

const getActivity = ({ supervisor }, query = { from: TODAY, to: TODAY }) => supervisor.callRoute('activity', { query });

describe('the trace', () => {
  test('follows a lot forwards to the customer', async () => {
    expect(await traceCode(await startWithHistory(), { code: ' o1 ' })).toEqual({
      own: ['0 receive PO-3 O1', '0 consumption MO-1 O1'],
      forward: ['1 output MO-1 M1', '1 consumption MO-2 M1', '2 output MO-2 B1', '2 ship SO-2 B1'],
      backward: [],
    });
  });

  test('follows a pallet backwards to the vendor', async () => {
    expect(await traceCode(await startWithHistory(), { code: PALLET })).toEqual({
      own: ['0 output MO-2 B1', '0 ship SO-2 B1'],
      forward: [],
      backward: ['1 output MO-1 M1', '1 consumption MO-2 M1', '2 receive PO-3 O1', '2 consumption MO-1 O1'],
    });
  });

  test('names the partner, the ERP document and the user who scanned', async () => {
    const server = await startTestServer();
    const { erpNumbers } = await postEntries(server, 'receive', 'PO-3', {
      lotNo: 'O1',
      userId: server.supervisor.session.user.id,
    });
    const { own } = await server.supervisor.callRoute('trace', { body: { code: 'O1' } });
    expect(own).toMatchObject([{ partnerName: 'Oat Farm', erpNumbers, userName: SUPERVISOR.name }]);
  });

  test('distinguishes items that share a lot number', async () => {
    const server = await startWithHistory();
    await postEntries(server, 'receive', 'PO-2', { lotNo: 'M1' });
    expect((await traceCode(server, { code: 'O1' })).forward.join()).not.toContain('PO-2');
    expect((await traceCode(server, { code: 'M1', itemNo: 'salt' })).own).toEqual(['0 receive PO-2 M1']);
  });

  test('ends when a lot is reworked into itself', async () => {
    const server = await startWithHistory();
    const line = { itemNo: 'MIX', qty: 1 };
    server.erp.company.addRecords({ productionOrders: [{ number: 'REWORK', output: line, components: [line] }] });
    await server.saveSetup({ settings: { palletOptional: true } });
    await postEntries(server, 'consumption', 'REWORK', { lotNo: 'M1' });
    await postEntries(server, 'output', 'REWORK', { lotNo: 'M1' });
    expect((await traceCode(server, { code: 'M1' })).forward).toEqual(['1 output MO-2 B1', '1 ship SO-2 B1']);
  });

  test('says when it is cut off', async () => {
    const server = await startTestServer({ store: 'memory' });
    await postEntries(server, 'receive', 'PO-3', ...Array(MAX_TRACE_STEPS + 1).fill({ lotNo: 'O1', qty: '0.001' }));
    const { own, truncated } = await server.supervisor.callRoute('trace', { body: { code: 'O1' } });
    expect([own.length, truncated]).toEqual([MAX_TRACE_STEPS, true]);
  });
});

describe('activity', () => {
  test('counts the posted postings in the range by day and flow', async () => {
    const server = await startTestServer();
    for (const postingDate of ['2027-02-27', '2027-02-28', TODAY, TODAY]) {
      await server.operator.sendPosting(server.createPosting('receive', 'PO-1', [{}], { postingDate }));
    }
    await expectError(postEntries(server, 'receive', 'PO-1', { qty: '99' }), 'ruleBroken');
    expect((await getActivity(server, { from: '2027-02-28', to: TODAY })).counts).toEqual([
      { date: '2027-02-28', kind: 'receive', postings: 1 },
      { date: TODAY, kind: 'receive', postings: 2 },
    ]);
  });

  test('lists the short and the approval of a partial shipment', async () => {
    const server = await startTestServer();
    const shorts = [{ lineId: '10000', reason: 'damaged', userId: server.operator.session.user.id }];
    const posting = server.createPosting('ship', 'SO-1', [{ qty: '7', palletId: PALLET }], { shorts });
    const { approval } = await server.supervisor.callRoute('approve', { body: { ...posting, postingId: posting.id } });
    await server.operator.sendPosting({ ...posting, approval });
    expect(await getActivity(server)).toMatchObject({
      shorts: [{ documentNumber: 'SO-1', itemNo: 'SALT', missingQty: '3', reason: 'damaged', userName: OPERATOR.name }],
      approvals: [{ documentNumber: 'SO-1', userName: OPERATOR.name, approverName: SUPERVISOR.name }],
    });
  });

  test('lists typed entries only', async () => {
    const server = await startTestServer();
    await postEntries(server, 'receive', 'PO-3', { lotNo: 'SCANNED' }, { lotNo: 'TYPED', typed: true });
    expect(await getActivity(server)).toMatchObject({
      typed: [{ lotNo: 'TYPED' }],
      shorts: [],
      approvals: [],
      truncated: false,
    });
  });

  test('says when a list is cut off', async () => {
    const server = await startTestServer();
    await postEntries(server, 'receive', 'PO-1', ...Array(MAX_ACTIVITY_ROWS + 1).fill({ typed: true, qty: '0.001' }));
    const { typed, truncated } = await getActivity(server);
    expect([typed.length, truncated]).toEqual([MAX_ACTIVITY_ROWS, true]);
  });
});
