import { describe, expect, test } from 'vitest';
import { createPendingDocument, createStock, TRACKED } from '../test/fixtures';
import { getAvailableQty } from './availability';
import { applyMovements, findPendingEntries, listMovements } from './movements';
import { listStockRows } from './stock-rows';

const STOCK = createStock('A', [
  { binCode: 'B1', lotNo: 'L1', qty: '5' },
  { binCode: 'B1', lotNo: 'L2', qty: '20' },
  { binCode: 'B2', lotNo: 'L2', qty: '30' },
]);
/** The same stock where the warehouse does not track lots by bin. */
const STOCK_WITHOUT_BIN_LOTS = { ...STOCK, bins: STOCK.bins.map((row) => ({ ...row, lotNo: null })) };

const applyPending = (stock, document) =>
  applyMovements(stock, listMovements(findPendingEntries([document], () => true)));

describe("the ERP's stock", () => {
  test.each([
    [{}, '55'],
    [{ binCode: 'B1' }, '25'],
    [{ lotNo: 'L2' }, '50'],
    [{ binCode: 'B1', lotNo: 'L2' }, '20'],
    [{ binCode: 'B2', lotNo: 'L1' }, '0'],
    [{ variantCode: 'RED' }, '0'],
  ])('matching %o is %s', (filter, expectedQty) => {
    expect(getAvailableQty(STOCK, filter)).toBe(expectedQty);
  });

  test.each([
    ['L1', '5'],
    ['L2', '25'],
  ])('without lots by bin, a bin holds the lesser of its total and that of lot %s', (lotNo, expectedQty) => {
    expect(getAvailableQty(STOCK_WITHOUT_BIN_LOTS, { binCode: 'B1', lotNo })).toBe(expectedQty);
  });

  test('without lots by bin, such rows are marked as upper bounds', () => {
    expect(listStockRows(STOCK_WITHOUT_BIN_LOTS).map(({ isUpperBound }) => isUpperBound)).toEqual(Array(4).fill(true));
  });

  test('blocked bin content is not available', () => {
    const stock = { ...STOCK, bins: STOCK.bins.map((row) => ({ ...row, blocked: true })) };
    expect(getAvailableQty(stock, { binCode: 'B1', lotNo: 'L1' })).toBe('0');
  });
});

describe('pending entries', () => {
  const createPick = (inPosting) =>
    createPendingDocument(
      { kind: 'prodPick', lines: [{ ...TRACKED, toBinCode: 'PROD' }] },
      [{ binCode: 'B1', lotNo: 'L1', qty: '3' }],
      inPosting,
    );
  const listLotQuantities = (stock) =>
    ['B1', 'PROD'].map((binCode) => getAvailableQty(stock, { binCode, lotNo: 'L1' }));

  test.each([
    ['with', STOCK],
    ['without', STOCK_WITHOUT_BIN_LOTS],
  ])('a pick takes its goods at the scan, %s lots by bin', (_, stock) => {
    expect(listLotQuantities(applyPending(stock, createPick(false)))).toEqual(['2', '0']);
  });

  test('a pick brings them to its destination once it is queued', () => {
    expect(listLotQuantities(applyPending(STOCK, createPick(true)))).toEqual(['2', '3']);
  });

  test.each([
    [false, '0'],
    [true, '24'],
  ])('a receipt of 2 boxes with inPosting %s makes %s base units available', (inPosting, expectedQty) => {
    const receipt = createPendingDocument(
      { lines: [{ ...TRACKED, uom: 'BOX', qtyPerUom: '12' }] },
      [{ binCode: 'B3', lotNo: 'L3', qty: '2' }],
      inPosting,
    );
    expect(getAvailableQty(applyPending(STOCK, receipt), { binCode: 'B3', lotNo: 'L3' })).toBe(expectedQty);
  });
});
