import type { DocLine, WorkDocument } from '@dockbeam/core/model/document';
import { hasSameGoods } from '@dockbeam/core/rules/stale-lines';

const lineIndexes = new WeakMap<readonly DocLine[], Map<string, DocLine>>();

/** The lines by id. Built once per array, so that a look-up per scan does not grow with the document. */
export function indexLines(lines: readonly DocLine[]): ReadonlyMap<string, DocLine> {
  const index = lineIndexes.get(lines) ?? new Map(lines.map((line) => [line.id, line]));
  lineIndexes.set(lines, index);
  return index;
}

/** Null when the line or the whole document is closed. */
export const findLine = (document: WorkDocument | null, lineId: string) =>
  (document && indexLines(document.lines).get(lineId)) ?? null;

/** Whether an entry made against `seenLine` can still be posted to `currentLine`. */
export const isLineOpenFor = (seenLine: DocLine, currentLine: DocLine | null): currentLine is DocLine =>
  currentLine !== null && hasSameGoods(seenLine, currentLine);
