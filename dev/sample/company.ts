/**
 * A fictional maker of granola, muesli and oat bars. Where to try each case:
 *
 * - A 0/10 line, whose over-receipt code allows 20%: PO-1001
 * - Items kept by weight: PO-1002
 * - Case barcodes: PO-1003, SO-3002
 * - A serial-tracked line, which is unsupported: PO-1005
 * - A lot of 2 (AL0931), a blocked lot (AL0955) and an expired lot (CR5874): PICK-2002
 * - Consumption that needs no pick first: MO-2003
 * - Whole pallets that the ERP tracks: SO-3001
 * - An order that must ship complete, with an assigned lot: SO-3003
 * - One lot from receipt to shipment: PO-1004, PICK-2004, MO-2004 (consumption, then output), SO-3004
 * - A location without bins: DEPOT. An unsupported location: OUTLET
 */
import type { IsoDate } from '@dockbeam/core/dates';
import { DEFAULT_SETTINGS, type CompanySettings } from '@dockbeam/core/model/account';
import type { CompanyData, LocationData } from '../business-central/company-data';
import { SAMPLE_GS1_PREFIX, SAMPLE_ITEMS } from './items';
import { createProductionOrders, createPurchaseOrders, createSalesOrders } from './orders';
import { createSampleStock } from './stock';

export const SAMPLE_COMPANY_NAME = 'Larkfield Foods';

export const SAMPLE_SETTINGS: CompanySettings = {
  ...DEFAULT_SETTINGS,
  defaultLocation: 'MAIN',
  overReceiptPct: 10,
  gs1Prefix: SAMPLE_GS1_PREFIX,
};

const RACK_BINS = ['A-01-01', 'A-01-02', 'A-01-03', 'A-02-01', 'A-02-02', 'A-02-03', 'A-03-01', 'COOL-01'];
const SUPPLY_BINS = ['B-01-01', 'B-01-02', 'B-02-01'];
const PRODUCTION_BINS = ['LINE-1', 'LINE-2', 'FG-01', 'FG-02', 'FG-03', 'FG-04'];

const LOCATIONS: LocationData[] = [
  {
    code: 'MAIN',
    name: 'Main plant',
    bins: ['DOCK-IN', ...RACK_BINS, ...SUPPLY_BINS, ...PRODUCTION_BINS, { code: 'QA-HOLD', outboundBlocked: true }],
  },
  { code: 'DEPOT', name: 'City depot' },
  { code: 'OUTLET', name: 'Factory outlet', unsupportedKinds: ['receive', 'ship'] },
];

export function createSampleCompany(today: IsoDate): CompanyData {
  return {
    name: SAMPLE_COMPANY_NAME,
    locations: LOCATIONS,
    overReceiptPct: 20,
    items: SAMPLE_ITEMS,
    stock: createSampleStock(today),
    purchaseOrders: createPurchaseOrders(today),
    productionOrders: createProductionOrders(today),
    salesOrders: createSalesOrders(today),
  };
}
