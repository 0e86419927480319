import { randomBytes } from 'node:crypto';
import { runWithConnection } from '../../server/database/migrate';

export interface ThrowawayDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Creates an empty database on the PostgreSQL server of DATABASE_URL. The database that it names is not touched. */
export async function createThrowawayDatabase(): Promise<ThrowawayDatabase> {
  const adminUrl = process.env.DATABASE_URL;
  if (!adminUrl) {
    throw new Error(
      'DATABASE_URL is not set. Start PostgreSQL and name a role that may create databases, for example: ' +
        'export DATABASE_URL=postgres://USER:PASSWORD@127.0.0.1:5432/postgres',
    );
  }
  const runStatement = async (statement: string) => {
    await runWithConnection(adminUrl, (client) => client.query(statement));
  };

  const databaseName = `dockbeam_test_${randomBytes(8).toString('hex')}`;
  await runStatement(`create database ${databaseName} template template0 encoding 'UTF8'`);
  const url = new URL(adminUrl);
  url.pathname = databaseName;
  return {
    url: url.href,
    // DROP DATABASE WITH (FORCE) fails for an ordinary role while an autovacuum worker is connected.
    async drop() {
      await runStatement(
        `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${databaseName}' and usename = user`,
      );
      await runStatement(`drop database ${databaseName}`);
    },
  };
}
