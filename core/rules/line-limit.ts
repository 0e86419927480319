import type { CompanySettings } from '../model/account';
import type { DocLine, DocumentKind, WorkDocument } from '../model/document';
import type { Capture } from '../model/posting';
import { addPercentage, exceeds, greatest, least, plus, subtractToZero, sum, type Quantity } from '../quantity';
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

/** How much more of `lotNo` fits under `limit`, given that the line's other assigned lots keep their quantities. */
export function getLotCapacity(line: DocLine, limit: Quantity, captures: readonly LotQuantity[], lotNo: string) {
  const occupied = sumByLot(captures);
  for (const [assignedLotNo, assignedQty] of sumByLot(line.assignedLots)) {
    if (assignedLotNo !== lotNo) occupied.set(assignedLotNo, greatest(assignedQty, occupied.get(assignedLotNo) ?? '0'));
  }
  return subtractToZero(limit, sum([...occupied.values()]));
}
