import type { HandheldContext } from './context';
import { createOutbox } from './postings/outbox';
import { createReconciler } from './postings/reconciler';
import { createDocumentSync } from './sync/document-sync';
import { createPresence } from './sync/presence';
import { createSsccPool } from './sync/sscc-pool';

const HEARTBEAT_INTERVAL_MS = 15_000;
const CLEANUP_INTERVAL_MS = 60 * 60 * 1000;

/** Starts the jobs that run whatever the screens do, and decides when each of them runs. */
export function startWorkers(context: HandheldContext) {
  const { background, connectivity, crashes, events, history, location, records, sessions, work } = context;
  const outbox = createOutbox(context, () => void reconciler.reconcileLocalPostings());
  const reconciler = createReconciler(context, () => {
    void outbox.drainOutbox();
    presence.reportIfChanged();
  });
  const syncDocuments = createDocumentSync(context);
  const presence = createPresence(context);
  const ssccPool = createSsccPool(context);

  const cleanUpStorage = background.createJob(async () => {
    if ((await history.pruneHistory()) > 0) events.emit('queue');
    await work.deleteEmptyWork();
  });

  function runHeartbeat() {
    if (!connectivity.isOnline()) return;
    // Resumes the outbox after a failed write.
    void outbox.drainOutbox();
    void reconciler.reconcileLocalPostings();
    void reconciler.refreshCompanyPostings();
    void presence.exchangePresence();
  }

  function refreshAccountData() {
    runHeartbeat();
    // Not part of the heartbeat: with a full disk, every run would use up SSCCs that it cannot store.
    void ssccPool.refillPool();
  }

  function refreshAll() {
    refreshAccountData();
    if (connectivity.isOnline()) void syncDocuments();
  }

  /** Not `refreshAll`: if requests time out because the server is overloaded, that would multiply the load. */
  function resumeInterruptedWork() {
    const scope = location.getScope();
    if (!scope || !connectivity.isOnline()) return;
    void outbox.drainOutbox();
    if (records.getSyncState(scope).dataAsOf === null) void syncDocuments();
  }

  const readConditions = () => ({
    session: sessions.getSession(),
    scopeKey: location.getScope()?.key,
    account: sessions.getSession()?.account,
    online: connectivity.isConfirmedOnline(),
    reconnectCount: connectivity.reconnectCount,
  });

  let conditions: Partial<ReturnType<typeof readConditions>> = {};

  function handleConditionChange() {
    const previous = conditions;
    conditions = readConditions();
    const hasChanged = (key: keyof typeof conditions) => conditions[key] !== previous[key];
    const hasNewOwner = hasChanged('session') || hasChanged('scopeKey');
    if (hasChanged('session')) crashes.identify(conditions.account?.user.id ?? null);
    if (hasNewOwner) {
      events.emit('documents', 'catalog', 'queue');
      // Ahead of the first scan, which needs the whole catalog in memory.
      void background.runTask(async () => location.getCache()?.loadCatalog());
    }
    if (hasChanged('session') || hasChanged('reconnectCount')) void outbox.flushOutbox();
    if (hasNewOwner || hasChanged('reconnectCount')) refreshAll();
    else if (hasChanged('account')) refreshAccountData();
    else if (hasChanged('online')) resumeInterruptedWork();
  }

  events.subscribe('status', handleConditionChange);
  // Queueing an edited posting returns the supervisor to their own location.
  events.subscribe('queue', handleConditionChange);
  handleConditionChange();
  void cleanUpStorage();
  background.setInterval(HEARTBEAT_INTERVAL_MS, runHeartbeat);
  background.setInterval(CLEANUP_INTERVAL_MS, () => void cleanUpStorage());

  function handleForeground() {
    connectivity.probeIfOffline();
    void outbox.flushOutbox();
    void cleanUpStorage();
    refreshAll();
  }

  return { handleForeground, outbox, presence, reconciler, ssccPool, syncDocuments };
}

export type Workers = ReturnType<typeof startWorkers>;
