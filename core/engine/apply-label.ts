import type { DocLine } from '../model/document';
import { isPositive } from '../quantity';
import type { ItemMatch } from '../warehouse/catalog';
import { advanceEntry } from './advance';
import { getCapacity } from './allocation';
import { amendLastEntry } from './amend';
import type { EngineContext } from './context';
import { isPartialEntry, type Draft, type Entry } from './draft';
import { focusLine } from './focus';
import { hasNewValues, mergeLabel, type Label } from './label';
import { refuseInput, type Outcome } from './outcome';
import { describeExpectedInput, isPastDate } from './steps';
import { getMatchUnit } from './units';
import { isWholePalletScan, recordWholePallet, repeatsWholePallet } from './whole-pallet';

/** Where one code has several units, the line's own comes first. */
function findMatch(line: DocLine, matches: readonly ItemMatch[]): ItemMatch | undefined {
  const lineMatches = matches.filter(
    ({ itemNo, variantCode }) => itemNo === line.itemNo && (variantCode === '' || variantCode === line.variantCode),
  );
  return lineMatches.find(({ uom }) => uom === line.uom) ?? lineMatches[0];
}

const listMatchingLines = ({ worksheet }: EngineContext, matches: readonly ItemMatch[]) =>
  matches.flatMap((match) => worksheet.findLinesByItem(match.itemNo).filter((line) => findMatch(line, [match])));

/** An open line in the selected bin, else an open line, else one with tolerance left. */
function findLineWithCapacity(context: EngineContext, entry: Entry, lines: DocLine[]): DocLine | undefined {
  const { worksheet } = context;
  const openLines = lines.filter((line) => worksheet.isOpen(line));
  return (
    openLines.find(({ binCode }) => binCode === entry.binCode) ??
    openLines[0] ??
    lines.find((line) => isPositive(getCapacity(context, line)))
  );
}

/** The items that the label identifies, by their code or, outbound, by a known pallet. Null if it identifies none. */
function listLabelItems(context: EngineContext, entry: Entry, { item, palletId }: Label): ItemMatch[] | null {
  if (item) return item.matches;
  if (!context.isOutbound || !palletId || (entry.unit && isPartialEntry(entry))) return null;
  const rows = context.getPalletContents(palletId)?.rows ?? [];
  return rows.length > 0 ? rows.map(({ itemNo, variantCode }) => ({ itemNo, variantCode, uom: null })) : null;
}

function refuseItem(line: DocLine, label: Label, matches: ItemMatch[], other: DocLine | undefined): Outcome {
  const { itemNo, variantCode } = line;
  const otherLine = other ? { lineId: other.id, itemNo: other.itemNo } : null;
  if (variantCode && matches.some((match) => match.itemNo === itemNo)) {
    return refuseInput({ code: 'wrongVariant', itemNo, variantCode, otherLine });
  }
  const unknownItemCode = matches.length === 0 ? label.item?.code : undefined;
  return { ...refuseInput({ code: 'wrongItem', itemNo, otherLine }), unknownItemCode };
}

/** Barcodes of the label that were scanned before its item follow it to the line. */
function moveEntryToLine(context: EngineContext, draft: Draft, line: DocLine): Draft {
  const moved = focusLine(context, draft, line);
  return isPartialEntry(draft.entry) ? { ...moved, entry: { ...draft.entry, binCode: moved.entry.binCode } } : moved;
}

function applyLabelToLine(context: EngineContext, draft: Draft, line: DocLine, label: Label): Outcome {
  if (line.unsupported) return refuseInput({ code: 'lineUnsupported', reason: line.unsupported });
  const unit = label.item ? getMatchUnit(context, line, findMatch(line, label.item.matches)) : null;
  const entry = mergeLabel(context, line, draft.entry, { label, unit });
  if ('code' in entry) return refuseInput(entry);

  const wholePallet =
    isWholePalletScan(context, line, draft.entry, label) && recordWholePallet(context, draft, line, entry);
  if (wholePallet) return wholePallet;

  const { expiryDate } = label;
  const pastDateRefusal =
    !context.isOutbound && expiryDate && isPastDate(context, expiryDate)
      ? refuseInput({ code: 'expiryPast', expiryDate })
      : null;
  if (!hasNewValues(draft.entry, entry))
    return pastDateRefusal ?? refuseInput(describeExpectedInput(context, line, entry));
  const outcome = advanceEntry(context, draft, line, entry);
  return pastDateRefusal && outcome.change ? { ...pastDateRefusal, change: outcome.change } : outcome;
}

/** Fills every step that the label has data for, on the line in focus or, where the order is free, on the label's. */
export function applyLabel(context: EngineContext, draft: Draft, line: DocLine, label: Label): Outcome {
  const { worksheet, settings } = context;
  const amendment = amendLastEntry(context, draft, line, label);
  if (amendment) return amendment;
  if (repeatsWholePallet(context, draft, label)) return refuseInput({ code: 'stepExpected', step: 'pallet' });

  const matches = listLabelItems(context, draft.entry, label);
  const fitsLine = !matches || findMatch(line, matches) !== undefined;
  if (!matches || (fitsLine && isPositive(getCapacity(context, line))))
    return applyLabelToLine(context, draft, line, label);

  const matchingLines = listMatchingLines(context, matches);
  const otherLine = findLineWithCapacity(context, draft.entry, matchingLines);
  const isOrderFree = fitsLine || settings.anyLineOrder || worksheet.openLineCount === 0;
  const hasItem = draft.entry.unit !== null && isPartialEntry(draft.entry);
  // Where no line takes the item, one of its lines gives the reason.
  const targetLine = otherLine ?? (fitsLine ? undefined : matchingLines[0]);
  if (targetLine && isOrderFree && !hasItem) {
    return applyLabelToLine(context, moveEntryToLine(context, draft, targetLine), targetLine, label);
  }
  // A pallet that no line takes is refused by the pallet check, which names what it holds.
  const isWrongItem = !fitsLine && (label.item !== undefined || otherLine !== undefined);
  return isWrongItem ? refuseItem(line, label, matches, otherLine) : applyLabelToLine(context, draft, line, label);
}
