import type { INetworkModule } from '@azure/msal-node';
import type { Clock } from '@dockbeam/core/clock';
import { z } from 'zod';
import type { ErpGateway } from '../erp/erp';
import { BusinessCentralCompany } from './company';
import { ODataClient } from './odata-client';
import { createTokenSource, type EntraCredentials } from './tokens';
import { COMPANIES_PATH } from './urls';

export interface BusinessCentralOptions {
  credentials: EntraCredentials;
  clock: Clock;
  /** How long a posting or a look-up may take. */
  timeoutMs?: number;
  apiUrl?: string;
  /** Carries msal's requests in place of its own HTTP client. */
  networkClient?: INetworkModule;
}

const companyRow = z
  .object({ id: z.string(), name: z.string(), displayName: z.string() })
  .transform(({ id, name, displayName }) => ({ id, name: displayName || name }));

export function createBusinessCentralGateway({
  credentials,
  clock,
  timeoutMs = 30_000,
  apiUrl = 'https://api.businesscentral.dynamics.com',
  networkClient,
}: BusinessCentralOptions): ErpGateway {
  const client = new ODataClient({ apiUrl, getToken: createTokenSource(credentials, networkClient), clock, timeoutMs });
  return {
    connect: (connection) => new BusinessCentralCompany(client, connection),
    listCompanies: (environment) => client.listRows(environment, COMPANIES_PATH, companyRow, 'lookup'),
  };
}
