import { readBadgeCode } from '@dockbeam/core/barcode/own-codes';
import type { Changes } from '@dockbeam/core/model/changes';
import type { HandheldContext } from '../context';
import type { Scope } from '../storage/scope';
import type { WorkStore } from '../types/work-store';

/** Background requests that update the catalog after a scan has already been answered from the local copy. */
export function createCatalogLookups(
  { api, background, connectivity, events, records }: HandheldContext,
  scope: Scope,
): Pick<WorkStore, 'requestItemLookup' | 'requestStockRefresh'> {
  const location = scope.locationCode;
  const activeKeys = new Set<string>();

  async function runLookup(key: string, requestChanges: () => Promise<Changes>) {
    if (activeKeys.has(key) || !connectivity.isOnline()) return;
    activeKeys.add(key);
    await background.runTask(async () => {
      if ((await records.storeChanges('background', scope, await requestChanges())) > 0) events.emit('catalog');
    });
    activeKeys.delete(key);
  }

  return {
    requestItemLookup(code) {
      // A badge code is a credential, and `code` goes into URLs that proxies and the ERP log.
      if (readBadgeCode(code)) return;
      void runLookup(`code:${code}`, () => api.callForScope(scope, 'resolveItem', { query: { code, location } }));
    },
    requestStockRefresh: (item) =>
      void runLookup(`stock:${item}`, () => api.callForScope(scope, 'lotStock', { query: { item, location } })),
  };
}
