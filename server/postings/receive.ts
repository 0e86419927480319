import type { PostingPayload } from '@dockbeam/core/model/posting';
import { subtractToZero } from '@dockbeam/core/quantity';
import { calculateLineTotals } from '@dockbeam/core/rules/line-totals';
import { stringify } from 'safe-stable-stringify';
import { requireConnection } from '../company/companies';
import type { CallerContext } from '../context';
import { hashText } from '../hash';
import { ApiError } from '../http/api-error';
import { listPalletIds } from '../pallets/pallet-records';
import type { Transaction } from '../store';
import type { PostingKey, PostingRecord, ShortRecord } from './posting-store';

export interface Submission {
  id: string;
  payload: PostingPayload;
  approval?: string;
}

export const getPostingLockKey = ({ companyId, id }: PostingKey) => `posting:${companyId}:${id}`;

/** Independent of key order, so it stays the same across releases. */
export const hashPayload = (payload: PostingPayload) => hashText(stringify(payload));

export const isFinal = ({ state }: PostingRecord) => state === 'posted' || state === 'voided';

export const createOtherConnectionError = () =>
  new ApiError('otherConnection', 'This was scanned under another Business Central connection.');

function toShortRecords(payload: PostingPayload, getUserName: (userId: string) => string): ShortRecord[] | null {
  if (payload.shorts.length === 0) return null;
  const shortsByLine = new Map(payload.shorts.map((short) => [short.lineId, short]));

  return calculateLineTotals(payload.lines, payload.entries).flatMap(({ line, capturedQty }) => {
    const { id, itemNo, itemName, uom, expectedQty } = line;
    const short = shortsByLine.get(id);
    if (!short) return [];
    const missingQty = subtractToZero(expectedQty, capturedQty);
    return { itemNo, itemName, uom, missingQty, reason: short.reason, userName: getUserName(short.userId) };
  });
}

async function createRecord(
  { company, clock }: CallerContext,
  { users }: Transaction,
  { id, payload }: Submission,
  payloadHash: string,
): Promise<PostingRecord> {
  const { id: connectionId, ...connection } = requireConnection(company);
  if (payload.connectionId !== connectionId) throw createOtherConnectionError();

  const { version, lines, entries, shorts, ...header } = payload;
  const userIds = new Set([payload.authorId, ...shorts.map(({ userId }) => userId)]);
  const usersById = new Map((await users.getMany(company.id, [...userIds])).map((user) => [user.id, user]));
  const author = usersById.get(payload.authorId);
  if (!author) throw new ApiError('ruleBroken', 'The author of this posting is not a user of this company.');

  return {
    ...header,
    companyId: company.id,
    id,
    state: 'pending',
    connection,
    payloadHash,
    authorName: author.name,
    authorEmail: author.email,
    approverName: null,
    entryCount: entries.length,
    palletIds: listPalletIds(entries),
    shorts: toShortRecords(payload, (userId) => (usersById.get(userId) ?? author).name),
    openAttemptCount: 0,
    sentAt: null,
    checkedAt: null,
    updatedAt: clock.now(),
    error: null,
    isStale: false,
    erpNumbers: [],
  };
}

/** An invalid approval counts as none, so the ERP refuses the partial shipment and the handheld asks for a new one. */
function readApproverName({ tokens }: CallerContext, posting: PostingRecord, approval?: string): string | null {
  const claims = approval ? tokens.approval.verify(approval) : null;
  const isValid =
    claims?.postingId === posting.id &&
    claims.companyId === posting.companyId &&
    claims.payloadHash === posting.payloadHash;
  return isValid ? claims.approverName : null;
}

/** Returns the submission's record, which it stores if the id is new. The transaction must hold the posting's lock. */
export async function receivePosting(
  context: CallerContext,
  transaction: Transaction,
  submission: Submission,
): Promise<PostingRecord> {
  const { postings } = transaction;
  const payloadHash = hashPayload(submission.payload);
  let posting = await postings.get({ companyId: context.company.id, id: submission.id });
  if (!posting) {
    posting = await createRecord(context, transaction, submission, payloadHash);
    await postings.insert(posting, submission.payload);
  }
  if (posting.payloadHash !== payloadHash) {
    throw new ApiError('keyReused', 'This posting id was already used with a different payload.');
  }

  const approverName = readApproverName(context, posting, submission.approval);
  if (!approverName || posting.approverName || isFinal(posting)) return posting;
  await postings.update(posting, { approverName });
  return { ...posting, approverName };
}
