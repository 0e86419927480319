import type { PostingSummary } from '@dockbeam/core/api/postings';
import { isQueued } from '@dockbeam/core/posting/posting-state';
import { dequal } from 'dequal';
import { ignoreApiError } from '../api/error-kinds';
import type { HandheldContext } from '../context';
import type { ActiveSession } from '../session/session-store';
import { applyReplacementStatuses, listAwaitedReplacementIds } from './awaited-picks';
import { listSendable } from './outbox';
import type { Posting } from './posting-repository';
import { applyPostingStatus } from './settlement';

const IDS_PER_REQUEST = 100;
const MAX_ERROR_MESSAGE_LENGTH = 2_000;

/** Follows what the server knows: of this device's stopped postings and, for a supervisor, of the other devices'. */
export function createReconciler(context: HandheldContext, onReconciled: () => void) {
  const { api, background, events, postings, sessions, settings } = context;
  const companyPostings = new WeakMap<ActiveSession, PostingSummary[]>();

  async function reportFailure(posting: Posting) {
    const { id, scope, payload, delivery } = posting;
    if (isQueued(delivery) || !delivery.error || !postings.isOwn(posting)) return;
    const error = { code: delivery.error.code, message: delivery.error.message.slice(0, MAX_ERROR_MESSAGE_LENGTH) };
    const body = { payload, approval: delivery.approval ?? undefined, error };
    await applyPostingStatus(
      context,
      posting,
      await api.callForScope(scope, 'reportFailure', { params: { id }, body }),
    );
  }

  async function reconcileBatch(ids: string[], localPostings: Posting[]) {
    const { statuses } = await api.callSignedIn('postingStatuses', { body: { ids } });
    for (const posting of localPostings) {
      const status = posting.delivery.sent ? statuses.find(({ id }) => id === posting.id) : undefined;
      if (status?.state === 'unknown') await reportFailure(posting).catch(ignoreApiError);
      else if (status) await applyPostingStatus(context, posting, status);
      await applyReplacementStatuses(context, posting, statuses);
    }
  }

  const reconcileLocalPostings = background.createJob(async () => {
    const session = sessions.getSession();
    // The outbox learns the outcome of the sendable ones by sending them.
    const sendablePostings = new Set(listSendable(context));
    const stoppedPostings = postings
      .listPostings()
      .filter((posting) => !sendablePostings.has(posting) && sessions.isCurrentCompany(posting.scope));
    const sentIds = stoppedPostings.filter(({ delivery }) => delivery.sent).map(({ id }) => id);
    const ids = [...new Set([...sentIds, ...stoppedPostings.flatMap(listAwaitedReplacementIds)])];
    for (let start = 0; start < ids.length && sessions.getSession() === session; start += IDS_PER_REQUEST) {
      await reconcileBatch(ids.slice(start, start + IDS_PER_REQUEST), stoppedPostings);
      onReconciled();
    }
  });

  const refreshCompanyPostings = background.createJob(async () => {
    if (!sessions.isSupervisor()) return;
    const session = sessions.requireSession();
    const response = await api.callSignedIn('companyPostings', {});
    const summaries = response.postings.filter(({ deviceId }) => deviceId !== settings.getSettings().deviceId);
    if (dequal(summaries, companyPostings.get(session))) return;
    companyPostings.set(session, summaries);
    events.emit('queue');
  });

  return {
    reconcileLocalPostings,
    refreshCompanyPostings,
    /** Other devices' postings, as last fetched in this session. Empty for an operator. */
    listCompanyPostings: () => (sessions.isSupervisor() && companyPostings.get(sessions.requireSession())) || [],
  };
}
