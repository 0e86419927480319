import { routes, type RouteName } from '@dockbeam/core/api/routes';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { ApiError } from '../../server/http/api-error';
import type { DevControls } from './controls';
import type { DevRoutes } from './dev-api';
import { LOOPBACK } from './dev-server';

type CommandName = Extract<keyof DevRoutes, `POST ${string}`>;

const callFaultSchema = z.object({
  type: z.enum(['delay', 'drop', 'dropReply', 'reject']),
  route: z.enum(Object.keys(routes) as RouteName[]).optional(),
  delayMs: z.int().min(0).optional(),
  status: z.int().min(400).max(599).optional(),
});

const erpSwitchesSchema = z.object({ rejectPostings: z.boolean(), unavailable: z.boolean(), slow: z.boolean() });

export function registerDevRoutes(app: FastifyInstance, controls: DevControls): void {
  function addCommand<Name extends CommandName>(
    name: Name,
    body: z.ZodType<DevRoutes[Name]['body']>,
    runCommand: (body: DevRoutes[Name]['body']) => unknown,
  ) {
    app.post(name.replace('POST ', ''), { schema: { body } }, async (request) => {
      await runCommand(request.body as DevRoutes[Name]['body']);
      return controls.getState();
    });
  }

  // The controls need no token, so they stay closed when the server is opened to the local network.
  app.addHook('onRequest', async ({ ip, routeOptions }) => {
    if (routeOptions.url?.startsWith('/dev/') && ip !== LOOPBACK) {
      throw new ApiError('forbidden', 'The dev controls accept requests from loopback only.');
    }
  });
  app.get('/dev/state', async () => controls.getState());
  app.get('/dev/erp/ledger', async () => ({ rows: controls.listLedgerRows() }));
  addCommand('POST /dev/next-call', callFaultSchema, (fault) => controls.failNextCall(fault));
  addCommand('POST /dev/expire-tokens', z.object({ scope: z.enum(['access', 'session']) }), ({ scope }) =>
    controls.expireTokens(scope),
  );
  addCommand('POST /dev/erp/switches', erpSwitchesSchema.partial(), (switches) => controls.setErpSwitches(switches));
  addCommand(
    'POST /dev/erp/next-posting',
    z.object({ fault: z.enum(['throttle', 'lock', 'commitThenDrop']) }),
    ({ fault }) => controls.failNextErpPosting(fault),
  );
  addCommand(
    'POST /dev/erp/change-document',
    z.object({ documentId: z.string(), change: z.enum(['halveQuantities', 'close']) }),
    ({ documentId, change }) => controls.changeErpDocument(documentId, change),
  );
  addCommand('POST /dev/date', z.object({ today: z.iso.date().nullable() }), ({ today }) => controls.setDate(today));
  addCommand('POST /dev/reset', z.object({ connected: z.boolean() }), (options) => controls.reset(options));
}
