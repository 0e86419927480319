import { expect, test } from 'vitest';
import { createSscc, GTIN, TRACKED } from '../test/fixtures';
import { startEngine } from './test/driver';

const ROWS = Array.from({ length: 10 }, (_, index) => ({
  itemNo: index % 2 ? 'B' : 'A',
  lotNo: `L${index}`,
  expiryDate: '2028-12-31',
  qty: '10',
}));
const createLabel = ({ itemNo, lotNo }) => `(02)${GTIN[itemNo]}(17)281231(37)10(10)${lotNo}`;

test('ten lines are received with ten scans', () => {
  const engine = startEngine({ lines: ROWS.map(({ itemNo }) => ({ ...TRACKED, itemNo })) });
  expect(engine.scanCodes(...ROWS.map(createLabel)).worksheet.openLineCount).toBe(0);
});

test('ten lots are picked from ten bins with twenty scans and one tap', () => {
  const stock = ROWS.map((row, index) => ({ ...row, binCode: `RACK-${index}` }));
  const lines = stock.map(({ itemNo, binCode }) => ({ ...TRACKED, itemNo, binCode }));
  const engine = startEngine({ kind: 'prodPick', hasBins: true, lines, stock, settings: { binScanAcceptsQty: true } });
  engine.scanCodes(...stock.flatMap((row) => [row.binCode, createLabel(row)])).acceptSuggestion();
  expect(engine.worksheet.openLineCount).toBe(0);
});

test('ten whole pallets are shipped with ten scans', () => {
  const stock = ROWS.map((row, index) => ({ ...row, palletId: createSscc(index) }));
  const lines = ROWS.map(({ itemNo }) => ({ ...TRACKED, palletTracked: true, itemNo }));
  const engine = startEngine({ kind: 'ship', lines, stock });
  expect(engine.scanCodes(...stock.map(({ palletId }) => `(00)${palletId}`)).worksheet.openLineCount).toBe(0);
});
