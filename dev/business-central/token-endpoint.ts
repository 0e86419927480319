import { randomUUID } from 'node:crypto';
import type { HttpReply } from './http-reply';
import type { StandInSettings } from './settings';
import { STAND_IN_CONNECTION, STAND_IN_CREDENTIALS } from './tenant';

const SCOPE = 'https://api.businesscentral.dynamics.com/.default';

export const TOKEN_PATH = /^\/([^/]+)\/oauth2\/v2\.0\/token$/;

function createErrorReply(status: number, error: string, errorNumber: number, description: string): HttpReply {
  const body = { error, error_description: `AADSTS${errorNumber}: ${description}`, error_codes: [errorNumber] };
  return { status, body };
}

/** Microsoft Entra's client credentials grant. */
export class TokenEndpoint {
  private readonly validTokens = new Set<string>();

  issueToken(tenantId: string, form: URLSearchParams, settings: StandInSettings): HttpReply {
    const { setupFault, tokenLifetimeSeconds } = settings;
    if (tenantId !== STAND_IN_CONNECTION.tenantId) {
      return createErrorReply(400, 'invalid_request', 90002, `Tenant '${tenantId}' not found.`);
    }
    if (form.get('grant_type') !== 'client_credentials') {
      return createErrorReply(400, 'unsupported_grant_type', 70003, 'The grant type is not supported.');
    }
    if (setupFault === 'noConsent' || form.get('client_id') !== STAND_IN_CREDENTIALS.clientId) {
      return createErrorReply(400, 'unauthorized_client', 700016, 'The application was not found in the directory.');
    }
    if (setupFault === 'wrongSecret' || form.get('client_secret') !== STAND_IN_CREDENTIALS.clientSecret) {
      return createErrorReply(401, 'invalid_client', 7000215, 'Invalid client secret provided.');
    }
    if (setupFault === 'expiredSecret') {
      return createErrorReply(401, 'invalid_client', 7000222, 'The provided client secret keys are expired.');
    }
    if (form.get('scope') !== SCOPE) return createErrorReply(400, 'invalid_scope', 70011, 'The scope is not valid.');

    const accessToken = randomUUID();
    this.validTokens.add(accessToken);
    return { status: 200, body: { token_type: 'Bearer', expires_in: tokenLifetimeSeconds, access_token: accessToken } };
  }

  isAuthorized(authorizationHeader = '') {
    const [scheme, token = ''] = authorizationHeader.split(' ');
    return scheme === 'Bearer' && this.validTokens.has(token);
  }

  expireTokens() {
    this.validTokens.clear();
  }
}
