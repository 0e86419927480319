import type { IsoDate } from '@dockbeam/core/dates';
import { normaliseCode } from '@dockbeam/core/model/fields';
import { isDue } from '../../lib/handheld/documents/is-due';
import type { DocumentSummary } from '../../lib/handheld/types/documents';
import { filterByText } from '../../lib/text-search';

export const DOCUMENT_FILTERS = ['all', 'due', 'inProgress', 'open'] as const;
export type DocumentFilter = (typeof DOCUMENT_FILTERS)[number];

export interface DocumentCriteria {
  filter: DocumentFilter;
  searchText: string;
  /** The documents that have a scanned item. Undefined allows all. */
  documentIds?: Set<string>;
  today: IsoDate;
}

function matchesFilter(document: DocumentSummary, { filter, today }: DocumentCriteria) {
  if (filter === 'all') return true;
  return filter === 'due' ? isDue(document, today) : document.status === filter;
}

export function filterDocuments(documents: readonly DocumentSummary[], criteria: DocumentCriteria) {
  const candidates = documents.filter(
    (document) => matchesFilter(document, criteria) && (criteria.documentIds?.has(document.id) ?? true),
  );
  return filterByText(candidates, criteria.searchText, ({ number, partnerName }) => `${number} ${partnerName}`);
}

/** The document that submitting the search opens: the only match, or the one whose number equals `searchText`. */
export function findSearchMatch(documents: readonly DocumentSummary[], criteria: DocumentCriteria) {
  const code = normaliseCode(criteria.searchText);
  if (code === '') return undefined;
  const matches = filterDocuments(documents, criteria);
  return matches.length === 1 ? matches[0] : matches.find(({ number }) => normaliseCode(number) === code);
}
