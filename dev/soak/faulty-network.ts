import { once } from 'node:events';
import { routes } from '@dockbeam/core/api/routes';
import { MAX_ATTEMPTS } from '@dockbeam/core/posting/posting-state';
import type { ServerRequest } from './server-cluster';
import type { Simulation } from './simulation';

const MAX_OFFLINE_MS = 60_000;
/** Longer than a handheld's request timeout. */
const INJECTED_DELAY_MS = 12_000;
/** A held request occupies one of the ERP's five slots. */
const MAX_HOLDS_IN_ERP = 2;
const POSTING_ACTION_PATH = /^\/postings\/([\w-]+)\/(void|retry)$/;

type SendRequest = () => Promise<Response>;

function dropConnection(): never {
  throw new TypeError('The simulated network dropped the connection.');
}

/** One handheld's Wi-Fi and the proxy behind it. A request continues after its handheld has aborted it. */
export class FaultyNetwork {
  linkListener: (linked: boolean) => void = () => {};
  private linked = true;
  private isAccessTokenExpired = false;
  private lastRefreshToken: string | null = null;

  constructor(private readonly simulation: Simulation) {}

  async fetch(url: string, { signal, method, headers, body }: RequestInit): Promise<Response> {
    if (!this.linked) dropConnection();
    const { pathname, search } = new URL(url);
    const response = this.sendWithFaults({ path: pathname + search, method, headers, body } as ServerRequest);
    return signal ? Promise.race([response, once(signal, 'abort').then(dropConnection)]) : response;
  }

  goOffline(): void {
    const { clock, random } = this.simulation;
    this.setLinked(false);
    clock.after(random.getInteger(MAX_OFFLINE_MS), () => this.setLinked(true));
  }

  /** The server answers 401 until it has issued new tokens. */
  expireAccessToken(): void {
    this.isAccessTokenExpired = true;
  }

  /** Ends the session on the server, without the handheld's knowledge. */
  async expireSession(): Promise<void> {
    const { method, path } = routes.logout;
    const body = JSON.stringify({ refreshToken: this.lastRefreshToken });
    await Promise.allSettled([
      this.sendToServer({ method, path, headers: { 'content-type': 'application/json' }, body }),
    ]);
  }

  private setLinked(linked: boolean): void {
    this.linked = linked;
    this.linkListener(linked);
  }

  private async sendToServer(request: ServerRequest): Promise<Response> {
    const { clock, cluster } = this.simulation;
    const headers = { ...request.headers };
    if (headers.authorization && this.isAccessTokenExpired) headers.authorization = 'Bearer expired';
    const { status, text } = await clock.trackRequest(cluster.sendRequest({ ...request, headers }));
    if (text.includes('"refreshToken"')) this.lastRefreshToken = JSON.parse(text).refreshToken;
    return new Response(text, { status });
  }

  private async sendWithFaults(request: ServerRequest): Promise<Response> {
    const { faults, heldPostings } = this.simulation;
    const sendRequest = () => this.sendToServer(request);
    const postingId = request.headers['idempotency-key'];
    if (postingId) return this.sendPosting(postingId, sendRequest);
    if (request.path === routes.refresh.path) return this.sendRefresh(sendRequest);

    const actionPostingId = POSTING_ACTION_PATH.exec(request.path)?.[1];
    if (actionPostingId) {
      await heldPostings.startRace(actionPostingId);
      if (faults.shouldInject('actionResponseDropped')) return sendRequest().then(dropConnection);
    }
    return this.sendAnyRequest(sendRequest);
  }

  private async sendRefresh(sendRequest: SendRequest): Promise<Response> {
    if (this.simulation.faults.shouldInject('refreshResponseDropped')) return sendRequest().then(dropConnection);
    const response = await this.sendAnyRequest(sendRequest);
    this.isAccessTokenExpired = false;
    return response;
  }

  private async sendPosting(postingId: string, sendRequest: SendRequest): Promise<Response> {
    const { faults, heldPostings } = this.simulation;
    const hold = heldPostings.getHold(postingId);
    if (hold) {
      if (++hold.requestCount <= MAX_ATTEMPTS) dropConnection();
      return heldPostings.startRace(postingId).then(sendRequest);
    }
    if (faults.shouldInject('postingHeldBeforeServer')) {
      return heldPostings.holdPosting(postingId, 'beforeServer').released.then(sendRequest);
    }
    if (heldPostings.countHolds('inErp') < MAX_HOLDS_IN_ERP && faults.shouldInject('postingHeldInErp')) {
      heldPostings.holdPosting(postingId, 'inErp');
      return sendRequest();
    }
    return faults.shouldInject('postingResponseDropped')
      ? sendRequest().then(dropConnection)
      : this.sendAnyRequest(sendRequest);
  }

  private async sendAnyRequest(sendRequest: SendRequest): Promise<Response> {
    const { clock, faults } = this.simulation;
    if (faults.shouldInject('requestDropped')) dropConnection();
    if (faults.shouldInject('captivePortal')) return new Response('<html>Sign in to the Wi-Fi</html>');
    if (faults.shouldInject('proxy503')) return new Response('<html>Service Unavailable</html>', { status: 503 });
    if (faults.shouldInject('proxy429')) {
      return Response.json({ code: 'tooManyRequests', message: 'Too many requests.' }, { status: 429 });
    }
    if (faults.shouldInject('requestLate')) await clock.sleep(INJECTED_DELAY_MS);
    const response = await sendRequest();
    if (faults.shouldInject('responseDropped')) dropConnection();
    if (faults.shouldInject('responseLate')) await clock.sleep(INJECTED_DELAY_MS);
    return response;
  }
}
