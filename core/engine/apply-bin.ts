import type { DocLine } from '../model/document';
import { advanceEntry, enterQuantity } from './advance';
import { checkBin } from './checks/bin';
import type { EngineContext } from './context';
import { EMPTY_ENTRY, isPartialEntry, type Draft, type Entry } from './draft';
import { focusLine, getFocusedLine } from './focus';
import { acceptChange, refuseInput, type Outcome } from './outcome';
import { describeExpectedInput, getEntryBin, markStepsFilled } from './steps';
import { getSuggestedQty } from './suggestion';

interface BinInput {
  binCode: string;
  typed: boolean;
}

const setBin = (entry: Entry, { binCode, typed }: BinInput) => markStepsFilled({ ...entry, binCode }, ['bin'], typed);

/** Where lines may be scanned in any order: the open line that a bin leads to, if `line` does not accept the bin. */
function findLineByBin(context: EngineContext, line: DocLine, binCode: string, excludedIds: string[] = []) {
  const { worksheet, settings } = context;
  if (!settings.anyLineOrder || (!line.unsupported && !checkBin(context, line, binCode))) return undefined;
  return worksheet.findLinesByBin(binCode).find((other) => worksheet.isOpen(other) && !excludedIds.includes(other.id));
}

/** Records the suggested quantity and selects the bin for the next entry: both, or neither. */
function acceptSuggestionByBin(context: EngineContext, draft: Draft, line: DocLine, input: BinInput): Outcome | null {
  const { flow, settings } = context;
  if (!flow.isPick || !settings.binScanAcceptsQty || settings.perUnitScan) return null;
  const qty = getSuggestedQty(context, line, draft.entry);
  if (!qty) return null;
  const recorded = enterQuantity(context, draft, line, qty);
  // After the last line there is no next bin, but the one where the goods are put down.
  if (!recorded.change || input.binCode === line.toBinCode) return recorded;

  const { draft: recordedDraft, putCaptures = [] } = recorded.change;
  const focusedLine = getFocusedLine(context, recordedDraft) ?? line;
  const recordedLineIds = putCaptures.map(({ lineId }) => lineId);
  const nextLine = findLineByBin(context, focusedLine, input.binCode, recordedLineIds) ?? focusedLine;
  const refusal = checkBin(context, nextLine, input.binCode);
  if (refusal) return refuseInput(refusal, nextLine);
  const nextDraft = focusLine(context, recordedDraft, nextLine);
  return {
    ...recorded,
    change: { ...recorded.change, draft: { ...nextDraft, entry: setBin(nextDraft.entry, input) } },
  };
}

/** Selects a bin, at any step. */
export function applyBin(context: EngineContext, draft: Draft, line: DocLine, input: BinInput): Outcome {
  const { binCode } = input;
  const accepted = acceptSuggestionByBin(context, draft, line, input);
  if (accepted) return accepted;

  const otherLine = isPartialEntry(draft.entry) ? undefined : findLineByBin(context, line, binCode, [line.id]);
  const targetLine = otherLine ?? line;
  if (targetLine.unsupported) return refuseInput({ code: 'lineUnsupported', reason: targetLine.unsupported });
  const refusal = checkBin(context, targetLine, binCode);
  if (refusal) return refuseInput(refusal, targetLine);
  if (otherLine) {
    const moved = focusLine(context, draft, otherLine);
    return advanceEntry(context, moved, otherLine, setBin(moved.entry, input));
  }

  if (binCode === draft.entry.binCode) return refuseInput(describeExpectedInput(context, line, draft.entry));
  const previousBinCode = getEntryBin(context, line, draft.entry) ?? binCode;
  // The lot of the units counted so far was the previous bin's.
  const entry =
    context.isOutbound && draft.entry.isCarriedOver && previousBinCode !== binCode ? EMPTY_ENTRY : draft.entry;
  const outcome = advanceEntry(context, draft, line, setBin(entry, input));
  if (!outcome.change || outcome.feedback || previousBinCode === binCode) return outcome;
  return acceptChange(outcome.change, { code: 'binChanged', binCode });
}
