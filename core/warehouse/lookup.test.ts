import { expect, test } from 'vitest';
import { parseBarcode } from '../barcode/parse';
import {
  createCatalog,
  createPalletRecord,
  createPendingDocument,
  GTIN,
  PALLET_1,
  PALLET_2,
  TODAY,
  TRACKED,
} from '../test/fixtures';
import { lookUpBarcode } from './lookup';

const catalog = createCatalog({
  hasBins: true,
  stock: [
    { binCode: 'B1', lotNo: 'LATE', expiryDate: '2028-06-30', qty: '5', palletId: PALLET_1 },
    { binCode: 'BLOCKED', lotNo: 'UNDATED', qty: '1' },
    { binCode: 'B2', lotNo: 'EARLY', expiryDate: '2027-06-30', qty: '7' },
    { itemNo: 'B', binCode: 'B1', lotNo: 'EARLY', expiryDate: '2027-03-31', qty: '9' },
  ],
  pallets: [
    createPalletRecord(PALLET_2, { lotNo: 'EARLY', qty: '1', uom: 'BOX' }, { lotNo: 'EARLY', kind: 'ship', qty: '5' }),
  ],
});
const lookUpCode = (code, pending = []) => lookUpBarcode(catalog, pending, parseBarcode(code, TODAY));

test('an item lists its stock, earliest expiry first', () => {
  expect(lookUpCode(GTIN.A)).toMatchObject([
    {
      kind: 'item',
      code: 'A',
      item: { name: 'Apple juice', totalQty: '13', uom: 'PCS' },
      rows: [{ lotNo: 'EARLY', binCode: 'B2', qty: '7' }, { lotNo: 'LATE' }, { lotNo: 'UNDATED', blocked: true }],
    },
  ]);
});

test('a typed bin lists every item in it', () => {
  expect(lookUpCode(' b1 ')).toMatchObject([
    { kind: 'bin', rows: [{ itemName: 'Butter' }, { itemName: 'Apple juice' }] },
  ]);
});

test('an empty bin is found, without rows', () => {
  expect(lookUpCode('B3')).toMatchObject([{ kind: 'bin', rows: [] }]);
});

test('a lot number lists every item that has it', () => {
  expect(lookUpCode('early')).toMatchObject([{ kind: 'lot', rows: [{ itemNo: 'B' }, { itemNo: 'A' }] }]);
});

test("a label gives its own item's lot, then the item", () => {
  expect(lookUpCode(`(01)${GTIN.A}(10)EARLY`)).toMatchObject([
    { kind: 'lot', rows: [{ itemNo: 'A' }] },
    { kind: 'item' },
  ]);
});

test("a tracked pallet lists the ERP's stock on it", () => {
  expect(lookUpCode(`(00)${PALLET_1}`)).toMatchObject([
    { kind: 'pallet', fromRecord: false, rows: [{ binCode: 'B1', qty: '5' }] },
  ]);
});

test('an untracked pallet lists what our own record leaves on it, in base units', () => {
  expect(lookUpCode(PALLET_2)).toMatchObject([
    { kind: 'pallet', fromRecord: true, rows: [{ lotNo: 'EARLY', qty: '7' }] },
  ]);
});

test('a queued receipt is included', () => {
  const receipt = createPendingDocument({ lines: [TRACKED] }, [{ binCode: 'B3', lotNo: 'NEW', qty: '4' }]);
  expect(lookUpCode('NEW', [receipt])).toMatchObject([{ kind: 'lot', rows: [{ binCode: 'B3', qty: '4' }] }]);
});

test.each(['NOTHING', GTIN.UNKNOWN, '(01)123', ''])('"%s" finds nothing', (code) => {
  expect(lookUpCode(code)).toEqual([]);
});
