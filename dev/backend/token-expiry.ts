import type { Tokens } from '@dockbeam/core/api/auth';
import type { FastifyInstance } from 'fastify';

/** Returns a function that makes the server refuse every access token issued before the call. */
export function registerTokenExpiry(app: FastifyInstance): () => void {
  /** The Authorization headers issued since the last expiry. Null until the first. */
  let validHeaders: Set<string | undefined> | null = null;

  app.addHook('onSend', async ({ routeOptions }, _reply, payload) => {
    if (!validHeaders || !routeOptions.url?.startsWith('/auth/')) return;
    const { accessToken }: Partial<Tokens> = JSON.parse(String(payload));
    if (accessToken) validHeaders.add(`Bearer ${accessToken}`);
  });
  app.addHook('onRequest', async ({ headers }) => {
    if (validHeaders && !validHeaders.has(headers.authorization)) delete headers.authorization;
  });
  return () => {
    validHeaders = new Set();
  };
}
