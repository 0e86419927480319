import type { DocumentKind } from '../model/document';
import type { PostingPayload } from '../model/posting';
import { isQueued, type Delivery } from './posting-state';

const PRODUCTION_KINDS: readonly DocumentKind[] = ['prodPick', 'consumption', 'output'];

const listProductionOrders = ({ kind, lines }: Pick<PostingPayload, 'kind' | 'lines'>) =>
  PRODUCTION_KINDS.includes(kind) ? lines.map((line) => line.sourceNo) : [];

/**
 * The queued postings that may be sent, given all `postings` in the order of Post. One that requires action blocks the
 * later ones of its production order, since consumption needs the stock that the pick moves, and those block in turn.
 * Only a pick blocks a pick: an edited pick is queued again behind the consumption that fails without it.
 */
export function listSendablePostings<Posting extends { payload: PostingPayload; delivery: Delivery }>(
  postings: readonly Posting[],
): Posting[] {
  const blockedOrders = new Set<string>();
  const ordersWithBlockedPick = new Set<string>();
  const sendablePostings: Posting[] = [];
  for (const posting of postings) {
    const orders = listProductionOrders(posting.payload);
    const isPick = posting.payload.kind === 'prodPick';
    const isBlocked = orders.some((order) => (isPick ? ordersWithBlockedPick : blockedOrders).has(order));
    if (isQueued(posting.delivery) && !isBlocked) {
      sendablePostings.push(posting);
      continue;
    }
    for (const order of orders) {
      blockedOrders.add(order);
      if (isPick) ordersWithBlockedPick.add(order);
    }
  }
  return sendablePostings;
}
