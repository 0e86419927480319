import type { User } from '@dockbeam/core/model/account';

export interface UserRecord extends Omit<User, 'badge'> {
  passwordHash: string;
  badgeHash: string | null;
  pinHash: string | null;
  /** Consecutive wrong PINs. */
  pinFailureCount: number;
}

export type UserChange = Partial<Omit<UserRecord, 'id' | 'companyId' | 'email'>>;

export interface UserStore {
  get(companyId: string, id: string): Promise<UserRecord | null>;
  getMany(companyId: string, ids: string[]): Promise<UserRecord[]>;
  findByEmail(email: string): Promise<UserRecord | null>;
  findByBadge(companyId: string, badgeHash: string): Promise<UserRecord | null>;
  listByCompany(companyId: string): Promise<UserRecord[]>;
  /** Returns false and stores nothing if a user of any company has the same `email`. */
  insert(user: UserRecord): Promise<boolean>;
  update(id: string, change: UserChange): Promise<void>;
}
