import { expect, test } from 'vitest';
import { OPERATOR } from '../../dev/sample/accounts';
import { expectError, signIn, startTestServer } from '../test/fixture';

const NEW_USER = {
  email: 'ana@dockbeam.test',
  name: 'Ana',
  role: 'operator',
  locationCode: ' depot ',
  password: 'first-password',
};

test('a new user signs in and works at their own location', async () => {
  const { url, supervisor } = await startTestServer();
  await supervisor.callRoute('addUser', { body: NEW_USER });
  const { documents } = await (await signIn(url, NEW_USER)).listDocuments();
  expect(documents.map(({ value }) => value.number)).toEqual(['PO-9']);
});

test('an address can be used once, in any letter case', async () => {
  const { supervisor } = await startTestServer();
  const body = { ...NEW_USER, email: OPERATOR.email.toUpperCase() };
  await expectError(supervisor.callRoute('addUser', { body }), 'emailTaken');
});

test('a new role applies to the current session', async () => {
  const { operator, supervisor } = await startTestServer();
  await supervisor.callRoute('updateUser', { params: operator.session.user, body: { role: 'supervisor' } });
  expect((await operator.callRoute('users')).users).toHaveLength(2);
});

test.each([{ active: false }, { role: 'operator' }])('the last supervisor cannot be set to %o', async (body) => {
  const { supervisor } = await startTestServer();
  await expectError(supervisor.callRoute('updateUser', { params: supervisor.session.user, body }), 'lastSupervisor');
});

test('two supervisors who demote themselves concurrently leave one', async () => {
  const { operator, supervisor } = await startTestServer();
  await supervisor.callRoute('updateUser', { params: operator.session.user, body: { role: 'supervisor' } });
  const demoteSelf = (client) =>
    client.callRoute('updateUser', { params: client.session.user, body: { role: 'operator' } });
  const results = await Promise.allSettled([demoteSelf(operator), demoteSelf(supervisor)]);
  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});
