import type { Context } from './context';
import { settleOpenPostings } from './postings/settle';
import { MINUTE_MS, startInterval } from './time';

async function runMaintenance(context: Context): Promise<void> {
  const { store, clock } = context;
  const now = clock.now();
  await store.sessions.deleteExpired(now);
  await store.signInFailures.deleteExpired(now);
  await store.presence.deleteExpired(now);
  await settleOpenPostings(context);
}

/** Every instance runs this once a minute; each step is idempotent. Returns the function that stops it. */
export function startMaintenance(context: Context): () => void {
  return startInterval(context.clock, MINUTE_MS, () => {
    context.tasks
      .shareTask('maintenance', () => runMaintenance(context))
      .catch((error: unknown) => context.log.error({ err: error }, 'maintenance failed'));
  });
}
