import type { DocLine } from '../model/document';
import type { Capture } from '../model/posting';
import { isPositive, minus } from '../quantity';
import { checkBinChoice } from './checks/bin';
import type { EngineContext } from './context';
import { isPartialEntry, setEntry, type Draft, type Entry } from './draft';
import { focusLine, getFocusedLine } from './focus';
import type { Step } from './input';
import { isStockPallet } from './label';
import { acceptChange, refuseInput, type Outcome } from './outcome';
import { getMatchUnit } from './units';
import type { RecordedEntry } from './worksheet';

const CLEARED_FIELDS: Record<Step, Partial<Entry>> = {
  bin: { binCode: null },
  item: { unit: null, count: null, isUnitPending: false },
  lot: { lotNo: null },
  expiry: { expiryDate: null },
  pallet: { palletId: null },
  quantity: { count: null, weight: null },
};

export const canDeleteCapture = ({ user }: EngineContext, capture: Capture) =>
  user.role === 'supervisor' || capture.userId === user.id;

/** Clears the steps' values and asks for the first of them again. */
export function reopenSteps(draft: Draft, steps: [Step, ...Step[]]): Outcome {
  const cleared = steps.reduce((entry, step) => ({ ...entry, ...CLEARED_FIELDS[step] }), draft.entry);
  const typedSteps = cleared.typedSteps.filter((step) => !steps.includes(step));
  // The quantity step is always asked for, and marking it as reopened would hide its suggestion.
  const reopenedStep = steps[0] === 'quantity' ? cleared.reopenedStep : steps[0];
  return acceptChange({ draft: setEntry(draft, { ...cleared, typedSteps, reopenedStep }) });
}

/** A pallet that is being packed stays; one that the lot was taken from goes with the lot. */
export const changeLot = (context: EngineContext, draft: Draft) =>
  reopenSteps(draft, isStockPallet(context, draft.entry.palletId) ? ['lot', 'expiry', 'pallet'] : ['lot', 'expiry']);

/** Goes back to a removed entry's line and bin, unless that would discard the entry in progress. */
function returnToEntry(context: EngineContext, draft: Draft, { line, capture }: RecordedEntry): Draft {
  if (isPartialEntry(draft.entry) || draft.focus?.id === line.id) return draft;
  const moved = focusLine(context, draft, line);
  const binCode = capture.binCode && !checkBinChoice(context, line, capture.binCode) ? capture.binCode : null;
  return { ...moved, entry: { ...moved.entry, binCode } };
}

/** Subtracts what the last recording added. While a counted capture has units left, Undo can be repeated. */
export function undoLastEntry(context: EngineContext, draft: Draft): Outcome {
  const { lastEntry } = draft;
  const reduced = (lastEntry?.parts ?? []).flatMap(({ captureId, qty }) => {
    const recorded = context.worksheet.getEntry(captureId);
    return recorded ? [{ ...recorded, capture: { ...recorded.capture, qty: minus(recorded.capture.qty, qty) } }] : [];
  });
  const [first] = reduced;
  if (!lastEntry || !first) return refuseInput({ code: 'notApplicable' });
  if (!canDeleteCapture(context, first.capture)) return refuseInput({ code: 'notOwnEntry' });

  const captures = reduced.map(({ capture }) => capture);
  const putCaptures = captures.filter(({ qty }) => isPositive(qty));
  const deleteCaptureIds = captures.filter(({ qty }) => !isPositive(qty)).map(({ id }) => id);
  const nextDraft = {
    ...returnToEntry(context, draft, first),
    lastEntry: deleteCaptureIds.length === 0 ? { ...lastEntry, isAmendable: false } : null,
  };
  return acceptChange({ draft: nextDraft, putCaptures, deleteCaptureIds }, { code: 'undone' });
}

/** The last entry, if it is a single capture that the user may delete and no other entry is in progress. */
export function findChangeableEntry(context: EngineContext, { entry, lastEntry }: Draft): RecordedEntry | null {
  const [part, ...otherParts] = lastEntry?.parts ?? [];
  if (!part || otherParts.length > 0 || context.settings.perUnitScan || isPartialEntry(entry)) return null;
  const recorded = context.worksheet.getEntry(part.captureId);
  return recorded && canDeleteCapture(context, recorded.capture) ? recorded : null;
}

/** Returns a draft whose entry in progress has the values of `recorded`, overridden by `overrides`. */
export function restoreEntry(
  context: EngineContext,
  draft: Draft,
  recorded: RecordedEntry,
  overrides: Partial<Entry> = {},
): Draft {
  const { lotNo, expiryDate, palletId, typed } = recorded.capture;
  const returned = returnToEntry(context, { ...draft, focus: null }, recorded);
  const unit = getMatchUnit(context, recorded.line);
  const entry: Entry = { ...returned.entry, unit, lotNo, expiryDate, palletId, typedSteps: typed ? ['item'] : [] };
  return { ...returned, entry: { ...entry, ...overrides }, lastEntry: null };
}

/** For a label whose count is wrong, such as a pallet with a damaged case: its other values need not be typed. */
export function changeLastQuantity(context: EngineContext, draft: Draft): Outcome {
  const recorded = findChangeableEntry(context, draft);
  if (!recorded) return refuseInput({ code: 'notApplicable' });
  const { line, capture } = recorded;
  return acceptChange(
    { draft: restoreEntry(context, draft, recorded, { reopenedStep: 'quantity' }), deleteCaptureIds: [capture.id] },
    { code: 'quantityReopened', qty: capture.qty, uom: line.uom },
  );
}

/** Gives the focus to a line that has become open, if the line in focus needs no more work. */
export function focusReopenedLine(context: EngineContext, draft: Draft, line: DocLine): Draft {
  const focusedLine = getFocusedLine(context, draft);
  const isBusy = isPartialEntry(draft.entry) || (focusedLine !== null && context.worksheet.isOpen(focusedLine));
  return isBusy ? draft : focusLine(context, draft, line);
}

export function deleteCapture(context: EngineContext, draft: Draft, captureId: string): Outcome {
  const recorded = context.worksheet.getEntry(captureId);
  if (!recorded) return refuseInput({ code: 'notApplicable' });
  if (!canDeleteCapture(context, recorded.capture)) return refuseInput({ code: 'notOwnEntry' });
  const isLastEntry = draft.lastEntry?.parts.some((part) => part.captureId === captureId);
  return acceptChange({
    draft: { ...focusReopenedLine(context, draft, recorded.line), lastEntry: isLastEntry ? null : draft.lastEntry },
    deleteCaptureIds: [captureId],
  });
}
