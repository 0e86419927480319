import { LIMITS } from '@dockbeam/core/limits';
import { setIdleTimeout } from '../idle-timeout';
import type { ScanOrigin } from '../scan';

/** Scanners send a key every 1 to 40 ms; a person on a keypad takes well over 100 ms. */
export const MAX_SCANNER_KEY_INTERVAL_MS = 70;
/** Two keys can be fast by chance. */
export const MIN_BURST_LENGTH = 3;
/** Includes an AIM prefix, and one more character so that the parser refuses the scan as too long. */
const MAX_FRAME_LENGTH = LIMITS.scanLength + 4;

/**
 * The idle time that ends a scan, by whether this scanner is known to send a suffix. One that does gets a long timeout,
 * because its pause (Bluetooth, a busy device) is more likely inside a scan than at its end.
 */
const END_TIMEOUT_MS = { noSuffix: 120, unknown: 400, suffix: 1_000 };
const DISCARD_TYPED_TIMEOUT_MS = 10_000;

export interface ScanFramerOptions {
  onScan(text: string, origin: ScanOrigin): void;
  /** Receives what a person has typed since the last Enter. The keys of a scan never appear in it. */
  onTypedTextChange(text: string): void;
}

/** Splits a stream of characters into scans, and distinguishes a scanner from a person by the key rate. */
export class ScanFramer {
  /** Typed by a person before the last pause. */
  private typedText = '';
  /** Received since the last pause. */
  private burst = '';
  /** Fast key intervals minus slow ones, so that one delay does not classify a scan as typing. */
  private speedScore = 0;
  /** The last key was not followed by another at scanner speed. */
  private isTyping = false;
  private lastKeyAt = -Infinity;
  private suffixMode: keyof typeof END_TIMEOUT_MS = 'unknown';
  private cancelTimer?: () => void;

  constructor(private readonly options: ScanFramerOptions) {}

  /** Whether a key that arrives now probably belongs to a scan or its suffix. */
  isReceiving() {
    return !this.isEmpty() || performance.now() - this.lastKeyAt < END_TIMEOUT_MS.suffix;
  }

  /** `text` is one key or a whole string. CR, LF and Tab inside it end a scan. */
  addText(text: string) {
    const [first = '', ...rest] = text.split(/[\r\n\t]/);
    this.appendToBurst(first);
    for (const segment of rest) {
      this.endFrame();
      this.appendToBurst(segment);
    }
  }

  deleteLastCharacter() {
    this.typedText = (this.typedText + this.burst).slice(0, -1);
    this.burst = '';
    this.markBurstAsTyped();
    this.options.onTypedTextChange(this.typedText);
  }

  /** Call on Enter or Tab. */
  endFrame() {
    if (this.burst !== '') this.scoreKeyInterval();
    // A suffix just after a frame that ended by timeout also shows that this scanner sends one.
    if (this.isEmpty() ? this.isReceiving() : this.isScan()) this.suffixMode = 'suffix';
    this.emitFrame();
  }

  /** After a Tab suffix the scan is complete; after a tap, the remaining keys arrive once focus is restored. */
  handleBlur() {
    if (this.isFastBurst()) this.restartTimer(END_TIMEOUT_MS.noSuffix, () => this.emitFrame());
  }

  /** A scan in progress is not affected. */
  clearTypedText() {
    if (this.isTyping) this.reset();
  }

  reset() {
    this.cancelTimer?.();
    this.typedText = '';
    this.burst = '';
    this.speedScore = 0;
    this.options.onTypedTextChange('');
  }

  private appendToBurst(text: string) {
    if (text === '') return;
    if (this.burst !== '') this.scoreKeyInterval();
    const isWholeString = this.burst === '' && text.length >= MIN_BURST_LENGTH;
    this.lastKeyAt = performance.now();
    this.isTyping = false;
    this.speedScore += text.length - 1;
    this.burst = (this.burst + text).slice(0, MAX_FRAME_LENGTH);

    if (this.isFastBurst()) {
      this.restartTimer(END_TIMEOUT_MS[isWholeString ? 'noSuffix' : this.suffixMode], () => this.endFrameByTimeout());
    } else {
      this.restartTimer(MAX_SCANNER_KEY_INTERVAL_MS, () => this.handleSlowKey());
    }
  }

  /** The burst is reported as typed but stays open, because it may still be the start of a delayed scan. */
  private handleSlowKey() {
    this.isTyping = true;
    this.options.onTypedTextChange(this.typedText + this.burst);
    this.restartTimer(END_TIMEOUT_MS.suffix, () => this.markBurstAsTyped());
  }

  private scoreKeyInterval() {
    this.speedScore += performance.now() - this.lastKeyAt <= MAX_SCANNER_KEY_INTERVAL_MS ? 1 : -1;
  }

  private isEmpty() {
    return this.typedText === '' && this.burst === '';
  }

  private isFastBurst() {
    return this.speedScore > 0 && this.burst.length >= MIN_BURST_LENGTH;
  }

  private isScan() {
    return this.typedText === '' ? this.speedScore > 0 : this.isFastBurst();
  }

  private endFrameByTimeout() {
    this.suffixMode = 'noSuffix';
    this.emitFrame();
  }

  private markBurstAsTyped() {
    this.typedText += this.burst;
    this.burst = '';
    this.speedScore = 0;
    this.restartTimer(DISCARD_TYPED_TIMEOUT_MS, () => this.reset());
  }

  /** A key pressed by accident before a scan is not part of it. */
  private emitFrame() {
    const origin = this.isScan() ? 'wedge' : 'keyboard';
    const text = (origin === 'wedge' ? this.burst : this.typedText + this.burst).trim();
    this.reset();
    if (text !== '') this.options.onScan(text, origin);
  }

  private restartTimer(timeoutMs: number, callback: () => void) {
    this.cancelTimer?.();
    this.cancelTimer = setIdleTimeout(timeoutMs, callback);
  }
}
