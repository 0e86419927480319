import type { DocLine, WorkDocument } from '@dockbeam/core/model/document';
import type { Capture, Short } from '@dockbeam/core/model/posting';
import type { Scope } from '../storage/scope';
import type { DocumentHeader } from '../types/work-store';
import { findLine, isLineOpenFor } from './lines';

export interface WorkEntry {
  capture: Capture;
  /** As the user saw it. The stale check compares it with the ERP's. */
  line: DocLine;
  /** The user has been told that the line is closed, so it no longer stops Post. */
  closureAccepted?: boolean;
}

export interface WorkState {
  header: DocumentHeader;
  draft: unknown;
  /** Rises with every change on this device. It orders work by recency without depending on the clock. */
  revision: number;
  /** Who changed it last. */
  userId: string;
  userName: string;
  /** The id that a void has assigned to the next posting. */
  nextPostingId: string | null;
}

/** A change to one entry or short, as stored in `work_log.items`. A null value deletes it. */
export type WorkItem =
  { type: 'entry'; key: string; value: WorkEntry | null } | { type: 'short'; key: string; value: Short | null };

interface OpenEntries {
  document: WorkDocument | null;
  lines: Map<string, DocLine>;
  captures: Map<string, Capture>;
}

function addIfOpen({ document, lines, captures }: OpenEntries, { capture, line }: WorkEntry): void {
  if (!isLineOpenFor(line, findLine(document, line.id))) return void captures.delete(capture.id);
  lines.set(line.id, line);
  captures.set(capture.id, capture);
}

/** The in-memory copy of one document's work that is not in a posting. */
export class DocumentWork {
  /** By capture id, oldest first. */
  readonly entries = new Map<string, WorkEntry>();
  /** By line id. */
  readonly shorts = new Map<string, Short>();
  private openEntries: OpenEntries | null = null;

  constructor(
    readonly scope: Scope,
    public state: WorkState,
    readonly getDocument: () => WorkDocument | null,
  ) {}

  get documentId(): string {
    return this.state.header.id;
  }

  applyItems(items: readonly WorkItem[]): void {
    for (const { type, key, value } of items) {
      if (type === 'entry' && value) this.putEntry(value);
      else if (type === 'entry') this.deleteEntry(key);
      else if (value) this.shorts.set(key, value);
      else this.shorts.delete(key);
    }
  }

  /** The entries whose line is still open with the same item and unit. Rebuilt only when the document changes. */
  getOpenEntries(): Pick<OpenEntries, 'lines' | 'captures'> {
    const document = this.getDocument();
    if (this.openEntries?.document !== document) {
      this.openEntries = { document, lines: new Map(), captures: new Map() };
      for (const entry of this.entries.values()) addIfOpen(this.openEntries, entry);
    }
    return this.openEntries;
  }

  hasOpenEntries(): boolean {
    return this.getOpenEntries().captures.size > 0;
  }

  listOpenShorts(): Short[] {
    return [...this.shorts.values()].filter(({ lineId }) => findLine(this.getDocument(), lineId));
  }

  /** The entries that are not open: the queue lists them as unposted work. */
  listOrphanedEntries(): WorkEntry[] {
    const { captures } = this.getOpenEntries();
    if (captures.size === this.entries.size) return [];
    return [...this.entries.values()].filter(({ capture }) => !captures.has(capture.id));
  }

  isEmpty(): boolean {
    return this.entries.size === 0 && (!this.getDocument() || (this.shorts.size === 0 && this.state.draft === null));
  }

  private putEntry(entry: WorkEntry): void {
    this.entries.set(entry.capture.id, entry);
    if (this.openEntries) addIfOpen(this.openEntries, entry);
  }

  private deleteEntry(captureId: string): void {
    this.entries.delete(captureId);
    this.openEntries?.captures.delete(captureId);
  }
}
