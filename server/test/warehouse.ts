import { makeSscc } from '@dockbeam/core/barcode/keys';
import type { CompanyData } from '../../dev/business-central/company-data';

export const TODAY = '2027-03-01';
export const PALLET = makeSscc('9521234', 1);
export const OTHER_PALLET = makeSscc('9521234', 2);

const createOrder = (number: string, partnerName: string, ...itemNos: string[]) => ({
  number,
  partnerName,
  lines: itemNos.map((itemNo) => ({ itemNo, qty: 10 })),
});

const createProductionOrder = (number: string, componentNo: string, outputNo: string) => ({
  number,
  output: { itemNo: outputNo, qty: 10 },
  components: [{ itemNo: componentNo, qty: 10 }],
});

/** OATS becomes MIX, and MIX becomes BAR. SALT and SUGAR have no tracking. Every line expects 10. */
export const WAREHOUSE: CompanyData = {
  locations: [{ code: 'MAIN' }, { code: 'DEPOT', bins: ['D-01', 'D-02'] }],
  overReceiptPct: 20,
  items: [
    ...['OATS', 'MIX', 'BAR'].map((itemNo) => ({ itemNo, tracking: ['lot' as const] })),
    { itemNo: 'SALT' },
    { itemNo: 'SUGAR' },
    { itemNo: 'HONEY', gtin: '09520000000011' },
  ],
  stock: [
    { itemNo: 'SALT', qty: 100 },
    { itemNo: 'OATS', locationCode: 'DEPOT', binCode: 'D-01', lotNo: 'L1', qty: 2 },
    { itemNo: 'OATS', locationCode: 'DEPOT', binCode: 'D-02', lotNo: 'L1', qty: 7 },
  ],
  purchaseOrders: [
    createOrder('PO-1', 'Salt Works', 'SALT', 'SUGAR'),
    createOrder('PO-2', 'Salt Works', 'SALT'),
    createOrder('PO-3', 'Oat Farm', 'OATS'),
    { ...createOrder('PO-9', 'Salt Works', 'SALT'), locationCode: 'DEPOT' },
  ],
  productionOrders: [createProductionOrder('MO-1', 'OATS', 'MIX'), createProductionOrder('MO-2', 'MIX', 'BAR')],
  salesOrders: [createOrder('SO-1', 'Corner Shop', 'SALT'), createOrder('SO-2', 'Market Hall', 'BAR')],
};
