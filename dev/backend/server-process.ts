import { fork } from 'node:child_process';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import path from 'node:path';
import type { LogLevel } from 'fastify';
import { bundleServer } from '../../server/build/bundle';
import type { DevServerOptions } from './dev-server';

export interface ServerProcessOptions extends Pick<DevServerOptions, 'erpUrl' | 'erpTimeoutMs' | 'requestsPerMinute'> {
  databaseUrl: string;
  /** Default: a free port. */
  port?: number;
  /** Default: silent. */
  logLevel?: LogLevel;
  /**
   * Makes the server's clock, timers included, run `factor` times as fast from the real instant `originMs`. That
   * shortens token lifetimes, the snapshot's age, its lease and `erpTimeoutMs` alike.
   */
  timeScale?: { factor: number; originMs: number };
}

export interface ServerProcess {
  url: string;
  pid: number;
  /** The highest resident set size so far. */
  getPeakMemoryMb(): Promise<number>;
  /** Sends `signal` and waits for the exit. SIGTERM finishes the work in flight; SIGKILL does not. */
  stop(signal?: 'SIGTERM' | 'SIGKILL'): Promise<void>;
}

let scriptPath: string | undefined;

/** Bundled like the production build, so the child starts as fast and uses as much memory as that does. */
function buildScript(): string {
  const outputDirectory = path.join(__dirname, '../.state', `server-process-${process.pid}`);
  bundleServer([path.join(__dirname, 'server-process-main.ts')], outputDirectory);
  process.on('exit', () => rmSync(outputDirectory, { recursive: true, force: true }));
  return path.join(outputDirectory, 'server-process-main.js');
}

/** Runs the server in a child process, which migrates the database and connects to the stand-in at `erpUrl`. */
export async function startServerProcess(options: ServerProcessOptions): Promise<ServerProcess> {
  scriptPath ??= buildScript();
  const child = fork(scriptPath, [JSON.stringify(options)], { execArgv: [] });
  const exited = once(child, 'exit');

  async function receiveMessage<Message>(): Promise<Message> {
    const message = await Promise.race([once(child, 'message'), exited.then(() => null)]);
    if (!message) throw new Error(`The server process ${child.pid} exited with code ${child.exitCode}`);
    return message[0];
  }

  return {
    url: await receiveMessage<string>(),
    pid: child.pid!,
    getPeakMemoryMb() {
      child.send('getPeakMemoryMb');
      return receiveMessage<number>();
    },
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exited;
    },
  };
}
