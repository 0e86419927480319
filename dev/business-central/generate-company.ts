import { withCheckDigit } from '@dockbeam/core/barcode/keys';
import { addDays, type IsoDate } from '@dockbeam/core/dates';
import type { CompanyData, CompanyRecords, ItemData, LineData, StockData } from './company-data';

export const GENERATED_LOCATION_CODE = 'MAIN';

const RECEIVING_BIN = 'RECEIVE';
const COMPONENT_BIN = 'PRODUCTION';
const OUTPUT_BIN = 'OUTPUT';
const STORAGE_BIN_COUNT = 500;
const DEFAULT_ITEM_COUNT = 200;
const MAX_LINE_QTY = 48;
const MAX_DAYS_UNTIL_DUE = 14;
const LOT_SHELF_LIFE_DAYS = [180, 365];

interface GeneratorOptions {
  seed: number;
  today: IsoDate;
  /** Each production order gives a pick, a consumption and an output document. */
  documentsPerKind: { receive: number; ship: number; production: number };
  /** An output document always has one line. */
  linesPerDocument: number;
  /** Default: 200 or `linesPerDocument`, whichever is more, so that no document lists an item twice. */
  itemCount?: number;
}

type GeneratedLine = LineData & { binCode: string };

/** A linear congruential generator of integers from 0 to `limit - 1`. */
export function createRandomInteger(seed: number) {
  let state = seed;
  return (limit: number) => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return Math.floor((state / 2 ** 32) * limit);
  };
}

const createList = <Value>(length: number, createValue: (index: number) => Value) =>
  Array.from({ length }, (_, index) => createValue(index));

const formatNumber = (prefix: string, index: number) => `${prefix}${String(index + 1).padStart(5, '0')}`;
const getStorageBin = (itemIndex: number) => formatNumber('BIN-', itemIndex % STORAGE_BIN_COUNT);

/** Two items in three track lots and expiry dates, and one in four has a case barcode. */
function generateItem(index: number): ItemData {
  const gtinDigits = formatNumber('9520001', index);
  return {
    itemNo: formatNumber('ITEM-', index),
    name: `Generated item ${index + 1}`,
    qtyPrecision: 1,
    gtin: withCheckDigit(`0${gtinDigits}`),
    units: index % 4 === 0 ? [{ uom: 'CASE', qtyPerUom: 12, barcode: withCheckDigit(`1${gtinDigits}`) }] : [],
    tracking: index % 3 === 2 ? [] : ['lot', 'expiry'],
  };
}

/** Each lot alone covers all that `outboundLines` take from its bin. */
function generateStock(items: ItemData[], outboundLines: GeneratedLine[], today: IsoDate): StockData[] {
  const demands = new Map<string, StockData>();
  for (const { itemNo, binCode, qty } of outboundLines) {
    const key = `${itemNo} ${binCode}`;
    demands.set(key, { itemNo, binCode, qty: qty + (demands.get(key)?.qty ?? 0) });
  }

  const trackedItemNos = new Set(items.filter((item) => item.tracking?.includes('lot')).map((item) => item.itemNo));
  const lots = LOT_SHELF_LIFE_DAYS.map((days) => ({ lotNo: `LOT-${days}`, expiryDate: addDays(today, days) }));
  return [...demands.values()].flatMap((demand) =>
    trackedItemNos.has(demand.itemNo) ? lots.map((lot) => ({ ...demand, ...lot })) : [demand],
  );
}

/** A company with one location whose documents can all be posted in full, in any order. */
export function generateCompany(options: GeneratorOptions): CompanyData & Required<CompanyRecords> {
  const { seed, today, documentsPerKind, linesPerDocument } = options;
  const itemCount = options.itemCount ?? Math.max(DEFAULT_ITEM_COUNT, linesPerDocument);
  const getRandomInteger = createRandomInteger(seed);

  const generateHeader = (prefix: string, index: number) => ({
    number: formatNumber(prefix, index),
    dueDate: addDays(today, getRandomInteger(MAX_DAYS_UNTIL_DUE)),
  });
  const generateLine = (itemIndex: number): GeneratedLine => ({
    itemNo: formatNumber('ITEM-', itemIndex),
    binCode: getStorageBin(itemIndex),
    qty: 1 + getRandomInteger(MAX_LINE_QTY),
  });
  function generateLines(): GeneratedLine[] {
    const firstItemIndex = getRandomInteger(itemCount);
    return createList(linesPerDocument, (index) => generateLine((firstItemIndex + index) % itemCount));
  }

  const items = createList(itemCount, generateItem);
  const purchaseOrders = createList(documentsPerKind.receive, (index) => ({
    ...generateHeader('PO-', index),
    partnerName: `Vendor ${1 + getRandomInteger(50)}`,
    lines: generateLines().map((line) => ({ ...line, binCode: RECEIVING_BIN })),
  }));
  const salesOrders = createList(documentsPerKind.ship, (index) => ({
    ...generateHeader('SO-', index),
    partnerName: `Customer ${1 + getRandomInteger(200)}`,
    lines: generateLines(),
  }));
  const productionOrders = createList(documentsPerKind.production, (index) => ({
    ...generateHeader('MO-', index),
    pickNumber: formatNumber('PICK-', index),
    output: { ...generateLine(getRandomInteger(itemCount)), binCode: OUTPUT_BIN },
    components: generateLines().map((line) => ({ ...line, pickBinCode: line.binCode, binCode: COMPONENT_BIN })),
  }));

  const components = productionOrders.flatMap((order) => order.components);
  const pickLines = components.map((component) => ({ ...component, binCode: component.pickBinCode }));
  const outboundLines = [...salesOrders.flatMap((order) => order.lines), ...pickLines, ...components];
  const storageBins = createList(Math.min(itemCount, STORAGE_BIN_COUNT), getStorageBin);
  return {
    name: 'Generated Company',
    locations: [{ code: GENERATED_LOCATION_CODE, bins: [RECEIVING_BIN, COMPONENT_BIN, OUTPUT_BIN, ...storageBins] }],
    items,
    stock: generateStock(items, outboundLines, today),
    purchaseOrders,
    salesOrders,
    productionOrders,
  };
}
