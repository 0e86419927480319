import { parseArgs } from 'node:util';
import { ADMIN_COMMANDS } from './commands/admin-commands';
import { runCommand } from './commands/run-command';
import { databaseConfigSchema, readConfig } from './config';
import { migrateDatabase } from './database/migrate';
import { createPostgresStore } from './database/postgres-store';

const USAGE = `Usage: npm run admin -- COMMAND

  create-company --company NAME --email ADDRESS --name NAME   Create a company and its first supervisor
  reset-password --email ADDRESS                              Set a user's password
  finish-restore --skip-ssccs COUNT [--gs1-prefix DIGITS]     Run once after restoring a backup
  write-off-postings --environment NAME --name NAME           End the postings that wait for a deleted ERP

Passwords are read from the terminal or from standard input.`;

runCommand(async () => {
  const {
    positionals,
    values: { help, ...options },
  } = parseArgs({
    allowPositionals: true,
    options: {
      company: { type: 'string' },
      email: { type: 'string' },
      environment: { type: 'string' },
      'gs1-prefix': { type: 'string' },
      help: { type: 'boolean', short: 'h' },
      name: { type: 'string' },
      'skip-ssccs': { type: 'string' },
    },
  });
  if (help) return console.log(USAGE);
  const [commandName = '', extraArgument] = positionals;
  const runAdminCommand = ADMIN_COMMANDS.get(commandName);
  if (!runAdminCommand) throw new Error(USAGE);
  if (extraArgument) throw new Error(`Unexpected argument "${extraArgument}". Put quotes around a name with spaces.`);

  const { DATABASE_URL } = readConfig(databaseConfigSchema, process.env);
  await migrateDatabase(DATABASE_URL);
  const store = createPostgresStore(DATABASE_URL);
  console.log(await runAdminCommand(store, options));
  await store.close();
});
