import { setIdleTimeout } from '../idle-timeout';

const CLEAR_TIMEOUT_MS = 400;
/** Longer text is cleared without waiting for idle time, because each key event carries the whole text. */
const MAX_TEXT_LENGTH = 300;

export interface InputDiffOptions {
  clearInput(): void;
  /** How long `clearInput` can take to reach the native input. A key that arrives first cancels the request. */
  clearLatencyMs: number;
}

/** The characters inserted at one index of `previous` to produce `text`, or null if the change is no insertion. */
function findInsertion(previous: string, text: string): string | null {
  const insertedLength = text.length - previous.length;
  if (insertedLength <= 0) return null;
  let index = 0;
  while (index < previous.length && previous[index] === text[index]) index++;
  return text.endsWith(previous.slice(index)) ? text.slice(index, index + insertedLength) : null;
}

/** Reduces the hidden input's full text to the new characters, so that no result depends on when it is cleared. */
export class InputDiff {
  private previousText = '';
  private isClearPending = false;
  private cancelTimer?: () => void;

  constructor(private readonly options: InputDiffOptions) {}

  /** Returns the added characters, or null for Backspace. */
  readChange(text: string): string | null {
    const { previousText, isClearPending } = this;
    this.previousText = text;
    this.isClearPending = false;
    this.cancelTimer?.();
    if (isClearPending) {
      const wasClearCancelled = text.length > previousText.length && text.startsWith(previousText);
      return wasClearCancelled ? text.slice(previousText.length) : text;
    }
    if (text === previousText.slice(0, -1)) return null;
    return findInsertion(previousText, text) ?? text;
  }

  /** A submit event's text can be ahead of the last change event. Returns the characters not read yet. */
  readSubmit(text: string): string {
    return text === this.previousText || text === '' ? '' : (this.readChange(text) ?? '');
  }

  /** Call when all the text has been consumed. */
  scheduleClear() {
    this.cancelTimer?.();
    if (this.previousText.length > MAX_TEXT_LENGTH) this.clearInput();
    else this.cancelTimer = setIdleTimeout(CLEAR_TIMEOUT_MS, () => this.clearInput());
  }

  dispose() {
    this.cancelTimer?.();
  }

  private clearInput() {
    const { clearInput, clearLatencyMs } = this.options;
    clearInput();
    this.isClearPending = true;
    if (clearLatencyMs === 0) this.previousText = '';
    else this.cancelTimer = setIdleTimeout(clearLatencyMs, () => (this.previousText = ''));
  }
}
