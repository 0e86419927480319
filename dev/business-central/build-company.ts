import { buildOrder, buildProductionDocuments, checkReferences } from './build-documents';
import type { CompanyData, CompanyRecords, ItemData, LocationData, StockData } from './company-data';
import { getRecord, joinKey, type CompanyState, type ItemRecord, type LocationRecord } from './company-state';
import { EMPTY_DATE, DEFAULT_QTY_PRECISION, toCode } from './field-values';
import { StockTransaction } from './stock-transaction';

const DEFAULT_LOCATION_CODE = 'MAIN';

function buildLocation(data: LocationData): LocationRecord {
  const bins = (data.bins ?? [])
    .map((bin) => (typeof bin === 'string' ? { code: bin } : bin))
    .map((bin) => ({ inboundBlocked: false, outboundBlocked: false, ...bin, code: toCode(bin.code) }));
  return {
    code: toCode(data.code),
    name: data.name ?? data.code,
    bins: new Map(bins.map((bin) => [bin.code, bin])),
    unsupportedKinds: data.unsupportedKinds ?? [],
    pickMandatory: data.pickMandatory ?? false,
    requiresWarehouseDocuments: data.requiresWarehouseDocuments ?? false,
  };
}

function buildItem(data: ItemData, defaultOverReceiptPct: number): ItemRecord {
  const baseUom = toCode(data.baseUom ?? 'PCS');
  const otherUnits = (data.units ?? []).map((unit) => ({ ...unit, uom: toCode(unit.uom) }));
  return {
    itemNo: toCode(data.itemNo),
    name: data.name ?? `Item ${data.itemNo}`,
    baseUom,
    qtyPrecision: data.qtyPrecision ?? DEFAULT_QTY_PRECISION,
    gtin: data.gtin ?? '',
    units: [{ uom: baseUom, qtyPerUom: 1 }, ...otherUnits],
    references: data.references ?? [],
    tracking: data.tracking ?? [],
    warehouseTracking: data.warehouseTracking ?? true,
    strictExpiry: data.strictExpiry ?? false,
    overReceiptPct: data.overReceiptPct ?? defaultOverReceiptPct,
    blocked: data.blocked ?? false,
  };
}

function addOpeningStock(state: CompanyState, rows: StockData[]) {
  const transaction = new StockTransaction(state);
  for (const row of rows) {
    const item = getRecord(state.items, toCode(row.itemNo), 'item');
    const location = getRecord(state.locations, toCode(row.locationCode ?? state.defaultLocationCode), 'location');
    const binCode = toCode(row.binCode);
    if (binCode || location.bins.size > 0) getRecord(location.bins, binCode, 'bin');

    const tracking = { variantCode: toCode(row.variantCode), lotNo: toCode(row.lotNo), palletId: toCode(row.palletId) };
    const matchesTracking =
      item.tracking.includes('lot') === Boolean(tracking.lotNo) &&
      item.tracking.includes('pallet') === Boolean(tracking.palletId);
    if (!matchesTracking) {
      throw new Error(`lotNo and palletId in the stock of "${item.itemNo}" must match its tracking [${item.tracking}]`);
    }

    transaction.applyMovement({ item, locationCode: location.code, binCode, ...tracking, qty: row.qty });
    if (!tracking.lotNo) continue;
    const lotKey = joinKey(item.itemNo, tracking.variantCode, tracking.lotNo);
    const knownLot = transaction.findLot(lotKey);
    transaction.setLot(lotKey, {
      expiryDate: row.expiryDate ?? knownLot?.expiryDate ?? EMPTY_DATE,
      blocked: row.lotBlocked ?? knownLot?.blocked ?? false,
    });
  }
  transaction.commit();
}

export function addRecords(state: CompanyState, records: CompanyRecords) {
  for (const data of records.items ?? []) {
    const item = buildItem(data, state.overReceiptPct);
    if (state.items.has(item.itemNo)) throw new Error(`Item "${item.itemNo}" is declared twice`);
    state.items.set(item.itemNo, item);
  }
  addOpeningStock(state, records.stock ?? []);

  const documents = [
    ...(records.purchaseOrders ?? []).map((order) => buildOrder(state, 'receive', order)),
    ...(records.productionOrders ?? []).flatMap((order) => buildProductionDocuments(state, order)),
    ...(records.salesOrders ?? []).map((order) => buildOrder(state, 'ship', order)),
  ];
  for (const document of documents) {
    if (state.documents.has(document.id)) throw new Error(`Document "${document.number}" is declared twice`);
    checkReferences(state, document);
    state.documents.set(document.id, document);
  }
}

export function buildCompanyState(data: CompanyData): CompanyState {
  const locations = (data.locations ?? [{ code: DEFAULT_LOCATION_CODE }]).map(buildLocation);
  const state: CompanyState = {
    name: data.name ?? 'Test Company',
    defaultLocationCode: locations[0]?.code ?? DEFAULT_LOCATION_CODE,
    overReceiptPct: data.overReceiptPct ?? 0,
    allowPostingFrom: data.allowPostingFrom ?? EMPTY_DATE,
    locations: new Map(locations.map((location) => [location.code, location])),
    items: new Map(),
    documents: new Map(),
    stock: new Map(),
    lots: new Map(),
    postings: new Map(),
    ledger: [],
    lastPostedNumber: 100_000,
  };
  addRecords(state, data);
  return state;
}
