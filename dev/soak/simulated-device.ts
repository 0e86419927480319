import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { Clock } from '@dockbeam/core/clock';
import { DAY_MS } from '@dockbeam/core/dates';
import { openHandheld } from '../../src/lib/handheld/open-handheld';
import type { Handheld, HandheldOptions } from '../../src/lib/handheld/types/handheld';
import { createMemoryVault } from '../handheld/memory-vault';
import { openNodeSql } from '../handheld/node-sql';
import { FaultyNetwork } from './faulty-network';
import type { Simulation } from './simulation';

const MAX_WRITES_UNTIL_FAULT = 40;
const MAX_CLOCK_OFFSET_MS = 30 * DAY_MS;
const NON_WRITING_STATEMENT = /^\s*(SELECT|PRAGMA|ROLLBACK)/;

export class DiskFullError extends Error {}

/** Shortens the backoffs from 30 s upwards, so that a posting can use up its attempts within a short run. */
const shortenLongDelay = (delayMs: number) => (delayMs < 30_000 ? delayMs : delayMs / 20);

const waitForever = () => new Promise<never>(() => {});

/** A handheld's hardware. Its SQLite database and token vault survive a crash of the app, and nothing else does. */
export class SimulatedDevice {
  readonly network: FaultyNetwork;
  private readonly sql = openNodeSql();
  private readonly vault = createMemoryVault();
  private clockOffsetMs = 0;
  private writesUntilCrash = Infinity;
  private writesUntilFailure = Infinity;
  /** Aborted by a crash. */
  private process = new AbortController();
  private handheld: Handheld | null = null;

  constructor(private readonly simulation: Simulation) {
    this.network = new FaultyNetwork(simulation);
  }

  readonly now = () => new Date(this.simulation.clock.now().getTime() + this.clockOffsetMs);

  /** Starts the app if it is not running. Resolves to null if it crashes, in which case `task` is never resumed. */
  async runInApp<Result>(task: (handheld: Handheld) => Promise<Result>): Promise<Result | null> {
    if (this.process.signal.aborted) {
      this.sql.recoverFromCrash();
      this.process = new AbortController();
      this.handheld = null;
    }
    const crashSignal = this.process.signal;
    const runTask = async () => task((this.handheld ??= await openHandheld(this.createOptions(crashSignal))));
    const taskEnd = new AbortController();
    const crash = once(crashSignal, 'abort', { signal: taskEnd.signal }).then(() => null);
    return Promise.race([runTask(), crash]).finally(() => taskEnd.abort());
  }

  injectFaults(): void {
    const { faults, random } = this.simulation;
    const getWriteCount = () => 1 + random.getInteger(MAX_WRITES_UNTIL_FAULT);
    if (this.writesUntilCrash === Infinity && faults.shouldInject('handheldRestarted')) {
      this.writesUntilCrash = getWriteCount();
    }
    if (this.writesUntilFailure === Infinity && faults.shouldInject('handheldWriteFailed')) {
      this.writesUntilFailure = getWriteCount();
    }
    if (faults.shouldInject('clockJumped')) {
      this.clockOffsetMs = random.getInteger(2 * MAX_CLOCK_OFFSET_MS) - MAX_CLOCK_OFFSET_MS;
    }
    if (faults.shouldInject('handheldOffline')) this.network.goOffline();
    if (faults.shouldInject('accessTokenExpired')) this.network.expireAccessToken();
  }

  cancelFaults(): void {
    this.writesUntilCrash = Infinity;
    this.writesUntilFailure = Infinity;
  }

  powerOff(): void {
    this.process.abort();
    this.sql.close();
  }

  /** After a crash no call starts and none returns, so not even the app's error handlers run. */
  private async callDevice<Result>(crashSignal: AbortSignal, isWrite: boolean, call: () => Promise<Result>) {
    if (crashSignal.aborted) return waitForever();
    if (isWrite && --this.writesUntilFailure === 0) {
      this.writesUntilFailure = Infinity;
      throw new DiskFullError('The simulated disk is full.');
    }
    const result = call();
    if (isWrite && --this.writesUntilCrash === 0) {
      this.writesUntilCrash = Infinity;
      this.process.abort();
    }
    await Promise.allSettled([result]);
    return crashSignal.aborted ? waitForever() : result;
  }

  private createOptions(crashSignal: AbortSignal): HandheldOptions {
    const { network, simulation, sql, vault } = this;
    const callSql = <Result>(statement: string, call: () => Promise<Result>) =>
      this.callDevice(crashSignal, !NON_WRITING_STATEMENT.test(statement), call);
    const clock: Clock = {
      now: this.now,
      after: (delayMs, task) => simulation.clock.after(shortenLongDelay(delayMs), () => crashSignal.aborted || task()),
    };
    return {
      generateId: randomUUID,
      sql: {
        exec: (script) => callSql(script, () => sql.exec(script)),
        run: (statement, params) => callSql(statement, () => sql.run(statement, params)),
        all: (statement, params) => callSql(statement, () => sql.all(statement, params)),
      },
      services: {
        // Only the path is used: the cluster picks the server.
        defaultServerUrl: 'http://127.0.0.1',
        clock,
        vault: {
          read: (key) => this.callDevice(crashSignal, false, () => vault.read(key)),
          write: (key, value) => this.callDevice(crashSignal, true, () => vault.write(key, value)),
          remove: (key) => this.callDevice(crashSignal, true, () => vault.remove(key)),
        },
        network: {
          fetch: (url, init) => this.callDevice(crashSignal, false, () => network.fetch(url, init)),
          onLinkChange(listener) {
            network.linkListener = listener;
            return () => {};
          },
        },
        crashes: {
          identify() {},
          reportPostingError() {},
          reportCrash(error) {
            if (!(error instanceof DiskFullError)) simulation.unexpectedErrors.push(error);
          },
        },
      },
    };
  }
}
