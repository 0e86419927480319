import { makeSscc } from '@dockbeam/core/barcode/keys';
import { expect, test } from 'vitest';
import { OPERATOR } from '../../dev/sample/accounts';
import { expectError, signIn, startTestServer } from '../test/fixture';
import { finishRestore } from './finish-restore';

test('ends every session', async () => {
  const { store, clock, operator } = await startTestServer();
  await finishRestore(store, clock, 0);
  await expectError(operator.callRoute('account'), 'sessionExpired');
});

test('skips the SSCCs that were reserved after the backup', async () => {
  const { store, clock, url } = await startTestServer();
  await finishRestore(store, clock, 500);
  const { gs1Prefix, ssccs } = await (await signIn(url, OPERATOR)).callRoute('reserveSsccs', { body: { count: 1 } });
  expect(ssccs).toEqual([makeSscc(gs1Prefix, 500)]);
});

test('skips the SSCCs of a prefix that the backup does not have', async () => {
  const { store, clock } = await startTestServer();
  await finishRestore(store, clock, 500, '9529999');
  expect(await store.ssccs.incrementCounter('9529999', 1)).toBe(501);
});

test('makes handhelds replace all their records', async () => {
  const { store, clock, url, operator } = await startTestServer();
  const firstLoad = await operator.listDocuments();
  await finishRestore(store, clock, 0);
  const { floor, documents } = await (await signIn(url, OPERATOR)).listDocuments({ since: firstLoad.cursor });
  expect(floor).toBeGreaterThan(firstLoad.cursor);
  expect(documents).toHaveLength(firstLoad.documents.length);
});
