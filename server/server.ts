import { randomUUID } from 'node:crypto';
import { constants as zlibConstants } from 'node:zlib';
import type { Clock } from '@dockbeam/core/clock';
import { LIMITS } from '@dockbeam/core/limits';
import compress from '@fastify/compress';
import Fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { createTokenService } from './auth/token-service';
import type { Context } from './context';
import type { ErpGateway } from './erp/erp';
import { handlers } from './handlers';
import { ApiError } from './http/api-error';
import { sendError } from './http/error-handler';
import { createLoggerOptions, type LogOptions } from './http/logging';
import { registerOpenApi } from './http/openapi';
import { DEFAULT_REQUESTS_PER_MINUTE, registerRateLimit } from './http/rate-limit';
import { registerRoutes } from './http/register-routes';
import { RESPONSE_BUFFER_BYTES } from './http/response-buffers';
import { registerGracefulShutdown } from './http/shutdown';
import { startMaintenance } from './maintenance';
import { createPresenceCache } from './presence/presence-cache';
import { createPageCache } from './snapshots/page-cache';
import type { Store } from './store';
import { TaskTracker } from './task-tracker';
import { MINUTE_MS } from './time';

export interface ServerOptions {
  store: Store;
  erp: ErpGateway;
  clock: Clock;
  tokenSecret: string;
  log: LogOptions;
  requestsPerMinute?: number;
  /** Comma-separated addresses or CIDR ranges of the proxies whose X-Forwarded-For header is trusted. */
  trustProxy?: string;
}

/** The caller listens, and closes the store after the server. */
export function createServer(options: ServerOptions): FastifyInstance {
  const { store, erp, clock, requestsPerMinute = DEFAULT_REQUESTS_PER_MINUTE } = options;
  const app = Fastify({
    logger: createLoggerOptions(options.log),
    genReqId: () => randomUUID(),
    trustProxy: options.trustProxy,
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: 2 * MINUTE_MS,
    exposeHeadRoutes: false,
    // Fastify's own responses for these two cases lack the contract's error body.
    return503OnClosing: false,
    frameworkErrors: sendError,
  });
  const tokens = createTokenService(options.tokenSecret, clock);
  const context: Context = {
    store,
    erp,
    clock,
    tokens,
    tasks: new TaskTracker(),
    pageCache: createPageCache(store),
    presenceCache: createPresenceCache(store),
    valueHashCache: new Map(),
    log: app.log,
  };

  app.setValidatorCompiler(validatorCompiler);
  // Response schemas serve only OpenAPI. The handlers are typed by them, so their results are not validated again.
  app.setSerializerCompiler(() => JSON.stringify);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(new ApiError('notFound', 'No such route.'), request, reply));
  app.addHook('onRequest', async (request, reply) => {
    reply.headers({ 'x-request-id': request.id, 'cache-control': 'no-store' });
  });

  registerGracefulShutdown(app, context.tasks);
  registerRateLimit(app, tokens, requestsPerMinute);
  registerOpenApi(app);
  app.register(async (api) => {
    await api.register(compress, {
      encodings: ['gzip'],
      zlibOptions: { level: zlibConstants.Z_BEST_SPEED },
      // A snapshot page takes under a millisecond to compress, which is less than a stream and the thread pool cost.
      syncThreshold: RESPONSE_BUFFER_BYTES,
      globalDecompression: false,
    });
    registerRoutes(api, context, handlers);
    const stopMaintenance = startMaintenance(context);
    api.addHook('preClose', async () => stopMaintenance());
  });
  return app;
}
