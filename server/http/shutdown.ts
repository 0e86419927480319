import closeWithGrace from 'close-with-grace';
import type { FastifyInstance } from 'fastify';
import type { TaskTracker } from '../task-tracker';
import { SECOND_MS } from '../time';
import { ApiError } from './api-error';

/** Longer than the timeout of a posting's ERP request. */
const SHUTDOWN_TIMEOUT_MS = 45 * SECOND_MS;

/** Makes `app.close()` refuse new requests and wait for the work in flight. */
export function registerGracefulShutdown(app: FastifyInstance, tasks: TaskTracker): void {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onRequest', async () => {
    if (isClosing) throw new ApiError('unavailable', 'The server is shutting down.');
  });
  // A keep-alive connection that is busy when the shutdown starts would otherwise stay open until its timeout.
  app.addHook('onSend', async (_request, reply) => {
    if (isClosing) reply.header('connection', 'close');
  });
  app.addHook('onClose', () => tasks.waitUntilIdle());
}

/** Shuts down on SIGTERM, SIGINT and an uncaught error. */
export function closeOnSignal(app: FastifyInstance, store: { close(): Promise<void> }): void {
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: false }, async ({ err, signal }) => {
    if (err) app.log.fatal({ err }, 'uncaught error');
    app.log.info({ signal }, 'shutting down');
    await app.close();
    await store.close();
  });
}
