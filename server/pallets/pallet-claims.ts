import type { PostingPayload } from '@dockbeam/core/model/posting';
import { findPalletConflicts } from '@dockbeam/core/rules/pallet-reuse';
import { ApiError } from '../http/api-error';
import type { PostingRecord } from '../postings/posting-store';
import { toMovements } from '../reports/movements';
import type { Stores, Transaction } from '../store';
import { groupByPallet } from './pallet-records';

/** What other postings have done with the posting's pallets. An open posting counts, since it may turn out posted. */
async function listOtherMovements(stores: Stores, { id, connectionId, palletIds }: PostingRecord) {
  // Open postings are read first: one that is completed between the two queries then appears in both, not in neither.
  const openPostings = await stores.postings.listOpenWithPallets(connectionId, palletIds);
  const postedMovements = await stores.movements.listByPallets(connectionId, palletIds);
  const claimedMovements = openPostings
    .filter((other) => other.id !== id)
    .flatMap((other) => toMovements(other, other.payload, new Map()));
  return [...postedMovements, ...claimedMovements];
}

/**
 * Checks the posting's pallets against the postings of all devices. The lock lasts until the transaction has stored
 * the posting as open, which is its claim on them.
 */
export async function checkPalletClaims(transaction: Transaction, posting: PostingRecord, payload: PostingPayload) {
  if (posting.palletIds.length === 0) return null;
  await transaction.acquireLock(`pallets:${posting.connectionId}`);

  const pallets = groupByPallet(await listOtherMovements(transaction, posting));
  const [conflict] = findPalletConflicts(payload, (palletId) => pallets.get(palletId));
  if (!conflict) return null;
  const { palletId, documentNumber, userName } = conflict;
  return new ApiError('palletTaken', `Pallet ${palletId} was already recorded on ${documentNumber} by ${userName}.`);
}
