import { errorBodySchema } from '@dockbeam/core/api/errors';
import type { Route } from '@dockbeam/core/api/route';
import { routes, type RouteName } from '@dockbeam/core/api/routes';
import { LIMITS } from '@dockbeam/core/limits';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { authorizeRequest } from '../auth/authorize';
import type { Caller, Context } from '../context';
import { checkArrayLimits } from './array-limits';
import type { Handlers } from './handler';
import { serializeResponse } from './raw-json';
import { ResponseBufferPool } from './response-buffers';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
}

/** The schemas and the access check of the same route guarantee the narrower types that its handler declares. */
type UntypedHandler = (context: Context, request: unknown) => Promise<object>;

const PAYLOAD_ROUTES: RouteName[] = ['post', 'approve', 'reportFailure'];
const PROBE_ROUTES: RouteName[] = ['health', 'ready'];

const buildSchema = (name: RouteName, route: Route): FastifySchema => ({
  operationId: name,
  summary: route.summary,
  security: route.access === 'anyone' ? [] : [{ accessToken: [] }],
  ...(route.access === 'supervisor' && { description: 'Supervisors only.' }),
  ...(route.params && { params: route.params }),
  ...(route.query && { querystring: route.query }),
  ...(route.headers && { headers: route.headers }),
  ...(route.body && { body: route.body }),
  response: { 200: route.response, default: errorBodySchema },
});

export function registerRoutes(app: FastifyInstance, context: Context, handlers: Handlers): void {
  app.decorateRequest('caller', null);
  const responseBuffers = new ResponseBufferPool();

  for (const [name, route] of Object.entries(routes) as [RouteName, Route][]) {
    const handleRequest = handlers[name] as UntypedHandler;
    app.route({
      method: route.method,
      url: route.path,
      schema: buildSchema(name, route),
      ...(PROBE_ROUTES.includes(name) && { logLevel: 'silent', config: { rateLimit: false } }),
      ...(PAYLOAD_ROUTES.includes(name) && {
        bodyLimit: LIMITS.postingBodyBytes,
        preValidation: async (request) => checkArrayLimits(request.body),
      }),
      // Runs after the rate limit and before the body is read.
      async preParsing(request) {
        if (route.access === 'anyone') return;
        request.caller = await authorizeRequest(context, request.headers.authorization, route.access);
      },
      async handler(request, reply) {
        const requestContext = { ...context, ...request.caller, log: request.log };
        const body = await context.tasks.trackTask(handleRequest(requestContext, request));
        reply.type('application/json; charset=utf-8');
        return responseBuffers.encodeBody(serializeResponse(body), reply.raw);
      },
    });
  }
}
