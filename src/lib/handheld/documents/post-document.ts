import { localDate } from '@dockbeam/core/dates';
import { LIMITS } from '@dockbeam/core/limits';
import type { WorkDocument } from '@dockbeam/core/model/document';
import type { PostingPayload } from '@dockbeam/core/model/posting';
import { createDelivery } from '@dockbeam/core/posting/posting-state';
import { exceeds } from '@dockbeam/core/quantity';
import { findOverLimitLines } from '@dockbeam/core/rules/line-limit';
import { calculateLineTotals } from '@dockbeam/core/rules/line-totals';
import { findPalletConflicts } from '@dockbeam/core/rules/pallet-reuse';
import { findPartialShipment } from '@dockbeam/core/rules/partial-shipment';
import { includeQueuedPicks } from '@dockbeam/core/warehouse/queued-picks';
import { ApiError } from '../api/api-error';
import { createSessionError } from '../api/error-kinds';
import type { HandheldContext } from '../context';
import { getPayloadHeader, toPayloadFields } from '../postings/payload';
import type { Posting } from '../postings/posting-repository';
import type { LocationCache } from '../sync/location-cache';
import type { Approver, PostResult } from '../types/documents';
import type { DocumentWork } from './document-work';
import { listPendingEntries } from './pending-entries';
import { findLineChanges, tryRefetchDocument } from './stale-check';

function buildPayload(context: HandheldContext, work: DocumentWork, document: WorkDocument): PostingPayload {
  const { lines: seenLines, captures } = work.getOpenEntries();
  const entries = [...captures.values()];
  if (entries.length > LIMITS.entriesPerPosting) {
    throw ApiError.refused('tooLarge', `One posting can hold at most ${LIMITS.entriesPerPosting} entries.`);
  }
  const totals = calculateLineTotals(document.lines, entries).filter(
    ({ line, capturedQty }) => capturedQty !== '0' || work.shorts.has(line.id),
  );
  const now = context.clock.now();
  return {
    version: 1,
    connectionId: work.scope.connectionId,
    ...toPayloadFields(document),
    authorId: context.sessions.requireSession().account.user.id,
    deviceId: context.settings.getSettings().deviceId,
    createdAt: now.toISOString(),
    postingDate: localDate(now),
    // With the current `maxQty`, so that the server applies the limit that Post has applied.
    lines: totals.map(({ line, capturedQty }) =>
      capturedQty === '0' ? line : { ...line, ...seenLines.get(line.id), maxQty: line.maxQty },
    ),
    entries,
    shorts: totals
      .filter(({ line, capturedQty }) => exceeds(line.expectedQty, capturedQty))
      .flatMap(({ line }) => work.shorts.get(line.id) ?? []),
  };
}

function findRuleViolation(
  { sessions }: HandheldContext,
  { catalog }: LocationCache,
  document: WorkDocument,
  payload: PostingPayload,
): PostResult | null {
  const lines = findOverLimitLines(document, payload.entries, sessions.requireSession().account.company.settings);
  if (lines.length > 0) return { outcome: 'overLimit', lines };
  const pallets = findPalletConflicts(payload, (palletId) => catalog.getPallet(palletId));
  return pallets.length > 0 ? { outcome: 'palletTaken', pallets } : null;
}

async function addApproval({ api, sessions }: HandheldContext, posting: Posting, approver: Approver): Promise<Posting> {
  const { id, scope, payload, delivery } = posting;
  if (approver === 'self') {
    return { ...posting, delivery: { ...delivery, confirmedBy: sessions.requireSupervisor().id } };
  }
  const body = { postingId: id, payload, credentials: approver };
  const { approval } = await api.callForScope(scope, 'approve', { body });
  return { ...posting, delivery: { ...delivery, approval } };
}

/** Moves the entries into the outbox in one transaction. False if the work has changed since `revision`. */
function freezeEntries({ database, postings, work }: HandheldContext, posting: Posting, revision: number) {
  const { scope, payload, authorName } = posting;
  return database.runTransaction('interactive', async (connection) => {
    const documentWork = work.getWork(scope, payload.documentId);
    if (documentWork?.state.revision !== revision) return false;
    await postings.insertPosting(connection, posting);
    const header = getPayloadHeader(payload);
    await work.writeUpdate(connection, scope, {
      state: { header, userId: payload.authorId, userName: authorName, draft: null, nextPostingId: null },
      deleteCaptureIds: payload.entries.map(({ id }) => id),
      deleteShortLineIds: [...documentWork.shorts.keys()],
    });
    return true;
  });
}

/** The caller must not run two of these for one document at once. */
export async function postDocument(
  context: HandheldContext,
  cache: LocationCache,
  documentId: string,
  approver?: Approver,
): Promise<PostResult> {
  const { database, generateId, postings, sessions, settings } = context;
  const { scope } = cache;
  // Read as a database task, so that a scan that is being written is included.
  const work = await database.runExclusive('interactive', async () => context.work.getWork(scope, documentId));
  const pendingPosting = postings.findByDocument(scope, documentId);
  if (pendingPosting) return { outcome: 'queued', postingId: pendingPosting.id };
  if (!work || work.entries.size + work.shorts.size === 0) return { outcome: 'nothingToPost' };

  const [refetched] = await Promise.all([tryRefetchDocument(context, scope, documentId), cache.loadCatalog()]);
  if (!sessions.isCurrentCompany(scope)) throw createSessionError();
  const storedDocument = work.getDocument();
  const changes = findLineChanges(work, refetched?.postedEntries ?? [], settings.getSettings().deviceId);
  if (changes.length > 0) return { outcome: 'stale', documentClosed: !storedDocument, changes };
  if (!storedDocument) return { outcome: 'nothingToPost' };

  const { revision, nextPostingId } = work.state;
  const document = includeQueuedPicks(storedDocument, listPendingEntries(context, scope));
  const payload = buildPayload(context, work, document);
  if (payload.entries.length + payload.shorts.length === 0) return { outcome: 'nothingToPost' };
  const violation = findRuleViolation(context, cache, document, payload);
  if (violation) return violation;

  const isShortageReport = payload.entries.length === 0;
  let posting: Posting = {
    id: nextPostingId ?? generateId(),
    scope,
    replacementId: generateId(),
    authorName: sessions.requireSession().account.user.name,
    payload,
    delivery: { ...createDelivery(), staleChecked: refetched !== null || isShortageReport },
  };
  const partialShipment = !isShortageReport && findPartialShipment(document, payload.entries);
  if (partialShipment) {
    if (partialShipment.outcome === 'mustShipComplete' || !approver) return partialShipment;
    posting = await addApproval(context, posting, approver);
  }

  const isFrozen = await freezeEntries(context, posting, revision);
  return isFrozen ? { outcome: 'queued', postingId: posting.id } : postDocument(context, cache, documentId, approver);
}
