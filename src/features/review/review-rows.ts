import { MultiMap } from '@dockbeam/core/multi-map';
import type { EntryView, LineView } from '../../lib/work/types';

export type ReviewRow = { key: string } & ({ type: 'line'; lineView: LineView } | { type: 'entry'; entry: EntryView });

/** Groups `entries` under their lines. Lines without entries come last, so a long document opens on what was scanned. */
export function buildReviewRows(lineViews: readonly LineView[], entries: readonly EntryView[]): ReviewRow[] {
  const entriesByLine = new MultiMap<EntryView>();
  for (const entry of entries) entriesByLine.add(entry.line.id, entry);

  const scannedRows: ReviewRow[] = [];
  const unscannedRows: ReviewRow[] = [];
  for (const lineView of lineViews) {
    const lineId = lineView.line.id;
    const lineRow = { key: lineId, type: 'line', lineView } as const;
    if (!entriesByLine.has(lineId)) {
      unscannedRows.push(lineRow);
      continue;
    }
    scannedRows.push(lineRow);
    for (const entry of entriesByLine.iterate(lineId))
      scannedRows.push({ key: entry.capture.id, type: 'entry', entry });
  }
  return scannedRows.concat(unscannedRows);
}
