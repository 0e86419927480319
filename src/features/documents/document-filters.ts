import type { IsoDate } from '@dockbeam/core/dates';
import type { DocumentSummary } from '../../lib/handheld/types/documents';

export const DOCUMENT_FILTERS = ['all', 'due', 'inProgress', 'open'] as const;
export type DocumentFilter = (typeof DOCUMENT_FILTERS)[number];

/** True if the document still needs work and its due date is `today` or earlier. */
export function isDue(document: DocumentSummary, today: IsoDate) {
  return document.status !== 'captured' && document.dueDate !== null && document.dueDate <= today;
}

export function matchesFilter(document: DocumentSummary, filter: DocumentFilter, today: IsoDate) {
  if (filter === 'all') return true;
  return filter === 'due' ? isDue(document, today) : document.status === filter;
}
