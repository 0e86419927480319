import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { routes, type RouteName } from '@dockbeam/core/api/routes';
import { vi } from 'vitest';
import { createMemoryVault } from '../../../../dev/handheld/memory-vault';
import { openNodeSql } from '../../../../dev/handheld/node-sql';
import { ManualClock } from '../../../../dev/manual-clock';
import { openHandheld } from '../open-handheld';
import type { Handheld } from '../types/handheld';

export const TODAY = '2027-03-01';

type Interceptor = (sendRequest: () => Promise<Response>) => Promise<Response> | Response;

interface RecordedRequest {
  route: RouteName;
  url: URL;
  headers: Record<string, string>;
}

function findRouteName(method: string, path: string) {
  const matchingRoute = Object.entries(routes).find(
    ([, route]) => route.method === method && new RegExp(`^${route.path.replace(':id', '[^/]+')}$`).test(path),
  );
  return matchingRoute[0] as RouteName;
}

/** The real handheld on SQLite, with a manual clock and a network that a test controls. */
export class TestDevice {
  readonly clock = new ManualClock(Date.parse(`${TODAY}T12:00`));
  readonly vault = createMemoryVault();
  readonly sql = openNodeSql();
  readonly crashes = { identify: vi.fn(), reportPostingError: vi.fn(), reportCrash: vi.fn() };
  readonly requests: RecordedRequest[] = [];
  readonly statements: { statement: string; params: unknown[] }[] = [];
  /** SQL statements that match this fail, as on a full disk. */
  failingStatements: RegExp | null = null;
  /** False makes every request fail without a link change, as when the server is down. */
  isServerReachable = true;
  handheld: Handheld;
  private readonly interceptors: { route: RouteName; intercept: Interceptor }[] = [];
  private linkListener: (linked: boolean) => void;
  private activeCallCount = 0;

  constructor(private readonly defaultServerUrl: string | null) {}

  get status() {
    return this.handheld.getStatus();
  }

  async startApp() {
    this.handheld = await openHandheld({
      generateId: randomUUID,
      sql: {
        exec: (script) => this.callSql(script, [], () => this.sql.exec(script)),
        run: (statement, params) => this.callSql(statement, params, () => this.sql.run(statement, params)),
        all: (statement, params) => this.callSql(statement, params, () => this.sql.all(statement, params)),
      },
      services: {
        defaultServerUrl: this.defaultServerUrl,
        vault: this.vault,
        crashes: this.crashes,
        clock: this.clock,
        network: {
          fetch: (url, init) => this.fetch(url, init),
          onLinkChange: (listener) => {
            this.linkListener = listener;
            return () => {};
          },
        },
      },
    });
    await this.waitUntilIdle();
  }

  async restartApp() {
    await this.handheld.close();
    await this.startApp();
  }

  async signIn({ email, password }) {
    await this.handheld.session.signIn({ email, password });
    await this.waitUntilIdle();
  }

  async setAirplaneMode(isOn: boolean) {
    this.isServerReachable = !isOn;
    this.linkListener(!isOn);
    await this.waitUntilIdle();
  }

  /** In steps of one second, so that each timer's work ends before the next timer is due. */
  async advanceTime(durationMs: number) {
    for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= 1_000) {
      this.clock.advanceTime(Math.min(remainingMs, 1_000));
      await this.waitUntilIdle();
    }
  }

  /** Resolves when no SQL statement and no request to the server is in progress. */
  async waitUntilIdle() {
    do await yieldToEventLoop();
    while (this.activeCallCount > 0);
  }

  interceptNext(route: RouteName, intercept: Interceptor) {
    this.interceptors.push({ route, intercept });
  }

  /** The next request of `route` reaches the server, but its response waits until the returned function is called. */
  holdNextResponse(route: RouteName) {
    let release: () => void;
    const released = new Promise<void>((resolve) => (release = resolve));
    this.interceptNext(route, async (sendRequest) => (await Promise.all([sendRequest(), released]))[0]);
    return async () => {
      release();
      await this.waitUntilIdle();
    };
  }

  listRequests(route: RouteName) {
    return this.requests.filter((request) => request.route === route);
  }

  private async trackCall<Result>(call: () => Promise<Result>) {
    this.activeCallCount++;
    return call().finally(() => this.activeCallCount--);
  }

  private async callSql<Result>(statement: string, params: unknown[], call: () => Promise<Result>) {
    if (this.failingStatements?.test(statement)) throw new Error('database or disk is full');
    this.statements.push({ statement, params });
    return this.trackCall(call);
  }

  private async fetch(address: string, { signal, ...init }: RequestInit): Promise<Response> {
    if (!this.isServerReachable) throw new TypeError('Network request failed');
    const url = new URL(address);
    const route = findRouteName(init.method, url.pathname);
    this.requests.push({ route, url, headers: init.headers as Record<string, string> });
    const sendRequest = () =>
      this.trackCall(async () => {
        const response = await fetch(url, init);
        return new Response(await response.text(), response);
      });
    const index = this.interceptors.findIndex((interceptor) => interceptor.route === route);
    const response = index === -1 ? sendRequest() : this.interceptors.splice(index, 1)[0].intercept(sendRequest);
    return Promise.race([response, once(signal, 'abort').then(() => Promise.reject(signal.reason))]);
  }
}

export const dropRequest: Interceptor = () => Promise.reject(new TypeError('Network request failed'));
export const dropResponse: Interceptor = (sendRequest) => sendRequest().then(() => dropRequest(sendRequest));
export const neverRespond: Interceptor = () => new Promise(() => {});
export const respondWithHtml = (status: number) => () => new Response('<html>Wi-Fi sign-in</html>', { status });
export const respondWithError = (status: number, code: string) => () =>
  Response.json({ code, message: `HTTP ${status}` }, { status });
