import type { RouteResponse } from '@dockbeam/core/api/routes';
import { addDays, type IsoDate } from '@dockbeam/core/dates';
import { DOCUMENT_KINDS } from '@dockbeam/core/model/document';

export type Activity = RouteResponse<'activity'>;

export interface DailyCounts {
  date: IsoDate;
  /** Posting counts, in the order of `DOCUMENT_KINDS`. */
  counts: number[];
}

export const sumCounts = (counts: number[]) => counts.reduce((total, count) => total + count, 0);

/** One element per day from `firstDate`. The server omits days and flows without postings; they become 0. */
export function buildDailyCounts(rows: Activity['counts'], firstDate: IsoDate, dayCount: number): DailyCounts[] {
  const countByKey = new Map(rows.map(({ date, kind, postings }) => [`${date}/${kind}`, postings]));
  return Array.from({ length: dayCount }, (_, dayIndex) => {
    const date = addDays(firstDate, dayIndex);
    return { date, counts: DOCUMENT_KINDS.map((kind) => countByKey.get(`${date}/${kind}`) ?? 0) };
  });
}
