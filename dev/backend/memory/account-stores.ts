import { randomUUID } from 'node:crypto';
import type { Company } from '@dockbeam/core/model/account';
import type { SessionRecord, SessionStore, SignInFailureStore } from '../../../server/auth/auth-stores';
import type { CompanyStore, FormerSettings } from '../../../server/company/company-store';
import type { UserRecord, UserStore } from '../../../server/users/user-store';
import type { OpenTable } from './table';

export function createCompanyStore(openTable: OpenTable): CompanyStore {
  const companies = openTable<Company>('companies');
  const formerSettings = openTable<FormerSettings>('formerSettings');
  return {
    get: async (id) => companies.getRow(id),
    listAll: async () => companies.listRows(),
    put: async (company) => companies.putRow(company.id, company),
    insertFormerSettings: async (record) => formerSettings.putRow(`${record.connectionId}:${record.revision}`, record),
    listFormerSettings: async (connectionId, replacedAfter) =>
      formerSettings
        .listRows((row) => row.connectionId === connectionId && row.replacedAt > replacedAfter)
        .sort((a, b) => a.revision - b.revision),
  };
}

export function createUserStore(openTable: OpenTable): UserStore {
  const users = openTable<UserRecord>('users');
  const listByCompany = (companyId: string) => users.listRows((user) => user.companyId === companyId);
  const findByEmail = (email: string) => users.listRows((user) => user.email === email)[0] ?? null;
  return {
    get: async (companyId, id) => listByCompany(companyId).find((user) => user.id === id) ?? null,
    getMany: async (companyId, ids) => listByCompany(companyId).filter(({ id }) => ids.includes(id)),
    findByEmail: async (email) => findByEmail(email),
    findByBadge: async (companyId, hash) => listByCompany(companyId).find((user) => user.badgeHash === hash) ?? null,
    listByCompany: async (companyId) => listByCompany(companyId),
    async insert(user) {
      if (findByEmail(user.email)) return false;
      users.putRow(user.id, user);
      return true;
    },
    update: async (id, change) => users.updateRow(id, change),
  };
}

export function createSessionStore(openTable: OpenTable): SessionStore {
  const sessions = openTable<SessionRecord>('sessions');
  return {
    get: async (id) => sessions.getRow(id),
    async getCaller(id) {
      const session = sessions.getRow(id);
      const user = session && openTable<UserRecord>('users').getRow(session.userId);
      const company = user && openTable<Company>('companies').getRow(user.companyId);
      return user && company && { user, company };
    },
    insert: async (session) => sessions.putRow(session.id, session),
    update: async (session) => sessions.updateRow(session.id, session),
    delete: async (id) => sessions.putRow(id, null),
    deleteByUser: async (userId) => sessions.deleteRows((session) => session.userId === userId),
    deleteExpired: async (now) => sessions.deleteRows(({ expiresAt }) => expiresAt <= now),
  };
}

export function createSignInFailureStore(openTable: OpenTable): SignInFailureStore {
  const failures = openTable<{ emailHash: string; expiresAt: Date }>('signInFailures');
  return {
    insert: async (emailHash, expiresAt) => failures.putRow(randomUUID(), { emailHash, expiresAt }),
    countUnexpired: async (emailHash, now) =>
      failures.listRows((failure) => failure.emailHash === emailHash && failure.expiresAt > now).length,
    deleteByEmail: async (emailHash) => failures.deleteRows((failure) => failure.emailHash === emailHash),
    deleteExpired: async (now) => failures.deleteRows(({ expiresAt }) => expiresAt <= now),
  };
}
