import type { FastifyInstance } from 'fastify';
import { createBusinessCentralGateway } from '../../server/business-central/gateway';
import { createServer, type ServerOptions } from '../../server/server';
import { systemClock } from '../../server/system-clock';
import { createGatewayOptions } from '../business-central/gateway-options';

export const LOOPBACK = '127.0.0.1';

/** Too short for the production server to accept. */
const DEV_TOKEN_SECRET = 'development-only';

export interface DevServerOptions
  extends Pick<ServerOptions, 'store'>, Partial<Pick<ServerOptions, 'clock' | 'log' | 'requestsPerMinute'>> {
  /** The address of the Business Central stand-in. */
  erpUrl: string;
  erpTimeoutMs?: number;
}

/** The production server and connector, pointed at the stand-in. It has no dev routes. */
export function createServerForStandIn(options: DevServerOptions): FastifyInstance {
  const { store, erpUrl, erpTimeoutMs, requestsPerMinute, clock = systemClock, log = { level: 'silent' } } = options;
  const erp = createBusinessCentralGateway({ ...createGatewayOptions(erpUrl), clock, timeoutMs: erpTimeoutMs });
  return createServer({ store, erp, clock, log, requestsPerMinute, tokenSecret: DEV_TOKEN_SECRET });
}
