import { and, arrayOverlaps, between, count, desc, eq, getTableColumns, gt, isNotNull, sql } from 'drizzle-orm';
import { hashText } from '../hash';
import type { PostingRecord, PostingStore } from '../postings/posting-store';
import type { DateRange } from '../reports/movement-store';
import { encodeRow, getFirstRow, toPlaceholders, type Database } from './queries';
import { postings, postingVoids } from './schema';

const postingColumns = getTableColumns(postings);
const { payload: payloadColumn, ...recordColumns } = postingColumns;

/** A literal, so that the planner can use the partial index. */
const IS_OPEN = sql`${postings.openAttemptCount} > 0`;

const matchKey = (table: typeof postings | typeof postingVoids) =>
  and(eq(table.id, sql.placeholder('id')), eq(table.companyId, sql.placeholder('companyId')));

const matchPosted = (connectionId: string, { from, to }: DateRange) =>
  and(eq(postings.connectionId, connectionId), between(postings.postingDate, from, to), eq(postings.state, 'posted'));

const prepareUpdate = (database: Database, change: Partial<PostingRecord>, fieldNames: string) =>
  database
    .update(postings)
    .set(toPlaceholders(change))
    .where(matchKey(postings))
    .prepare(`update_posting_${hashText(fieldNames).slice(0, 32)}`);

export function createPostingStore(database: Database): PostingStore {
  const selectPosting = database
    .select(recordColumns)
    .from(postings)
    .where(matchKey(postings))
    .prepare('select_posting');
  const selectPayload = database
    .select({ payload: payloadColumn })
    .from(postings)
    .where(matchKey(postings))
    .prepare('select_payload');
  const selectVoid = database.select().from(postingVoids).where(matchKey(postingVoids)).prepare('select_void');
  const selectOpenWithPallets = database
    .select()
    .from(postings)
    .where(
      and(
        IS_OPEN,
        eq(postings.connectionId, sql.placeholder('connectionId')),
        arrayOverlaps(postings.palletIds, sql.placeholder('palletIds')),
      ),
    )
    .prepare('select_open_postings_with_pallets');
  const insertPosting = database.insert(postings).values(toPlaceholders(postingColumns)).prepare('insert_posting');
  const updatesByFieldNames = new Map<string, ReturnType<typeof prepareUpdate>>();

  return {
    get: (key) => getFirstRow(selectPosting.execute({ ...key })),

    getPayload: async (key) => (await selectPayload.execute({ ...key }))[0]?.payload ?? null,

    async insert(posting, payload) {
      await insertPosting.execute(encodeRow(postingColumns, { ...posting, payload }));
    },

    async update({ companyId, id }, change) {
      const fieldNames = Object.keys(change).join();
      const statement = updatesByFieldNames.get(fieldNames) ?? prepareUpdate(database, change, fieldNames);
      updatesByFieldNames.set(fieldNames, statement);
      await statement.execute({ ...encodeRow(postingColumns, change), companyId, id });
    },

    listByState: async (companyId, state, limit) =>
      database
        .select(recordColumns)
        .from(postings)
        .where(and(eq(postings.companyId, companyId), eq(postings.state, state)))
        .orderBy(desc(postings.updatedAt))
        .limit(limit),

    listOpen: async () =>
      database.select({ companyId: postings.companyId, id: postings.id }).from(postings).where(IS_OPEN),

    listOpenWithPallets: (connectionId, palletIds) => selectOpenWithPallets.execute({ connectionId, palletIds }),

    listPostedWith: async (field, connectionId, range, limit) =>
      database
        .select(recordColumns)
        .from(postings)
        .where(and(matchPosted(connectionId, range), isNotNull(postings[field])))
        .orderBy(desc(postings.postingDate), desc(postings.updatedAt))
        .limit(limit),

    countPostedByDay: async (connectionId, range) =>
      database
        .select({ date: postings.postingDate, kind: postings.kind, postings: count() })
        .from(postings)
        .where(and(matchPosted(connectionId, range), gt(postings.entryCount, 0)))
        .groupBy(postings.postingDate, postings.kind)
        .orderBy(postings.postingDate, postings.kind),

    getVoid: (key) => getFirstRow(selectVoid.execute({ ...key })),

    async putVoid(voidRecord) {
      await database
        .insert(postingVoids)
        .values(voidRecord)
        .onConflictDoUpdate({ target: [postingVoids.id, postingVoids.companyId], set: voidRecord });
    },
  };
}
