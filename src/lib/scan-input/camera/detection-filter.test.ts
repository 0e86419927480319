import { parseBarcode } from '@dockbeam/core/barcode/parse';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { DetectionFilter } from './detection-filter';

const EAN = '9521234543213';
const DATA_MATRIX = '010952123454321310L1';
const SSCC = '00095212340000000013';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function createCamera() {
  const scans = [];
  const isExpected = vi.fn(() => false);
  const filter = new DetectionFilter({
    parseText: (text) => parseBarcode(text, '2027-01-07'),
    isExpected,
    onScan: (text) => scans.push(text),
  });
  /** Reports one barcode per frame, as Android does. The last of `texts` is nearest the centre. */
  function showBarcodes(texts, durationMs, frameIntervalMs = 50) {
    for (let frame = 0; frame * frameIntervalMs < durationMs; frame++) {
      const index = frame % texts.length;
      filter.addDetection({ text: texts[index], distance: 100 * (texts.length - index) + (frame % 7) });
      vi.advanceTimersByTime(frameIntervalMs);
    }
  }
  return { filter, scans, isExpected, showBarcodes };
}

test.each([30, 600, 1_200])('emits a held barcode once when it is reported every %i ms', (frameIntervalMs) => {
  const { scans, showBarcodes } = createCamera();
  showBarcodes([EAN], 30_000, frameIntervalMs);
  expect(scans).toEqual([EAN]);
});

test('emits a barcode again after it has left the view', () => {
  const { scans, showBarcodes } = createCamera();
  showBarcodes([EAN], 500);
  vi.advanceTimersByTime(1_500);
  showBarcodes([EAN], 500);
  expect(scans).toEqual([EAN, EAN]);
});

test('emits only the barcode nearest the centre', () => {
  const { scans, showBarcodes } = createCamera();
  showBarcodes(['A-01', 'A-02'], 5_000);
  expect(scans).toEqual(['A-02']);
});

test('prefers the barcode that the step expects to a nearer one', () => {
  const { scans, isExpected, showBarcodes } = createCamera();
  isExpected.mockImplementation(({ fields }) => 'sscc' in fields);
  showBarcodes([SSCC, EAN], 5_000);
  expect(scans).toEqual([SSCC]);
});

test('emits a skipped barcode once the next step expects it', () => {
  const { scans, isExpected, showBarcodes } = createCamera();
  showBarcodes([SSCC, EAN], 1_000);
  isExpected.mockImplementation(({ fields }) => 'sscc' in fields);
  showBarcodes([SSCC, EAN], 1_000);
  expect(scans).toEqual([EAN, SSCC]);
});

test.each([
  ['a carrier’s tracking number', '1Z999AA10123456784'],
  ['the barcode of the surrounding case', '19521234543210'],
])('does not emit %s beside the target, even if the step would accept it', (_, neighbourText) => {
  const { scans, isExpected, showBarcodes } = createCamera();
  isExpected.mockReturnValue(true);
  showBarcodes([neighbourText, EAN], 5_000);
  expect(scans).toEqual([EAN]);
});

test('emits a skipped barcode once the camera has moved to it', () => {
  const { scans, showBarcodes } = createCamera();
  showBarcodes(['A-01', 'A-02'], 1_000);
  showBarcodes(['A-01'], 2_000);
  expect(scans).toEqual(['A-02', 'A-01']);
});

test('counts a pack with an EAN and a DataMatrix once, by the barcode with more fields', () => {
  const { scans, showBarcodes } = createCamera();
  showBarcodes([DATA_MATRIX, EAN], 5_000);
  expect(scans).toEqual([DATA_MATRIX]);
});

test('emits nothing after the camera has closed', () => {
  const { filter, scans, showBarcodes } = createCamera();
  showBarcodes([EAN], 100);
  filter.reset();
  vi.runAllTimers();
  expect(scans).toEqual([]);
});
