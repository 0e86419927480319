import { expect, test } from 'vitest';
import { buildCompanyState } from './build-company';

const createOrder = (line = {}, header = {}) => ({
  number: 'PO-1',
  lines: [{ itemNo: 'A', qty: 1, ...line }],
  ...header,
});

test.each([
  ['no item "B"', { purchaseOrders: [createOrder({ itemNo: 'B' })] }],
  ['no unit of measure "BOX"', { purchaseOrders: [createOrder({ uom: 'BOX' })] }],
  ['no bin "A-01"', { purchaseOrders: [createOrder({ binCode: 'A-01' })] }],
  ['no location "EAST"', { purchaseOrders: [createOrder({}, { locationCode: 'EAST' })] }],
  ['"PO-1" is declared twice', { purchaseOrders: [createOrder(), createOrder()] }],
  ['must match its tracking', { stock: [{ itemNo: 'A', lotNo: 'L1', qty: 1 }] }],
])('a mistake in the company data is reported as: %s', (expectedText, records) => {
  expect(() => buildCompanyState({ items: [{ itemNo: 'A' }], ...records })).toThrow(expectedText);
});
