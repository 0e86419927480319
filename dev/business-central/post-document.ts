import type { DocumentKind } from '@dockbeam/core/model/document';
import type { PostingRequest } from '../../server/business-central/wire';
import { createDocumentId } from './build-documents';
import {
  checkLines,
  getRemainingAssignedLots,
  type CheckedLine,
  type PayloadJson,
  type StaleCheckOptions,
} from './check-lines';
import {
  getRecord,
  type CompanyState,
  type DocumentRecord,
  type LedgerEntry,
  type LineRecord,
  type PostingRecord,
} from './company-state';
import { toDocumentJson } from './document-json';
import { roundDecimal } from './field-values';
import { DialogError } from './odata-error';
import { postEntry } from './post-entry';
import { StockTransaction } from './stock-transaction';

interface PostingOptions extends StaleCheckOptions {
  postingPolicyOk: boolean;
}

/** Consumption and output have no posted document: their entries carry the production order's number. */
const NUMBER_PREFIXES: Partial<Record<DocumentKind, string>> = { receive: 'RCPT', ship: 'SHPT', prodPick: 'RPICK' };

/** An order line has one bin per posted receipt or shipment, so each further bin of a line takes a further number. */
function getErpNumber(state: CompanyState, { kind, number }: DocumentRecord, binIndex: number): string {
  const prefix = NUMBER_PREFIXES[kind];
  if (!prefix) return number;
  return `${prefix}-${state.lastPostedNumber + 1 + (kind === 'prodPick' ? 0 : binIndex)}`;
}

function updateLines(
  state: CompanyState,
  documentId: string,
  checkedLines: CheckedLine[],
  getChanges: (line: LineRecord, checkedLine: CheckedLine) => Partial<LineRecord>,
) {
  const document = state.documents.get(documentId);
  if (!document) return;
  const checkedById = new Map(checkedLines.map((checkedLine) => [checkedLine.line.id, checkedLine]));
  const lines = document.lines.map((line) => {
    const checkedLine = checkedById.get(line.id);
    return checkedLine ? { ...line, ...getChanges(line, checkedLine) } : line;
  });
  state.documents.set(documentId, { ...document, lines });
}

function recordPostedQuantities(state: CompanyState, document: DocumentRecord, checkedLines: CheckedLine[]) {
  updateLines(state, document.id, checkedLines, (line, checkedLine) => ({
    postedQty: roundDecimal(line.postedQty + checkedLine.totalQty),
    assignedLots: getRemainingAssignedLots(checkedLine),
  }));

  const productionOrderNo = document.kind === 'prodPick' && document.lines[0]?.sourceNo;
  if (!productionOrderNo) return;
  const consumptionId = createDocumentId('consumption', productionOrderNo, document.locationCode);
  updateLines(state, consumptionId, checkedLines, ({ pickedQty }, { totalQty }) => ({
    pickedQty: pickedQty === null ? null : roundDecimal(pickedQty + totalQty),
  }));
}

/** One transaction: it either throws an `ODataError` and leaves `state` unchanged, or posts every entry. */
export function postDocument(
  state: CompanyState,
  request: PostingRequest,
  payload: PayloadJson,
  options: PostingOptions,
): PostingRecord {
  const document = state.documents.get(payload.documentId);
  const openDocument = document && toDocumentJson(state, document);
  if (!openDocument) throw new DialogError('The document is no longer open in Business Central.', 'stale');
  const checkedLines = checkLines(openDocument, payload, options);

  const { postingDate } = payload;
  if (postingDate < state.allowPostingFrom) {
    throw new DialogError('Posting Date is not within your range of allowed posting dates.');
  }

  const { id: documentId, kind, number: documentNumber, locationCode } = document;
  const { id: postingId, operator, payloadHash } = request;
  const postingFields = { kind, postingId, postingDate, operator, documentId, documentNumber, locationCode };
  const location = getRecord(state.locations, locationCode, 'location');
  if (location.requiresWarehouseDocuments && (kind === 'receive' || kind === 'ship') && !options.postingPolicyOk) {
    throw new DialogError(
      "Posting Policy must be equal to 'Stop and show the first posting error' in Warehouse Setup.",
    );
  }

  const transaction = new StockTransaction(state);
  const ledgerEntries: LedgerEntry[] = [];
  for (const { line, entries } of checkedLines) {
    const { id: lineId, itemNo, variantCode, uom } = line;
    const context = { transaction, kind, postingDate, location, item: getRecord(state.items, itemNo, 'item'), line };
    const movements = entries.flatMap((entry) => postEntry(context, entry));
    const binCodes = [...new Set(movements.map((movement) => movement.binCode))];
    for (const movement of movements) {
      const entryNo = state.ledger.length + ledgerEntries.length + 1;
      const erpNumber = getErpNumber(state, document, binCodes.indexOf(movement.binCode));
      ledgerEntries.push({ entryNo, erpNumber, ...postingFields, lineId, itemNo, variantCode, uom, ...movement });
    }
  }

  const erpNumbers = [...new Set(ledgerEntries.map((entry) => entry.erpNumber))];
  const itemNos = [...new Set(ledgerEntries.map((entry) => entry.itemNo))];
  transaction.commit();
  for (const entry of ledgerEntries) state.ledger.push(entry);
  if (NUMBER_PREFIXES[kind]) state.lastPostedNumber += erpNumbers.length;
  recordPostedQuantities(state, document, checkedLines);
  return { id: postingId, state: 'posted', payloadHash, operator, documentId, locationCode, itemNos, erpNumbers };
}
