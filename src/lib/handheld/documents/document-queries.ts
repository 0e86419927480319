import type { DocumentKind } from '@dockbeam/core/model/document';
import { normaliseCode } from '@dockbeam/core/model/fields';
import type { Capture } from '@dockbeam/core/model/posting';
import { isQueued } from '@dockbeam/core/posting/posting-state';
import { calculateLineTotals, calculateProgress } from '@dockbeam/core/rules/line-totals';
import type { HandheldContext } from '../context';
import type { Scope } from '../storage/scope';
import type { DocumentListing } from '../sync/record-slices';
import type { Documents, DocumentSummary } from '../types/documents';
import { isDue } from './is-due';

type DocumentQueries = Omit<Documents, 'refreshDocuments' | 'startPolling' | 'postDocument' | 'acceptChanges'>;

const NO_DUE_DATE = '9999-12-31';

/** Not `localeCompare`, which calls into the platform for every pair on Hermes. */
export const compareText = (a: string, b: string) => Number(a > b) - Number(a < b);

const compareListings = (a: DocumentListing, b: DocumentListing) =>
  compareText(a.dueDate ?? NO_DUE_DATE, b.dueDate ?? NO_DUE_DATE) || compareText(a.number, b.number);

export function createDocumentQueries({ location, postings, records, work }: HandheldContext): DocumentQueries {
  function getProgress(scope: Scope, documentId: string, captures: Iterable<Capture>) {
    const totals = calculateLineTotals(records.getLoadedDocument(scope, documentId)?.lines ?? [], captures);
    return calculateProgress(
      totals.map(({ line, capturedQty }) => ({ expectedQty: line.expectedQty, doneQty: capturedQty })),
    );
  }

  function indexStartedDocuments(scope: Scope) {
    const index = new Map<
      string,
      Pick<DocumentSummary, 'status' | 'needsAttention'> & { captures: Iterable<Capture> }
    >();
    for (const documentWork of work.listWorkInScope(scope)) {
      const { captures } = documentWork.getOpenEntries();
      if (captures.size === 0) continue;
      index.set(documentWork.documentId, { status: 'inProgress', needsAttention: false, captures: captures.values() });
    }
    for (const { payload, delivery } of postings.listOwnPostingsInScope(scope)) {
      index.set(payload.documentId, {
        status: 'captured',
        needsAttention: !isQueued(delivery),
        captures: payload.entries,
      });
    }
    return index;
  }

  async function loadListings() {
    const cache = location.getCache();
    await cache?.loadListings();
    return { scope: cache?.scope, listings: [...(cache?.listings.values() ?? [])] };
  }

  async function findSummaries(predicate: (listing: DocumentListing) => boolean): Promise<DocumentSummary[]> {
    const { scope, listings } = await loadListings();
    if (!scope) return [];
    const startedDocuments = indexStartedDocuments(scope);
    return listings
      .filter(predicate)
      .sort(compareListings)
      .map(({ id, kind, number, partnerName, dueDate, lineCount }) => {
        const { status = 'open', needsAttention = false, captures } = startedDocuments.get(id) ?? {};
        const progress = captures ? getProgress(scope, id, captures) : 0;
        return { id, kind, number, partnerName, dueDate, lineCount, status, needsAttention, progress };
      });
  }

  const getSummary = async (documentId: string) => (await findSummaries(({ id }) => id === documentId))[0] ?? null;

  return {
    getSummary,
    listByKind: (kind) => findSummaries((listing) => listing.kind === kind),
    findByNumber(number) {
      const code = normaliseCode(number);
      return findSummaries((listing) => normaliseCode(listing.number) === code);
    },
    findByItem: (itemNo) => findSummaries(({ itemNos }) => itemNos.includes(itemNo)),
    async countByKind() {
      const counts: Record<DocumentKind, number> = { receive: 0, prodPick: 0, consumption: 0, output: 0, ship: 0 };
      for (const { kind } of (await loadListings()).listings) counts[kind]++;
      return counts;
    },
    listDue: async (today) => (await findSummaries(() => true)).filter((summary) => isDue(summary, today)),
    async countDue(today) {
      const { scope, listings } = await loadListings();
      if (!scope) return 0;
      const startedDocuments = indexStartedDocuments(scope);
      const getStatus = (documentId: string) => startedDocuments.get(documentId)?.status ?? 'open';
      return listings.filter(({ id, dueDate }) => isDue({ dueDate, status: getStatus(id) }, today)).length;
    },
    async findResumable() {
      const scope = location.getScope();
      if (!scope) return null;
      const [latest] = work
        .listWorkInScope(scope)
        .filter(
          (documentWork) => documentWork.getDocument() && !postings.findByDocument(scope, documentWork.documentId),
        )
        .filter((documentWork) => documentWork.hasOpenEntries() || documentWork.state.draft !== null)
        .sort((a, b) => b.state.revision - a.state.revision);
      return latest ? getSummary(latest.documentId) : null;
    },
  };
}
