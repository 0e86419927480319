import type { Company, CompanySettings } from '@dockbeam/core/model/account';

/** The settings of a company's earlier `revision`, which applied to work under `connectionId` until `replacedAt`. */
export interface FormerSettings {
  connectionId: string;
  revision: number;
  settings: CompanySettings;
  replacedAt: Date;
}

export interface CompanyStore {
  get(id: string): Promise<Company | null>;
  listAll(): Promise<Company[]>;
  /** Inserts or replaces. */
  put(company: Company): Promise<void>;
  insertFormerSettings(record: FormerSettings): Promise<void>;
  /** In ascending order of `revision`. */
  listFormerSettings(connectionId: string, replacedAfter: Date): Promise<FormerSettings[]>;
}
