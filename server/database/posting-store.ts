import { and, arrayOverlaps, between, count, desc, eq, getTableColumns, isNotNull, sql } from 'drizzle-orm';
import type { PostingStore } from '../postings/posting-store';
import type { DateRange } from '../reports/movement-store';
import { getFirstRow, type Database } from './queries';
import { postings, postingVoids } from './schema';

const { payload: payloadColumn, ...recordColumns } = getTableColumns(postings);

/** A literal, so that the planner can use the partial index. */
const IS_OPEN = sql`${postings.openAttemptCount} > 0`;

const matchKey = (table: typeof postings | typeof postingVoids) =>
  and(eq(table.id, sql.placeholder('id')), eq(table.companyId, sql.placeholder('companyId')));

const matchPosted = (connectionId: string, { from, to }: DateRange) =>
  and(eq(postings.connectionId, connectionId), between(postings.postingDate, from, to), eq(postings.state, 'posted'));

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

  return {
    get: (key) => getFirstRow(selectPosting.execute({ ...key })),

    getPayload: async (key) => (await selectPayload.execute({ ...key }))[0]?.payload ?? null,

    async insert(posting, payload) {
      await database.insert(postings).values({ ...posting, payload });
    },

    async update(key, change) {
      await database
        .update(postings)
        .set(change)
        .where(matchKey(postings))
        .execute({ ...key });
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

    listOpenWithPallets: async (connectionId, palletIds) =>
      database
        .select()
        .from(postings)
        .where(and(IS_OPEN, eq(postings.connectionId, connectionId), arrayOverlaps(postings.palletIds, palletIds))),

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
        .where(matchPosted(connectionId, range))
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
