import type { Company, CompanySettings } from '@dockbeam/core/model/account';
import { createBadgeFields } from '../../server/auth/badges';
import { createCompany, saveCompanySetup } from '../../server/company/companies';
import type { Store } from '../../server/store';
import { systemClock } from '../../server/system-clock';
import { createUser } from '../../server/users/users';
import { STAND_IN_CONNECTION } from '../business-central/tenant';
import { OPERATOR, SUPERVISOR } from '../sample/accounts';
import { SAMPLE_COMPANY_NAME, SAMPLE_SETTINGS } from '../sample/company';

export interface SeedOptions {
  /** Overrides `SAMPLE_SETTINGS`. */
  settings?: Partial<CompanySettings>;
  /** False leaves the company without an ERP connection and with the default settings. Default: true. */
  connected?: boolean;
}

/** Creates the sample company with its supervisor and its operator. */
export async function seedSampleCompany(
  store: Store,
  { settings, connected = true }: SeedOptions = {},
): Promise<Company> {
  const { company, supervisor } = await createCompany(store, SAMPLE_COMPANY_NAME, SUPERVISOR);
  const operator = await createUser(store, company.id, { ...OPERATOR, role: 'operator', locationCode: null });
  await store.users.update(supervisor.id, createBadgeFields(SUPERVISOR.badge, SUPERVISOR.pin));
  await store.users.update(operator.id, createBadgeFields(OPERATOR.badge, OPERATOR.pin));
  if (!connected) return company;
  return saveCompanySetup({ store, clock: systemClock }, company.id, {
    connection: STAND_IN_CONNECTION,
    settings: { ...SAMPLE_SETTINGS, ...settings },
  });
}

/** The sample company's id, or null in an empty store. Rejects if the store holds any other company. */
export async function findSampleCompanyId(store: Store): Promise<string | null> {
  const sampleCompanyId = (await store.users.findByEmail(SUPERVISOR.email))?.companyId ?? null;
  const realCompany = (await store.companies.listAll()).find(({ id }) => id !== sampleCompanyId);
  if (realCompany) {
    throw new Error(
      `The database holds the real company "${realCompany.name}", so it will not be seeded. ` +
        'Point DATABASE_URL at an empty database, or unset it to use the in-memory store.',
    );
  }
  return sampleCompanyId;
}
