import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { SessionStore, SignInFailureStore } from '../auth/auth-stores';
import type { CompanyStore } from '../company/company-store';
import type { UserStore } from '../users/user-store';
import { equalsAny, getFirstRow, type Database } from './queries';
import { companies, formerSettings, sessions, signInFailures, users } from './schema';

export function createCompanyStore(database: Database): CompanyStore {
  const selectFormerSettings = database
    .select()
    .from(formerSettings)
    .where(
      and(
        eq(formerSettings.connectionId, sql.placeholder('connectionId')),
        gt(formerSettings.replacedAt, sql.placeholder('replacedAfter')),
      ),
    )
    .orderBy(formerSettings.revision)
    .prepare('select_former_settings');

  return {
    get: (id) => getFirstRow(database.select().from(companies).where(eq(companies.id, id))),
    listAll: async () => database.select().from(companies),
    async put(company) {
      await database.insert(companies).values(company).onConflictDoUpdate({ target: companies.id, set: company });
    },
    async insertFormerSettings(record) {
      await database.insert(formerSettings).values(record);
    },
    listFormerSettings: (connectionId, replacedAfter) => selectFormerSettings.execute({ connectionId, replacedAfter }),
  };
}

export function createUserStore(database: Database): UserStore {
  const selectUsers = () => database.select().from(users);
  const selectByIds = selectUsers()
    .where(and(eq(users.companyId, sql.placeholder('companyId')), equalsAny(users.id, sql.placeholder('ids'))))
    .prepare('select_users');

  return {
    get: (companyId, id) => getFirstRow(selectUsers().where(and(eq(users.companyId, companyId), eq(users.id, id)))),
    getMany: (companyId, ids) => selectByIds.execute({ companyId, ids }),
    findByEmail: (email) => getFirstRow(selectUsers().where(eq(users.email, email))),
    findByBadge: (companyId, badgeHash) =>
      getFirstRow(selectUsers().where(and(eq(users.companyId, companyId), eq(users.badgeHash, badgeHash)))),
    listByCompany: async (companyId) => selectUsers().where(eq(users.companyId, companyId)),
    async insert(user) {
      const { rowCount } = await database.insert(users).values(user).onConflictDoNothing({ target: users.email });
      return rowCount === 1;
    },
    async update(id, change) {
      if (Object.keys(change).length > 0) await database.update(users).set(change).where(eq(users.id, id));
    },
  };
}

export function createSessionStore(database: Database): SessionStore {
  const selectCaller = database
    .select({ user: users, company: companies })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .innerJoin(companies, eq(companies.id, users.companyId))
    .where(eq(sessions.id, sql.placeholder('id')))
    .prepare('select_caller');

  return {
    get: (id) => getFirstRow(database.select().from(sessions).where(eq(sessions.id, id))),
    getCaller: (id) => getFirstRow(selectCaller.execute({ id })),
    async insert(session) {
      await database.insert(sessions).values(session);
    },
    async update({ id, ...values }) {
      await database.update(sessions).set(values).where(eq(sessions.id, id));
    },
    async delete(id) {
      await database.delete(sessions).where(eq(sessions.id, id));
    },
    async deleteByUser(userId) {
      await database.delete(sessions).where(eq(sessions.userId, userId));
    },
    async deleteExpired(now) {
      await database.delete(sessions).where(lte(sessions.expiresAt, now));
    },
  };
}

export const createSignInFailureStore = (database: Database): SignInFailureStore => ({
  async insert(emailHash, expiresAt) {
    await database.insert(signInFailures).values({ emailHash, expiresAt });
  },
  countUnexpired: async (emailHash, now) =>
    database.$count(signInFailures, and(eq(signInFailures.emailHash, emailHash), gt(signInFailures.expiresAt, now))),
  async deleteByEmail(emailHash) {
    await database.delete(signInFailures).where(eq(signInFailures.emailHash, emailHash));
  },
  async deleteExpired(now) {
    await database.delete(signInFailures).where(lte(signInFailures.expiresAt, now));
  },
});
