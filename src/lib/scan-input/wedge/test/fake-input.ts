import { vi } from 'vitest';
import { WedgeReader } from '../wedge-reader';

/**
 * A WedgeReader on a model of React Native's TextInput, for fake timers. `clear` takes `clearDelayMs` to arrive, and is
 * dropped if the text has changed in the meantime.
 */
export function createFakeInput({ clearDelayMs = 30 } = {}) {
  const scans: { text: string; origin: string }[] = [];
  let beforeCaret = '';
  let afterCaret = '';
  let eventCount = 0;

  const clearInput = vi.fn(() => {
    const expectedEventCount = eventCount;
    setTimeout(() => {
      if (eventCount === expectedEventCount) beforeCaret = afterCaret = '';
    }, clearDelayMs);
  });
  const onTypedTextChange = vi.fn();
  const reader = new WedgeReader({
    clearInput,
    clearLatencyMs: 120,
    onTypedTextChange,
    onScan: (text, origin) => scans.push({ text, origin }),
  });
  const getValue = () => beforeCaret + afterCaret;

  function editText(newBeforeCaret: string) {
    beforeCaret = newBeforeCaret;
    eventCount++;
    reader.handleChange(getValue());
  }

  return {
    reader,
    scans,
    clearInput,
    onTypedTextChange,
    getValue,
    getTexts: () => scans.map(({ text }) => text),
    insertText: (text: string) => editText(beforeCaret + text),
    pressBackspace: () => editText(beforeCaret.slice(0, -1)),
    pressEnter: () => reader.handleSubmit(getValue()),
    pressLeftArrow() {
      afterCaret = beforeCaret.slice(-1) + afterCaret;
      beforeCaret = beforeCaret.slice(0, -1);
    },
    typeKeys(text: string, keyIntervalMs = 5) {
      for (const key of text) {
        editText(beforeCaret + key);
        vi.advanceTimersByTime(keyIntervalMs);
      }
    },
  };
}
