import type { Route } from '@dockbeam/core/api/route';
import { routes, type RouteName, type RouteRequest, type RouteResponse } from '@dockbeam/core/api/routes';

interface RawRequest {
  params?: { id: string };
  query?: Record<string, unknown>;
  headers?: Record<string, string>;
  body?: unknown;
}

class ApiCallError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** A client for tests and benchmarks. Unlike the app's client, it neither retries nor refreshes its token. */
export class ApiClient {
  constructor(
    readonly serverUrl: string,
    readonly accessToken?: string,
  ) {}

  /** Sends `request` as it is, valid or not. */
  sendRequest(name: RouteName, { params, query = {}, headers, body }: RawRequest = {}): Promise<Response> {
    const { method, path }: Route = routes[name];
    const url = new URL(this.serverUrl + path.replace(':id', () => encodeURIComponent(params?.id ?? '')));
    for (const [key, value] of Object.entries(query)) if (value !== undefined) url.searchParams.set(key, String(value));
    return fetch(url, {
      method,
      headers: {
        ...(this.accessToken && { authorization: `Bearer ${this.accessToken}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: JSON.stringify(body),
    });
  }

  /** Rejects with `ApiCallError` unless the status is 2xx. */
  async callRoute<Name extends RouteName>(name: Name, request: RouteRequest<Name>): Promise<RouteResponse<Name>> {
    const response = await this.sendRequest(name, request as RawRequest);
    const body = await response.json();
    if (!response.ok) throw new ApiCallError(response.status, body.code, body.message);
    return body;
  }
}
