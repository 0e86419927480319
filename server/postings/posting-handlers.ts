import { postingSummarySchema, type postingRoutes, type PostingSummary } from '@dockbeam/core/api/postings';
import type { Caller } from '../context';
import type { Handlers } from '../http/handler';
import { approvePosting } from './approve';
import { requirePayload } from './outcome';
import type { PostingKey, PostingRecord } from './posting-store';
import { getPostingLockKey, receivePosting } from './receive';
import { settlePostings } from './settle';
import { readStatus } from './status';
import { submitPosting } from './submit';
import { voidPosting } from './void';

const MAX_FAILED_POSTINGS = 1_000;
const MAX_POSTED_POSTINGS = 100;

const toKey = ({ company }: Caller, id: string): PostingKey => ({ companyId: company.id, id });

const toSummary = (posting: PostingRecord): PostingSummary =>
  postingSummarySchema.parse({
    ...posting,
    postedAt: posting.state === 'posted' ? posting.updatedAt.toISOString() : null,
  });

export const postingHandlers: Handlers<keyof typeof postingRoutes> = {
  post: (context, { headers, body }) => submitPosting(context, { id: headers['idempotency-key'], ...body }),

  approve: approvePosting,

  async postingStatuses(context, { body }) {
    const keys = body.ids.map((id) => toKey(context, id));
    await settlePostings(context, keys);
    const statuses = [];
    for (const key of keys) statuses.push(await readStatus(context, key));
    return { statuses };
  },

  async reportFailure(context, { params: { id }, body: { error, ...submission } }) {
    const key = toKey(context, id);
    await context.store.runTransaction(getPostingLockKey(key), async (transaction) => {
      if ((await transaction.postings.getVoid(key))?.state === 'confirmed') return;
      const posting = await receivePosting(context, transaction, { id, ...submission });
      if (posting.state !== 'pending') return;
      await transaction.postings.update(key, { state: 'failed', error, updatedAt: context.clock.now() });
      context.log.warn({ postingId: id }, 'posting reported as failed');
    });
    await settlePostings(context, [key]);
    return readStatus(context, key);
  },

  async companyPostings(context) {
    const { store, company } = context;
    const listFailed = () => store.postings.listByState(company.id, 'failed', MAX_FAILED_POSTINGS);
    const openPostings = (await listFailed()).filter(({ openAttemptCount }) => openAttemptCount > 0);
    await settlePostings(context, openPostings);

    const postings = [
      ...(await listFailed()),
      ...(await store.postings.listByState(company.id, 'posted', MAX_POSTED_POSTINGS)),
    ];
    // A posting that succeeds between the two queries is in both lists.
    return { postings: [...new Map(postings.map((posting) => [posting.id, toSummary(posting)])).values()] };
  },

  posting: async (context, { params }) => ({ payload: await requirePayload(context.store, toKey(context, params.id)) }),

  async retryPosting(context, { params: { id }, body: { approval } }) {
    return submitPosting(context, { id, payload: await requirePayload(context.store, toKey(context, id)), approval });
  },

  async voidPosting(context, { params, body }) {
    const key = toKey(context, params.id);
    await voidPosting(context, key, body);
    return readStatus(context, key);
  },
};
