import { randomBytes, randomUUID } from 'node:crypto';
import type { Tokens } from '@dockbeam/core/api/auth';
import { DAY_MS } from '@dockbeam/core/dates';
import * as field from '@dockbeam/core/model/fields';
import type { Context } from '../context';
import { hashText } from '../hash';
import { ApiError } from '../http/api-error';
import type { Stores } from '../store';
import { addMs } from '../time';
import type { UserRecord } from '../users/user-store';
import { getUsersLockKey } from '../users/users';
import type { SessionRecord } from './auth-stores';

const SESSION_IDLE_TIMEOUT_MS = 30 * DAY_MS;

export const createSessionExpiredError = () => new ApiError('sessionExpired', 'Your session has ended. Sign in again.');

/** A refresh token is `{session id}.{secret}`. */
const parseSessionId = (refreshToken: string) => field.id.safeParse(refreshToken.split('.')[0]).data;

async function findSession({ sessions }: Stores, refreshToken: string): Promise<SessionRecord | null> {
  const sessionId = parseSessionId(refreshToken);
  const session = sessionId ? await sessions.get(sessionId) : null;
  const validHashes = [session?.refreshTokenHash, session?.previousTokenHash];
  return validHashes.includes(hashText(refreshToken)) ? session : null;
}

/** `user` is the record that the credentials were verified against. */
export function startSession({ store, tokens, clock }: Context, user: UserRecord): Promise<Tokens> {
  return store.runTransaction(getUsersLockKey(user.companyId), async ({ users, sessions }) => {
    // A password change or deactivation during the verification must end this session too.
    const currentUser = await users.get(user.companyId, user.id);
    if (!currentUser?.active || currentUser.passwordHash !== user.passwordHash) throw createSessionExpiredError();

    const sessionId = randomUUID();
    const refreshToken = `${sessionId}.${randomBytes(32).toString('hex')}`;
    await sessions.insert({
      id: sessionId,
      userId: user.id,
      refreshTokenHash: hashText(refreshToken),
      previousTokenHash: null,
      expiresAt: addMs(clock.now(), SESSION_IDLE_TIMEOUT_MS),
    });
    return { accessToken: tokens.access.sign({ sessionId }), refreshToken };
  });
}

/** The successor is derived from `refreshToken`, so a repeated or delayed request yields the same one. */
export function rotateTokens({ store, tokens, clock }: Context, refreshToken: string): Promise<Tokens> {
  return store.runTransaction(`session:${parseSessionId(refreshToken)}`, async (transaction) => {
    const session = await findSession(transaction, refreshToken);
    if (!session || session.expiresAt <= clock.now()) throw createSessionExpiredError();

    const nextRefreshToken = `${session.id}.${tokens.deriveSecret(refreshToken)}`;
    await transaction.sessions.update({
      ...session,
      refreshTokenHash: hashText(nextRefreshToken),
      previousTokenHash: hashText(refreshToken),
      expiresAt: addMs(clock.now(), SESSION_IDLE_TIMEOUT_MS),
    });
    return { accessToken: tokens.access.sign({ sessionId: session.id }), refreshToken: nextRefreshToken };
  });
}

export async function endSession({ store }: Context, refreshToken: string): Promise<void> {
  const session = await findSession(store, refreshToken);
  if (session) await store.sessions.delete(session.id);
}
