import type { DocumentKind } from '../model/document';
import type { PostingPayload } from '../model/posting';
import { isQueued, type Delivery } from './posting-state';

interface OutboxPosting {
  payload: PostingPayload;
  delivery: Delivery;
}

const PRODUCTION_KINDS: readonly DocumentKind[] = ['prodPick', 'consumption', 'output'];

const isPick = ({ payload }: OutboxPosting) => payload.kind === 'prodPick';

/** Empty for a shortage report, which moves no stock. */
const listProductionOrders = ({ payload: { kind, lines, entries } }: OutboxPosting) =>
  PRODUCTION_KINDS.includes(kind) && entries.length > 0 ? lines.map((line) => line.sourceNo) : [];

/**
 * The queued postings that may be sent, given all `postings` in the order of Post. One that requires action or awaits a
 * pick blocks the later ones of its production order, since consumption needs the stock that the pick moves, and those
 * block in turn. Only a pick blocks a pick: an edited pick is queued again behind the consumption that awaits it.
 */
export function listSendablePostings<Posting extends OutboxPosting>(
  postings: readonly Posting[],
  isAwaitingPick: (posting: Posting) => boolean,
): Posting[] {
  const blockedOrders = new Set<string>();
  const ordersWithBlockedPick = new Set<string>();
  const sendablePostings: Posting[] = [];
  for (const posting of postings) {
    const orders = listProductionOrders(posting);
    const isBlocked = orders.some((order) => (isPick(posting) ? ordersWithBlockedPick : blockedOrders).has(order));
    if (isQueued(posting.delivery) && !isBlocked && !isAwaitingPick(posting)) {
      sendablePostings.push(posting);
      continue;
    }
    for (const order of orders) {
      blockedOrders.add(order);
      if (isPick(posting)) ordersWithBlockedPick.add(order);
    }
  }
  return sendablePostings;
}

/** The later consumptions and outputs of the same production order, if `posting` is a pick. */
export function listDependentPostings<Posting extends OutboxPosting>(
  postings: readonly Posting[],
  posting: Posting,
): Posting[] {
  if (!isPick(posting)) return [];
  const orders = new Set(listProductionOrders(posting));
  return postings
    .slice(postings.indexOf(posting) + 1)
    .filter((later) => !isPick(later) && listProductionOrders(later).some((order) => orders.has(order)));
}
