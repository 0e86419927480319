import path from 'node:path';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { DatabaseConnectionError } from './outage';
import { wrapClient } from './queries';

export const MIGRATIONS_DIRECTORY = path.join(__dirname, 'migrations');

const CONNECTION_TIMEOUT_MS = 10_000;

/** Runs `work` on a connection of its own. */
export async function runWithConnection<Result>(
  databaseUrl: string,
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  // The running query rejects with the same error; an 'error' event without a listener would end the process.
  client.on('error', () => {});
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    const reason = cause.message || cause.code;
    throw new DatabaseConnectionError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${reason}). Start it, or correct DATABASE_URL.`,
      { cause },
    );
  });
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

/** Applies the pending migrations in one transaction. A lock serialises instances that start together. */
export function migrateDatabase(databaseUrl: string, migrationsDirectory = MIGRATIONS_DIRECTORY): Promise<void> {
  return runWithConnection(databaseUrl, async (client) => {
    await client.query("select pg_advisory_lock(hashtextextended('migrations', 0))");
    await migrate(wrapClient(client), { migrationsFolder: migrationsDirectory });
  });
}
