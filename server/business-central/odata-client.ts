import type { Clock } from '@dockbeam/core/clock';
import { parseJson } from '@dockbeam/core/json';
import { z } from 'zod';
import { processInTimeSlices } from '../time-slices';
import { classifyErrorReply } from './error-replies';
import { createUnreadableReplyFault, parseReply } from './replies';
import { RequestScheduler, type RequestClass } from './request-scheduler';
import { RetryAfterTracker } from './retry-after';
import type { TokenSource } from './tokens';
import { validateEnvironment, type Environment } from './urls';

const HEADERS = {
  accept: 'application/json',
  'content-type': 'application/json',
  // Lock errors can be recognised only by their English text.
  'accept-language': 'en-US',
  // A read-only replica can lag behind a posting.
  'data-access-intent': 'ReadWrite',
};

const TOKEN_REFUSED_STATUSES = [401, 403];

const pageSchema = z.object({ value: z.array(z.unknown()), '@odata.nextLink': z.url().optional() });

interface ODataOptions {
  apiUrl: string;
  getToken: TokenSource;
  clock: Clock;
  timeoutMs: number;
}

interface ODataRequest {
  target: Environment;
  url: string;
  body?: string;
}

/** Paths are relative to an environment. Every method throws only `ErpFault`. */
export class ODataClient {
  private readonly scheduler: RequestScheduler;
  private readonly retryAfter: RetryAfterTracker;

  constructor(private readonly options: ODataOptions) {
    this.scheduler = new RequestScheduler(options.clock, options.timeoutMs);
    this.retryAfter = new RetryAfterTracker(options.clock);
  }

  async listRows<Row>(environment: Environment, path: string, rowSchema: z.ZodType<Row>, requestClass: RequestClass) {
    const target = validateEnvironment(environment);
    const apiOrigin = new URL(this.options.apiUrl).origin;
    const rows: Row[] = [];
    const visitedUrls = new Set<string>();
    let url: string | undefined = `${this.buildEnvironmentUrl(target)}/${path}`;
    while (url) {
      // A nextLink to another origin would leak the access token, and a repeated one would loop forever.
      if (new URL(url).origin !== apiOrigin || visitedUrls.has(url)) throw createUnreadableReplyFault('nextLink');
      visitedUrls.add(url);
      const reply: unknown = await this.scheduleRequest({ target, url }, requestClass);
      const page = parseReply(pageSchema, reply);
      await processInTimeSlices(page.value, (value) => rows.push(parseReply(rowSchema, value)));
      url = page['@odata.nextLink'];
    }
    return rows;
  }

  async insertRow<Row>(environment: Environment, path: string, rowSchema: z.ZodType<Row>, values: object) {
    const target = validateEnvironment(environment);
    const request = { target, url: `${this.buildEnvironmentUrl(target)}/${path}`, body: JSON.stringify(values) };
    return parseReply(rowSchema, await this.scheduleRequest(request, 'posting'));
  }

  private buildEnvironmentUrl({ tenantId, environment }: Environment) {
    return `${this.options.apiUrl}/v2.0/${tenantId}/${environment}`;
  }

  private scheduleRequest(request: ODataRequest, requestClass: RequestClass): Promise<unknown> {
    return this.scheduler.runRequest(requestClass, (signal) => this.sendRequest(request, signal, { renew: false }));
  }

  private async sendRequest(
    request: ODataRequest,
    signal: AbortSignal,
    { renew }: { renew: boolean },
  ): Promise<unknown> {
    const { target, url, body } = request;
    const environmentUrl = this.buildEnvironmentUrl(target);
    this.retryAfter.throwIfPaused(environmentUrl);

    const token = await this.options.getToken(target.tenantId, { renew });
    const response = await fetch(url, {
      method: body ? 'POST' : 'GET',
      headers: { ...HEADERS, authorization: `Bearer ${token}` },
      body,
      redirect: 'error',
      signal,
    });
    const reply = parseJson(await response.text());
    if (response.ok) return reply;
    if (!renew && TOKEN_REFUSED_STATUSES.includes(response.status)) {
      return this.sendRequest(request, signal, { renew: true });
    }

    const fault = classifyErrorReply(response.status, reply, target.environment);
    if (fault.kind === 'unavailable') {
      this.retryAfter.recordResponse(environmentUrl, response, fault.message);
      this.retryAfter.throwIfPaused(environmentUrl);
    }
    throw fault;
  }
}
