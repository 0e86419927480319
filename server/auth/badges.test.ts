import { expect, test } from 'vitest';
import { OPERATOR } from '../../dev/sample/accounts';
import { expectError, startTestServer } from '../test/fixture';

const signInWithBadge = ({ anonymous, supervisor }, overrides = {}) =>
  anonymous.callRoute('badgeLogin', {
    body: { ...OPERATOR, deviceToken: supervisor.session.deviceToken, ...overrides },
  });

async function enterWrongPins(server, count) {
  const attempts = Array.from({ length: count }, () => signInWithBadge(server, { pin: '0000' }));
  return (await Promise.allSettled(attempts)).map((result) => result.reason.code);
}

test('a badge and PIN sign in, also when scanned with Caps Lock on', async () => {
  const server = await startTestServer();
  expect((await signInWithBadge(server, { badge: OPERATOR.badge.toLowerCase() })).user.email).toBe(OPERATOR.email);
});

test('a badge needs a device token', async () => {
  await expectError(signInWithBadge(await startTestServer(), { deviceToken: 'none' }), 'unknownDevice');
});

test("a badge does not work on another company's device", async () => {
  const server = await startTestServer();
  const { deviceToken } = (await server.signInToOtherCompany()).session;
  await expectError(signInWithBadge(server, { deviceToken }), 'wrongBadgeOrPin');
});

test('the fifth wrong PIN locks the badge, also among concurrent attempts', async () => {
  const server = await startTestServer();
  const codes = await enterWrongPins(server, 12);
  expect(codes.filter((code) => code === 'wrongBadgeOrPin')).toHaveLength(4);
  await expectError(signInWithBadge(server), 'badgeLocked');
  expect((await server.operator.callRoute('account')).user.badge).toBe('locked');
});

test('the right PIN resets the failure count', async () => {
  const server = await startTestServer();
  await enterWrongPins(server, 4);
  await signInWithBadge(server);
  expect(await enterWrongPins(server, 4)).not.toContain('badgeLocked');
});

test('a new badge replaces a locked one', async () => {
  const server = await startTestServer();
  await enterWrongPins(server, 5);
  const request = { params: server.operator.session.user, body: { pin: '9911' } };
  const { badge } = await server.supervisor.callRoute('issueBadge', request);
  expect((await signInWithBadge(server, { badge, pin: '9911' })).user.badge).toBe('active');
  await expectError(signInWithBadge(server), 'wrongBadgeOrPin');
});

test('a revoked badge does not sign in', async () => {
  const server = await startTestServer();
  await server.supervisor.callRoute('revokeBadge', { params: server.operator.session.user });
  await expectError(signInWithBadge(server), 'wrongBadgeOrPin');
});

test("a deactivated user's badge does not sign in", async () => {
  const server = await startTestServer();
  await server.supervisor.callRoute('updateUser', { params: server.operator.session.user, body: { active: false } });
  await expectError(signInWithBadge(server), 'wrongBadgeOrPin');
});
