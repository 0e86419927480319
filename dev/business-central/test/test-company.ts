import type { CompanyData } from '../company-data';

export const EXPIRY_DATE = '2027-06-30';
export const PALLET_ID = '395212340000000018';

/** One document of each kind on an untracked item, plus a purchase and a sales order for each kind of tracking. */
export const TEST_COMPANY: CompanyData = {
  locations: [
    {
      code: 'MAIN',
      bins: [
        'A-01',
        'A-02',
        'LINE',
        { code: 'NO-IN', inboundBlocked: true },
        { code: 'NO-OUT', outboundBlocked: true },
      ],
    },
    { code: 'DEPOT' },
    { code: 'SHOP', unsupportedKinds: ['receive'] },
  ],
  items: [
    {
      itemNo: 'PLAIN',
      qtyPrecision: 1,
      gtin: '9520000000011',
      units: [{ uom: 'BOX', qtyPerUom: 12, barcode: 'BOX-12' }],
    },
    { itemNo: 'LOT', baseUom: 'KG', tracking: ['lot', 'expiry'], strictExpiry: true },
    { itemNo: 'PALLET', tracking: ['lot', 'pallet'] },
  ],
  stock: [
    { itemNo: 'PLAIN', binCode: 'A-01', qty: 100 },
    { itemNo: 'PLAIN', binCode: 'NO-OUT', qty: 100 },
    { itemNo: 'LOT', binCode: 'A-01', lotNo: 'L1', expiryDate: EXPIRY_DATE, qty: 2 },
    { itemNo: 'LOT', binCode: 'A-01', lotNo: 'L2', expiryDate: EXPIRY_DATE, qty: 50 },
    { itemNo: 'LOT', binCode: 'A-01', lotNo: 'EXPIRED', expiryDate: '2027-01-06', qty: 50 },
    { itemNo: 'LOT', binCode: 'A-01', lotNo: 'BLOCKED', expiryDate: EXPIRY_DATE, qty: 50, lotBlocked: true },
    { itemNo: 'PALLET', binCode: 'A-01', lotNo: 'L1', palletId: PALLET_ID, qty: 10 },
  ],
  purchaseOrders: ['PLAIN', 'LOT', 'PALLET'].map((itemNo) => ({
    number: `PO-${itemNo}`,
    lines: [{ itemNo, qty: 10, binCode: 'A-01' }],
  })),
  salesOrders: ['PLAIN', 'LOT', 'PALLET'].map((itemNo) => ({
    number: `SO-${itemNo}`,
    lines: [{ itemNo, qty: 10, binCode: 'A-01' }],
  })),
  productionOrders: [
    {
      number: 'MO-1',
      pickNumber: 'PICK-1',
      output: { itemNo: 'PLAIN', qty: 10, binCode: 'A-02' },
      components: [{ itemNo: 'PLAIN', qty: 10, pickBinCode: 'A-01', binCode: 'LINE' }],
    },
  ],
};
