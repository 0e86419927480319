import { randomBytes } from 'node:crypto';
import type { userRoutes } from '@dockbeam/core/api/users';
import { BADGE_SECRET_BYTES, makeBadgeCode } from '@dockbeam/core/barcode/own-codes';
import { createBadgeFields, NO_BADGE } from '../auth/badges';
import { hashPassword } from '../auth/passwords';
import type { Handlers } from '../http/handler';
import { createUser, toUser, updateUser } from './users';

export const userHandlers: Handlers<keyof typeof userRoutes> = {
  async users({ store, company }) {
    const users = await store.users.listByCompany(company.id);
    return { users: users.map(toUser).sort((a, b) => a.name.localeCompare(b.name)) };
  },

  addUser: async ({ store, company }, { body }) => toUser(await createUser(store, company.id, body)),

  async updateUser({ store, company }, { params, body: { password, ...profile } }) {
    const change = password ? { ...profile, passwordHash: await hashPassword(password) } : profile;
    return toUser(await updateUser(store, company.id, params.id, change));
  },

  async issueBadge({ store, company }, { params, body }) {
    const badge = makeBadgeCode(randomBytes(BADGE_SECRET_BYTES));
    return { badge, user: toUser(await updateUser(store, company.id, params.id, createBadgeFields(badge, body.pin))) };
  },

  revokeBadge: async ({ store, company }, { params }) =>
    toUser(await updateUser(store, company.id, params.id, NO_BADGE)),
};
