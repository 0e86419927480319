import type { WorkDocument } from '../model/document';
import { exceeds } from '../quantity';
import { calculateLineTotals, type LineQuantity, type LineTotal } from './line-totals';

interface PartialShipment {
  /** `mustShipComplete`: the ERP refuses it whoever approves. */
  outcome: 'needsApproval' | 'mustShipComplete';
  openLines: LineTotal[];
}

/** Null for a complete shipment and for every other flow. Pass the whole document, not only a payload's lines. */
export function findPartialShipment(
  document: Pick<WorkDocument, 'kind' | 'shipComplete' | 'lines'>,
  captures: Iterable<LineQuantity>,
): PartialShipment | null {
  if (document.kind !== 'ship') return null;
  const openLines = calculateLineTotals(document.lines, captures).filter(({ line, capturedQty }) =>
    exceeds(line.expectedQty, capturedQty),
  );
  if (openLines.length === 0) return null;
  return { outcome: document.shipComplete ? 'mustShipComplete' : 'needsApproval', openLines };
}
