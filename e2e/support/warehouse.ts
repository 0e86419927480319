import { makeSscc, withCheckDigit } from '@dockbeam/core/barcode/keys';
import { DEFAULT_SETTINGS, type CompanySettings } from '@dockbeam/core/model/account';
import type { CompanyData } from '../../dev/business-central/company-data';

/** The pinned date of the device, the server and the ERP. */
export const TODAY = '2026-12-01';
export const EXPIRY_DATE = '2027-06-30';

export const GTINS = {
  A: withCheckDigit('0952000000001'),
  boxOfA: withCheckDigit('1952000000001'),
  B: withCheckDigit('0952000000002'),
  F: withCheckDigit('0952000000003'),
  P: withCheckDigit('0952000000004'),
  U: withCheckDigit('0952000000005'),
};

export const getSscc = (serial: number) => makeSscc('9529999', serial);

export const TEST_SETTINGS: CompanySettings = { ...DEFAULT_SETTINGS, defaultLocation: 'MAIN', overReceiptPct: 10 };

/** Items A, B and F track lots and expiry dates, P also tracks pallets, and U is untracked. */
export const TEST_COMPANY: CompanyData = {
  overReceiptPct: 20,
  locations: [
    { code: 'MAIN', name: 'Main plant', bins: ['DOCK', 'A-01', 'A-02', 'LINE', 'FG-01'] },
    { code: 'DEPOT', name: 'City depot' },
  ],
  items: [
    {
      itemNo: 'A',
      name: 'Rolled oats',
      gtin: GTINS.A,
      tracking: ['lot', 'expiry'],
      units: [{ uom: 'BOX', qtyPerUom: 12, barcode: GTINS.boxOfA }],
    },
    { itemNo: 'B', name: 'Almond flakes', gtin: GTINS.B, tracking: ['lot', 'expiry'] },
    { itemNo: 'F', name: 'Honey granola', gtin: GTINS.F, tracking: ['lot', 'expiry'] },
    { itemNo: 'P', name: 'Oat bars', gtin: GTINS.P, tracking: ['lot', 'expiry', 'pallet'] },
    { itemNo: 'U', name: 'Shipping cartons', gtin: GTINS.U },
  ],
  stock: [
    { itemNo: 'B', binCode: 'A-01', lotNo: 'B-EARLY', expiryDate: '2027-02-28', qty: 2 },
    { itemNo: 'B', binCode: 'A-01', lotNo: 'B-LATE', expiryDate: EXPIRY_DATE, qty: 50 },
    { itemNo: 'B', binCode: 'A-02', lotNo: 'B-OTHER', expiryDate: '2027-09-30', qty: 50 },
    { itemNo: 'F', binCode: 'FG-01', lotNo: 'F-100', expiryDate: EXPIRY_DATE, qty: 50 },
    { itemNo: 'P', binCode: 'FG-01', lotNo: 'P-100', expiryDate: EXPIRY_DATE, palletId: getSscc(900), qty: 40 },
  ],
  purchaseOrders: [
    { number: 'PO-1', partnerName: 'Northfield Mills', dueDate: TODAY, lines: [{ itemNo: 'A', qty: 10 }] },
  ],
  productionOrders: [
    {
      number: 'MO-1',
      pickNumber: 'PICK-1',
      dueDate: TODAY,
      output: { itemNo: 'F', qty: 20, binCode: 'FG-01' },
      components: [{ itemNo: 'B', qty: 10, binCode: 'LINE', pickBinCode: 'A-01' }],
    },
  ],
  salesOrders: [
    {
      number: 'SO-1',
      partnerName: 'Harbour Grocers',
      dueDate: '2026-12-03',
      lines: [
        { itemNo: 'F', qty: 6, binCode: 'FG-01' },
        { itemNo: 'P', qty: 40, binCode: 'FG-01' },
      ],
    },
  ],
};
