import type { PostingStatus } from '@dockbeam/core/api/postings';
import type { RouteResponse } from '@dockbeam/core/api/routes';
import type { PostingPayload } from '@dockbeam/core/model/posting';
import type { Context } from '../context';
import { listPalletRecordIds } from '../pallets/pallet-records';
import { readChanges, toChanges } from '../snapshots/records';
import type { RecordId } from '../snapshots/snapshot-store';
import type { Stores } from '../store';
import { requirePayload } from './outcome';
import type { PostingKey, PostingRecord, VoidRecord } from './posting-store';

/** The contract requires a location even for changes that hold no record. */
const UNKNOWN_LOCATION_CODE = '?';

export async function buildPostedStatus(
  stores: Stores,
  posting: PostingRecord,
  payload: PostingPayload,
): Promise<RouteResponse<'post'>> {
  const { id, erpNumbers, updatedAt } = posting;
  const changes = await readChanges(stores, posting, [
    { type: 'documents', key: payload.documentId },
    ...payload.lines.map(({ itemNo }): RecordId => ({ type: 'stock', key: itemNo })),
    ...listPalletRecordIds(payload.entries),
  ]);
  return { id, state: 'posted', postedAt: updatedAt.toISOString(), erpNumbers, changes };
}

function buildVoidedStatus({ id, request, userName: byName }: VoidRecord): PostingStatus {
  if (request.outcome === 'discarded') return { id, state: 'discarded', byName };
  return { id, state: 'replaced', byName, replacementId: request.replacementId, deviceId: request.deviceId };
}

export async function readStatus({ store, clock }: Context, key: PostingKey): Promise<PostingStatus> {
  const { id } = key;
  // The void is read first, because a posting is marked posted before its void is marked too late.
  const voidRecord = await store.postings.getVoid(key);
  const posting = await store.postings.get(key);

  if (posting?.state === 'posted') return buildPostedStatus(store, posting, await requirePayload(store, key));
  if (voidRecord?.state === 'confirmed') return buildVoidedStatus(voidRecord);
  if (voidRecord?.state === 'tooLate') {
    // Only the ERP knows this posting: the server's record was lost when its database was restored.
    const changes = toChanges(
      { connectionId: voidRecord.request.connectionId, locationCode: UNKNOWN_LOCATION_CODE },
      [],
    );
    return { id, state: 'posted', postedAt: clock.now().toISOString(), erpNumbers: voidRecord.erpNumbers, changes };
  }
  if (posting?.state === 'failed' && posting.error) return { id, state: 'failed', error: posting.error };
  return { id, state: 'unknown' };
}
