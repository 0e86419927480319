import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { companySchema } from '@dockbeam/core/model/account';
import { changesSchema } from '@dockbeam/core/model/changes';
import { postingPayloadSchema } from '@dockbeam/core/model/posting';
import { expect, onTestFinished, test } from 'vitest';
import { openPostgresStore } from '../../dev/backend/dev-store';
import { createThrowawayDatabase } from '../../dev/backend/throwaway-database';
import { hashPayload } from '../postings/receive';
import { serializeUpdate, toChanges } from '../snapshots/records';
import { migrateDatabase, MIGRATIONS_DIRECTORY, runWithConnection } from './migrate';
import journal from './migrations/meta/_journal.json';

const VOIDED_POSTING_ID = '7d0c1f52-3b1e-4c8a-9f64-2a5e8b7c9d10';

async function createDatabase() {
  const database = await createThrowawayDatabase();
  onTestFinished(database.drop);
  return { url: database.url, runSql: (sql) => runWithConnection(database.url, (client) => client.query(sql)) };
}

async function migrateUpToIndex(databaseUrl, lastIndex) {
  const directory = mkdtempSync(path.join(tmpdir(), 'dockbeam-migrations-'));
  cpSync(MIGRATIONS_DIRECTORY, directory, { recursive: true });
  const entries = journal.entries.slice(0, lastIndex + 1);
  writeFileSync(path.join(directory, 'meta/_journal.json'), JSON.stringify({ ...journal, entries }));
  await migrateDatabase(databaseUrl, directory).finally(() => rmSync(directory, { recursive: true }));
}

test('instances that start together apply each migration once', async () => {
  const { url, runSql } = await createDatabase();
  await Promise.all([migrateDatabase(url), migrateDatabase(url), migrateDatabase(url)]);
  expect((await runSql('select from drizzle.__drizzle_migrations')).rowCount).toBe(journal.entries.length);
});

test('the data stored at each schema version is migrated without loss', async () => {
  const { url, runSql } = await createDatabase();
  for (const { idx: index, tag } of journal.entries) {
    await migrateUpToIndex(url, index);
    await runSql(readFileSync(path.join(__dirname, 'test', `${tag}.sql`), 'utf8'));
  }
  const store = await openPostgresStore(url);
  onTestFinished(store.close);

  const { companyId } = await store.users.findByEmail('ada@example.com');
  const company = companySchema.parse(await store.companies.get(companyId));
  const scope = { connectionId: company.connection.id, locationCode: 'MAIN' };
  const [failedPosting] = await store.postings.listByState(companyId, 'failed', 10);
  const records = await store.snapshots.getRecords(scope, await store.snapshots.listDigests(scope, 0));

  expect(hashPayload(postingPayloadSchema.parse(await store.postings.getPayload(failedPosting)))).toBe(
    failedPosting.payloadHash,
  );
  expect(await store.postings.listByState(companyId, 'posted', 10)).toMatchObject([{ erpNumbers: ['RCPT-100001'] }]);
  expect(await store.postings.getVoid({ companyId, id: VOIDED_POSTING_ID })).toMatchObject({ state: 'confirmed' });
  expect(await store.movements.find(scope.connectionId, { lotNos: ['L1'] })).toMatchObject([
    { qty: '2.5', userName: 'Ada' },
  ]);
  expect(changesSchema.parse(toChanges(scope, records)).pallets).toHaveLength(1);
  expect(records.map((record) => serializeUpdate(record).hash)).toEqual(records.map(({ hash }) => hash));
  expect(await store.ssccs.incrementCounter(company.settings.gs1Prefix, 1)).toBe(21);
  expect(await store.companies.listFormerSettings(scope.connectionId, new Date(0))).toMatchObject([
    { revision: 1, settings: company.settings },
  ]);
});
