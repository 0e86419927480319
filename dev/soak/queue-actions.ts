import type { QueueAction, QueueRow, ReopenResult } from '../../src/lib/handheld/types/queue';
import { getApprover, type User } from './user';

async function acceptReopened({ handheld }: User, result: ReopenResult) {
  if (result.outcome === 'reopened') await handheld.documents.acceptChanges(result.documentId, result.changes);
}

/** Writes off only what the ERP has really closed, so that a wrong row ends as stuck and cannot hide a loss. */
async function writeOffClosedWork({ handheld, simulation }: User, { id, documentId }: QueueRow) {
  const entries = await handheld.queue.listEntries(id);
  if (entries.some(({ line }) => simulation.erpUser.isLineOpen(documentId, line.id))) {
    return handheld.documents.refreshDocuments();
  }
  const bookings = entries.map(({ capture }) => ({ ...capture, documentId }));
  const writeOff = handheld.queue.writeOffEntries(id);
  await simulation.scanLog.recordDeletion(bookings, async () => {
    const [{ status }] = await Promise.allSettled([writeOff]);
    return status === 'fulfilled';
  });
  await writeOff;
}

const ACTION_HANDLERS: Record<QueueAction, (user: User, row: QueueRow) => Promise<unknown>> = {
  withdraw: ({ handheld }, { id }) => handheld.queue.withdrawPosting(id),
  retry: ({ handheld }, { id }) => handheld.queue.retryPosting(id),
  discard: ({ handheld }, { id }) => handheld.queue.discardPosting(id),
  edit: async (user, { id }) => acceptReopened(user, await user.handheld.queue.editPosting(id)),
  review: async (user, { id }) => acceptReopened(user, await user.handheld.queue.reviewPosting(id)),
  approve: (user, { id }) => user.handheld.queue.approvePosting(id, getApprover(user)),
  writeOff: writeOffClosedWork,
};

export async function runRandomAction(user: User, row: QueueRow): Promise<void> {
  const { actionCounts, random } = user.simulation;
  const action = random.pickOne(row.actions);
  if (!action) return;
  const name = row.otherDevice ? `${action} from another handheld` : action;
  actionCounts.set(name, (actionCounts.get(name) ?? 0) + 1);
  await ACTION_HANDLERS[action](user, row);
}
