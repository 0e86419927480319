import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import type { Clock } from '@dockbeam/core/clock';
import type { EntitySet } from '../../server/business-central/wire';
import { routeApiRequest, type ApiRequest } from './api-routes';
import { applyFault, waitForDelay } from './apply-fault';
import { StandInCompany } from './company';
import type { CompanyData } from './company-data';
import { sendReply, toErrorReply, type HttpReply } from './http-reply';
import { ODataError } from './odata-error';
import { RequestLimiter } from './request-limiter';
import { DEFAULT_STAND_IN_SETTINGS, type Fault, type Operation, type StandInSettings } from './settings';
import { SECOND_COMPANY_CONNECTION, STAND_IN_CONNECTION } from './tenant';
import { TOKEN_PATH, TokenEndpoint } from './token-endpoint';

const HOST = '127.0.0.1';

export interface StandInOptions {
  data: CompanyData;
  /** The company at `SECOND_COMPANY_CONNECTION`. Default: an empty one. */
  secondData?: CompanyData;
  settings?: Partial<StandInSettings>;
  /** Default: a free port. */
  port?: number;
  /** The first company is saved here after every change. An existing file takes precedence over `data`. */
  stateFile?: string;
  /** The time source of the rate window. Default: the system time. */
  clock?: Pick<Clock, 'now'>;
}

type Resource = EntitySet | 'companies' | 'token';

/** The number of requests received for each resource, and the statistics of the request limiter. */
type RequestCounts = Record<Resource | 'throttled' | 'peakConnections', number>;

interface InjectedFault {
  operation: Operation;
  fault: Fault;
  notifyTriggered(): void;
}

function getOperation({ method, body }: ApiRequest): Operation {
  if (method === 'GET') return 'read';
  // Quotes inside the payload field are escaped, so this matches only the request's own `state`.
  return /"state":\s*"voided"/.test(body) ? 'void' : 'post';
}

/** Microsoft Entra's token endpoint and a Business Central environment with the Dockbeam extension, on loopback. */
export class BusinessCentralStandIn {
  readonly company: StandInCompany;
  readonly secondCompany: StandInCompany;
  /** Set by `listen`. */
  url = '';

  private settings: StandInSettings;
  private readonly tokenEndpoint = new TokenEndpoint();
  private readonly limiter = new RequestLimiter();
  private readonly injectedFaults: InjectedFault[] = [];
  private readonly resourceCounts: Record<Resource, number> = {
    token: 0,
    companies: 0,
    setups: 0,
    locations: 0,
    locationRecords: 0,
    documents: 0,
    items: 0,
    stocks: 0,
    postings: 0,
  };
  // Only the client closes idle sockets. Otherwise a request can race the close and fail without an injected fault.
  private readonly server = createServer({ keepAliveTimeout: 0 }, async (request, response) => {
    await sendReply(response, await this.handleRequest(request).catch(toErrorReply));
  });

  constructor(private readonly options: StandInOptions) {
    const { data, secondData = { name: 'Empty Company' }, stateFile, settings } = options;
    this.company = new StandInCompany(STAND_IN_CONNECTION, data, stateFile);
    this.secondCompany = new StandInCompany(SECOND_COMPANY_CONNECTION, secondData);
    this.settings = { ...DEFAULT_STAND_IN_SETTINGS, ...settings };
  }

  async listen() {
    await once(this.server.listen(this.options.port ?? 0, HOST), 'listening');
    this.url = `http://${HOST}:${(this.server.address() as AddressInfo).port}`;
  }

  async close() {
    const closed = once(this.server.close(), 'close');
    this.server.closeAllConnections();
    await closed;
  }

  getSettings(): StandInSettings {
    return this.settings;
  }

  configure(changes: Partial<StandInSettings>) {
    this.settings = { ...this.settings, ...changes };
  }

  /** Applies `fault` to the next request of `operation`. The promise resolves when that request starts to run. */
  injectFault(operation: Operation, fault: Fault): Promise<void> {
    return new Promise((resolve) => this.injectedFaults.push({ operation, fault, notifyTriggered: resolve }));
  }

  /** Removes the injected faults that no request has triggered yet. */
  clearInjectedFaults() {
    this.injectedFaults.length = 0;
  }

  /** Makes Business Central answer 401 to every token issued so far. */
  expireTokens() {
    this.tokenEndpoint.expireTokens();
  }

  getRequestCounts(): RequestCounts {
    const { throttledCount, peakConnectionCount } = this.limiter;
    return { ...this.resourceCounts, throttled: throttledCount, peakConnections: peakConnectionCount };
  }

  private async handleRequest(message: IncomingMessage): Promise<HttpReply | null> {
    const url = new URL(this.url + message.url);
    const request = { method: message.method ?? 'GET', url, body: await readText(message) };
    const resource = url.pathname.slice(url.pathname.lastIndexOf('/') + 1);
    if (Object.hasOwn(this.resourceCounts, resource)) this.resourceCounts[resource as Resource]++;

    const tenantId = TOKEN_PATH.exec(url.pathname)?.[1];
    if (tenantId) return this.tokenEndpoint.issueToken(tenantId, new URLSearchParams(request.body), this.settings);

    const { setupFault, requestsPerWindow } = this.settings;
    if (setupFault === 'applicationDisabled' || !this.tokenEndpoint.isAuthorized(message.headers.authorization)) {
      throw new ODataError(401, 'Authentication_InvalidCredentials', 'The server has rejected the client credentials.');
    }
    const nowMs = this.options.clock?.now().getTime() ?? Date.now();
    return this.limiter.runRequest(nowMs, requestsPerWindow, () => this.runApiRequest(request));
  }

  private async runApiRequest(request: ApiRequest): Promise<HttpReply | null> {
    const executeRequest = () => {
      try {
        return routeApiRequest(request, [this.company, this.secondCompany], this.settings);
      } catch (error) {
        return toErrorReply(error);
      }
    };
    await waitForDelay({ delayMs: this.settings.latencyMs });
    const fault = this.takeFault(getOperation(request), request.body);
    return fault ? applyFault(fault, executeRequest) : executeRequest();
  }

  private takeFault(operation: Operation, requestBody: string): Fault | null {
    if (this.settings.setupFault === 'unreachable') return { type: 'outage' };
    const injected = this.injectedFaults.find((candidate) => candidate.operation === operation);
    if (!injected) return this.settings.chooseFault(operation, requestBody);
    this.injectedFaults.splice(this.injectedFaults.indexOf(injected), 1);
    injected.notifyTriggered();
    return injected.fault;
  }
}

export async function startBusinessCentral(options: StandInOptions): Promise<BusinessCentralStandIn> {
  const standIn = new BusinessCentralStandIn(options);
  await standIn.listen();
  return standIn;
}
