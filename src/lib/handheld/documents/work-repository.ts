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

interface WorkLogRow {
  scopeKey: string;
  documentId: string;
  json: string;
}

const INSERT_CHANGE = 'INSERT INTO work_log (scope, document_id, state, items) VALUES (?, ?, ?, ?)';
/** With max(), SQLite takes the other columns from the row that holds the maximum. */
const SELECT_LATEST_STATES = `
  SELECT scope AS scopeKey, document_id AS documentId, state AS json, max(sequence) AS sequence
  FROM work_log GROUP BY scope, document_id ORDER BY sequence`;
const SELECT_ITEM_CHANGES = `
  SELECT scope AS scopeKey, document_id AS documentId, items AS json FROM work_log WHERE items != '[]' ORDER BY sequence`;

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
      for (const { scopeKey, documentId, json } of await connection.all<WorkLogRow>(SELECT_LATEST_STATES, [])) {
        const scope = parseScope(scopeKey);
        await this.records.loadDocument(connection, scope, documentId);
        this.applyState(scope, JSON.parse(json) as WorkState);
      }
      for (const { scopeKey, documentId, json } of await connection.all<WorkLogRow>(SELECT_ITEM_CHANGES, [])) {
        this.getWork(parseScope(scopeKey), documentId)?.applyItems(JSON.parse(json) as WorkItem[]);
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
        await connection.run('DELETE FROM work_log WHERE document_id = ? AND scope = ?', params);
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
    const items = listItemChanges(update);
    await connection.run(INSERT_CHANGE, [scope.key, documentId, JSON.stringify(state), JSON.stringify(items)]);
    connection.afterCommit(() => this.applyState(scope, state).applyItems(items));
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

  private applyState(scope: Scope, state: WorkState): DocumentWork {
    const documentId = state.header.id;
    const documentWork =
      this.getWork(scope, documentId) ??
      new DocumentWork(scope, state, () => this.records.getLoadedDocument(scope, documentId));
    documentWork.state = state;
    this.workByDocument.set(getDocumentKey(scope, documentId), documentWork);
    this.lastRevision = Math.max(this.lastRevision, state.revision);
    return documentWork;
  }
}
