import type { PostingPayload } from '@dockbeam/core/model/posting';
import {
  applyPostingEvent,
  createDelivery,
  isFinal,
  isQueued,
  type Delivery,
  type PostingEvent,
} from '@dockbeam/core/posting/posting-state';
import type { Events } from '../events';
import type { Connection, Database } from '../storage/database';
import { getDocumentKey, parseScope, type Scope } from '../storage/scope';
import type { SettingsRepository } from '../storage/settings-repository';

export interface Posting {
  readonly id: string;
  readonly scope: Scope;
  /** Sent with this device's void for Edit. An outcome with the same id proves that this void was the first. */
  readonly replacementId: string;
  readonly authorName: string;
  readonly payload: PostingPayload;
  /** Always the last committed value. */
  delivery: Delivery;
}

interface PostingRow extends Pick<Posting, 'id' | 'replacementId' | 'authorName'> {
  scope: string;
  delivery: string;
  payload: string;
}

/**
 * The outbox table: written to SQLite first, and read from memory. Besides this device's own postings it holds a copy
 * of another device's posting while Edit takes it over, so that the entries survive a lost response or a restart.
 */
export class PostingRepository {
  /** In the order of Post. */
  private readonly postings = new Map<string, Posting>();

  constructor(
    private readonly database: Database,
    private readonly settings: SettingsRepository,
    private readonly events: Events,
  ) {}

  async loadPostings(): Promise<void> {
    const rows = await this.database.queryRows<PostingRow>(
      'interactive',
      `SELECT id, scope, replacement_id AS replacementId, author_name AS authorName, delivery, payload
       FROM outbox ORDER BY sequence`,
    );
    for (const row of rows) {
      // Version 1.0.0 stored no `awaitedPicks`.
      const storedDelivery = { ...createDelivery(), ...(JSON.parse(row.delivery) as Partial<Delivery>) };
      const interrupted = applyPostingEvent(storedDelivery, { type: 'interrupted' });
      this.postings.set(row.id, {
        ...row,
        scope: parseScope(row.scope),
        delivery: interrupted && !isFinal(interrupted) ? interrupted : storedDelivery,
        payload: JSON.parse(row.payload) as PostingPayload,
      });
    }
  }

  getPosting(id: string): Posting | undefined {
    return this.postings.get(id);
  }

  listPostings(): Posting[] {
    return [...this.postings.values()];
  }

  isOwn(posting: Posting): boolean {
    return posting.payload.deviceId === this.settings.getSettings().deviceId;
  }

  listOwnPostings(): Posting[] {
    return this.listPostings().filter((posting) => this.isOwn(posting));
  }

  listPostingsInScope(scope: Scope): Posting[] {
    return this.listPostings().filter((posting) => posting.scope.key === scope.key);
  }

  listOwnPostingsInScope(scope: Scope): Posting[] {
    return this.listPostingsInScope(scope).filter((posting) => this.isOwn(posting));
  }

  /** The posting that makes a document read-only. */
  findByDocument(scope: Scope, documentId: string): Posting | undefined {
    return this.listOwnPostingsInScope(scope).find(({ payload }) => payload.documentId === documentId);
  }

  async insertPosting(connection: Connection, posting: Posting): Promise<void> {
    const { id, scope, replacementId, authorName, delivery, payload } = posting;
    await connection.run(
      'INSERT INTO outbox (id, scope, replacement_id, author_name, delivery, payload) VALUES (?, ?, ?, ?, ?, ?)',
      [id, scope.key, replacementId, authorName, JSON.stringify(delivery), JSON.stringify(payload)],
    );
    connection.afterCommit(() => {
      this.postings.set(id, posting);
      this.emitDocumentChange(posting);
    });
  }

  /**
   * Stores the result of `event`, with `writeEffects` in the same transaction. Returns false, and writes nothing, when
   * the posting has left the outbox or its state does not allow the event.
   */
  applyEvent(
    posting: Posting,
    event: PostingEvent,
    writeEffects?: (connection: Connection) => Promise<void>,
  ): Promise<boolean> {
    if (!writeEffects) {
      return this.database.runExclusive('interactive', (connection) => this.writeEvent(connection, posting, event));
    }
    return this.database.runTransaction('interactive', async (connection) => {
      const isApplied = await this.writeEvent(connection, posting, event);
      if (isApplied) await writeEffects(connection);
      return isApplied;
    });
  }

  /** `applyEvent` within the caller's task. */
  async writeEvent(connection: Connection, posting: Posting, event: PostingEvent): Promise<boolean> {
    const result = this.postings.get(posting.id) === posting && applyPostingEvent(posting.delivery, event);
    if (!result) return false;
    if (isFinal(result)) await this.deletePosting(connection, posting);
    else await this.updateDelivery(connection, posting, result);
    return true;
  }

  private async updateDelivery(connection: Connection, posting: Posting, delivery: Delivery): Promise<void> {
    await connection.run('UPDATE outbox SET delivery = ? WHERE id = ?', [JSON.stringify(delivery), posting.id]);
    connection.afterCommit(() => {
      if (isQueued(delivery) !== isQueued(posting.delivery)) this.events.emit('documents');
      posting.delivery = delivery;
      this.events.emit('queue');
    });
  }

  private async deletePosting(connection: Connection, posting: Posting): Promise<void> {
    await connection.run('DELETE FROM outbox WHERE id = ?', [posting.id]);
    connection.afterCommit(() => {
      this.postings.delete(posting.id);
      this.emitDocumentChange(posting);
    });
  }

  private emitDocumentChange({ scope, payload }: Posting): void {
    this.events.emit(getDocumentKey(scope, payload.documentId), 'documents', 'queue');
  }
}
