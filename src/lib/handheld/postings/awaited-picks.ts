import type { PostingStatus } from '@dockbeam/core/api/postings';
import type { AwaitedPick } from '@dockbeam/core/posting/posting-state';
import { listDependentPostings } from '@dockbeam/core/posting/send-order';
import { dequal } from 'dequal';
import type { HandheldContext } from '../context';
import type { Connection } from '../storage/database';
import type { Posting } from './posting-repository';

/** The server never learns that another device has deleted the entries instead of posting them. */
const REPLACEMENT_TIMEOUT_MS = 30 * 60_000;

/** Makes the postings that depend on `posting` await its entries. `replacementId` is set if another device has them. */
export async function holdDependentPostings(
  { clock, postings }: HandheldContext,
  connection: Connection,
  posting: Posting,
  replacementId: string | null,
): Promise<void> {
  const pick: AwaitedPick = replacementId
    ? { replacementId, replacedAt: clock.now().toISOString() }
    : { documentId: posting.payload.documentId };
  for (const dependent of listDependentPostings(postings.listPostingsInScope(posting.scope), posting)) {
    const awaitedPicks = [...dependent.delivery.awaitedPicks, pick];
    await postings.writeEvent(connection, dependent, { type: 'awaitedPicksChanged', awaitedPicks });
  }
}

export function isAwaitingPick({ postings, work }: HandheldContext, { scope, delivery }: Posting): boolean {
  return delivery.awaitedPicks.some(
    (pick) =>
      'replacementId' in pick ||
      work.getWork(scope, pick.documentId)?.hasOpenEntries() ||
      postings.findByDocument(scope, pick.documentId),
  );
}

export const listAwaitedReplacementIds = ({ delivery }: Posting) =>
  delivery.awaitedPicks.flatMap((pick) => ('replacementId' in pick ? pick.replacementId : []));

/** Empty once the wait is over. */
function updateAwaitedPick(pick: AwaitedPick, statuses: PostingStatus[], now: Date): AwaitedPick[] {
  if (!('replacementId' in pick)) return [pick];
  const status = statuses.find(({ id }) => id === pick.replacementId);
  switch (status?.state) {
    case 'posted':
    case 'discarded':
      return [];
    case 'replaced':
      return [{ replacementId: status.replacementId, replacedAt: now.toISOString() }];
    case 'unknown':
      // The absolute value, so that a clock that was set back cannot extend the wait.
      return Math.abs(now.getTime() - Date.parse(pick.replacedAt)) < REPLACEMENT_TIMEOUT_MS ? [pick] : [];
    default:
      return [pick];
  }
}

export function applyReplacementStatuses(
  { clock, database, postings }: HandheldContext,
  posting: Posting,
  statuses: PostingStatus[],
): Promise<void> {
  return database.runExclusive('interactive', async (connection) => {
    const awaitedPicks = posting.delivery.awaitedPicks.flatMap((pick) =>
      updateAwaitedPick(pick, statuses, clock.now()),
    );
    if (dequal(awaitedPicks, posting.delivery.awaitedPicks)) return;
    await postings.writeEvent(connection, posting, { type: 'awaitedPicksChanged', awaitedPicks });
  });
}
