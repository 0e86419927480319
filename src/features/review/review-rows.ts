import type { EntryView, LineView } from '../../lib/work/types';

export type ReviewRow = { key: string } & ({ type: 'line'; lineView: LineView } | { type: 'entry'; entry: EntryView });

/** Groups `entries` under their lines. Lines without entries come last, so a long document opens on what was scanned. */
export function buildReviewRows(lineViews: readonly LineView[], entries: readonly EntryView[]): ReviewRow[] {
  const groups = new Map<string, ReviewRow[]>(
    lineViews.map((lineView) => [lineView.line.id, [{ key: lineView.line.id, type: 'line', lineView }]]),
  );
  for (const entry of entries) groups.get(entry.line.id)?.push({ key: entry.capture.id, type: 'entry', entry });

  const allGroups = [...groups.values()];
  return [...allGroups.filter((rows) => rows.length > 1), ...allGroups.filter((rows) => rows.length === 1)].flat();
}
