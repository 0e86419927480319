import type { ErpConnection } from '@dockbeam/core/model/account';
import type { DocumentKind, WorkDocument } from '@dockbeam/core/model/document';
import type { Item, ItemStock } from '@dockbeam/core/model/inventory';
import { documentJson, itemJson, stockJson } from '../../server/business-central/wire';
import { readStateFile, writeStateFile } from '../state-file';
import { addRecords, buildCompanyState } from './build-company';
import { checkReferences } from './build-documents';
import type { CompanyData, CompanyRecords } from './company-data';
import { getRecord, type CompanyState, type LedgerEntry, type LineRecord, type PostingRecord } from './company-state';
import { toDocumentJson } from './document-json';
import { toCode } from './field-values';
import { toItemJson, toStockJson } from './inventory-json';

/** `qty` is the ordered quantity, which includes what is already posted. */
type LineChanges = Partial<Pick<LineRecord, 'qty' | 'itemNo' | 'variantCode' | 'uom' | 'binCode'>>;

/** One company of the stand-in. Its methods do what an office user would do in Business Central's own pages. */
export class StandInCompany {
  state: CompanyState;

  constructor(
    readonly connection: ErpConnection,
    data: CompanyData,
    private readonly stateFile?: string,
  ) {
    this.state = readStateFile<CompanyState>(stateFile) ?? buildCompanyState(data);
    this.saveState();
  }

  /** The entries of all five flows, oldest first. */
  getLedger(): LedgerEntry[] {
    return [...this.state.ledger];
  }

  /** The posted and the voided ids, oldest first. */
  getPostings(): PostingRecord[] {
    return [...this.state.postings.values()];
  }

  getStock(itemNo: string, locationCode = this.state.defaultLocationCode): ItemStock {
    return stockJson.parse(toStockJson(this.state, locationCode, itemNo));
  }

  listItems(): Item[] {
    return [...this.state.items.values()].map((item) => itemJson.parse(toItemJson(item)));
  }

  /** The open documents of every location. */
  listDocuments(): WorkDocument[] {
    return [...this.state.documents.keys()].flatMap((documentId) => this.findDocument(documentId) ?? []);
  }

  /** Null when the document is closed or has no open line. */
  findDocument(documentId: string): WorkDocument | null {
    const document = this.state.documents.get(documentId);
    const content = document && toDocumentJson(this.state, document);
    return content ? documentJson.parse(content) : null;
  }

  getDocumentId(kind: DocumentKind, number: string): string {
    const documents = [...this.state.documents.values()];
    const document = documents.find((candidate) => candidate.kind === kind && candidate.number === toCode(number));
    if (!document) throw new Error(`The stand-in company has no ${kind} document "${number}"`);
    return document.id;
  }

  changeLine(documentId: string, lineId: string, changes: LineChanges) {
    this.replaceLine(documentId, lineId, (line) => [{ ...line, ...changes }]);
  }

  closeLine(documentId: string, lineId: string) {
    this.replaceLine(documentId, lineId, () => []);
  }

  closeDocument(documentId: string) {
    this.state.documents.delete(getRecord(this.state.documents, documentId, 'document').id);
    this.saveState();
  }

  addRecords(records: CompanyRecords) {
    addRecords(this.state, records);
    this.saveState();
  }

  reset(data: CompanyData) {
    this.state = buildCompanyState(data);
    this.saveState();
  }

  saveState() {
    writeStateFile(this.stateFile, this.state);
  }

  private replaceLine(documentId: string, lineId: string, getReplacements: (line: LineRecord) => LineRecord[]) {
    const document = getRecord(this.state.documents, documentId, 'document');
    if (!document.lines.some((line) => line.id === lineId)) {
      throw new Error(`Document "${document.number}" has no line "${lineId}"`);
    }
    const lines = document.lines.flatMap((line) => (line.id === lineId ? getReplacements(line) : [line]));
    const changedDocument = { ...document, lines };
    checkReferences(this.state, changedDocument);
    this.state.documents.set(documentId, changedDocument);
    this.saveState();
  }
}
