import type { PostingStatus, PostingSummary, VoidRequest } from '@dockbeam/core/api/postings';
import { createDelivery } from '@dockbeam/core/posting/posting-state';
import { ApiError } from '../api/api-error';
import type { HandheldContext } from '../context';
import { findLineChanges, refetchDocument, tryRefetchDocument } from '../documents/stale-check';
import type { Posting } from '../postings/posting-repository';
import { applyPostingStatus } from '../postings/settlement';
import { createScope, type Scope } from '../storage/scope';
import type { ReopenResult } from '../types/queue';

function getSummaryScope({ sessions }: HandheldContext, { connectionId, locationCode }: PostingSummary): Scope {
  const { serverUrl, account } = sessions.requireSession();
  return createScope({ serverUrl, companyId: account.company.id, connectionId, locationCode });
}

/** Afterwards the posting either can never post, or is known to be posted. */
export async function voidPosting(context: HandheldContext, posting: Posting, outcome: VoidRequest['outcome']) {
  const { id, scope, replacementId } = posting;
  const { connectionId } = scope;
  const { deviceId } = context.settings.getSettings();
  const body: VoidRequest =
    outcome === 'discarded' ? { outcome, connectionId } : { outcome, connectionId, replacementId, deviceId };
  const status = await context.api.callForScope(scope, 'voidPosting', { params: { id }, body });
  await applyPostingStatus(context, posting, status);
  return status;
}

/** The result of a void that did not end as this device asked. */
export function toVoidConflictResult(status: PostingStatus): Exclude<ReopenResult, { outcome: 'reopened' }> {
  if (status.state === 'posted') return { outcome: 'posted' };
  if ('byName' in status) return { outcome: 'settledElsewhere', byName: status.byName };
  throw ApiError.refused('unavailable', `The void left posting ${status.id} in state ${status.state}.`);
}

/** Stores another device's posting before it is voided, because that device deletes its entries once it is. */
export async function copyServerPosting(context: HandheldContext, summary: PostingSummary): Promise<Posting> {
  const { api, database, generateId, postings } = context;
  const { id, authorName, error, documentId } = summary;
  const scope = getSummaryScope(context, summary);
  if (postings.findByDocument(scope, documentId)) {
    throw ApiError.refused('documentBusy', 'This device has a pending posting of the same document.');
  }
  const [{ payload }] = await Promise.all([
    api.callForScope(scope, 'posting', { params: { id } }),
    refetchDocument(context, scope, documentId),
  ]);
  return database.runExclusive('interactive', async (connection) => {
    const storedCopy = postings.getPosting(id);
    if (storedCopy) return storedCopy;
    const delivery = { ...createDelivery(), state: 'failed' as const, error, sent: true };
    const copy: Posting = { id, scope, replacementId: generateId(), authorName, payload, delivery };
    await postings.insertPosting(connection, copy);
    return copy;
  });
}

export async function switchToDocumentLocation(context: HandheldContext, scope: Scope, documentId: string) {
  const { location, sessions, settings } = context;
  if (location.getScope()?.key === scope.key) return;
  const userId = sessions.requireSession().account.user.id;
  await settings.updateSettings({ editedDocument: { userId, scopeKey: scope.key, documentId } });
}

/** For a document whose entries are in no posting. */
export async function reopenDocument(
  context: HandheldContext,
  scope: Scope,
  documentId: string,
): Promise<ReopenResult> {
  const { settings } = context;
  await switchToDocumentLocation(context, scope, documentId);
  const refetched = await tryRefetchDocument(context, scope, documentId);
  const work = context.work.getWork(scope, documentId);
  const changes = work ? findLineChanges(work, refetched?.postedEntries ?? [], settings.getSettings().deviceId) : [];
  return { outcome: 'reopened', documentId, documentClosed: !work?.getDocument(), changes };
}

export async function replacePosting(context: HandheldContext, posting: Posting): Promise<ReopenResult> {
  const status = await voidPosting(context, posting, 'replaced');
  const isReplacedByThisDevice =
    status.state === 'replaced' && status.deviceId === context.settings.getSettings().deviceId;
  return isReplacedByThisDevice
    ? reopenDocument(context, posting.scope, posting.payload.documentId)
    : toVoidConflictResult(status);
}
