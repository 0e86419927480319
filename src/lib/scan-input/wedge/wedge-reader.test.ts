import { GS } from '@dockbeam/core/barcode/barcode';
import { LIMITS } from '@dockbeam/core/limits';
import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createFakeInput } from './test/fake-input';

const LABEL = ']C101095212345432131728123110L1';
const HUMAN_KEY_INTERVAL_MS = 250;

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe('a scanner with an Enter suffix', () => {
  test('emits the scan on Enter, without a timeout', () => {
    const input = createFakeInput();
    input.typeKeys(LABEL);
    input.pressEnter();
    expect(input.scans).toEqual([{ text: LABEL, origin: 'wedge' }]);
  });

  test('never has its input rewritten during a scan', () => {
    const input = createFakeInput();
    input.typeKeys(LABEL, 40);
    expect(input.clearInput).not.toHaveBeenCalled();
  });

  test('reads characters that only the submit event carries', () => {
    const input = createFakeInput();
    input.typeKeys('A-01');
    input.reader.handleSubmit('A-01-02');
    expect(input.getTexts()).toEqual(['A-01-02']);
  });

  test('emits each of 200 identical scans sent back to back', () => {
    const input = createFakeInput();
    for (let count = 0; count < 200; count++) {
      input.typeKeys('9521234543213', 1);
      input.pressEnter();
    }
    expect(input.getTexts()).toEqual(Array(200).fill('9521234543213'));
  });

  test('separates scans wherever the next one falls relative to the clear', () => {
    const scan = fc.record({ text: fc.stringMatching(/^[01A]{3,40}$/), pauseMs: fc.integer({ min: 0, max: 700 }) });
    const property = fc.property(fc.array(scan, { maxLength: 30 }), fc.integer({ min: 0, max: 80 }), (scans, delay) => {
      const input = createFakeInput({ clearDelayMs: delay });
      for (const { text, pauseMs } of scans) {
        input.typeKeys(text, 2);
        input.pressEnter();
        vi.advanceTimersByTime(pauseMs);
      }
      expect(input.getTexts()).toEqual(scans.map(({ text }) => text));
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });

  test('clears the input when idle', () => {
    const input = createFakeInput();
    input.typeKeys(LABEL);
    input.pressEnter();
    vi.advanceTimersByTime(600);
    expect(input.getValue()).toBe('');
  });

  test('ignores the second Enter of a CR LF suffix', () => {
    const input = createFakeInput();
    input.typeKeys(LABEL);
    input.pressEnter();
    input.pressEnter();
    expect(input.getTexts()).toEqual([LABEL]);
  });

  test('does not split a scan at a 700 ms Bluetooth stall', () => {
    const input = createFakeInput();
    input.typeKeys('A-01');
    input.pressEnter();
    input.typeKeys(LABEL.slice(0, 12));
    vi.advanceTimersByTime(700);
    input.typeKeys(LABEL.slice(12));
    input.pressEnter();
    expect(input.getTexts()).toEqual(['A-01', LABEL]);
  });

  test('reads Ctrl+] as GS', () => {
    const input = createFakeInput();
    input.typeKeys('10L1');
    input.reader.handleKeyPress({ key: ']', ctrlKey: true });
    input.typeKeys('17281231');
    input.pressEnter();
    expect(input.getTexts()).toEqual([`10L1${GS}17281231`]);
  });

  test('caps an oversized scan at a length that the parser still refuses', () => {
    const input = createFakeInput();
    input.insertText(`]C1${'9'.repeat(50_000)}\n`);
    expect(input.getTexts()[0]).toHaveLength(']C1'.length + LIMITS.scanLength + 1);
  });
});

describe('a scanner with a Tab suffix', () => {
  test('consumes the Tab key and emits the scan', () => {
    const input = createFakeInput();
    input.typeKeys(LABEL);
    expect(input.reader.handleKeyPress({ key: 'Tab' })).toBe(true);
    expect(input.getTexts()).toEqual([LABEL]);
  });

  test('emits the scan when Tab only blurs the input, as on Android', () => {
    const input = createFakeInput();
    input.typeKeys(LABEL);
    input.reader.handleBlur();
    vi.advanceTimersByTime(150);
    expect(input.getTexts()).toEqual([LABEL]);
  });

  test('leaves a Tab outside a scan to keyboard navigation', () => {
    expect(createFakeInput().reader.handleKeyPress({ key: 'Tab' })).toBe(false);
  });
});

describe('a scanner with no suffix', () => {
  test('emits its first scan after 400 ms', () => {
    const input = createFakeInput();
    input.typeKeys(LABEL);
    vi.advanceTimersByTime(400);
    expect(input.scans).toEqual([{ text: LABEL, origin: 'wedge' }]);
  });

  test('emits later scans within 150 ms', () => {
    const input = createFakeInput();
    input.typeKeys('A-01');
    vi.advanceTimersByTime(400);
    input.typeKeys(LABEL);
    vi.advanceTimersByTime(150);
    expect(input.getTexts()).toEqual(['A-01', LABEL]);
  });

  test('ignores an Enter that arrives after the timeout', () => {
    const input = createFakeInput();
    input.typeKeys(LABEL);
    vi.advanceTimersByTime(450);
    input.pressEnter();
    expect(input.getTexts()).toEqual([LABEL]);
  });
});

describe('DataWedge string output', () => {
  test('accepts a string followed by an Enter key', () => {
    const input = createFakeInput();
    input.insertText(LABEL);
    input.pressEnter();
    expect(input.scans).toEqual([{ text: LABEL, origin: 'wedge' }]);
  });

  test.each(['\n', '\r\n', '\t'])('ends a scan at %j inside the string', (suffix) => {
    const input = createFakeInput();
    input.insertText(`A-01${suffix}${LABEL}${suffix}`);
    expect(input.getTexts()).toEqual(['A-01', LABEL]);
  });

  test('accepts a string with no suffix within 150 ms', () => {
    const input = createFakeInput();
    input.insertText(LABEL);
    vi.advanceTimersByTime(150);
    expect(input.getTexts()).toEqual([LABEL]);
  });

  test('emits once when Enter arrives as both a key press and a submit', () => {
    const input = createFakeInput();
    input.insertText(LABEL);
    input.reader.handleKeyPress({ key: 'Enter' });
    input.pressEnter();
    expect(input.getTexts()).toEqual([LABEL]);
  });

  test('does not read a similar string just after a clear as an edit', () => {
    const input = createFakeInput();
    input.insertText('A-1\n');
    vi.advanceTimersByTime(450);
    input.insertText('A-12\n');
    expect(input.getTexts()).toEqual(['A-1', 'A-12']);
  });

  test.each([0, 410, 450, 600])('emits the same string again after %i ms', (pauseMs) => {
    const input = createFakeInput();
    input.insertText(LABEL);
    input.pressEnter();
    vi.advanceTimersByTime(pauseMs);
    input.insertText(LABEL);
    input.pressEnter();
    expect(input.getTexts()).toEqual([LABEL, LABEL]);
  });
});

describe('a person on hardware keys', () => {
  test('is not submitted by a timeout', () => {
    const input = createFakeInput();
    input.typeKeys('1250', HUMAN_KEY_INTERVAL_MS);
    vi.advanceTimersByTime(5_000);
    expect(input.scans).toEqual([]);
  });

  test('submits with Enter, as origin keyboard', () => {
    const input = createFakeInput();
    input.typeKeys('1250', HUMAN_KEY_INTERVAL_MS);
    input.pressEnter();
    expect(input.scans).toEqual([{ text: '1250', origin: 'keyboard' }]);
  });

  test('corrects with Backspace', () => {
    const input = createFakeInput();
    input.typeKeys('13', HUMAN_KEY_INTERVAL_MS);
    input.pressBackspace();
    input.typeKeys('2', HUMAN_KEY_INTERVAL_MS);
    input.pressEnter();
    expect(input.getTexts()).toEqual(['12']);
  });

  test('does not corrupt a later scan with an accidental key', () => {
    const input = createFakeInput();
    input.typeKeys('5', 1_500);
    input.typeKeys(LABEL);
    input.pressEnter();
    expect(input.getTexts()).toEqual([LABEL]);
  });

  test('does not corrupt a later scan by moving the caret', () => {
    const input = createFakeInput();
    input.typeKeys('5', 1_500);
    input.pressLeftArrow();
    input.typeKeys(LABEL);
    input.pressEnter();
    expect(input.getTexts()).toEqual([LABEL]);
  });
});

describe('the typed text', () => {
  test('follows each key, Backspace and Enter', () => {
    const input = createFakeInput();
    input.typeKeys('13', HUMAN_KEY_INTERVAL_MS);
    input.pressBackspace();
    input.pressEnter();
    expect(input.onTypedTextChange.mock.calls.flat()).toEqual(['1', '13', '1', '']);
  });

  test('stays empty during a scan', () => {
    const input = createFakeInput();
    input.typeKeys(LABEL, 40);
    input.pressEnter();
    expect(input.onTypedTextChange.mock.calls.flat()).toEqual(['']);
  });

  test('is not part of the next value after it was cleared', () => {
    const input = createFakeInput();
    input.typeKeys('12', HUMAN_KEY_INTERVAL_MS);
    input.reader.clearTypedText();
    input.typeKeys('5', HUMAN_KEY_INTERVAL_MS);
    input.pressEnter();
    expect(input.getTexts()).toEqual(['5']);
  });

  test.each([1, 10])('can be cleared after %i keys of a scan without affecting the scan', (keyCount) => {
    const input = createFakeInput();
    input.typeKeys(LABEL.slice(0, keyCount));
    input.reader.clearTypedText();
    input.typeKeys(LABEL.slice(keyCount));
    input.pressEnter();
    expect(input.getTexts()).toEqual([LABEL]);
  });
});
