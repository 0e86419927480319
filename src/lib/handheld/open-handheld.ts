import type { RouteName } from '@dockbeam/core/api/routes';
import { ignoreApiError } from './api/error-kinds';
import { loadContext } from './context';
import { createDocuments } from './documents/documents';
import { createWorkStore } from './documents/work-store';
import { createQueue } from './queue/queue';
import { createSession } from './session/session';
import { createStatusSource } from './status';
import type { LocationCache } from './sync/location-cache';
import type { Handheld, HandheldOptions } from './types/handheld';
import type { WorkStore } from './types/work-store';
import { startWorkers } from './workers';

/** A supervisor can call these for their own user. */
const ACCOUNT_CHANGING_ROUTES: readonly RouteName[] = ['updateUser', 'issueBadge', 'revokeBadge'];

/** Resolves once the stored state is loaded, without waiting for the network. */
export async function openHandheld(options: HandheldOptions): Promise<Handheld> {
  const context = await loadContext(options);
  const { api, background, connectivity, database, events, http, location, settings } = context;
  const workers = startWorkers(context);
  const { getStatus, subscribeToStatus } = createStatusSource(context, workers);
  const unsubscribeFromLink = options.services.network.onLinkChange((linked) => connectivity.handleLinkChange(linked));
  const workStores = new WeakMap<LocationCache, WorkStore>();

  return {
    getStatus,
    subscribe: (topic, listener) =>
      topic === 'status' ? subscribeToStatus(listener) : events.subscribe(topic, listener),
    session: createSession(context),
    documents: createDocuments(context, workers),
    queue: createQueue(context, workers),
    async callApi(name, request) {
      const response = await api.callSignedIn(name, request);
      if (ACCOUNT_CHANGING_ROUTES.includes(name)) await api.refreshAccount().catch(ignoreApiError);
      return response;
    },
    async getWorkStore() {
      const cache = location.getCache();
      if (!cache) return null;
      await cache.loadCatalog();
      const workStore = workStores.get(cache) ?? createWorkStore(context, workers, cache);
      workStores.set(cache, workStore);
      return workStore;
    },
    setPreferences: (change) =>
      settings.updateSettings('locationCode' in change ? { ...change, editedDocument: null } : change),
    handleForeground: workers.handleForeground,
    async close() {
      unsubscribeFromLink();
      events.close();
      background.close();
      http.close();
      await database.close();
    },
  };
}
