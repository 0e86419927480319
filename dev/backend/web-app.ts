import { existsSync } from 'node:fs';
import path from 'node:path';
import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Serves the exported app from the API's own origin. */
export function registerWebApp(app: FastifyInstance, webRoot: string): void {
  if (!existsSync(path.join(webRoot, 'index.html'))) {
    throw new Error(`${webRoot} holds no web export. Run "npm run build:web" first.`);
  }
  app.register(serveStatic, { root: path.resolve(webRoot) });
  // Decided by the Accept header, because a screen and an API route can have the same path.
  app.addHook('onRequest', async ({ method, headers }, reply) => {
    if (method === 'GET' && headers.accept?.startsWith('text/html')) return reply.sendFile('index.html');
  });
}
