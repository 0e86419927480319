import { AuthError, ConfidentialClientApplication, ServerError, type INetworkModule } from '@azure/msal-node';
import { ErpFault } from '../erp/erp-fault';
import { createSetupFault, type FindingCode } from './findings';

const LOGIN_URL = 'https://login.microsoftonline.com';
const SCOPE = 'https://api.businesscentral.dynamics.com/.default';

export interface EntraCredentials {
  clientId: string;
  clientSecret: string;
}

/** `renew` bypasses the cache, after Business Central has refused the cached token. */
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

function toSignInFault(error: unknown, tenantId: string): ErpFault {
  const errorNumber = error instanceof ServerError ? error.errorNo : undefined;
  const code = ENTRA_FINDINGS[errorNumber ?? ''] ?? (error instanceof AuthError && ENTRA_FINDINGS[error.errorCode]);
  if (code) return createSetupFault(code, tenantId);
  return new ErpFault(
    'unavailable',
    errorNumber
      ? `Microsoft's sign-in service answered AADSTS${errorNumber}.`
      : "Microsoft's sign-in service did not answer.",
  );
}

/** msal caches each tenant's token until shortly before it expires. */
export function createTokenSource(credentials: EntraCredentials, networkClient?: INetworkModule): TokenSource {
  const application = new ConfidentialClientApplication({
    auth: credentials,
    system: networkClient && { networkClient },
  });

  return async (tenantId, { renew }) => {
    const result = await application
      .acquireTokenByClientCredential({ authority: `${LOGIN_URL}/${tenantId}`, scopes: [SCOPE], skipCache: renew })
      .catch((error: unknown) => {
        throw toSignInFault(error, tenantId);
      });
    if (!result?.accessToken) throw toSignInFault(null, tenantId);
    return result.accessToken;
  };
}
