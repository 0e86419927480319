import { randomUUID } from 'node:crypto';
import type { Account } from '@dockbeam/core/api/auth';
import type { newUserSchema } from '@dockbeam/core/api/users';
import type { User } from '@dockbeam/core/model/account';
import type { z } from 'zod';
import { getBadgeState, NO_BADGE } from '../auth/badges';
import { hashPassword } from '../auth/passwords';
import type { Caller } from '../context';
import { hashText } from '../hash';
import { ApiError } from '../http/api-error';
import type { Store, Stores } from '../store';
import type { UserChange, UserRecord } from './user-store';

export type NewUser = z.infer<typeof newUserSchema>;

export const getUsersLockKey = (companyId: string) => `users:${companyId}`;

/** Copies each field by name, so that no hash reaches a response. */
export function toUser(record: UserRecord): User {
  const { id, email, name, role, companyId, locationCode, active } = record;
  return { id, email, name, role, companyId, locationCode, active, badge: getBadgeState(record) };
}

export const toAccount = ({ user, company }: Caller): Account => ({ user: toUser(user), company });

export async function createUser({ users }: Stores, companyId: string, newUser: NewUser): Promise<UserRecord> {
  const { email, name, role, locationCode, password } = newUser;
  const passwordHash = await hashPassword(password);
  const user = {
    id: randomUUID(),
    companyId,
    email,
    name,
    role,
    locationCode,
    active: true,
    passwordHash,
    ...NO_BADGE,
  };
  if (!(await users.insert(user))) throw new ApiError('emailTaken', 'That email address is already in use.');
  return user;
}

const isActiveSupervisor = (user: UserRecord) => user.active && user.role === 'supervisor';

/** A new password or a deactivation ends the user's sessions. */
export function updateUser(store: Store, companyId: string, userId: string, change: UserChange): Promise<UserRecord> {
  return store.runTransaction(getUsersLockKey(companyId), async ({ users, sessions, signInFailures }) => {
    const user = await users.get(companyId, userId);
    if (!user) throw new ApiError('notFound', 'There is no such user.');
    const updatedUser = { ...user, ...change };

    if (isActiveSupervisor(user) && !isActiveSupervisor(updatedUser)) {
      const supervisors = (await users.listByCompany(companyId)).filter(isActiveSupervisor);
      if (supervisors.length === 1) {
        throw new ApiError('lastSupervisor', 'The company needs at least one active supervisor.');
      }
    }
    await users.update(userId, change);
    if (change.passwordHash || !updatedUser.active) await sessions.deleteByUser(userId);
    if (change.passwordHash) await signInFailures.deleteByEmail(hashText(user.email));
    return updatedUser;
  });
}
