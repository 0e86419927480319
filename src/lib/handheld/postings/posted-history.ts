import type { Clock } from '@dockbeam/core/clock';
import { DAY_MS } from '@dockbeam/core/dates';
import type { PostingPayload } from '@dockbeam/core/model/posting';
import type { Connection, Database } from '../storage/database';
import { getCompanyKey } from '../storage/scope';
import type { QueueRow } from '../types/queue';
import { getPayloadHeader, toPayloadFields } from './payload';
import type { Posting } from './posting-repository';

const MAX_ROW_COUNT = 200;
const MAX_AGE_MS = 14 * DAY_MS;

export const summarizePosting = ({ id, authorName, payload, delivery }: Posting) => ({
  ...toPayloadFields(getPayloadHeader(payload)),
  id,
  authorName,
  entryCount: payload.entries.length,
  createdAt: payload.createdAt,
  attempts: delivery.attempts,
});

type PostedResult = Pick<QueueRow, 'postedAt' | 'erpNumbers'>;
type PostedSummary = ReturnType<typeof summarizePosting> & PostedResult;

/** Posted postings. They have a table of their own, so that pruning cannot reach unposted work. */
export class PostedHistory {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async insertPosted(connection: Connection, posting: Posting, { postedAt, erpNumbers }: PostedResult): Promise<void> {
    const { id, scope, payload } = posting;
    const summary: PostedSummary = { ...summarizePosting(posting), postedAt, erpNumbers };
    await connection.run(
      'REPLACE INTO posted_history (company, id, stored_at, summary, payload) VALUES (?, ?, ?, ?, ?)',
      [
        getCompanyKey(scope.serverUrl, scope.companyId),
        id,
        this.clock.now().toISOString(),
        JSON.stringify(summary),
        JSON.stringify(payload),
      ],
    );
  }

  async listSummaries(companyKey: string): Promise<PostedSummary[]> {
    const rows = await this.database.queryRows<{ summary: string }>(
      'interactive',
      'SELECT summary FROM posted_history WHERE company = ? ORDER BY sequence DESC',
      [companyKey],
    );
    return rows.map(({ summary }) => JSON.parse(summary) as PostedSummary);
  }

  async findPayload(companyKey: string, id: string): Promise<PostingPayload | null> {
    const [row] = await this.database.queryRows<{ payload: string }>(
      'interactive',
      'SELECT payload FROM posted_history WHERE company = ? AND id = ?',
      [companyKey, id],
    );
    return row ? (JSON.parse(row.payload) as PostingPayload) : null;
  }

  /** Returns the number of rows deleted. */
  async pruneHistory(): Promise<number> {
    const deletedRows = await this.database.queryRows(
      'background',
      `DELETE FROM posted_history
       WHERE stored_at < ? OR sequence <= (SELECT max(sequence) FROM posted_history) - ${MAX_ROW_COUNT} RETURNING id`,
      [new Date(this.clock.now().getTime() - MAX_AGE_MS).toISOString()],
    );
    return deletedRows.length;
  }
}
