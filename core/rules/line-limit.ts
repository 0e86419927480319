import type { CompanySettings } from '../model/account';
import type { DocLine, DocumentKind, WorkDocument } from '../model/document';
import type { Capture } from '../model/posting';
import {
  addPercentage,
  exceeds,
  greatest,
  isPositive,
  least,
  minus,
  plus,
  subtractToZero,
  sum,
  type Quantity,
} from '../quantity';
import { FLOWS } from './flows';
import { calculateLineTotals, type LineQuantity, type LineTotal } from './line-totals';

type Tolerances = Pick<CompanySettings, 'overReceiptPct' | 'productionTolerancePct'>;

/** The expected quantity plus the flow's tolerance, and never above the ERP's own maximum. */
export function getLineLimit(kind: DocumentKind, line: DocLine, tolerances: Tolerances): Quantity {
  const setting = FLOWS[kind].toleranceSetting;
  const limit = setting ? addPercentage(line.expectedQty, tolerances[setting]) : line.expectedQty;
  return least(limit, line.maxQty ?? limit);
}

export function findOverLimitLines(
  { kind, lines }: Pick<WorkDocument, 'kind' | 'lines'>,
  captures: Iterable<LineQuantity>,
  tolerances: Tolerances,
): (LineTotal & { limit: Quantity })[] {
  return calculateLineTotals(lines, captures)
    .filter(({ capturedQty }) => capturedQty !== '0')
    .map((total) => ({ ...total, limit: getLineLimit(kind, total.line, tolerances) }))
    .filter(({ capturedQty, limit }) => exceeds(capturedQty, limit));
}

type LotQuantity = Pick<Capture, 'lotNo' | 'qty'>;

function sumByLot(rows: readonly LotQuantity[]): Map<string | null, Quantity> {
  const totals = new Map<string | null, Quantity>();
  for (const { lotNo, qty } of rows) totals.set(lotNo, plus(totals.get(lotNo) ?? '0', qty));
  return totals;
}

/** How much more of `lotNo` fits under `limit`, while the line's other assigned lots keep their share of it. */
export function getLotCapacity(line: DocLine, limit: Quantity, captures: readonly LotQuantity[], lotNo: string) {
  const capturedByLot = sumByLot(captures);
  const assignedByLot = sumByLot(line.assignedLots);
  const getOpenQty = (lot: string | null) =>
    subtractToZero(assignedByLot.get(lot) ?? '0', capturedByLot.get(lot) ?? '0');
  const reservedQty = sum([...assignedByLot.keys()].filter((lot) => lot !== lotNo).map(getOpenQty));
  const capturedQty = sum([...capturedByLot.values()]);
  const lineCapacity = subtractToZero(limit, capturedQty);
  if (!isPositive(reservedQty)) return lineCapacity;

  // The ERP keeps reservations within the expected quantity, so no tolerance applies while one is open. They can also
  // exceed it, where a warehouse document covers part of an order line, and then each assigned lot still fits.
  const unreservedQty = minus(line.expectedQty, plus(capturedQty, reservedQty));
  return least(lineCapacity, greatest(unreservedQty, getOpenQty(lotNo)));
}
