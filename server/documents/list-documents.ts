import { DAY_MS } from '@dockbeam/core/dates';
import type { Changes } from '@dockbeam/core/model/changes';
import type { DocumentKind } from '@dockbeam/core/model/document';
import type { Context } from '../context';
import { ApiError } from '../http/api-error';
import type { Handler } from '../http/handler';
import type { RawJson } from '../http/raw-json';
import { getSnapshotLockKey, getVersionAt, readSnapshot, rebaseSnapshot, toChanges } from '../snapshots/records';
import { refreshSnapshot } from '../snapshots/refresh';
import type { Snapshot, SnapshotScope } from '../snapshots/snapshot-store';
import { addMs } from '../time';
import { toAccount } from '../users/users';
import { connectErp, resolveScope } from './location-scope';

/** A cursor above the snapshot's version was issued before the database was restored from a backup. */
function rebaseAboveCursor({ store, clock }: Context, scope: SnapshotScope, cursor: number): Promise<Snapshot> {
  if (cursor > getVersionAt(addMs(clock.now(), DAY_MS))) {
    throw new ApiError('invalidRequest', `The cursor since=${cursor} was not issued by this server.`);
  }
  return store.runTransaction(getSnapshotLockKey(scope), async (transaction) => {
    const { version } = await readSnapshot(transaction, scope);
    if (cursor > version) await rebaseSnapshot(transaction, clock, scope, cursor);
    return readSnapshot(transaction, scope);
  });
}

function filterDocuments({ text }: RawJson, kind: DocumentKind) {
  const documents: Changes['documents'] = JSON.parse(text);
  return documents.filter(({ value }) => !value || value.kind === kind);
}

export const listDocuments: Handler<'documents'> = async (context, { query }) => {
  const { store, clock, pageCache } = context;
  const { kind, since = 0 } = query;
  const scope = resolveScope(context, query.location);

  // A long first load would otherwise wait for a whole ERP read each time the snapshot expires.
  let snapshot = query.continuation
    ? await readSnapshot(store, scope)
    : await refreshSnapshot(context, connectErp(context), scope, { force: query.fresh === 'true' });
  const { readAt, error } = snapshot;
  if (!readAt) {
    throw new ApiError(error?.code ?? 'erpUnavailable', error?.message ?? 'Business Central has not answered yet.');
  }
  if (since > snapshot.version) snapshot = await rebaseAboveCursor(context, scope, since);

  const { records, cursor, remaining } = await pageCache.getPage({ snapshot, afterVersion: since });
  return {
    ...toChanges(scope, []),
    ...records,
    ...(kind && records.documents && { documents: filterDocuments(records.documents, kind) }),
    cursor,
    more: remaining > 0,
    remaining,
    floor: snapshot.floor,
    ageMs: Math.max(0, clock.now().getTime() - readAt.getTime()),
    erpFault: error?.message ?? null,
    account: toAccount(context),
  };
};
