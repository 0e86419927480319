import { setIdleTimeout } from '../idle-timeout';

const IDLE_MS = 400;
/** Beyond this the field is cleared without waiting for a pause, because every key costs time in its length. */
const LONGEST_TEXT = 300;

export interface FieldTailOptions {
  clearField(): void;
  /** How long a request to clear the field can take to reach it. A key that comes first cancels the request. */
  clearLagMs: number;
}

/** Turns the whole text of the hidden input into what is new, so that nothing depends on when the input is cleared. */
export class FieldTail {
  private seen = '';
  private clearing = false;
  private cancelTimer = () => {};

  constructor(private readonly options: FieldTailOptions) {}

  /** Reads a change: the text that was added, or null for Backspace. */
  changed(text: string): string | null {
    const { seen, clearing } = this;
    this.seen = text;
    this.clearing = false;
    this.cancelTimer();
    if (text.length > seen.length && text.startsWith(seen)) return text.slice(seen.length);
    return !clearing && text === seen.slice(0, -1) ? null : text;
  }

  /** Reads a submit event, whose text can be ahead of the last change. Returns what was not seen yet. */
  submitted(text: string): string {
    return text === this.seen || text === '' ? '' : (this.changed(text) ?? '');
  }

  /** Call when all the text has been used. */
  clearWhenIdle() {
    this.cancelTimer();
    if (this.seen.length > LONGEST_TEXT) this.clear();
    else this.cancelTimer = setIdleTimeout(IDLE_MS, () => this.clear());
  }

  stop() {
    this.cancelTimer();
  }

  private clear() {
    const { clearField, clearLagMs } = this.options;
    clearField();
    this.clearing = true;
    if (clearLagMs === 0) this.seen = '';
    else this.cancelTimer = setIdleTimeout(clearLagMs, () => (this.seen = ''));
  }
}
