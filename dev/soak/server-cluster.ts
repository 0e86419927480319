import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { runWithConnection } from '../../server/database/migrate';
import { openPostgresStore } from '../backend/dev-store';
import { seedSampleCompany } from '../backend/seed';
import { startServerProcess, type ServerProcess } from '../backend/server-process';
import { createThrowawayDatabase, type ThrowawayDatabase } from '../backend/throwaway-database';
import type { Random } from './random';

const SERVER_COUNT = 2;
/** The servers' clocks run this many times faster than real time, so that tokens and leases expire during a run. */
const TIME_SCALE = 5;
const REQUESTS_PER_MINUTE = 100_000;
const REQUEST_TIMEOUT_MS = 60_000;

/** In real time. */
export const ERP_TIMEOUT_MS = 2_000;

const TERMINATE_SERVER_CONNECTIONS = `
  select pg_terminate_backend(pid) from pg_stat_activity
  where datname = current_database() and application_name = 'dockbeam'`;

export interface ServerRequest {
  method: string;
  /** With the query string. */
  path: string;
  headers: Record<string, string>;
  body?: string;
}

/** Two server processes on one throwaway database. Each request goes to a random one. */
export class ServerCluster {
  private readonly timeScale = { factor: TIME_SCALE, originMs: Date.now() };
  private readonly servers = new Set<ServerProcess>();
  private readonly serversByPostingId = new Map<string, ServerProcess>();
  private database: ThrowawayDatabase | null = null;
  /** Restarts and connection cuts run in sequence, because a server that loses its connection cannot start. */
  private maintenance: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly erpUrl: string,
    private readonly random: Random,
    private readonly reportError: (error: unknown) => void,
  ) {}

  async start(): Promise<void> {
    const { url } = (this.database = await createThrowawayDatabase());
    const store = await openPostgresStore(url);
    await seedSampleCompany(store).finally(() => store.close());
    await Promise.all(Array.from({ length: SERVER_COUNT }, () => this.startServer(url)));
  }

  async stop(): Promise<void> {
    await this.maintenance;
    await Promise.all([...this.servers].map((server) => server.stop('SIGKILL')));
    await this.database?.drop();
  }

  async sendRequest({ body, ...options }: ServerRequest): Promise<{ status?: number; text: string }> {
    const server = this.random.pickOne([...this.servers]);
    if (!server) throw new TypeError('No server is running.');
    const postingId = options.headers['idempotency-key'];
    if (postingId) this.serversByPostingId.set(postingId, server);

    const description = `${options.method} ${options.path}`;
    const outgoing = request(server.url, { ...options, timeout: REQUEST_TIMEOUT_MS }).end(body);
    outgoing.on('timeout', () => {
      this.reportError(`${description} was not answered within ${REQUEST_TIMEOUT_MS} ms.`);
      outgoing.destroy();
    });
    // An error after the headers rejects `readText`; without a listener it would also end the process.
    outgoing.on('error', () => {});
    const [response] = (await once(outgoing, 'response')) as [IncomingMessage];
    if (response.statusCode === 500) this.reportError(`${description} answered HTTP 500.`);
    return { status: response.statusCode, text: await readText(response) };
  }

  /** Kills the server that last received the posting, and starts another. False while one is already down. */
  killServerOfPosting(postingId: string): boolean {
    const server = this.serversByPostingId.get(postingId);
    if (!server || this.servers.size < SERVER_COUNT || !this.servers.delete(server)) return false;
    const exit = server.stop('SIGKILL');
    this.scheduleMaintenance((databaseUrl) => exit.then(() => this.startServer(databaseUrl)));
    return true;
  }

  cutDatabaseConnections(): void {
    this.scheduleMaintenance((url) => runWithConnection(url, (client) => client.query(TERMINATE_SERVER_CONNECTIONS)));
  }

  private scheduleMaintenance(task: (databaseUrl: string) => Promise<unknown>): void {
    this.maintenance = this.maintenance.then(() => this.database && task(this.database.url)).catch(this.reportError);
  }

  private async startServer(databaseUrl: string): Promise<void> {
    const { erpUrl, timeScale } = this;
    const limits = { erpTimeoutMs: ERP_TIMEOUT_MS * TIME_SCALE, requestsPerMinute: REQUESTS_PER_MINUTE };
    this.servers.add(await startServerProcess({ databaseUrl, erpUrl, timeScale, ...limits }));
  }
}
