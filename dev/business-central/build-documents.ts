import { createHash } from 'node:crypto';
import type { DocumentKind } from '@dockbeam/core/model/document';
import type { HeaderData, LineData, OrderData, ProductionOrderData } from './company-data';
import { getQtyPerUom, getRecord, type CompanyState, type DocumentRecord, type LineRecord } from './company-state';
import { EMPTY_DATE, toCode } from './field-values';

type DocumentHeader = Omit<DocumentRecord, 'lines'>;

/** Stands for a SystemId. It is a hash so that a document has the same id in every run. */
const createSystemId = (key: string) => createHash('sha256').update(key).digest('hex').slice(0, 32);

export const createDocumentId = (kind: DocumentKind, number: string, locationCode: string) =>
  `${kind}-${createSystemId(number)}-${createSystemId(locationCode)}`;

function buildHeader(state: CompanyState, kind: DocumentKind, data: HeaderData, partnerName: string): DocumentHeader {
  const number = toCode(data.number);
  const locationCode = toCode(data.locationCode ?? state.defaultLocationCode);
  const id = createDocumentId(kind, number, locationCode);
  return { id, kind, number, partnerName, dueDate: data.dueDate ?? EMPTY_DATE, locationCode, shipComplete: false };
}

function buildLine(state: CompanyState, header: DocumentHeader, data: LineData, index: number): LineRecord {
  const item = getRecord(state.items, toCode(data.itemNo), 'item');
  return {
    id: String((index + 1) * 10_000),
    sourceNo: toCode(data.sourceNo ?? header.number),
    partnerName: data.partnerName ?? header.partnerName,
    itemNo: item.itemNo,
    variantCode: toCode(data.variantCode),
    binCode: toCode(data.binCode),
    toBinCode: '',
    uom: toCode(data.uom ?? item.baseUom),
    qty: data.qty,
    postedQty: 0,
    pickedQty: data.pickedQty ?? null,
    assignedLots: (data.assignedLots ?? []).map(({ lotNo, qty }) => ({ lotNo: toCode(lotNo), qty })),
    unsupported: data.unsupported ?? '',
  };
}

export function buildOrder(state: CompanyState, kind: 'receive' | 'ship', data: OrderData): DocumentRecord {
  const header = buildHeader(state, kind, data, data.partnerName ?? (kind === 'receive' ? 'Vendor' : 'Customer'));
  const { requiresWarehouseDocuments } = getRecord(state.locations, header.locationCode, 'location');
  const unsupported = requiresWarehouseDocuments && !data.isWarehouseDocument ? 'needsWarehouseDocument' : undefined;
  const lines = data.lines.map((line, index) => buildLine(state, header, { unsupported, ...line }, index));
  return { ...header, shipComplete: data.shipComplete ?? false, lines };
}

/** A component has the same line id on the pick and on the consumption document. */
export function buildProductionDocuments(state: CompanyState, data: ProductionOrderData): DocumentRecord[] {
  const productName = getRecord(state.items, toCode(data.output.itemNo), 'item').name;
  const output = buildHeader(state, 'output', data, productName);
  const consumption = buildHeader(state, 'consumption', data, productName);
  const pick = buildHeader(state, 'prodPick', { ...data, number: data.pickNumber ?? `PK-${data.number}` }, productName);
  const { pickMandatory } = getRecord(state.locations, output.locationCode, 'location');

  const pickLines: LineRecord[] = [];
  const consumptionLines: LineRecord[] = [];
  for (const [index, component] of (data.components ?? []).entries()) {
    const line = buildLine(state, consumption, component, index);
    const isPicked = component.pickBinCode !== undefined;
    if (isPicked) pickLines.push({ ...line, binCode: toCode(component.pickBinCode), toBinCode: line.binCode });
    if (!component.autoFlushed) consumptionLines.push({ ...line, pickedQty: isPicked && pickMandatory ? 0 : null });
  }

  return [
    { ...pick, lines: pickLines },
    { ...consumption, lines: consumptionLines },
    { ...output, lines: [buildLine(state, output, data.output, 0)] },
  ].filter((document) => document.lines.length > 0);
}

/** Throws for a reference to a location, item, unit or bin that the company does not have. */
export function checkReferences(state: CompanyState, document: DocumentRecord) {
  const { bins } = getRecord(state.locations, document.locationCode, 'location');
  for (const line of document.lines) {
    getQtyPerUom(getRecord(state.items, line.itemNo, 'item'), line.uom);
    if (line.binCode) getRecord(bins, line.binCode, 'bin');
    if (document.kind === 'prodPick' && bins.size > 0) getRecord(bins, line.toBinCode, 'component bin');
  }
}
