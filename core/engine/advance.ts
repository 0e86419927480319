import type { DocLine } from '../model/document';
import { exceeds, isPositive, type Quantity } from '../quantity';
import { allocateQuantity, describeExcess, getCapacity } from './allocation';
import { checkEntry } from './checks/entry';
import type { EngineContext } from './context';
import { isPartialEntry, setEntry, type Draft, type Entry } from './draft';
import type { Refusal } from './feedback';
import { acceptChange, refuseInput, type Outcome } from './outcome';
import { recordEntry } from './record';
import { getCurrentStep, isPastDate } from './steps';
import { findEarlierLot } from './stock';
import { canTypeQuantity } from './suggestion';
import { convertCount, getLabelQuantity, type SourcedQuantity } from './units';

/** The quantity that the scans themselves give, without the user entering one. */
export function getScannedQuantity(context: EngineContext, line: DocLine, entry: Entry): SourcedQuantity | null {
  if (!context.settings.perUnitScan) return context.isOutbound ? null : getLabelQuantity(context, line, entry);
  if (!entry.unit || !entry.isUnitPending) return null;
  return { qty: convertCount(context, line, entry.unit, '1'), source: 'unitScan' };
}

/** A first item scan that is larger than a fractional remainder (0.5 kg) only confirms the item. */
function dropOversizedUnit(context: EngineContext, line: DocLine, previous: Entry, entry: Entry): Entry {
  if (!entry.isUnitPending || previous.unit || !canTypeQuantity(context, line, entry)) return entry;
  const unitQty = getScannedQuantity(context, line, entry)?.qty ?? '0';
  return { ...entry, isUnitPending: !exceeds(unitQty, context.worksheet.getRemainingQty(line)) };
}

/** Runs the quantity step's checks early, so that the refusal comes before the rest of the label is scanned. */
function checkCapacity(context: EngineContext, line: DocLine, entry: Entry, qty: Quantity | undefined): Refusal | null {
  if (!isPartialEntry(entry) || isPastDate(context, entry.expiryDate)) return null;
  if (qty) {
    const allocations = allocateQuantity(context, { line, entry, qty });
    return Array.isArray(allocations) ? null : allocations;
  }
  const hasCapacity = isPositive(getCapacity(context, line, entry.lotNo));
  return hasCapacity ? null : describeExcess(context, line, [line], line.qtyPrecision);
}

/** Replaces an accepted outcome's feedback with a warning, where the company asks for one and an earlier lot exists. */
export function warnOfEarlierLot(context: EngineContext, line: DocLine, entry: Entry, outcome: Outcome): Outcome {
  if (!outcome.change || context.settings.earliestExpiryFirst !== 'warn') return outcome;
  const earlierLot = findEarlierLot(context, line, entry);
  return earlierLot
    ? { ...outcome, feedback: { severity: 'warning', code: 'earlierLotExists', ...earlierLot } }
    : outcome;
}

function storeOrRecordEntry(context: EngineContext, draft: Draft, line: DocLine): Outcome {
  const quantity = getScannedQuantity(context, line, draft.entry);
  if (quantity && getCurrentStep(context, line, draft.entry) === 'quantity')
    return recordEntry(context, draft, line, quantity);
  const refusal = checkCapacity(context, line, draft.entry, quantity?.qty);
  return refusal ? refuseInput(refusal, line) : acceptChange({ draft });
}

/** Checks the entry's new values, and records it if no step is left for the user. */
export function advanceEntry(context: EngineContext, draft: Draft, line: DocLine, newEntry: Entry): Outcome {
  const entry = dropOversizedUnit(context, line, draft.entry, newEntry);
  const refusal = checkEntry(context, line, entry);
  if (refusal) return refuseInput(refusal, line);
  const outcome = storeOrRecordEntry(context, setEntry(draft, entry), line);
  const isSameStock = entry.lotNo === draft.entry.lotNo && entry.binCode === draft.entry.binCode;
  return isSameStock ? outcome : warnOfEarlierLot(context, line, entry, outcome);
}

/** Records the entry with a typed or accepted quantity. Stock may have changed since its steps, so all is rechecked. */
export function enterQuantity(context: EngineContext, draft: Draft, line: DocLine, qty: Quantity): Outcome {
  const refusal = checkEntry(context, line, draft.entry);
  return refusal ? refuseInput(refusal, line) : recordEntry(context, draft, line, { qty, source: 'user' });
}
