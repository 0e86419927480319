import { errorBodySchema } from '@dockbeam/core/api/errors';
import { routes, type RouteName, type RouteRequest, type RouteResponse } from '@dockbeam/core/api/routes';
import type { Clock } from '@dockbeam/core/clock';
import { parseJson } from '@dockbeam/core/json';
import { changesSchema, RECORD_TYPES } from '@dockbeam/core/model/changes';
import { z } from 'zod';
import type { Network } from '../../services';
import { ApiError } from './api-error';

const DEFAULT_TIMEOUT_MS = 10_000;

const ROUTE_TIMEOUTS_MS: Partial<Record<RouteName, number>> = {
  // These wait for the server's own ERP timeout, so that they can name an unreachable ERP as the cause.
  testConnection: 60_000,
  erpChoices: 60_000,
};

/** Validating every line of a document would block scans. The server validated the records when it read them. */
const UNCHECKED_RECORDS = Object.fromEntries(RECORD_TYPES.map((type) => [type, z.custom(Array.isArray)]));

const RESPONSE_SCHEMA_OVERRIDES: Partial<Record<RouteName, z.ZodType>> = {
  documents: routes.documents.response.extend(UNCHECKED_RECORDS),
  document: routes.document.response.extend(UNCHECKED_RECORDS),
  post: routes.post.response.extend({ changes: changesSchema.extend(UNCHECKED_RECORDS) }),
};

interface RequestParts {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  headers?: Record<string, string>;
  body?: unknown;
}

export interface RequestTarget {
  serverUrl: string;
  accessToken?: string;
}

function buildPath(name: RouteName, { params = {}, query = {} }: RequestParts): string {
  const path = routes[name].path.replace(/:(\w+)/g, (_, key: string) => encodeURIComponent(params[key] ?? ''));
  const pairs = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => `${key}=${encodeURIComponent(String(value))}`);
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}

const rejectOnAbort = (signal: AbortSignal) =>
  new Promise<never>((_, reject) =>
    signal.addEventListener('abort', () => reject(new Error('The request was aborted.'))),
  );

/** Only a body in the contract's format counts: a captive portal's 200 is no success, and its 401 no expired session. */
function parseResponse(name: RouteName, { ok, status }: Response, text: string): unknown {
  const body = parseJson(text);
  if (ok) {
    const result = (RESPONSE_SCHEMA_OVERRIDES[name] ?? routes[name].response).safeParse(body);
    if (result.success) return result.data;
  } else {
    const refusal = errorBodySchema.safeParse(body);
    if (refusal.success) throw ApiError.refused(refusal.data.code, refusal.data.message, status);
    if (status === 413) throw ApiError.refused('tooLarge', 'A proxy refused the request body as too large.', status);
    if (status >= 500) throw ApiError.unreachable('network', `A proxy answered HTTP ${status}.`);
  }
  throw ApiError.unreachable('notOurServer', `The HTTP ${status} response is not from a Dockbeam server.`);
}

/** Sends one request of the API contract. Rejects only with `ApiError`. */
export class HttpClient {
  private readonly activeRequests = new Set<AbortController>();
  private closed = false;

  constructor(
    private readonly network: Network,
    private readonly clock: Clock,
  ) {}

  async sendRequest<Name extends RouteName>(
    { serverUrl, accessToken }: RequestTarget,
    name: Name,
    request: RouteRequest<Name>,
  ): Promise<RouteResponse<Name>> {
    if (this.closed) throw ApiError.unreachable('network', 'The HTTP client is closed.');
    if (this.network.requiresHttps && !serverUrl.startsWith('https://')) {
      throw ApiError.refused('insecureAddress', `serverUrl ${serverUrl} must use https in a release build.`);
    }
    const parts = request as RequestParts;
    const headers: Record<string, string> = { accept: 'application/json', ...parts.headers };
    if (accessToken) headers.authorization = `Bearer ${accessToken}`;
    if (parts.body !== undefined) headers['content-type'] = 'application/json';

    const controller = new AbortController();
    const timeoutMs = ROUTE_TIMEOUTS_MS[name] ?? DEFAULT_TIMEOUT_MS;
    const cancelTimeout = this.clock.after(timeoutMs, () => controller.abort());
    this.activeRequests.add(controller);
    try {
      const exchange = this.fetchText(serverUrl + buildPath(name, parts), {
        method: routes[name].method,
        headers,
        body: JSON.stringify(parts.body),
        // Following a redirect would send a password or a payload to another host.
        redirect: 'error',
        signal: controller.signal,
      });
      // On Android, Expo's `response.text()` never settles after a broken connection or an abort.
      const { response, text } = await Promise.race([exchange, rejectOnAbort(controller.signal)]);
      return parseResponse(name, response, text) as RouteResponse<Name>;
    } catch (error) {
      if (error instanceof ApiError) throw error;
      throw controller.signal.aborted
        ? ApiError.unreachable('timeout', `The server did not answer within ${timeoutMs} ms.`)
        : ApiError.unreachable('network', 'The server could not be reached.');
    } finally {
      cancelTimeout();
      this.activeRequests.delete(controller);
    }
  }

  close(): void {
    this.closed = true;
    this.activeRequests.forEach((controller) => controller.abort());
  }

  private async fetchText(url: string, init: RequestInit) {
    const response = await this.network.fetch(url, init);
    return { response, text: await response.text() };
  }
}
