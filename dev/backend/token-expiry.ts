import type { Tokens } from '@dockbeam/core/api/auth';
import type { FastifyInstance } from 'fastify';

/** Returns a function that makes the server refuse every access token issued before the call. */
export function registerTokenExpiry(app: FastifyInstance): () => void {
  /** The Authorization headers issued since the last expiry. Null until the first. */
  let validHeaders: Set<string | undefined> | null = null;

  app.addHook('preSerialization', async (_request, _reply, payload: Partial<Tokens>) => {
    if (payload.accessToken) validHeaders?.add(`Bearer ${payload.accessToken}`);
  });
  app.addHook('onRequest', async ({ headers }) => {
    if (validHeaders && !validHeaders.has(headers.authorization)) delete headers.authorization;
  });
  return () => {
    validHeaders = new Set();
  };
}
