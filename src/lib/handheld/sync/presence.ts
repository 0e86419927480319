import type { Colleague } from '@dockbeam/core/api/documents';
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

/** Returns the trigger that reports this user's documents to the server and receives the other devices'. */
export function createPresence(context: HandheldContext) {
  const { api, background, connectivity, events, location, sessions, settings, work } = context;

  function listActiveDocumentIds(scope: Scope, userId: string) {
    const startedIds = work
      .listWorkInScope(scope)
      .filter((documentWork) => documentWork.state.userId === userId && documentWork.hasOpenEntries())
      .map(({ documentId }) => documentId);
    return [...new Set([...work.listWatchedDocumentIds(scope), ...startedIds])].slice(0, MAX_DOCUMENT_IDS);
  }

  return background.createJob(async () => {
    const cache = location.getCache();
    if (!cache || !connectivity.isOnline()) return;
    const { scope } = cache;
    const documentIds = listActiveDocumentIds(scope, sessions.requireSession().account.user.id);
    const { colleagues } = await api.callForScope(scope, 'presence', {
      body: { deviceId: settings.getSettings().deviceId, location: scope.locationCode, documentIds },
    });
    cache.colleagues = groupNamesByDocument(colleagues);
    events.emit('status');
  });
}
