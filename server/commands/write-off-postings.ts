import type { VoidRequest } from '@dockbeam/core/api/postings';
import type { Clock } from '@dockbeam/core/clock';
import { NIL as NIL_UUID } from 'uuid';
import { requireCompany } from '../company/companies';
import { requirePayload, requirePosting } from '../postings/outcome';
import type { PostingKey } from '../postings/posting-store';
import { getPostingLockKey } from '../postings/receive';
import { confirmVoid } from '../postings/void';
import type { MovementRecord } from '../reports/movement-store';
import { toMovements } from '../reports/movements';
import type { Store, Transaction } from '../store';

interface WriteOff {
  environment: string;
  userName: string;
}

async function writeOffPosting(
  transaction: Transaction,
  clock: Clock,
  key: PostingKey,
  { environment, userName }: WriteOff,
) {
  const posting = await requirePosting(transaction, key);
  const { connection, connectionId, openAttemptCount } = posting;
  const company = await requireCompany(transaction, key.companyId);
  const isOfEnvironment = connection.environment.toLowerCase() === environment.toLowerCase();
  if (!isOfEnvironment || connectionId === company.connection?.id || openAttemptCount === 0) return [];

  // A discard would return the entries to their handheld, which could post them again if the environment were recovered.
  // A replacement that belongs to no device makes every handheld delete them.
  const request: VoidRequest = { outcome: 'replaced', connectionId, replacementId: NIL_UUID, deviceId: NIL_UUID };
  const voidRecord = { ...key, request, userName, userEmail: '', connection, erpNumbers: [] };
  await confirmVoid(transaction.postings, voidRecord, clock.now());
  return toMovements(posting, await requirePayload(transaction, key), new Map());
}

/**
 * Ends the postings with an unknown outcome whose connection, to `environment`, is no longer their company's. They
 * cannot be voided once that ERP is gone. Returns their entries, which may or may not have been booked.
 */
export async function writeOffPostings(store: Store, clock: Clock, writeOff: WriteOff): Promise<MovementRecord[]> {
  const entries = [];
  for (const key of await store.postings.listOpen()) {
    entries.push(
      await store.runTransaction(getPostingLockKey(key), (transaction) =>
        writeOffPosting(transaction, clock, key, writeOff),
      ),
    );
  }
  return entries.flat();
}
