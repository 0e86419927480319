import type { DocumentKind } from '../model/document';
import type { PostingPayload } from '../model/posting';
import { isQueued, type Delivery } from './posting-state';

const PRODUCTION_KINDS: readonly DocumentKind[] = ['prodPick', 'consumption', 'output'];

const listProductionOrders = ({ kind, lines }: Pick<PostingPayload, 'kind' | 'lines'>) =>
  PRODUCTION_KINDS.includes(kind) ? lines.map((line) => line.sourceNo) : [];

/**
 * The queued postings that may be sent, given all `postings` in the order of Post. One that needs a person blocks the
 * later ones of its production order, since consumption needs the stock that the pick moves, and those block in turn.
 */
export function listSendablePostings<Posting extends { payload: PostingPayload; delivery: Delivery }>(
  postings: readonly Posting[],
): Posting[] {
  const blockedOrders = new Set<string>();
  const sendablePostings: Posting[] = [];
  for (const posting of postings) {
    const orders = listProductionOrders(posting.payload);
    if (isQueued(posting.delivery) && !orders.some((order) => blockedOrders.has(order))) sendablePostings.push(posting);
    else orders.forEach((order) => blockedOrders.add(order));
  }
  return sendablePostings;
}
