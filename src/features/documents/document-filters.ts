import type { IsoDate } from '@dockbeam/core/dates';
import { isDue } from '../../lib/handheld/documents/is-due';
import type { DocumentSummary } from '../../lib/handheld/types/documents';

export const DOCUMENT_FILTERS = ['all', 'due', 'inProgress', 'open'] as const;
export type DocumentFilter = (typeof DOCUMENT_FILTERS)[number];

export function matchesFilter(document: DocumentSummary, filter: DocumentFilter, today: IsoDate) {
  if (filter === 'all') return true;
  return filter === 'due' ? isDue(document, today) : document.status === filter;
}
