import type { PostingStatus } from '@dockbeam/core/api/postings';
import { dequal } from 'dequal';
import type { HandheldContext } from '../context';
import type { Connection } from '../storage/database';
import { holdDependentPostings } from './awaited-picks';
import { getPayloadHeader, listPayloadEntries } from './payload';
import type { Posting } from './posting-repository';

async function restoreEntries(
  context: HandheldContext,
  connection: Connection,
  posting: Posting,
  nextPostingId: string | null,
) {
  const { scope, payload, authorName } = posting;
  await holdDependentPostings(context, connection, posting, null);
  await context.work.writeUpdate(connection, scope, {
    state: { header: getPayloadHeader(payload), userId: payload.authorId, userName: authorName, nextPostingId },
    putEntries: listPayloadEntries(payload),
    putShorts: payload.shorts,
  });
}

/** Returns the entries to their document. False if the posting has been sent. */
export const withdrawUnsentPosting = (context: HandheldContext, posting: Posting) =>
  context.postings.applyEvent(posting, { type: 'withdrawn' }, (connection) =>
    restoreEntries(context, connection, posting, null),
  );

/** Applies the server's status of a posting. Entries leave the outbox only here and in `withdrawUnsentPosting`. */
export async function applyPostingStatus(context: HandheldContext, posting: Posting, status: PostingStatus) {
  const { events, history, postings, records } = context;
  switch (status.state) {
    case 'unknown':
      return;
    case 'failed':
      if (dequal(status.error, posting.delivery.error)) return;
      await postings.applyEvent(posting, { type: 'errorChanged', error: status.error });
      return;
    case 'posted':
      await postings.applyEvent(posting, { type: 'posted' }, async (connection) => {
        await records.writeChanges(connection, posting.scope, status.changes);
        if (postings.isOwn(posting)) await history.insertPosted(connection, posting, status);
        connection.afterCommit(() => events.emit('catalog'));
      });
      return;
    case 'discarded':
      await postings.applyEvent(posting, { type: 'voided' }, async (connection) => {
        if (postings.isOwn(posting)) await restoreEntries(context, connection, posting, null);
      });
      return;
    case 'replaced':
      await postings.applyEvent(posting, { type: 'voided' }, async (connection) => {
        const { replacementId } = status;
        if (replacementId === posting.replacementId) await restoreEntries(context, connection, posting, replacementId);
        else await holdDependentPostings(context, connection, posting, replacementId);
      });
  }
}
