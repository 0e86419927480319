import { parseBarcode } from '@dockbeam/core/barcode/parse';
import { createCatalog, TODAY } from '@dockbeam/core/test/fixtures';
import { expect, test } from 'vitest';
import { searchStock } from './load-lookup';

const catalog = createCatalog({ hasBins: true, stock: [{ binCode: 'B1', lotNo: 'L1', qty: '5' }] });
const searchText = (text) => searchStock({ catalog, getPendingEntries: () => [] }, parseBarcode(text, TODAY));
const listMatchingItemNos = (text) =>
  searchText(text).flatMap((row) => (row.type === 'itemMatch' ? row.item.itemNo : []));

test('words of a name find the item, in any case and order', () => {
  expect(listMatchingItemNos('JUI app')).toEqual(['A']);
});

test('a bin code lists its stock', () => {
  expect(searchText('b1')).toMatchObject([{ result: { kind: 'bin' } }, { row: { lotNo: 'L1', qty: '5' } }]);
});

test('an item number lists its stock, and is not repeated as a match', () => {
  expect(searchText('a')[0]).toMatchObject({ result: { kind: 'item', code: 'A' } });
  expect(listMatchingItemNos('a')).not.toContain('A');
});

test('unknown text lists nothing', () => {
  expect(searchText('zzz')).toEqual([]);
});
