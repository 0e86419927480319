import type { WorkDocument } from '@dockbeam/core/model/document';
import type { Capture } from '@dockbeam/core/model/posting';
import { isLineStale } from '@dockbeam/core/rules/stale-lines';
import { ApiError } from '../api/api-error';
import { createSessionError } from '../api/error-kinds';
import type { HandheldContext } from '../context';
import type { Connection } from '../storage/database';
import { getDocumentKey } from '../storage/scope';
import { createCatalogLookups } from '../sync/catalog-lookups';
import type { LocationCache } from '../sync/location-cache';
import type { StoredWork, WorkChange, WorkStore } from '../types/work-store';
import type { Workers } from '../workers';
import type { WorkEntry } from './document-work';
import { findLine, indexLines } from './lines';
import { listPendingEntries } from './pending-entries';

const createReadOnlyError = () => ApiError.refused('notAllowed', 'The document is being posted.');

function createEntry(document: WorkDocument, capture: Capture, previous: WorkEntry | undefined): WorkEntry {
  const line = findLine(document, capture.lineId);
  if (!line) throw new Error(`lineId=${capture.lineId} of capture ${capture.id} is not in document.lines`);
  // Amending an entry must not hide a change of its line from the stale check.
  const keepsPreviousLine = previous?.line.id === line.id && isLineStale(previous.line, line);
  return { capture, line: keepsPreviousLine ? previous.line : line };
}

export function createWorkStore(context: HandheldContext, workers: Workers, cache: LocationCache): WorkStore {
  const { activePosts, database, events, postings, records, sessions, work } = context;
  const { scope, catalog } = cache;

  async function readWork(connection: Connection, documentId: string): Promise<StoredWork | null> {
    const document = await records.loadDocument(connection, scope, documentId);
    if (!document) return null;
    // Builds the index now, so that the first scan does not.
    indexLines(document.lines);
    const payload = postings.findByDocument(scope, documentId)?.payload;
    if (payload) return { document, captures: payload.entries, shorts: payload.shorts, draft: null, readOnly: true };
    const documentWork = work.getWork(scope, documentId);
    return {
      document,
      captures: [...(documentWork?.getOpenEntries().captures.values() ?? [])],
      shorts: documentWork?.listOpenShorts() ?? [],
      draft: documentWork?.state.draft ?? null,
      readOnly: false,
    };
  }

  async function saveWork(connection: Connection, document: WorkDocument, change: WorkChange) {
    const { id, kind, number, partnerName, locationCode } = document;
    const { draft, putCaptures = [], ...otherChanges } = change;
    if (!sessions.isCurrentCompany(scope)) throw createSessionError();
    if (postings.findByDocument(scope, id)) throw createReadOnlyError();

    const { user } = sessions.requireSession().account;
    const state = { header: { id, kind, number, partnerName, locationCode }, userId: user.id, userName: user.name };
    const storedEntries = work.getWork(scope, id)?.entries;
    await work.writeUpdate(connection, scope, {
      ...otherChanges,
      state: draft === undefined ? state : { ...state, draft },
      putEntries: putCaptures.map((capture) => createEntry(document, capture, storedEntries?.get(capture.id))),
    });
    connection.afterCommit(() => {
      events.emit('documents');
      // A scan against an outdated copy may have recorded unposted work.
      if (records.getLoadedDocument(scope, id) !== document) events.emit('queue');
    });
  }

  return {
    ...createCatalogLookups(context, scope),
    catalog,
    allocateSscc: workers.ssccPool.allocateSscc,
    readWork: (documentId) => database.runExclusive('scan', (connection) => readWork(connection, documentId)),
    async saveWork(document, change) {
      // Post clears the draft, so a step accepted during its stale check would be lost.
      if (activePosts.has(getDocumentKey(scope, document.id))) throw createReadOnlyError();
      await database.runExclusive('scan', (connection) => saveWork(connection, document, change));
    },
    watchDocument(documentId, listener) {
      const stopWatching = work.watchDocument(scope, documentId, listener);
      workers.presence.reportIfChanged();
      return () => {
        stopWatching();
        workers.presence.reportIfChanged();
      };
    },
    getPendingEntries: () => listPendingEntries(context, scope),
  };
}
