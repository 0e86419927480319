import type { DocLine } from '../model/document';
import type { Capture } from '../model/posting';
import { plus, QUANTITY_PLACES, type Quantity } from '../quantity';

export type LineQuantity = Pick<Capture, 'lineId' | 'qty'>;

export interface LineTotal {
  line: DocLine;
  capturedQty: Quantity;
}

/** One total for each of `lines`, in their order. */
export function calculateLineTotals(lines: readonly DocLine[], captures: Iterable<LineQuantity>): LineTotal[] {
  const totals = new Map<string, Quantity>();
  for (const { lineId, qty } of captures) totals.set(lineId, plus(totals.get(lineId) ?? '0', qty));
  return lines.map((line) => ({ line, capturedQty: totals.get(line.id) ?? '0' }));
}

/** Integers add exactly, and are many times faster than decimals over a long document. */
const toScaledInteger = (quantity: Quantity) => Math.round(Number(quantity) * 10 ** QUANTITY_PLACES);

/** Σ min(doneQty, expectedQty) / Σ expectedQty, from 0 to 1. It is 0 where nothing is expected. */
export function calculateProgress(lines: Iterable<{ expectedQty: Quantity; doneQty: Quantity }>): number {
  let done = 0;
  let expected = 0;
  for (const { expectedQty, doneQty } of lines) {
    done += Math.min(toScaledInteger(doneQty), toScaledInteger(expectedQty));
    expected += toScaledInteger(expectedQty);
  }
  return expected > 0 ? done / expected : 0;
}
