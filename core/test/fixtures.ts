import { toElementString } from '../barcode/elements';
import { makeSscc, withCheckDigit } from '../barcode/keys';
import type { DocLine, WorkDocument } from '../model/document';
import type { Item, ItemStock, PalletRecord } from '../model/inventory';
import type { Capture } from '../model/posting';
import type { PalletUse } from '../rules/pallet-reuse';
import { Catalog } from '../warehouse/catalog';
import type { PendingDocument } from '../warehouse/movements';

export const TODAY = '2027-01-07';
export const NOON = new Date(2027, 0, 7, 12);

export const createUuid = (serial: number) => `00000000-0000-4000-8000-${String(serial).padStart(12, '0')}`;
export const USER_ID = createUuid(900_001);
export const OTHER_USER_ID = createUuid(900_002);
export const DEVICE_ID = createUuid(900_003);

export function createIdGenerator(firstSerial = 1) {
  let serial = firstSerial;
  return () => createUuid(serial++);
}

const createGtin = (reference: number, indicator = 0) => withCheckDigit(`${indicator}9521234${10_000 + reference}`);
export const createSscc = (serial: number) => makeSscc('9521234', serial);
export const [PALLET_1, PALLET_2] = [createSscc(1), createSscc(2)];

export const GTIN = {
  A: createGtin(1),
  A_BOX: createGtin(1, 1),
  A_RED: createGtin(4),
  B: createGtin(2),
  FLOUR: createGtin(3),
  FLOUR_BAG: createGtin(3, 1),
  UNKNOWN: createGtin(99),
};

/** What a scanner sends for a GS1-128 barcode, from its printed form: `encodeGs1('(01)…(10)L1')`. */
export const encodeGs1 = (printed: string) =>
  `]C1${toElementString([...printed.matchAll(/\((\d+)\)([^(]*)/g)].map(([, ai, value]) => [ai, value]))}`;

const PIECE = { uom: 'PCS', qtyPerUom: '1', weight: null };

export const ITEMS: Item[] = [
  {
    itemNo: 'A',
    name: 'Apple juice',
    baseUom: 'PCS',
    units: [PIECE, { uom: 'BOX', qtyPerUom: '12', weight: null }],
    codes: [
      // Stored as an EAN-13, as tenants often do.
      { code: GTIN.A.slice(1), variantCode: '', uom: 'PCS' },
      { code: GTIN.A_BOX, variantCode: '', uom: 'BOX' },
      { code: GTIN.A_RED, variantCode: 'RED', uom: 'PCS' },
      { code: 'VENDOR-A', variantCode: '', uom: '' },
    ],
  },
  {
    itemNo: 'B',
    name: 'Butter',
    baseUom: 'PCS',
    units: [PIECE],
    codes: [{ code: GTIN.B, variantCode: '', uom: 'PCS' }],
  },
  {
    itemNo: 'FLOUR',
    name: 'Wheat flour',
    baseUom: 'KG',
    units: [
      { uom: 'KG', qtyPerUom: '1', weight: 'kg' },
      { uom: 'BAG', qtyPerUom: '25', weight: null },
    ],
    codes: [
      { code: GTIN.FLOUR, variantCode: '', uom: 'KG' },
      { code: GTIN.FLOUR_BAG, variantCode: '', uom: 'BAG' },
    ],
  },
];

export const TRACKED = { lotTracked: true, expiryTracked: true };
export const FLOUR_LINE = { itemNo: 'FLOUR', uom: 'KG' };

export const createLine = (values: Partial<DocLine> = {}, index = 0): DocLine => ({
  id: `line-${index + 1}`,
  lineNo: (index + 1) * 10_000,
  sourceNo: 'DOC-1',
  partnerName: 'Partner',
  itemNo: 'A',
  itemName: 'Item',
  variantCode: '',
  binCode: null,
  toBinCode: null,
  uom: 'PCS',
  qtyPerUom: '1',
  qtyPrecision: '0.00001',
  expectedQty: '10',
  maxQty: null,
  lotTracked: false,
  expiryTracked: false,
  palletTracked: false,
  assignedLots: [],
  unsupported: null,
  ...values,
});

