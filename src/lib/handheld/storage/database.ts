import PQueue from 'p-queue';
import { MIGRATIONS } from './migrations';
import type { SqlDriver, SqlValue } from './sql-driver';

const PRIORITIES = { background: 0, interactive: 1, scan: 2 };
export type Priority = keyof typeof PRIORITIES;

/** Exclusive access to the connection, for the duration of one task. */
export interface Connection extends Pick<SqlDriver, 'run' | 'all'> {
  /** Updates an in-memory copy once the task's writes are durable, before any other task runs. */
  afterCommit(callback: () => void): void;
}

type Task<Result> = (connection: Connection) => Promise<Result>;

/** The only owner of the SQLite connection. Tasks run one at a time, by priority and then in order. */
export class Database {
  private readonly queue = new PQueue({ concurrency: 1 });
  private closed = false;
  private pendingScanCount = 0;

  private constructor(private readonly sql: SqlDriver) {}

  static async open(sql: SqlDriver): Promise<Database> {
    // With synchronous = NORMAL, a battery pulled after the good tone could lose the scan.
    await sql.exec('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;');
    const database = new Database(sql);
    await database.migrateSchema();
    return database;
  }

  queryRows<Row>(priority: Priority, statement: string, params: SqlValue[] = []): Promise<Row[]> {
    return this.runExclusive(priority, (connection) => connection.all<Row>(statement, params));
  }

  /** For a task with at most one write statement, which is atomic by itself. */
  runExclusive<Result>(priority: Priority, task: Task<Result>): Promise<Result> {
    const result = this.queue.add(() => this.executeTask(task), { priority: PRIORITIES[priority] });
    if (priority !== 'scan') return result;
    this.pendingScanCount++;
    return result.finally(() => this.pendingScanCount--);
  }

  /** Whether a task with the priority `scan` is waiting or running. */
  hasPendingScan(): boolean {
    return this.pendingScanCount > 0;
  }

  runTransaction<Result>(priority: Priority, task: Task<Result>): Promise<Result> {
    return this.runExclusive(priority, (connection) => this.wrapInTransaction(() => task(connection)));
  }

  /** Empties the write-ahead log, which the next start would otherwise have to read. */
  runCheckpoint(): Promise<void> {
    return this.runExclusive('background', () => this.sql.exec('PRAGMA wal_checkpoint(TRUNCATE)'));
  }

  async close(): Promise<void> {
    this.closed = true;
    await this.queue.onIdle();
  }

  private async executeTask<Result>(task: Task<Result>): Promise<Result> {
    if (this.closed) throw new Error('The database is closed.');
    const callbacks: (() => void)[] = [];
    const result = await task({
      run: (statement, params) => this.sql.run(statement, params),
      all: (statement, params) => this.sql.all(statement, params),
      afterCommit: (callback) => void callbacks.push(callback),
    });
    callbacks.forEach((callback) => callback());
    return result;
  }

  private async wrapInTransaction<Result>(task: () => Promise<Result>): Promise<Result> {
    await this.sql.exec('BEGIN IMMEDIATE');
    try {
      const result = await task();
      await this.sql.exec('COMMIT');
      return result;
    } catch (error) {
      // After some errors, such as a full disk, SQLite has already rolled back and ROLLBACK fails.
      await this.sql.exec('ROLLBACK').catch(() => {});
      throw error;
    }
  }

  private async migrateSchema(): Promise<void> {
    const [row] = await this.sql.all<{ user_version: number }>('PRAGMA user_version', []);
    const storedVersion = row?.user_version ?? 0;
    if (storedVersion > MIGRATIONS.length) {
      throw new Error(`Schema version ${storedVersion} is newer than this app's version ${MIGRATIONS.length}.`);
    }
    for (const [index, script] of MIGRATIONS.entries()) {
      if (index < storedVersion) continue;
      await this.wrapInTransaction(() => this.sql.exec(`${script} PRAGMA user_version = ${index + 1};`));
    }
  }
}
