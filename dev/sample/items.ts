import { withCheckDigit } from '@dockbeam/core/barcode/keys';
import type { ItemData } from '../business-central/company-data';

/** GS1 reserves prefixes that start with 952 for demonstrations, so no sample code belongs to a real company. */
export const SAMPLE_GS1_PREFIX = '9521234';

/** `digits` are the first 12 of a GTIN-13. The outer unit gets the GTIN-14 with indicator 1. */
function createCodes(digits: string, outerUnit?: { uom: string; qtyPerUom: number }): Partial<ItemData> {
  return {
    gtin: withCheckDigit(digits),
    units: outerUnit && [{ ...outerUnit, barcode: withCheckDigit(`1${digits}`) }],
  };
}

const FOOD: Partial<ItemData> = { tracking: ['lot', 'expiry'], strictExpiry: true, qtyPrecision: 1 };
const FOOD_BY_WEIGHT: Partial<ItemData> = { ...FOOD, baseUom: 'KG', qtyPrecision: 0.001 };
const FOOD_ON_PALLETS: Partial<ItemData> = { ...FOOD, tracking: ['lot', 'expiry', 'pallet'] };

export const SAMPLE_ITEMS: ItemData[] = [
  { itemNo: 'RM-1001', name: 'Rolled oats, 25 kg', ...FOOD, baseUom: 'SACK', ...createCodes('952410000101') },
  { itemNo: 'RM-1002', name: 'Wildflower honey', ...FOOD_BY_WEIGHT, ...createCodes('952420000201') },
  { itemNo: 'RM-1003', name: 'Whole almonds, 10 kg', ...FOOD, baseUom: 'BOX', ...createCodes('952430000301') },
  { itemNo: 'RM-1004', name: 'Dried cranberries', ...FOOD_BY_WEIGHT, ...createCodes('952430000302') },
  { itemNo: 'RM-1005', name: 'Sunflower oil, 10 l', ...FOOD, baseUom: 'CAN', ...createCodes('952440000401') },
  { itemNo: 'RM-1006', name: 'Dark chocolate drops', ...FOOD_BY_WEIGHT, ...createCodes('952440000402') },
  { itemNo: 'RM-1007', name: 'Barley flakes, 20 kg', ...FOOD, baseUom: 'SACK', ...createCodes('952410000102') },
  { itemNo: 'RM-1008', name: 'Roasted hazelnuts, 10 kg', ...FOOD, baseUom: 'BOX', ...createCodes('952430000303') },
  { itemNo: 'RM-1009', name: 'Fine sea salt', baseUom: 'KG', qtyPrecision: 0.001, ...createCodes('952440000403') },
  {
    itemNo: 'PM-2001',
    name: 'Stand-up pouch',
    qtyPrecision: 1,
    ...createCodes('952450000501', { uom: 'CASE', qtyPerUom: 240 }),
  },
  {
    itemNo: 'PM-2002',
    name: 'Shipping carton',
    qtyPrecision: 1,
    ...createCodes('952450000502', { uom: 'BUNDLE', qtyPerUom: 20 }),
    references: [{ code: 'CTN-400X300' }],
  },
  {
    itemNo: 'FG-3001',
    name: 'Honey almond granola, 500 g',
    ...FOOD_ON_PALLETS,
    ...createCodes(`${SAMPLE_GS1_PREFIX}03001`, { uom: 'CASE', qtyPerUom: 12 }),
  },
  {
    itemNo: 'FG-3002',
    name: 'Cranberry muesli, 750 g',
    ...FOOD_ON_PALLETS,
    ...createCodes(`${SAMPLE_GS1_PREFIX}03002`, { uom: 'CASE', qtyPerUom: 8 }),
  },
  {
    itemNo: 'FG-3003',
    name: 'Chocolate oat bar, 40 g',
    ...FOOD,
    ...createCodes(`${SAMPLE_GS1_PREFIX}03003`, { uom: 'BOX', qtyPerUom: 24 }),
  },
  {
    itemNo: 'FG-3004',
    name: 'Hazelnut granola, 500 g',
    ...FOOD,
    ...createCodes(`${SAMPLE_GS1_PREFIX}03004`, { uom: 'CASE', qtyPerUom: 12 }),
  },
  {
    itemNo: 'SP-9001',
    name: 'Checkweigher load cell',
    qtyPrecision: 1,
    tracking: ['serial'],
    ...createCodes('952460000601'),
  },
  { itemNo: 'SP-9002', name: 'Conveyor belt scraper', qtyPrecision: 1, ...createCodes('952460000602') },
];
