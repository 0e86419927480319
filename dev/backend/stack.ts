import type { AddressInfo } from 'node:net';
import path from 'node:path';
import type { IsoDate } from '@dockbeam/core/dates';
import cors from '@fastify/cors';
import type { CompanyData } from '../business-central/company-data';
import { startBusinessCentral, type BusinessCentralStandIn } from '../business-central/stand-in';
import { DevControls } from './controls';
import { DevClock } from './dev-clock';
import { registerDevRoutes } from './dev-routes';
import { createServerForStandIn, LOOPBACK, type DevServerOptions } from './dev-server';
import { openThrowawayStore, type DevStore, type StoreKind } from './dev-store';
import { systemClock } from '../../server/system-clock';
import type { SeedOptions } from './seed';
import { registerWebApp } from './web-app';

export interface StackOptions extends SeedOptions, Omit<DevServerOptions, 'store' | 'erpUrl'> {
  /** The server's date, which the sample data is relative to. Default: the date of `clock`. */
  today?: IsoDate;
  /** Default: the sample company. */
  erpData?: CompanyData;
  /** A kind opens a throwaway store. Default: `postgres`. The stack closes the store. */
  store?: StoreKind | DevStore;
  /** The directory of a web export to serve. */
  webRoot?: string;
  /** Origins whose pages may call the server. */
  allowedOrigins?: RegExp;
  /** Where the stand-in's data and the date are kept between runs. Default: they are not kept. */
  stateDirectory?: string;
  /** Default: loopback. */
  host?: string;
  /** Default: a free port. */
  port?: number;
}

export interface Stack {
  url: string;
  controls: DevControls;
  erp: BusinessCentralStandIn;
  store: DevStore;
  close(): Promise<void>;
}

/** Starts the real server with the dev controls and the Business Central stand-in, seeded with the sample accounts. */
export async function startStack(options: StackOptions = {}): Promise<Stack> {
  const {
    store: storeOption = 'postgres',
    host = LOOPBACK,
    port = 0,
    stateDirectory,
    webRoot,
    allowedOrigins,
  } = options;
  const getStateFile = (fileName: string) => stateDirectory && path.join(stateDirectory, fileName);
  const clock = new DevClock(options.clock ?? systemClock);
  clock.setDate(options.today ?? null);

  const store = typeof storeOption === 'string' ? await openThrowawayStore(storeOption) : storeOption;
  const erp = await startBusinessCentral({ data: {}, stateFile: getStateFile('erp.bin') });
  const app = createServerForStandIn({ ...options, store, clock, erpUrl: erp.url });
  // A browser keeps sockets open that it has not used yet, which would delay the shutdown until they time out.
  app.addHook('preClose', async () => app.server.closeAllConnections());
  async function close() {
    await Promise.all([app.close(), erp.close()]);
    await store.close();
  }

  try {
    if (allowedOrigins) app.register(cors, { origin: allowedOrigins, methods: '*', maxAge: 600 });
    if (webRoot) registerWebApp(app, webRoot);
    const controls = new DevControls({ ...options, app, store, erp, clock, stateFile: getStateFile('controls.bin') });
    registerDevRoutes(app, controls);
    await controls.resumeOrReset();
    await app.listen({ host, port });
    return { url: `http://${LOOPBACK}:${(app.server.address() as AddressInfo).port}`, controls, erp, store, close };
  } catch (error) {
    await close();
    throw error;
  }
}
