import type { Account } from '@dockbeam/core/api/auth';
import type { Barcode } from '@dockbeam/core/barcode/barcode';
import { parseBarcode } from '@dockbeam/core/barcode/parse';
import { applyInput } from '@dockbeam/core/engine/apply-input';
import { resolveLostSeparator } from '@dockbeam/core/engine/apply-scan';
import { createEngineContext, type EngineContext } from '@dockbeam/core/engine/context';
import { parseDraft } from '@dockbeam/core/engine/draft';
import { getFocusedLine, reconcileDraft } from '@dockbeam/core/engine/focus';
import { refuseInput, type Outcome } from '@dockbeam/core/engine/outcome';
import { getEntryBin } from '@dockbeam/core/engine/steps';
import { listStockOptions, listUsableLots } from '@dockbeam/core/engine/stock';
import { Worksheet } from '@dockbeam/core/engine/worksheet';
import { includeQueuedPicks } from '@dockbeam/core/warehouse/queued-picks';
import PQueue from 'p-queue';
import { ApiError } from '../handheld/api/api-error';
import type { StoredWork, WorkStore } from '../handheld/types/work-store';
import type { Tone } from '../scan-input/scan';
import type { WorkInput, WorkSession, WorkSessionOptions, WorkView } from './types';
import { createEntryView, createLineView, createWorkView, reuseUnchangedParts, type ViewState } from './view';

/** The inputs that fill a step, and so get the good tone. */
const STEP_INPUTS = new Set<WorkInput['type']>([
  'scan',
  'enterText',
  'acceptSuggestion',
  'selectLot',
  'issueSscc',
  'answerSeparator',
]);

/** Connects the pure engine to storage: one input at a time, one write per accepted input, then the view. */
class DocumentSession implements WorkSession {
  private readonly queue = new PQueue({ concurrency: 1 });
  private readonly listeners = new Set<() => void>();
  private readonly unsubscribers: (() => void)[];
  private worksheet: Worksheet;
  private state: ViewState;
  private view: WorkView;
  private pendingScan: Outcome['pendingScan'];
  /** The store has changed since it was last read. No input runs until a read has succeeded. */
  private isOutdated = false;

  constructor(
    private readonly options: WorkSessionOptions,
    private readonly store: WorkStore,
    private account: Account,
    work: StoredWork,
  ) {
    const { handheld, documentId } = options;
    this.worksheet = this.createWorksheet(work);
    this.state = this.restoreState(work);
    this.view = createWorkView(this.createContext(), this.state);

    let status = handheld.getStatus();
    this.unsubscribers = [
      store.watchDocument(documentId, this.scheduleReload),
      handheld.subscribe('catalog', () => this.updateView()),
      handheld.subscribe('status', () => {
        const previous = status;
        status = handheld.getStatus();
        if (status.account !== previous.account || status.locationCode !== previous.locationCode) this.scheduleReload();
      }),
    ];
  }

  getView = () => this.view;

  subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  submitInput = (input: WorkInput) => this.queue.add(() => this.processInput(input));

  acceptsBarcode = (barcode: Barcode) => {
    if (this.state.access !== 'editable') return false;
    const { feedback, pendingScan } = applyInput(this.createContext(), this.state.draft, { type: 'scan', barcode });
    return feedback?.severity !== 'error' || pendingScan !== undefined;
  };

  listLines = () => {
    const context = this.createContext();
    return this.worksheet.lines.map((line) => createLineView(context, this.state.draft, line));
  };

  listEntries = () => {
    const context = this.createContext();
    return this.worksheet.listEntries().map((entry) => createEntryView(context, this.state, entry));
  };

  listSelectableLots = () => {
    const context = this.createContext();
    const line = getFocusedLine(context, this.state.draft);
    if (!line || !context.isOutbound) return [];
    return listUsableLots(context, line, getEntryBin(context, line, this.state.draft.entry));
  };

  listStockOptions = () => {
    const context = this.createContext();
    const line = getFocusedLine(context, this.state.draft);
    return line ? listStockOptions(context, line) : [];
  };

  close = () => {
    for (const unsubscribe of this.unsubscribers.splice(0)) unsubscribe();
    return this.queue.onIdle();
  };

  scheduleReload = () => {
    this.isOutdated = true;
    // A failed read is repeated by the next input, which reports it.
    this.queue.add(() => this.reloadIfOutdated()).catch(() => {});
  };

  private createContext(): EngineContext {
    const { handheld, clock, generateId } = this.options;
    return createEngineContext({
      worksheet: this.worksheet,
      catalog: this.store.catalog,
      pendingDocuments: this.store.getPendingEntries(),
      settings: this.account.company.settings,
      user: this.account.user,
      deviceId: handheld.getStatus().deviceId,
      now: clock.now(),
      generateId,
    });
  }

