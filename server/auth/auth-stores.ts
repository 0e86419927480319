import type { Caller } from '../context';

export interface SessionRecord {
  id: string;
  userId: string;
  refreshTokenHash: string;
  /** The token that was exchanged last. It stays valid until its successor is used, in case the reply was lost. */
  previousTokenHash: string | null;
  expiresAt: Date;
}

export interface SessionStore {
  get(id: string): Promise<SessionRecord | null>;
  getCaller(id: string): Promise<Caller | null>;
  insert(session: SessionRecord): Promise<void>;
  /** Does nothing if the session has been deleted. */
  update(session: SessionRecord): Promise<void>;
  delete(id: string): Promise<void>;
  deleteByUser(userId: string): Promise<void>;
  deleteExpired(now: Date): Promise<void>;
}

/** One record for each failed sign-in. */
export interface SignInFailureStore {
  insert(emailHash: string, expiresAt: Date): Promise<void>;
  countUnexpired(emailHash: string, now: Date): Promise<number>;
  deleteByEmail(emailHash: string): Promise<void>;
  deleteExpired(now: Date): Promise<void>;
}
