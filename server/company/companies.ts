import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { ParsedRequest } from '@dockbeam/core/api/routes';
import { DEFAULT_SETTINGS, type Company, type ErpConnection } from '@dockbeam/core/model/account';
import { v5 as createNameBasedUuid } from 'uuid';
import type { Context } from '../context';
import { ApiError } from '../http/api-error';
import type { Store, Stores } from '../store';
import { createUser, type NewUser } from '../users/users';

type Connection = NonNullable<Company['connection']>;

const getCompanyLockKey = (companyId: string) => `company:${companyId}`;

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
  return store.runTransaction(getCompanyLockKey(company.id), async (transaction) => {
    await transaction.companies.put(company);
    const newUser: NewUser = { ...account, role: 'supervisor', locationCode: null };
    return { company, supervisor: await createUser(transaction, company.id, newUser) };
  });
}

/** Derived from its parts, so work that was left behind becomes postable again when its connection is restored. */
const deriveConnectionId = (companyId: string, { tenantId, environment, erpCompanyId }: ErpConnection) =>
  createNameBasedUuid(`${tenantId}/${environment}/${erpCompanyId}`.toLowerCase(), companyId);

/** Refuses to overwrite a save that came after `revision`, unless that stored the same values, as after a lost reply. */
export function saveCompanySetup(
  { store, clock }: Pick<Context, 'store' | 'clock'>,
  companyId: string,
  { connection, settings, revision }: ParsedRequest<'saveCompany'>['body'],
): Promise<Company> {
  const setup = { connection: { ...connection, id: deriveConnectionId(companyId, connection) }, settings };
  return store.runTransaction(getCompanyLockKey(companyId), async (transaction) => {
    const company = await requireCompany(transaction, companyId);
    if (revision !== undefined && revision !== company.revision) {
      if (isDeepStrictEqual(company, { ...company, ...setup })) return company;
      throw new ApiError('companyChanged', 'Someone else changed the setup in the meantime.');
    }
    if (company.connection) {
      await transaction.companies.insertFormerSettings({
        connectionId: company.connection.id,
        revision: company.revision,
        settings: company.settings,
        replacedAt: clock.now(),
      });
    }
    const updatedCompany = { ...company, ...setup, revision: company.revision + 1 };
    await transaction.companies.put(updatedCompany);
    return updatedCompany;
  });
}
