import type { DocLine } from '../model/document';
import type { Capture } from '../model/posting';
import { exceeds, minus, sum, type Quantity } from '../quantity';
import { describeExcess, getCapacity } from './allocation';
import { checkLot, checkLotBlock } from './checks/lot';
import { checkPalletContents, checkPalletReuse } from './checks/pallet';
import type { EngineContext } from './context';
import { restoreEntry } from './corrections';
import { EMPTY_ENTRY, isPartialEntry, type Draft, type Entry } from './draft';
import type { Refusal } from './feedback';
import { findNextOpenLine, focusLine } from './focus';
import type { Step } from './input';
import { fillKnownExpiry, findContradiction, type Label } from './label';
import { acceptChange, refuseInput, type EngineChange, type Outcome } from './outcome';
import { isPastDate } from './steps';
import { findKnownLot } from './stock';
import { convertWeight, getMatchUnit } from './units';
import type { RecordedEntry } from './worksheet';

/** The captures of the last entry, while a barcode can still belong to its label: same user, day and mode. */
export function listAmendableEntries(context: EngineContext, { entry, lastEntry }: Draft): RecordedEntry[] {
  const { worksheet, user, today, settings } = context;
  if (!lastEntry?.isAmendable || isPartialEntry(entry)) return [];
  return lastEntry.parts
    .flatMap(({ captureId }) => worksheet.getEntry(captureId) ?? [])
    .filter(
      ({ capture }) =>
        capture.userId === user.id && capture.scanDate === today && capture.perUnit === settings.perUnitScan,
    );
}

function findMissingStep(capture: Capture, label: Label): Step | null {
  if (label.palletId && !capture.palletId) return 'pallet';
  if (label.lotNo && !capture.lotNo) return 'lot';
  return label.expiryDate && !capture.expiryDate ? 'expiry' : null;
}

/** Stock shows that the barcode belongs to other goods than the last entry's. */
function identifiesOtherGoods(
  context: EngineContext,
  focusedLine: DocLine,
  line: DocLine,
  amended: Entry,
  label: Label,
) {
  const isLotOf = (candidate: DocLine) => !!label.lotNo && findKnownLot(context, candidate, label.lotNo) !== null;
  if (isLotOf(focusedLine) && !isLotOf(line)) return true;
  return !!label.palletId && checkPalletContents(context, line, amended) !== null;
}

function checkAmendment(context: EngineContext, { line, capture }: RecordedEntry, amended: Entry): Refusal | null {
  const { expiryDate, palletId } = amended;
  if (expiryDate && isPastDate(context, expiryDate)) {
    return { code: context.isOutbound ? 'lotExpired' : 'expiryPast', expiryDate };
  }
  const reuse = capture.palletId ? null : checkPalletReuse(context, line, amended);
  if (reuse && palletId && reuse.code !== 'palletInOtherOutput') return { code: 'lastEntryRepeatsPallet', palletId };
  // Outbound, a lot that could be left out is not tracked, so its availability is not checked.
  return reuse ?? (context.isOutbound ? checkLotBlock : checkLot)(context, line, amended);
}

/**
 * A refused trailing barcode invalidates its whole label, as it would have if scanned first. The recorded entry becomes
 * the entry in progress again, so that it is not posted until `step` has a valid value.
 */
function reopenEntries(
  context: EngineContext,
  draft: Draft,
  entries: RecordedEntry[],
  step: Step | null,
  refusal: Refusal,
): EngineChange | null {
  const [first] = entries;
  // A per-unit capture also holds earlier units, which this barcode says nothing about.
  if (!first || first.capture.perUnit) return null;
  const count = sum(entries.map(({ capture }) => capture.qty));
  const overrides = refusal.code === 'expiryPast' ? { expiryDate: refusal.expiryDate } : { reopenedStep: step };
  return {
    draft: restoreEntry(context, draft, first, { count, ...overrides }),
    deleteCaptureIds: entries.map(({ capture }) => capture.id),
  };
}

/** Replaces a quantity that was derived from the label's count with the label's net weight. */
function amendQuantity(context: EngineContext, draft: Draft, { line, capture }: RecordedEntry, qty: Quantity): Outcome {
  const addedQty = minus(qty, capture.qty);
  if (exceeds(addedQty, getCapacity(context, line, capture.lotNo))) {
    return refuseInput(describeExcess(context, line, [line], addedQty));
  }
  const nextLine = context.worksheet.isCompleteAfter(line, addedQty) ? findNextOpenLine(context, line) : null;
  const nextDraft: Draft = {
    ...focusLine(context, draft, nextLine ?? line),
    lastEntry: { parts: [{ captureId: capture.id, qty }], quantitySource: 'weight', isAmendable: true },
  };
  return acceptChange({ draft: nextDraft, putCaptures: [{ ...capture, qty }] }, { code: 'amended', step: 'quantity' });
}

/** Gives the last entry what a trailing barcode of its label adds. Null if the barcode starts a new entry instead. */
export function amendLastEntry(
  context: EngineContext,
  draft: Draft,
  focusedLine: DocLine,
  label: Label,
): Outcome | null {
  const entries = label.item ? [] : listAmendableEntries(context, draft);
  const [first] = entries;
  if (!first || findContradiction(first.capture, label)) return null;
  const { line, capture } = first;

  const takesWeight = entries.length === 1 && draft.lastEntry?.quantitySource === 'count';
  const weightQty = takesWeight ? convertWeight(context, line, label.weight ?? null) : null;
  const step = weightQty ? 'quantity' : findMissingStep(capture, label);
  const values = {
    lotNo: capture.lotNo ?? label.lotNo ?? null,
    expiryDate: capture.expiryDate ?? label.expiryDate ?? null,
    palletId: capture.palletId ?? label.palletId ?? null,
  };
  const amended = { ...EMPTY_ENTRY, ...values, binCode: capture.binCode, unit: getMatchUnit(context, line) };
  if (!step || identifiesOtherGoods(context, focusedLine, line, amended, label)) return null;

  const refusal = checkAmendment(context, first, fillKnownExpiry(context, line, amended));
  if (refusal)
    return {
      ...refuseInput(refusal, line),
      change: reopenEntries(context, draft, entries, findMissingStep(capture, label), refusal),
    };
  const amendCapture = (part: Capture) => ({ ...part, ...values, typed: part.typed || label.typed });
  if (weightQty) return amendQuantity(context, draft, { line, capture: amendCapture(capture) }, weightQty);

  const entry = draft.entry.isCarriedOver ? { ...draft.entry, ...values } : draft.entry;
  const putCaptures = entries.map((part) => amendCapture(part.capture));
  return acceptChange({ draft: { ...draft, entry }, putCaptures }, { code: 'amended', step });
}
