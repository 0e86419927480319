import type { DocLine, WorkDocument } from '../model/document';

type LineGoods = Pick<DocLine, 'itemNo' | 'variantCode' | 'uom' | 'qtyPerUom'>;

interface StaleLine {
  before: DocLine;
  /** Null once the ERP has closed the line. */
  after: DocLine | null;
}

/** Whether a quantity captured for `before` means the same goods on `after`. */
export const hasSameGoods = (before: LineGoods, after: LineGoods) =>
  before.itemNo === after.itemNo &&
  before.variantCode === after.variantCode &&
  before.uom === after.uom &&
  before.qtyPerUom === after.qtyPerUom;

export const isLineStale = (before: DocLine, after: DocLine | null) =>
  !after || !hasSameGoods(before, after) || before.expectedQty !== after.expectedQty;

/**
 * The lines with entries whose quantity, item, variant or unit differ from what the user saw. `seen` may be a posting
 * payload; `current` is null for a closed document.
 */
export function findStaleLines(
  seen: { lines: readonly DocLine[]; entries: readonly { lineId: string }[] },
  current: Pick<WorkDocument, 'lines'> | null,
): StaleLine[] {
  const postedLineIds = new Set(seen.entries.map(({ lineId }) => lineId));
  const currentLines = new Map(current?.lines.map((line) => [line.id, line]));
  return seen.lines
    .filter(({ id }) => postedLineIds.has(id))
    .map((before) => ({ before, after: currentLines.get(before.id) ?? null }))
    .filter(({ before, after }) => isLineStale(before, after));
}
