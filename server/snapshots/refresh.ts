import type { Clock } from '@dockbeam/core/clock';
import type { Context } from '../context';
import type { Erp } from '../erp/erp';
import { ErpFault } from '../erp/erp-fault';
import { isRecent, SECOND_MS, startInterval, waitAtMost, waitForDelay } from '../time';
import { mergeLocation } from './merge-location';
import { getSnapshotLockKey, readSnapshot } from './records';
import type { Snapshot, SnapshotScope } from './snapshot-store';

export const SNAPSHOT_MAX_AGE_MS = 14 * SECOND_MS;
/** During a refresh, a snapshot is served up to this age. Requests that waited would all resume at the same moment. */
const MAX_AGE_WHILE_REFRESHING_MS = SNAPSHOT_MAX_AGE_MS + SECOND_MS;
export const LEASE_TIMEOUT_MS = 10 * SECOND_MS;
const LEASE_RENEWAL_INTERVAL_MS = 3 * SECOND_MS;
const LEASE_POLL_INTERVAL_MS = 100;
const RETRY_DELAY_MS = 2 * SECOND_MS;

/** How long a request waits for a refresh before it is served the older snapshot. */
export const REFRESH_WAIT_MS = 5 * SECOND_MS;

/** Below the handheld's request timeout, so that it reports the ERP as slow and not the server as offline. */
const FIRST_LOAD_WAIT_MS = 9 * SECOND_MS;

/** Stores the change that `getChange` returns and resolves to the new state, or to null if there is no change. */
function updateSnapshot(
  { store }: Context,
  scope: SnapshotScope,
  getChange: (snapshot: Snapshot) => Partial<Snapshot> | null,
) {
  return store.runTransaction(getSnapshotLockKey(scope), async (transaction) => {
    const snapshot = await readSnapshot(transaction, scope);
    const change = getChange(snapshot);
    if (!change) return null;
    await transaction.snapshots.put({ ...snapshot, ...change });
    return { ...snapshot, ...change };
  });
}

async function loadLocation(context: Context, erp: Erp, snapshot: Snapshot): Promise<Snapshot['error']> {
  try {
    const contents = await erp.readLocation(snapshot.locationCode);
    if (!contents) return { code: 'noLocation', message: `Business Central has no location ${snapshot.locationCode}.` };
    await mergeLocation(context, snapshot, contents, snapshot.version);
    return null;
  } catch (error) {
    context.log.error({ err: error }, 'snapshot refresh failed');
    if (error instanceof ErpFault) return { code: 'erpUnavailable', message: error.message };
    return { code: 'unavailable', message: 'The server could not store the data from Business Central.' };
  }
}

async function runRefresh(context: Context, erp: Erp, leasedSnapshot: Snapshot): Promise<void> {
  const { clock, log } = context;
  const refreshNumber = leasedSnapshot.lastStartedRefresh;
  const updateIfLeaseHeld = (change: Partial<Snapshot>) =>
    updateSnapshot(context, leasedSnapshot, ({ lastStartedRefresh, leasedAt }) =>
      lastStartedRefresh === refreshNumber && leasedAt ? change : null,
    );

  const stopRenewal = startInterval(clock, LEASE_RENEWAL_INTERVAL_MS, () => {
    updateIfLeaseHeld({ leasedAt: clock.now() }).catch((error) => log.error({ err: error }, 'lease renewal failed'));
  });
  const readAt = clock.now();
  const error = await loadLocation(context, erp, leasedSnapshot);
  stopRenewal();
  const outcome = error ? { error, failedAt: clock.now() } : { error, failedAt: null, readAt };
  await updateIfLeaseHeld({ ...outcome, leasedAt: null, lastFinishedRefresh: refreshNumber });
}

/** Resolves once refresh `refreshNumber` or a later one has finished, on this instance or another. */
async function completeRefresh(context: Context, erp: Erp, scope: SnapshotScope, refreshNumber: number) {
  const { store, clock } = context;
  while ((await readSnapshot(store, scope)).lastFinishedRefresh < refreshNumber) {
    const leasedSnapshot = await updateSnapshot(context, scope, (snapshot) =>
      snapshot.lastFinishedRefresh >= refreshNumber || isRecent(clock, snapshot.leasedAt, LEASE_TIMEOUT_MS)
        ? null
        : { leasedAt: clock.now(), lastStartedRefresh: snapshot.lastStartedRefresh + 1 },
    );
    if (leasedSnapshot) return runRefresh(context, erp, leasedSnapshot);
    await waitForDelay(clock, LEASE_POLL_INTERVAL_MS);
  }
}

function isRefreshDue(clock: Clock, { readAt, failedAt, leasedAt }: Snapshot): boolean {
  if (failedAt) return !isRecent(clock, failedAt, RETRY_DELAY_MS);
  return !isRecent(clock, readAt, leasedAt ? MAX_AGE_WHILE_REFRESHING_MS : SNAPSHOT_MAX_AGE_MS);
}

/**
 * Returns the snapshot after refreshing it if it is too old. One refresh runs at a time across all instances.
 * `force` requires a refresh that starts after this call.
 */
export async function refreshSnapshot(context: Context, erp: Erp, scope: SnapshotScope, { force }: { force: boolean }) {
  const { store, clock, tasks } = context;
  const snapshot = await readSnapshot(store, scope);
  if (!force && !isRefreshDue(clock, snapshot)) return snapshot;

  const refreshNumber = (force ? snapshot.lastStartedRefresh : snapshot.lastFinishedRefresh) + 1;
  const refresh = tasks.shareTask(`${getSnapshotLockKey(scope)}:${refreshNumber}`, () =>
    completeRefresh(context, erp, scope, refreshNumber),
  );
  await waitAtMost(clock, snapshot.readAt ? REFRESH_WAIT_MS : FIRST_LOAD_WAIT_MS, refresh);
  return readSnapshot(store, scope);
}
