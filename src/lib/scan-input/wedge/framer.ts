import { LIMITS } from '@dockbeam/core/limits';
import { setIdleTimeout } from '../idle-timeout';
import type { ScanOrigin } from '../scan';

/** Scanners type a key every 1 to 40 ms; a hand on a keypad takes well over 100. */
export const MACHINE_GAP_MS = 70;
/** Two keys can be quick by chance. */
export const SHORTEST_BURST = 3;
/** Room for an AIM prefix, and one more for the parser to refuse. */
const LONGEST_FRAME = LIMITS.scanLength + 4;

/**
 * How much quiet ends a scan, by what this scanner is known to send after one. A scanner with a suffix is given time,
 * since its pause (Bluetooth, a busy device) is more likely to be in the middle of a scan than at the end.
 */
const QUIET_MS = { noSuffix: 120, unknown: 400, suffix: 1_000 };
const ABANDONED_MS = 10_000;

/** Cuts a stream of characters into scans, and tells a scanner from a hand by its speed. */
export class Framer {
  /** Typed by hand before the last pause. */
  private typed = '';
  /** All that came since. */
  private burst = '';
  /** Quick gaps less slow ones, so that a hiccup does not turn a scan into typing. */
  private pace = 0;
  private lastKeyAt = -Infinity;
  private scanner: keyof typeof QUIET_MS = 'unknown';
  private cancelTimer = () => {};

  constructor(private readonly emit: (text: string, origin: ScanOrigin) => void) {}

  private get isEmpty() {
    return this.typed === '' && this.burst === '';
  }

  /** Whether a key that comes now is likely to belong to a scan, or to its suffix. */
  get isActive() {
    return !this.isEmpty || performance.now() - this.lastKeyAt < QUIET_MS.suffix;
  }

  /** Takes one key or a whole chunk. Enter and Tab inside the text end a scan. */
  add(text: string) {
    const [first = '', ...others] = text.split(/[\r\n\t]/);
    this.append(first);
    for (const piece of others) {
      this.end();
      this.append(piece);
    }
  }

  backspace() {
    this.typed = (this.typed + this.burst).slice(0, -1);
    this.burst = '';
    this.rest();
  }

  /** Enter or Tab. */
  end() {
    if (this.burst !== '') this.countGap();
    // A suffix just behind a scan that was already cut off shows that this scanner needs more time.
    if (this.isEmpty ? this.isActive : this.isScan()) this.scanner = 'suffix';
    this.finish();
  }

  /** Focus has left. After a Tab suffix the scan is complete; after a tap, the rest follows once focus is back. */
  interrupt() {
    if (this.isLongBurst()) this.wait(QUIET_MS.noSuffix, () => this.finish());
  }

  stop() {
    this.cancelTimer();
    this.typed = '';
    this.burst = '';
    this.pace = 0;
  }

  private append(text: string) {
    if (text === '') return;
    if (this.burst !== '') this.countGap();
    const cameWhole = this.burst === '' && text.length >= SHORTEST_BURST;
    this.lastKeyAt = performance.now();
    this.pace += text.length - 1;
    this.burst = (this.burst + text).slice(0, LONGEST_FRAME);

    if (this.isLongBurst()) this.wait(cameWhole ? QUIET_MS.noSuffix : QUIET_MS[this.scanner], () => this.endUnended());
    else this.wait(QUIET_MS.suffix, () => this.rest());
  }

  private countGap() {
    this.pace += performance.now() - this.lastKeyAt <= MACHINE_GAP_MS ? 1 : -1;
  }

  private isLongBurst() {
    return this.pace > 0 && this.burst.length >= SHORTEST_BURST;
  }

  private isScan() {
    return this.typed === '' ? this.pace > 0 : this.isLongBurst();
  }

  private endUnended() {
    this.scanner = 'noSuffix';
    this.finish();
  }

  private rest() {
    this.typed += this.burst;
    this.burst = '';
    this.pace = 0;
    this.wait(ABANDONED_MS, () => this.stop());
  }

  /** A key that was brushed before a scan is no part of it. */
  private finish() {
    const origin = this.isScan() ? 'wedge' : 'keyboard';
    const text = (origin === 'wedge' ? this.burst : this.typed + this.burst).trim();
    this.stop();
    if (text !== '') this.emit(text, origin);
  }

  private wait(quietMs: number, task: () => void) {
    this.cancelTimer();
    this.cancelTimer = setIdleTimeout(quietMs, task);
  }
}
