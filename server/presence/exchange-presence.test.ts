import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { OPERATOR } from '../../dev/sample/accounts';
import { startTestServer } from '../test/fixture';
import { MINUTE_MS } from '../time';

const sendPresence = async (client, documentIds, { deviceId = randomUUID(), location = 'MAIN' } = {}) =>
  (await client.callRoute('presence', { body: { deviceId, location, documentIds } })).colleagues;

test('a device sees the other devices and not itself', async () => {
  const { operator, supervisor } = await startTestServer();
  await sendPresence(operator, ['document-1']);
  expect(await sendPresence(supervisor, ['document-2'])).toEqual([
    { documentId: 'document-1', userName: OPERATOR.name },
  ]);
});

test("a heartbeat replaces the device's earlier documents", async () => {
  const { operator, supervisor } = await startTestServer();
  const deviceId = randomUUID();
  await sendPresence(operator, ['document-1'], { deviceId });
  await sendPresence(operator, [], { deviceId });
  expect(await sendPresence(supervisor, [])).toEqual([]);
});

test('a user with one document open on two devices is listed once', async () => {
  const { operator, supervisor } = await startTestServer();
  await Promise.all([sendPresence(operator, ['document-1']), sendPresence(operator, ['document-1'])]);
  expect(await sendPresence(supervisor, [])).toHaveLength(1);
});

test('a device at another location is not listed', async () => {
  const { operator, supervisor } = await startTestServer();
  await sendPresence(operator, ['document-1'], { location: 'DEPOT' });
  expect(await sendPresence(supervisor, [])).toEqual([]);
});

test('a device that reported to another instance is listed', async () => {
  const { supervisor, startSecondInstance } = await startTestServer();
  await sendPresence(supervisor, ['document-1']);
  expect(await sendPresence((await startSecondInstance()).client, [])).toMatchObject([{ documentId: 'document-1' }]);
});

test('a silent device is dropped after two minutes', async () => {
  const { operator, supervisor, clock } = await startTestServer();
  await sendPresence(operator, ['document-1']);
  clock.advanceTime(2 * MINUTE_MS);
  expect(await sendPresence(supervisor, [])).toEqual([]);
});
