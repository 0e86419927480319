import type { Caller, Context } from '../context';
import { ApiError } from '../http/api-error';
import { createSessionExpiredError } from './sessions';
import type { TokenService } from './token-service';

export function readSessionId(tokens: TokenService, authorizationHeader = ''): string | null {
  const accessToken = /^Bearer (\S+)$/i.exec(authorizationHeader)?.[1];
  return (accessToken && tokens.access.verify(accessToken)?.sessionId) || null;
}

export function requireSupervisor({ user }: Caller): void {
  if (user.role !== 'supervisor') throw new ApiError('forbidden', 'Only a supervisor can do that.');
}

/** Reads the session on every request, so sign-out, deactivation and a change of role take effect at once. */
export async function authorizeRequest(
  { store, tokens }: Context,
  authorizationHeader: string | undefined,
  access: 'signedIn' | 'supervisor',
): Promise<Caller> {
  const sessionId = readSessionId(tokens, authorizationHeader);
  const caller = sessionId ? await store.sessions.getCaller(sessionId) : null;
  if (!caller?.user.active) throw createSessionExpiredError();
  if (access === 'supervisor') requireSupervisor(caller);
  return caller;
}
