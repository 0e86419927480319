import type { Colleague } from '@dockbeam/core/api/documents';
import { isQueued } from '@dockbeam/core/posting/posting-state';
import { dequal } from 'dequal';
import type { HandheldContext } from '../context';
import type { Scope } from '../storage/scope';

const MAX_DOCUMENT_IDS = 200;

function groupNamesByDocument(colleagues: Colleague[]): Record<string, string[]> {
  const names = new Map<string, string[]>();
  for (const { documentId, userName } of colleagues) {
    names.set(documentId, [...new Set([...(names.get(documentId) ?? []), userName])].sort());
  }
  return Object.fromEntries(names);
}

/** Reports which documents this user is working on, and receives the same of the other devices. */
export function createPresence(context: HandheldContext) {
  const { api, background, connectivity, events, location, postings, sessions, settings, work } = context;
  let reportedIds: string[] = [];

  function listActiveDocumentIds(scope: Scope) {
    const userId = sessions.requireSession().account.user.id;
    const startedIds = work
      .listWorkInScope(scope)
      .filter((documentWork) => documentWork.state.userId === userId && documentWork.hasOpenEntries())
      .map(({ documentId }) => documentId);
    // The ERP still lists these goods as open, so a colleague would otherwise scan them again.
    const stoppedIds = postings
      .listOwnPostingsInScope(scope)
      .filter(({ payload, delivery }) => payload.authorId === userId && !isQueued(delivery))
      .map(({ payload }) => payload.documentId);
    const documentIds = new Set([...work.listWatchedDocumentIds(scope), ...startedIds, ...stoppedIds]);
    return [...documentIds].slice(0, MAX_DOCUMENT_IDS).sort();
  }

  const exchangePresence = background.createJob(async () => {
    const cache = location.getCache();
    if (!cache || !connectivity.isOnline()) return;
    const { scope } = cache;
    reportedIds = listActiveDocumentIds(scope);
    const { colleagues } = await api.callForScope(scope, 'presence', {
      body: { deviceId: settings.getSettings().deviceId, location: scope.locationCode, documentIds: reportedIds },
    });
    cache.colleagues = groupNamesByDocument(colleagues);
    events.emit('status');
  });

  function reportIfChanged() {
    const scope = location.getScope();
    if (scope && !dequal(listActiveDocumentIds(scope), reportedIds)) void exchangePresence();
  }

  return { exchangePresence, reportIfChanged };
}
