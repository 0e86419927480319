import { movementSchema } from '@dockbeam/core/api/reports';
import { requireConnection } from '../company/companies';
import { ApiError } from '../http/api-error';
import type { Handler } from '../http/handler';
import type { PostingRecord } from '../postings/posting-store';

/** For each of the three lists. */
export const MAX_ACTIVITY_ROWS = 500;

const describePosting = ({ kind, postingDate, documentNumber, authorName }: PostingRecord) => ({
  kind,
  postingDate,
  documentNumber,
  userName: authorName,
});

export const reportActivity: Handler<'activity'> = async ({ store, company }, { query: range }) => {
  if (range.from > range.to) throw new ApiError('invalidRequest', `from=${range.from} is after to=${range.to}.`);
  const connectionId = requireConnection(company).id;
  const limit = MAX_ACTIVITY_ROWS + 1;
  const [counts, shortPostings, approvedPostings, typedMovements] = await Promise.all([
    store.postings.countPostedByDay(connectionId, range),
    store.postings.listPostedWith('shorts', connectionId, range, limit),
    store.postings.listPostedWith('approverName', connectionId, range, limit),
    store.movements.find(connectionId, { typedBetween: range }, limit),
  ]);

  const shorts = shortPostings.flatMap(
    (posting) => posting.shorts?.map((short) => ({ ...describePosting(posting), ...short })) ?? [],
  );
  const approvals = approvedPostings.flatMap((posting) =>
    posting.approverName ? { ...describePosting(posting), approverName: posting.approverName } : [],
  );
  return {
    counts,
    shorts: shorts.slice(0, MAX_ACTIVITY_ROWS),
    typed: typedMovements.slice(0, MAX_ACTIVITY_ROWS).map((movement) => movementSchema.parse(movement)),
    approvals: approvals.slice(0, MAX_ACTIVITY_ROWS),
    truncated: [shorts, typedMovements, approvals].some((rows) => rows.length > MAX_ACTIVITY_ROWS),
  };
};
