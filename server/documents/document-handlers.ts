import type { RouteResponse } from '@dockbeam/core/api/routes';
import * as field from '@dockbeam/core/model/fields';
import { getAvailableQty } from '@dockbeam/core/warehouse/availability';
import type { CallerContext } from '../context';
import type { Handlers } from '../http/handler';
import { listPalletRecordIds } from '../pallets/pallet-records';
import { patchSnapshot } from '../snapshots/patch';
import { readChanges, toChanges, toItemUpdate, toStockUpdate } from '../snapshots/records';
import { listDocuments } from './list-documents';
import { connectErp, resolveScope } from './location-scope';
import { listPostedEntries } from './posted-entries';

async function readDocument(
  context: CallerContext,
  key: string,
  location?: string,
): Promise<RouteResponse<'document'>> {
  const scope = resolveScope(context, location);
  const document = await patchSnapshot(context, scope, {
    callErp: () => connectErp(context).readDocument(key),
    toUpdates: (value) =>
      !value || value.locationCode === scope.locationCode ? [{ type: 'documents', key, value }] : [],
  });
  if (document && document.locationCode !== scope.locationCode)
    return readDocument(context, key, document.locationCode);

  const postedEntries = await listPostedEntries(context.store, scope.connectionId, key);
  const ids = [{ type: 'documents', key } as const, ...listPalletRecordIds(postedEntries)];
  return { ...(await readChanges(context.store, scope, ids)), postedEntries };
}

export const documentHandlers: Handlers<'documents' | 'document' | 'resolveItem' | 'lotStock'> = {
  documents: listDocuments,

  document: (context, { params, query }) => readDocument(context, params.id, query.location),

  async resolveItem(context, { query }) {
    const scope = resolveScope(context, query.location);
    const items = await patchSnapshot(context, scope, {
      callErp: () => connectErp(context).findItems(query.code),
      toUpdates: (foundItems) => foundItems.map(toItemUpdate),
    });
    return readChanges(context.store, scope, items.map(toItemUpdate));
  },

  async lotStock(context, { query }) {
    const scope = resolveScope(context, query.location);
    const itemNo = field.itemNo.safeParse(field.normaliseCode(query.item)).data;
    if (!itemNo) return { ...toChanges(scope, []), availableQty: '0' };

    const stock = await patchSnapshot(context, scope, {
      callErp: () => connectErp(context).readStock(scope.locationCode, itemNo),
      toUpdates: (value) => [toStockUpdate(value)],
    });
    const changes = await readChanges(context.store, scope, [toStockUpdate(stock)]);
    const [variantCode, binCode, lotNo] = [query.variant, query.bin, query.lot].map(
      (code) => code && field.normaliseCode(code),
    );
    return { ...changes, availableQty: getAvailableQty(stock, { variantCode, binCode, lotNo }) };
  },
};
