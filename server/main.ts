import { createBusinessCentralGateway } from './business-central/gateway';
import { runCommand } from './commands/run-command';
import { readConfig, serverConfigSchema } from './config';
import { migrateDatabase } from './database/migrate';
import { createPostgresStore } from './database/postgres-store';
import { closeOnSignal } from './http/shutdown';
import { createServer } from './server';
import { systemClock } from './system-clock';

runCommand(async () => {
  const config = readConfig(serverConfigSchema, process.env);
  await migrateDatabase(config.DATABASE_URL);

  const store = createPostgresStore(config.DATABASE_URL, config.DATABASE_POOL_SIZE);
  const credentials = { clientId: config.ENTRA_CLIENT_ID, clientSecret: config.ENTRA_CLIENT_SECRET };
  const app = createServer({
    store,
    erp: createBusinessCentralGateway({ credentials, clock: systemClock }),
    clock: systemClock,
    tokenSecret: config.TOKEN_SECRET,
    log: { level: config.LOG_LEVEL },
    requestsPerMinute: config.REQUESTS_PER_MINUTE,
    trustProxy: config.TRUST_PROXY,
  });
  closeOnSignal(app, store);
  await app.listen({ host: config.HOST, port: config.PORT });
});
