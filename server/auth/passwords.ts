import { hash, verify } from '@node-rs/argon2';
import PQueue from 'p-queue';
import type { Context } from '../context';
import { hashText } from '../hash';
import { ApiError } from '../http/api-error';
import { addMs, MINUTE_MS } from '../time';
import type { UserRecord } from '../users/user-store';

const MAX_FAILURES = 10;
const FAILURE_WINDOW_MS = 5 * MINUTE_MS;

/** Leaves half of Node's thread pool to compression, so a burst of sign-ins does not delay other responses. */
const hashQueue = new PQueue({ concurrency: 2 });

/** Argon2id with the library's defaults: 19 MiB and two passes. */
export const hashPassword = (password: string) => hashQueue.add(() => hash(password));

async function checkThrottle({ store, clock }: Context, emailHash: string): Promise<void> {
  if ((await store.signInFailures.countUnexpired(emailHash, clock.now())) < MAX_FAILURES) return;
  throw new ApiError('tooManyRequests', 'Too many attempts. Wait a few minutes and try again.', FAILURE_WINDOW_MS);
}

async function matchesPassword(user: UserRecord | null, password: string): Promise<boolean> {
  if (user) return hashQueue.add(() => verify(user.passwordHash, password));
  // Takes as long as a verification, so the response time does not reveal that the account is unknown.
  await hashPassword(password);
  return false;
}

/** The active user with these credentials, or null. Throttled per `email`, whether or not it has an account. */
export async function verifyPassword(
  context: Context,
  { email, password }: { email: string; password: string },
): Promise<UserRecord | null> {
  const { store, clock } = context;
  const emailHash = hashText(email);
  await checkThrottle(context, emailHash);
  const user = await store.users.findByEmail(email);
  const isMatch = await matchesPassword(user, password);
  // Concurrent attempts all pass the first check.
  await checkThrottle(context, emailHash);

  if (isMatch && user?.active) {
    await store.signInFailures.deleteByEmail(emailHash);
    return user;
  }
  await store.signInFailures.insert(emailHash, addMs(clock.now(), FAILURE_WINDOW_MS));
  return null;
}
