import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { setTimeout as waitForDelay } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { runCommand } from '../../server/commands/run-command';
import { LOOPBACK } from '../backend/dev-server';
import { openPostgresStore } from '../backend/dev-store';
import { createMemoryStore } from '../backend/memory/memory-store';
import { startStack, type Stack } from '../backend/stack';
import { DEV_PROJECT, EXPO_CLI, expoEnvironment } from './expo-environment';

const LOCAL_ORIGINS = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;
const POLL_INTERVAL_MS = 200;

/** The ports are fixed because the browser stores the app's data per origin, and the app its session per server. */
function parseOptions() {
  const { values } = parseArgs({
    options: {
      lan: { type: 'boolean', default: false },
      port: { type: 'string', default: '8081' },
      'server-port': { type: 'string', default: '8787' },
    },
  });
  return { isLan: values.lan, appPort: Number(values.port), serverPort: Number(values['server-port']) };
}

async function checkPortIsFree(port: number, optionName: string): Promise<void> {
  if (!Number.isInteger(port) || port < 1 || port > 65_535) throw new Error(`${optionName} must be from 1 to 65535.`);
  const probe = createServer().listen(port, LOOPBACK);
  await once(probe, 'listening').catch(() => {
    throw new Error(`Port ${port} is in use. Stop the other process, or run: npm run dev -- ${optionName} ${port + 1}`);
  });
  await once(probe.close(), 'close');
}

async function startBackend(port: number, isLan: boolean): Promise<Stack> {
  const databaseUrl = process.env.DATABASE_URL;
  const stateDirectory = path.join(DEV_PROJECT, '.state', databaseUrl ? 'postgres' : 'memory');
  const store = databaseUrl
    ? await openPostgresStore(databaseUrl)
    : createMemoryStore(path.join(stateDirectory, 'store.bin'));
  const host = isLan ? '0.0.0.0' : LOOPBACK;
  return startStack({ store, stateDirectory, host, port, allowedOrigins: LOCAL_ORIGINS, log: { level: 'warn' } });
}

function startExpo(port: number, serverUrl: string) {
  // Without ipv4first, "localhost" can resolve to ::1 only, and 127.0.0.1 would refuse the connection.
  const nodeArguments = ['--dns-result-order=ipv4first', EXPO_CLI];
  return spawn(process.execPath, [...nodeArguments, 'start', '--web', '--localhost', '--port', String(port)], {
    cwd: DEV_PROJECT,
    env: { ...expoEnvironment, EXPO_PUBLIC_SERVER_URL: serverUrl },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

async function waitUntilReachable(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))) await waitForDelay(POLL_INTERVAL_MS, null, { ref: false });
}

const listLanUrls = (port: number) =>
  Object.values(networkInterfaces())
    .flat()
    .flatMap((network) => (network?.family === 'IPv4' && !network.internal ? `http://${network.address}:${port}` : []));

function describeStore(databaseUrl?: string): string {
  if (!databaseUrl) return 'in memory, saved in dev/.state (set DATABASE_URL to use PostgreSQL)';
  const { host, pathname } = new URL(databaseUrl);
  return `PostgreSQL at ${host}${pathname}`;
}

function printSummary({ url, store, controls }: Stack, appUrl: string, lanUrls: string[]): void {
  const formatRow = (label: string, value: string) => `  ${label.padEnd(12)}${value}`;
  const rows = [
    formatRow('server', url),
    ...lanUrls.map((lanUrl) => formatRow('network', `${lanUrl} (open to the local network, with these logins)`)),
    formatRow('store', describeStore(store.databaseUrl)),
    ...controls.getState().logins.map(({ role, email, password }) => formatRow(role, `${email}  ${password}`)),
  ];
  console.log(
    [
      '',
      `Dockbeam is running at ${appUrl}`,
      '',
      ...rows,
      '',
      'The first page load builds the app. Ctrl-C stops everything.',
      '',
    ].join('\n'),
  );
}

runCommand(async () => {
  const { isLan, appPort, serverPort } = parseOptions();
  await checkPortIsFree(appPort, '--port');
  await checkPortIsFree(serverPort, '--server-port');

  const stack = await startBackend(serverPort, isLan);
  const expo = startExpo(appPort, stack.url);
  for (const event of ['SIGINT', 'SIGTERM', 'SIGHUP', 'exit']) process.on(event, () => expo.kill());

  const appUrl = `http://localhost:${appPort}`;
  void waitUntilReachable(`${appUrl}/status`).then(() =>
    printSummary(stack, appUrl, isLan ? listLanUrls(serverPort) : []),
  );
  await once(expo, 'exit');
  await stack.close();
  process.exit(expo.killed ? 0 : 1);
});
