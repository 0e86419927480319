import { randomUUID } from 'node:crypto';
import { DEFAULT_SETTINGS, type Company, type CompanySettings, type ErpConnection } from '@dockbeam/core/model/account';
import { v5 as createNameBasedUuid } from 'uuid';
import { ApiError } from '../http/api-error';
import type { Store, Stores } from '../store';
import { createUser, type NewUser } from '../users/users';

type Connection = NonNullable<Company['connection']>;

export async function requireCompany({ companies }: Stores, companyId: string): Promise<Company> {
  const company = await companies.get(companyId);
  if (!company) throw new Error(`No company has the id ${companyId}`);
  return company;
}

export function requireConnection({ connection }: Company): Connection {
  if (!connection) throw new ApiError('noConnection', 'The company is not connected to Business Central yet.');
  return connection;
}

/** Creates a company without a connection, and its first supervisor. */
export function createCompany(store: Store, name: string, account: Pick<NewUser, 'email' | 'name' | 'password'>) {
  const company: Company = { id: randomUUID(), name, revision: 1, connection: null, settings: DEFAULT_SETTINGS };
  return store.runTransaction(`company:${company.id}`, async (transaction) => {
    await transaction.companies.put(company);
    const newUser: NewUser = { ...account, role: 'supervisor', locationCode: null };
    return { company, supervisor: await createUser(transaction, company.id, newUser) };
  });
}

/** Derived from its parts, so work that was left behind becomes postable again when its connection is restored. */
const deriveConnectionId = (companyId: string, { tenantId, environment, erpCompanyId }: ErpConnection) =>
  createNameBasedUuid(`${tenantId}/${environment}/${erpCompanyId}`.toLowerCase(), companyId);

export function saveCompanySetup(
  store: Store,
  companyId: string,
  { connection, settings }: { connection: ErpConnection; settings: CompanySettings },
): Promise<Company> {
  return store.runTransaction(`company:${companyId}`, async (transaction) => {
    const company = await requireCompany(transaction, companyId);
    const updatedCompany = {
      ...company,
      revision: company.revision + 1,
      connection: { ...connection, id: deriveConnectionId(companyId, connection) },
      settings,
    };
    await transaction.companies.put(updatedCompany);
    return updatedCompany;
  });
}
