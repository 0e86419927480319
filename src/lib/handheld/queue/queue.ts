import type { PostingPayload } from '@dockbeam/core/model/posting';
import { ApiError } from '../api/api-error';
import { isRejection } from '../api/error-kinds';
import type { HandheldContext } from '../context';
import { compareText } from '../documents/document-queries';
import { listPayloadEntries } from '../postings/payload';
import type { Posting } from '../postings/posting-repository';
import { applyPostingStatus, withdrawUnsentPosting } from '../postings/settlement';
import { getCompanyKey } from '../storage/scope';
import type { Approver } from '../types/documents';
import type { Queue, QueueAction, QueueRow } from '../types/queue';
import type { Workers } from '../workers';
import { createServerItem, listLocalItems, requiresAction, ROW_DEFAULTS, type QueueItem } from './queue-items';
import {
  copyServerPosting,
  reopenDocument,
  replacePosting,
  switchToDocumentLocation,
  toVoidConflictResult,
  voidPosting,
} from './voiding';

const createNotAllowedError = (action: QueueAction) =>
  ApiError.refused('notAllowed', `The row does not allow action ${action}.`);

export function createQueue(context: HandheldContext, { outbox, reconciler }: Workers): Queue {
  const { api, database, history, postings, sessions, work } = context;
  const listItems = () => [
    ...listLocalItems(context),
    ...reconciler.listCompanyPostings().map((summary) => createServerItem(context, summary)),
  ];
  const findItem = (rowId: string) => listItems().find(({ row }) => row.id === rowId);

  function getCurrentCompanyKey() {
    const { serverUrl, account } = sessions.requireSession();
    return getCompanyKey(serverUrl, account.company.id);
  }

  /** Checks that the row offers `action` now and comes from one of `sources`. */
  async function runAction<Source extends QueueItem['source'], Result>(
    rowId: string,
    action: QueueAction,
    sources: Source[],
    task: (item: Extract<QueueItem, { source: Source }>) => Promise<Result>,
  ): Promise<Result> {
    const item = findItem(rowId);
    const hasSource = (candidate: QueueItem): candidate is Extract<QueueItem, { source: Source }> =>
      sources.some((source) => source === candidate.source);
    if (!item?.row.actions.includes(action) || !hasSource(item)) throw createNotAllowedError(action);
    const result = await task(item);
    // The action may have queued a posting or unblocked others.
    void outbox.drainOutbox();
    if (item.row.otherDevice) await reconciler.refreshCompanyPostings();
    return result;
  }

  const fetchPayload = async (id: string) => (await api.callSignedIn('posting', { params: { id } })).payload;

  async function requestApproval(postingId: string, payload: PostingPayload, approver: Approver) {
    const credentials = approver === 'self' ? undefined : approver;
    return (await api.callSignedIn('approve', { body: { postingId, payload, credentials } })).approval;
  }

  /** A rejection is not thrown, because the row shows it. */
  async function retryOnServer(id: string, approval?: string) {
    try {
      await api.callSignedIn('retryPosting', { params: { id }, body: { approval } });
    } catch (error) {
      if (!isRejection(error)) throw error;
    }
  }

  async function approveOwnPosting(posting: Posting, approver: Approver) {
    if (approver === 'self') {
      await postings.applyEvent(posting, { type: 'confirmed', userId: sessions.requireSupervisor().id });
    } else {
      const approval = await requestApproval(posting.id, posting.payload, approver);
      await postings.applyEvent(posting, { type: 'approved', approval });
    }
  }

  const requestDiscard = (id: string, connectionId: string) =>
    api.callSignedIn('voidPosting', { params: { id }, body: { outcome: 'discarded', connectionId } });

  async function writeOffPosting(posting: Posting) {
    if (await postings.applyEvent(posting, { type: 'withdrawn' })) return;
    const status = await requestDiscard(posting.id, posting.scope.connectionId);
    if (status.state === 'discarded') await postings.applyEvent(posting, { type: 'voided' });
    else await applyPostingStatus(context, posting, status);
  }

  return {
    async listRows() {
      const session = sessions.getSession();
      const summaries = session ? await history.listSummaries(getCurrentCompanyKey()) : [];
      if (sessions.getSession() !== session) return [];
      const historyRows = summaries.map((summary): QueueRow => ({ ...ROW_DEFAULTS, ...summary, state: 'posted' }));
      const rows = [...listItems().map(({ row }) => row), ...historyRows];
      return [
        ...rows.filter(requiresAction),
        ...rows.filter(({ state }) => state === 'queued' || state === 'sending'),
        ...rows
          .filter(({ state }) => state === 'posted')
          .sort((a, b) => compareText(b.postedAt ?? '', a.postedAt ?? '')),
      ];
    },
    async listEntries(rowId) {
      const item = findItem(rowId);
      if (item?.source === 'work') return item.entries.map(({ capture, line }) => ({ capture, line }));
      if (item?.source === 'outbox') return listPayloadEntries(item.posting.payload);
      const payload = await (item ? fetchPayload(rowId) : history.findPayload(getCurrentCompanyKey(), rowId));
      return payload ? listPayloadEntries(payload) : [];
    },
    async refreshQueue() {
      await Promise.all([reconciler.reconcileLocalPostings(), reconciler.refreshCompanyPostings()]);
    },
    withdrawPosting: (rowId) =>
      runAction(rowId, 'withdraw', ['outbox'], async ({ posting }) => {
        if (!(await withdrawUnsentPosting(context, posting))) throw createNotAllowedError('withdraw');
        await switchToDocumentLocation(context, posting.scope, posting.payload.documentId);
      }),
    retryPosting: (rowId) =>
      runAction(rowId, 'retry', ['outbox', 'server'], async (item) => {
        if (item.source === 'server') await retryOnServer(rowId);
        else await postings.applyEvent(item.posting, { type: 'retried' });
      }),
    editPosting: (rowId) =>
      runAction(rowId, 'edit', ['outbox', 'server'], async (item) => {
        const posting = item.source === 'server' ? await copyServerPosting(context, item.summary) : item.posting;
        return replacePosting(context, posting);
      }),
    reviewPosting: (rowId) =>
      runAction(rowId, 'review', ['outbox', 'work'], async (item) => {
        if (item.source === 'work') return reopenDocument(context, item.work.scope, item.row.documentId);
        const { posting, row } = item;
        const wasUnsent = await withdrawUnsentPosting(context, posting);
        return wasUnsent ? reopenDocument(context, posting.scope, row.documentId) : replacePosting(context, posting);
      }),
    discardPosting: (rowId) =>
      runAction(rowId, 'discard', ['outbox', 'server'], async (item) => {
        const status = await (item.source === 'server'
          ? requestDiscard(rowId, item.summary.connectionId)
          : voidPosting(context, item.posting, 'discarded'));
        return status.state === 'discarded' ? { outcome: 'discarded' as const } : toVoidConflictResult(status);
      }),
    approvePosting: (rowId, approver) =>
      runAction(rowId, 'approve', ['outbox', 'server'], async (item) => {
        if (item.source === 'outbox') await approveOwnPosting(item.posting, approver);
        else await retryOnServer(rowId, await requestApproval(rowId, await fetchPayload(rowId), approver));
      }),
    writeOffEntries: (rowId) =>
      runAction(rowId, 'writeOff', ['outbox', 'work'], async (item) => {
        if (item.source === 'outbox') return writeOffPosting(item.posting);
        const deleteCaptureIds = item.entries.map(({ capture }) => capture.id);
        await database.runExclusive('interactive', (connection) =>
          work.writeAndNotify(connection, item.work.scope, { state: item.work.state, deleteCaptureIds }),
        );
      }),
  };
}
