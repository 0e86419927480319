import { withCheckDigit } from '@dockbeam/core/barcode/keys';
import { addDays, localDate } from '@dockbeam/core/dates';
import type { DocumentKind } from '@dockbeam/core/model/document';
import type { StandInCompany } from '../business-central/company';
import type { CompanyData, LineData } from '../business-central/company-data';
import type { Random } from './random';

const ITEM_COUNT = 100;
const OPEN_DOCUMENT_COUNT = 200;
const MAX_LINE_COUNT = 3;
const MAX_LINE_QTY = 50;
const BINS = { receiving: 'DOCK', storage: 'RACK', production: 'LINE', output: 'FINISHED' };
/** Large enough that the stock check never rejects a duplicate posting, which would mask a defect. */
const STOCK_QTY = 10_000_000;

export const LOT_NOS = ['LOT-A', 'LOT-B'];
export const EXPIRY_DATE = addDays(localDate(new Date()), 1_000);

const getItemNo = (index: number) => `ITEM-${String(index % ITEM_COUNT).padStart(3, '0')}`;
export const getGtin = (itemNo: string) => withCheckDigit(`0952000000${itemNo.slice(-3)}`);

export function createSoakCompany(): CompanyData {
  const itemNos = Array.from({ length: ITEM_COUNT }, (_, index) => getItemNo(index));
  const lotsByBin = [BINS.storage, BINS.production].flatMap((binCode) => LOT_NOS.map((lotNo) => ({ binCode, lotNo })));
  return {
    locations: [{ code: 'MAIN', bins: Object.values(BINS) }],
    items: itemNos.map((itemNo) => ({ itemNo, baseUom: 'KG', gtin: getGtin(itemNo), tracking: ['lot', 'expiry'] })),
    stock: itemNos.flatMap((itemNo) =>
      lotsByBin.map((lot) => ({ ...lot, itemNo, expiryDate: EXPIRY_DATE, qty: STOCK_QTY })),
    ),
  };
}

/** The ERP's own users: they release orders of all five flows, and change orders that are being worked on. */
export class ErpUserSimulator {
  private readonly openDocumentIds = new Set<string>();
  private orderCount = 0;

  constructor(
    private readonly company: StandInCompany,
    private readonly random: Random,
  ) {}

  releaseOrders(): void {
    for (const documentId of this.openDocumentIds) {
      if (this.company.findDocument(documentId)) continue;
      this.company.closeDocument(documentId);
      this.openDocumentIds.delete(documentId);
    }
    while (this.openDocumentIds.size < OPEN_DOCUMENT_COUNT) this.releaseOneOfEachKind();
  }

  isDocumentOpen(documentId: string): boolean {
    return this.openDocumentIds.has(documentId);
  }

  isLineOpen(documentId: string, lineId: string): boolean {
    return this.listOpenLines(documentId).some(({ id }) => id === lineId);
  }

  changeQuantity(documentId: string): void {
    const line = this.random.pickOne(this.listOpenLines(documentId));
    if (line) this.company.changeLine(documentId, line.id, { qty: this.getRandomQty() });
  }

  closeLine(documentId: string): void {
    const line = this.random.pickOne(this.listOpenLines(documentId));
    if (line) this.company.closeLine(documentId, line.id);
  }

  private listOpenLines(documentId: string) {
    return this.company.findDocument(documentId)?.lines ?? [];
  }

  private getRandomQty(): number {
    return 1 + this.random.getInteger(MAX_LINE_QTY);
  }

  private createLines(binCode: string): LineData[] {
    const firstItemIndex = this.random.getInteger(ITEM_COUNT);
    return Array.from({ length: 1 + this.random.getInteger(MAX_LINE_COUNT) }, (_, index) => ({
      itemNo: getItemNo(firstItemIndex + index),
      qty: this.getRandomQty(),
      binCode,
    }));
  }

  private releaseOneOfEachKind(): void {
    const serial = ++this.orderCount;
    const numbers: Record<DocumentKind, string> = {
      receive: `PO-${serial}`,
      prodPick: `PICK-${serial}`,
      consumption: `MO-${serial}`,
      output: `MO-${serial}`,
      ship: `SO-${serial}`,
    };
    const components = this.createLines(BINS.production).map((line) => ({ ...line, pickBinCode: BINS.storage }));
    const output = { itemNo: getItemNo(serial), qty: this.getRandomQty(), binCode: BINS.output };
    this.company.addRecords({
      purchaseOrders: [{ number: numbers.receive, lines: this.createLines(BINS.receiving) }],
      salesOrders: [{ number: numbers.ship, lines: this.createLines(BINS.storage) }],
      productionOrders: [{ number: numbers.output, pickNumber: numbers.prodPick, components, output }],
    });
    for (const [kind, number] of Object.entries(numbers)) {
      this.openDocumentIds.add(this.company.getDocumentId(kind as DocumentKind, number));
    }
  }
}
