import type { DocLine } from '../model/document';
import {
  exceeds,
  floorToMultiple,
  isMultipleOf,
  isPositive,
  least,
  plus,
  roundToMultiple,
  sum,
  type Quantity,
} from '../quantity';
import { getCapacity, listTargetLines } from './allocation';
import { isRowOfLine } from './checks/pallet';
import type { EngineContext } from './context';
import type { Entry } from './draft';
import { getCurrentStep } from './steps';
import { getEntryAvailability } from './stock';
import { convertBaseQuantity, convertCount, convertQuantity, getLabelQuantity } from './units';

/** In per-unit mode, only a remainder that unit scans cannot reach (2.5 kg) may be typed. */
export function canTypeQuantity(context: EngineContext, line: DocLine, { unit }: Entry): boolean {
  if (!context.settings.perUnitScan) return true;
  const remainingQty = context.worksheet.getRemainingQty(line);
  if (isMultipleOf(remainingQty, '1')) return false;
  if (!unit) return true;
  const unitCount = roundToMultiple(convertQuantity(remainingQty, line, unit), '1');
  return convertCount(context, line, unit, unitCount) !== remainingQty;
}

/** What our own record says that the entry's pallet still holds, in the line's unit. */
function getRecordedPalletQty(context: EngineContext, line: DocLine, { palletId, lotNo }: Entry): Quantity | null {
  const contents = palletId === null ? null : context.getPalletContents(palletId);
  if (contents?.source !== 'record') return null;
  const rows = contents.rows.filter((row) => isRowOfLine(row, line) && (!lotNo || (row.lotNo ?? lotNo) === lotNo));
  return convertBaseQuantity(sum(rows.map(({ qty }) => qty)), line);
}

const getLotRemainder = (context: EngineContext, line: DocLine, { lotNo }: Entry) =>
  least(context.worksheet.getRemainingQty(line), getCapacity(context, line, lotNo));

/** How much of `maxQty` the open lines that the entry may be split over still expect. */
function getCombinedRemainder(context: EngineContext, line: DocLine, entry: Entry, maxQty: Quantity): Quantity {
  let remainingQty = '0';
  for (const target of listTargetLines(context, line, entry)) {
    if (target !== line && !context.worksheet.isOpen(target)) continue;
    remainingQty = plus(remainingQty, convertQuantity(getLotRemainder(context, target, entry), target, line));
    if (!exceeds(maxQty, remainingQty)) return maxQty;
  }
  return remainingQty;
}

/**
 * The least of remainder, label and stock. Other lines of the item count towards the remainder if the label then goes
 * whole, or if it is a pallet's, which cannot be recorded a second time.
 */
function suggestAvailableQty(context: EngineContext, line: DocLine, entry: Entry): Quantity {
  const labelQuantities = [
    getLabelQuantity(context, line, entry)?.qty,
    getRecordedPalletQty(context, line, entry),
  ].filter((qty) => typeof qty === 'string');
  const maxQty = least(getEntryAvailability(context, line, entry), ...labelQuantities);
  const lineQty = least(maxQty, getLotRemainder(context, line, entry));
  if (labelQuantities.length === 0 || lineQty === maxQty) return lineQty;
  const combinedQty = getCombinedRemainder(context, line, entry, maxQty);
  return combinedQty === maxQty || entry.palletId ? combinedQty : lineQty;
}

/** Pallets are often posted one by one, so the previous one may no longer be among the captures. */
function getPreviousPalletQty({ worksheet, catalog }: EngineContext, line: DocLine): Quantity {
  const previous =
    worksheet.getLineCaptures(line).at(-1) ??
    catalog.findLastPalletUse(worksheet.document.id, (use) => isRowOfLine(use, line) && use.uom === line.uom);
  return previous?.qty ?? '0';
}

function suggestByFlow(context: EngineContext, line: DocLine, entry: Entry): Quantity {
  switch (context.settings.perUnitScan && !context.isOutbound ? 'remainder' : context.flow.suggestion) {
    case 'remainder':
      return getLotRemainder(context, line, entry);
    case 'previousPallet':
      return least(getPreviousPalletQty(context, line), getCapacity(context, line, entry.lotNo));
    case 'available':
      return suggestAvailableQty(context, line, entry);
  }
}

/** The quantity that one tap accepts. Null before the quantity step, and where there is nothing to suggest. */
export function getSuggestedQty(context: EngineContext, line: DocLine, entry: Entry): Quantity | null {
  if (getCurrentStep(context, line, entry) !== 'quantity' || !canTypeQuantity(context, line, entry)) return null;
  // The user is correcting a quantity, so an accidental OK must not record the whole remainder.
  if (entry.reopenedStep === 'quantity') return null;
  const qty = floorToMultiple(suggestByFlow(context, line, entry), line.qtyPrecision);
  return isPositive(qty) ? qty : null;
}
