import type { SessionStore, SignInFailureStore } from './auth/auth-stores';
import type { CompanyStore } from './company/company-store';
import type { SsccStore } from './pallets/sscc-store';
import type { PostingStore } from './postings/posting-store';
import type { PresenceStore } from './presence/presence-store';
import type { MovementStore } from './reports/movement-store';
import type { SnapshotStore } from './snapshots/snapshot-store';
import type { UserStore } from './users/user-store';

/** Stores read and write records. They hold no business rules. */
export interface Stores {
  companies: CompanyStore;
  users: UserStore;
  sessions: SessionStore;
  signInFailures: SignInFailureStore;
  snapshots: SnapshotStore;
  presence: PresenceStore;
  ssccs: SsccStore;
  postings: PostingStore;
  movements: MovementStore;
}

/** Independent single-query calls can be awaited together with `Promise.all`, and then share a round trip. */
export interface Transaction extends Stores {
  /** Waits for an exclusive lock that spans all server instances and lasts until the transaction ends. */
  acquireLock(lockKey: string): Promise<void>;
}

export interface Store extends Stores {
  /** Acquires `lockKeys` in order and runs `work` atomically. It must use only `transaction` and never call the ERP. */
  runTransaction<Result>(
    lockKeys: string | string[],
    work: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result>;
  /** Rejects if the database does not answer. */
  checkConnection(): Promise<void>;
}
