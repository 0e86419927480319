// The entry point of the child process that server-process.ts starts.
import type { Clock } from '@dockbeam/core/clock';
import { closeOnSignal } from '../../server/http/shutdown';
import { systemClock } from '../../server/system-clock';
import { createServerForStandIn, LOOPBACK } from './dev-server';
import { openPostgresStore } from './dev-store';
import type { ServerProcessOptions } from './server-process';

const createScaledClock = ({ factor, originMs }: Required<ServerProcessOptions>['timeScale']): Clock => ({
  now: () => new Date(originMs + (Date.now() - originMs) * factor),
  after: (delayMs, task) => systemClock.after(delayMs / factor, task),
});

async function startServer({
  databaseUrl,
  port = 0,
  logLevel = 'silent',
  timeScale,
  ...options
}: ServerProcessOptions) {
  process.on('disconnect', () => process.exit(1));
  process.on('message', () => process.send?.(process.resourceUsage().maxRSS / 1024));

  const store = await openPostgresStore(databaseUrl);
  const clock = timeScale && createScaledClock(timeScale);
  const app = createServerForStandIn({ ...options, store, clock, log: { level: logLevel } });
  closeOnSignal(app, store);
  process.send?.(await app.listen({ host: LOOPBACK, port }));
}

void startServer(JSON.parse(process.argv[2]!));
