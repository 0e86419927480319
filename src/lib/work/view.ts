import { getScannedQuantity } from '@dockbeam/core/engine/advance';
import type { EngineContext } from '@dockbeam/core/engine/context';
import { canDeleteCapture, findChangeableEntry } from '@dockbeam/core/engine/corrections';
import { isPartialEntry, type Draft, type Entry } from '@dockbeam/core/engine/draft';
import type { Feedback } from '@dockbeam/core/engine/feedback';
import { getFocusedLine } from '@dockbeam/core/engine/focus';
import { STEPS, type Step } from '@dockbeam/core/engine/input';
import { findCountedCapture } from '@dockbeam/core/engine/record';
import { getCurrentStep, getStepValue, isStepRequired } from '@dockbeam/core/engine/steps';
import { canTypeQuantity, getSuggestedQty } from '@dockbeam/core/engine/suggestion';
import type { RecordedEntry } from '@dockbeam/core/engine/worksheet';
import type { DocLine } from '@dockbeam/core/model/document';
import { exceeds } from '@dockbeam/core/quantity';
import { dequal } from 'dequal';
import type { EntryView, LineStatus, LineView, StepView, WorkView } from './types';

export interface ViewState {
  access: WorkView['access'];
  draft: Draft;
  feedback: Feedback | null;
}

function getLineStatus({ worksheet }: EngineContext, line: DocLine, isSkipped: boolean): LineStatus {
  if (line.unsupported) return 'unsupported';
  if (worksheet.getShort(line)) return 'short';
  const doneQty = worksheet.getDoneQty(line);
  if (!worksheet.isOpen(line)) return exceeds(line.expectedQty, doneQty) ? 'capped' : 'complete';
  if (isSkipped) return 'skipped';
  return doneQty === '0' ? 'open' : 'inProgress';
}

export function createLineView(context: EngineContext, draft: Draft, line: DocLine): LineView {
  const { worksheet } = context;
  return {
    line,
    index: worksheet.getLineIndex(line),
    doneQty: worksheet.getDoneQty(line),
    status: getLineStatus(context, line, draft.skippedLineIds.includes(line.id)),
    shortReason: worksheet.getShort(line)?.reason ?? null,
  };
}

export const createEntryView = (context: EngineContext, { access }: ViewState, entry: RecordedEntry): EntryView => ({
  ...entry,
  canDelete: access === 'editable' && canDeleteCapture(context, entry.capture),
});

function listSteps(context: EngineContext, line: DocLine, entry: Entry, currentStep: Step): StepView[] {
  const quantity = context.settings.perUnitScan
    ? entry.unit && findCountedCapture(context, line, entry)
    : getScannedQuantity(context, line, entry);
  return STEPS.flatMap((step): StepView[] => {
    const value = step === 'quantity' ? (quantity?.qty ?? null) : getStepValue(line, entry, step);
    if (step === currentStep) return [{ step, value, state: step === 'expiry' && value ? 'rejected' : 'current' }];
    if (value !== null) return [{ step, value, state: 'done' }];
    // An outbound lot fills its own expiry date.
    if (step === 'expiry' && context.isOutbound) return [];
    return isStepRequired(context, line, entry, step) ? [{ step, value, state: 'pending' }] : [];
  });
}

/** At the pallet step; and at the quantity step for an optional pallet, or for the next one in per-unit mode. */
function canIssueSscc({ flow, settings }: EngineContext, entry: Entry, currentStep: Step): boolean {
  if (!flow.createsPallets || settings.gs1Prefix === null) return false;
  return currentStep === 'pallet' || (currentStep === 'quantity' && (entry.palletId === null || entry.isCarriedOver));
}

const NO_ENTRY = { steps: [], currentStep: null, suggestedQty: null, canTypeQuantity: false, canIssueSscc: false };

function describeEntry(context: EngineContext, line: DocLine, entry: Entry): Pick<WorkView, keyof typeof NO_ENTRY> {
  const currentStep = getCurrentStep(context, line, entry);
  return {
    steps: listSteps(context, line, entry, currentStep),
    currentStep,
    suggestedQty: getSuggestedQty(context, line, entry),
    canTypeQuantity: canTypeQuantity(context, line, entry),
    canIssueSscc: canIssueSscc(context, entry, currentStep),
  };
}

export function createWorkView(context: EngineContext, state: ViewState): WorkView {
  const { worksheet } = context;
  const { access, draft, feedback } = state;
  const { id, kind, number, partnerName, locationCode } = worksheet.document;
  const line = getFocusedLine(context, draft);
  const hasPartialEntry = access === 'editable' && isPartialEntry(draft.entry);
  return {
    document: { id, kind, number, partnerName, locationCode },
    access,
    focus: line && createLineView(context, draft, line),
    ...(access === 'editable' && line && !line.unsupported ? describeEntry(context, line, draft.entry) : NO_ENTRY),
    perUnit: context.settings.perUnitScan,
    hasPartialEntry,
    feedback,
    lastEntry: (draft.lastEntry?.parts ?? [])
      .flatMap(({ captureId }) => worksheet.getEntry(captureId) ?? [])
      .map((entry) => createEntryView(context, state, entry)),
    canChangeLastQuantity: access === 'editable' && findChangeableEntry(context, draft) !== null,
    lineCount: worksheet.lines.length,
    openLineCount: worksheet.openLineCount,
    entryCount: worksheet.entryCount,
    isComplete: worksheet.openLineCount === 0 && !hasPartialEntry,
  };
}

const reuseIfEqual = <Value>(previous: Value | undefined, next: Value) =>
  previous !== undefined && dequal(previous, next) ? previous : next;

/** Keeps the identity of unchanged parts. Feedback is compared by identity, so that a repeated refusal is an update. */
export function reuseUnchangedParts(previous: WorkView, next: WorkView): WorkView {
  const steps = next.steps.map((step, index) => reuseIfEqual(previous.steps[index], step));
  const view = {
    ...next,
    document: reuseIfEqual(previous.document, next.document),
    focus: reuseIfEqual(previous.focus, next.focus),
    steps: reuseIfEqual(previous.steps, steps),
    lastEntry: reuseIfEqual(previous.lastEntry, next.lastEntry),
  };
  return previous.feedback === next.feedback ? reuseIfEqual(previous, view) : view;
}
