import type { Clock } from '@dockbeam/core/clock';
import { getSnapshotLockKey, rebaseSnapshot } from '../snapshots/records';
import type { Store } from '../store';

/**
 * Run after a restore. Otherwise ended sessions would work again, and reserved SSCCs would be issued twice.
 * `laterGs1Prefix` is a prefix that was entered after the backup.
 */
export async function finishRestore(
  store: Store,
  clock: Clock,
  skippedSsccCount: number,
  laterGs1Prefix: string | null = null,
): Promise<void> {
  const companies = await store.companies.listAll();
  for (const company of companies) {
    for (const user of await store.users.listByCompany(company.id)) await store.sessions.deleteByUser(user.id);
  }
  for (const gs1Prefix of new Set([laterGs1Prefix, ...companies.map(({ settings }) => settings.gs1Prefix)])) {
    if (gs1Prefix) await store.ssccs.incrementCounter(gs1Prefix, skippedSsccCount);
  }
  // Handhelds can hold records that were created after the backup, for which there would never be a tombstone.
  for (const scope of await store.snapshots.listAll()) {
    await store.runTransaction(getSnapshotLockKey(scope), (transaction) => rebaseSnapshot(transaction, clock, scope));
  }
}
