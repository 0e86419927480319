import type { DocLine } from '../model/document';
import {
  exceeds,
  floorToMultiple,
  isMultipleOf,
  isPositive,
  least,
  minus,
  plus,
  subtractToZero,
  sum,
  type Quantity,
} from '../quantity';
import { getLineLimit, getLotCapacity } from '../rules/line-limit';
import { checkAvailability } from './checks/lot';
import type { EngineContext } from './context';
import type { Entry } from './draft';
import type { Refusal } from './feedback';
import { getEntryBin } from './steps';
import { convertQuantity } from './units';

/** The part of an entry that goes to one line. `qty` is in that line's unit. */
export interface Allocation {
  line: DocLine;
  entry: Entry;
  qty: Quantity;
}

export const sumAllocated = (allocations: readonly Allocation[], line: DocLine) =>
  sum(allocations.filter((allocation) => allocation.line === line).map(({ qty }) => qty));

/** How much more the line takes, tolerance included. `earlier` are allocations of the same input, not yet stored. */
export function getCapacity(
  { kind, settings, worksheet }: EngineContext,
  line: DocLine,
  lotNo: string | null = null,
  earlier: readonly Allocation[] = [],
): Quantity {
  if (line.unsupported) return '0';
  const limit = getLineLimit(kind, line, settings);
  if (!lotNo || line.assignedLots.length === 0) {
    return subtractToZero(limit, plus(worksheet.getDoneQty(line), sumAllocated(earlier, line)));
  }
  const allocated = earlier
    .filter((other) => other.line === line)
    .map(({ entry, qty }) => ({ lotNo: entry.lotNo, qty }));
  return getLotCapacity(line, limit, [...worksheet.getLineCaptures(line), ...allocated], lotNo);
}

/**
 * The lines that the entry may fill, `line` first. Only goods that a label or a unit scan identifies as one whole are
 * split; any other typed quantity belongs to the line in focus.
 */
export function listTargetLines(context: EngineContext, line: DocLine, entry: Entry): DocLine[] {
  const { flow, worksheet } = context;
  if (!entry.count && !entry.weight && !entry.palletId && !entry.isUnitPending) return [line];
  const binCode = getEntryBin(context, line, entry);
  const acceptsBin = (other: DocLine) =>
    flow.acceptsAnyBin || [null, binCode, line.binCode].includes(other.binCode) || binCode === null;
  const acceptsEntry = (other: DocLine) =>
    other !== line &&
    other.variantCode === line.variantCode &&
    !other.unsupported &&
    !worksheet.getShort(other) &&
    acceptsBin(other);
  return [line, ...worksheet.findLinesByItem(line.itemNo).filter(acceptsEntry)];
}

/** Why `lines` do not take `qty` of the entry's lot. Quantities are in the unit of `line`. */
export function describeExcess(context: EngineContext, line: DocLine, lines: DocLine[], qty: Quantity): Refusal {
  const sumOverLines = (getQty: (target: DocLine) => Quantity) =>
    sum(lines.map((target) => convertQuantity(getQty(target), target, line)));
  const remainingQty = sumOverLines((target) => getCapacity(context, target));
  const assignedLotNos = new Set(lines.flatMap(({ assignedLots }) => assignedLots.map(({ lotNo }) => lotNo)));
  if (assignedLotNos.size > 0 && !exceeds(qty, remainingQty)) {
    return { code: 'lotNotAssigned', lotNos: [...assignedLotNos].join(', ') };
  }
  const limitQty = sumOverLines((target) => getLineLimit(context.kind, target, context.settings));
  return { code: 'overLimit', limitQty, remainingQty, uom: line.uom };
}

/** Fills every target line to its expected quantity before any tolerance is used. */
function splitQuantity(
  context: EngineContext,
  whole: Allocation,
  earlier: readonly Allocation[],
): Allocation[] | Refusal {
  const { line, entry } = whole;
  const targets = listTargetLines(context, line, entry);
  const allocated = new Map<DocLine, Quantity>();
  let unallocatedQty = whole.qty;

  for (const getMaxQty of [getExpectedCapacity, getCapacity]) {
    for (const target of targets) {
      const previousQty = allocated.get(target) ?? '0';
      const neededQty = convertQuantity(unallocatedQty, line, target);
      const freeQty = minus(getMaxQty(context, target, entry.lotNo, earlier), previousQty);
      const qty = floorToMultiple(least(neededQty, freeQty), target.qtyPrecision);
      if (!isPositive(qty)) continue;
      allocated.set(target, plus(previousQty, qty));
      if (qty === neededQty) return [...allocated].map(([line, qty]) => ({ line, entry, qty }));
      unallocatedQty = minus(unallocatedQty, convertQuantity(qty, target, line));
    }
  }
  return describeExcess(context, line, targets, whole.qty);
}

/** As `getCapacity`, without the tolerance. */
const getExpectedCapacity: typeof getCapacity = (context, line, lotNo, earlier = []) =>
  least(
    subtractToZero(context.worksheet.getRemainingQty(line), sumAllocated(earlier, line)),
    getCapacity(context, line, lotNo, earlier),
  );

/** Checks a quantity, availability before the limit, and distributes it over the lines that take it. */
export function allocateQuantity(
  context: EngineContext,
  { line, entry, qty }: Allocation,
  earlier: readonly Allocation[] = [],
): Allocation[] | Refusal {
  if (!isPositive(qty)) return { code: 'quantityNotPositive' };
  const shortage = checkAvailability(context, line, entry, qty);
  if (shortage) return shortage;
  if (!isMultipleOf(qty, line.qtyPrecision))
    return { code: 'notMultiple', precisionQty: line.qtyPrecision, uom: line.uom };

  const whole = { line, entry: { ...entry, binCode: getEntryBin(context, line, entry) }, qty };
  const fitsLine = !exceeds(qty, getExpectedCapacity(context, line, entry.lotNo, earlier));
  return fitsLine ? [whole] : splitQuantity(context, whole, earlier);
}
