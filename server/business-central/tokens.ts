import { AuthError, ConfidentialClientApplication, ServerError, type INetworkModule } from '@azure/msal-node';
import { ErpFault } from '../erp/erp-fault';
import { setupFault, type FindingCode } from './findings';

const LOGIN_URL = 'https://login.microsoftonline.com';
const SCOPE = 'https://api.businesscentral.dynamics.com/.default';

export interface EntraCredentials {
  clientId: string;
  clientSecret: string;
}

/** `renew` passes over a cached token that Business Central has refused. */
export type TokenSource = (tenantId: string, options: { renew: boolean }) => Promise<string>;

/** By AADSTS number, else by the OAuth or msal error code. */
const ENTRA_FINDINGS: Record<string, FindingCode> = {
  90002: 'unknownTenant',
  900023: 'unknownTenant',
  700016: 'noConsent',
  7000229: 'noConsent',
  7000222: 'expiredSecret',
  invalid_client: 'wrongSecret',
  unauthorized_client: 'noConsent',
  missing_tenant_id_error: 'unknownTenant',
};

function signInFault(error: unknown, tenantId: string): ErpFault {
  const number = error instanceof ServerError ? error.errorNo : undefined;
  const code = ENTRA_FINDINGS[number ?? ''] ?? (error instanceof AuthError && ENTRA_FINDINGS[error.errorCode]);
  if (code) return setupFault(code, tenantId);
  return new ErpFault(
    'unavailable',
    number ? `Microsoft's sign-in service answered AADSTS${number}.` : "Microsoft's sign-in service did not answer.",
  );
}

/** msal keeps each tenant's token until shortly before it expires. */
export function createTokenSource(credentials: EntraCredentials, networkClient?: INetworkModule): TokenSource {
  const application = new ConfidentialClientApplication({
    auth: credentials,
    system: networkClient && { networkClient },
  });

  return async (tenantId, { renew }) => {
    const result = await application
      .acquireTokenByClientCredential({ authority: `${LOGIN_URL}/${tenantId}`, scopes: [SCOPE], skipCache: renew })
      .catch((error: unknown) => {
        throw signInFault(error, tenantId);
      });
    if (!result?.accessToken) throw signInFault(null, tenantId);
    return result.accessToken;
  };
}
