import { dequal } from 'dequal';
import type { HandheldContext } from './context';
import { listLocalItems, requiresAction } from './queue/queue-items';
import type { HandheldStatus } from './types/status';
import type { Workers } from './workers';

const IDLE_SYNC = { running: false, progress: null, fault: null, dataAsOf: null };

function computeStatus(context: HandheldContext, { reconciler }: Workers): HandheldStatus {
  const { connectivity, location, records, sessions, settings } = context;
  const { deviceId, language, locationCode, separator, sessionExpired } = settings.getSettings();
  const account = sessions.getSession()?.account ?? null;
  const cache = location.getCache();
  const rows = listLocalItems(context).map(({ row }) => row);
  const otherDevicesFailures = reconciler.listCompanyPostings().filter(({ state }) => state === 'failed');
  return {
    deviceId,
    serverUrl: sessions.getServerUrl(),
    account,
    sessionExpired: sessionExpired && !account,
    badgeSignIn: sessions.getDeviceToken() !== null,
    locationCode: location.getCode(),
    preferences: { language, separator, locationCode },
    online: connectivity.isOnline(),
    sync: cache ? { ...cache.syncActivity, dataAsOf: records.getSyncState(cache.scope).dataAsOf } : IDLE_SYNC,
    queuedCount: rows.filter(({ state }) => state === 'queued' || state === 'sending').length,
    actionRequiredCount: rows.filter(requiresAction).length + otherDevicesFailures.length,
    colleagues: cache?.colleagues ?? {},
  };
}

/** Returns `previous` if nothing differs, and otherwise keeps its unchanged properties. */
function mergeChangedProperties<Value extends object>(previous: Value, next: Value): Value {
  const changedEntries = Object.entries(next).filter(([key, value]) => !dequal(value, previous[key as keyof Value]));
  return changedEntries.length > 0 ? { ...previous, ...Object.fromEntries(changedEntries) } : previous;
}

/** The status is derived from the other parts, whenever one of them emits `status` or `queue`. */
export function createStatusSource(context: HandheldContext, workers: Workers) {
  const listeners = new Set<() => void>();
  let status = computeStatus(context, workers);

  function updateStatus() {
    const previous = status;
    status = mergeChangedProperties(previous, computeStatus(context, workers));
    if (status !== previous) listeners.forEach((listener) => listener());
  }

  context.events.subscribe('status', updateStatus);
  context.events.subscribe('queue', updateStatus);

  return {
    getStatus: () => status,
    subscribeToStatus(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
