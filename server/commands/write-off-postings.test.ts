import { expect, test } from 'vitest';
import { SECOND_COMPANY_CONNECTION } from '../../dev/business-central/tenant';
import { expectError, startTestServer } from '../test/fixture';
import { writeOffPostings } from './write-off-postings';

async function startWithUnknownOutcome() {
  const server = await startTestServer();
  const posting = server.createPosting('receive', 'PO-1');
  server.controls.failNextErpPosting('commitThenDrop');
  await expectError(server.operator.sendPosting(posting), 'erpUnavailable');
  server.controls.setErpSwitches({ unavailable: true });
  const writeOff = (environment) => writeOffPostings(server.store, server.clock, { environment, userName: 'Ada' });
  return { ...server, posting, writeOff };
}

test('ends a posting of a former connection without returning its entries to a handheld', async () => {
  const { operator, posting, saveSetup, writeOff } = await startWithUnknownOutcome();
  await saveSetup({ connection: SECOND_COMPANY_CONNECTION });
  expect(await writeOff('sandbox')).toMatchObject([{ postingId: posting.id, itemNo: 'SALT', qty: '1' }]);
  const status = await operator.getStatus(posting);
  expect(status).toMatchObject({ state: 'replaced', byName: 'Ada' });
  expect(status.deviceId).not.toBe(posting.payload.deviceId);
});

test('leaves a posting of the current connection', async () => {
  const { store, writeOff } = await startWithUnknownOutcome();
  await writeOff('Sandbox');
  expect(await store.postings.listOpen()).toHaveLength(1);
});

test('leaves a posting of another environment', async () => {
  const { store, saveSetup, writeOff } = await startWithUnknownOutcome();
  await saveSetup({ connection: SECOND_COMPANY_CONNECTION });
  await writeOff('Production');
  expect(await store.postings.listOpen()).toHaveLength(1);
});
