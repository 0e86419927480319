import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import type { LogLevel } from 'fastify';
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

/** Runs the server in a child process, which migrates the database and connects to the stand-in at `erpUrl`. */
export async function startServerProcess(options: ServerProcessOptions): Promise<ServerProcess> {
  const child = fork(path.join(__dirname, 'server-process-main.ts'), [JSON.stringify(options)], {
    execArgv: ['--require', 'tsx/cjs'],
  });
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
