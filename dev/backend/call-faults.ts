import { setTimeout as waitForDelay } from 'node:timers/promises';
import type { ErrorBody, ErrorCode } from '@dockbeam/core/api/errors';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { CallFault } from './dev-api';

const DEFAULT_DELAY_MS = 12_000;
const PROBE_ROUTES = ['health', 'ready'];
const ERROR_CODES: Record<number, ErrorCode> = { 401: 'sessionExpired', 429: 'tooManyRequests', 500: 'internal' };

const createErrorBody = (status: number): ErrorBody => ({
  code: ERROR_CODES[status] ?? (status < 500 ? 'invalidRequest' : 'unavailable'),
  message: 'The dev controls rejected this call.',
});

/** Ends in the middle of a response, because Chromium silently repeats a request whose socket closes before one. */
const dropConnection = ({ socket }: FastifyRequest) => socket.end('HTTP/1.1 200 OK\r\ncontent-length: 1\r\n\r\n');

/** Returns the list of pending faults. Each is removed by the first request that matches it. */
export function registerCallFaults(app: FastifyInstance): CallFault[] {
  const pendingFaults: CallFault[] = [];
  const droppedReplies = new WeakSet<FastifyRequest>();
  const shutdown = new AbortController();

  function takeFault(routeName?: string): CallFault | undefined {
    if (!routeName) return undefined;
    const index = pendingFaults.findIndex(({ route }) =>
      route ? route === routeName : !PROBE_ROUTES.includes(routeName),
    );
    return index === -1 ? undefined : pendingFaults.splice(index, 1)[0];
  }

  app.addHook('onRequest', async (request, reply) => {
    const fault = takeFault(request.routeOptions.schema?.operationId);
    if (!fault) return;
    const { type, delayMs = DEFAULT_DELAY_MS, status = 503 } = fault;
    if (type === 'reject') return reply.status(status).send(createErrorBody(status));
    if (type === 'delay') await waitForDelay(delayMs, null, { signal: shutdown.signal });
    if (type === 'dropReply') droppedReplies.add(request);
    if (type === 'drop') {
      reply.hijack();
      dropConnection(request);
    }
  });
  app.addHook('onSend', async (request) => {
    if (droppedReplies.has(request)) dropConnection(request);
  });
  app.addHook('preClose', async () => shutdown.abort());
  return pendingFaults;
}
