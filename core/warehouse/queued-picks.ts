import Big from 'big.js';
import type { DocLine, WorkDocument } from '../model/document';
import { toCompositeKey } from '../multi-map';
import { least, plus, subtractToZero, times, toQuantity, type Quantity } from '../quantity';
import { findPendingEntries, type PendingDocument } from './movements';

const toComponentKey = ({ sourceNo, itemNo, variantCode }: DocLine) => toCompositeKey(sourceNo, itemNo, variantCode);

/**
 * Where picking is mandatory, the ERP caps consumption at the quantity picked. This raises each cap by what this
 * device's queued picks bring, which will be posted first. Returns `document` itself if none applies.
 */
export function includeQueuedPicks(document: WorkDocument, pending: readonly PendingDocument[]): WorkDocument {
  if (document.kind !== 'consumption') return document;
  const picks = pending.filter(({ header, inPosting }) => inPosting && header.kind === 'prodPick');
  const pickedBaseQuantities = new Map<string, Quantity>();
  for (const { line, capture } of findPendingEntries(picks, () => true)) {
    const key = toComponentKey(line);
    pickedBaseQuantities.set(key, plus(pickedBaseQuantities.get(key) ?? '0', times(capture.qty, line.qtyPerUom)));
  }

  const lines = document.lines.map((line) => {
    const key = toComponentKey(line);
    const baseQty = pickedBaseQuantities.get(key);
    if (!baseQty || line.maxQty === null) return line;
    const pickedQty = toQuantity(new Big(baseQty).div(line.qtyPerUom));
    const addedQty = least(pickedQty, subtractToZero(line.expectedQty, line.maxQty));
    pickedBaseQuantities.set(key, subtractToZero(baseQty, times(addedQty, line.qtyPerUom)));
    return { ...line, maxQty: plus(line.maxQty, addedQty) };
  });
  return lines.every((line, index) => line === document.lines[index]) ? document : { ...document, lines };
}
