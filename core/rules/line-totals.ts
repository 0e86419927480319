import Big from 'big.js';
import type { DocLine } from '../model/document';
import type { Capture } from '../model/posting';
import { least, plus, type Quantity } from '../quantity';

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

/** Σ min(doneQty, expectedQty) / Σ expectedQty, from 0 to 1. It is 0 where nothing is expected. */
export function calculateProgress(lines: Iterable<{ expectedQty: Quantity; doneQty: Quantity }>): number {
  let done = new Big(0);
  let expected = new Big(0);
  for (const { expectedQty, doneQty } of lines) {
    done = done.plus(least(doneQty, expectedQty));
    expected = expected.plus(expectedQty);
  }
  return expected.gt(0) ? done.div(expected).toNumber() : 0;
}
