import { ApiError } from '../api/api-error';
import type { HandheldContext } from '../context';
import { getDocumentKey } from '../storage/scope';
import type { Documents } from '../types/documents';
import type { Workers } from '../workers';
import { createDocumentQueries } from './document-queries';
import { postDocument } from './post-document';
import { applyAcceptedChanges } from './stale-check';

const POLL_INTERVAL_MS = 15_000;

export function createDocuments(context: HandheldContext, workers: Workers): Documents {
  const { activePosts, background, connectivity, database, location, sessions, work } = context;

  function requireCache() {
    sessions.requireSession();
    const cache = location.getCache();
    if (!cache) throw ApiError.refused('notAllowed', 'The company has no ERP connection or no location.');
    return cache;
  }

  function syncIfOnline() {
    if (connectivity.isOnline()) void workers.syncDocuments();
  }

  return {
    ...createDocumentQueries(context),
    async refreshDocuments() {
      await workers.syncDocuments({ fresh: true });
      await workers.presence.exchangePresence();
    },
    startPolling() {
      syncIfOnline();
      void workers.presence.exchangePresence();
      return background.setInterval(POLL_INTERVAL_MS, syncIfOnline);
    },
    async postDocument(documentId, approver) {
      const cache = requireCache();
      const documentKey = getDocumentKey(cache.scope, documentId);
      const activePost =
        activePosts.get(documentKey) ??
        postDocument(context, cache, documentId, approver).finally(() => {
          activePosts.delete(documentKey);
          void workers.outbox.drainOutbox();
        });
      activePosts.set(documentKey, activePost);
      return activePost;
    },
    async acceptChanges(documentId, changes) {
      const { scope } = requireCache();
      await database.runExclusive('interactive', async (connection) => {
        const documentWork = work.getWork(scope, documentId);
        if (!documentWork) return;
        const putEntries = applyAcceptedChanges(documentWork, changes);
        await work.writeAndNotify(connection, scope, { state: documentWork.state, putEntries });
      });
    },
  };
}
