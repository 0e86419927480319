import Big from 'big.js';
import type { DocLine } from '../model/document';
import { isPositive, minus, plus, roundToMultiple, toQuantity, type Quantity } from '../quantity';
import type { ItemMatch } from '../warehouse/catalog';
import type { EngineContext } from './context';
import type { Entry, QuantitySource, Unit } from './draft';

type UnitSize = Pick<Unit, 'qtyPerUom'>;

/** A quantity in the line's unit, and where it came from. */
export interface SourcedQuantity {
  qty: Quantity;
  source: QuantitySource;
}

const KILOGRAMS_PER_UNIT = { kg: '1', g: '0.001', t: '1000', lb: '0.45359237' };

export const convertQuantity = (qty: Quantity, from: UnitSize, to: UnitSize): Quantity =>
  from.qtyPerUom === to.qtyPerUom ? qty : toQuantity(new Big(qty).times(from.qtyPerUom).div(to.qtyPerUom));

export const convertBaseQuantity = (baseQty: Quantity, line: DocLine) =>
  convertQuantity(baseQty, { qtyPerUom: '1' }, line);

/** The unit that a code counts. An item number counts the line's unit. */
export function getMatchUnit({ catalog }: EngineContext, line: DocLine, match?: ItemMatch): Unit {
  const itemUnit = catalog.getItem(line.itemNo)?.units.find(({ uom }) => uom === match?.uom && uom !== line.uom);
  const { uom, qtyPerUom } = itemUnit ?? line;
  return { uom, qtyPerUom };
}

/**
 * Converts a count of `unit` to the line's unit. The line's total is rounded rather than each addend, so that twelve
 * scans of a piece make exactly one box of twelve.
 */
export function convertCount({ worksheet }: EngineContext, line: DocLine, unit: Unit, count: Quantity): Quantity {
  if (unit.qtyPerUom === line.qtyPerUom) return count;
  const doneQty = worksheet.getDoneQty(line);
  const doneCount = roundToMultiple(convertQuantity(doneQty, line, unit), '1');
  if (convertQuantity(doneCount, unit, line) !== doneQty) return convertQuantity(count, unit, line);
  return minus(convertQuantity(plus(doneCount, count), unit, line), doneQty);
}

/** Null unless the line is kept by weight. */
export function convertWeight({ catalog }: EngineContext, line: DocLine, weight: Entry['weight']): Quantity | null {
  const lineUnit = weight && catalog.getItem(line.itemNo)?.units.find(({ uom }) => uom === line.uom)?.weight;
  if (!weight || !lineUnit) return null;
  const exactQty = new Big(weight.qty).times(KILOGRAMS_PER_UNIT[weight.unit]).div(KILOGRAMS_PER_UNIT[lineUnit]);
  const qty = roundToMultiple(toQuantity(exactQty), line.qtyPrecision);
  return isPositive(qty) ? qty : null;
}

/** The label's quantity. On a line kept by weight, the net weight is more exact than the count. */
export function getLabelQuantity(context: EngineContext, line: DocLine, entry: Entry): SourcedQuantity | null {
  if (!entry.unit) return null;
  const weightQty = convertWeight(context, line, entry.weight);
  if (weightQty) return { qty: weightQty, source: 'weight' };
  return entry.count ? { qty: convertCount(context, line, entry.unit, entry.count), source: 'count' } : null;
}
