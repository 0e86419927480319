import { LIMITS } from '../limits';
import type { DocLine } from '../model/document';
import type { Capture } from '../model/posting';
import { plus } from '../quantity';
import { allocateQuantity, sumAllocated, type Allocation } from './allocation';
import type { EngineContext } from './context';
import type { Draft, Entry, QuantitySource } from './draft';
import type { Confirmation } from './feedback';
import { findNextOpenLine, focusLine } from './focus';
import { acceptChange, refuseInput, type Outcome } from './outcome';
import { getEntryBin } from './steps';
import type { SourcedQuantity } from './units';

/** Per-unit mode: the capture that the entry's next unit is added to, if it has one yet. */
export function findCountedCapture(context: EngineContext, line: DocLine, entry: Entry): Capture | null {
  const capture = context.worksheet.getLineCaptures(line).at(-1);
  const continuesCapture =
    context.settings.perUnitScan &&
    capture?.perUnit &&
    capture.binCode === getEntryBin(context, line, entry) &&
    capture.lotNo === entry.lotNo &&
    capture.expiryDate === entry.expiryDate &&
    capture.palletId === entry.palletId &&
    capture.userId === context.user.id &&
    capture.deviceId === context.deviceId &&
    capture.scanDate === context.today;
  return continuesCapture ? capture : null;
}

function toCapture(context: EngineContext, { line, entry, qty }: Allocation, splitFrom: string | null): Capture {
  const typed = entry.typedSteps.length > 0;
  const counted = findCountedCapture(context, line, entry);
  if (counted) return { ...counted, qty: plus(counted.qty, qty), typed: counted.typed || typed };
  return {
    id: context.generateId(),
    lineId: line.id,
    binCode: entry.binCode,
    lotNo: entry.lotNo,
    expiryDate: entry.expiryDate,
    palletId: entry.palletId,
    qty,
    scannedAt: context.now.toISOString(),
    scanDate: context.today,
    userId: context.user.id,
    deviceId: context.deviceId,
    typed,
    perUnit: context.settings.perUnitScan,
    splitFrom,
  };
}

/** Moves on if the allocations complete `line`. In per-unit mode the entry's values stay while the focus does. */
function advanceFocus(context: EngineContext, draft: Draft, line: DocLine, allocations: Allocation[]): Draft {
  const isComplete = (target: DocLine) => context.worksheet.isCompleteAfter(target, sumAllocated(allocations, target));
  const completeLines = allocations.map((allocation) => allocation.line).filter(isComplete);
  const nextLine = isComplete(line) ? findNextOpenLine(context, line, completeLines) : null;
  if (nextLine || !context.settings.perUnitScan) return focusLine(context, draft, nextLine ?? line);
  return { ...draft, entry: { ...draft.entry, isUnitPending: false, isCarriedOver: true } };
}

/** Turns checked allocations into captures. `line` is the line in focus. */
export function recordAllocations(
  context: EngineContext,
  draft: Draft,
  line: DocLine,
  recording: { allocations: Allocation[]; quantitySource: QuantitySource; confirmation: Confirmation },
): Outcome {
  const { worksheet } = context;
  const { allocations, quantitySource, confirmation } = recording;
  const firstCaptureIds = new Map<Entry, string>();
  const parts = allocations.map((allocation) => {
    const capture = toCapture(context, allocation, firstCaptureIds.get(allocation.entry) ?? null);
    if (!firstCaptureIds.has(allocation.entry)) firstCaptureIds.set(allocation.entry, capture.id);
    return { capture, qty: allocation.qty };
  });

  const newCount = parts.filter(({ capture }) => !worksheet.getEntry(capture.id)).length;
  if (worksheet.entryCount + newCount > LIMITS.entriesPerPosting) {
    return refuseInput({ code: 'tooManyEntries', maxCount: LIMITS.entriesPerPosting });
  }

  const lines = [...new Set(allocations.map((allocation) => allocation.line))];
  const change = {
    putCaptures: parts.map(({ capture }) => capture),
    deleteShortLineIds: lines.filter((target) => worksheet.getShort(target)).map(({ id }) => id),
    draft: {
      ...advanceFocus(context, draft, line, allocations),
      lastEntry: {
        parts: parts.map(({ capture, qty }) => ({ captureId: capture.id, qty })),
        quantitySource,
        isAmendable: true,
      },
      skippedLineIds: draft.skippedLineIds.filter((lineId) => !lines.some(({ id }) => id === lineId)),
    },
  };
  return acceptChange(change, confirmation);
}

function describeRecording(
  line: DocLine,
  entry: Entry,
  { qty, source }: SourcedQuantity,
  lineCount: number,
): Confirmation {
  const { uom } = line;
  if (lineCount > 1) return { code: 'recordedSplit', qty, uom, lineCount };
  const scannedQty = source === 'unitScan' ? '1' : source === 'count' && entry.count;
  if (!scannedQty || !entry.unit || entry.unit.uom === uom) return { code: 'recorded', qty, uom };
  return { code: 'recordedConverted', scannedQty, scannedUom: entry.unit.uom, qty, uom };
}

/** Records the draft's entry, whose other values have passed `checkEntry`. */
export function recordEntry(context: EngineContext, draft: Draft, line: DocLine, quantity: SourcedQuantity): Outcome {
  const allocations = allocateQuantity(context, { line, entry: draft.entry, qty: quantity.qty });
  if (!Array.isArray(allocations)) return refuseInput(allocations, line);
  return recordAllocations(context, draft, line, {
    allocations,
    quantitySource: quantity.source,
    confirmation: describeRecording(line, draft.entry, quantity, allocations.length),
  });
}
