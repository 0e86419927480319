import { GS } from '@dockbeam/core/barcode/barcode';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { ScanSource, STAND_IN_SEPARATORS } from './scan-source';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function createSource() {
  const playTone = vi.fn();
  const onError = vi.fn();
  return { source: new ScanSource({ getToday: () => '2027-01-07', playTone, onError }), playTone, onError };
}

function addConsumer(source, { layer = 'screen', handleScan = vi.fn() } = {}) {
  const consumer = { layer, handleScan, isExpected: () => false };
  source.setPrompt(consumer, { instruction: 'Scan item' });
  return { consumer, handleScan, remove: source.addConsumer(consumer) };
}

const waitForDelay = (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs));

describe('delivery', () => {
  test('starts each scan only after the previous one has settled', async () => {
    const { source } = createSource();
    const events = [];
    addConsumer(source, {
      async handleScan({ received }) {
        events.push(`start ${received}`);
        await waitForDelay(50);
        events.push(`end ${received}`);
      },
    });
    source.pushScan('A', 'wedge');
    source.pushScan('B', 'camera');
    await vi.runAllTimersAsync();
    expect(events).toEqual(['start A', 'end A', 'start B', 'end B']);
  });

  test('plays the good tone only after the handler has resolved', async () => {
    const { source, playTone } = createSource();
    addConsumer(source, { handleScan: () => waitForDelay(50).then(() => 'good') });
    source.pushScan('A', 'wedge');
    await vi.advanceTimersByTimeAsync(49);
    expect(playTone).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(1);
    expect(playTone.mock.calls).toEqual([['good']]);
  });

  test('reports a failed handler with the bad tone, and continues with the next scan', async () => {
    const { source, playTone, onError } = createSource();
    const error = new Error('disk full');
    addConsumer(source, { handleScan: vi.fn().mockRejectedValueOnce(error).mockResolvedValue('good') });
    source.pushScan('A', 'wedge');
    source.pushScan('B', 'wedge');
    await vi.runAllTimersAsync();
    expect(playTone.mock.calls).toEqual([['bad'], ['good']]);
    expect(onError.mock.calls).toEqual([[error]]);
  });

  test('delivers to a sheet instead of a screen that was added later', () => {
    const { source } = createSource();
    const sheet = addConsumer(source, { layer: 'sheet' });
    const screen = addConsumer(source);
    source.pushScan('A', 'wedge');
    expect(sheet.handleScan).toHaveBeenCalledOnce();
    expect(screen.handleScan).not.toHaveBeenCalled();
  });

  test('keeps a scan made during a screen transition for the next screen', async () => {
    const { source } = createSource();
    addConsumer(source).remove();
    source.pushScan('A', 'wedge');
    await vi.advanceTimersByTimeAsync(500);
    const nextScreen = addConsumer(source);
    await vi.runAllTimersAsync();
    expect(nextScreen.handleScan).toHaveBeenCalledOnce();
  });

  test('discards a scan that has no consumer, with the bad tone', async () => {
    const { source, playTone } = createSource();
    source.pushScan('A', 'wedge');
    await vi.runAllTimersAsync();
    const laterScreen = addConsumer(source);
    await vi.runAllTimersAsync();
    expect(playTone.mock.calls).toEqual([['bad']]);
    expect(laterScreen.handleScan).not.toHaveBeenCalled();
  });
});

describe('the stand-in separator', () => {
  const EXPECTED_FIELDS = { gtin: '09521234543213', lot: 'L1', expiry: '2028-12-31' };

  test.each(STAND_IN_SEPARATORS)('reads %s as GS', (separator) => {
    const { source } = createSource();
    source.setSeparator(separator);
    expect(source.parseText(`010952123454321310L1${separator}17281231`).fields).toEqual(EXPECTED_FIELDS);
  });

  test('still accepts a real GS', () => {
    const { source } = createSource();
    source.setSeparator('~');
    expect(source.parseText(`010952123454321310L1${GS}17281231`).fields).toEqual(EXPECTED_FIELDS);
  });

  test('leaves the character in a plain code', () => {
    const { source } = createSource();
    source.setSeparator('|');
    expect(source.parseText('A|01')).toMatchObject({ reading: 'plain', text: 'A|01' });
  });

  test('refuses a label with the character while the setting is off', () => {
    expect(createSource().source.parseText('010952123454321310L1~17281231').refusal).toBe('bad-character');
  });
});

describe('the camera', () => {
  test('follows the prompt of the consumer that opened it', () => {
    const { source } = createSource();
    const { consumer } = addConsumer(source);
    const instructions = [];
    source.addListener(() => instructions.push(source.getCameraPrompt()?.instruction));
    source.openCamera();
    source.setPrompt(consumer, { instruction: 'Scan lot' });
    expect(instructions).toEqual(['Scan item', 'Scan lot']);
  });

  test('closes when another consumer becomes active', () => {
    const { source } = createSource();
    addConsumer(source);
    source.openCamera();
    addConsumer(source, { layer: 'sheet' });
    expect(source.getCameraPrompt()).toBeNull();
  });
});
