import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { OPERATOR, SUPERVISOR } from '../../dev/sample/accounts';
import { expectError, OTHER_COMPANY_SUPERVISOR, startTestServer } from '../test/fixture';

async function approvePosting(client, { id, payload }, credentials?) {
  return { id, payload, ...(await client.callRoute('approve', { body: { postingId: id, payload, credentials } })) };
}

test("the sender's role does not approve a partial shipment", async () => {
  const { supervisor, createPosting } = await startTestServer({ settings: { palletOptional: true } });
  await expectError(supervisor.sendPosting(createPosting('ship', 'SO-1')), 'approvalRequired');
});

test.each([
  ['password', { email: SUPERVISOR.email, password: SUPERVISOR.password }],
  ['badge', { badge: SUPERVISOR.badge, pin: SUPERVISOR.pin }],
])("a supervisor approves by %s on an operator's device", async (_title, credentials) => {
  const { operator, createPosting } = await startTestServer({ settings: { palletOptional: true } });
  const posting = await approvePosting(operator, createPosting('ship', 'SO-1'), credentials);
  expect(posting.approverName).toBe(SUPERVISOR.name);
  expect((await operator.sendPosting(posting)).state).toBe('posted');
});

test.each([
  ['no credentials', undefined, 'forbidden'],
  ["an operator's credentials", OPERATOR, 'approverRefused'],
  ['a wrong password', { email: SUPERVISOR.email, password: 'wrong' }, 'approverRefused'],
  ["another company's supervisor", OTHER_COMPANY_SUPERVISOR, 'approverRefused'],
])('an operator gets no approval with %s', async (_title, credentials, expectedCode) => {
  const { operator, createPosting, signInToOtherCompany } = await startTestServer();
  await signInToOtherCompany();
  await expectError(approvePosting(operator, createPosting('ship', 'SO-1'), credentials), expectedCode);
});

test('an approval covers only its own id and payload', async () => {
  const { operator, supervisor, createPosting } = await startTestServer({ settings: { palletOptional: true } });
  const posting = await approvePosting(supervisor, createPosting('ship', 'SO-1'));
  const otherPayload = createPosting('ship', 'SO-1', [{ qty: '2' }]).payload;
  await expectError(operator.sendPosting({ ...posting, id: randomUUID() }), 'approvalRequired');
  await expectError(operator.sendPosting({ ...posting, payload: otherPayload }), 'approvalRequired');
});

test('a retry from another device keeps the approval', async () => {
  const { operator, supervisor, createPosting, erp } = await startTestServer({ settings: { palletOptional: true } });
  const posting = await approvePosting(supervisor, createPosting('ship', 'SO-1'));
  void erp.injectFault('post', { type: 'reject', message: 'Customer is blocked.' });
  await expectError(operator.sendPosting(posting), 'erpRejected');
  expect((await supervisor.callRoute('retryPosting', { params: posting, body: {} })).state).toBe('posted');
});
