import type { INetworkModule, NetworkRequestOptions } from '@azure/msal-node';
import type { BusinessCentralOptions } from '../../server/business-central/gateway';
import { STAND_IN_CREDENTIALS } from './tenant';

/** msal refuses an http authority, so this client sends its requests to `standInUrl` instead of Microsoft's host. */
function createNetworkClient(standInUrl: string): INetworkModule {
  async function forwardRequest<Body>(method: string, url: string, options?: NetworkRequestOptions) {
    const { pathname, search } = new URL(url);
    const response = await fetch(standInUrl + pathname + search, { ...options, method });
    const body = (await response.json()) as Body;
    return { status: response.status, headers: Object.fromEntries(response.headers), body };
  }
  return {
    sendGetRequestAsync: (url, options) => forwardRequest('GET', url, options),
    sendPostRequestAsync: (url, options) => forwardRequest('POST', url, options),
  };
}

/** Usage, in any process: `createBusinessCentralGateway({ ...createGatewayOptions(standInUrl), clock })`. */
export function createGatewayOptions(standInUrl: string): Omit<BusinessCentralOptions, 'clock'> {
  return { credentials: STAND_IN_CREDENTIALS, apiUrl: standInUrl, networkClient: createNetworkClient(standInUrl) };
}
