import type { Company } from '@dockbeam/core/model/account';

export interface CompanyStore {
  get(id: string): Promise<Company | null>;
  listAll(): Promise<Company[]>;
  /** Inserts or replaces. */
  put(company: Company): Promise<void>;
}
