import { DAY_MS } from '@dockbeam/core/dates';
import { describe, expect, test } from 'vitest';
import { OPERATOR, SUPERVISOR } from '../../dev/sample/accounts';
import { expectError, signIn, startTestServer, TestClient } from '../test/fixture';
import { MINUTE_MS } from '../time';

const refreshTokens = ({ anonymous }, { refreshToken }) => anonymous.callRoute('refresh', { body: { refreshToken } });
const getAccount = ({ url }, { accessToken }) => new TestClient(url, accessToken).callRoute('account');

async function failSignIns({ url }, email, count) {
  const attempts = Array.from({ length: count }, () => signIn(url, { email, password: 'wrong' }));
  await Promise.all(attempts.map((attempt) => expectError(attempt, 'wrongCredentials')));
}

async function expectSessionEnded(server, tokens) {
  await expectError(getAccount(server, tokens), 'sessionExpired');
  await expectError(refreshTokens(server, tokens), 'sessionExpired');
}

describe('sign-in', () => {
  test('ignores case and outer spaces in the address', async () => {
    const { url } = await startTestServer();
    const { session } = await signIn(url, { ...OPERATOR, email: ` ${OPERATOR.email.toUpperCase()} ` });
    expect(session.user).toMatchObject({ email: OPERATOR.email, role: 'operator', companyId: session.company.id });
  });

  test.each([OPERATOR.email, 'nobody@dockbeam.test'])(
    'answers a wrong password for %s with the same 401',
    async (email) => {
      const { url } = await startTestServer();
      const expected = { status: 401, code: 'wrongCredentials', message: 'Email or password incorrect' };
      await expect(signIn(url, { email, password: 'wrong' })).rejects.toMatchObject(expected);
    },
  );

  test.each([OPERATOR.email, 'nobody@dockbeam.test'])(
    'throttles %s after ten failures, on every instance',
    async (email) => {
      const server = await startTestServer();
      const { client } = await server.startSecondInstance();
      await failSignIns(server, email, 10);
      await expectError(signIn(client.serverUrl, { ...OPERATOR, email }), 'tooManyRequests');
    },
  );

  test('admits other accounts from the address of a throttled one', async () => {
    const server = await startTestServer();
    await failSignIns(server, OPERATOR.email, 10);
    expect((await signIn(server.url, SUPERVISOR)).session.user.email).toBe(SUPERVISOR.email);
  });

  test('lifts the throttle after five minutes', async () => {
    const server = await startTestServer();
    await failSignIns(server, OPERATOR.email, 10);
    server.clock.advanceTime(5 * MINUTE_MS);
    expect((await signIn(server.url, OPERATOR)).session.user.email).toBe(OPERATOR.email);
  });
});

describe('tokens', () => {
  test('an access token expires after 15 minutes, and a refresh replaces it', async () => {
    const server = await startTestServer();
    server.clock.advanceTime(15 * MINUTE_MS);
    await expectError(getAccount(server, server.operator), 'sessionExpired');
    const tokens = await refreshTokens(server, server.operator.session);
    expect((await getAccount(server, tokens)).user.email).toBe(OPERATOR.email);
  });

  test('a refresh token stops working once its successor is used', async () => {
    const server = await startTestServer();
    await refreshTokens(server, await refreshTokens(server, server.operator.session));
    await expectError(refreshTokens(server, server.operator.session), 'sessionExpired');
  });

  test('a lost refresh reply does not end the session', async () => {
    const server = await startTestServer();
    server.controls.failNextCall({ type: 'dropReply' });
    await expect(refreshTokens(server, server.operator.session)).rejects.toThrow(TypeError);
    server.clock.advanceTime(DAY_MS);
    const tokens = await refreshTokens(server, server.operator.session);
    expect((await getAccount(server, tokens)).user.email).toBe(OPERATOR.email);
  });

  test('a delayed duplicate refresh does not invalidate the token that the device holds', async () => {
    const server = await startTestServer();
    const heldTokens = await refreshTokens(server, server.operator.session);
    await refreshTokens(server, server.operator.session);
    expect((await getAccount(server, await refreshTokens(server, heldTokens))).user.email).toBe(OPERATOR.email);
  });

  test('a session ends after 30 days without a refresh', async () => {
    const server = await startTestServer();
    server.clock.advanceTime(30 * DAY_MS);
    await expectSessionEnded(server, server.operator.session);
  });

  test('a device token is not an access token', async () => {
    const server = await startTestServer();
    await expectError(getAccount(server, { accessToken: server.operator.session.deviceToken }), 'sessionExpired');
  });

  test('the store holds no refresh token, password or badge code', async () => {
    const { store, operator } = await startTestServer();
    const [sessionId, refreshSecret] = operator.session.refreshToken.split('.');
    const storedText = JSON.stringify([await store.sessions.get(sessionId), await store.sessions.getCaller(sessionId)]);
    expect(storedText).toContain('$argon2id$');
    for (const secret of [refreshSecret, OPERATOR.password, OPERATOR.badge]) expect(storedText).not.toContain(secret);
  });
});

describe('access ends at once', () => {
  test('after sign-out', async () => {
    const server = await startTestServer();
    await server.anonymous.callRoute('logout', { body: server.operator.session });
    await expectSessionEnded(server, server.operator.session);
  });

  test('after a password change, except for the tokens that it returns', async () => {
    const server = await startTestServer();
    const body = { currentPassword: OPERATOR.password, newPassword: 'a-new-password' };
    const tokens = await server.operator.callRoute('changePassword', { body });
    await expectSessionEnded(server, server.operator.session);
    await expectError(signIn(server.url, OPERATOR), 'wrongCredentials');
    expect((await getAccount(server, tokens)).user.email).toBe(OPERATOR.email);
  });

  test.each([{ active: false }, { password: 'set-by-supervisor' }])('after a supervisor sets %o', async (body) => {
    const server = await startTestServer();
    await server.supervisor.callRoute('updateUser', { params: server.operator.session.user, body });
    await expectSessionEnded(server, server.operator.session);
    await expectError(signIn(server.url, OPERATOR), 'wrongCredentials');
  });
});

test('a password change needs the current password', async () => {
  const { operator } = await startTestServer();
  const body = { currentPassword: 'wrong', newPassword: 'a-new-password' };
  await expectError(operator.callRoute('changePassword', { body }), 'wrongPassword');
});
