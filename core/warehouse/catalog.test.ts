import { describe, expect, test } from 'vitest';
import { createCatalog, createPalletRecord, createStock, GTIN, ITEMS, PALLET_1, PALLET_2 } from '../test/fixtures';

const [ITEM_A, ITEM_B] = ITEMS;
const putItem = (catalog, version, value, key = 'A') => catalog.applyChanges({ items: [{ key, version, value }] });

describe('resolveItemCode', () => {
  test.each([
    [' a ', { variantCode: '', uom: null }],
    [GTIN.A, { variantCode: '', uom: 'PCS' }],
    [GTIN.A_BOX, { variantCode: '', uom: 'BOX' }],
    [GTIN.A_RED.slice(1), { variantCode: 'RED', uom: 'PCS' }],
    ['vendor-a', { variantCode: '', uom: 'PCS' }],
  ])('resolves "%s" to %o', (code, expected) => {
    expect(createCatalog().resolveItemCode(code)).toEqual([{ itemNo: 'A', ...expected }]);
  });

  test('returns every item that shares a code', () => {
    const catalog = createCatalog();
    putItem(catalog, 2, { ...ITEM_B, codes: ITEM_A.codes }, 'B');
    expect(catalog.resolveItemCode(GTIN.A).map(({ itemNo }) => itemNo)).toEqual(['A', 'B']);
  });
});

describe('versions', () => {
  test("a newer item's codes replace the old ones", () => {
    const catalog = createCatalog();
    putItem(catalog, 2, { ...ITEM_A, codes: [] });
    expect(catalog.resolveItemCode(GTIN.A)).toEqual([]);
  });

  test('newer stock replaces the old in the indexes', () => {
    const catalog = createCatalog({ stock: [{ lotNo: 'L1' }] });
    catalog.applyChanges({ stock: [{ key: 'A', version: 2, value: createStock('A', [{ lotNo: 'L2' }]) }] });
    expect(['L1', 'L2'].map((lotNo) => catalog.findStockedItems('lotNo', lotNo))).toEqual([[], ['A']]);
  });

  test('an older copy does not restore a removed record', () => {
    const catalog = createCatalog();
    putItem(catalog, 3, null);
    putItem(catalog, 2, ITEM_A);
    expect(catalog.getItem('A')).toBeNull();
  });

  test('dropBelowVersion removes only older records', () => {
    const catalog = createCatalog({ hasBins: true });
    putItem(catalog, 2, ITEM_A);
    catalog.dropBelowVersion(2);
    expect([catalog.getItem('A'), catalog.resolveItemCode(GTIN.B), catalog.getBin('B1')]).toEqual([ITEM_A, [], null]);
  });

  test("a document's last pallet is found by version, in whatever order records arrive", () => {
    const catalog = createCatalog();
    catalog.applyChanges({
      pallets: [
        { key: PALLET_1, version: 3, value: createPalletRecord(PALLET_1, { qty: '30' }) },
        { key: PALLET_2, version: 2, value: createPalletRecord(PALLET_2, { qty: '20' }) },
      ],
    });
    expect(catalog.findLastPalletUse('document-2', () => true).qty).toBe('30');
  });
});
