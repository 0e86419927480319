import type { z } from 'zod';
import type { itemJson, locationJson, stockJson } from '../../server/business-central/wire';
import { joinKey, type CompanyState, type ItemRecord, type LocationRecord, type StockQuantity } from './company-state';
import { EMPTY_DATE, toCode } from './field-values';

type ItemJson = z.input<typeof itemJson>;
type StockJson = z.input<typeof stockJson>;

const WEIGHT_UNITS: Record<string, ItemJson['units'][number]['weight']> = { KG: 'kg', G: 'g', T: 't', LB: 'lb' };

export function toLocationJson({ code, name, bins, unsupportedKinds }: LocationRecord): z.input<typeof locationJson> {
  return { code, name, hasBins: bins.size > 0, unsupportedKinds };
}

export function toItemJson({ itemNo, name, baseUom, gtin, units, references }: ItemRecord): ItemJson {
  const codes: ItemRecord['references'] = [
    { code: gtin },
    ...units.map(({ uom, barcode = '' }) => ({ code: barcode, uom })),
    ...references,
  ];
  return {
    itemNo,
    name,
    baseUom,
    units: units.map(({ uom, qtyPerUom }) => ({ uom, qtyPerUom, weight: WEIGHT_UNITS[uom] ?? '' })),
    codes: codes
      .filter(({ code }) => code !== '')
      .map(({ code, variantCode, uom = baseUom }) => ({
        code: toCode(code),
        variantCode: toCode(variantCode),
        uom: toCode(uom),
      })),
  };
}

const getLotRows = (state: CompanyState, locationCode: string, itemNo: string) => [
  ...(state.stock.get(joinKey(locationCode, itemNo))?.lots.values() ?? []),
];

/** Rows of quantity 0 for the lots that are in stock only at other locations. */
function getRemoteLotRows(state: CompanyState, itemNo: string, localRows: StockQuantity[]): StockQuantity[] {
  const remoteRows = new Map<string, StockQuantity>();
  for (const locationCode of state.locations.keys()) {
    for (const { variantCode, lotNo } of getLotRows(state, locationCode, itemNo)) {
      if (lotNo) remoteRows.set(joinKey(variantCode, lotNo), { variantCode, lotNo, palletId: '', qty: 0 });
    }
  }
  for (const { variantCode, lotNo } of localRows) remoteRows.delete(joinKey(variantCode, lotNo));
  return [...remoteRows.values()];
}

export function toStockJson(state: CompanyState, locationCode: string, itemNo: string): StockJson {
  const location = state.locations.get(locationCode);
  if (!location) return { itemNo, bins: [], lots: [] };

  const binRows = [...(state.stock.get(joinKey(locationCode, itemNo))?.bins.values() ?? [])];
  const lotRows = getLotRows(state, locationCode, itemNo);
  return {
    itemNo,
    bins: binRows.map((row) => ({ ...row, blocked: location.bins.get(row.binCode)?.outboundBlocked ?? false })),
    lots: [...lotRows, ...getRemoteLotRows(state, itemNo, lotRows)].map((row) => ({
      ...row,
      ...(state.lots.get(joinKey(itemNo, row.variantCode, row.lotNo)) ?? { expiryDate: EMPTY_DATE, blocked: false }),
    })),
  };
}
