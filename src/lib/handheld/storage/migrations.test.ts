import { readFileSync } from 'node:fs';
import path from 'node:path';
import { postingPayloadSchema } from '@dockbeam/core/model/posting';
import { describe, expect, test } from 'vitest';
import { listRows, startDevice } from '../test/warehouse';
import { MIGRATIONS } from './migrations';

/** The dumps hold a signed-in user, a posted and a queued posting, an entry with a draft, and reserved SSCCs. */
function startDeviceFromDump(schemaVersion: number) {
  return startDevice(null, async (device) => {
    device.isServerReachable = false;
    await device.sql.exec(readFileSync(path.join(__dirname, `../test/schema-versions/${schemaVersion}.sql`), 'utf8'));
    const session = {
      serverUrl: 'https://dockbeam.example',
      userId: '00000000-0000-4000-8000-000000000001',
      tokens: { accessToken: 'access', refreshToken: 'refresh' },
    };
    await device.vault.write('dockbeam.session', JSON.stringify(session));
  });
}

describe.each(MIGRATIONS.map((_, index) => index + 1))('data stored at schema version %i', (schemaVersion) => {
  test('keeps the session and the preferences', async () => {
    const { status } = await startDeviceFromDump(schemaVersion);
    expect(status).toMatchObject({ account: { user: { role: 'operator' } }, preferences: { language: 'de' } });
  });

  test('keeps the unposted entry and the draft', async () => {
    const { handheld } = await startDeviceFromDump(schemaVersion);
    const { id } = await handheld.documents.findResumable();
    const work = await (await handheld.getWorkStore()).readWork(id);
    expect(work).toMatchObject({ document: { number: 'PO-3' }, captures: [{ qty: '3' }], draft: { lotNo: 'L1' } });
  });

  test('keeps the queue and the history', async () => {
    expect(await listRows(await startDeviceFromDump(schemaVersion))).toMatchObject([
      { documentNumber: 'PO-2', state: 'queued' },
      { documentNumber: 'PO-1', state: 'posted' },
    ]);
  });

  test('has a queued payload that the current API accepts', async () => {
    const { sql } = await startDeviceFromDump(schemaVersion);
    const [{ payload }] = await sql.all('SELECT payload FROM outbox', []);
    expect(postingPayloadSchema.parse(JSON.parse(payload)).entries).toMatchObject([{ qty: '2' }]);
  });

  test('keeps the catalog and the reserved SSCCs', async () => {
    const store = await (await startDeviceFromDump(schemaVersion)).handheld.getWorkStore();
    expect(store.catalog.getStock('A').lots).toMatchObject([{ qty: '10' }]);
    expect(await store.allocateSscc()).toMatch(/^\d{18}$/);
  });
});
