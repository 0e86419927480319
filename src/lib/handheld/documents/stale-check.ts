import type { PostedEntry } from '@dockbeam/core/api/documents';
import type { WorkDocument } from '@dockbeam/core/model/document';
import { plus } from '@dockbeam/core/quantity';
import { isLineStale } from '@dockbeam/core/rules/stale-lines';
import { ApiError } from '../api/api-error';
import { ignoreApiError } from '../api/error-kinds';
import type { HandheldContext } from '../context';
import type { Scope } from '../storage/scope';
import type { LineChange } from '../types/documents';
import type { DocumentWork, WorkEntry } from './document-work';
import { findLine, isLineOpenFor } from './lines';

const REFETCH_WAIT_MS = 2_000;

interface RefetchedDocument {
  document: WorkDocument | null;
  postedEntries: PostedEntry[];
}

/** Reads the document from the ERP and updates the local copy. */
export async function refetchDocument(
  { api, database, events, records }: HandheldContext,
  scope: Scope,
  documentId: string,
): Promise<RefetchedDocument> {
  const response = await api.callForScope(scope, 'document', {
    params: { id: documentId },
    query: { location: scope.locationCode },
  });
  if (response.connectionId !== scope.connectionId) {
    throw ApiError.refused('otherConnection', 'The company now uses another ERP connection.', 409);
  }
  if ((await records.storeChanges('interactive', scope, response)) > 0) events.emit('documents', 'catalog');
  const document = await database.runExclusive('interactive', (connection) =>
    records.loadDocument(connection, scope, documentId),
  );
  return { document, postedEntries: response.postedEntries };
}

/** For a user who waits: null when offline, on a failed request, or after 2 s. The request then continues. */
export async function tryRefetchDocument(
  context: HandheldContext,
  scope: Scope,
  documentId: string,
): Promise<RefetchedDocument | null> {
  if (!context.connectivity.isOnline()) return null;
  return new Promise((resolve, reject) => {
    const cancelTimeout = context.background.setTimeout(REFETCH_WAIT_MS, () => resolve(null));
    refetchDocument(context, scope, documentId).catch(ignoreApiError).then(resolve, reject).finally(cancelTimeout);
  });
}

/** Compares the lines as the user saw them with the local copy of the document. */
export function findLineChanges(work: DocumentWork, postedEntries: PostedEntry[], deviceId: string): LineChange[] {
  const document = work.getDocument();
  const changes = new Map<string, LineChange>();
  for (const { line: before, closureAccepted } of work.entries.values()) {
    const after = findLine(document, before.id);
    const isAccepted = closureAccepted && !isLineOpenFor(before, after);
    if (isAccepted || changes.has(before.id) || !isLineStale(before, after)) continue;
    changes.set(before.id, { before, after, capturedQty: '0', postedByOthers: [] });
  }
  for (const { capture, line } of work.entries.values()) {
    const change = changes.get(line.id);
    if (change && isLineOpenFor(change.before, line)) change.capturedQty = plus(change.capturedQty, capture.qty);
  }
  for (const entry of postedEntries) {
    if (entry.deviceId !== deviceId) changes.get(entry.lineId)?.postedByOthers.push(entry);
  }
  return [...changes.values()];
}

/** The entries that `changes` cover, updated to what the user has now seen. A later change is found at the next Post. */
export function applyAcceptedChanges(work: DocumentWork, changes: LineChange[]): WorkEntry[] {
  const changesByLineId = new Map(changes.map((change) => [change.before.id, change]));
  return [...work.entries.values()].flatMap(({ capture, line }): WorkEntry[] => {
    const after = changesByLineId.get(line.id)?.after;
    if (after === undefined) return [];
    return [isLineOpenFor(line, after) ? { capture, line: after } : { capture, line, closureAccepted: true }];
  });
}
