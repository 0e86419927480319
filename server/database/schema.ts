import type { Company } from '@dockbeam/core/model/account';
import type { RecordType } from '@dockbeam/core/model/changes';
import type { DocumentKind } from '@dockbeam/core/model/document';
import type { PostingPayload } from '@dockbeam/core/model/posting';
import { sql } from 'drizzle-orm';
import { bigint, boolean, index, integer, json, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import type { PostingRecord, VoidRecord } from '../postings/posting-store';
import type { Snapshot } from '../snapshots/snapshot-store';
import type { UserRecord } from '../users/user-store';

// Quantities and the dates that devices send are stored as text, so they are returned exactly as received.
const createTimestampColumn = () => timestamp({ withTimezone: true, precision: 3 });
const createBigintColumn = () => bigint({ mode: 'number' });

export const companies = pgTable('companies', {
  id: uuid().primaryKey(),
  name: text().notNull(),
  revision: integer().notNull(),
  connection: json().$type<Company['connection']>(),
  settings: json().$type<Company['settings']>().notNull(),
});

export const formerSettings = pgTable(
  'former_settings',
  {
    connectionId: uuid().notNull(),
    revision: integer().notNull(),
    settings: json().$type<Company['settings']>().notNull(),
    replacedAt: createTimestampColumn().notNull(),
  },
  (table) => [primaryKey({ name: 'former_settings_pkey', columns: [table.connectionId, table.revision] })],
);

const createCompanyIdColumn = () =>
  uuid()
    .notNull()
    .references(() => companies.id);

export const users = pgTable('users', {
  id: uuid().primaryKey(),
  companyId: createCompanyIdColumn(),
  email: text().notNull().unique(),
  name: text().notNull(),
  role: text().$type<UserRecord['role']>().notNull(),
  locationCode: text(),
  active: boolean().notNull(),
  passwordHash: text().notNull(),
  badgeHash: text().unique('users_badge_hash_unique'),
  pinHash: text(),
  pinFailureCount: integer().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    refreshTokenHash: text().notNull(),
    previousTokenHash: text(),
    expiresAt: createTimestampColumn().notNull(),
  },
  (table) => [index('sessions_by_user').on(table.userId)],
);

export const signInFailures = pgTable(
  'sign_in_failures',
  { emailHash: text().notNull(), expiresAt: createTimestampColumn().notNull() },
  (table) => [index('sign_in_failures_by_email').on(table.emailHash)],
);

export const snapshots = pgTable(
  'snapshots',
  {
    connectionId: uuid().notNull(),
    locationCode: text().notNull(),
    version: createBigintColumn().notNull(),
    floor: createBigintColumn().notNull(),
    readAt: createTimestampColumn(),
    lastStartedRefresh: createBigintColumn().notNull(),
    lastFinishedRefresh: createBigintColumn().notNull(),
    leasedAt: createTimestampColumn(),
    failedAt: createTimestampColumn(),
    error: json().$type<Snapshot['error']>(),
  },
  (table) => [primaryKey({ name: 'snapshots_pkey', columns: [table.connectionId, table.locationCode] })],
);

export const snapshotRecords = pgTable(
  'snapshot_records',
  {
    connectionId: uuid().notNull(),
    locationCode: text().notNull(),
    type: text().$type<RecordType>().notNull(),
    key: text().notNull(),
    version: createBigintColumn().notNull(),
    hash: text(),
    size: integer().notNull(),
    value: json(),
  },
  (table) => [
    primaryKey({
      name: 'snapshot_records_pkey',
      columns: [table.key, table.type, table.connectionId, table.locationCode],
    }),
    // The condition is always true. It keeps look-ups by key off this index while a new location has no statistics.
    index('snapshot_records_by_version')
      .on(table.connectionId, table.locationCode, table.version)
      .where(sql`version > 0`),
  ],
);

export const presence = pgTable(
  'presence',
  {
    connectionId: uuid().notNull(),
    deviceId: uuid().notNull(),
    locationCode: text().notNull(),
    userName: text().notNull(),
    documentIds: json().$type<string[]>().notNull(),
    expiresAt: createTimestampColumn().notNull(),
  },
  (table) => [primaryKey({ name: 'presence_pkey', columns: [table.connectionId, table.deviceId] })],
);

export const ssccCounters = pgTable('sscc_counters', {
  gs1Prefix: text().primaryKey(),
  nextSerial: createBigintColumn().notNull(),
});

export const postings = pgTable(
  'postings',
  {
    companyId: createCompanyIdColumn(),
    id: uuid().notNull(),
    state: text().$type<PostingRecord['state']>().notNull(),
    connectionId: uuid().notNull(),
    connection: json().$type<PostingRecord['connection']>().notNull(),
    documentId: text().notNull(),
    documentNumber: text().notNull(),
    kind: text().$type<DocumentKind>().notNull(),
    locationCode: text().notNull(),
    partnerName: text().notNull(),
    deviceId: uuid().notNull(),
    createdAt: text().notNull(),
    postingDate: text().notNull(),
    authorId: uuid().notNull(),
    authorName: text().notNull(),
    authorEmail: text().notNull(),
    approverName: text(),
    entryCount: integer().notNull(),
    palletIds: text().array().notNull(),
    shorts: json().$type<PostingRecord['shorts']>(),
    openAttemptCount: integer().notNull(),
    sentAt: createTimestampColumn(),
    checkedAt: createTimestampColumn(),
    updatedAt: createTimestampColumn().notNull(),
    error: json().$type<PostingRecord['error']>(),
    isStale: boolean().notNull(),
    erpNumbers: json().$type<string[]>().notNull(),
    payloadHash: text().notNull(),
    payload: json().$type<PostingPayload>().notNull(),
  },
  (table) => [
    primaryKey({ name: 'postings_pkey', columns: [table.id, table.companyId] }),
    index('postings_by_state').on(table.state, table.companyId, table.updatedAt),
    index('postings_by_date').on(table.connectionId, table.postingDate),
    index('postings_open')
      .on(table.connectionId)
      .where(sql`open_attempt_count > 0`),
  ],
);

export const postingVoids = pgTable(
  'posting_voids',
  {
    companyId: createCompanyIdColumn(),
    id: uuid().notNull(),
    state: text().$type<VoidRecord['state']>().notNull(),
    request: json().$type<VoidRecord['request']>().notNull(),
    userName: text().notNull(),
    userEmail: text().notNull(),
    connection: json().$type<VoidRecord['connection']>(),
    erpNumbers: json().$type<string[]>().notNull(),
  },
  (table) => [primaryKey({ name: 'posting_voids_pkey', columns: [table.id, table.companyId] })],
);

export const movements = pgTable(
  'movements',
  {
    sequence: createBigintColumn().primaryKey().generatedAlwaysAsIdentity(),
    connectionId: uuid().notNull(),
    postingId: uuid().notNull(),
    postingDate: text().notNull(),
    postedAt: createTimestampColumn().notNull(),
    erpNumbers: json().$type<string[]>().notNull(),
    documentId: text().notNull(),
    documentNumber: text().notNull(),
    kind: text().$type<DocumentKind>().notNull(),
    locationCode: text().notNull(),
    lineId: text().notNull(),
    sourceNo: text().notNull(),
    partnerName: text().notNull(),
    itemNo: text().notNull(),
    itemName: text().notNull(),
    variantCode: text().notNull(),
    uom: text().notNull(),
    id: uuid().notNull(),
    binCode: text(),
    lotNo: text(),
    expiryDate: text(),
    palletId: text(),
    qty: text().notNull(),
    scannedAt: text().notNull(),
    scanDate: text().notNull(),
    userId: uuid().notNull(),
    userName: text().notNull(),
    deviceId: uuid().notNull(),
    typed: boolean().notNull(),
    perUnit: boolean().notNull(),
    splitFrom: uuid(),
  },
  (table) => [
    index('movements_by_lot')
      .on(table.lotNo, table.itemNo)
      .where(sql`lot_no is not null`),
    index('movements_by_pallet')
      .on(table.palletId)
      .where(sql`pallet_id is not null`),
    index('movements_by_source').on(table.sourceNo, table.kind),
    index('movements_by_document').on(table.documentId),
    index('movements_typed')
      .on(table.postingDate)
      .where(sql`typed`),
  ],
);