  private createWorksheet({ document, captures, shorts }: StoredWork): Worksheet {
    return new Worksheet(includeQueuedPicks(document, this.store.getPendingEntries()), captures, shorts);
  }

  private restoreState({ draft, readOnly }: StoredWork): ViewState {
    return { access: readOnly ? 'readOnly' : 'editable', ...reconcileDraft(this.createContext(), parseDraft(draft)) };
  }

  private async readWork(): Promise<StoredWork | null> {
    const { handheld, documentId } = this.options;
    this.isOutdated = false;
    try {
      // Another location or connection has another store, and this document is not open there.
      return (await handheld.getWorkStore()) === this.store ? await this.store.readWork(documentId) : null;
    } catch (error) {
      this.isOutdated = true;
      throw error;
    }
  }

  private async reloadIfOutdated(): Promise<void> {
    if (!this.isOutdated) return;
    const work = await this.readWork();
    const { account } = this.options.handheld.getStatus();
    if (work && account) {
      const previous = this.state;
      this.account = account;
      this.worksheet = this.createWorksheet(work);
      const state = this.restoreState(work);
      const keepsFeedback = !state.feedback && state.access === previous.access;
      this.state = keepsFeedback ? { ...state, feedback: previous.feedback } : state;
    } else {
      this.state = { ...this.state, access: 'closed', feedback: null };
    }
    // Always a new view, because a line that is not in focus may have changed.
    this.publishView(createWorkView(this.createContext(), this.state));
  }

  private async decideOutcome(input: WorkInput): Promise<Outcome> {
    const { access, draft, feedback } = this.state;
    if (access !== 'editable')
      return refuseInput({ code: access === 'closed' ? 'documentClosed' : 'documentReadOnly' });

    if (input.type === 'answerSeparator') {
      if (!this.pendingScan || feedback?.code !== 'lostSeparator') return refuseInput({ code: 'notApplicable' });
      const barcode = resolveLostSeparator(this.pendingScan.barcode, input.split);
      return applyInput(this.createContext(), draft, { type: 'scan', barcode, typed: this.pendingScan.typed });
    }
    if (input.type === 'issueSscc') {
      if (!this.view.canIssueSscc) return refuseInput({ code: 'notApplicable' });
      const sscc = await this.store.allocateSscc();
      if (!sscc) return refuseInput({ code: 'noSsccReserved' });
      const context = this.createContext();
      return applyInput(context, draft, { type: 'scan', barcode: parseBarcode(`(00)${sscc}`, context.today) });
    }
    return applyInput(this.createContext(), draft, input);
  }

  /** The session's state changes only after the write has succeeded. */
  private async storeInput(input: WorkInput): Promise<Outcome> {
    await this.reloadIfOutdated();
    const outcome = await this.decideOutcome(input);
    if (outcome.change) {
      await this.store.saveWork(this.worksheet.document, outcome.change);
      this.worksheet.applyChange(outcome.change);
      this.state = { ...this.state, draft: outcome.change.draft };
    }
    return outcome;
  }

  private async processInput(input: WorkInput): Promise<Tone | undefined> {
    const outcome = await this.storeInput(input).catch((error: unknown) =>
      refuseInput({
        code: error instanceof ApiError && error.code === 'notAllowed' ? 'documentReadOnly' : 'saveFailed',
      }),
    );
    const { feedback, pendingScan, unknownItemCode, staleStockItemNo } = outcome;
    this.state = { ...this.state, feedback };
    this.pendingScan = pendingScan;
    this.updateView();

    if (unknownItemCode) this.store.requestItemLookup(unknownItemCode);
    if (staleStockItemNo) this.store.requestStockRefresh(staleStockItemNo);
    if (feedback?.severity === 'error') return 'bad';
    return STEP_INPUTS.has(input.type) ? 'good' : undefined;
  }

  private updateView(): void {
    const view = reuseUnchangedParts(this.view, createWorkView(this.createContext(), this.state));
    if (view !== this.view) this.publishView(view);
  }

  private publishView(view: WorkView): void {
    this.view = view;
    this.listeners.forEach((listener) => listener());
  }
}

/** Null if nobody is signed in, or the document is not open at the current location. Close the session after use. */
export async function openWorkSession(options: WorkSessionOptions): Promise<WorkSession | null> {
  const { handheld, documentId } = options;
  const store = await handheld.getWorkStore();
  if (!store) return null;

  let hasChangedDuringRead = false;
  const stopWatching = store.watchDocument(documentId, () => (hasChangedDuringRead = true));
  try {
    const work = await store.readWork(documentId);
    const { account } = handheld.getStatus();
    if (!work || !account) return null;
    const session = new DocumentSession(options, store, account, work);
    if (hasChangedDuringRead) session.scheduleReload();
    return session;
  } finally {
    stopWatching();
  }
}
