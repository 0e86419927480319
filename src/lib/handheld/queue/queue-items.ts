import type { PostingSummary } from '@dockbeam/core/api/postings';
import type { User } from '@dockbeam/core/model/account';
import { getStateForError, isQueued } from '@dockbeam/core/posting/posting-state';
import type { HandheldContext } from '../context';
import type { DocumentWork, WorkEntry } from '../documents/document-work';
import { listSendable } from '../postings/outbox';
import { toPayloadFields } from '../postings/payload';
import { summarizePosting } from '../postings/posted-history';
import type { Posting } from '../postings/posting-repository';
import type { QueueAction, QueueRow, QueueState } from '../types/queue';

/** A row with the record that its actions work on. */
export type QueueItem =
  | { source: 'outbox'; row: QueueRow; posting: Posting }
  | { source: 'work'; row: QueueRow; work: DocumentWork; entries: WorkEntry[] }
  | { source: 'server'; row: QueueRow; summary: PostingSummary };

export const ROW_DEFAULTS = {
  otherDevice: false,
  postedAt: null,
  erpNumbers: [],
  attempts: 0,
  error: null,
  blocked: false,
  unpostedReason: null,
  actions: [],
} satisfies Partial<QueueRow>;

const SUPERVISOR_ACTIONS: Partial<Record<QueueState, QueueAction[]>> = {
  failed: ['retry', 'edit', 'discard'],
  stale: ['edit', 'discard'],
  awaitingApproval: ['approve', 'edit', 'discard'],
  unposted: ['writeOff'],
};

/** A supervisor can enter credentials on an operator's device. */
const OPERATOR_ACTIONS: Partial<Record<QueueState, QueueAction[]>> = { awaitingApproval: ['approve'] };

export const requiresAction = ({ state }: QueueRow) => state in SUPERVISOR_ACTIONS;

const listActions = (state: QueueState, { role }: User) =>
  (role === 'supervisor' ? SUPERVISOR_ACTIONS : OPERATOR_ACTIONS)[state] ?? [];

function listOwnPostingActions({ delivery, payload }: Posting, user: User): QueueAction[] {
  if (delivery.state === 'stale') return ['review'];
  const canWithdraw = !delivery.sent && (payload.authorId === user.id || user.role === 'supervisor');
  return canWithdraw ? ['withdraw'] : listActions(delivery.state, user);
}

function listOutboxItems(context: HandheldContext, user: User): QueueItem[] {
  const { postings, sessions } = context;
  const sendablePostings = new Set(listSendable(context));
  const createRow = (posting: Posting): QueueRow => {
    const summary = { ...ROW_DEFAULTS, ...summarizePosting(posting) };
    if (!sessions.isCurrentConnection(posting.scope)) {
      return {
        ...summary,
        state: 'unposted',
        unpostedReason: 'otherConnection',
        actions: listActions('unposted', user),
      };
    }
    const { state, error } = posting.delivery;
    const blocked = isQueued(posting.delivery) && !sendablePostings.has(posting);
    return { ...summary, state, error, blocked, actions: listOwnPostingActions(posting, user) };
  };
  return postings
    .listOwnPostings()
    .filter(({ scope }) => sessions.isCurrentCompany(scope))
    .map((posting) => ({ source: 'outbox', row: createRow(posting), posting }));
}

/** Empty if there are no `entries`. */
function createWorkItems(
  work: DocumentWork,
  entries: WorkEntry[],
  fields: Pick<QueueRow, 'unpostedReason' | 'actions'>,
): QueueItem[] {
  const firstCapture = entries[0]?.capture;
  if (!firstCapture) return [];
  const row: QueueRow = {
    ...ROW_DEFAULTS,
    ...toPayloadFields(work.state.header),
    ...fields,
    id: firstCapture.id,
    state: 'unposted',
    authorName: work.state.userName,
    entryCount: entries.length,
    createdAt: firstCapture.scannedAt,
  };
  return [{ source: 'work', row, work, entries }];
}

/** The document lists cover only the current location, so the queue is the way back to these entries. */
function listOtherLocationItems(work: DocumentWork, user: User): QueueItem[] {
  if (user.role !== 'supervisor' && user.id !== work.state.userId) return [];
  const { captures } = work.getOpenEntries();
  const openEntries = [...work.entries.values()].filter(({ capture }) => captures.has(capture.id));
  return createWorkItems(work, openEntries, { unpostedReason: 'otherLocation', actions: ['review'] });
}

function listWorkItems({ location, sessions, work: repository }: HandheldContext, user: User): QueueItem[] {
  const actions = listActions('unposted', user);
  const locationCode = location.getCode();
  return repository.listWork().flatMap((work): QueueItem[] => {
    if (!sessions.isCurrentCompany(work.scope)) return [];
    if (!sessions.isCurrentConnection(work.scope)) {
      return createWorkItems(work, [...work.entries.values()], { unpostedReason: 'otherConnection', actions });
    }
    const unpostedReason = work.getDocument() ? 'lineClosed' : 'documentClosed';
    return [
      ...createWorkItems(work, work.listOrphanedEntries(), { unpostedReason, actions }),
      ...(work.scope.locationCode === locationCode ? [] : listOtherLocationItems(work, user)),
    ];
  });
}

/** From memory: this device's rows for the signed-in user's company, except its posted history. */
export function listLocalItems(context: HandheldContext): QueueItem[] {
  const user = context.sessions.getSession()?.account.user;
  return user ? [...listOutboxItems(context, user), ...listWorkItems(context, user)] : [];
}

export function createServerItem({ sessions }: HandheldContext, summary: PostingSummary): QueueItem {
  const { user, company } = sessions.requireSession().account;
  const { connectionId, deviceId: _deviceId, ...fields } = summary;
  const state = summary.state === 'failed' && summary.error ? getStateForError(summary.error) : summary.state;
  const isCurrentConnection = connectionId === company.connection?.id;
  const actions = listActions(state, user).filter((action) => isCurrentConnection || action === 'discard');
  return { source: 'server', row: { ...ROW_DEFAULTS, ...fields, state, actions, otherDevice: true }, summary };
}
