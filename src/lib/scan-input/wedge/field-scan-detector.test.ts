import { GS } from '@dockbeam/core/barcode/barcode';
import { makeBadgeCode } from '@dockbeam/core/barcode/own-codes';
import { parseBarcode } from '@dockbeam/core/barcode/parse';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { FieldScanDetector } from './field-scan-detector';

const LABEL = ']C101095212345432131728123110L1';
const HUMAN_KEY_INTERVAL_MS = 200;

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function createField() {
  const onScan = vi.fn();
  const detector = new FieldScanDetector({ parseText: (text) => parseBarcode(text, '2027-01-07'), onScan });
  let value = '';
  function typeKeys(text, keyIntervalMs = 5) {
    for (const key of text) {
      detector.handleChange(value + key, value);
      value += key;
      vi.advanceTimersByTime(keyIntervalMs);
    }
  }
  return { detector, onScan, typeKeys };
}

test('separates a scanned label from the text typed before it', () => {
  const { detector, onScan, typeKeys } = createField();
  typeKeys('12', 600);
  typeKeys(LABEL);
  expect(detector.handleSubmit(false)).toBe(true);
  expect(onScan.mock.calls).toEqual([[LABEL, '12']]);
});

test('detects a label from a scanner with no suffix', () => {
  const { onScan, typeKeys } = createField();
  typeKeys(LABEL);
  vi.advanceTimersByTime(400);
  expect(onScan.mock.calls).toEqual([[LABEL, '']]);
});

test('does not emit a submitted scan again at the timeout', () => {
  const { detector, onScan, typeKeys } = createField();
  typeKeys(LABEL);
  detector.handleSubmit(false);
  vi.advanceTimersByTime(1_000);
  expect(onScan).toHaveBeenCalledOnce();
});

test('detects a badge', () => {
  const { detector, typeKeys } = createField();
  typeKeys(makeBadgeCode(new Uint8Array(12)));
  expect(detector.handleSubmit(false)).toBe(true);
});

test('restores GS where it arrived as a chord', () => {
  const { detector, onScan, typeKeys } = createField();
  typeKeys('10L1');
  detector.handleSeparatorChord();
  typeKeys('17281231');
  detector.handleSubmit(false);
  expect(onScan.mock.calls).toEqual([[`10L1${GS}17281231`, '']]);
});

test('leaves text from a password manager in the field', () => {
  const { detector, typeKeys } = createField();
  typeKeys(']x7-correct-horse');
  expect(detector.handleSubmit(false)).toBe(false);
});

test('detects a plain code by its speed where any format is accepted', () => {
  const { detector, typeKeys } = createField();
  typeKeys('106005');
  expect(detector.handleSubmit(true)).toBe(true);
});

test('leaves a plain code that a person typed in the field', () => {
  const { detector, typeKeys } = createField();
  typeKeys('106005', HUMAN_KEY_INTERVAL_MS);
  expect(detector.handleSubmit(true)).toBe(false);
});

test('does not interrupt a person who pauses while copying an element string', () => {
  const { onScan, typeKeys } = createField();
  typeKeys('0109521234543213', HUMAN_KEY_INTERVAL_MS);
  vi.advanceTimersByTime(2_000);
  expect(onScan).not.toHaveBeenCalled();
});