export type DocumentValues = Partial<Omit<WorkDocument, 'lines'>> & { lines?: Partial<DocLine>[] };

export const createDocument = ({ lines = [{}], ...values }: DocumentValues = {}): WorkDocument => ({
  id: 'document-1',
  kind: 'receive',
  number: 'DOC-1',
  partnerName: 'Partner',
  dueDate: null,
  locationCode: 'MAIN',
  shipComplete: false,
  ...values,
  lines: lines.map(createLine),
});

const generateCaptureId = createIdGenerator(500_000);

export const createCapture = (values: Partial<Capture> = {}): Capture => ({
  id: generateCaptureId(),
  lineId: 'line-1',
  binCode: null,
  lotNo: null,
  expiryDate: null,
  palletId: null,
  qty: '1',
  scannedAt: NOON.toISOString(),
  scanDate: TODAY,
  userId: USER_ID,
  deviceId: DEVICE_ID,
  typed: false,
  perUnit: false,
  splitFrom: null,
  ...values,
});

/** Another document's entries on this device. */
export function createPendingDocument(
  values: DocumentValues,
  captures: Partial<Capture>[],
  inPosting = true,
): PendingDocument {
  const header = createDocument({ id: 'document-2', number: 'DOC-2', ...values });
  return {
    header,
    inPosting,
    lines: new Map(header.lines.map((line) => [line.id, line])),
    captures: new Map(captures.map(createCapture).map((capture) => [capture.id, capture])),
  };
}

type StockValues = Partial<ItemStock['lots'][number]> & { itemNo?: string; binCode?: string };

/** Both ledgers of an item whose lots and pallets the warehouse tracks too. `blocked` is the lot's. */
export function createStock(itemNo: string, rows: StockValues[]): ItemStock {
  const stock: ItemStock = { itemNo, bins: [], lots: [] };
  for (const values of rows.filter((row) => (row.itemNo ?? 'A') === itemNo)) {
    const { variantCode = '', lotNo = null, palletId = null, qty = '100', expiryDate = null, blocked = false } = values;
    stock.lots.push({ variantCode, lotNo, palletId, qty, expiryDate, blocked });
    if (values.binCode) stock.bins.push({ variantCode, lotNo, palletId, qty, binCode: values.binCode, blocked: false });
  }
  return stock;
}

export const createPalletRecord = (palletId: string, ...uses: Partial<PalletUse>[]): PalletRecord => ({
  palletId,
  uses: uses.map((use) => ({
    documentId: 'document-2',
    documentNumber: 'DOC-2',
    kind: 'output',
    itemNo: 'A',
    variantCode: '',
    lotNo: null,
    expiryDate: null,
    qty: '5',
    uom: 'PCS',
    perUnit: false,
    userName: 'Noor',
    ...use,
  })),
});

export interface CatalogValues {
  /** The location has the bins B1, B2, B3, B10, PROD, BLOCKED and those in `stock`. */
  hasBins?: boolean;
  stock?: StockValues[];
  pallets?: PalletRecord[];
}

export function createCatalog({ hasBins = false, stock = [], pallets = [] }: CatalogValues = {}): Catalog {
  const binCodes = new Set(['B1', 'B2', 'B3', 'B10', 'PROD', 'BLOCKED', ...stock.flatMap((row) => row.binCode ?? [])]);
  const bins = (hasBins ? [...binCodes] : []).map((code) => ({
    code,
    inboundBlocked: code === 'BLOCKED',
    outboundBlocked: code === 'BLOCKED',
  }));
  const toRecord = (key, value) => ({ key, version: 1, value });
  const catalog = new Catalog();
  catalog.applyChanges({
    layouts: [toRecord('MAIN', { code: 'MAIN', name: 'Main', hasBins, unsupportedKinds: [], bins })],
    items: ITEMS.map((item) => toRecord(item.itemNo, item)),
    stock: ITEMS.map(({ itemNo }) => toRecord(itemNo, createStock(itemNo, stock))),
    pallets: pallets.map((pallet) => toRecord(pallet.palletId, pallet)),
    documents: [toRecord('document-2', { number: 'DOC-2' })],
  });
  return catalog;
}
