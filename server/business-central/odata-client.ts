import type { Clock } from '@dockbeam/core/clock';
import PQueue from 'p-queue';
import { z } from 'zod';
import { ErpFault } from '../erp/erp-fault';
import { faultOfReply } from './refusals';
import { readReply, unreadableReply } from './replies';
import { RetryAfter } from './retry-after';
import type { TokenSource } from './tokens';
import { checkedEnvironment, type Environment } from './urls';

/** Business Central runs this many of one user's requests at a time, and the whole server is one user. */
const RUNNING_REQUESTS = 5;

/** Higher priorities leave the queue first. A whole location takes Business Central longer to gather. */
const URGENCIES = {
  posting: { priority: 2, timeoutFactor: 1 },
  lookup: { priority: 1, timeoutFactor: 1 },
  bulk: { priority: 0, timeoutFactor: 4 },
};
export type Urgency = keyof typeof URGENCIES;

const HEADERS = {
  accept: 'application/json',
  'content-type': 'application/json',
  // Locks are known only by their English text.
  'accept-language': 'en-US',
  // A read-only replica can lag behind a posting.
  'data-access-intent': 'ReadWrite',
};

const pageSchema = z.object({ value: z.array(z.unknown()), '@odata.nextLink': z.url().optional() });

interface ODataOptions {
  apiUrl: string;
  tokens: TokenSource;
  clock: Clock;
  timeoutMs: number;
}

interface ODataRequest {
  target: Environment;
  url: string;
  urgency: Urgency;
  body?: string;
}

/** Paths are relative to an environment. Every method throws only `ErpFault`. */
export class ODataClient {
  private readonly queue = new PQueue({ concurrency: RUNNING_REQUESTS });
  private readonly retryAfter: RetryAfter;

  constructor(private readonly options: ODataOptions) {
    this.retryAfter = new RetryAfter(options.clock);
  }

  async list<Row>(environment: Environment, path: string, row: z.ZodType<Row>, urgency: Urgency): Promise<Row[]> {
    const target = checkedEnvironment(environment);
    const rows: Row[] = [];
    const visited = new Set<string>();
    let url: string | undefined = `${this.urlOf(target)}/${path}`;
    while (url) {
      // The link is the reply's word, and following it hands over our token.
      if (visited.has(url) || new URL(url).origin !== new URL(this.options.apiUrl).origin) throw unreadableReply();
      visited.add(url);
      const page: z.infer<typeof pageSchema> = readReply(pageSchema, await this.send({ target, url, urgency }));
      for (const value of page.value) rows.push(readReply(row, value));
      url = page['@odata.nextLink'];
    }
    return rows;
  }

  async insert<Row>(environment: Environment, path: string, row: z.ZodType<Row>, values: object): Promise<Row> {
    const target = checkedEnvironment(environment);
    const url = `${this.urlOf(target)}/${path}`;
    return readReply(row, await this.send({ target, url, urgency: 'posting', body: JSON.stringify(values) }));
  }

  private urlOf({ tenantId, environment }: Environment) {
    return `${this.options.apiUrl}/v2.0/${tenantId}/${environment}`;
  }

  /** The timeout covers the wait in the queue and the sign-in too, so no caller waits longer than it. */
  private async send(request: ODataRequest): Promise<unknown> {
    const { priority, timeoutFactor } = URGENCIES[request.urgency];
    const timeout = new AbortController();
    const { signal } = timeout;
    const cancelTimeout = this.options.clock.after(this.options.timeoutMs * timeoutFactor, () => timeout.abort());
    try {
      return await this.queue.add(() => this.exchange(request, signal), { priority, signal });
    } catch (error) {
      if (error instanceof ErpFault) throw error;
      const reason = signal.aborted ? 'did not answer in time' : 'could not be reached';
      throw new ErpFault('unavailable', `Business Central ${reason}.`);
    } finally {
      cancelTimeout();
    }
  }

  private async exchange(request: ODataRequest, signal: AbortSignal, renew = false): Promise<unknown> {
    const { target, url, body } = request;
    const environmentUrl = this.urlOf(target);
    this.retryAfter.refuseWhilePaused(environmentUrl);

    const token = await this.options.tokens(target.tenantId, { renew });
    const response = await fetch(url, {
      method: body ? 'POST' : 'GET',
      headers: { ...HEADERS, authorization: `Bearer ${token}` },
      body,
      redirect: 'error',
      signal,
    });
    if (response.ok) return response.json();

    const errorBody: unknown = await response.json().catch(() => null);
    if (!renew && [401, 403].includes(response.status)) return this.exchange(request, signal, true);

    const fault = faultOfReply(response.status, errorBody, target.environment);
    if (fault.kind === 'unavailable') {
      this.retryAfter.note(environmentUrl, response, fault.message);
      this.retryAfter.refuseWhilePaused(environmentUrl);
    }
    throw fault;
  }
}
