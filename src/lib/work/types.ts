import type { Barcode } from '@dockbeam/core/barcode/barcode';
import type { Clock } from '@dockbeam/core/clock';
import type { Feedback } from '@dockbeam/core/engine/feedback';
import type { EngineInput, Step } from '@dockbeam/core/engine/input';
import type { StockOption } from '@dockbeam/core/engine/stock';
import type { DocLine } from '@dockbeam/core/model/document';
import type { Capture, ShortReason } from '@dockbeam/core/model/posting';
import type { Quantity } from '@dockbeam/core/quantity';
import type { Handheld } from '../handheld/types/handheld';
import type { DocumentHeader } from '../handheld/types/work-store';
import type { Tone } from '../scan-input/scan';

export type { StockOption };

export type WorkInput =
  | EngineInput
  /** Fills the pallet step with one of the device's reserved SSCCs. */
  | { type: 'issueSscc' }
  /** Answers the `lostSeparator` feedback: `split` takes the shorter lot and the date. Any other input dismisses it. */
  | { type: 'answerSeparator'; split: boolean };

/** `capped`: below the expected quantity, but the ERP takes no more for now (the rest is not picked yet). */
export type LineStatus = 'open' | 'inProgress' | 'skipped' | 'complete' | 'short' | 'capped' | 'unsupported';

export interface LineView {
  line: DocLine;
  /** From 0, in working order. */
  index: number;
  doneQty: Quantity;
  status: LineStatus;
  shortReason: ShortReason | null;
}

export interface StepView {
  step: Step;
  /** `rejected` is the current step too: the expiry step, holding a label's past date. */
  state: 'done' | 'current' | 'rejected' | 'pending';
  /** A code, an ISO date (expiry) or a quantity in the line's unit. In per-unit mode, the entry's count so far. */
  value: string | null;
}

export interface EntryView {
  capture: Capture;
  line: DocLine;
  /** Also whether Undo is allowed. */
  canDelete: boolean;
}

/** Plain data whose size does not depend on the document's. Parts that did not change keep their identity. */
export interface WorkView {
  document: DocumentHeader;
  /** `readOnly`: a posting is under way. `closed`: the document is no longer open at this location. */
  access: 'editable' | 'readOnly' | 'closed';
  /** Null only for a document without lines. */
  focus: LineView | null;
  /** The required steps, and optional ones that have a value. */
  steps: StepView[];
  /** Null where nothing can be entered: no editable document, or an unsupported line. */
  currentStep: Step | null;
  /** In the line's unit. Set only at the quantity step. */
  suggestedQty: Quantity | null;
  /** The quantity step counts item scans. */
  perUnit: boolean;
  /** False in per-unit mode, unless the remainder is fractional. */
  canTypeQuantity: boolean;
  canIssueSscc: boolean;
  /** Ask before leaving the screen or the line. The inputs themselves discard the entry without asking. */
  hasPartialEntry: boolean;
  /** Stays until the next input. Null after a step that only advanced. */
  feedback: Feedback | null;
  /** What Undo removes: several rows for a split label or a mixed pallet, none if there is nothing to undo. */
  lastEntry: EntryView[];
  canChangeLastQuantity: boolean;
  lineCount: number;
  openLineCount: number;
  entryCount: number;
  /** No line is open and no entry is in progress. Open Review when an input makes this true. */
  isComplete: boolean;
}

/** One open document. No method depends on `this`. */
export interface WorkSession {
  /** A new object whenever the view, `listLines` or `listEntries` may have changed. */
  getView(): WorkView;
  subscribe(listener: () => void): () => void;
  /**
   * Runs inputs in order, and resolves after the write and the view's update. Never rejects. Accepted inputs that are
   * no step value (undo, go to line) have no tone.
   */
  submitInput(input: WorkInput): Promise<Tone | undefined>;
  /** Whether a scan of `barcode` would be accepted now. Changes nothing. */
  acceptsBarcode(barcode: Barcode): boolean;
  /** In working order: outbound by bin, otherwise as on the document. */
  listLines(): LineView[];
  /** Oldest first. */
  listEntries(): EntryView[];
  /** Outbound: the lots that `selectLot` can take from the current bin, earliest expiry first. */
  listSelectableLots(): StockOption[];
  /** Every bin and lot that holds the item in focus, earliest expiry first. */
  listStockOptions(): StockOption[];
  /** Stops following changes, and waits for the inputs already submitted. */
  close(): Promise<void>;
}

export interface WorkSessionOptions {
  handheld: Pick<Handheld, 'getStatus' | 'subscribe' | 'getWorkStore'>;
  clock: Pick<Clock, 'now'>;
  /** Makes a random UUID. */
  generateId(): string;
  documentId: string;
}
