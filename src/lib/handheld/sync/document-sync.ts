import { RECORD_TYPES } from '@dockbeam/core/model/changes';
import { ApiError } from '../api/api-error';
import { isRejection, isSessionError, toErrorBody } from '../api/error-kinds';
import type { HandheldContext } from '../context';
import type { ActiveSession } from '../session/session-store';
import type { Scope } from '../storage/scope';
import type { LocationCache } from './location-cache';

/** A share of the download. Each report renders a frame, which competes with scans. */
const MIN_PROGRESS_STEP = 0.05;
/** Long enough for a slow device to store a scan and show its result. */
const SCAN_PAUSE_MS = 60;

const isPowerOfTwo = (value: number) => (value & (value - 1)) === 0;

/** Null for the errors that the status already shows, as offline or as signed out. */
function toSyncFault(error: unknown) {
  if (!(error instanceof ApiError)) return { code: 'device', message: 'The documents could not be stored.' };
  return error.kind === 'unreachable' || isSessionError(error) ? null : toErrorBody(error);
}

/** Returns the trigger of the delta sync. With `fresh`, the server reads the ERP instead of its snapshot. */
export function createDocumentSync(context: HandheldContext) {
  const { api, background, clock, database, events, location, records, sessions } = context;
  let isFreshRequested = false;

  function updateActivity(cache: LocationCache, change: Partial<LocationCache['syncActivity']>) {
    cache.syncActivity = { ...cache.syncActivity, ...change };
    events.emit('status');
  }

  function reportProgress(cache: LocationCache, done: number, total: number) {
    const reported = cache.syncActivity.progress;
    if (!reported || done - reported.done >= total * MIN_PROGRESS_STEP)
      updateActivity(cache, { progress: { done, total } });
  }

  async function yieldToScan() {
    if (database.hasPendingScan()) await new Promise<void>((resolve) => background.setTimeout(SCAN_PAUSE_MS, resolve));
  }

  /** Each page is requested while the caller stores the previous one. */
  async function* fetchPages(scope: Scope, fresh: boolean) {
    const requestPage = (query: { since?: number; fresh?: 'true'; continuation?: 'true' }) =>
      api.callForScope(scope, 'documents', { query: { location: scope.locationCode, ...query } });
    const since = records.getSyncState(scope).cursor || undefined;
    let page = await requestPage({ since, fresh: fresh ? 'true' : undefined });
    while (page.more) {
      const nextPage = requestPage({ since: page.cursor, continuation: 'true' });
      // Prevents an unhandled rejection before the `await` below, which the caller may never reach.
      nextPage.catch(() => {});
      yield page;
      page = await nextPage;
    }
    yield page;
  }

  async function downloadPages(session: ActiveSession, cache: LocationCache, fresh: boolean) {
    const { scope } = cache;
    const isCurrent = () => sessions.getSession() === session && location.getScope()?.key === scope.key;
    let pageCount = 0;
    let doneCount = 0;
    let hasUnannouncedChanges = false;
    const announceChanges = () => {
      if (hasUnannouncedChanges) events.emit('documents', 'catalog');
      hasUnannouncedChanges = false;
    };

    try {
      for await (const page of fetchPages(scope, fresh)) {
        pageCount++;
        const dataAsOf = new Date(clock.now().getTime() - page.ageMs).toISOString();
        await sessions.updateAccount(session, page.account);
        if (page.connectionId !== scope.connectionId || page.locationCode !== scope.locationCode) return;

        if ((await records.storeChanges('background', scope, page, yieldToScan)) > 0) hasUnannouncedChanges = true;
        if (!page.more) {
          if (page.floor > records.getSyncState(scope).floor) {
            hasUnannouncedChanges = true;
            await records.deleteBelowFloor(scope, page.floor);
          }
          await records.updateSyncState(scope, { cursor: page.cursor, dataAsOf });
          updateActivity(cache, { fault: page.erpFault ? { code: 'erpUnavailable', message: page.erpFault } : null });
          if (pageCount > 1) void background.runTask(() => database.runCheckpoint());
          return;
        }

        await records.updateSyncState(scope, { cursor: page.cursor });
        doneCount += RECORD_TYPES.reduce((count, type) => count + page[type].length, 0);
        reportProgress(cache, doneCount, doneCount + page.remaining);
        // A list that reloaded after every page would make a first load quadratic.
        if (isPowerOfTwo(pageCount)) announceChanges();
        if (!isCurrent()) return;
      }
    } finally {
      announceChanges();
    }
  }

  const runSync = background.createJob(async () => {
    const fresh = isFreshRequested;
    isFreshRequested = false;
    const session = sessions.getSession();
    const cache = location.getCache();
    if (!session) return;
    if (!cache) return api.refreshAccount();

    updateActivity(cache, { running: true });
    try {
      await downloadPages(session, cache, fresh);
    } catch (error) {
      updateActivity(cache, { fault: toSyncFault(error) });
      if (!isRejection(error)) throw error;
      // The user's location or the company's connection may have changed.
      await api.refreshAccount();
    } finally {
      updateActivity(cache, { running: false, progress: null });
    }
  });

  return function syncDocuments({ fresh = false } = {}): Promise<void> {
    isFreshRequested ||= fresh;
    return runSync();
  };
}
