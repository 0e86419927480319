import type { Short } from '@dockbeam/core/model/posting';
import type { Events } from '../events';
import type { Connection, Database } from '../storage/database';
import { getDocumentKey, parseScope, type Scope } from '../storage/scope';
import type { RecordRepository } from '../sync/record-repository';
import { DocumentWork, type WorkEntry, type WorkItem, type WorkState } from './document-work';

interface WorkUpdate {
  /** `draft` and `nextPostingId` keep their values when left out. */
  state: Pick<WorkState, 'header' | 'userId' | 'userName'> & Partial<Pick<WorkState, 'draft' | 'nextPostingId'>>;
  putEntries?: readonly WorkEntry[];
  deleteCaptureIds?: readonly string[];
  putShorts?: readonly Short[];
  deleteShortLineIds?: readonly string[];
}

interface WorkItemRow {
  scopeKey: string;
  documentId: string;
  type: WorkItem['type'];
  key: string;
  json: string;
}

const UPSERT_WORK_ITEMS = `
  INSERT INTO work_items (scope, document_id, type, key, value)
  SELECT ?, ?, value ->> 'type', value ->> 'key', value ->> 'value' FROM json_each(?) WHERE true
  ON CONFLICT DO UPDATE SET value = excluded.value`;

function listItemChanges(update: WorkUpdate): WorkItem[] {
  const { deleteCaptureIds = [], putEntries = [], deleteShortLineIds = [], putShorts = [] } = update;
  return [
    ...deleteCaptureIds.map((key): WorkItem => ({ type: 'entry', key, value: null })),
    ...putEntries.map((value): WorkItem => ({ type: 'entry', key: value.capture.id, value })),
    ...deleteShortLineIds.map((key): WorkItem => ({ type: 'short', key, value: null })),
    ...putShorts.map((value): WorkItem => ({ type: 'short', key: value.lineId, value })),
  ];
}

/** All work on this device that is not in a posting: written to SQLite first, and read from memory. */
export class WorkRepository {
  private readonly workByDocument = new Map<string, DocumentWork>();
  private readonly watches = new Set<{ scope: Scope; documentId: string }>();
  private lastRevision = 0;

  constructor(
    private readonly database: Database,
    private readonly records: RecordRepository,
    private readonly events: Events,
  ) {}

  loadWork(): Promise<void> {
    return this.database.runExclusive('interactive', async (connection) => {
      const rows = await connection.all<WorkItemRow>(
        `SELECT scope AS scopeKey, document_id AS documentId, type, key, value AS json
         FROM work_items ORDER BY type != 'state', sequence`,
        [],
      );
      for (const { scopeKey, documentId, type, key, json } of rows) {
        const scope = parseScope(scopeKey);
        const item = { type, key, value: JSON.parse(json) as unknown } as WorkItem;
        if (item.type === 'state') await this.records.loadDocument(connection, scope, documentId);
        this.applyItem(scope, documentId, item);
      }
    });
  }

  /** Deletes the rows of documents that have no entries and nothing to resume. */
  async deleteEmptyWork(): Promise<void> {
    for (const [documentKey, documentWork] of this.workByDocument) {
      if (!documentWork.isEmpty() || this.isWatched(documentWork.scope, documentWork.documentId)) continue;
      await this.database.runExclusive('background', async (connection) => {
        if (!documentWork.isEmpty()) return;
        const params = [documentWork.documentId, documentWork.scope.key];
        await connection.run('DELETE FROM work_items WHERE document_id = ? AND scope = ?', params);
        this.workByDocument.delete(documentKey);
      });
    }
  }

  getWork(scope: Scope, documentId: string): DocumentWork | undefined {
    return this.workByDocument.get(getDocumentKey(scope, documentId));
  }

  listWork(): DocumentWork[] {
    return [...this.workByDocument.values()];
  }

  listWorkInScope(scope: Scope): DocumentWork[] {
    return this.listWork().filter((documentWork) => documentWork.scope.key === scope.key);
  }

  /** One write statement, whose cost depends only on the size of `update`. */
  async writeUpdate(connection: Connection, scope: Scope, update: WorkUpdate): Promise<void> {
    const documentId = update.state.header.id;
    await this.records.loadDocument(connection, scope, documentId);
    const state: WorkState = {
      draft: null,
      nextPostingId: null,
      ...this.getWork(scope, documentId)?.state,
      ...update.state,
      revision: this.lastRevision + 1,
    };
    const items: WorkItem[] = [{ type: 'state', key: '', value: state }, ...listItemChanges(update)];
    await connection.run(UPSERT_WORK_ITEMS, [scope.key, documentId, JSON.stringify(items)]);
    connection.afterCommit(() => {
      for (const item of items) this.applyItem(scope, documentId, item);
    });
  }

  /** For a change that the open work session did not make itself. */
  async writeAndNotify(connection: Connection, scope: Scope, update: WorkUpdate): Promise<void> {
    await this.writeUpdate(connection, scope, update);
    connection.afterCommit(() => this.events.emit(getDocumentKey(scope, update.state.header.id), 'documents', 'queue'));
  }

  watchDocument(scope: Scope, documentId: string, listener: () => void): () => void {
    const watch = { scope, documentId };
    const unsubscribe = this.events.subscribe(getDocumentKey(scope, documentId), listener);
    this.watches.add(watch);
    return () => {
      unsubscribe();
      this.watches.delete(watch);
      // The current location can depend on a watch.
      this.events.emit('status');
    };
  }

  listWatchedDocumentIds(scope: Scope): string[] {
    return [...this.watches].filter((watch) => watch.scope.key === scope.key).map(({ documentId }) => documentId);
  }

  isWatched(scope: Scope, documentId: string): boolean {
    return this.listWatchedDocumentIds(scope).includes(documentId);
  }

  /** A document's state item comes before its other items. */
  private applyItem(scope: Scope, documentId: string, item: WorkItem): void {
    const documentKey = getDocumentKey(scope, documentId);
    const documentWork = this.workByDocument.get(documentKey);
    documentWork?.applyItem(item);
    if (item.type !== 'state') return;
    this.lastRevision = Math.max(this.lastRevision, item.value.revision);
    if (documentWork) return;
    const getDocument = () => this.records.getLoadedDocument(scope, documentId);
    this.workByDocument.set(documentKey, new DocumentWork(scope, item.value, getDocument));
  }
}
