import type { IsoDate } from '@dockbeam/core/dates';
import type { DocumentSummary } from '../types/documents';

/** True if the document still needs work and its `dueDate` is `today` or earlier. */
export function isDue({ status, dueDate }: Pick<DocumentSummary, 'status' | 'dueDate'>, today: IsoDate) {
  return status !== 'captured' && dueDate !== null && dueDate <= today;
}
